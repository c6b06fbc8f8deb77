import { getDeploymentEndpoint } from '@campus-ride/domain/deployment/endpoints';
import type { Deployment } from '@campus-ride/domain/deployment/schemas';
import { HOUR_MS } from '@campus-ride/domain/time/durations';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../runtime/use-api';

/** Needs no session. */
export function useDeploymentQuery(): UseQueryResult<Deployment> {
  const api = useApi();
  return useQuery({
    queryKey: ['deployment'],
    queryFn: () => api.request(getDeploymentEndpoint, {}),
    staleTime: HOUR_MS,
    refetchOnWindowFocus: true,
    refetchOnReconnect: true,
  });
}
