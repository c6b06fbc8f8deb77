import DataLoader from 'dataloader';
import type { Database } from './schema.ts';

const MAX_BATCH_SIZE = 500;

/**
 * Returns a loader of one id. The calls that are made before `scheduleBatch` runs its callback share one
 * `loadValues` query. Nothing is cached.
 */
export function createBatchedQuery<Value>(
  loadValues: (database: Database, ids: readonly string[]) => Promise<Map<string, Value>>,
  scheduleBatch: (runBatch: () => void) => void,
): (database: Database, id: string) => Promise<Value | undefined> {
  const loaderByDatabase = new WeakMap<Database, DataLoader<string, Value | undefined>>();

  function createLoader(database: Database): DataLoader<string, Value | undefined> {
    const loader = new DataLoader(
      async (ids: readonly string[]) => {
        const valueById = await loadValues(database, ids);
        return ids.map((id) => valueById.get(id));
      },
      { cache: false, maxBatchSize: MAX_BATCH_SIZE, batchScheduleFn: scheduleBatch },
    );
    loaderByDatabase.set(database, loader);
    return loader;
  }

  return (database, id) => (loaderByDatabase.get(database) ?? createLoader(database)).load(id);
}
