import { DAY_MS } from '@campus-ride/domain/time/durations';
import type { Query, QueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import type { LocalStore, StoredValue } from '../storage/local-store';
import { STARTUP_QUERY_SCHEMAS } from './startup-query-schemas';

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
type PersistedQuery = z.infer<typeof persistedQuerySchema>;

function defineStoredQuery(key: string): StoredValue<PersistedQuery | null> {
  return { key, schema: persistedQuerySchema, defaultValue: null };
}

/** Another version's data may lack fields that the screens read, so it is used only if a current schema accepts it. */
function findUsableData(query: PersistedQuery, appVersion: string): unknown {
  if (Date.now() - query.updatedAt >= MAX_AGE_MS) return undefined;
  if (query.appVersion === appVersion) return query.data;
  return STARTUP_QUERY_SCHEMAS.get(query.queryKey[0])?.safeParse(query.data).data;
}

function restoreQueries(queryClient: QueryClient, localStore: LocalStore, appVersion: string): void {
  for (const key of localStore.listKeys().filter((storedKey) => storedKey.startsWith(KEY_PREFIX))) {
    const query = localStore.read(defineStoredQuery(key));
    const data = query ? findUsableData(query, appVersion) : undefined;
    if (query && data !== undefined) {
      queryClient.setQueryData(query.queryKey, data, { updatedAt: query.updatedAt });
    } else {
      localStore.delete({ key });
    }
  }
}

/**
 * Restores the stored queries that `appVersion` can use, then stores each query as it changes.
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
