import { exportReportEndpoint, getReportEndpoint } from '@campus-ride/domain/console/reports';
import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import {
  cancelTestBooking,
  completeTestRide,
  createTestBooking,
  createTestPinLocation,
} from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { createTestDriver } from '@campus-ride/test-support/drivers';
import { runOperatorCommand } from '@campus-ride/test-support/operator';
import { completeWalletRide, setTestCommission } from '@campus-ride/test-support/payouts';
import { requestTestRide } from '@campus-ride/test-support/pooling';
import { test } from '@campus-ride/test-support/server-test';
import { createTestStaff } from '@campus-ride/test-support/staff';
import { createTestRider } from '@campus-ride/test-support/users';
import { expect } from 'vitest';

const PERIOD = { from: '2027-01-10', to: '2027-01-11' };

async function fetchReport(app: TestApp, querystring = PERIOD, endpoint = getReportEndpoint) {
  return (await createTestStaff(app)).api.request(endpoint, { params: { campusId: app.campusId }, querystring });
}

/** `columns` then replace those of the stored booking. */
async function storeCompletedBooking(app: TestApp, columns) {
  const { booking } = await requestTestRide(app);
  await completeTestRide(app, booking);
  return app.context.database
    .updateTable('bookings')
    .set(columns)
    .where('id', '=', booking.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

function createTime(timeOfDay: string) {
  return new Date(`2027-01-11T${timeOfDay}Z`);
}

test('counts each outcome', async ({ app }) => {
  await completeTestRide(app, (await requestTestRide(app)).booking);
  const { rider, booking } = await requestTestRide(app);
  await cancelTestBooking(rider, booking);
  await requestTestRide(app);
  await advanceClock(app, 15 * MINUTE_MS);

  expect((await fetchReport(app)).totals).toMatchObject({ completedCount: 1, cancelledCount: 1, unservedCount: 1 });
});

test('counts a ride in each grouping', async ({ app }) => {
  await completeWalletRide(app, await createTestDriver(app));

  const report = await fetchReport(app);

  expect({ ...report, hour: report.hours[9] }).toMatchObject({
    days: [
      { date: '2027-01-10', completedCount: 0 },
      { date: '2027-01-11', completedCount: 1 },
    ],
    hour: { hour: 9, completedCount: 1 },
    stops: [{ name: 'Unity Hall', completedCount: 1, rideValuePesewas: 1400 }],
    demand: [{ weekday: 1, hour: 9, requestCount: 1 }],
  });
});

test("sums the ledger's money", async ({ app }) => {
  await setTestCommission(app, 10);
  await completeWalletRide(app, await createTestDriver(app));

  expect((await fetchReport(app)).totals).toMatchObject({ farePesewas: 1400, cashPesewas: 0, commissionPesewas: 140 });
});

test('measures waits from booking to arrival', async ({ app }) => {
  for (const time of ['09:40', '09:39', '09:31']) await storeCompletedBooking(app, { createdAt: createTime(time) });

  expect((await fetchReport(app)).totals).toMatchObject({ medianWaitSeconds: 120, p90WaitSeconds: 600 });
});

test('counts a booked ride as on time up to 3 minutes late', async ({ app }) => {
  for (const time of ['09:38:00', '09:37:59']) await storeCompletedBooking(app, { scheduledFor: createTime(time) });

  expect((await fetchReport(app)).totals).toMatchObject({ scheduledCount: 2, onTimeCount: 1, medianWaitSeconds: null });
});

test('counts the trips of one car that overlap as pooled', async ({ app }) => {
  const { rideId } = await storeCompletedBooking(app, {
    pickedUpAt: createTime('10:00'),
    endedAt: createTime('10:10'),
  });
  await storeCompletedBooking(app, { rideId, pickedUpAt: createTime('10:05'), endedAt: createTime('10:15') });
  await storeCompletedBooking(app, { rideId, pickedUpAt: createTime('10:16'), endedAt: createTime('10:20') });

  expect((await fetchReport(app)).totals).toMatchObject({ completedCount: 3, pooledCount: 2 });
});

test('counts an earlier ride only in the previous period', async ({ app }) => {
  await completeWalletRide(app, await createTestDriver(app));

  expect(await fetchReport(app, { from: '2027-01-12', to: '2027-01-12' })).toMatchObject({
    totals: { completedCount: 0 },
    previousCompletedCount: 1,
  });
});

test("does not name a rider's pin", async ({ app }) => {
  const rider = await createTestRider(app);
  await completeTestRide(
    app,
    await createTestBooking(app, rider, { pickup: await createTestPinLocation(app, rider, 'My room') }),
  );

  expect((await fetchReport(app)).stops).toMatchObject([{ stopId: null, name: 'Not at a stop' }]);
});

test("keeps a stop's name as text in the CSV", async ({ app }) => {
  await completeWalletRide(app, await createTestDriver(app));
  await app.context.database.updateTable('stops').set({ name: '@Unity' }).where('name', '=', 'Unity Hall').execute();

  expect((await fetchReport(app, { ...PERIOD, by: 'stop' }, exportReportEndpoint)).csv).toContain(
    "\n'@Unity,1,0,0,100,0,0,0,,0,14\n",
  );
});

test('report export prints a row for each day', async ({ app }) => {
  await completeWalletRide(app, await createTestDriver(app));

  const output = await runOperatorCommand(app, [
    'report',
    'export',
    'sample',
    '--from',
    PERIOD.from,
    '--to',
    PERIOD.to,
  ]);

  expect(output.split('\n').slice(1)).toEqual([
    '2027-01-10,0,0,0,,,,0,,,0,0,0,0,0,0,0,0,0,0',
    '2027-01-11,1,0,0,100,0,0,0,,0,14,14,0,0,0,0,0,0,0,0',
  ]);
});

test.for(['2027-01-09', '2033-01-01'])('refuses a period from 2027-01-10 to %s', async (to, { app }) => {
  await expect(fetchReport(app, { ...PERIOD, to })).rejects.toMatchObject({ code: 'INVALID_REQUEST' });
});
