import { listNotificationsEndpoint } from '@campus-ride/domain/notifications/endpoints';
import { listUnfinishedPaymentsEndpoint } from '@campus-ride/domain/payments/endpoints';
import { deleteAccountEndpoint } from '@campus-ride/domain/profile/endpoints';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import {
  advanceToChargeOutcome,
  createTestTopUp,
  FAKE_PAYER_PHONES,
  fetchPayment,
  getLastChargeReference,
  reportChargeOutcome,
  sendTestWebhook,
  submitPaymentDetails,
} from '@campus-ride/test-support/payments';
import { test } from '@campus-ride/test-support/server-test';
import { createTestRider } from '@campus-ride/test-support/users';
import { fetchBalance, fetchWalletTransactions } from '@campus-ride/test-support/wallet';
import { expect, vi } from 'vitest';
import { listRefundsDue } from '../refunds/refunds-due.ts';
import type { ChargeVerification } from './payment-gateway.ts';
import { reconcilePayments } from './reconcile-payments.ts';

const SUCCESS: ChargeVerification = { status: 'succeeded', amountPesewas: 2000, currency: 'GHS', feePesewas: 39 };

async function startTopUp(app: TestApp, phone = '024 123 4567') {
  const rider = await createTestRider(app);
  const payment = await createTestTopUp(rider, 2000);
  await submitPaymentDetails(payment.pageUrl, { phone });
  return { rider, payment };
}

test('ten concurrent confirmations plus a reconciliation credit once', async ({ app }) => {
  const { rider } = await startTopUp(app);
  await advanceClock(app, 10 * SECOND_MS);

  const webhooks = Array.from({ length: 10 }, () => sendTestWebhook(app, getLastChargeReference(app)));
  const [responses] = await Promise.all([Promise.all(webhooks), reconcilePayments(app.context)]);

  expect(responses.filter((response) => response.ok)).toHaveLength(10);
  expect(await fetchBalance(rider)).toBe(2000);
  expect(await fetchWalletTransactions(rider)).toMatchObject([{ type: 'topUp', amountPesewas: 2000 }]);
});

test('asking for the status of an approved payment settles it', async ({ app }) => {
  const { rider, payment } = await startTopUp(app);
  await advanceToChargeOutcome(app);

  expect(await fetchPayment(rider, payment)).toMatchObject({ status: 'succeeded' });
});

test('repeated status requests share one verification', async ({ app }) => {
  const { rider, payment } = await startTopUp(app, FAKE_PAYER_PHONES.unanswered);
  await advanceToChargeOutcome(app);
  const verifySpy = vi.spyOn(app.paymentGateway, 'verifyCharge');

  await Promise.all(Array.from({ length: 5 }, () => fetchPayment(rider, payment)));

  expect(verifySpy).toHaveBeenCalledOnce();
});

test('a decline leaves the balance unchanged', async ({ app }) => {
  const { rider, payment } = await startTopUp(app);

  await reportChargeOutcome(app, { status: 'declined', message: 'Wrong PIN' });

  expect(await fetchPayment(rider, payment)).toMatchObject({ status: 'declined', declineReason: 'Wrong PIN' });
  expect(await fetchBalance(rider)).toBe(0);
});

test.for([{ amountPesewas: 1999 }, { amountPesewas: 2001 }, { currency: 'NGN' }])(
  'a confirmation with %o does not credit',
  async (difference, { app }) => {
    app.context.logger.level = 'silent';
    const { rider, payment } = await startTopUp(app);

    await reportChargeOutcome(app, { ...SUCCESS, ...difference });

    expect(await fetchPayment(rider, payment)).toMatchObject({ status: 'declined' });
    expect(await fetchBalance(rider)).toBe(0);
  },
);

test('a charge that timed out is listed as pending', async ({ app }) => {
  const { rider, payment } = await startTopUp(app, FAKE_PAYER_PHONES.delayed);

  const { payments } = await rider.api.request(listUnfinishedPaymentsEndpoint, {});

  expect(payments).toMatchObject([{ id: payment.id, status: 'pending' }]);
});

test('a success after the page timed out credits with the app closed', async ({ app }) => {
  const { rider } = await startTopUp(app, FAKE_PAYER_PHONES.delayed);

  await advanceClock(app, MINUTE_MS);

  expect(await fetchBalance(rider)).toBe(2000);
});

test('a late success notifies the rider', async ({ app }) => {
  const { rider } = await startTopUp(app, FAKE_PAYER_PHONES.delayed);

  await advanceClock(app, MINUTE_MS);

  const { items } = await rider.api.request(listNotificationsEndpoint, { querystring: {} });
  expect(items).toMatchObject([{ title: 'Payment received', body: 'GH₵20 was added to your wallet.' }]);
});

test('reconciliation credits after a gateway outage ends', async ({ app }) => {
  const { rider } = await startTopUp(app);
  app.paymentGateway.isAvailable = false;
  await advanceClock(app, MINUTE_MS);

  app.paymentGateway.isAvailable = true;
  await advanceClock(app, MINUTE_MS);

  expect(await fetchBalance(rider)).toBe(2000);
});

test('reconciliation credits a success that follows a reported decline', async ({ app }) => {
  const { rider } = await startTopUp(app);
  await reportChargeOutcome(app, { status: 'declined', message: null });

  app.paymentGateway.setOutcome(getLastChargeReference(app), SUCCESS);
  await advanceClock(app, MINUTE_MS);

  expect(await fetchBalance(rider)).toBe(2000);
});

test('a charge that never reached the gateway is declined after two minutes', async ({ app }) => {
  app.paymentGateway.isAvailable = false;
  const { rider, payment } = await startTopUp(app);
  app.paymentGateway.isAvailable = true;

  await advanceClock(app, MINUTE_MS);
  expect(await fetchPayment(rider, payment)).toMatchObject({ status: 'pending' });
  await advanceClock(app, MINUTE_MS);
  expect(await fetchPayment(rider, payment)).toMatchObject({ status: 'declined' });
});

test('an incomplete charge is declined after five minutes', async ({ app }) => {
  const { rider, payment } = await startTopUp(app);
  await reportChargeOutcome(app, { status: 'incomplete' });

  await advanceClock(app, 4 * MINUTE_MS);
  expect(await fetchPayment(rider, payment)).toMatchObject({ status: 'pending' });
  await advanceClock(app, MINUTE_MS);
  expect(await fetchPayment(rider, payment)).toMatchObject({ status: 'declined' });
});

test('a payment pending for 24 hours expires', async ({ app }) => {
  const { rider, payment } = await startTopUp(app, FAKE_PAYER_PHONES.unanswered);

  await advanceClock(app, DAY_MS - 1);
  expect(await fetchPayment(rider, payment)).toMatchObject({ status: 'pending' });
  await advanceClock(app, 1);
  expect(await fetchPayment(rider, payment)).toMatchObject({ status: 'expired' });
});

test('a success after expiry still credits', async ({ app }) => {
  const { rider } = await startTopUp(app, FAKE_PAYER_PHONES.unanswered);
  await advanceClock(app, 8 * DAY_MS);

  await reportChargeOutcome(app, SUCCESS);

  expect(await fetchBalance(rider)).toBe(2000);
});

test('a success after account deletion becomes a refund due', async ({ app }) => {
  const { rider } = await startTopUp(app, FAKE_PAYER_PHONES.unanswered);
  await advanceClock(app, DAY_MS);
  await rider.api.request(deleteAccountEndpoint, { body: { expectedBalancePesewas: 0 } });

  await reportChargeOutcome(app, SUCCESS);

  expect(await listRefundsDue(app.context.database)).toMatchObject([
    { amountPesewas: 2000, gatewayReference: getLastChargeReference(app) },
  ]);
});
