import { deleteAccountEndpoint, updateProfileEndpoint } from '@campus-ride/domain/profile/endpoints';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import {
  createTestBooking,
  dropOffTestRider,
  dropOffTestRiderEarly,
  getTestStop,
} from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import {
  createTestDriver,
  reportTestPosition,
  startTestTrip,
  type TestDriver,
} from '@campus-ride/test-support/drivers';
import {
  acceptTestInvite,
  confirmTestRequote,
  createTestGroup,
  declineTestInvite,
} from '@campus-ride/test-support/groups';
import { getLatestIncidentDetails } from '@campus-ride/test-support/incidents';
import { createRideOnTrip, fetchPageHtml, reportTestSos, TRUSTED_CONTACT } from '@campus-ride/test-support/safety';
import { test } from '@campus-ride/test-support/server-test';
import { getSmsLink } from '@campus-ride/test-support/sms';
import { createTestRider } from '@campus-ride/test-support/users';
import { expect } from 'vitest';

async function raiseSosOnTrip(app: TestApp, actorType: 'rider' | 'driver' = 'rider') {
  const ride = await createRideOnTrip(app);
  const event = await reportTestSos(app, ride[actorType], { actorType, bookingId: ride.booking.id });
  return { ...ride, event, link: await getSmsLink(app, TRUSTED_CONTACT.phone) };
}

async function driveToStop(app: TestApp, driver: TestDriver, stopName: string) {
  await advanceClock(app, MINUTE_MS);
  await reportTestPosition(app, driver, await getTestStop(app, stopName));
}

test('follows the car during the trip', async ({ app }) => {
  const { driver, link } = await raiseSosOnTrip(app);

  await driveToStop(app, driver, 'Engineering');

  expect(await fetchPageHtml(link)).toContain('Near Engineering');
});

test('follows the device of a rider who has left the car during the trip', async ({ app }) => {
  const { rider, driver, event, link } = await raiseSosOnTrip(app);
  const position = { ...(await getTestStop(app, 'Observatory')), reportedAt: '2027-01-11T09:41:00.000Z' };
  await reportTestSos(app, rider, { id: event.id, position });

  await advanceClock(app, 8 * SECOND_MS);
  await reportTestPosition(app, driver, await getTestStop(app, 'Engineering'));

  expect(await fetchPageHtml(link)).toContain('Near Observatory');
});

test('follows the car once the device of the rider has stopped reporting', async ({ app }) => {
  const { rider, driver, event, link } = await raiseSosOnTrip(app);
  const position = { ...(await getTestStop(app, 'Observatory')), reportedAt: '2027-01-11T09:41:00.000Z' };
  await reportTestSos(app, rider, { id: event.id, position });

  await driveToStop(app, driver, 'Engineering');

  expect(await fetchPageHtml(link)).toContain('Near Engineering');
});

test.for(['rider', 'driver'] as const)('staff also follow the car of a silent %s', async (actorType, { app }) => {
  const { driver } = await raiseSosOnTrip(app, actorType);

  await driveToStop(app, driver, 'Engineering');

  const { lastPosition } = await getLatestIncidentDetails(app);
  expect(lastPosition?.recordedAt).toEqual(app.context.clock.now());
});

test('staff do not follow the car for a press that reached the server two days late', async ({ app }) => {
  const { driver } = await createRideOnTrip(app);
  await reportTestSos(app, driver, { actorType: 'driver', triggeredAt: '2027-01-09T09:41:00.000Z' });
  const { lastPosition } = await getLatestIncidentDetails(app);

  await driveToStop(app, driver, 'Engineering');

  expect(await getLatestIncidentDetails(app)).toMatchObject({ lastPosition });
});

test('does not give the position of a guest’s car as the booker’s', async ({ app }) => {
  const { rider, booking } = await createRideOnTrip(app, { guest: { name: 'Kofi Asante', phone: '+233201234567' } });

  await reportTestSos(app, rider, { bookingId: booking.id });

  expect(await fetchPageHtml(await getSmsLink(app, TRUSTED_CONTACT.phone))).toContain('No location yet');
});

test('opens for a press that reached the server two days late', async ({ app }) => {
  const rider = await createTestRider(app, { trustedContact: TRUSTED_CONTACT });

  await reportTestSos(app, rider, { triggeredAt: '2027-01-09T09:41:00.000Z' });

  expect((await fetch(await getSmsLink(app, TRUSTED_CONTACT.phone))).status).toBe(200);
});

test('does not follow the car for a press that reached the server two days late', async ({ app }) => {
  const { driver } = await createRideOnTrip(app);
  await reportTestSos(app, driver, { actorType: 'driver', triggeredAt: '2027-01-09T09:41:00.000Z' });

  await driveToStop(app, driver, 'Engineering');

  expect(await fetchPageHtml(await getSmsLink(app, TRUSTED_CONTACT.phone))).toContain('Near Great Hall');
});

test('still shows the plate an hour after the drop-off', async ({ app }) => {
  const { driver, booking, link } = await raiseSosOnTrip(app);
  await dropOffTestRider(driver, booking);

  await advanceClock(app, HOUR_MS);

  expect(await fetchPageHtml(link)).toContain('AS 4821-24');
});

test('still shows the plate after the driver deletes their account', async ({ app }) => {
  const { driver, booking, link } = await raiseSosOnTrip(app);
  await dropOffTestRider(driver, booking);

  await driver.api.request(deleteAccountEndpoint, { body: { expectedBalancePesewas: 0 } });

  expect(await fetchPageHtml(link)).toContain('AS 4821-24');
});

test('still shows the plate of a deleted driver who was matched after the SOS', async ({ app }) => {
  const rider = await createTestRider(app, { trustedContact: TRUSTED_CONTACT });
  const booking = await createTestBooking(app, rider);
  await reportTestSos(app, rider, { bookingId: booking.id });
  const driver = await createTestDriver(app);
  await startTestTrip(app, driver, booking);
  await dropOffTestRider(driver, booking);

  await driver.api.request(deleteAccountEndpoint, { body: { expectedBalancePesewas: 0 } });

  expect(await fetchPageHtml(await getSmsLink(app, TRUSTED_CONTACT.phone))).toContain('AS 4821-24');
});

test('still shows the position of the drop-off an hour after the driver left it', async ({ app }) => {
  const { driver, booking, link } = await raiseSosOnTrip(app);
  await driveToStop(app, driver, 'Engineering');
  await dropOffTestRiderEarly(driver, booking);

  await driveToStop(app, driver, 'Graduate Village');
  await advanceClock(app, HOUR_MS);

  expect(await fetchPageHtml(link)).toContain('Near Engineering');
});

test('follows the device of the rider after the drop-off', async ({ app }) => {
  const { rider, driver, booking, event, link } = await raiseSosOnTrip(app);
  await dropOffTestRider(driver, booking);
  await advanceClock(app, MINUTE_MS);

  const position = { ...(await getTestStop(app, 'Observatory')), reportedAt: '2027-01-11T09:42:00.000Z' };
  await reportTestSos(app, rider, { id: event.id, position });

  expect(await fetchPageHtml(link)).toContain('Near Observatory');
});

test('does not show the car of a group that the rider has left', async ({ app }) => {
  const organiser = await createTestRider(app);
  const { booking, esi, yaw } = await createTestGroup(app, organiser);
  await acceptTestInvite(esi);
  await esi.api.request(updateProfileEndpoint, { body: { trustedContact: TRUSTED_CONTACT } });
  await reportTestSos(app, esi, { bookingId: booking.id });
  await declineTestInvite(esi);
  await acceptTestInvite(yaw);
  await confirmTestRequote(organiser, booking, 600);

  await startTestTrip(app, await createTestDriver(app), booking);

  const html = await fetchPageHtml(await getSmsLink(app, TRUSTED_CONTACT.phone));
  expect(html).toContain('No location yet');
  expect(html).not.toContain('AS 4821-24');
});

test('says that the rider is safe', async ({ app }) => {
  const { rider, event, link } = await raiseSosOnTrip(app);

  await reportTestSos(app, rider, { id: event.id, isMarkedSafe: true });

  expect(await fetchPageHtml(link)).toContain('<h1>Ama says they’re safe</h1>');
});

test('follows the positions that are reported for a later press', async ({ app }) => {
  const rider = await createTestRider(app, { trustedContact: TRUSTED_CONTACT });
  await reportTestSos(app, rider);
  const firstLink = await getSmsLink(app, TRUSTED_CONTACT.phone);

  const position = { ...(await getTestStop(app, 'Observatory')), reportedAt: '2027-01-11T09:41:00.000Z' };
  await reportTestSos(app, rider, { position });

  expect(await fetchPageHtml(firstLink)).toContain('Near Observatory');
});

test('stops following the car when a later press is marked safe', async ({ app }) => {
  const { rider, driver, booking, link } = await raiseSosOnTrip(app);
  await driveToStop(app, driver, 'Engineering');
  const laterEvent = await reportTestSos(app, rider, { bookingId: booking.id });
  await reportTestSos(app, rider, { id: laterEvent.id, isMarkedSafe: true });

  await driveToStop(app, driver, 'Graduate Village');

  expect(await fetchPageHtml(link)).toContain('Near Engineering');
});

test.for(['rider', 'driver'])('stops following the car of a %s who is marked safe', async (actorType, { app }) => {
  const ride = await raiseSosOnTrip(app, actorType);
  const { driver, event, link } = ride;
  await driveToStop(app, driver, 'Engineering');
  await reportTestSos(app, ride[actorType], { id: event.id, isMarkedSafe: true });

  await driveToStop(app, driver, 'Graduate Village');

  expect(await fetchPageHtml(link)).toContain('Near Engineering');
});

test.for([
  { elapsedMs: DAY_MS - 1, expectedStatus: 200 },
  { elapsedMs: DAY_MS, expectedStatus: 404 },
])('responds with $expectedStatus after $elapsedMs ms', async ({ elapsedMs, expectedStatus }, { app }) => {
  const { driver, booking, link } = await raiseSosOnTrip(app);
  await dropOffTestRider(driver, booking);

  await advanceClock(app, elapsedMs);

  expect((await fetch(link)).status).toBe(expectedStatus);
});

test('expires when the rider deletes their account', async ({ app }) => {
  const { rider, driver, booking, link } = await raiseSosOnTrip(app);
  await dropOffTestRider(driver, booking);

  await rider.api.request(deleteAccountEndpoint, { body: { expectedBalancePesewas: 0 } });

  expect((await fetch(link)).status).toBe(404);
});
