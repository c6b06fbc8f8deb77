import { hasErrorCode } from '@campus-ride/client/errors/classify-error';
import type { Endpoint, EndpointResponse } from '@campus-ride/domain/api/endpoint';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { skipToken, useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { requestApi, type ApiInput } from './request-api';

interface ApiQueryOptions<Data> extends Omit<UseQueryOptions<Data>, 'queryKey' | 'queryFn'> {
  timeoutMs?: number;
}

export const LIVE_POLL_INTERVAL_MS = 3 * SECOND_MS;

/** A missing record is not polled, since each poll would replace its error with the loading state. */
function getPollInterval({ state }: { state: { error: Error | null } }): number | false {
  return hasErrorCode(state.error, 'NOT_FOUND') || hasErrorCode(state.error, 'INVALID_REQUEST')
    ? false
    : LIVE_POLL_INTERVAL_MS;
}

/**
 * Keeps data fresh within 5 s, and never starts from an earlier visit's data. The timeout is short because a pending
 * request delays the next poll.
 */
export const LIVE_QUERY_OPTIONS = {
  refetchInterval: getPollInterval,
  timeoutMs: 8 * SECOND_MS,
  retry: false,
  gcTime: 0,
};

/** The query is disabled while `input` is null. */
export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  input: ApiInput<E> | null,
  { timeoutMs, ...options }: ApiQueryOptions<EndpointResponse<E>> = {},
): UseQueryResult<EndpointResponse<E>> {
  return useQuery({
    queryKey: [endpoint.url, input],
    queryFn: input ? (): Promise<EndpointResponse<E>> => requestApi(endpoint, input, timeoutMs) : skipToken,
    ...options,
  });
}
