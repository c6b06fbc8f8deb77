import { ApiError } from '@campus-ride/domain/api/api-error';
import type { Campus, FareTable, Stop } from '@campus-ride/domain/campuses/schemas';
import { sql, type RawBuilder } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import type { Database } from '../../database/schema.ts';
import { createCampusNotFoundError } from './queries.ts';

// jsonObjectFrom and jsonArrayFrom would return snake_case keys, since nested keys are not converted.
function buildJsonObject(columnNames: string[]): RawBuilder<unknown> {
  return jsonBuildObject(Object.fromEntries(columnNames.map((columnName) => [columnName, sql.ref(columnName)])));
}

const bandFaresJson = buildJsonObject([
  'sharedSoloPesewas',
  'sharedPartyPesewas',
  'ownCarPesewas',
  'discountedPesewas',
]);
const fareTableSubquery = sql<FareTable>`(
  select json_object_agg(band, ${bandFaresJson}) from fare_tables where campus_id = campuses.id
)`;

const stopJson = buildJsonObject(['id', 'name', 'aliases', 'category', 'roadName', 'lat', 'lng']);
const activeStopsSubquery = sql<Stop[]>`(
  select coalesce(json_agg(${stopJson} order by name_key), '[]') from stops where campus_id = campuses.id and is_active
)`;

/** One statement reads all parts, so a concurrent import cannot mix two versions. */
export async function getCampus(database: Database, campusId: string): Promise<Campus> {
  const row = await database
    .selectFrom('campuses')
    .select([
      'id',
      'name',
      'version',
      'isLive',
      'boundary',
      'shortMaxMeters',
      'maxDetourSeconds',
      'advanceDiscountMinutes',
      'operatorSmsNumber',
      'offCampusSeatPricePesewas',
      'offCampusMinSeatCount',
      fareTableSubquery.as('fareTable'),
      activeStopsSubquery.as('stops'),
    ])
    .where('id', '=', campusId)
    .executeTakeFirstOrThrow(() => createCampusNotFoundError(campusId));

  const { offCampusSeatPricePesewas, offCampusMinSeatCount, ...campus } = row;
  return {
    ...campus,
    offCampus: { seatPricePesewas: offCampusSeatPricePesewas, minSeatCount: offCampusMinSeatCount },
  };
}

export function assertCampusLive(campus: Campus): void {
  if (!campus.isLive) throw new ApiError('CAMPUS_NOT_LIVE', `campus ${campus.id} is not live`);
}

export async function getLiveCampus(database: Database, campusId: string): Promise<Campus> {
  const campus = await getCampus(database, campusId);
  assertCampusLive(campus);
  return campus;
}

export async function getCampusBySlug(database: Database, slug: string): Promise<Campus> {
  const campuses = await database.selectFrom('campuses').select(['id', 'slug']).orderBy('slug').execute();
  const matchingCampus = campuses.find((campus) => campus.slug === slug.trim().toLowerCase());
  if (!matchingCampus) {
    const knownSlugs = campuses.map((campus) => campus.slug).join(', ') || 'none';
    throw new ApiError('NOT_FOUND', `no campus has the slug "${slug}"; imported campuses: ${knownSlugs}`);
  }
  return getCampus(database, matchingCampus.id);
}
