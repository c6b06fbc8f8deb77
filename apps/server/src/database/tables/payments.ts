import type { PassProduct } from '@campus-ride/domain/passes/schemas';
import type { ReturnTarget } from '@campus-ride/domain/payments/schemas';
import type { MobileMoneyNetwork } from '@campus-ride/domain/wallet/mobile-money-network';
import type { ColumnType, Generated, Selectable, GeneratedAlways } from 'kysely';

interface PaymentsTable {
  id: string;
  supportReference: GeneratedAlways<string>;
  campusId: string | null;
  userId: string;
  amountPesewas: number;
  /** The product as it was when the payment was created. Null for a top-up. */
  passProduct: ColumnType<PassProduct | null, string | null, null>;
  pageToken: string;
  returnTarget: ReturnTarget;
  createdAt: Date;
  expiresAt: Date;
  cancelledAt: Date | null;
}

export type PaymentRow = Selectable<PaymentsTable>;

/** One charge at the gateway. A payment gains another attempt when the payer retries after a decline. */
interface PaymentAttemptsTable {
  reference: Generated<string>;
  paymentId: string;
  attemptNumber: number;
  network: MobileMoneyNetwork;
  /** Null after account deletion. */
  phone: string | null;
  /** `mismatched`: the gateway reported success with a different amount or currency. */
  status: 'processing' | 'awaitingApproval' | 'awaitingCode' | 'declined' | 'mismatched' | 'succeeded';
  /** Text for the payer: the instructions for the current step, or the reason for the decline. */
  message: string | null;
  codeSubmissionCount: Generated<number>;
  /** The payer chose to use another number. The charge is still reconciled, and credited if it succeeds. */
  isAbandoned: Generated<boolean>;
  /** What the gateway received, without a fee that the payer bore. Null before a success, or for another currency. */
  paidPesewas: number | null;
  /** Below `paidPesewas` only if the operator credited part of a mismatched charge. */
  creditedPesewas: Generated<number>;
  /** What the gateway has returned to the payer, through refunds and lost disputes. */
  returnedPesewas: Generated<number>;
  /** The part of `creditedPesewas` that has been taken back. */
  chargedBackPesewas: Generated<number>;
  isDisputed: Generated<boolean>;
  createdAt: Date;
  polledAt: Date;
  reconcileAt: Date | null;
}

export type PaymentAttemptRow = Selectable<PaymentAttemptsTable>;

/**
 * A view of the ledger: how each payer's part of a completed booking was paid. Each type but `fare` is a further row
 * that holds a difference, so the rows of a charge must be summed.
 */
interface SettledChargesView {
  bookingId: string;
  campusId: string;
  driverId: string;
  userId: string;
  completedAt: Date;
  type: 'fare' | 'debitReversal' | 'unpaidCash' | 'fareRecovery';
  postedAt: Date;
  isBeforeCutover: boolean;
  cashPesewas: number;
  walletPesewas: number;
  /** What the driver earned for a pass seat. */
  passPesewas: number;
  /** What the driver earned before commission. */
  grossPesewas: number;
  commissionPesewas: number;
}

export interface PaymentTables {
  payments: PaymentsTable;
  paymentAttempts: PaymentAttemptsTable;
  settledCharges: SettledChargesView;
}
