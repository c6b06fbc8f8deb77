import type { MobileMoneyNetwork } from '@campus-ride/domain/wallet/mobile-money-network';
import { z } from 'zod';
import {
  CURRENCY,
  type ChargeProgress,
  type ChargeRequest,
  type ChargeVerification,
  type ReceivedAmount,
} from '../features/payments/payment-gateway.ts';
import {
  PaystackClient,
  type PaystackResponse,
  paystackIntegerSchema,
  parseResponseData,
  formatPaystackPhone,
  createResponseError,
} from './paystack-client.ts';

const PROVIDER_BY_NETWORK: Record<MobileMoneyNetwork, string> = { mtn: 'mtn', telecel: 'vod', at: 'atl' };
const DECLINED_STATUSES = new Set(['failed', 'reversed', 'timeout']);
const PROCESSING_STATUSES = new Set(['pending', 'processing', 'queued', 'ongoing', 'success']);
/** The gateway is waiting for the payer, and keeps these statuses long after the prompt has expired. */
const INCOMPLETE_STATUSES = new Set(['abandoned', 'ongoing']);
const RATE_LIMITED_MESSAGE = 'Mobile money is busy right now. Try again in a minute.';
const REVERSED_MESSAGE = 'The payment was reversed, so the money went back to your mobile money.';
const UNSUPPORTED_STEP_MESSAGE = 'This account needs a step that we don’t support. Try another number or network.';

const chargeSchema = z.object({
  status: z.string(),
  message: z.string().nullish(),
  display_text: z.string().nullish(),
  gateway_response: z.string().nullish(),
});

const paidChargeSchema = z.object({
  amount: paystackIntegerSchema,
  requested_amount: paystackIntegerSchema.nullish(),
  fees: paystackIntegerSchema.nullish(),
  currency: z.string(),
});

function buildDecline(charge: z.infer<typeof chargeSchema>): { status: 'declined'; message: string | null } {
  // The `gateway_response` of a reversed charge describes its earlier success.
  if (charge.status === 'reversed') return { status: 'declined', message: REVERSED_MESSAGE };
  return { status: 'declined', message: charge.message ?? charge.gateway_response ?? null };
}

/** The outcome is `data.status`. The top-level `status` says only whether the API call was valid. */
function parseChargeProgress(body: PaystackResponse['body']): ChargeProgress | null {
  const { data: charge } = chargeSchema.safeParse(body.data);
  if (!charge) return null;

  if (charge.status === 'pay_offline') return { status: 'awaitingApproval', message: charge.display_text ?? null };
  if (charge.status === 'send_otp') return { status: 'awaitingCode', message: charge.display_text ?? null };
  if (PROCESSING_STATUSES.has(charge.status)) return { status: 'processing', message: null };
  if (DECLINED_STATUSES.has(charge.status)) return buildDecline(charge);
  return { status: 'declined', message: UNSUPPORTED_STEP_MESSAGE };
}

/** Where Paystack passes its fee to the payer, `amount` is `requested_amount` plus that fee. */
function parseReceivedAmount(response: PaystackResponse): ReceivedAmount {
  const charge = parseResponseData('verify', response, paidChargeSchema);
  const amountPesewas = Math.min(charge.amount, charge.requested_amount ?? charge.amount);
  const payerFeePesewas = charge.amount - amountPesewas;
  return { amountPesewas, currency: charge.currency, feePesewas: Math.max(0, (charge.fees ?? 0) - payerFeePesewas) };
}

export async function startCharge(client: PaystackClient, request: ChargeRequest): Promise<ChargeProgress> {
  const response = await client.sendRequest('POST', '/charge', {
    email: request.email,
    amount: request.amountPesewas,
    currency: CURRENCY,
    reference: request.reference,
    mobile_money: { phone: formatPaystackPhone(request.phone), provider: PROVIDER_BY_NETWORK[request.network] },
  });

  const progress = parseChargeProgress(response.body);
  if (progress) return progress;
  // An earlier request with this reference arrived, and only verification gives its outcome.
  if (response.body.code === 'duplicate_reference') return { status: 'processing', message: null };
  if (response.statusCode === 429) return { status: 'declined', message: RATE_LIMITED_MESSAGE };
  if (response.statusCode === 400) return { status: 'declined', message: response.body.message ?? null };
  throw createResponseError('charge', response);
}

export async function submitCode(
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

export function fetchTransaction(client: PaystackClient, reference: string): Promise<PaystackResponse> {
  return client.sendRequest('GET', `/transaction/verify/${encodeURIComponent(reference)}`);
}

export async function verifyCharge(client: PaystackClient, reference: string): Promise<ChargeVerification> {
  const response = await fetchTransaction(client, reference);
  const { code, message } = response.body;
  if (code === 'transaction_not_found' || /reference not found/i.test(message ?? '')) return { status: 'notFound' };

  const charge = parseResponseData('verify', response, chargeSchema);
  if (DECLINED_STATUSES.has(charge.status)) return buildDecline(charge);
  if (INCOMPLETE_STATUSES.has(charge.status)) return { status: 'incomplete' };
  if (charge.status !== 'success') return { status: 'pending' };
  return { status: 'succeeded', ...parseReceivedAmount(response) };
}
