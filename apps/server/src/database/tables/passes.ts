import type { Pass, PassTerms } from '@campus-ride/domain/passes/schemas';
import type { Generated, GeneratedAlways, JSONColumnType, Selectable } from 'kysely';

/** A bundle is exhausted when `ridesLeft` is 0, and a pass is expired from `expiresAt`, so no status is stored. */
interface PassesTable {
  id: Generated<string>;
  sequenceNumber: GeneratedAlways<string>;
  userId: string;
  campusId: string;
  productId: string;
  kind: Pass['kind'];
  rideCount: number | null;
  ridesLeft: number | null;
  dayCount: number | null;
  expiresAt: Date | null;
  createdAt: Date;
}

/** A completed ride sets `consumedAt`. A booking that ends in any other way deletes the row. */
interface PassReservationsTable {
  bookingId: string;
  userId: string;
  passId: string;
  consumedAt: Date | null;
}

/** A bundle has one purchase. An unlimited pass has one more for each extension. */
interface PassPurchasesTable {
  /** The id of the ledger transaction that paid for it. */
  id: string;
  sequenceNumber: GeneratedAlways<string>;
  passId: string;
  terms: JSONColumnType<PassTerms>;
  pricePesewas: number;
  /** The value of the rides or days that were left at `withdrawnAt`. */
  unusedPesewas: number | null;
  /** The part of the price that a refund or chargeback has taken out of pass sales. */
  refundedPesewas: Generated<number>;
  withdrawnAt: Date | null;
}
export type PassPurchaseRow = Selectable<PassPurchasesTable>;

export interface PassTables {
  passPurchases: PassPurchasesTable;
  passes: PassesTable;
  passReservations: PassReservationsTable;
}
