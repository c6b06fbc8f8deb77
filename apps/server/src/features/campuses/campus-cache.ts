import type { Campus } from '@campus-ride/domain/campuses/schemas';
import type { Database } from '../../database/schema.ts';
import { getCampus } from './get-campus.ts';

interface CampusCache {
  /** Runs no query if `campusId` is the campus of `user`, and its current version is cached. */
  getCampus(campusId: string, user: { campusId: string | null; campusVersion: number | null }): Promise<Campus>;
}

/** Holds one entry for each campus. */
export function createCampusCache(database: Database): CampusCache {
  const campusById = new Map<string, Campus>();

  return {
    async getCampus(campusId, user): Promise<Campus> {
      const cachedCampus = campusById.get(campusId);
      if (campusId === user.campusId && cachedCampus?.version === user.campusVersion) return cachedCampus;

      const campus = await getCampus(database, campusId);
      campusById.set(campusId, campus);
      return campus;
    },
  };
}
