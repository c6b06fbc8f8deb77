import { ApiError } from '@campus-ride/domain/api/api-error';
import type { Pin } from '@campus-ride/domain/pins/schemas';
import type { Database } from '../../database/schema.ts';

export const PIN_COLUMNS = ['id', 'campusId', 'label', 'lat', 'lng'] as const;

function createPinNotFoundError(pinId: string): ApiError {
  return new ApiError('NOT_FOUND', `pin ${pinId} does not exist`);
}

export function findPin(database: Database, ownerId: string, pinId: string): Promise<Pin | undefined> {
  return database
    .selectFrom('pins')
    .select(PIN_COLUMNS)
    .where('id', '=', pinId)
    .where('ownerId', '=', ownerId)
    .executeTakeFirst();
}

export function listPins(database: Database, ownerId: string): Promise<Pin[]> {
  return database
    .selectFrom('pins')
    .select(PIN_COLUMNS)
    .where('ownerId', '=', ownerId)
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .execute();
}

export function renamePin(database: Database, ownerId: string, pinId: string, label: string): Promise<Pin> {
  return database
    .updateTable('pins')
    .set({ label })
    .where('id', '=', pinId)
    .where('ownerId', '=', ownerId)
    .returning(PIN_COLUMNS)
    .executeTakeFirstOrThrow(() => createPinNotFoundError(pinId));
}

export async function deletePin(database: Database, ownerId: string, pinId: string): Promise<void> {
  await database
    .deleteFrom('pins')
    .where('id', '=', pinId)
    .where('ownerId', '=', ownerId)
    .returning('id')
    .executeTakeFirstOrThrow(() => createPinNotFoundError(pinId));
}
