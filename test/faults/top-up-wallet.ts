import { randomUUID } from 'node:crypto';
import { createPaymentEndpoint } from '@campus-ride/domain/payments/endpoints';
import { signPaystackWebhook } from '@campus-ride/test-support/paystack-server';
import type { TestUser } from '@campus-ride/test-support/users';
import type { SeededRandom } from './seeded-random.ts';
import type { Simulation } from './simulation.ts';

const WEBHOOK_PROBABILITY = 0.7;

async function sendWebhook({ context, network }: Simulation, paymentId: string) {
  const attempt = await context.database
    .selectFrom('paymentAttempts')
    .select('reference')
    .where('paymentId', '=', paymentId)
    .executeTakeFirstOrThrow();
  const body = JSON.stringify({ event: 'charge.success', data: attempt });
  await network.sendRequest('/api/payments/webhook', { method: 'POST', headers: signPaystackWebhook(body), body });
}

/** The rider never polls the payment, so without a webhook only reconciliation can credit it. */
export async function topUpWallet(simulation: Simulation, { api }: TestUser, random: SeededRandom) {
  const payment = await api.request(createPaymentEndpoint, {
    body: { id: randomUUID(), purpose: 'topUp', amountPesewas: random.drawInteger(1000, 9000), returnTarget: 'native' },
  });
  const form = new URLSearchParams({ network: 'mtn', phone: '0241234567' });
  await simulation.network.sendRequest(new URL(payment.pageUrl).pathname, { method: 'POST', body: form });
  simulation.acknowledged.paymentIds.push(payment.id);

  if (random.drawBoolean(WEBHOOK_PROBABILITY)) await sendWebhook(simulation, payment.id);
}
