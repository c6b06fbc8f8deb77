import { runDueJobs } from '@campus-ride/test-support/advance-clock';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { createTestDriver } from '@campus-ride/test-support/drivers';
import { listStoredIncidents } from '@campus-ride/test-support/incidents';
import {
  completeTestPayment,
  submitPaymentDetails,
  createTestTopUp,
  getLastChargeReference,
} from '@campus-ride/test-support/payments';
import {
  FAKE_RECIPIENT_PHONES,
  completeWalletRide,
  storeTestPayoutNumber,
  payTestDriver,
  fetchDriverBalance,
} from '@campus-ride/test-support/payouts';
import { createScriptedGateway, buildPaystackResponse } from '@campus-ride/test-support/paystack-gateway';
import { signPaystackWebhook } from '@campus-ride/test-support/paystack-server';
import { test } from '@campus-ride/test-support/server-test';
import { createTestRider } from '@campus-ride/test-support/users';
import { fetchBalance } from '@campus-ride/test-support/wallet';
import { expect, describe } from 'vitest';

const TRANSACTION = { id: 41, amount: 10_000, currency: 'GHS', status: 'success' };
const OPEN_DISPUTE = { id: 7, transaction: TRANSACTION, status: 'awaiting-merchant-feedback', refund_amount: 4000 };
const LOST_DISPUTE = { ...OPEN_DISPUTE, status: 'resolved', resolution: 'auto-accepted' };

/** Replaces the fake gateway with the real adapter, whose server sends each of `responseData` in order. */
async function installPaystack(app: TestApp, responseData: unknown[]) {
  const { gateway, requests } = await createScriptedGateway(responseData.map(buildPaystackResponse));
  app.context.paymentGateway = gateway;
  return requests;
}

async function sendEvent(app: TestApp, event: string, data: object) {
  const body = JSON.stringify({ event, data });
  const response = await fetch(`${app.url}/api/payments/webhook`, {
    method: 'POST',
    headers: signPaystackWebhook(body),
    body,
  });
  expect(response.status).toBe(200);
}

async function createPaidTopUp(app: TestApp) {
  const rider = await createTestRider(app);
  return { rider, reference: (await completeTestPayment(app, rider, 10_000)).reference };
}

test('credits a top-up whose fee was passed to the payer', async ({ app }) => {
  const rider = await createTestRider(app);
  await submitPaymentDetails((await createTestTopUp(rider, 2000)).pageUrl);
  await installPaystack(app, [{ ...TRANSACTION, amount: 2040, requested_amount: 2000, fees: 40 }]);

  await sendEvent(app, 'charge.success', { reference: getLastChargeReference(app) });

  expect(await fetchBalance(rider)).toBe(2000);
});

test.for([10_000, '10000'])('refund.processed with the amount %j takes back the top-up', async (amount, { app }) => {
  const { rider, reference } = await createPaidTopUp(app);
  const requests = await installPaystack(app, [TRANSACTION, [{ transaction: 41, amount, status: 'processed' }], []]);

  await sendEvent(app, 'refund.processed', { transaction_reference: reference, amount });

  expect(await fetchBalance(rider)).toBe(0);
  expect(requests.map(({ url }) => url)).toEqual([
    `/transaction/verify/${reference}`,
    '/refund?transaction=41&perPage=100',
    '/dispute?transaction=41&perPage=100',
  ]);
});

test.for([
  { subject: 'a pending refund', refunds: [{ transaction: 41, amount: 4000, status: 'pending' }], disputes: [] },
  {
    subject: "another charge's refund",
    refunds: [{ transaction: 42, amount: 4000, status: 'processed' }],
    disputes: [],
  },
  { subject: 'a dispute that was won', refunds: [], disputes: [{ ...LOST_DISPUTE, resolution: 'declined' }] },
])('$subject takes nothing back', async ({ refunds, disputes }, { app }) => {
  const { rider, reference } = await createPaidTopUp(app);
  await installPaystack(app, [TRANSACTION, refunds, disputes]);

  await sendEvent(app, 'refund.processed', { transaction_reference: reference, amount: 4000 });

  expect(await fetchBalance(rider)).toBe(10_000);
});

test('charge.dispute.create opens an incident', async ({ app }) => {
  const { reference } = await createPaidTopUp(app);
  await installPaystack(app, [TRANSACTION, [], [OPEN_DISPUTE]]);

  await sendEvent(app, 'charge.dispute.create', { transaction: { reference }, transaction_reference: null });

  expect(await listStoredIncidents(app)).toMatchObject([{ kind: 'paymentDispute', status: 'open' }]);
});

test('charge.dispute.resolve resolves the incident', async ({ app }) => {
  const { reference } = await createPaidTopUp(app);
  await installPaystack(app, [TRANSACTION, [], [OPEN_DISPUTE], TRANSACTION, [], [LOST_DISPUTE]]);
  await sendEvent(app, 'charge.dispute.create', { transaction: { reference } });

  await sendEvent(app, 'charge.dispute.resolve', { transaction: { reference } });

  expect(await listStoredIncidents(app)).toMatchObject([{ status: 'resolved' }]);
});

describe('events out of order', () => {
  test.for([7, null])('take back a lost dispute once when its refund has dispute id %s', async (dispute, { app }) => {
    const { rider, reference } = await createPaidTopUp(app);
    const state = [TRANSACTION, [{ transaction: 41, dispute, amount: '4000', status: 'processed' }], [LOST_DISPUTE]];
    await installPaystack(app, [...state, ...state, ...state]);

    await sendEvent(app, 'refund.processed', { transaction_reference: reference });
    await sendEvent(app, 'charge.dispute.resolve', { transaction: { reference } });
    await sendEvent(app, 'charge.dispute.create', { transaction: { reference } });

    expect(await fetchBalance(rider)).toBe(6000);
  });

  test('credit only the remainder when a partial refund precedes charge.success', async ({ app }) => {
    const rider = await createTestRider(app);
    await submitPaymentDetails((await createTestTopUp(rider, 10_000)).pageUrl);
    const reference = getLastChargeReference(app);
    const refunds = [{ transaction: 41, amount: 4000, status: 'processed' }];
    await installPaystack(app, [TRANSACTION, refunds, [], TRANSACTION]);

    await sendEvent(app, 'refund.processed', { transaction_reference: reference });
    await sendEvent(app, 'charge.success', { reference });

    expect(await fetchBalance(rider)).toBe(6000);
  });

  test('return a payout when transfer.reversed precedes transfer.success', async ({ app }) => {
    const driver = await createTestDriver(app);
    await completeWalletRide(app, driver);
    await storeTestPayoutNumber(app, driver, FAKE_RECIPIENT_PHONES.unanswered);
    const { id: reference } = await payTestDriver(app, driver);
    await runDueJobs(app);
    await installPaystack(app, [{ status: 'reversed' }, { status: 'success' }]);

    await sendEvent(app, 'transfer.reversed', { reference });
    await sendEvent(app, 'transfer.success', { reference });

    expect(await fetchDriverBalance(driver)).toBe(1400);
  });
});
