import type { Selectable, Generated, GeneratedAlways } from 'kysely';

/** One row per rider. A group's refund has several rows with one `id`. */
interface CorrectionsTable {
  id: string;
  userId: string;
  kind: 'fareRefund' | 'goodwill' | 'passRefund' | 'paymentCredit';
  /** The booking, user, pass purchase or payment that `kind` refers to. */
  subjectId: string;
  amountPesewas: number;
  /** The driver who bears the amount. Null if the operator does. */
  driverId: string | null;
  /** For staff only. Null after account deletion. */
  reason: string | null;
  createdAt: Date;
}
export type CorrectionRow = Selectable<CorrectionsTable>;

/** Unpaid cash has a `bookingId`, and a chargeback has a `gatewayReference`. */
interface DebtsTable {
  id: Generated<string>;
  sequenceNumber: GeneratedAlways<string>;
  userId: string;
  campusId: string | null;
  bookingId: string | null;
  gatewayReference: string | null;
  amountPesewas: number;
  status: Generated<'open' | 'disputed' | 'paid' | 'waived'>;
  /** The rider's text. Account deletion erases it and `resolutionReason`. */
  disputeReason: string | null;
  resolutionReason: string | null;
  createdAt: Date;
  disputedAt: Date | null;
  closedAt: Date | null;
}
export type DebtRow = Selectable<DebtsTable>;

export interface CorrectionTables {
  corrections: CorrectionsTable;
  debts: DebtsTable;
}
