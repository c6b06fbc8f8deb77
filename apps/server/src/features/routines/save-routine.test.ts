import { setRoutineStatusEndpoint } from '@campus-ride/domain/routines/endpoints';
import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { fetchUpcomingBookings } from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { fetchNotifications } from '@campus-ride/test-support/notifications';
import {
  restoreTestRide,
  saveTestRoutine,
  setTestRoutineStatus,
  skipTestRide,
} from '@campus-ride/test-support/routines';
import { test } from '@campus-ride/test-support/server-test';
import { createTestRider } from '@campus-ride/test-support/users';
import { fetchPasses, grantTestPass } from '@campus-ride/test-support/wallet';
import { describe, expect } from 'vitest';

/** Books Monday's 12:00 ride with the advance discount, then advances the clock to 11:35. */
async function createImminentRide(app: TestApp) {
  const rider = await createTestRider(app);
  const { id, time } = await saveTestRoutine(app, rider, { time: '12:00' });
  await advanceClock(app, 114 * MINUTE_MS);
  const [booking] = await fetchUpcomingBookings(rider);
  return { rider, routine: { id, time }, bookingId: booking?.id };
}

describe('an edit 25 minutes before a pickup', () => {
  test('keeps a booking that it does not affect', async ({ app }) => {
    const { rider, routine, bookingId } = await createImminentRide(app);

    await saveTestRoutine(app, rider, { ...routine, weekdays: [1, 6] });

    expect(await fetchUpcomingBookings(rider)).toMatchObject([{ id: bookingId, farePesewas: 700 }]);
  });

  test("changes the booking's payment method in place", async ({ app }) => {
    const { rider, routine, bookingId } = await createImminentRide(app);

    await saveTestRoutine(app, rider, { ...routine, paymentMethod: 'wallet' });

    expect(await fetchUpcomingBookings(rider)).toMatchObject([
      { id: bookingId, discountKind: 'advance', charge: { paymentMethod: 'wallet', amountDuePesewas: 700 } },
    ]);
  });

  test('releases the bundle ride of a booking that changes to cash', async ({ app }) => {
    const { rider, routine } = await createImminentRide(app);
    await grantTestPass(app, rider, { rideCount: 1 });
    await saveTestRoutine(app, rider, { ...routine, paymentMethod: 'pass' });
    expect(await fetchPasses(rider)).toMatchObject([{ reservedRideCount: 1 }]);

    await saveTestRoutine(app, rider, { ...routine, paymentMethod: 'cash' });

    expect(await fetchPasses(rider)).toMatchObject([{ reservedRideCount: 0 }]);
  });

  test("changes the booking's seats in place", async ({ app }) => {
    const { rider, routine, bookingId } = await createImminentRide(app);

    await saveTestRoutine(app, rider, { ...routine, seatCount: 2 });

    expect(await fetchUpcomingBookings(rider)).toMatchObject([{ id: bookingId, seatCount: 2, farePesewas: 1200 }]);
  });

  test('moves the ride to a later time with its discount', async ({ app }) => {
    const { rider, routine } = await createImminentRide(app);

    await saveTestRoutine(app, rider, { ...routine, time: '12:15' });

    expect(await fetchUpcomingBookings(rider)).toMatchObject([
      { scheduledFor: '2027-01-11T12:15:00.000Z', farePesewas: 700 },
    ]);
  });

  test.for([{ weekdays: [6] }, { time: '11:50' }, { dropOff: 'Engineering' }])(
    'asks before %o loses the ride',
    async (changes, { app }) => {
      const { rider, routine } = await createImminentRide(app);

      await expect(saveTestRoutine(app, rider, { ...routine, ...changes })).rejects.toMatchObject({
        code: 'ROUTINE_RIDE_BOOKED',
        details: { firstRideAtMs: Date.parse('2027-01-11T12:00Z') },
      });
    },
  );

  test.for([
    { bookedRideAction: 'keep', expectedCount: 1 },
    { bookedRideAction: 'cancel', expectedCount: 0 },
  ] as const)('applies "$bookedRideAction" to the booking of a removed weekday', async (testCase, { app }) => {
    const { rider, routine } = await createImminentRide(app);

    await saveTestRoutine(app, rider, { ...routine, weekdays: [6], bookedRideAction: testCase.bookedRideAction });

    expect(await fetchUpcomingBookings(rider)).toHaveLength(testCase.expectedCount);
  });

  test('does not ask again about a ride that the rider kept', async ({ app }) => {
    const { rider, routine, bookingId } = await createImminentRide(app);
    await saveTestRoutine(app, rider, { ...routine, weekdays: [6], bookedRideAction: 'keep' });

    await saveTestRoutine(app, rider, { ...routine, weekdays: [7] });

    expect(await fetchUpcomingBookings(rider)).toMatchObject([{ id: bookingId }]);
  });
});

describe('a pause 25 minutes before a pickup', () => {
  test('asks what to do with the ride', async ({ app }) => {
    const { rider, routine } = await createImminentRide(app);

    await expect(
      rider.api.request(setRoutineStatusEndpoint, { params: routine, body: { status: 'paused' } }),
    ).rejects.toMatchObject({ code: 'ROUTINE_RIDE_BOOKED' });
  });

  test.for(['keep', 'cancel'] as const)(
    'with "%s" leaves one discounted ride after resuming',
    async (action, { app }) => {
      const { rider, routine } = await createImminentRide(app);
      await setTestRoutineStatus(rider, routine, 'paused', action);

      await setTestRoutineStatus(rider, routine, 'active');

      expect(await fetchUpcomingBookings(rider)).toMatchObject([
        { scheduledFor: '2027-01-11T12:00:00.000Z', farePesewas: 700 },
      ]);
    },
  );
});

test('undoing a skip 25 minutes before the pickup restores the ride with its discount', async ({ app }) => {
  const { rider, routine } = await createImminentRide(app);
  await skipTestRide(rider, routine, '2027-01-11T12:00:00Z');

  await restoreTestRide(rider, routine, '2027-01-11T12:00:00Z');

  expect(await fetchUpcomingBookings(rider)).toMatchObject([{ farePesewas: 700 }]);
});

test('notifies the rider when the first ride is too soon for the advance discount', async ({ app }) => {
  const rider = await createTestRider(app);

  await saveTestRoutine(app, rider, { time: '10:30' });

  expect(await fetchNotifications(rider, 'routineBooked')).toMatchObject([
    { body: 'Unity Hall to Main Library. It’s too soon for the book-ahead price, so this ride is GH₵8.' },
  ]);
});

test('refuses a 21st routine', async ({ app }) => {
  const rider = await createTestRider(app);
  await Promise.all(Array.from({ length: 20 }, () => saveTestRoutine(app, rider, { weekdays: [5] })));

  await expect(saveTestRoutine(app, rider)).rejects.toMatchObject({ code: 'ROUTINE_LIMIT_REACHED' });
});

test("refuses an account's 301st routine change of a day", async ({ app }) => {
  const rider = await createTestRider(app);
  const routine = await saveTestRoutine(app, rider);
  await app.context.database.updateTable('rateLimitCounters').set({ useCount: 300 }).execute();

  await expect(saveTestRoutine(app, rider, { ...routine, seatCount: 2 })).rejects.toMatchObject({
    code: 'RATE_LIMITED',
  });
});
