import { ApiError } from '@campus-ride/domain/api/api-error';
import type { RideCheck } from '@campus-ride/domain/ride-checks/schemas';
import { sql } from 'kysely';
import type { Database, DatabaseTransaction } from '../../database/schema.ts';
import type { RideCheckRow } from '../../database/tables/rides.ts';

export interface RideCheckReference {
  bookingId: string;
  rideCheckId: string;
}

/** For a query on `bookings`: the booking's newest unanswered check. */
export const openRideCheckSelection = sql<RideCheck | null>`(
  select json_build_object(
    'id', id,
    'reason', reason,
    'createdAt', to_char(created_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
    'isEscalated', incident_id is not null
  )
  from ride_checks
  where booking_id = bookings.id and answered_at is null
  order by sequence_number desc
  limit 1
)`.as('rideCheck');

/** Newest first. */
export function listRideChecks(database: Database, bookingId: string): Promise<RideCheckRow[]> {
  return database
    .selectFrom('rideChecks')
    .selectAll()
    .where('bookingId', '=', bookingId)
    .orderBy('sequenceNumber', 'desc')
    .execute();
}

/** Waits for no lock that dispatch holds. The caller must not lock or update the booking afterwards. */
export function lockRideCheckRow(
  database: DatabaseTransaction,
  { bookingId, rideCheckId }: RideCheckReference,
): Promise<RideCheckRow> {
  return database
    .selectFrom('rideChecks')
    .selectAll()
    .where((builder) => builder.and({ id: rideCheckId, bookingId }))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', `booking ${bookingId} has no ride check ${rideCheckId}`));
}

/** Locks the booking's row and then the check's, without waiting for the campus lock. */
export async function lockRideCheck(
  database: DatabaseTransaction,
  reference: RideCheckReference,
): Promise<RideCheckRow> {
  await database.selectFrom('bookings').select('id').where('id', '=', reference.bookingId).forNoKeyUpdate().execute();
  return lockRideCheckRow(database, reference);
}
