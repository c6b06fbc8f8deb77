import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { fetchUpcomingBookings } from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { fetchNotifications } from '@campus-ride/test-support/notifications';
import { saveTestRoutine } from '@campus-ride/test-support/routines';
import { test } from '@campus-ride/test-support/server-test';
import { createTestRider } from '@campus-ride/test-support/users';
import { describe, expect } from 'vitest';

/** Books Monday's 12:00 ride with the advance discount, then advances the clock to 11:40. */
async function createImminentRide(app: TestApp) {
  const rider = await createTestRider(app);
  const { id, time } = await saveTestRoutine(app, rider, { time: '12:00' });
  await advanceClock(app, 119 * MINUTE_MS);
  return { rider, routine: { id, time } };
}

describe('an edit 20 minutes before a pickup', () => {
  test('keeps a booking that it does not affect', async ({ app }) => {
    const { rider, routine } = await createImminentRide(app);

    await saveTestRoutine(app, rider, { ...routine, weekdays: [1, 6] });

    expect(await fetchUpcomingBookings(rider)).toMatchObject([
      { scheduledFor: '2027-01-11T12:00:00.000Z', farePesewas: 700 },
    ]);
  });

  test('cancels the booking of a weekday that it removes', async ({ app }) => {
    const { rider, routine } = await createImminentRide(app);

    await saveTestRoutine(app, rider, { ...routine, weekdays: [6] });

    expect(await fetchUpcomingBookings(rider)).toEqual([]);
  });

  test('notifies the rider that the changed ride cannot be booked again', async ({ app }) => {
    const { rider, routine } = await createImminentRide(app);

    await saveTestRoutine(app, rider, { ...routine, seatCount: 2 });

    expect(await fetchNotifications(rider, 'routineSkipped')).toMatchObject([
      { title: 'Routine ride not booked: Mon 11 Jan, 12:00 pm' },
    ]);
  });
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
