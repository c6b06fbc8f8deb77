import type { Generated, Selectable } from 'kysely';

/** One row for each booking that is being matched now. */
interface DriverSearchesTable {
  bookingId: string;
  campusId: string;
  /** A job that runs before this time has been superseded by a later one. */
  nextAttemptAt: Date;
}

interface OffersTable {
  id: Generated<string>;
  bookingId: string;
  driverId: string;
  status: Generated<'open' | 'accepted' | 'declined' | 'expired' | 'withdrawn'>;
  expiresAt: Date;
}
export type OfferRow = Selectable<OffersTable>;

export interface DispatchTables {
  driverSearches: DriverSearchesTable;
  offers: OffersTable;
}
