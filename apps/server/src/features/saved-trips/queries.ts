import { ApiError } from '@campus-ride/domain/api/api-error';
import type { SavedTrip } from '@campus-ride/domain/saved-trips/schemas';
import type { Database } from '../../database/schema.ts';
import { getCampus } from '../campuses/get-campus.ts';
import { quoteStoredTrip } from '../quotes/quote-stored-trip.ts';
import type { QuoteContext } from '../quotes/quote-trip.ts';

export async function listSavedTrips(context: QuoteContext, ownerId: string, campusId: string): Promise<SavedTrip[]> {
  const rows = await context.database
    .selectFrom('savedTrips')
    .select(['id', 'campusId', 'pickup', 'dropOff', 'seatCount', 'isShared'])
    .where('ownerId', '=', ownerId)
    .where('campusId', '=', campusId)
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .execute();
  if (rows.length === 0) return [];

  const owner = { campus: await getCampus(context.database, campusId), userId: ownerId };
  const savedTrips: SavedTrip[] = [];
  for (const row of rows) savedTrips.push({ ...row, ...(await quoteStoredTrip(context, owner, row)) });
  return savedTrips;
}

export async function deleteSavedTrip(database: Database, ownerId: string, savedTripId: string): Promise<void> {
  await database
    .deleteFrom('savedTrips')
    .where('id', '=', savedTripId)
    .where('ownerId', '=', ownerId)
    .returning('id')
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', `saved trip ${savedTripId} does not exist`));
}
