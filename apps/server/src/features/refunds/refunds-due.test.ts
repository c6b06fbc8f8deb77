import { HOUR_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { completeTestRide, createTestBooking } from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { createUnpaidRide, disputeTestDebt } from '@campus-ride/test-support/debts';
import { runOperatorCommand } from '@campus-ride/test-support/operator';
import { completeTestPayment, returnTestCharge } from '@campus-ride/test-support/payments';
import { fetchDriverBalance } from '@campus-ride/test-support/payouts';
import { test } from '@campus-ride/test-support/server-test';
import { createTestRider } from '@campus-ride/test-support/users';
import { creditTestWallet, deleteTestAccount } from '@campus-ride/test-support/wallet';
import { describe, expect } from 'vitest';
import { auditLedger } from '../ledger/audit-ledger.ts';
import { listRefundsDue } from './refunds-due.ts';

/** The rider owes `driver` a fare of 800 pesewas. */
async function createIndebtedRider(app: TestApp, balancePesewas: number) {
  const rider = await createTestRider(app);
  await creditTestWallet(app, rider, balancePesewas);
  return { rider, ...(await createUnpaidRide(app, rider)) };
}

describe('a refund due that debts use up', () => {
  test.for([500, 800])('is not listed when it is %i against a debt of 800', async (balancePesewas, { app }) => {
    const { rider } = await createIndebtedRider(app, balancePesewas);

    await deleteTestAccount(rider);

    expect(await listRefundsDue(app.context.database)).toEqual([]);
  });

  test('is listed again once the debt is waived', async ({ app }) => {
    const { rider, debt } = await createIndebtedRider(app, 500);
    await deleteTestAccount(rider);
    await advanceClock(app, HOUR_MS);

    await runOperatorCommand(app, ['debt', 'waive', debt.id, '--reason=Hardship']);

    expect(await listRefundsDue(app.context.database)).toMatchObject([{ payablePesewas: 500 }]);
  });

  test('pays the driver of each fare that it covers', async ({ app }) => {
    const { rider, driver } = await createIndebtedRider(app, 1000);
    const laterRide = await createUnpaidRide(app, rider);
    await deleteTestAccount(rider);

    await advanceClock(app, HOUR_MS);

    expect(await Promise.all([driver, laterRide.driver].map(fetchDriverBalance))).toEqual([800, 0]);
    expect(await auditLedger(app.context.database)).toEqual([]);
  });

  test('pays no disputed debt', async ({ app }) => {
    const { rider, driver, debt } = await createIndebtedRider(app, 800);
    await disputeTestDebt(rider, debt);
    await deleteTestAccount(rider);

    await advanceClock(app, HOUR_MS);

    expect(await fetchDriverBalance(driver)).toBe(0);
  });
});

describe('two refunds due of 700 against a debt of 800', () => {
  async function createTwoRefunds(app: TestApp) {
    const { rider, driver } = await createIndebtedRider(app, 1400);
    const booking = await completeTestRide(app, await createTestBooking(app, rider, { paymentMethod: 'wallet' }));
    await deleteTestAccount(rider);
    await runOperatorCommand(app, ['booking', 'refund', booking.id]);
    return { driver, refunds: await listRefundsDue(app.context.database) };
  }

  test('leave 600 to pay', async ({ app }) => {
    const { refunds } = await createTwoRefunds(app);

    expect(refunds).toMatchObject([{ payablePesewas: 600 }]);
  });

  test('pay the debt together', async ({ app }) => {
    const { driver, refunds } = await createTwoRefunds(app);

    await runOperatorCommand(app, ['refund', 'mark-paid', refunds[0].id]);

    expect(await fetchDriverBalance(driver)).toBe(800);
    expect(await auditLedger(app.context.database)).toEqual([]);
  });
});

describe('a gateway refund of the payable amount leaves nothing listed', () => {
  test('when the wallet also held goodwill', async ({ app }) => {
    const rider = await createTestRider(app);
    const payment = await completeTestPayment(app, rider, 2000);
    await runOperatorCommand(app, ['user', 'credit', rider.phone, '--amount=4', '--reason=Long wait']);
    await deleteTestAccount(rider);

    await returnTestCharge(app, payment, { refundedPesewas: 2000 });

    expect(await listRefundsDue(app.context.database)).toEqual([]);
  });

  test('when the account has a debt', async ({ app }) => {
    const rider = await createTestRider(app);
    const payment = await completeTestPayment(app, rider, 2000);
    await createUnpaidRide(app, rider);
    await deleteTestAccount(rider);

    await returnTestCharge(app, payment, { refundedPesewas: 1200 });

    expect(await listRefundsDue(app.context.database)).toEqual([]);
  });
});

test('a deleted account whose balance was all goodwill leaves no payout number', async ({ app }) => {
  const rider = await createTestRider(app);
  await runOperatorCommand(app, ['user', 'credit', rider.phone, '--amount=4', '--reason=Long wait']);

  await deleteTestAccount(rider);

  const refunds = await app.context.database.selectFrom('refundsDue').select('payoutPhone').execute();
  expect(refunds).toEqual([{ payoutPhone: null }]);
});
