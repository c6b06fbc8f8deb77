import { updateProfileEndpoint } from '@campus-ride/domain/profile/endpoints';
import { MINUTE_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import { revokeShareLinkEndpoint } from '@campus-ride/domain/tracking/endpoints';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import {
  cancelTestBooking,
  createTestBooking,
  createTestPinLocation,
  dropOffTestRider,
} from '@campus-ride/test-support/bookings';
import { createMatchedRide } from '@campus-ride/test-support/ride-fixtures';
import { createRideOnTrip, fetchPageHtml, shareTestRide } from '@campus-ride/test-support/safety';
import { test } from '@campus-ride/test-support/server-test';
import { createTestRider } from '@campus-ride/test-support/users';
import { describe, expect } from 'vitest';

describe('share links', () => {
  test('carry a 128-bit token', async ({ app }) => {
    const { rider, booking } = await createMatchedRide(app);

    expect(await shareTestRide(rider, booking)).toMatch(/\/t\/[\da-f]{32}$/);
  });

  test('stay the same when the ride is shared again', async ({ app }) => {
    const { rider, booking } = await createMatchedRide(app);
    const link = await shareTestRide(rider, booking);

    expect(await shareTestRide(rider, booking)).toBe(link);
  });

  test('stay revoked when the ride is shared again', async ({ app }) => {
    const { rider, booking } = await createMatchedRide(app);
    const link = await shareTestRide(rider, booking);
    await rider.api.request(revokeShareLinkEndpoint, { params: { id: booking.id } });

    await shareTestRide(rider, booking);

    expect(await fetchPageHtml(link)).toContain('This link has expired');
  });

  test.for([
    { minutes: 29, expectedStatus: 200 },
    { minutes: 30, expectedStatus: 404 },
  ])('respond with $expectedStatus $minutes minutes after the ride', async ({ minutes, expectedStatus }, { app }) => {
    const { rider, driver, booking } = await createRideOnTrip(app);
    const link = await shareTestRide(rider, booking);
    await dropOffTestRider(driver, booking);

    await advanceClock(app, minutes * MINUTE_MS);

    expect((await fetch(link)).status).toBe(expectedStatus);
  });

  test('work when copied with a trailing full stop', async ({ app }) => {
    const { rider, booking } = await createMatchedRide(app);

    expect((await fetch(`${await shareTestRide(rider, booking)}.`)).status).toBe(200);
  });

  test('are refused for the booking of another rider', async ({ app }) => {
    const { booking } = await createMatchedRide(app);

    await expect(shareTestRide(await createTestRider(app), booking)).rejects.toMatchObject({ code: 'NOT_FOUND' });
  });

  test('are refused for a booking that has ended', async ({ app }) => {
    const { rider, booking } = await createMatchedRide(app);
    await cancelTestBooking(rider, booking);

    await expect(shareTestRide(rider, booking)).rejects.toMatchObject({ code: 'RIDE_NOT_SHAREABLE' });
  });
});

describe('tracking page', () => {
  test("has the driver's arrival time in its first HTML", async ({ app }) => {
    const { rider, booking } = await createMatchedRide(app);

    expect(await fetchPageHtml(await shareTestRide(rider, booking))).toMatch(/<h1>Kwame arrives in \d min<\/h1>/);
  });

  test('identifies the car in its first HTML', async ({ app }) => {
    const { rider, booking } = await createMatchedRide(app);

    expect(await fetchPageHtml(await shareTestRide(rider, booking))).toMatch(/White Toyota Vitz.+AS 4821-24/s);
  });

  test('says when the position is 30 s old', async ({ app }) => {
    const { rider, booking } = await createRideOnTrip(app);

    await advanceClock(app, 30 * SECOND_MS);

    expect(await fetchPageHtml(await shareTestRide(rider, booking))).toContain('The car was last seen at 9:41 am.');
  });

  test('shows no position after the ride', async ({ app }) => {
    const { rider, driver, booking } = await createRideOnTrip(app);
    const link = await shareTestRide(rider, booking);

    await dropOffTestRider(driver, booking);

    const html = await fetchPageHtml(link);
    expect(html).toContain('Arrived at Main Library');
    expect(html).not.toContain('<figure class="map"');
  });

  test('does not show the label of a pin', async ({ app }) => {
    const rider = await createTestRider(app);
    const booking = await createTestBooking(app, rider, {
      pickup: await createTestPinLocation(app, rider, 'My secret place'),
    });

    const html = await fetchPageHtml(await shareTestRide(rider, booking));

    expect(html).toContain('Pin near Unity Hall');
    expect(html).not.toContain('secret');
  });

  test('escapes markup in a name', async ({ app }) => {
    const { rider, booking } = await createMatchedRide(app);
    await rider.api.request(updateProfileEndpoint, { body: { name: '<b>Ama</b>' } });

    expect(await fetchPageHtml(await shareTestRide(rider, booking))).toContain('&lt;b&gt;Ama&lt;/b&gt;’s ride');
  });
});
