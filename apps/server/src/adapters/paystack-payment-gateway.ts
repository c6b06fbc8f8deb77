import { createHmac, timingSafeEqual } from 'node:crypto';
import { z } from 'zod';
import type { WebhookEvent, WebhookRequest, PaymentGateway } from '../features/payments/payment-gateway.ts';
import { getChargeReturns } from './paystack-charge-returns.ts';
import { startCharge, submitCode, verifyCharge } from './paystack-charges.ts';
import { type PaystackOptions, PaystackClient } from './paystack-client.ts';
import { getBalance, startTransfer, verifyTransfer } from './paystack-transfers.ts';

/** Only the reference is read. Events repeat and arrive in any order, so amounts and statuses come from the API. */
const webhookSchema: z.ZodType<WebhookEvent> = z.union([
  z
    .object({ event: z.enum(['charge.success', 'charge.failed']), data: z.object({ reference: z.string() }) })
    .transform(({ data }) => ({ type: 'charge' as const, reference: data.reference })),
  z
    .object({ event: z.string().startsWith('refund.'), data: z.object({ transaction_reference: z.string() }) })
    .transform(({ data }) => ({ type: 'chargeReturn' as const, reference: data.transaction_reference })),
  z
    .object({
      event: z.string().startsWith('charge.dispute.'),
      data: z.object({ transaction: z.object({ reference: z.string() }) }),
    })
    .transform(({ data }) => ({ type: 'chargeReturn' as const, reference: data.transaction.reference })),
  z
    .object({ event: z.string().startsWith('transfer.'), data: z.object({ reference: z.string() }) })
    .transform(({ data }) => ({ type: 'transfer' as const, reference: data.reference })),
]);

function parseWebhook(secretKey: string, { rawBody, headers }: WebhookRequest): WebhookEvent {
  const { data: signature } = z.hash('sha512').safeParse(headers['x-paystack-signature']);
  const expectedSignature = createHmac('sha512', secretKey).update(rawBody).digest();
  if (signature === undefined || !timingSafeEqual(Buffer.from(signature, 'hex'), expectedSignature)) {
    return { type: 'invalidSignature' };
  }

  return webhookSchema.safeParse(JSON.parse(rawBody.toString())).data ?? { type: 'ignored' };
}

export function createPaystackPaymentGateway(options: PaystackOptions): PaymentGateway {
  const client = new PaystackClient(options);
  return {
    startCharge: (request) => startCharge(client, request),
    submitCode: (reference, code) => submitCode(client, reference, code),
    verifyCharge: (reference) => verifyCharge(client, reference),
    getChargeReturns: (reference) => getChargeReturns(client, reference),
    startTransfer: (request) => startTransfer(client, request),
    verifyTransfer: (reference) => verifyTransfer(client, reference),
    getBalance: () => getBalance(client),
    parseWebhook: (request) => parseWebhook(options.secretKey, request),
  };
}
