import type { BookingStatus } from '@campus-ride/domain/bookings/booking-machine';
import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import type { Database, DatabaseTransaction } from '../../database/schema.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import type { RideRow } from '../../database/tables/rides.ts';
import { lockCampus } from '../booking-records/lock-booking.ts';

/** Locks the ride's campus. Returns undefined if the ride has ended. */
export async function lockActiveRide(database: DatabaseTransaction, rideId: string): Promise<RideRow | undefined> {
  const rideQuery = database.selectFrom('rides').selectAll().where('id', '=', rideId).where('endedAt', 'is', null);
  const unlockedRide = await rideQuery.executeTakeFirst();
  if (!unlockedRide) return undefined;

  await lockCampus(database, unlockedRide.campusId);
  return rideQuery.executeTakeFirst();
}

/** Oldest first. */
export function listRideBookings(database: Database, rideId: string, statuses: BookingStatus[]): Promise<BookingRow[]> {
  return database
    .selectFrom('bookings')
    .selectAll()
    .where('rideId', '=', rideId)
    .where('status', 'in', statuses)
    .orderBy('createdAt')
    .execute();
}

/** The pickup and drop-off of each booking that the ride has held at any time since `since`. */
export async function listWaypointLocations(database: Database, rideId: string, since: Date): Promise<Coordinates[]> {
  const bookings = await database
    .selectFrom('bookings')
    .select(['pickup', 'dropOff'])
    .where('rideId', '=', rideId)
    .where((builder) => builder('endedAt', 'is', null).or('endedAt', '>=', since))
    .execute();
  return bookings.flatMap(({ pickup, dropOff }) => [pickup, dropOff]);
}

/** When the booking's current driver accepted it. */
export async function getMatchTime(database: Database, bookingId: string): Promise<Date> {
  const event = await database
    .selectFrom('bookingEvents')
    .select('createdAt')
    .where((builder) => builder.and({ bookingId, type: 'match' }))
    .orderBy('id', 'desc')
    .executeTakeFirstOrThrow();
  return event.createdAt;
}
