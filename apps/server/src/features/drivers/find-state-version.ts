import { createBatchedQuery } from '../../database/batch-query.ts';
import type { Database } from '../../database/schema.ts';

const BATCH_WINDOW_MS = 100;

async function loadStateVersions(database: Database, driverIds: readonly string[]): Promise<Map<string, number>> {
  const drivers = await database
    .selectFrom('drivers')
    .select(['userId', 'stateVersion'])
    .where('userId', 'in', driverIds)
    .execute();
  return new Map(drivers.map((driver) => [driver.userId, driver.stateVersion]));
}

/** Batched, because every driver's socket reads the version for each heartbeat. */
export const findStateVersion = createBatchedQuery(loadStateVersions, (runBatch) =>
  setTimeout(runBatch, BATCH_WINDOW_MS),
);
