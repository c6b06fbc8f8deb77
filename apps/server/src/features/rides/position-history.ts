import { addMilliseconds, DAY_MS } from '@campus-ride/domain/time/durations';
import type { CoreContext } from '../../context.ts';
import type { Database } from '../../database/schema.ts';
import type { RidePosition } from '../../database/tables/rides.ts';

export const RIDE_POSITION_RETENTION_MS = 30 * DAY_MS;

/** Oldest first. */
export function listRidePositions(database: Database, rideId: string, since = new Date(0)): Promise<RidePosition[]> {
  return database
    .selectFrom('ridePositions')
    .select(['lat', 'lng', 'accuracyMeters', 'recordedAt'])
    .where('rideId', '=', rideId)
    .where('recordedAt', '>=', since)
    .orderBy('recordedAt')
    .execute();
}

/** The last position that was recorded at or before `time`. */
export function findRidePosition(database: Database, rideId: string, time: Date): Promise<RidePosition | undefined> {
  return database
    .selectFrom('ridePositions')
    .select(['lat', 'lng', 'accuracyMeters', 'recordedAt'])
    .where('rideId', '=', rideId)
    .where('recordedAt', '<=', time)
    .orderBy('recordedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
}

export async function deleteExpiredRidePositions({ database, clock }: CoreContext): Promise<void> {
  const cutoff = addMilliseconds(clock.now(), -RIDE_POSITION_RETENTION_MS);
  await database.deleteFrom('ridePositions').where('recordedAt', '<=', cutoff).execute();
}
