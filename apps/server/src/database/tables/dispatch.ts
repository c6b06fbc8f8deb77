import type { Generated, Selectable } from 'kysely';

/** One row for each booking that is being matched now. */
interface DriverSearchesTable {
  bookingId: string;
  campusId: string;
  /** A job whose `attemptAt` is before this time has been superseded by a later one. */
  nextAttemptAt: Date;
}

interface OffersTable {
  id: Generated<string>;
  bookingId: string;
  driverId: string;
  /** `withdrawn` is an open offer that the server ended. `cancelled` is an accepted one that must not be repeated. */
  status: Generated<'open' | 'accepted' | 'declined' | 'expired' | 'withdrawn' | 'cancelled'>;
  /** This and `expectedPickupAt` are null on offers that predate their columns. */
  createdAt: Date | null;
  expiresAt: Date;
  expectedPickupAt: Date | null;
  /** Set on an accepted offer when the rider's cancellation counts toward their cancellation limit. */
  riderCancelledAt: Date | null;
}
export type OfferRow = Selectable<OffersTable>;

export interface DispatchTables {
  driverSearches: DriverSearchesTable;
  offers: OffersTable;
}
