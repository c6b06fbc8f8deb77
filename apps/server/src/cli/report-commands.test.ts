import { randomUUID } from 'node:crypto';
import { reportProblemEndpoint } from '@campus-ride/domain/incidents/endpoints';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { cancelTestBooking, completeTestRide, createTestBooking } from '@campus-ride/test-support/bookings';
import { createTestDriver } from '@campus-ride/test-support/drivers';
import { runOperatorCommand } from '@campus-ride/test-support/operator';
import { completeTestPayment } from '@campus-ride/test-support/payments';
import { setTestCommission, completeWalletRide } from '@campus-ride/test-support/payouts';
import { test } from '@campus-ride/test-support/server-test';
import { createTestRider } from '@campus-ride/test-support/users';
import { creditTestWallet, grantTestPass } from '@campus-ride/test-support/wallet';
import { expect } from 'vitest';

function parseTable(output: string) {
  const [headers = [], ...rows] = output
    .split('\n')
    .filter((line) => line.startsWith('│'))
    .map((line) => line.split(/\s*│\s*/).slice(1, -1));
  return rows.map((cells) => Object.fromEntries(headers.map((header, index) => [header, cells[index]])));
}

test("report day totals the day's bookings", async ({ app }) => {
  const rider = await createTestRider(app);
  await creditTestWallet(app, rider, 1000);
  await grantTestPass(app, rider, { rideCount: 1 });
  await completeTestRide(app, await createTestBooking(app, rider, { paymentMethod: 'wallet' }));
  const delayedBooking = await createTestBooking(app, rider, { paymentMethod: 'pass', seatCount: 2 });
  await advanceClock(app, 40 * SECOND_MS);
  await completeTestRide(app, delayedBooking);
  await cancelTestBooking(rider, await createTestBooking(app, rider));
  await createTestBooking(app, rider);
  await advanceClock(app, 90 * SECOND_MS);

  const output = await runOperatorCommand(app, ['report', 'day']);

  expect(parseTable(output)).toMatchObject([
    {
      Rides: '2',
      Cancelled: '1',
      Unserved: '1',
      'Mean wait (s)': '20',
      'p95 wait (s)': '40',
      Fares: 'GH₵11',
      'In cash': 'GH₵4',
      'Pass cost': 'GH₵8',
    },
  ]);
});

test('report day separates each kind of money', async ({ app }) => {
  await setTestCommission(app, 10, 600);
  const rider = await createTestRider(app);
  await completeTestPayment(app, rider, 'bundle-10');
  await completeTestRide(app, await createTestBooking(app, rider, { paymentMethod: 'pass' }));
  const { booking } = await completeWalletRide(app, await createTestDriver(app));
  await runOperatorCommand(app, ['booking', 'refund', booking.id, '--amount=3', '--reason=Late']);

  const output = await runOperatorCommand(app, ['report', 'day']);

  expect(parseTable(output)).toMatchObject([
    {
      Fares: 'GH₵14',
      Commission: 'GH₵2',
      'Pass sales': 'GH₵65',
      'Pass cost': 'GH₵6',
      Refunds: 'GH₵3',
      'Gateway fees': 'GH₵1.27',
    },
  ]);
});

test('report day excludes other days', async ({ app }) => {
  await completeTestRide(app, await createTestBooking(app, await createTestRider(app)));

  const output = await runOperatorCommand(app, ['report', 'day', '2027-01-10']);

  expect(parseTable(output)).toMatchObject([{ Rides: '0', Fares: 'GH₵0' }]);
});

test('report problems prints each report with its contacts', async ({ app }) => {
  const rider = await createTestRider(app, { phone: '+233241234567' });
  const { id } = await completeTestRide(app, await createTestBooking(app, rider));
  await rider.api.request(reportProblemEndpoint, {
    params: { id },
    body: { id: randomUUID(), category: 'lostItem', description: 'Blue bag\non the back seat' },
  });

  const output = await runOperatorCommand(app, ['report', 'problems']);

  expect(parseTable(output)).toMatchObject([
    { Booking: id, Rider: 'Ama Owusu, 024 123 4567', Description: 'Blue bag on the back seat' },
  ]);
});
