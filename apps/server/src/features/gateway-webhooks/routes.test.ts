import type { TestApp } from '@campus-ride/test-support/create-test-app';
import {
  createTestTopUp,
  fetchPayment,
  getLastChargeReference,
  sendTestWebhook,
  submitPaymentDetails,
} from '@campus-ride/test-support/payments';
import {
  PAYSTACK_SECRET_KEY,
  signPaystackWebhook,
  startScriptedPaystackServer,
} from '@campus-ride/test-support/paystack-server';
import { test } from '@campus-ride/test-support/server-test';
import { createTestRider } from '@campus-ride/test-support/users';
import { fetchBalance } from '@campus-ride/test-support/wallet';
import { expect, onTestFinished } from 'vitest';
import { createPaystackPaymentGateway } from '../../adapters/paystack-payment-gateway.ts';

/** Starts a top-up, then installs the real adapter, whose verification returns `verifiedStatus`. */
async function startPaystackTopUp(app: TestApp, verifiedStatus: string) {
  const rider = await createTestRider(app);
  const payment = await createTestTopUp(rider, 2000);
  await submitPaymentDetails(payment.pageUrl);

  const server = await startScriptedPaystackServer([
    { body: { status: true, data: { status: verifiedStatus, amount: 2000, currency: 'GHS' } } },
  ]);
  onTestFinished(server.close);
  app.context.paymentGateway = createPaystackPaymentGateway({
    baseUrl: server.url,
    secretKey: PAYSTACK_SECRET_KEY,
    clock: app.context.clock,
  });

  const rawBody = `{ "event" : "charge.success",\n "data": { "reference": "${getLastChargeReference(app)}", "name": "Akɔ\\/" } }`;
  return { rider, payment, rawBody };
}

function postWebhook(app: TestApp, body: string, headers: Record<string, string>) {
  return fetch(`${app.url}/api/payments/webhook`, {
    method: 'POST',
    headers: { ...headers, 'content-type': 'application/json' },
    body,
  });
}

test('credits after a webhook signed over the raw body', async ({ app }) => {
  const { rider, rawBody } = await startPaystackTopUp(app, 'success');

  await postWebhook(app, rawBody, signPaystackWebhook(rawBody));

  expect(await fetchBalance(rider)).toBe(2000);
});

test('rejects a webhook with the signature of another body', async ({ app }) => {
  const { rider, rawBody } = await startPaystackTopUp(app, 'success');

  const response = await postWebhook(app, rawBody, signPaystackWebhook('{}'));

  expect(response.status).toBe(401);
  expect(await fetchBalance(rider)).toBe(0);
});

test('does not credit a signed success that verification contradicts', async ({ app }) => {
  const { rider, rawBody } = await startPaystackTopUp(app, 'failed');

  await postWebhook(app, rawBody, signPaystackWebhook(rawBody));

  expect(await fetchBalance(rider)).toBe(0);
});

test('keeps a new charge pending while Paystack reports it as abandoned', async ({ app }) => {
  const { rider, payment, rawBody } = await startPaystackTopUp(app, 'abandoned');

  await postWebhook(app, rawBody, signPaystackWebhook(rawBody));

  expect(await fetchPayment(rider, payment)).toMatchObject({ status: 'pending' });
});

test('responds 503 to a webhook that it cannot verify, so that the gateway retries', async ({ app }) => {
  app.context.logger.level = 'silent';
  await submitPaymentDetails((await createTestTopUp(await createTestRider(app), 2000)).pageUrl);
  app.paymentGateway.isAvailable = false;

  const response = await sendTestWebhook(app, getLastChargeReference(app));

  expect(response.status).toBe(503);
});

test('acknowledges a webhook for a charge that another system created', async ({ app }) => {
  expect((await sendTestWebhook(app, 'T685312322670591')).status).toBe(200);
});
