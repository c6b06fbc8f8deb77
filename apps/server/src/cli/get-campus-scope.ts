import type { Database } from '../database/schema.ts';
import type { CampusScope } from '../features/campuses/campus-scope.ts';
import { getCampusBySlug } from '../features/campuses/get-campus.ts';

/** Covers every campus when `campusSlug` is undefined. */
export async function getCampusScope(database: Database, campusSlug: string | undefined): Promise<CampusScope> {
  return campusSlug === undefined ? {} : { campusIds: [(await getCampusBySlug(database, campusSlug)).id] };
}
