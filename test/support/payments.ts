import { randomUUID } from 'node:crypto';
import { createPaymentEndpoint, getPaymentEndpoint } from '@campus-ride/domain/payments/endpoints';
import type { Payment, ReturnTarget } from '@campus-ride/domain/payments/schemas';
import type {
  ChargeReturns,
  ChargeVerification,
  WebhookEvent,
} from '@campus-ride/server/features/payments/payment-gateway';
import { FAKE_APPROVAL_DELAY_MS } from '../../dev/server/fakes/fake-payment-gateway.ts';
import { advanceClock } from './advance-clock.ts';
import type { TestApp } from './create-test-app.ts';
import { fetchPageHtml } from './safety.ts';
import type { TestUser } from './users.ts';
import { buildTestPassPurchase } from './wallet.ts';

export { FAKE_PAYER_PHONES, FAKE_PAYMENT_CODE } from '../../dev/server/fakes/fake-payment-gateway.ts';

export function createTestTopUp(rider: TestUser, amountPesewas: number, returnTarget: ReturnTarget = 'native') {
  return rider.api.request(createPaymentEndpoint, {
    body: { id: randomUUID(), purpose: 'topUp', amountPesewas, returnTarget },
  });
}

export async function createTestPassPayment(app: TestApp, rider: TestUser, slug: string) {
  const purchase = await buildTestPassPurchase(app, slug);
  return rider.api.request(createPaymentEndpoint, { body: { ...purchase, purpose: 'pass', returnTarget: 'native' } });
}

export function fetchPayment(rider: TestUser, { id }: Payment) {
  return rider.api.request(getPaymentEndpoint, { params: { id } });
}

async function submitForm(url: string, fields: Record<string, string>) {
  const headers = { 'content-type': 'application/x-www-form-urlencoded' };
  return (await fetch(url, { method: 'POST', headers, body: new URLSearchParams(fields).toString() })).text();
}

/** Returns the HTML of the next step. */
export function submitPaymentDetails(pageUrl: string, fields: { network?: string; phone?: string } = {}) {
  return submitForm(pageUrl, { network: 'mtn', phone: '024 123 4567', ...fields });
}

/** Returns the HTML of the next step. */
export function submitPaymentCode(pageUrl: string, code: string) {
  return submitForm(`${pageUrl}/code`, { code });
}

/** Presses "Use another number". */
export function requestNumberChange(pageUrl: string) {
  return submitForm(`${pageUrl}/change-number`, {});
}

/** Advances the clock until the fake gateway has the outcome. The server does not know it until it verifies. */
export function advanceToChargeOutcome(app: TestApp) {
  return advanceClock(app, FAKE_APPROVAL_DELAY_MS);
}

/** Submits the page, waits for the outcome and refreshes the page. Returns its HTML. */
export async function completePaymentPage(app: TestApp, pageUrl: string, fields: { phone?: string } = {}) {
  await submitPaymentDetails(pageUrl, fields);
  await advanceToChargeOutcome(app);
  return fetchPageHtml(pageUrl);
}

export function getLastChargeReference(app: TestApp) {
  const charge = app.paymentGateway.charges.at(-1);
  if (!charge) throw new Error('the gateway has received no charge');
  return charge.reference;
}

export function sendTestWebhook(app: TestApp, reference: string, type: WebhookEvent['type'] = 'charge') {
  return fetch(`${app.url}/api/payments/webhook`, { method: 'POST', body: `${reference} ${type}` });
}

export async function reportChargeOutcome(
  app: TestApp,
  outcome: ChargeVerification,
  reference = getLastChargeReference(app),
) {
  app.paymentGateway.setOutcome(reference, outcome);
  await sendTestWebhook(app, reference);
}

/** Pays by mobile money for a top-up of that many pesewas, or for the pass product with that slug. */
export async function completeTestPayment(
  app: TestApp,
  rider: TestUser,
  item: number | string,
  phone = '024 123 4567',
) {
  const payment = await (typeof item === 'number'
    ? createTestTopUp(rider, item)
    : createTestPassPayment(app, rider, item));
  await completePaymentPage(app, payment.pageUrl, { phone });
  return { ...payment, reference: getLastChargeReference(app) };
}

/** Sets the charge's refunds and disputes at the gateway, and sends the webhook. */
export function returnTestCharge(app: TestApp, { reference }: { reference: string }, returns: Partial<ChargeReturns>) {
  app.paymentGateway.setReturns(reference, returns);
  return sendTestWebhook(app, reference, 'chargeReturn');
}
