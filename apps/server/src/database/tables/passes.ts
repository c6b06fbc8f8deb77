import type { Pass } from '@campus-ride/domain/passes/schemas';
import type { Generated, GeneratedAlways } from 'kysely';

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

export interface PassTables {
  passes: PassesTable;
  passReservations: PassReservationsTable;
}
