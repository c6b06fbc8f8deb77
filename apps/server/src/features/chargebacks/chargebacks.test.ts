import { HOUR_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { completeTestRide, createTestBooking, fetchBooking } from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { fetchDebtList } from '@campus-ride/test-support/debts';
import { listStoredIncidents } from '@campus-ride/test-support/incidents';
import { fetchNotifications } from '@campus-ride/test-support/notifications';
import { runOperatorCommand } from '@campus-ride/test-support/operator';
import {
  completeTestPayment,
  FAKE_PAYER_PHONES,
  reportChargeOutcome,
  returnTestCharge,
  sendTestWebhook,
  fetchPayment,
} from '@campus-ride/test-support/payments';
import { test as serverTest } from '@campus-ride/test-support/server-test';
import { type TestUser, createTestRider } from '@campus-ride/test-support/users';
import { creditTestWallet, fetchBalance, fetchPasses, deleteTestAccount } from '@campus-ride/test-support/wallet';
import { describe, expect } from 'vitest';
import { listOutstandingDebts } from '../debt-records/queries.ts';
import { auditLedger } from '../ledger/audit-ledger.ts';
import { listPassPurchases } from '../pass-records/pass-purchases.ts';
import { listRefundsDue } from '../refunds/refunds-due.ts';

const test = serverTest.extend<{ rider: TestUser }>({
  rider: async ({ app }, provideFixture) => provideFixture(await createTestRider(app)),
});

describe('a returned top-up', () => {
  test('is taken back once by ten concurrent events', async ({ app, rider }) => {
    await creditTestWallet(app, rider, 50_000);
    const payment = await completeTestPayment(app, rider, 10_000);

    await Promise.all(Array.from({ length: 10 }, () => returnTestCharge(app, payment, { refundedPesewas: 10_000 })));

    expect(await fetchBalance(rider)).toBe(50_000);
  });

  test('is taken back in the parts that were refunded', async ({ app, rider }) => {
    const payment = await completeTestPayment(app, rider, 10_000);

    await returnTestCharge(app, payment, { refundedPesewas: 3000 });
    await returnTestCharge(app, payment, { refundedPesewas: 6000 });

    expect(await fetchBalance(rider)).toBe(4000);
  });

  test('loses no more than its credit to a refund plus a lost dispute', async ({ app, rider }) => {
    await creditTestWallet(app, rider, 50_000);
    const payment = await completeTestPayment(app, rider, 10_000);

    await returnTestCharge(app, payment, { refundedPesewas: 10_000, lostDisputePesewas: 10_000 });

    expect(await fetchBalance(rider)).toBe(50_000);
  });

  test('leaves one debt for what the wallet cannot cover', async ({ app, rider }) => {
    const payment = await completeTestPayment(app, rider, 1000);
    await completeTestRide(app, await createTestBooking(app, rider, { paymentMethod: 'wallet' }));

    await returnTestCharge(app, payment, { refundedPesewas: 500 });
    await returnTestCharge(app, payment, { refundedPesewas: 1000 });

    expect((await fetchDebtList(rider)).debts).toMatchObject([
      { amountPesewas: 700, supportReference: payment.supportReference },
    ]);
  });

  test('is taken back when its credit follows the stored refund', async ({ app, rider }) => {
    const payment = await completeTestPayment(app, rider, 10_000, FAKE_PAYER_PHONES.unanswered);
    await returnTestCharge(app, payment, { refundedPesewas: 3000 });
    await reportChargeOutcome(app, { status: 'succeeded', amountPesewas: 10_000, currency: 'GHS', feePesewas: 0 });

    await advanceClock(app, HOUR_MS);

    expect(await fetchBalance(rider)).toBe(7000);
  });

  test('notifies the rider', async ({ app, rider }) => {
    await returnTestCharge(app, await completeTestPayment(app, rider, 1000), { lostDisputePesewas: 1000 });

    expect(await fetchNotifications(rider, 'walletUpdate')).toMatchObject([
      { body: 'The money went back to the mobile money account. GH₵10 was taken from your wallet.' },
    ]);
  });
});

describe('a returned pass payment', () => {
  test('withdraws an unused pass without touching the wallet', async ({ app, rider }) => {
    await creditTestWallet(app, rider, 2000);

    await returnTestCharge(app, await completeTestPayment(app, rider, 'pass-7'), { lostDisputePesewas: 9000 });

    expect(await fetchPasses(rider)).toEqual([]);
    expect(await fetchBalance(rider)).toBe(2000);
  });

  test('credits the wallet with the unused value that a partial refund leaves', async ({ app, rider }) => {
    await returnTestCharge(app, await completeTestPayment(app, rider, 'pass-7'), { refundedPesewas: 1000 });

    expect(await fetchBalance(rider)).toBe(8000);
  });

  test('takes a second partial refund from that credit', async ({ app, rider }) => {
    const payment = await completeTestPayment(app, rider, 'pass-7');
    await returnTestCharge(app, payment, { refundedPesewas: 1000 });

    await returnTestCharge(app, payment, { refundedPesewas: 6000 });

    expect(await fetchBalance(rider)).toBe(3000);
    expect(await auditLedger(app.context.database)).toEqual([]);
  });

  test('records no refund due for the forfeited pass of a deleted account', async ({ app, rider }) => {
    const payment = await completeTestPayment(app, rider, 'pass-7');
    await deleteTestAccount(rider);

    const response = await returnTestCharge(app, payment, { refundedPesewas: 1000 });

    expect(response.status).toBe(200);
    expect(await listRefundsDue(app.context.database)).toEqual([]);
  });

  test('leaves a debt for the bundle rides that were taken', async ({ app, rider }) => {
    const payment = await completeTestPayment(app, rider, 'bundle-10');
    await completeTestRide(app, await createTestBooking(app, rider, { paymentMethod: 'pass' }));

    await returnTestCharge(app, payment, { lostDisputePesewas: 6500 });

    expect((await fetchDebtList(rider)).debts).toMatchObject([{ amountPesewas: 650 }]);
  });

  test("keeps the days of the pass's other purchase", async ({ app, rider }) => {
    await completeTestPayment(app, rider, 'pass-7');
    const passes = await fetchPasses(rider);

    await returnTestCharge(app, await completeTestPayment(app, rider, 'pass-30'), { refundedPesewas: 32_000 });

    expect(await fetchPasses(rider)).toEqual(passes);
  });

  test('makes a ride that reserved the pass payable', async ({ app, rider }) => {
    const payment = await completeTestPayment(app, rider, 'pass-7');
    const booking = await createTestBooking(app, rider, { paymentMethod: 'pass', leadTimeMs: HOUR_MS });

    await returnTestCharge(app, payment, { refundedPesewas: 9000 });

    expect((await fetchBooking(rider, booking)).charge).toMatchObject({ paymentMethod: 'cash', amountDuePesewas: 800 });
  });

  test('takes back a pass refund that is already in the wallet', async ({ app, rider }) => {
    const payment = await completeTestPayment(app, rider, 'bundle-10');
    const [purchase] = await listPassPurchases(app.context.database, { userId: rider.id });
    await runOperatorCommand(app, ['pass', 'refund', purchase?.id ?? '', '--reason=Bought by mistake']);

    await returnTestCharge(app, payment, { lostDisputePesewas: 6500 });

    expect(await fetchBalance(rider)).toBe(0);
  });
});

describe('after account deletion, a gateway refund', () => {
  test('settles the refund due', async ({ app, rider }) => {
    const payment = await completeTestPayment(app, rider, 2000);
    await deleteTestAccount(rider);

    await returnTestCharge(app, payment, { refundedPesewas: 2000 });

    expect(await listRefundsDue(app.context.database)).toEqual([]);
    expect(await auditLedger(app.context.database)).toEqual([]);
  });

  test('leaves no debt if the refund due was already marked as paid', async ({ app, rider }) => {
    const payment = await completeTestPayment(app, rider, 2000);
    await deleteTestAccount(rider);
    const [refund] = await listRefundsDue(app.context.database);
    await runOperatorCommand(app, ['refund', 'mark-paid', refund?.id ?? '']);

    const response = await returnTestCharge(app, payment, { refundedPesewas: 2000 });

    expect(response.status).toBe(200);
    expect(await listOutstandingDebts(app.context.database, {})).toEqual([]);
  });
});

test('a repeated open dispute is one incident', async ({ app, rider }) => {
  const payment = await completeTestPayment(app, rider, 10_000);
  const returns = { openDisputes: [{ id: '358950', amountPesewas: 10_000, dueAt: '2027-01-12T18:00:00.000Z' }] };

  await returnTestCharge(app, payment, returns);
  await returnTestCharge(app, payment, returns);

  expect(await listStoredIncidents(app)).toMatchObject([
    { kind: 'paymentDispute', summary: expect.stringContaining('by 12 Jan 2027, 6:00 pm') },
  ]);
});

test('an open dispute moves no money', async ({ app, rider }) => {
  const payment = await completeTestPayment(app, rider, 10_000);

  await returnTestCharge(app, payment, { openDisputes: [{ id: '358950', amountPesewas: 10_000, dueAt: null }] });

  expect(await fetchBalance(rider)).toBe(10_000);
});

test('a lost dispute is taken back without its webhook', async ({ app, rider }) => {
  const payment = await completeTestPayment(app, rider, 10_000);
  await returnTestCharge(app, payment, { openDisputes: [{ id: '358950', amountPesewas: 10_000, dueAt: null }] });
  app.paymentGateway.setReturns(payment.reference, { lostDisputePesewas: 10_000 });

  await advanceClock(app, HOUR_MS);

  expect(await fetchBalance(rider)).toBe(0);
});

test('a closed dispute resolves its own incident only', async ({ app, rider }) => {
  const payment = await completeTestPayment(app, rider, 10_000);
  const disputes = ['1', '2'].map((id) => ({ id, amountPesewas: 5000, dueAt: null }));
  await returnTestCharge(app, payment, { openDisputes: disputes });

  await returnTestCharge(app, payment, { openDisputes: disputes.slice(1), closedDisputeIds: ['1'] });

  expect(await listStoredIncidents(app)).toMatchObject([{ status: 'resolved' }, { status: 'open' }]);
});

describe('a mismatched payment', () => {
  /** The payer paid 1000 of 2000 pesewas. */
  function completeMismatchedPayment(app: TestApp, rider: TestUser) {
    app.context.logger.level = 'silent';
    return completeTestPayment(app, rider, 2000, FAKE_PAYER_PHONES.mismatched);
  }

  test('no longer sends the rider to the operator once it is refunded', async ({ app, rider }) => {
    const payment = await completeMismatchedPayment(app, rider);

    await returnTestCharge(app, payment, { refundedPesewas: 1000 });
    await sendTestWebhook(app, payment.reference);

    expect((await fetchPayment(rider, payment)).declineReason).toContain('went back to your mobile money');
  });

  test('has its refund found without a webhook', async ({ app, rider }) => {
    const payment = await completeMismatchedPayment(app, rider);
    app.paymentGateway.setReturns(payment.reference, { refundedPesewas: 1000 });

    await advanceClock(app, HOUR_MS);

    expect((await fetchPayment(rider, payment)).declineReason).toContain('went back to your mobile money');
  });

  test('that now matches is credited net of an earlier refund', async ({ app, rider }) => {
    const { reference } = await completeMismatchedPayment(app, rider);
    app.paymentGateway.setOutcome(reference, {
      status: 'succeeded',
      amountPesewas: 2000,
      currency: 'GHS',
      feePesewas: 0,
    });
    app.paymentGateway.setReturns(reference, { refundedPesewas: 1500 });
    // A mismatch from before migration 027 has no paid amount.
    await app.context.database.updateTable('paymentAttempts').set({ paidPesewas: null }).execute();

    await advanceClock(app, HOUR_MS);

    expect(await fetchBalance(rider)).toBe(500);
  });
});
