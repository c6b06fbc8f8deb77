import type { Endpoint, EndpointResponse } from '@campus-ride/domain/api/endpoint';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { requestApi, type ApiInput } from './request-api';

interface ApiQueryOptions<Data> extends Omit<UseQueryOptions<Data>, 'queryKey' | 'queryFn'> {
  timeoutMs?: number;
}

/** Keeps data fresh within 5 s. The timeout is short because a pending request holds back the next poll. */
export const LIVE_QUERY_OPTIONS = { refetchInterval: 3 * SECOND_MS, timeoutMs: 8 * SECOND_MS, retry: false };

export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  input: ApiInput<E>,
  { timeoutMs, ...options }: ApiQueryOptions<EndpointResponse<E>> = {},
): UseQueryResult<EndpointResponse<E>> {
  return useQuery({
    queryKey: [endpoint.url, input],
    queryFn: () => requestApi(endpoint, input, timeoutMs),
    ...options,
  });
}
