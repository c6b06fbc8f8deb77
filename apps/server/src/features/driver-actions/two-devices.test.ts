import { acceptOfferEndpoint, declineOfferEndpoint, setDutyEndpoint } from '@campus-ride/domain/dispatch/endpoints';
import { registerPushTokenEndpoint } from '@campus-ride/domain/notifications/endpoints';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { advanceClock, runDueJobs } from '@campus-ride/test-support/advance-clock';
import { dropOffTestRider, fetchBooking, getTestStop } from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import {
  createTestDriver,
  fetchTestDriverState,
  fetchTestOffer,
  reportTestPosition,
  startTestDuty,
  type TestDriver,
} from '@campus-ride/test-support/drivers';
import { requestTestRide } from '@campus-ride/test-support/pooling';
import { createRideOnTrip, reportTestSos } from '@campus-ride/test-support/safety';
import { test } from '@campus-ride/test-support/server-test';
import { signInTestUser } from '@campus-ride/test-support/users';
import { expect } from 'vitest';

/** `oldPhone` went on duty at Great Hall, and then `newPhone` at Main Gate. */
async function addSecondPhone(app: TestApp, oldPhone: TestDriver) {
  const newPhone = { ...(await signInTestUser(app, oldPhone)), position: await getTestStop(app, 'Main Gate') };
  await startTestDuty(app, newPhone);
  return { oldPhone, newPhone };
}

async function createTwoPhones(app: TestApp) {
  return addSecondPhone(app, await createTestDriver(app));
}

function registerPushToken(phone: TestDriver, token: string) {
  return phone.api.request(registerPushTokenEndpoint, { body: { app: 'driver', token } });
}

test('pushes a notice to the phone that was replaced', async ({ app }) => {
  const oldPhone = await createTestDriver(app);
  await registerPushToken(oldPhone, 'ExpoPushToken[old]');

  await addSecondPhone(app, oldPhone);
  await runDueJobs(app);

  expect(app.pushSender.messages).toMatchObject([
    { token: 'ExpoPushToken[old]', title: 'You’re on duty on another phone' },
  ]);
});

test('pushes an offer only to the phone that last went on duty', async ({ app }) => {
  const { oldPhone, newPhone } = await createTwoPhones(app);
  await registerPushToken(oldPhone, 'ExpoPushToken[old]');
  await registerPushToken(newPhone, 'ExpoPushToken[new]');

  await requestTestRide(app);
  await runDueJobs(app);

  expect(app.pushSender.messages).toMatchObject([{ token: 'ExpoPushToken[new]' }]);
});

test('discards the positions of the phone that went on duty first', async ({ app }) => {
  const { oldPhone, newPhone } = await createTwoPhones(app);
  await advanceClock(app, SECOND_MS);

  await reportTestPosition(app, oldPhone);

  expect((await fetchTestDriverState(newPhone)).position).toMatchObject({ lat: 7.40944 });
});

test('tells the old phone to stop reporting', async ({ app }) => {
  const { oldPhone } = await createTwoPhones(app);

  expect(await reportTestPosition(app, oldPhone)).toMatchObject({ isOnDuty: false });
});

test('shows an offer only to the phone that last went on duty', async ({ app }) => {
  const { oldPhone, newPhone } = await createTwoPhones(app);

  const { booking } = await requestTestRide(app);

  expect(await fetchTestDriverState(oldPhone)).toMatchObject({ isOnAnotherDevice: true, offer: null });
  expect(await fetchTestDriverState(newPhone)).toMatchObject({
    isOnAnotherDevice: false,
    offer: { bookingId: booking.id },
  });
});

test.for([acceptOfferEndpoint, declineOfferEndpoint])('refuses $url from the old phone', async (endpoint, { app }) => {
  const { oldPhone, newPhone } = await createTwoPhones(app);
  await requestTestRide(app);
  const { id } = await fetchTestOffer(newPhone);

  await expect(oldPhone.api.request(endpoint, { params: { id } })).rejects.toMatchObject({
    code: 'DUTY_ON_ANOTHER_DEVICE',
  });
});

test('accepts a queued drop-off from the old phone', async ({ app }) => {
  const { rider, driver, booking } = await createRideOnTrip(app);
  const { oldPhone } = await addSecondPhone(app, driver);

  await dropOffTestRider(oldPhone, booking);

  expect(await fetchBooking(rider, booking)).toMatchObject({ status: 'completed' });
});

test('accepts an SOS from the old phone', async ({ app }) => {
  const { oldPhone } = await createTwoPhones(app);

  const event = await reportTestSos(app, oldPhone, { actorType: 'driver' });

  expect(await app.context.database.selectFrom('sosEvents').select('id').execute()).toEqual([{ id: event.id }]);
});

test.for([
  { performedAt: '2027-01-11T09:40:00.000Z', isOnDuty: true },
  { performedAt: '2027-01-11T09:41:01.000Z', isOnDuty: false },
])(
  'leaves isOnDuty $isOnDuty after the old phone ended duty at $performedAt',
  async ({ performedAt, isOnDuty }, { app }) => {
    const { oldPhone } = await createTwoPhones(app);

    const state = await oldPhone.api.request(setDutyEndpoint, { body: { isOnDuty: false, performedAt } });

    expect(state).toMatchObject({ isOnDuty });
  },
);

test('gives a duty period that has no session to the first phone that reports', async ({ app }) => {
  const { oldPhone, newPhone } = await createTwoPhones(app);
  await app.context.database.updateTable('drivers').set({ dutySessionId: null }).execute();

  await reportTestPosition(app, oldPhone);

  expect(await fetchTestDriverState(newPhone)).toMatchObject({ isOnAnotherDevice: true });
});
