import type { Database } from '../../database/schema.ts';
import { buildAccountQueries } from './account-queries.ts';
import { buildBookingQueries } from './booking-queries.ts';
import { buildDriverQueries } from './driver-queries.ts';
import { buildEarningsQueries } from './earnings-queries.ts';
import { buildMoneyQueries } from './money-queries.ts';
import { buildSafetyQueries } from './safety-queries.ts';
import { buildSavedItemQueries } from './saved-item-queries.ts';

const QUERY_BUILDERS = [
  buildAccountQueries,
  buildSavedItemQueries,
  buildBookingQueries,
  buildMoneyQueries,
  buildSafetyQueries,
  buildEarningsQueries,
  buildDriverQueries,
];

/** Returns the user's rows by table name. The queries run one at a time, so an export takes one connection. */
export async function exportUserData(database: Database, userId: string): Promise<Record<string, object[]>> {
  const queries = QUERY_BUILDERS.flatMap((buildQueries) => Object.entries(buildQueries(database, userId)));
  const rowsByTable: Record<string, object[]> = {};
  for (const [tableName, query] of queries) rowsByTable[tableName] = await query.execute();
  return rowsByTable;
}
