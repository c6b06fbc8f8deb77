import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { NetworkError } from '../api/network-error';
import type { ErrorReporter } from '../device-types/device-services';
import { isTransientError } from '../errors/classify-error';
import { reportUnexpectedError } from '../errors/report-unexpected-error';

const DEFAULT_STALE_TIME_MS = 30 * SECOND_MS;
const MAX_RETRY_COUNT = 1;

export function createQueryClient(errorReporter: ErrorReporter): QueryClient {
  function handleMutationError(error: Error): void {
    reportUnexpectedError(errorReporter, error);
    // The server may have applied the change, so the stored data on screen may no longer be true.
    if (error instanceof NetworkError)
      void queryClient.invalidateQueries({ predicate: ({ meta }): boolean => meta?.isPersisted !== false });
  }

  const queryClient = new QueryClient({
    queryCache: new QueryCache({ onError: (error): void => reportUnexpectedError(errorReporter, error) }),
    mutationCache: new MutationCache({ onError: handleMutationError }),
    defaultOptions: {
      queries: {
        staleTime: DEFAULT_STALE_TIME_MS,
        // A screen that was not opened since launch must still find its data offline.
        gcTime: Infinity,
        refetchOnWindowFocus: 'always',
        refetchOnReconnect: 'always',
        retry: (failureCount, error): boolean => failureCount < MAX_RETRY_COUNT && isTransientError(error),
      },
      // A booking or a payment fails at once when offline. It is never queued for later.
      mutations: { networkMode: 'always' },
    },
  });
  return queryClient;
}
