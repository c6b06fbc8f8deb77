import { refreshQueries } from '@campus-ride/client/query/refresh-queries';
import { usePagedQuery } from '@campus-ride/client/query/use-paged-query';
import { useApi } from '@campus-ride/client/runtime/use-api';
import { confirmCashReceivedEndpoint } from '@campus-ride/domain/bookings/driver-endpoints';
import { reportUnpaidCashEndpoint } from '@campus-ride/domain/debts/endpoints';
import { getEarningsEndpoint, listEarningsTripsEndpoint } from '@campus-ride/domain/earnings/endpoints';
import type { Earnings, EarningsPeriod, EarningsTrip } from '@campus-ride/domain/earnings/schemas';
import {
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
  type UseMutationResult,
  useQueryClient,
  useMutation,
} from '@tanstack/react-query';

export function useEarningsQuery(weeksAgo = 0): UseQueryResult<Earnings> {
  const api = useApi();
  return useQuery({
    queryKey: ['earnings', 'weeks', weeksAgo],
    queryFn: () => api.request(getEarningsEndpoint, { querystring: { weeksAgo } }),
  });
}

export function useEarningsTripsQuery(
  period: EarningsPeriod,
  weeksAgo: number,
): UseInfiniteQueryResult<EarningsTrip[]> {
  const api = useApi();
  return usePagedQuery(['earnings', 'trips', period, weeksAgo], (cursor) =>
    api.request(listEarningsTripsEndpoint, { querystring: { period, weeksAgo, cursor } }),
  );
}

/** Records whether a trip's cash was paid. Its variable is the ids of the charges. */
export function useCashOutcomeMutation(
  bookingId: string,
  outcome: 'received' | 'unpaid',
): UseMutationResult<unknown, Error, string[]> {
  const api = useApi();
  const queryClient = useQueryClient();
  const endpoint = outcome === 'received' ? confirmCashReceivedEndpoint : reportUnpaidCashEndpoint;
  return useMutation({
    mutationFn: (cashChargeIds) => api.request(endpoint, { params: { id: bookingId }, body: { cashChargeIds } }),
    onSuccess: () => refreshQueries(queryClient, ['earnings']),
  });
}
