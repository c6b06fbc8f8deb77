import type { Boundary } from '@campus-ride/domain/campuses/schemas';
import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import type { Database } from '../../database/schema.ts';
import type { RoadClosureRow } from '../../database/tables/road-closures.ts';
import type { RoadNetwork } from './road-network.ts';

type ClosedStretch = Pick<RoadClosureRow, 'path' | 'startsAt' | 'endsAt'>;

/** What a campus's routers are built from. Each change to it raises the campus's version. */
export interface CampusRoads {
  network: RoadNetwork;
  boundary: Boundary;
  stops: Coordinates[];
  closures: ClosedStretch[];
}

export async function getCampusRoads(database: Database, campusId: string): Promise<CampusRoads> {
  const { network, boundary } = await database
    .selectFrom('roadNetworks')
    .innerJoin('campuses', 'campuses.id', 'campusId')
    .select(['network', 'boundary'])
    .where('campusId', '=', campusId)
    .executeTakeFirstOrThrow();
  const stops = await database
    .selectFrom('stops')
    .select(['lat', 'lng'])
    .where('campusId', '=', campusId)
    .where('isActive', '=', true)
    .execute();
  const closures = await database
    .selectFrom('roadClosures')
    .select(['path', 'startsAt', 'endsAt'])
    .where('campusId', '=', campusId)
    .execute();
  return { network, boundary, stops, closures };
}
