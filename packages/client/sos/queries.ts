import { getOpenSosEventEndpoint, getSosEventEndpoint, listSosEventsEndpoint } from '@campus-ride/domain/sos/endpoints';
import type { SosEvent, SosSmsStatus } from '@campus-ride/domain/sos/schemas';
import { isSosOpen } from '@campus-ride/domain/sos/sos-rules';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import {
  useQuery,
  type QueryClient,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { refreshQueries } from '../query/refresh-queries';
import { usePagedQuery } from '../query/use-paged-query';
import type { AppRuntime } from '../runtime/app-runtime';
import { useAppRuntime } from '../runtime/app-runtime-context';
import { useApi } from '../runtime/use-api';
import { STORED_SOS_EVENTS, updateSosReport } from './stored-sos-events';

// The /user socket reports a change at once, except the status of an SMS to staff. Polling covers the rest.
const STATUS_POLLING_INTERVAL_MS = 5 * SECOND_MS;

const PENDING_STATUSES = new Set<SosSmsStatus | undefined>(['queued', 'retrying', 'sent']);

function getEventQueryKey(eventId: string): QueryKey {
  return ['sos', 'event', eventId];
}

export function cacheSosEvent(queryClient: QueryClient, event: SosEvent): void {
  queryClient.setQueryData(getEventQueryKey(event.id), event);
  void refreshQueries(queryClient, ['sos', 'history']);
  if (event.isMarkedSafe) void refreshQueries(queryClient, ['sos', 'open']);
}

/** `isLogged` is false for an event that only the device has so far. */
export function useSosEventQuery(eventId: string, isLogged: boolean): UseQueryResult<SosEvent> {
  const { api, serverClock } = useAppRuntime();

  function canChange(event: SosEvent | undefined): boolean {
    return event !== undefined && (isSosOpen(event, serverClock.now()) || PENDING_STATUSES.has(event.safeSms?.status));
  }

  return useQuery({
    queryKey: getEventQueryKey(eventId),
    queryFn: () => api.request(getSosEventEndpoint, { params: { id: eventId } }),
    enabled: isLogged,
    // A delivery report can precede the response that was cached.
    staleTime: 0,
    refetchInterval: ({ state }) => canChange(state.data) && STATUS_POLLING_INTERVAL_MS,
  });
}

/** If the server has no open event, the stored ones are synced again: another device has marked them safe. */
async function fetchOpenSosEvent({ api, localStore, serverClock }: AppRuntime): Promise<SosEvent | null> {
  // Read first, because the response says nothing of an event that is logged while the request is in flight.
  const loggedEvents = localStore.read(STORED_SOS_EVENTS).filter(({ isLogged }) => isLogged);
  const { event } = await api.request(getOpenSosEventEndpoint, {});
  if (event) return event;

  for (const { id, report } of loggedEvents) {
    if (isSosOpen(report, serverClock.now())) updateSosReport(localStore, id, {});
  }
  return null;
}

export function useOpenSosEventQuery(): UseQueryResult<SosEvent | null> {
  const runtime = useAppRuntime();
  return useQuery({ queryKey: ['sos', 'open'], queryFn: () => fetchOpenSosEvent(runtime) });
}

export function useSosHistoryQuery(): UseInfiniteQueryResult<SosEvent[]> {
  const api = useApi();
  return usePagedQuery(['sos', 'history'], (cursor) => api.request(listSosEventsEndpoint, { querystring: { cursor } }));
}
