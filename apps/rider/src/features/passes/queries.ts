import { useApi } from '@campus-ride/client/runtime/use-api';
import { listPassesEndpoint } from '@campus-ride/domain/passes/endpoints';
import type { Pass } from '@campus-ride/domain/passes/schemas';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

export function usePassesQuery(): UseQueryResult<Pass[]> {
  const api = useApi();
  return useQuery({ queryKey: ['passes'], queryFn: async () => (await api.request(listPassesEndpoint, {})).passes });
}
