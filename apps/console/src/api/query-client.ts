import { isTransientError } from '@campus-ride/client/errors/classify-error';
import { QueryClient } from '@tanstack/react-query';

const MAX_RETRY_COUNT = 1;

// With the default `networkMode`, an offline query would load for ever, and an offline change would be sent later.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: (failureCount, error): boolean => failureCount < MAX_RETRY_COUNT && isTransientError(error),
    },
    mutations: { networkMode: 'always' },
  },
});
