import type { TripLocation } from '@campus-ride/domain/campuses/trip-location';
import type { WaypointKind } from '@campus-ride/domain/rides/schemas';
import { sql } from 'kysely';
import type { Database } from '../../database/schema.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import type { RideRow } from '../../database/tables/rides.ts';

export interface StoredWaypoint extends Pick<
  BookingRow,
  'seatCount' | 'isShared' | 'scheduledFor' | 'searchStartedAt' | 'arrivedAt'
> {
  rideId: string;
  driverId: string;
  bookingId: string;
  kind: WaypointKind;
  location: TripLocation;
  addedDelaySeconds: number;
}

export function findActiveRide(database: Database, driverId: string): Promise<RideRow | undefined> {
  return database
    .selectFrom('rides')
    .selectAll()
    .where('driverId', '=', driverId)
    .where('endedAt', 'is', null)
    .executeTakeFirst();
}

function listWaypoints(
  database: Database,
  column: 'rides.driverId' | 'rides.campusId',
  id: string,
): Promise<StoredWaypoint[]> {
  return database
    .selectFrom('rides')
    .innerJoin('waypoints', 'waypoints.rideId', 'rides.id')
    .innerJoin('bookings', 'bookings.id', 'waypoints.bookingId')
    .select(['waypoints.rideId', 'rides.driverId', 'bookingId', 'kind', 'addedDelaySeconds'])
    .select(['seatCount', 'isShared', 'scheduledFor', 'searchStartedAt', 'arrivedAt'])
    .select(sql<TripLocation>`case kind when 'pickup' then pickup else drop_off end`.as('location'))
    .where(column, '=', id)
    .where('rides.endedAt', 'is', null)
    .orderBy('sequenceNumber')
    .execute();
}

/** In driving order. */
export function listDriverWaypoints(database: Database, driverId: string): Promise<StoredWaypoint[]> {
  return listWaypoints(database, 'rides.driverId', driverId);
}

/** Each driver's waypoints are in driving order. */
export function listCampusWaypoints(database: Database, campusId: string): Promise<StoredWaypoint[]> {
  return listWaypoints(database, 'rides.campusId', campusId);
}
