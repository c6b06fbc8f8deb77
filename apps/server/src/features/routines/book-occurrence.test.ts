import { deletePinEndpoint } from '@campus-ride/domain/pins/endpoints';
import { DAY_MS } from '@campus-ride/domain/time/durations';
import { advanceClock, advanceClockTo, runDueJobs } from '@campus-ride/test-support/advance-clock';
import { createTestBooking, createTestPinLocation, fetchUpcomingBookings } from '@campus-ride/test-support/bookings';
import { importTestCampus } from '@campus-ride/test-support/campus-variants';
import { createUnpaidRide } from '@campus-ride/test-support/debts';
import { fetchNotifications } from '@campus-ride/test-support/notifications';
import { fetchPickupTimes, WEDNESDAY_RIDE_AT } from '@campus-ride/test-support/routine-occurrences';
import { saveTestRoutine } from '@campus-ride/test-support/routines';
import { test } from '@campus-ride/test-support/server-test';
import { createTestRider } from '@campus-ride/test-support/users';
import { grantTestPass } from '@campus-ride/test-support/wallet';
import { describe, expect } from 'vitest';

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
      { title: 'Routine ride booked: Tue 12 Jan, 7:30 am' },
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
      { body: 'Unity Hall to Main Library. No pass covers this ride, so pay GH₵7 in cash.' },
    ]);
  });

  test('notifies the rider that the wallet cannot cover the ride', async ({ app }) => {
    const rider = await createTestRider(app);

    await saveTestRoutine(app, rider, { paymentMethod: 'wallet' });
    await runDueJobs(app);

    expect(await fetchNotifications(rider, 'cashExpected')).toHaveLength(1);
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

  test('notifies a rider at the debt limit that the ride is not booked', async ({ app }) => {
    const rider = await createTestRider(app);
    await createUnpaidRide(app, rider);
    await createUnpaidRide(app, rider);

    await saveTestRoutine(app, rider);

    expect(await fetchNotifications(rider, 'routineSkipped')).toMatchObject([
      { body: 'Pay what you owe for earlier rides, then book this date from the routine.' },
    ]);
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
