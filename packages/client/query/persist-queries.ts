import { DAY_MS } from '@campus-ride/domain/time/durations';
import type { Query, QueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import type { LocalStore, StoredValue } from '../storage/local-store';

declare module '@tanstack/react-query' {
  interface Register {
    /** Set `isPersisted` to false for data that is useless or misleading after a restart. */
    queryMeta: { isPersisted?: boolean };
  }
}

const KEY_PREFIX = 'query.';
const MAX_AGE_MS = 30 * DAY_MS;

const persistedQuerySchema = z.object({
  queryKey: z.array(z.unknown()).readonly(),
  data: z.unknown(),
  updatedAt: z.number(),
  appVersion: z.string(),
});

function defineStoredQuery(key: string): StoredValue<z.infer<typeof persistedQuerySchema> | null> {
  return { key, schema: persistedQuerySchema, defaultValue: null };
}

function restoreQueries(queryClient: QueryClient, localStore: LocalStore, appVersion: string): void {
  for (const key of localStore.listKeys().filter((storedKey) => storedKey.startsWith(KEY_PREFIX))) {
    const query = localStore.read(defineStoredQuery(key));
    if (query?.appVersion === appVersion && Date.now() - query.updatedAt < MAX_AGE_MS) {
      queryClient.setQueryData(query.queryKey, query.data, { updatedAt: query.updatedAt });
    } else {
      localStore.delete({ key });
    }
  }
}

/**
 * Restores the queries that `appVersion` stored, then stores each query as it changes.
 * TanStack's `persistQueryClient` would serialise the whole cache, campus map included, on every change.
 */
export function persistQueries(queryClient: QueryClient, localStore: LocalStore, appVersion: string): void {
  function storeQuery({ queryKey, queryHash, state, meta }: Query): void {
    if (meta?.isPersisted === false) return;
    const storedQuery = defineStoredQuery(KEY_PREFIX + queryHash);
    localStore.write(storedQuery, { queryKey, data: state.data, updatedAt: state.dataUpdatedAt, appVersion });
  }

  restoreQueries(queryClient, localStore, appVersion);

  const queryCache = queryClient.getQueryCache();
  queryCache.subscribe((event) => {
    // Undefined after sign-out has cleared the cache, so a late response is not stored.
    const cachedQuery = queryCache.get(event.query.queryHash);
    if (event.type === 'updated' && event.action.type === 'success' && cachedQuery) storeQuery(cachedQuery);

    const isReset =
      event.type === 'updated' && event.action.type === 'setState' && cachedQuery?.state.data === undefined;
    if (event.type === 'removed' || isReset) localStore.delete({ key: KEY_PREFIX + event.query.queryHash });
  });
}
