import { ApiError } from '@campus-ride/domain/api/api-error';
import type { CampusMapData, CampusSummary } from '@campus-ride/domain/campuses/schemas';
import { sql } from 'kysely';
import type { Database } from '../../database/schema.ts';

export function createCampusNotFoundError(campusId: string): ApiError {
  return new ApiError('NOT_FOUND', `campus ${campusId} does not exist`);
}

export function listLiveCampuses(database: Database): Promise<CampusSummary[]> {
  return database
    .selectFrom('campuses')
    .innerJoin('stops', 'stops.campusId', 'campuses.id')
    .select(['campuses.id', 'campuses.name', sql<number>`count(*)::integer`.as('stopCount')])
    .where('campuses.isLive', '=', true)
    .where('stops.isActive', '=', true)
    .groupBy('campuses.id')
    .orderBy('campuses.name')
    .execute();
}

export async function getCampusMap(
  database: Database,
  campusId: string,
  { hasBuildings }: { hasBuildings: boolean },
): Promise<CampusMapData> {
  const map = await database
    .selectFrom('campusMaps')
    .innerJoin('campuses', 'campuses.id', 'campusMaps.campusId')
    .select(['version', 'roads', 'parks', 'water'])
    .$if(hasBuildings, (query) => query.select('buildings'))
    .where('campusId', '=', campusId)
    .executeTakeFirstOrThrow(() => createCampusNotFoundError(campusId));
  return { ...map, buildings: map.buildings ?? [] };
}
