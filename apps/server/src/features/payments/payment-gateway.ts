import type { IncomingHttpHeaders } from 'node:http';
import type { MobileMoneyNetwork } from '@campus-ride/domain/wallet/mobile-money-network';

export const CURRENCY = 'GHS';

export interface ChargeRequest {
  /** Unique per attempt. The gateway charges a reference at most once. */
  reference: string;
  amountPesewas: number;
  email: string;
  network: MobileMoneyNetwork;
  phone: string;
}

/** The payer's next step. It has no success status, since only `verifyCharge` may cause a credit. */
export interface ChargeProgress {
  status: 'awaitingApproval' | 'awaitingCode' | 'processing' | 'declined';
  /** Text for the payer: the instructions for the step, or the reason for the decline. */
  message: string | null;
}

export type ChargeVerification =
  | { status: 'succeeded'; amountPesewas: number; currency: string }
  | { status: 'declined'; message: string | null }
  | { status: 'pending' }
  /** The payer has not completed the charge, and the gateway does not say whether they still can. */
  | { status: 'incomplete' }
  | { status: 'notFound' };

export interface WebhookRequest {
  rawBody: Buffer;
  headers: IncomingHttpHeaders;
}

export type WebhookEvent = { type: 'charge'; reference: string } | { type: 'ignored' } | { type: 'invalidSignature' };

/** The outcome of the call is unknown: the gateway may have acted on it. */
export class PaymentGatewayError extends Error {
  override readonly name = 'PaymentGatewayError';
}

/** The asynchronous methods reject with `PaymentGatewayError`. */
export interface PaymentGateway {
  startCharge(request: ChargeRequest): Promise<ChargeProgress>;
  submitCode(reference: string, code: string): Promise<ChargeProgress | { status: 'codeRejected' }>;
  verifyCharge(reference: string): Promise<ChargeVerification>;
  parseWebhook(request: WebhookRequest): WebhookEvent;
}
