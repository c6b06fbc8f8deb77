import { dropOffRiderEndpoint } from '@campus-ride/domain/bookings/driver-endpoints';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { dropOffTestRider, dropOffTestRiderEarly, fetchBooking } from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { reportTestPosition } from '@campus-ride/test-support/drivers';
import { driveTestCar } from '@campus-ride/test-support/driving';
import { listRideCheckReasons } from '@campus-ride/test-support/ride-checks';
import {
  createRideOnTrip,
  fetchPageHtml,
  reportTestSos,
  shareTestRide,
  TRUSTED_CONTACT,
} from '@campus-ride/test-support/safety';
import { test } from '@campus-ride/test-support/server-test';
import { getSmsLink } from '@campus-ride/test-support/sms';
import { describe, expect } from 'vitest';

type Trip = Awaited<ReturnType<typeof createRideOnTrip>>;

function reportDropOff({ driver, booking }: Trip, body = {}) {
  return driver.api.request(dropOffRiderEndpoint, { params: { id: booking.id }, body });
}

test('a drop-off at the destination opens no ride check', async ({ app }) => {
  const { rider, driver, booking } = await createRideOnTrip(app);

  await dropOffTestRider(driver, booking);

  expect(await fetchBooking(rider, booking)).toMatchObject({ dropOffOutcome: 'atDestination', rideCheck: null });
});

describe('a drop-off far from the destination', () => {
  test('is refused unless the rider asked for it', async ({ app }) => {
    await expect(reportDropOff(await createRideOnTrip(app))).rejects.toMatchObject({ code: 'DROP_OFF_TOO_FAR' });
  });

  test.for([
    { position: { lat: 7.4188, lng: -0.3612 }, expected: 'near Great Hall' },
    { position: { lat: 7.4167, lng: -0.39 }, expected: '2.0 km from West Gate' },
  ])('records that the trip ended $expected', async ({ position, expected }, { app }) => {
    const { rider, driver, booking } = await createRideOnTrip(app);
    await reportTestPosition(app, driver, position);

    await dropOffTestRiderEarly(driver, booking);

    expect(await fetchBooking(rider, booking)).toMatchObject({ dropOffOutcome: 'early', endLocationText: expected });
  });

  test('says on the shared link where the trip ended', async ({ app }) => {
    const { rider, driver, booking } = await createRideOnTrip(app);
    const link = await shareTestRide(rider, booking);

    await dropOffTestRiderEarly(driver, booking);

    expect(await fetchPageHtml(link)).toContain('<h1>Dropped off near Great Hall</h1>');
  });

  test('opens one ride check when it is replayed', async ({ app }) => {
    const { driver, booking } = await createRideOnTrip(app);

    await dropOffTestRiderEarly(driver, booking);
    await dropOffTestRiderEarly(driver, booking);

    expect(await listRideCheckReasons(app, booking)).toEqual(['earlyDropOff']);
  });
});

describe('a drop-off with no fix', () => {
  test('opens a ride check', async ({ app }) => {
    const trip = await createRideOnTrip(app);
    await advanceClock(app, 31 * SECOND_MS);

    await reportDropOff(trip);

    expect(await listRideCheckReasons(app, trip.booking)).toEqual(['unverifiedDropOff']);
  });

  test('is recorded as unverified', async ({ app }) => {
    const trip = await createRideOnTrip(app);
    await advanceClock(app, 31 * SECOND_MS);

    await reportDropOff(trip);

    expect(await fetchBooking(trip.rider, trip.booking)).toMatchObject({ dropOffOutcome: 'unverified' });
  });

  test('does not tell the shared link that the rider arrived', async ({ app }) => {
    const trip = await createRideOnTrip(app);
    const link = await shareTestRide(trip.rider, trip.booking);
    await advanceClock(app, 31 * SECOND_MS);

    await reportDropOff(trip);

    expect(await fetchPageHtml(link)).toContain('<h1>The driver ended this ride</h1>');
  });
});

describe('a deferred drop-off', () => {
  const DEFERRED_REPORT = { isDeferred: true, performedAt: '2027-01-11T09:41:40.000Z' };

  /** The car is at Engineering at 09:41:30, and at Main Gate from 09:42. */
  async function createTripWithLaterPosition(app: TestApp) {
    const trip = await createRideOnTrip(app);
    await reportTestSos(app, trip.rider, { bookingId: trip.booking.id });
    await driveTestCar(app, trip.driver, ['Engineering', 'Main Gate']);
    return trip;
  }

  test('dates the receipt by its own time', async ({ app }) => {
    const trip = await createTripWithLaterPosition(app);

    await reportDropOff(trip, DEFERRED_REPORT);

    expect(await fetchBooking(trip.rider, trip.booking)).toMatchObject({ endedAt: '2027-01-11T09:41:40.000Z' });
  });

  test('is judged by its own position', async ({ app }) => {
    const trip = await createTripWithLaterPosition(app);

    await reportDropOff(trip, { ...DEFERRED_REPORT, position: { ...trip.booking.dropOff, accuracyMeters: 5 } });

    expect(await fetchBooking(trip.rider, trip.booking)).toMatchObject({ dropOffOutcome: 'atDestination' });
  });

  test('puts its own position on the SOS page of the rider', async ({ app }) => {
    const trip = await createTripWithLaterPosition(app);

    await reportDropOff(trip, { ...DEFERRED_REPORT, position: { ...trip.booking.dropOff, accuracyMeters: 5 } });

    expect(await fetchPageHtml(await getSmsLink(app, TRUSTED_CONTACT.phone))).toContain('Near Main Library');
  });

  test('with no fix puts the last earlier position on the SOS page of the rider', async ({ app }) => {
    const trip = await createTripWithLaterPosition(app);

    await reportDropOff(trip, DEFERRED_REPORT);

    expect(await fetchPageHtml(await getSmsLink(app, TRUSTED_CONTACT.phone))).toContain('Near Engineering');
  });

  test('is recorded as early when it is far and unconfirmed', async ({ app }) => {
    const trip = await createRideOnTrip(app);

    await reportDropOff(trip, { ...DEFERRED_REPORT, position: { ...trip.booking.pickup, accuracyMeters: 5 } });

    expect(await fetchBooking(trip.rider, trip.booking)).toMatchObject({
      status: 'completed',
      dropOffOutcome: 'early',
    });
  });

  test('that was queued before the upgrade opens no ride check', async ({ app }) => {
    const trip = await createRideOnTrip(app);

    await reportDropOff(trip, { isDeferred: true, performedAt: null, position: null });

    expect(await fetchBooking(trip.rider, trip.booking)).toMatchObject({ status: 'completed', rideCheck: null });
  });
});
