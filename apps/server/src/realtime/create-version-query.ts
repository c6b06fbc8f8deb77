import { createBatchedQuery } from '../database/batch-query.ts';
import type { Database } from '../database/schema.ts';

const BATCH_WINDOW_MS = 100;

/** Returns a look-up of one record's version. It is batched, because every socket reads a version for each heartbeat. */
export function createVersionQuery(
  listVersions: (database: Database, ids: readonly string[]) => Promise<{ id: string; version: number }[]>,
): (database: Database, id: string) => Promise<number | undefined> {
  return createBatchedQuery(
    async (database, ids) => new Map((await listVersions(database, ids)).map(({ id, version }) => [id, version])),
    (runBatch) => setTimeout(runBatch, BATCH_WINDOW_MS),
  );
}
