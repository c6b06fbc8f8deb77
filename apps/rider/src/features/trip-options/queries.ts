import { useApi } from '@campus-ride/client/api/use-api';
import { estimatePickupEndpoint } from '@campus-ride/domain/dispatch/endpoints';
import type { PickupEstimate, PickupEstimateRequest } from '@campus-ride/domain/dispatch/schemas';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';

const ESTIMATE_REFRESH_INTERVAL_MS = 15 * SECOND_MS;

/** Undefined when `request` is null, and when the estimate could not be refreshed. */
export function usePickupEstimate(request: PickupEstimateRequest | null): PickupEstimate | undefined {
  const api = useApi();
  const { data, isError, isPaused } = useQuery({
    queryKey: ['pickupEstimates', request],
    queryFn: request
      ? (): Promise<PickupEstimate> => api.request(estimatePickupEndpoint, { body: request })
      : skipToken,
    refetchInterval: ESTIMATE_REFRESH_INTERVAL_MS,
    staleTime: 0,
    gcTime: ESTIMATE_REFRESH_INTERVAL_MS,
    placeholderData: keepPreviousData,
    meta: { isPersisted: false },
  });
  return request && !isError && !isPaused ? data : undefined;
}
