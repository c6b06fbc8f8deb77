import type { Campus } from '@campus-ride/domain/campuses/schemas';
import type { Database } from '../../database/schema.ts';
import { getCampus } from './get-campus.ts';

interface CampusCache {
  /** Runs no query if `currentVersion` is cached. Pass null if the version is unknown. */
  getCampus(campusId: string, currentVersion: number | null): Promise<Campus>;
}

/** Holds one entry for each campus. */
export function createCampusCache(database: Database): CampusCache {
  const campusById = new Map<string, Campus>();

  return {
    async getCampus(campusId, currentVersion): Promise<Campus> {
      const cachedCampus = campusById.get(campusId);
      if (cachedCampus?.version === currentVersion) return cachedCampus;

      const campus = await getCampus(database, campusId);
      campusById.set(campusId, campus);
      return campus;
    },
  };
}
