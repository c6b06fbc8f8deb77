import { ApiError } from '@campus-ride/domain/api/api-error';
import { type RawBuilder, sql } from 'kysely';

/** Limits an operator's operation to some campuses. Without `campusIds`, it covers all of them. */
export interface CampusScope {
  campusIds?: string[];
}

export function isInScope({ campusIds }: CampusScope, campusId: string | null): boolean {
  return campusIds === undefined || (campusId !== null && campusIds.includes(campusId));
}

/** Throws NOT_FOUND, so that the error does not reveal another campus's record. */
export function assertInScope(scope: CampusScope, campusId: string | null, recordName: string): void {
  if (!isInScope(scope, campusId)) throw new ApiError('NOT_FOUND', `${recordName} does not exist`);
}

export function buildScopeFilter({ campusIds }: CampusScope, campusIdColumn: string): RawBuilder<boolean> {
  return campusIds === undefined ? sql`true` : sql`${sql.ref(campusIdColumn)} = any(${campusIds})`;
}
