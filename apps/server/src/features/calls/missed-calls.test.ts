import { listMissedCallsEndpoint } from '@campus-ride/domain/calls/endpoints';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { cancelTestBooking } from '@campus-ride/test-support/bookings';
import { createActiveCall, createRingingCall, endTestCall, startTestCall } from '@campus-ride/test-support/calls';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { arriveAtTestPickup, pickUpTestRider } from '@campus-ride/test-support/drivers';
import { fetchNotifications } from '@campus-ride/test-support/notifications';
import { test } from '@campus-ride/test-support/server-test';
import type { TestUser } from '@campus-ride/test-support/users';
import { expect } from 'vitest';

async function createMissedCall(app: TestApp) {
  const ringingCall = await createRingingCall(app);
  await endTestCall(ringingCall.rider, ringingCall.call, 'hungUp');
  return ringingCall;
}

function fetchMissedCalls(user: TestUser) {
  return user.api.request(listMissedCallsEndpoint, {});
}

test('records a missed call when the caller hangs up first', async ({ app }) => {
  const { driver } = await createMissedCall(app);

  expect(await fetchMissedCalls(driver)).toMatchObject([{ peerName: 'Ama' }]);
});

test('notifies the callee when the ringing times out', async ({ app }) => {
  const { driver } = await createRingingCall(app);

  await advanceClock(app, 30 * SECOND_MS);

  expect(await fetchNotifications(driver, 'missedCall')).toMatchObject([{ body: 'Your rider tried to call you.' }]);
});

test('records no missed call for a decline', async ({ app }) => {
  const { driver, call } = await createRingingCall(app);

  await endTestCall(driver, call, 'declined');

  expect(await fetchMissedCalls(driver)).toEqual([]);
});

test('records no missed call after an answer', async ({ app }) => {
  const { rider, driver, call } = await createActiveCall(app);

  await endTestCall(rider, call, 'hungUp');

  expect(await fetchMissedCalls(driver)).toEqual([]);
});

test('clears a missed call when it is returned', async ({ app }) => {
  const { driver, booking } = await createMissedCall(app);

  await startTestCall(driver, booking);

  expect(await fetchMissedCalls(driver)).toEqual([]);
});

test('clears a missed call at the pickup', async ({ app }) => {
  const { driver, booking } = await createMissedCall(app);
  await arriveAtTestPickup(driver, booking);

  await pickUpTestRider(driver, booking);

  expect(await fetchMissedCalls(driver)).toEqual([]);
});

test('clears a missed call when the booking ends', async ({ app }) => {
  const { rider, driver, booking } = await createMissedCall(app);

  await cancelTestBooking(rider, booking);

  expect(await fetchMissedCalls(driver)).toEqual([]);
});
