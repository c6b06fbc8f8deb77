import { isTransientError } from '@campus-ride/client/errors/classify-error';
import { QueryCache, QueryClient } from '@tanstack/react-query';

const MAX_RETRY_COUNT = 1;

// With the default `networkMode`, an offline query would load for ever, and an offline change would be sent later.
export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onSuccess: retryFailedRefetches }),
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: (failureCount, error): boolean => failureCount < MAX_RETRY_COUNT && isTransientError(error),
    },
    mutations: { networkMode: 'always' },
  },
});

/**
 * A query whose refetch failed still shows its earlier data. A connection can recover without the `online` event that
 * `refetchOnReconnect` needs, so any successful query, such as the shell's poll, also counts as a reconnection.
 */
function retryFailedRefetches(): void {
  void queryClient.refetchQueries({
    type: 'active',
    fetchStatus: 'idle',
    predicate: ({ state }) => state.data !== undefined && isTransientError(state.error),
  });
}
