import { acceptOfferEndpoint, declineOfferEndpoint, setDutyEndpoint } from '@campus-ride/domain/dispatch/endpoints';
import { registerPushTokenEndpoint } from '@campus-ride/domain/notifications/endpoints';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { advanceClock, runDueJobs } from '@campus-ride/test-support/advance-clock';
import { cancelTestBooking, dropOffTestRider, fetchBooking, getTestStop } from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import {
  acceptTestOffer,
  createTestDriver,
  fetchTestDriverState,
  fetchTestOffer,
  pickUpTestRider,
  type TestDriver,
} from '@campus-ride/test-support/drivers';
import { fetchNotifications } from '@campus-ride/test-support/notifications';
import { matchTestRide, requestTestRide } from '@campus-ride/test-support/pooling';
import { test } from '@campus-ride/test-support/server-test';
import { openTestSocket } from '@campus-ride/test-support/sockets';
import { expect } from 'vitest';

async function createTwoDrivers(app: TestApp) {
  const farDriver = await createTestDriver(app);
  const nearDriver = await createTestDriver(app, { position: await getTestStop(app, 'Unity Hall') });
  return { nearDriver, farDriver };
}

async function listOfferedBookingIds(...drivers: TestDriver[]) {
  const states = await Promise.all(drivers.map(fetchTestDriverState));
  return states.map((state) => state.offer?.bookingId ?? null);
}

async function declineTestOffer(driver: TestDriver) {
  return driver.api.request(declineOfferEndpoint, { params: { id: (await fetchTestOffer(driver)).id } });
}

test('offers a booking to the nearest idle driver only', async ({ app }) => {
  const { nearDriver, farDriver } = await createTwoDrivers(app);

  const { booking } = await requestTestRide(app);

  expect(await listOfferedBookingIds(nearDriver, farDriver)).toEqual([booking.id, null]);
});

test('describes the booking in the offer', async ({ app }) => {
  const driver = await createTestDriver(app);

  await requestTestRide(app, { seatCount: 2 });

  expect(await fetchTestOffer(driver)).toMatchObject({
    pickup: { name: 'Unity Hall' },
    dropOff: { name: 'Main Library' },
    isShared: true,
    seatCount: 2,
    farePesewas: 1200,
    cashDuePesewas: 1200,
    expiresAt: '2027-01-11T09:41:15.000Z',
  });
});

test('sends the offer on a /user socket of another server', async ({ app, secondServer }) => {
  const driver = await createTestDriver(app);
  const socket = await openTestSocket(secondServer, '/user', driver.sessionToken);
  const firstMessage = await socket.waitForMessage('driverState');

  const { booking } = await requestTestRide(app);

  expect(await socket.waitForMessage('driverState', (message) => message !== firstMessage)).toMatchObject({
    state: { offer: { bookingId: booking.id } },
  });
});

test('pushes the offer to the driver app', async ({ app }) => {
  const driver = await createTestDriver(app);
  await driver.api.request(registerPushTokenEndpoint, { body: { app: 'driver', token: 'ExpoPushToken[driver]' } });

  await requestTestRide(app);
  await runDueJobs(app);

  expect(app.pushSender.messages).toMatchObject([
    { title: 'New ride · GH₵8', body: 'Unity Hall to Main Library', ttlSeconds: 15 },
  ]);
});

test('gives a driver one open offer at a time', async ({ app }) => {
  const { nearDriver, farDriver } = await createTwoDrivers(app);

  const first = await requestTestRide(app);
  const second = await requestTestRide(app);

  expect(await listOfferedBookingIds(nearDriver, farDriver)).toEqual([first.booking.id, second.booking.id]);
});

test('keeps an offer open at 14 s', async ({ app }) => {
  const { nearDriver, farDriver } = await createTwoDrivers(app);
  const { booking } = await requestTestRide(app);

  await advanceClock(app, 14 * SECOND_MS);

  expect(await listOfferedBookingIds(nearDriver, farDriver)).toEqual([booking.id, null]);
});

test('passes an offer to the next driver at 15 s', async ({ app }) => {
  const { nearDriver, farDriver } = await createTwoDrivers(app);
  const { booking } = await requestTestRide(app);

  await advanceClock(app, 15 * SECOND_MS);

  expect(await listOfferedBookingIds(nearDriver, farDriver)).toEqual([null, booking.id]);
});

test('passes a declined offer to the next driver at once', async ({ app }) => {
  const { nearDriver, farDriver } = await createTwoDrivers(app);
  const { booking } = await requestTestRide(app);

  await declineTestOffer(nearDriver);

  expect(await listOfferedBookingIds(nearDriver, farDriver)).toEqual([null, booking.id]);
});

test('gives the next driver a full 15 s after a decline', async ({ app }) => {
  const { nearDriver, farDriver } = await createTwoDrivers(app);
  const { booking } = await requestTestRide(app);
  await advanceClock(app, 10 * SECOND_MS);
  await declineTestOffer(nearDriver);

  await advanceClock(app, 14 * SECOND_MS);

  expect(await listOfferedBookingIds(farDriver)).toEqual([booking.id]);
});

test('does not repeat an offer that the driver declined', async ({ app }) => {
  const driver = await createTestDriver(app);
  await requestTestRide(app);
  await declineTestOffer(driver);

  await advanceClock(app, 50 * SECOND_MS);

  expect(await listOfferedBookingIds(driver)).toEqual([null]);
});

test('offers a busy car once the nearer idle driver has declined', async ({ app }) => {
  const busyDriver = await createTestDriver(app);
  await matchTestRide(app, busyDriver);
  const idleDriver = await createTestDriver(app, { position: await getTestStop(app, 'Unity Hall') });
  const { booking } = await requestTestRide(app);

  await declineTestOffer(idleDriver);

  expect(await listOfferedBookingIds(busyDriver)).toEqual([booking.id]);
});

test('repeats a missed offer when there is no other driver', async ({ app }) => {
  const driver = await createTestDriver(app);
  const { booking } = await requestTestRide(app);

  await advanceClock(app, 50 * SECOND_MS);

  expect(await listOfferedBookingIds(driver)).toEqual([booking.id]);
});

test('passes on the offer of a driver who goes off duty', async ({ app }) => {
  const { nearDriver, farDriver } = await createTwoDrivers(app);
  const { booking } = await requestTestRide(app);

  await nearDriver.api.request(setDutyEndpoint, { body: { isOnDuty: false } });

  expect(await listOfferedBookingIds(nearDriver, farDriver)).toEqual([null, booking.id]);
});

test('withdraws the offer of a cancelled booking', async ({ app }) => {
  const driver = await createTestDriver(app);
  const { rider, booking } = await requestTestRide(app);

  await cancelTestBooking(rider, booking);

  expect(await listOfferedBookingIds(driver)).toEqual([null]);
});

test('makes no offer to a driver whose last position is over a minute old', async ({ app }) => {
  const driver = await createTestDriver(app);
  await advanceClock(app, 61 * SECOND_MS);

  await requestTestRide(app);

  expect(await listOfferedBookingIds(driver)).toEqual([null]);
});

test('makes no offer to a driver who is far from the campus', async ({ app }) => {
  const driver = await createTestDriver(app, { position: { lat: 7.39, lng: -0.39 } });

  await requestTestRide(app);

  expect(await listOfferedBookingIds(driver)).toEqual([null]);
});

test('offers a freed car to the booking that has waited longest', async ({ app }) => {
  const driver = await createTestDriver(app);
  const current = await matchTestRide(app, driver, { isShared: false });
  await pickUpTestRider(driver, current.booking);
  const earlier = await requestTestRide(app);
  await advanceClock(app, SECOND_MS);
  await requestTestRide(app);

  const { offer } = await dropOffTestRider(driver, current.booking);

  expect(offer?.bookingId).toBe(earlier.booking.id);
});

test.for([
  { elapsedSeconds: 89, status: 'requested' },
  { elapsedSeconds: 90, status: 'noDriver' },
])('leaves an unaccepted booking $status after $elapsedSeconds s', async ({ elapsedSeconds, status }, { app }) => {
  await createTestDriver(app);
  const { rider, booking } = await requestTestRide(app);

  await advanceClock(app, elapsedSeconds * SECOND_MS);

  expect(await fetchBooking(rider, booking)).toMatchObject({ status });
});

test('notifies the rider that there is no driver', async ({ app }) => {
  const { rider } = await requestTestRide(app);

  await advanceClock(app, 90 * SECOND_MS);

  expect(await fetchNotifications(rider, 'noDriver')).toMatchObject([{ title: 'No drivers nearby' }]);
});

test('makes a booking driverArriving when an idle driver accepts', async ({ app }) => {
  const { booking } = await matchTestRide(app, await createTestDriver(app));

  expect(booking).toMatchObject({ status: 'driverArriving', driver: { vehicle: { plate: 'AS 4821-24' } } });
});

test.for([
  { kind: 'driverAssigned', title: 'Kwame accepted your ride' },
  { kind: 'driverArriving', title: 'Kwame is on the way' },
] as const)('sends the $kind notification when an idle driver accepts', async ({ kind, title }, { app }) => {
  const { rider } = await matchTestRide(app, await createTestDriver(app));

  expect(await fetchNotifications(rider, kind)).toMatchObject([{ title }]);
});

test('returns the same state for a replayed acceptance', async ({ app }) => {
  const driver = await createTestDriver(app);
  await requestTestRide(app);
  const { id } = await fetchTestOffer(driver);
  const state = await acceptTestOffer(app, driver);

  expect(await driver.api.request(acceptOfferEndpoint, { params: { id } })).toEqual(state);
});

test('refuses an acceptance after 15 s, even before the expiry job has run', async ({ app }) => {
  const driver = await createTestDriver(app);
  await requestTestRide(app);
  const { id } = await fetchTestOffer(driver);

  await app.jobClock.setTime(app.jobClock.now() + 15 * SECOND_MS);

  await expect(driver.api.request(acceptOfferEndpoint, { params: { id } })).rejects.toMatchObject({
    code: 'OFFER_UNAVAILABLE',
  });
});

test('hides an offer from another driver', async ({ app }) => {
  const { nearDriver, farDriver } = await createTwoDrivers(app);
  await requestTestRide(app);
  const { id } = await fetchTestOffer(nearDriver);

  await expect(farDriver.api.request(acceptOfferEndpoint, { params: { id } })).rejects.toMatchObject({
    code: 'NOT_FOUND',
  });
});
