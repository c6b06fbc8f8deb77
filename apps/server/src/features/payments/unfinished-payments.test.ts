import { cancelPaymentEndpoint, listUnfinishedPaymentsEndpoint } from '@campus-ride/domain/payments/endpoints';
import { deleteAccountEndpoint } from '@campus-ride/domain/profile/endpoints';
import { DAY_MS } from '@campus-ride/domain/time/durations';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { fetchNotifications } from '@campus-ride/test-support/notifications';
import { runOperatorCommand } from '@campus-ride/test-support/operator';
import {
  completePaymentPage,
  createTestTopUp,
  FAKE_PAYER_PHONES,
  getLastChargeReference,
  reportChargeOutcome,
  requestNumberChange,
  submitPaymentDetails,
} from '@campus-ride/test-support/payments';
import { test } from '@campus-ride/test-support/server-test';
import { createTestRider, type TestUser } from '@campus-ride/test-support/users';
import { deleteTestAccount, fetchBalance } from '@campus-ride/test-support/wallet';
import { describe, expect } from 'vitest';

const SUCCESS = { status: 'succeeded', amountPesewas: 2000, currency: 'GHS', feePesewas: 39 } as const;
const MISMATCH = { ...SUCCESS, amountPesewas: 1999 };
const DECLINE = { status: 'declined', message: 'Wrong PIN' } as const;

async function createPendingTopUp(app: TestApp) {
  const rider = await createTestRider(app);
  const payment = await createTestTopUp(rider, 2000);
  await submitPaymentDetails(payment.pageUrl, { phone: FAKE_PAYER_PHONES.unanswered });
  return { rider, payment };
}

async function fetchUnfinishedPayments(rider: TestUser) {
  return (await rider.api.request(listUnfinishedPaymentsEndpoint, {})).payments;
}

describe('a decline', () => {
  test('of the fifth attempt allows no retry', async ({ app }) => {
    const rider = await createTestRider(app);
    const { pageUrl } = await createTestTopUp(rider, 2000);

    for (let count = 0; count < 5; count += 1) {
      await completePaymentPage(app, pageUrl, { phone: FAKE_PAYER_PHONES.declined });
    }

    expect(await fetchUnfinishedPayments(rider)).toMatchObject([{ status: 'declined', canStartAttempt: false }]);
  });

  test('stays listed with its reason', async ({ app }) => {
    const { rider } = await createPendingTopUp(app);

    await reportChargeOutcome(app, DECLINE);

    expect(await fetchUnfinishedPayments(rider)).toMatchObject([{ status: 'declined', declineReason: 'Wrong PIN' }]);
  });

  test('notifies the payer', async ({ app }) => {
    const { rider } = await createPendingTopUp(app);

    await reportChargeOutcome(app, DECLINE);

    expect(await fetchNotifications(rider, 'paymentFailed')).toMatchObject([
      { title: 'Your GH₵20 payment didn’t go through', body: 'Wrong PIN' },
    ]);
  });
});

describe('an amount mismatch', () => {
  test('stays listed after the payment expires', async ({ app }) => {
    app.context.logger.level = 'silent';
    const { rider } = await createPendingTopUp(app);
    await reportChargeOutcome(app, MISMATCH);

    await app.jobClock.setTime(app.jobClock.now() + 2 * DAY_MS);

    expect(await fetchUnfinishedPayments(rider)).toMatchObject([{ status: 'declined', canStartAttempt: false }]);
  });

  test('notifies the payer once', async ({ app }) => {
    app.context.logger.level = 'silent';
    const { rider } = await createPendingTopUp(app);

    await reportChargeOutcome(app, MISMATCH);
    await reportChargeOutcome(app, MISMATCH);

    expect(await fetchNotifications(rider, 'paymentFailed')).toHaveLength(1);
  });

  test('stores no notification for a deleted account', async ({ app }) => {
    app.context.logger.level = 'silent';
    const { rider, payment } = await createPendingTopUp(app);
    await rider.api.request(cancelPaymentEndpoint, { params: { id: payment.id } });
    await deleteTestAccount(rider);

    await reportChargeOutcome(app, MISMATCH);

    expect(await app.context.database.selectFrom('notifications').selectAll().execute()).toEqual([]);
  });

  test('is listed for the operator after another attempt succeeds', async ({ app }) => {
    app.context.logger.level = 'silent';
    const { payment } = await createPendingTopUp(app);
    const firstReference = getLastChargeReference(app);
    await requestNumberChange(payment.pageUrl);
    await submitPaymentDetails(payment.pageUrl);
    await reportChargeOutcome(app, SUCCESS);

    await reportChargeOutcome(app, MISMATCH, firstReference);

    expect(await runOperatorCommand(app, ['payment', 'list', '--mismatched'])).toContain(firstReference);
  });
});

describe('a cancelled payment', () => {
  async function createCancelledTopUp(app: TestApp) {
    const { rider, payment } = await createPendingTopUp(app);
    await rider.api.request(cancelPaymentEndpoint, { params: { id: payment.id } });
    return { rider, payment };
  }

  test('is no longer listed', async ({ app }) => {
    const { rider } = await createCancelledTopUp(app);

    expect(await fetchUnfinishedPayments(rider)).toEqual([]);
  });

  test('does not block account deletion', async ({ app }) => {
    const { rider } = await createCancelledTopUp(app);
    const body = { expectedBalancePesewas: 0, payoutPhone: rider.phone };

    await expect(rider.api.request(deleteAccountEndpoint, { body })).resolves.toEqual({});
  });

  test('is credited if it is approved afterwards', async ({ app }) => {
    const { rider } = await createCancelledTopUp(app);

    await reportChargeOutcome(app, SUCCESS);

    expect(await fetchBalance(rider)).toBe(2000);
  });

  test('sends no notification of its decline', async ({ app }) => {
    const { rider } = await createCancelledTopUp(app);

    await reportChargeOutcome(app, DECLINE);

    expect(await fetchNotifications(rider, 'paymentFailed')).toEqual([]);
  });

  test('starts no further charge from its page', async ({ app }) => {
    const { payment } = await createCancelledTopUp(app);

    expect(await submitPaymentDetails(payment.pageUrl)).toContain('Payment cancelled');
    expect(app.paymentGateway.charges).toHaveLength(1);
  });
});

describe('changing the number of a pending payment', () => {
  test('charges the new number', async ({ app }) => {
    const { payment } = await createPendingTopUp(app);

    await requestNumberChange(payment.pageUrl);
    await submitPaymentDetails(payment.pageUrl, { phone: '024 765 4321' });

    expect(app.paymentGateway.charges.at(-1)).toMatchObject({ phone: '+233247654321' });
  });

  test('credits the first charge if it is approved afterwards', async ({ app }) => {
    const { rider, payment } = await createPendingTopUp(app);
    const firstReference = getLastChargeReference(app);
    await requestNumberChange(payment.pageUrl);
    await submitPaymentDetails(payment.pageUrl);

    await reportChargeOutcome(app, SUCCESS, firstReference);

    expect(await fetchBalance(rider)).toBe(2000);
  });

  test('stops at five charges', async ({ app }) => {
    const { payment } = await createPendingTopUp(app);

    for (let count = 0; count < 5; count += 1) {
      await requestNumberChange(payment.pageUrl);
      await submitPaymentDetails(payment.pageUrl);
    }

    expect(app.paymentGateway.charges).toHaveLength(5);
  });
});
