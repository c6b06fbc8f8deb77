import { listRoutinesEndpoint } from '@campus-ride/domain/routines/endpoints';
import { HOUR_MS } from '@campus-ride/domain/time/durations';
import { advanceClockTo } from '@campus-ride/test-support/advance-clock';
import { createTestBooking } from '@campus-ride/test-support/bookings';
import { importTestCampus } from '@campus-ride/test-support/campus-variants';
import { closeTestRoad, FARM_STRETCH } from '@campus-ride/test-support/road-closures';
import { TUESDAY_RIDE_AT, WEDNESDAY_RIDE_AT } from '@campus-ride/test-support/routine-occurrences';
import { saveTestRoutine, setTestRoutineStatus, skipTestRide } from '@campus-ride/test-support/routines';
import { test } from '@campus-ride/test-support/server-test';
import { addTestClosure } from '@campus-ride/test-support/service-calendar';
import { createTestRider } from '@campus-ride/test-support/users';
import { creditTestWallet, grantTestPass } from '@campus-ride/test-support/wallet';
import { describe, expect } from 'vitest';

describe("a routine's dates", () => {
  test('cover the next two weeks', async ({ app }) => {
    const routine = await saveTestRoutine(app, await createTestRider(app), { weekdays: [1, 2] });

    expect(routine.dates).toEqual([
      { rideAt: '2027-01-12T07:30:00.000Z', status: 'booked' },
      { rideAt: '2027-01-18T07:30:00.000Z', status: 'planned' },
      { rideAt: '2027-01-19T07:30:00.000Z', status: 'planned' },
      { rideAt: '2027-01-25T07:30:00.000Z', status: 'planned' },
    ]);
  });

  test.for([TUESDAY_RIDE_AT, WEDNESDAY_RIDE_AT])('show the skip of %s', async (rideAt, { app }) => {
    const rider = await createTestRider(app);

    const routine = await skipTestRide(rider, await saveTestRoutine(app, rider), rideAt);

    expect(routine.dates).toContainEqual({ rideAt, status: 'skipped' });
  });

  test('show a first ride that is too soon to book', async ({ app }) => {
    const routine = await saveTestRoutine(app, await createTestRider(app), { time: '10:00' });

    expect(routine.dates[0]).toEqual({ rideAt: '2027-01-11T10:00:00.000Z', status: 'tooSoon' });
  });

  test('show a closure', async ({ app }) => {
    await addTestClosure(app, '2027-01-13', '2027-01-14');

    const routine = await saveTestRoutine(app, await createTestRider(app));

    expect(routine.dates).toContainEqual({ rideAt: WEDNESDAY_RIDE_AT, status: 'closed' });
  });

  test('show a road closure that cuts off the destination', async ({ app }) => {
    await closeTestRoad(app, FARM_STRETCH, 45 * HOUR_MS);

    const { dates } = await saveTestRoutine(app, await createTestRider(app), { dropOff: 'Livestock Farm' });

    expect(dates.filter(({ status }) => status === 'roadClosed')).toMatchObject([{ rideAt: WEDNESDAY_RIDE_AT }]);
  });

  test('show a conflict with a booking before the date is due', async ({ app }) => {
    const rider = await createTestRider(app);
    await createTestBooking(app, rider, { scheduledFor: '2027-01-13T07:40:00Z' });

    const routine = await saveTestRoutine(app, rider);

    expect(routine.dates).toContainEqual({ rideAt: WEDNESDAY_RIDE_AT, status: 'conflict' });
  });

  test('show a conflict with an earlier routine', async ({ app }) => {
    const rider = await createTestRider(app);
    await saveTestRoutine(app, rider, { time: '07:20', weekdays: [3] });

    const routine = await saveTestRoutine(app, rider);

    expect(routine.dates).toContainEqual({ rideAt: WEDNESDAY_RIDE_AT, status: 'conflict' });
  });

  test('show that a removed stop makes the trip unavailable', async ({ app }) => {
    const rider = await createTestRider(app);
    await saveTestRoutine(app, rider);

    await importTestCampus(app, { removedStopName: 'Main Library' });

    const [routine] = await rider.api.request(listRoutinesEndpoint, {});
    expect(routine?.dates).toContainEqual({ rideAt: WEDNESDAY_RIDE_AT, status: 'unavailable' });
  });

  test('keep a dispatched ride after a pause', async ({ app }) => {
    const rider = await createTestRider(app);
    const routine = await saveTestRoutine(app, rider);
    await advanceClockTo(app, '2027-01-12T07:20Z');

    const { dates } = await setTestRoutineStatus(rider, routine, 'paused');

    expect(dates).toEqual([{ rideAt: TUESDAY_RIDE_AT, status: 'dispatched' }]);
  });
});

describe.for([
  { ride: 'booked', weekdays: [2] },
  { ride: 'planned', weekdays: [3] },
])('the payment of a $ride next ride', ({ weekdays }) => {
  test("is covered by a bundle's last ride", async ({ app }) => {
    const rider = await createTestRider(app);
    await grantTestPass(app, rider, { rideCount: 1 });

    const { payment } = await saveTestRoutine(app, rider, { weekdays, paymentMethod: 'pass' });

    expect(payment).toEqual({ paymentMethod: 'pass', amountDuePesewas: 0, warning: null });
  });

  test('warns of a missing pass', async ({ app }) => {
    const { payment } = await saveTestRoutine(app, await createTestRider(app), { weekdays, paymentMethod: 'pass' });

    expect(payment).toEqual({ paymentMethod: 'cash', amountDuePesewas: 700, warning: 'noPass' });
  });

  test.for([
    { balancePesewas: 699, expected: 'lowBalance' },
    { balancePesewas: 700, expected: null },
  ])('has warning $expected at a balance of $balancePesewas', async ({ balancePesewas, expected }, { app }) => {
    const rider = await createTestRider(app);
    await creditTestWallet(app, rider, balancePesewas);

    const { payment } = await saveTestRoutine(app, rider, { weekdays, paymentMethod: 'wallet' });

    expect(payment?.warning).toBe(expected);
  });
});
