import { setDutyEndpoint } from '@campus-ride/domain/dispatch/endpoints';
import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import {
  cancelTestBooking,
  createTestBooking,
  createTestPinLocation,
  dropOffTestRider,
  getTestStop,
} from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import {
  acceptTestOffer,
  createTestDriver,
  fetchTestDriverState,
  pickUpTestRider,
  reportTestPosition,
} from '@campus-ride/test-support/drivers';
import { fetchNotifications } from '@campus-ride/test-support/notifications';
import { runOperatorCommand } from '@campus-ride/test-support/operator';
import { matchTestRide, requestTestRide } from '@campus-ride/test-support/pooling';
import { test } from '@campus-ride/test-support/server-test';
import { createTestRider } from '@campus-ride/test-support/users';
import { expect } from 'vitest';

async function createDriverWithSuggestion(app: TestApp) {
  for (const { rider, booking } of [await requestTestRide(app), await requestTestRide(app)]) {
    await cancelTestBooking(rider, booking);
  }
  const driver = await createTestDriver(app);
  await advanceClock(app, MINUTE_MS);
  return driver;
}

test('shows a driver neither the phone, the pin label nor the pickup code of a rider', async ({ app }) => {
  const driver = await createTestDriver(app);
  const rider = await createTestRider(app, { phone: '+233241234567' });
  const booking = await createTestBooking(app, rider, { pickup: await createTestPinLocation(app, rider, 'My room') });

  const states = [await fetchTestDriverState(driver), await acceptTestOffer(app, driver)];

  expect(JSON.stringify(states)).not.toMatch(new RegExp(`241234567|My room|"${booking.pickupCode}"`));
});

test('names the guest as the passenger of a guest booking', async ({ app }) => {
  const driver = await createTestDriver(app);

  await matchTestRide(app, driver, { guest: { name: 'Kofi Asante', phone: '+233201234567' } });

  expect((await fetchTestDriverState(driver)).waypoints[0]).toMatchObject({ passengerName: 'Kofi', isGuest: true });
});

test('lists the cash to confirm after a drop-off', async ({ app }) => {
  const driver = await createTestDriver(app);
  const { booking } = await matchTestRide(app, driver);
  await pickUpTestRider(driver, booking);

  const state = await dropOffTestRider(driver, booking);

  expect(state.cashCollections).toMatchObject([{ passengerName: 'Ama', cashDuePesewas: 800 }]);
});

test.for([
  { elapsedMinutes: 0, expected: [{ cause: 'pickupCancelled', passengerName: 'Ama', pickupName: 'Unity Hall' }] },
  { elapsedMinutes: 3, expected: [] },
])(
  'lists $expected.length removals when the driver accepts an offer $elapsedMinutes minutes after a cancellation',
  async ({ elapsedMinutes, expected }, { app }) => {
    const driver = await createTestDriver(app);
    const { rider, booking } = await matchTestRide(app, driver);
    await cancelTestBooking(rider, booking);
    await advanceClock(app, elapsedMinutes * MINUTE_MS);

    await matchTestRide(app, driver);

    expect((await fetchTestDriverState(driver)).bookingRemovals).toMatchObject(expected);
  },
);

test.for([
  { status: 'cancelled', command: 'end', cause: 'tripCancelled' },
  { status: 'completed', command: 'complete', cause: 'tripCompleted' },
] as const)(
  'lists a removal as $cause when the operator ends a trip as $status',
  async ({ command, cause }, { app }) => {
    const driver = await createTestDriver(app);
    const { booking } = await matchTestRide(app, driver);
    await pickUpTestRider(driver, booking);

    await runOperatorCommand(app, ['booking', command, booking.id]);

    expect((await fetchTestDriverState(driver)).bookingRemovals).toMatchObject([{ cause }]);
  },
);

test('notifies the driver when a rider cancels', async ({ app }) => {
  const driver = await createTestDriver(app);
  const { rider, booking } = await matchTestRide(app, driver);

  await cancelTestBooking(rider, booking);

  expect(await fetchNotifications(driver, 'bookingCancelled')).toMatchObject([
    { body: 'Skip the pickup at Unity Hall.', target: { type: 'drive' } },
  ]);
});

test('refuses to take a driver with waypoints off duty', async ({ app }) => {
  const driver = await createTestDriver(app);
  await matchTestRide(app, driver);

  await expect(driver.api.request(setDutyEndpoint, { body: { isOnDuty: false } })).rejects.toMatchObject({
    code: 'DRIVER_HAS_ACTIVE_RIDE',
  });
});

test('suggests the stop of recent pickups to an idle driver', async ({ app }) => {
  const driver = await createDriverWithSuggestion(app);

  expect(await fetchTestDriverState(driver)).toMatchObject({ waitingSuggestion: { location: { name: 'Unity Hall' } } });
});

test('removes the suggestion when the driver reaches the stop', async ({ app }) => {
  const driver = await createDriverWithSuggestion(app);

  await reportTestPosition(app, driver, await getTestStop(app, 'Unity Hall'));

  expect(await fetchTestDriverState(driver)).toMatchObject({ waitingSuggestion: null });
});

test('removes the suggestion when the driver accepts a booking', async ({ app }) => {
  const driver = await createDriverWithSuggestion(app);

  await matchTestRide(app, driver);

  expect(await fetchTestDriverState(driver)).toMatchObject({ waitingSuggestion: null });
});

test('includes the expiry date of the license', async ({ app }) => {
  const driver = await createTestDriver(app);
  await app.context.database.updateTable('drivers').set({ licenseExpiresOn: '2027-01-21' }).execute();

  expect((await fetchTestDriverState(driver)).documents).toMatchObject({ licenseExpiresOn: '2027-01-21' });
});
