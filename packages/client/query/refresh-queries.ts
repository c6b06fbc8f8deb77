import type { QueryClient, QueryKey } from '@tanstack/react-query';

/** `invalidateQueries` alone keeps the result of a first fetch in flight, which may predate the change. */
export async function refreshQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/** Applies a change that the server has sent, and refetches only if the cached data may lack other changes. */
export function updateQueries<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updateData: (data: Data | undefined) => Data | undefined,
): void {
  const isOutdated = queryClient
    .getQueryCache()
    .findAll({ queryKey })
    .some(({ state }) => state.status !== 'success' || state.isInvalidated || state.fetchStatus !== 'idle');

  queryClient.setQueriesData<Data>({ queryKey }, updateData);
  if (isOutdated) void refreshQueries(queryClient, queryKey);
}
