import { getSosEventEndpoint, listSosEventsEndpoint } from '@campus-ride/domain/sos/endpoints';
import type { SosEvent, SosSmsStatus } from '@campus-ride/domain/sos/schemas';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import {
  skipToken,
  useQuery,
  type QueryClient,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { refreshQueries } from '../query/refresh-queries';
import { usePagedQuery } from '../query/use-paged-query';
import { useApi } from '../runtime/use-api';

// The /user socket reports each delivery report at once. Polling covers a socket that is down.
const STATUS_POLLING_INTERVAL_MS = 5 * SECOND_MS;

const PENDING_STATUSES = new Set<SosSmsStatus | undefined>(['queued', 'sent', 'unconfirmed']);

function getEventQueryKey(eventId: string | null): QueryKey {
  return ['sos', 'event', eventId];
}

export function cacheSosEvent(queryClient: QueryClient, event: SosEvent): void {
  queryClient.setQueryData(getEventQueryKey(event.id), event);
  void refreshQueries(queryClient, ['sos', 'history']);
}

/** Disabled while `eventId` is null. */
export function useSosEventQuery(eventId: string | null): UseQueryResult<SosEvent> {
  const api = useApi();
  return useQuery({
    queryKey: getEventQueryKey(eventId),
    queryFn:
      eventId === null
        ? skipToken
        : (): Promise<SosEvent> => api.request(getSosEventEndpoint, { params: { id: eventId } }),
    // A delivery report can precede the response that was cached.
    staleTime: 0,
    refetchInterval: ({ state }) => PENDING_STATUSES.has(state.data?.contactSms?.status) && STATUS_POLLING_INTERVAL_MS,
  });
}

export function useSosHistoryQuery(): UseInfiniteQueryResult<SosEvent[]> {
  const api = useApi();
  return usePagedQuery(['sos', 'history'], (cursor) => api.request(listSosEventsEndpoint, { querystring: { cursor } }));
}
