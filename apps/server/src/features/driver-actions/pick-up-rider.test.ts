import { MINUTE_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { cancelTestBooking, fetchBooking } from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { arriveAtTestPickup, createTestDriver, pickUpTestRider } from '@campus-ride/test-support/drivers';
import { fetchNotifications } from '@campus-ride/test-support/notifications';
import { matchTestRide } from '@campus-ride/test-support/pooling';
import { test } from '@campus-ride/test-support/server-test';
import { expect } from 'vitest';

async function createPickup(app: TestApp) {
  const driver = await createTestDriver(app);
  const { rider, booking } = await matchTestRide(app, driver, { seatCount: 2 });
  const enterIncorrectCode = () =>
    pickUpTestRider(driver, { id: booking.id, pickupCode: booking.pickupCode === '0000' ? '1111' : '0000' });
  const enterIncorrectCodes = (attemptCount: number) =>
    Promise.allSettled(Array.from({ length: attemptCount }, enterIncorrectCode));
  return { driver, rider, booking, enterIncorrectCode, enterIncorrectCodes };
}

test('starts the wait timer on arrival', async ({ app }) => {
  const { driver, booking } = await createPickup(app);

  const { waypoints } = await arriveAtTestPickup(driver, booking);

  expect(waypoints[0]).toMatchObject({
    arrivedAt: '2027-01-11T09:41:00.000Z',
    noShowAllowedAt: '2027-01-11T09:44:00.000Z',
  });
});

test('notifies the rider of the arrival', async ({ app }) => {
  const { driver, rider, booking } = await createPickup(app);

  await arriveAtTestPickup(driver, booking);

  expect(await fetchNotifications(rider, 'driverArrived')).toMatchObject([
    { title: 'Kwame has arrived', body: 'Waiting at Unity Hall. White Toyota Vitz, AS 4821-24.' },
  ]);
});

test('keeps the first arrival time when an arrival is replayed', async ({ app }) => {
  const { driver, rider, booking } = await createPickup(app);
  await arriveAtTestPickup(driver, booking);
  await advanceClock(app, 10 * SECOND_MS);

  await arriveAtTestPickup(driver, booking);

  expect(await fetchBooking(rider, booking)).toMatchObject({ arrivedAt: '2027-01-11T09:41:00.000Z' });
});

test('ignores an arrival that is delivered after the rider cancelled', async ({ app }) => {
  const { driver, rider, booking } = await createPickup(app);
  await cancelTestBooking(rider, booking);

  await arriveAtTestPickup(driver, booking);

  expect(await fetchBooking(rider, booking)).toMatchObject({ status: 'cancelled', arrivedAt: null });
});

test('refuses an arrival at a later stop', async ({ app }) => {
  const { driver, booking } = await createPickup(app);
  await matchTestRide(app, driver, { pickup: 'Great Hall', dropOff: 'Unity Hall' });

  await expect(arriveAtTestPickup(driver, booking)).rejects.toMatchObject({ code: 'WAYPOINT_NOT_NEXT' });
});

test('starts the trip with the pickup code', async ({ app }) => {
  const { driver, rider, booking } = await createPickup(app);

  await pickUpTestRider(driver, booking);

  expect(await fetchBooking(rider, booking)).toMatchObject({ status: 'onTrip' });
});

test('sends the driver the expected cash due at pickup', async ({ app }) => {
  const { driver, booking } = await createPickup(app);

  expect(await pickUpTestRider(driver, booking)).toMatchObject({
    occupiedSeatCount: 2,
    waypoints: [{ kind: 'dropOff', cashDuePesewas: 1200 }],
  });
});

test('returns the same state for a replayed pickup', async ({ app }) => {
  const { driver, booking } = await createPickup(app);
  const state = await pickUpTestRider(driver, booking);

  expect(await pickUpTestRider(driver, booking)).toEqual(state);
});

test('refuses an incorrect pickup code', async ({ app }) => {
  const { enterIncorrectCode } = await createPickup(app);

  await expect(enterIncorrectCode()).rejects.toMatchObject({ code: 'PICKUP_CODE_INCORRECT' });
});

test('accepts the pickup code on the fifth attempt', async ({ app }) => {
  const { driver, booking, enterIncorrectCodes } = await createPickup(app);
  await enterIncorrectCodes(4);

  expect(await pickUpTestRider(driver, booking)).toMatchObject({ occupiedSeatCount: 2 });
});

test('refuses even the correct pickup code on the sixth attempt in a minute', async ({ app }) => {
  const { driver, booking, enterIncorrectCodes } = await createPickup(app);
  await enterIncorrectCodes(5);

  await expect(pickUpTestRider(driver, booking)).rejects.toMatchObject({
    code: 'PICKUP_CODE_LOCKED',
    details: { retryAfterSeconds: 60 },
  });
});

test('accepts the pickup code a minute after five incorrect attempts', async ({ app }) => {
  const { driver, booking, enterIncorrectCodes } = await createPickup(app);
  await enterIncorrectCodes(5);

  await advanceClock(app, MINUTE_MS);

  expect(await pickUpTestRider(driver, booking)).toMatchObject({ occupiedSeatCount: 2 });
});

test('hides a booking from a driver who is not assigned to it', async ({ app }) => {
  const { booking } = await createPickup(app);

  await expect(pickUpTestRider(await createTestDriver(app), booking)).rejects.toMatchObject({ code: 'NOT_FOUND' });
});
