import { usePagedQuery } from '@campus-ride/client/query/use-paged-query';
import { useApi } from '@campus-ride/client/runtime/use-api';
import { getEarningsEndpoint, listEarningsTripsEndpoint } from '@campus-ride/domain/earnings/endpoints';
import type { Earnings, EarningsPeriod, EarningsTrip } from '@campus-ride/domain/earnings/schemas';
import { useQuery, type UseInfiniteQueryResult, type UseQueryResult } from '@tanstack/react-query';

export function useEarningsQuery(): UseQueryResult<Earnings> {
  const api = useApi();
  return useQuery({ queryKey: ['earnings', 'totals'], queryFn: () => api.request(getEarningsEndpoint, {}) });
}

export function useEarningsTripsQuery(period: EarningsPeriod): UseInfiniteQueryResult<EarningsTrip[]> {
  const api = useApi();
  return usePagedQuery(['earnings', 'trips', period], (cursor) =>
    api.request(listEarningsTripsEndpoint, { querystring: { period, cursor } }),
  );
}
