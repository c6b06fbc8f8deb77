import { ApiError } from '@campus-ride/domain/api/api-error';
import type { CampusMapData, CampusSummary, Stop } from '@campus-ride/domain/campuses/schemas';
import { sql } from 'kysely';
import type { Database } from '../../database/schema.ts';
import type { StoredStop } from '../../database/tables/campuses.ts';
import type { RoadNetwork } from '../routing/road-network.ts';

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

export async function findCampusId(database: Database, slug: string): Promise<string | undefined> {
  return (await database.selectFrom('campuses').select('id').where('slug', '=', slug).executeTakeFirst())?.id;
}

export async function findRoadNetwork(database: Database, slug: string): Promise<RoadNetwork | undefined> {
  const row = await database
    .selectFrom('roadNetworks')
    .innerJoin('campuses', 'id', 'campusId')
    .select('network')
    .where('slug', '=', slug)
    .executeTakeFirst();
  return row?.network;
}

/** Includes removed stops. */
export function listStoredStops(database: Database, campusId: string): Promise<StoredStop[]> {
  return database.selectFrom('stops').selectAll().where('campusId', '=', campusId).orderBy('nameKey').execute();
}

/** Makes every process load the campus's roads again. */
export async function raiseCampusVersion(database: Database, campusId: string): Promise<void> {
  await database
    .updateTable('campuses')
    .set((builder) => ({ version: builder('version', '+', 1) }))
    .where('id', '=', campusId)
    .execute();
}

/** Ordered by name. */
export function listCampusesById(
  database: Database,
  campusIds: string[],
): Promise<{ id: string; name: string; slug: string }[]> {
  return database
    .selectFrom('campuses')
    .select(['id', 'name', 'slug'])
    .where('id', '=', sql<string>`any(${campusIds})`)
    .orderBy('name')
    .execute();
}

export function getStop(database: Database, stopId: string): Promise<Stop> {
  return database.selectFrom('stops').selectAll().where('id', '=', stopId).executeTakeFirstOrThrow();
}
