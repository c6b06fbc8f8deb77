import { reportNoShowEndpoint } from '@campus-ride/domain/bookings/driver-endpoints';
import {
  deleteRoutineEndpoint,
  listRoutinesEndpoint,
  skipRoutineRideEndpoint,
} from '@campus-ride/domain/routines/endpoints';
import { DAY_MS, MINUTE_MS } from '@campus-ride/domain/time/durations';
import { advanceClock, advanceClockTo, runDueJobs } from '@campus-ride/test-support/advance-clock';
import {
  cancelTestBooking,
  completeTestRide,
  createTestBooking,
  fetchUpcomingBookings,
} from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import {
  acceptTestOffer,
  arriveAtTestPickup,
  createTestDriver,
  fetchTestOffer,
} from '@campus-ride/test-support/drivers';
import { fetchPickupTimes, TUESDAY_RIDE_AT, WEDNESDAY_RIDE_AT } from '@campus-ride/test-support/routine-occurrences';
import {
  restoreTestRide,
  saveTestRoutine,
  setTestRoutineStatus,
  skipTestRide,
} from '@campus-ride/test-support/routines';
import { test } from '@campus-ride/test-support/server-test';
import { createTestRider } from '@campus-ride/test-support/users';
import { describe, expect } from 'vitest';

describe('changing a routine', () => {
  test('refuses an end date before the first ride', async ({ app }) => {
    await expect(saveTestRoutine(app, await createTestRider(app), { endDate: '2027-01-11' })).rejects.toMatchObject({
      code: 'ROUTINE_HAS_NO_OCCURRENCE',
    });
  });

  test("refuses the id of another rider's routine", async ({ app }) => {
    const { id } = await saveTestRoutine(app, await createTestRider(app));

    await expect(saveTestRoutine(app, await createTestRider(app), { id })).rejects.toMatchObject({
      code: 'ID_CONFLICT',
    });
  });

  test('keeps the booking when a save is replayed', async ({ app }) => {
    const rider = await createTestRider(app);
    const { id } = await saveTestRoutine(app, rider);
    const bookings = await fetchUpcomingBookings(rider);

    await saveTestRoutine(app, rider, { id });

    expect(await fetchUpcomingBookings(rider)).toEqual(bookings);
  });

  test('replaces the undispatched booking on edit', async ({ app }) => {
    const rider = await createTestRider(app);
    const { id } = await saveTestRoutine(app, rider);

    await saveTestRoutine(app, rider, { id, time: '07:35' });

    expect(await fetchPickupTimes(rider)).toEqual(['2027-01-12T07:35:00.000Z']);
  });

  test('cancels the undispatched booking on pause', async ({ app }) => {
    const rider = await createTestRider(app);

    await setTestRoutineStatus(rider, await saveTestRoutine(app, rider), 'paused');

    expect(await fetchPickupTimes(rider)).toEqual([]);
  });

  test('keeps a dispatched booking on pause', async ({ app }) => {
    const rider = await createTestRider(app);
    const routine = await saveTestRoutine(app, rider);
    await advanceClockTo(app, '2027-01-12T07:20Z');

    await setTestRoutineStatus(rider, routine, 'paused');

    expect(await fetchPickupTimes(rider)).toEqual([TUESDAY_RIDE_AT]);
  });

  test('books the date again on resume', async ({ app }) => {
    const rider = await createTestRider(app);
    const routine = await setTestRoutineStatus(rider, await saveTestRoutine(app, rider), 'paused');

    await setTestRoutineStatus(rider, routine, 'active');

    expect(await fetchPickupTimes(rider)).toEqual([TUESDAY_RIDE_AT]);
  });

  test('cancels the undispatched booking on deletion', async ({ app }) => {
    const rider = await createTestRider(app);
    const { id } = await saveTestRoutine(app, rider);

    await rider.api.request(deleteRoutineEndpoint, { params: { id } });

    expect(await fetchPickupTimes(rider)).toEqual([]);
  });
});

describe('skipping a ride', () => {
  test('never books a cancelled date again', async ({ app }) => {
    const rider = await createTestRider(app);
    const { id } = await saveTestRoutine(app, rider);
    await rider.api.request(skipRoutineRideEndpoint, { params: { id }, body: { rideAt: TUESDAY_RIDE_AT } });

    await saveTestRoutine(app, rider, { id, time: '08:00' });

    expect(await fetchPickupTimes(rider)).toEqual([]);
  });

  test('never books a date that was skipped in advance', async ({ app }) => {
    const rider = await createTestRider(app);
    const { id } = await saveTestRoutine(app, rider, { weekdays: [3] });
    await rider.api.request(skipRoutineRideEndpoint, { params: { id }, body: { rideAt: WEDNESDAY_RIDE_AT } });

    await advanceClock(app, DAY_MS);

    expect(await fetchPickupTimes(rider)).toEqual([]);
  });

  test('skips one ride when it is replayed', async ({ app }) => {
    const rider = await createTestRider(app);
    const request = { params: await saveTestRoutine(app, rider), body: { rideAt: TUESDAY_RIDE_AT } };
    await rider.api.request(skipRoutineRideEndpoint, request);

    const routine = await rider.api.request(skipRoutineRideEndpoint, request);

    expect(routine.nextRideAt).toBe(WEDNESDAY_RIDE_AT);
  });

  test('books a date whose skip was undone', async ({ app }) => {
    const rider = await createTestRider(app);
    const routine = await saveTestRoutine(app, rider, { weekdays: [3] });
    await skipTestRide(rider, routine, WEDNESDAY_RIDE_AT);
    await restoreTestRide(rider, routine, WEDNESDAY_RIDE_AT);

    await advanceClock(app, DAY_MS);

    expect(await fetchPickupTimes(rider)).toEqual([WEDNESDAY_RIDE_AT]);
  });

  test('books once when an undo is replayed', async ({ app }) => {
    const rider = await createTestRider(app);
    const routine = await skipTestRide(rider, await saveTestRoutine(app, rider), TUESDAY_RIDE_AT);
    await restoreTestRide(rider, routine, TUESDAY_RIDE_AT);
    const bookings = await fetchUpcomingBookings(rider);

    await restoreTestRide(rider, routine, TUESDAY_RIDE_AT);

    expect(await fetchUpcomingBookings(rider)).toEqual(bookings);
  });

  test('books a refused date on request once its conflict is gone', async ({ app }) => {
    const rider = await createTestRider(app);
    const conflictingBooking = await createTestBooking(app, rider, { scheduledFor: '2027-01-12T07:40:00Z' });
    const routine = await saveTestRoutine(app, rider);
    await cancelTestBooking(rider, conflictingBooking);

    await restoreTestRide(rider, routine, TUESDAY_RIDE_AT);

    expect(await fetchPickupTimes(rider)).toEqual([TUESDAY_RIDE_AT]);
  });
});

describe('no-shows', () => {
  async function endRide(app: TestApp, date: string, outcome: 'completed' | 'noShow') {
    // The routine scan runs once per clock advance, and it must run at least 30 minutes before the pickup.
    await advanceClockTo(app, `${date}T06:00Z`);
    await advanceClockTo(app, `${date}T07:20Z`);
    const driver = await createTestDriver(app);
    const booking = { id: (await fetchTestOffer(driver)).bookingId };
    if (outcome === 'completed') return completeTestRide(app, booking, driver);

    await acceptTestOffer(app, driver);
    await arriveAtTestPickup(driver, booking);
    await advanceClock(app, 10 * MINUTE_MS);
    await driver.api.request(reportNoShowEndpoint, { params: booking });
    return runDueJobs(app);
  }

  test.for([
    { outcomes: ['noShow', 'noShow'], expectedStatus: 'paused' },
    { outcomes: ['noShow', 'completed', 'noShow'], expectedStatus: 'active' },
  ] as const)('leave the routine $expectedStatus after $outcomes', async ({ outcomes, expectedStatus }, { app }) => {
    const rider = await createTestRider(app);
    await saveTestRoutine(app, rider);

    for (const [index, outcome] of outcomes.entries()) await endRide(app, `2027-01-${12 + index}`, outcome);

    expect(await rider.api.request(listRoutinesEndpoint, {})).toMatchObject([{ status: expectedStatus }]);
  });
});
