import type { TripLocation } from '@campus-ride/domain/campuses/trip-location';
import type { JSONColumnType } from 'kysely';

interface SavedTripsTable {
  id: string;
  ownerId: string;
  campusId: string;
  /** Holds a pin's coordinates, so the trip survives the deletion of the pin. */
  pickup: JSONColumnType<TripLocation>;
  dropOff: JSONColumnType<TripLocation>;
  seatCount: number;
  isShared: boolean;
  createdAt: Date;
}

export interface SavedTripTables {
  savedTrips: SavedTripsTable;
}
