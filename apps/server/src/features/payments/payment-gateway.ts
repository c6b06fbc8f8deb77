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

export interface ReceivedAmount {
  /** Excludes a fee that the gateway added for the payer. */
  amountPesewas: number;
  currency: string;
  /** The part of the gateway's fee that the operator bears. */
  feePesewas: number;
}

export type ChargeVerification =
  | ({ status: 'succeeded' } & ReceivedAmount)
  | { status: 'declined'; message: string | null }
  | { status: 'pending' }
  /** The payer has not completed the charge, and the gateway does not say whether they still can. */
  | { status: 'incomplete' }
  | { status: 'notFound' };

/** The refunds and disputes of one charge. */
export interface ChargeReturns {
  /** Processed refunds, other than those that pay a lost dispute. */
  refundedPesewas: number;
  lostDisputePesewas: number;
  openDisputes: { id: string; amountPesewas: number; dueAt: string | null }[];
  closedDisputeIds: string[];
}

export interface TransferRequest {
  /** The gateway pays a reference at most once. */
  reference: string;
  amountPesewas: number;
  recipientName: string;
  network: MobileMoneyNetwork;
  phone: string;
}

/** `message` is for staff. */
export type TransferState =
  | { status: 'paid'; feePesewas: number }
  | { status: 'pending' | 'failed' | 'reversed'; message: string | null };

/** It has no success status, since only `verifyTransfer` may complete a payout. */
export type TransferSubmission = { status: 'accepted' } | { status: 'rejected'; message: string | null };

export interface WebhookRequest {
  rawBody: Buffer;
  headers: IncomingHttpHeaders;
}

export type WebhookEvent =
  | { type: 'charge' | 'chargeReturn' | 'transfer'; reference: string }
  | { type: 'ignored' }
  | { type: 'invalidSignature' };

/** The outcome of the call is unknown: the gateway may have acted on it. */
export class PaymentGatewayError extends Error {
  override readonly name = 'PaymentGatewayError';
}

/** The asynchronous methods reject with `PaymentGatewayError`. */
export interface PaymentGateway {
  startCharge(request: ChargeRequest): Promise<ChargeProgress>;
  submitCode(reference: string, code: string): Promise<ChargeProgress | { status: 'codeRejected' }>;
  verifyCharge(reference: string): Promise<ChargeVerification>;
  getChargeReturns(reference: string): Promise<ChargeReturns>;
  startTransfer(request: TransferRequest): Promise<TransferSubmission>;
  /** Returns null if the gateway has no transfer with this reference. */
  verifyTransfer(reference: string): Promise<TransferState | null>;
  /** The pesewas that are available for transfers. */
  getBalance(): Promise<number>;
  parseWebhook(request: WebhookRequest): WebhookEvent;
}
