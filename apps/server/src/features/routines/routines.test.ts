import { reportNoShowEndpoint } from '@campus-ride/domain/bookings/driver-endpoints';
import { deletePinEndpoint } from '@campus-ride/domain/pins/endpoints';
import {
  deleteRoutineEndpoint,
  listRoutinesEndpoint,
  skipRoutineRideEndpoint,
} from '@campus-ride/domain/routines/endpoints';
import { DAY_MS, MINUTE_MS } from '@campus-ride/domain/time/durations';
import { advanceClock, runDueJobs } from '@campus-ride/test-support/advance-clock';
import {
  completeTestRide,
  createTestBooking,
  createTestPinLocation,
  fetchUpcomingBookings,
} from '@campus-ride/test-support/bookings';
import { importTestCampus } from '@campus-ride/test-support/campus-variants';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import {
  acceptTestOffer,
  arriveAtTestPickup,
  createTestDriver,
  fetchTestOffer,
} from '@campus-ride/test-support/drivers';
import { fetchNotifications } from '@campus-ride/test-support/notifications';
import { saveTestRoutine, setTestRoutineStatus } from '@campus-ride/test-support/routines';
import { test } from '@campus-ride/test-support/server-test';
import { createTestRider, type TestUser } from '@campus-ride/test-support/users';
import { grantTestPass } from '@campus-ride/test-support/wallet';
import { describe, expect } from 'vitest';

// The clock starts on Monday 11 January at 09:41.
const TUESDAY_RIDE_AT = '2027-01-12T07:30:00.000Z';
const WEDNESDAY_RIDE_AT = '2027-01-13T07:30:00.000Z';

function advanceClockTo(app: TestApp, timestamp: string) {
  return advanceClock(app, Date.parse(timestamp) - app.jobClock.now());
}

async function fetchPickupTimes(rider: TestUser) {
  return (await fetchUpcomingBookings(rider)).map((booking) => booking.scheduledFor);
}

describe('booking an occurrence', () => {
  test('happens 24 hours before the pickup', async ({ app }) => {
    const rider = await createTestRider(app);
    await saveTestRoutine(app, rider, { weekdays: [3] });

    await advanceClockTo(app, '2027-01-12T07:29Z');
    expect(await fetchPickupTimes(rider)).toEqual([]);
    await advanceClockTo(app, '2027-01-12T07:30Z');
    expect(await fetchPickupTimes(rider)).toEqual([WEDNESDAY_RIDE_AT]);
  });

  test.for([
    { time: '10:11', expected: ['2027-01-11T10:11:00.000Z'] },
    { time: '10:10', expected: [] },
  ])('happens at once only if 30 minutes remain: $time', async ({ time, expected }, { app }) => {
    const rider = await createTestRider(app);

    await saveTestRoutine(app, rider, { time, weekdays: [1] });

    expect(await fetchPickupTimes(rider)).toEqual(expected);
  });

  test('notifies the rider', async ({ app }) => {
    const rider = await createTestRider(app);

    await saveTestRoutine(app, rider);

    expect(await fetchNotifications(rider, 'routineBooked')).toMatchObject([
      { title: 'Routine ride booked: Tomorrow, 7:30 am' },
    ]);
  });

  test('stops after the end date', async ({ app }) => {
    const rider = await createTestRider(app);
    await saveTestRoutine(app, rider, { endDate: '2027-01-12' });

    await advanceClock(app, DAY_MS);

    expect(await fetchPickupTimes(rider)).toEqual([]);
  });

  test('uses the pass', async ({ app }) => {
    const rider = await createTestRider(app);
    await grantTestPass(app, rider, { rideCount: 1 });

    await saveTestRoutine(app, rider, { paymentMethod: 'pass' });

    expect(await fetchUpcomingBookings(rider)).toMatchObject([
      { charge: { paymentMethod: 'pass', amountDuePesewas: 0 } },
    ]);
  });

  test('falls back to cash when the pass has run out', async ({ app }) => {
    const rider = await createTestRider(app);

    await saveTestRoutine(app, rider, { paymentMethod: 'pass' });

    expect(await fetchUpcomingBookings(rider)).toMatchObject([{ charge: { paymentMethod: 'cash' } }]);
  });

  test('notifies the rider that the pass has run out', async ({ app }) => {
    const rider = await createTestRider(app);

    await saveTestRoutine(app, rider, { paymentMethod: 'pass' });

    expect(await fetchNotifications(rider, 'routineBooked')).toMatchObject([
      { body: 'Unity Hall to Main Library. Your pass has run out, so pay GH₵7 in cash.' },
    ]);
  });

  test('gives an empty wallet no wallet discount', async ({ app }) => {
    const rider = await createTestRider(app);

    await saveTestRoutine(app, rider, { time: '10:30', paymentMethod: 'wallet' });

    expect(await fetchUpcomingBookings(rider)).toMatchObject([{ farePesewas: 800, charge: { paymentMethod: 'cash' } }]);
  });

  test('is skipped when it conflicts with another pickup', async ({ app }) => {
    const rider = await createTestRider(app);
    await createTestBooking(app, rider, { scheduledFor: '2027-01-12T07:40:00Z' });

    await saveTestRoutine(app, rider);

    expect(await fetchPickupTimes(rider)).toEqual(['2027-01-12T07:40:00.000Z']);
  });

  test('notifies the rider of a conflict with another pickup', async ({ app }) => {
    const rider = await createTestRider(app);
    await createTestBooking(app, rider, { scheduledFor: '2027-01-12T07:40:00Z' });

    await saveTestRoutine(app, rider);

    expect(await fetchNotifications(rider, 'routineSkipped')).toMatchObject([
      { body: 'You have another pickup within 15 minutes of it.' },
    ]);
  });

  test('notifies the rider of a skipped ride after its stop is removed', async ({ app }) => {
    const rider = await createTestRider(app);
    await saveTestRoutine(app, rider, { weekdays: [3] });
    await importTestCampus(app, { removedStopName: 'Main Library' });

    await advanceClock(app, DAY_MS);

    expect(await fetchNotifications(rider, 'routineSkipped')).toHaveLength(1);
  });

  test('continues after its pin is deleted', async ({ app }) => {
    const rider = await createTestRider(app);
    const pickup = await createTestPinLocation(app, rider, 'My room');
    await saveTestRoutine(app, rider, { pickup, weekdays: [3] });
    await rider.api.request(deletePinEndpoint, { params: { id: pickup.pinId } });

    await advanceClock(app, DAY_MS);

    expect(await fetchUpcomingBookings(rider)).toMatchObject([{ pickup: { name: 'Pin near Unity Hall' } }]);
  });
});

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
