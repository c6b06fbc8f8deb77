import { randomUUID } from 'node:crypto';
import { sendRefundDueEndpoint } from '@campus-ride/domain/console/money';
import { runDueJobs, advanceClock } from '@campus-ride/test-support/advance-clock';
import { completeTestRide, createTestBooking } from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { createUnpaidRide } from '@campus-ride/test-support/debts';
import { runOperatorCommand } from '@campus-ride/test-support/operator';
import { completeTestPayment, returnTestCharge, sendTestWebhook } from '@campus-ride/test-support/payments';
import { FAKE_RECIPIENT_PHONES, FAKE_TRANSFER_DELAY_MS, fetchDriverBalance } from '@campus-ride/test-support/payouts';
import { test } from '@campus-ride/test-support/server-test';
import { sendStaffAction } from '@campus-ride/test-support/staff';
import { createTestRider } from '@campus-ride/test-support/users';
import { deleteTestAccount, creditTestWallet } from '@campus-ride/test-support/wallet';
import { expect } from 'vitest';
import { auditLedger } from '../ledger/audit-ledger.ts';
import { listRefundsDue } from '../refunds/refunds-due.ts';

/** The rider has topped up 5000 pesewas. */
async function createFundedRider(app: TestApp, phone?: string) {
  const rider = await createTestRider(app, { phone });
  return { rider, payment: await completeTestPayment(app, rider, 5000) };
}

async function sendRefundDue(app: TestApp) {
  const [refund] = await listRefundsDue(app.context.database);
  await runOperatorCommand(app, ['refund', 'send', refund?.id ?? '', '--network', 'mtn']);
  await runDueJobs(app);
}

test("goes to the account's verified number", async ({ app }) => {
  const { rider } = await createFundedRider(app);
  await deleteTestAccount(rider);

  await sendRefundDue(app);

  expect(app.paymentGateway.transfers).toMatchObject([{ amountPesewas: 5000, phone: rider.phone }]);
  expect(await listRefundsDue(app.context.database)).toEqual([]);
});

test('erases the number once it is paid', async ({ app }) => {
  await deleteTestAccount((await createFundedRider(app)).rider);

  await sendRefundDue(app);

  const query = app.context.database.selectFrom('refundsDue').innerJoin('payouts', 'payouts.id', 'payoutId');
  expect(await query.select(['phone', 'payoutPhone']).execute()).toEqual([{ phone: null, payoutPhone: null }]);
});

test('is refused for a number that the account did not sign in with', async ({ app }) => {
  await deleteTestAccount((await createFundedRider(app)).rider, '+233207654321');

  await expect(sendRefundDue(app)).rejects.toMatchObject({ code: 'PAYOUT_NUMBER_UNAVAILABLE' });
});

test('is refused while its transfer is pending', async ({ app }) => {
  await deleteTestAccount((await createFundedRider(app, FAKE_RECIPIENT_PHONES.unanswered)).rider);
  await sendRefundDue(app);

  await expect(sendRefundDue(app)).rejects.toThrow('is being paid');
});

test('refuses a used id with another network', async ({ app }) => {
  await deleteTestAccount((await createFundedRider(app)).rider);
  const [refund] = await listRefundsDue(app.context.database);
  const id = randomUUID();
  await sendStaffAction(app, sendRefundDueEndpoint, refund, { id, network: 'mtn' });

  const result = sendStaffAction(app, sendRefundDueEndpoint, refund, { id, network: 'telecel' });

  await expect(result).rejects.toMatchObject({ code: 'ID_CONFLICT' });
});

test('is refused during a payment dispute', async ({ app }) => {
  const { rider, payment } = await createFundedRider(app);
  await deleteTestAccount(rider);
  await returnTestCharge(app, payment, { openDisputes: [{ id: '7', amountPesewas: 5000, dueAt: null }] });

  await expect(sendRefundDue(app)).rejects.toMatchObject({ code: 'DISPUTE_OPEN' });
});

test('is net of goodwill', async ({ app }) => {
  const { rider } = await createFundedRider(app);
  await runOperatorCommand(app, ['user', 'credit', rider.email, '--amount=20', '--reason=Long wait']);
  await deleteTestAccount(rider);

  await sendRefundDue(app);

  expect(app.paymentGateway.transfers).toMatchObject([{ amountPesewas: 5000 }]);
  expect(await auditLedger(app.context.database)).toEqual([]);
});

test('is not reduced by goodwill that was spent before the top-up', async ({ app }) => {
  const rider = await createTestRider(app);
  await runOperatorCommand(app, ['user', 'credit', rider.email, '--amount=7', '--reason=Long wait']);
  await completeTestRide(app, await createTestBooking(app, rider, { paymentMethod: 'wallet' }));
  await creditTestWallet(app, rider, 5000);
  await deleteTestAccount(rider);

  await sendRefundDue(app);

  expect(app.paymentGateway.transfers).toMatchObject([{ amountPesewas: 5000 }]);
});

test("pays a debt's driver first", async ({ app }) => {
  const { rider } = await createFundedRider(app);
  const { driver } = await createUnpaidRide(app, rider);
  await deleteTestAccount(rider);

  await sendRefundDue(app);

  expect(app.paymentGateway.transfers).toMatchObject([{ amountPesewas: 4200 }]);
  expect(await fetchDriverBalance(driver)).toBe(800);
  expect(await auditLedger(app.context.database)).toEqual([]);
});

test.for(['failed', 'reversed'] as const)('is due again after its transfer is %s', async (outcome, { app }) => {
  await deleteTestAccount((await createFundedRider(app, FAKE_RECIPIENT_PHONES[outcome])).rider);
  await sendRefundDue(app);

  await advanceClock(app, FAKE_TRANSFER_DELAY_MS);
  await sendTestWebhook(app, app.paymentGateway.transfers[0]?.reference ?? '', 'transfer');

  expect(await listRefundsDue(app.context.database)).toMatchObject([{ payablePesewas: 5000, payoutId: null }]);
  expect(await auditLedger(app.context.database)).toEqual([]);
});
