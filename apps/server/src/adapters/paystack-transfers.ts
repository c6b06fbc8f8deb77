import type { MobileMoneyNetwork } from '@campus-ride/domain/wallet/mobile-money-network';
import { z } from 'zod';
import {
  type TransferSubmission,
  type TransferRequest,
  CURRENCY,
  type TransferState,
} from '../features/payments/payment-gateway.ts';
import {
  paystackIntegerSchema,
  type PaystackResponse,
  PaystackClient,
  formatPaystackPhone,
  parseResponseData,
  createResponseError,
} from './paystack-client.ts';

const BANK_CODE_BY_NETWORK: Record<MobileMoneyNetwork, string> = { mtn: 'MTN', telecel: 'VOD', at: 'ATL' };
const REJECTION_STATUS_CODES = new Set([400, 422]);
const NOT_FOUND_STATUS_CODES = new Set([400, 404]);
const FAILED_STATUSES = new Set(['failed', 'abandoned', 'blocked', 'rejected']);
const OTP_MESSAGE = 'Paystack is waiting for an OTP. Approve the transfer there, and turn off transfer OTPs.';

const recipientSchema = z.object({ recipient_code: z.string() });
const transferSchema = z.object({ status: z.string(), fee_charged: paystackIntegerSchema.nullish() });
const balancesSchema = z.array(z.object({ currency: z.string(), balance: z.coerce.number().int() }));

function findRejection({ statusCode, body }: PaystackResponse): TransferSubmission | null {
  return REJECTION_STATUS_CODES.has(statusCode) ? { status: 'rejected', message: body.message ?? null } : null;
}

export async function startTransfer(client: PaystackClient, request: TransferRequest): Promise<TransferSubmission> {
  const recipientResponse = await client.sendRequest('POST', '/transferrecipient', {
    type: 'mobile_money',
    name: request.recipientName,
    account_number: formatPaystackPhone(request.phone),
    bank_code: BANK_CODE_BY_NETWORK[request.network],
    currency: CURRENCY,
  });
  const recipientRejection = findRejection(recipientResponse);
  if (recipientRejection) return recipientRejection;

  const response = await client.sendRequest('POST', '/transfer', {
    source: 'balance',
    amount: request.amountPesewas,
    currency: CURRENCY,
    recipient: parseResponseData('transferrecipient', recipientResponse, recipientSchema).recipient_code,
    reference: request.reference,
    reason: 'Campus Ride',
  });
  if (response.statusCode < 300) return { status: 'accepted' };

  const rejection = findRejection(response);
  if (!rejection) throw createResponseError('transfer', response);
  return rejection;
}

export async function verifyTransfer(client: PaystackClient, reference: string): Promise<TransferState | null> {
  const response = await client.sendRequest('GET', `/transfer/verify/${encodeURIComponent(reference)}`);
  if (NOT_FOUND_STATUS_CODES.has(response.statusCode) && /not found/i.test(response.body.message ?? '')) return null;

  const transfer = parseResponseData('verify transfer', response, transferSchema);
  const message = `Paystack reports the transfer as ${transfer.status}.`;
  if (transfer.status === 'success') return { status: 'paid', feePesewas: transfer.fee_charged ?? 0 };
  if (transfer.status === 'reversed') return { status: 'reversed', message };
  if (FAILED_STATUSES.has(transfer.status)) return { status: 'failed', message };
  return { status: 'pending', message: transfer.status === 'otp' ? OTP_MESSAGE : null };
}

export async function getBalance(client: PaystackClient): Promise<number> {
  const balances = parseResponseData('balance', await client.sendRequest('GET', '/balance'), balancesSchema);
  return balances.find(({ currency }) => currency === CURRENCY)?.balance ?? 0;
}
