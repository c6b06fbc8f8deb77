import { createHmac, timingSafeEqual } from 'node:crypto';
import type { MobileMoneyNetwork } from '@campus-ride/domain/wallet/mobile-money-network';
import { z } from 'zod';
import {
  CURRENCY,
  PaymentGatewayError,
  type ChargeProgress,
  type ChargeRequest,
  type ChargeVerification,
  type PaymentGateway,
  type WebhookEvent,
  type WebhookRequest,
} from '../features/payments/payment-gateway.ts';
import { PaystackClient, type PaystackOptions, type PaystackResponse } from './paystack-client.ts';

const PROVIDER_BY_NETWORK: Record<MobileMoneyNetwork, string> = { mtn: 'mtn', telecel: 'vod', at: 'atl' };
const DECLINED_STATUSES = new Set(['failed', 'reversed']);
const RATE_LIMITED_MESSAGE = 'Mobile money is busy right now. Try again in a minute.';

const webhookSchema = z.object({
  event: z.enum(['charge.success', 'charge.failed']),
  data: z.object({ reference: z.string() }),
});

function createResponseError(operation: string, { statusCode, body }: PaystackResponse): PaymentGatewayError {
  return new PaymentGatewayError(`Paystack ${operation} returned status ${statusCode}, code ${body.code ?? 'none'}`);
}

/** The outcome is `data.status`. The top-level `status` says only whether the API call was valid. */
function parseChargeProgress({ data }: PaystackResponse['body']): ChargeProgress | null {
  switch (data?.status) {
    case undefined:
      return null;
    case 'pay_offline':
      return { status: 'awaitingApproval', message: data.display_text ?? null };
    case 'send_otp':
      return { status: 'awaitingCode', message: data.display_text ?? null };
    case 'failed':
      return { status: 'declined', message: data.message ?? data.gateway_response ?? null };
    default:
      return { status: 'processing', message: null };
  }
}

async function startCharge(client: PaystackClient, request: ChargeRequest): Promise<ChargeProgress> {
  const response = await client.sendRequest('POST', '/charge', {
    email: request.email,
    amount: request.amountPesewas,
    currency: CURRENCY,
    reference: request.reference,
    mobile_money: { phone: request.phone.replace('+233', '0'), provider: PROVIDER_BY_NETWORK[request.network] },
  });

  const progress = parseChargeProgress(response.body);
  if (progress) return progress;
  // An earlier request with this reference arrived, and only verification gives its outcome.
  if (response.body.code === 'duplicate_reference') return { status: 'processing', message: null };
  if (response.statusCode === 429) return { status: 'declined', message: RATE_LIMITED_MESSAGE };
  if (response.statusCode === 400) return { status: 'declined', message: response.body.message ?? null };
  throw createResponseError('charge', response);
}

async function submitCode(
  client: PaystackClient,
  reference: string,
  code: string,
): Promise<ChargeProgress | { status: 'codeRejected' }> {
  const response = await client.sendRequest('POST', '/charge/submit_otp', { otp: code, reference });

  // If the rejection also ended the charge, the next verification reports the decline.
  if (response.statusCode === 400) return { status: 'codeRejected' };
  const progress = parseChargeProgress(response.body);
  if (!progress) throw createResponseError('submit_otp', response);
  return progress;
}

async function verifyCharge(client: PaystackClient, reference: string): Promise<ChargeVerification> {
  const response = await client.sendRequest('GET', `/transaction/verify/${encodeURIComponent(reference)}`);
  const { data, code, message } = response.body;

  if (code === 'transaction_not_found' || /reference not found/i.test(message ?? '')) return { status: 'notFound' };
  if (response.statusCode !== 200 || data?.status === undefined) throw createResponseError('verify', response);
  if (DECLINED_STATUSES.has(data.status)) {
    return { status: 'declined', message: data.message ?? data.gateway_response ?? null };
  }
  if (data.status === 'abandoned') return { status: 'incomplete' };
  if (data.status !== 'success') return { status: 'pending' };
  if (data.amount === undefined || data.currency === undefined) throw createResponseError('verify', response);
  return { status: 'succeeded', amountPesewas: data.amount, currency: data.currency };
}

function parseWebhook(secretKey: string, { rawBody, headers }: WebhookRequest): WebhookEvent {
  const { data: signature } = z.hash('sha512').safeParse(headers['x-paystack-signature']);
  const expectedSignature = createHmac('sha512', secretKey).update(rawBody).digest();
  if (signature === undefined || !timingSafeEqual(Buffer.from(signature, 'hex'), expectedSignature)) {
    return { type: 'invalidSignature' };
  }

  const { data: webhook } = webhookSchema.safeParse(JSON.parse(rawBody.toString()));
  return webhook ? { type: 'charge', reference: webhook.data.reference } : { type: 'ignored' };
}

export function createPaystackPaymentGateway(options: PaystackOptions): PaymentGateway {
  const client = new PaystackClient(options);
  return {
    startCharge: (request) => startCharge(client, request),
    submitCode: (reference, code) => submitCode(client, reference, code),
    verifyCharge: (reference) => verifyCharge(client, reference),
    parseWebhook: (request) => parseWebhook(options.secretKey, request),
  };
}
