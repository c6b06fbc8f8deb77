import { ApiError } from '@campus-ride/domain/api/api-error';
import type { Database } from '../../database/schema.ts';

export async function deleteSavedTrip(database: Database, ownerId: string, savedTripId: string): Promise<void> {
  await database
    .deleteFrom('savedTrips')
    .where('id', '=', savedTripId)
    .where('ownerId', '=', ownerId)
    .returning('id')
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', `saved trip ${savedTripId} does not exist`));
}
