import { useCampus } from '@campus-ride/client/campuses/use-campus';
import { ignoreNotFound } from '@campus-ride/client/idempotency/ignore-not-found';
import { useIdempotentMutation } from '@campus-ride/client/idempotency/use-idempotent-mutation';
import { refreshQueries } from '@campus-ride/client/query/refresh-queries';
import { useAppRuntime } from '@campus-ride/client/runtime/app-runtime-context';
import { useApi } from '@campus-ride/client/runtime/use-api';
import type { TripLocation } from '@campus-ride/domain/campuses/trip-location';
import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import {
  createPinEndpoint,
  deletePinEndpoint,
  listPinsEndpoint,
  renamePinEndpoint,
  resolveLocationEndpoint,
} from '@campus-ride/domain/pins/endpoints';
import type { Pin } from '@campus-ride/domain/pins/schemas';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

// Each of these holds a pin's label or its distance.
const DEPENDENT_RESOURCES = ['distances', 'savedTrips', 'routines'];

export function usePinsQuery(): UseQueryResult<Pin[]> {
  const api = useApi();
  return useQuery({ queryKey: ['pins'], queryFn: () => api.request(listPinsEndpoint, {}) });
}

/** Asks the server whether a car can reach an unsaved pin. */
export function useResolvedPinQuery(
  { lat, lng }: Coordinates,
  { isEnabled }: { isEnabled: boolean },
): UseQueryResult<TripLocation> {
  const api = useApi();
  const campusId = useCampus().id;
  return useQuery({
    queryKey: ['resolvedPins', campusId, lat, lng],
    queryFn: () =>
      api.request(resolveLocationEndpoint, { body: { campusId, location: { kind: 'pin', pinId: null, lat, lng } } }),
    enabled: isEnabled,
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

async function refreshPinQueries(queryClient: QueryClient): Promise<void> {
  for (const resource of DEPENDENT_RESOURCES) void refreshQueries(queryClient, [resource]);
  await refreshQueries(queryClient, ['pins']);
}

function usePinMutation<Result, Variables>(
  mutationFn: (variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn, onSuccess: () => refreshPinQueries(queryClient) });
}

export function useCreatePinMutation({ lat, lng }: Coordinates): UseMutationResult<Pin, Error, string> {
  const { api, queryClient } = useAppRuntime();
  const campusId = useCampus().id;
  return useIdempotentMutation({
    operation: `createPin:${lat},${lng}`,
    subject: 'Saving your pin',
    sendRequest: (label: string, id) => api.request(createPinEndpoint, { body: { id, campusId, label, lat, lng } }),
    onSuccess: () => refreshPinQueries(queryClient),
  });
}

export function useRenamePinMutation(id: string): UseMutationResult<Pin, Error, string> {
  const api = useApi();
  return usePinMutation((label: string) => api.request(renamePinEndpoint, { params: { id }, body: { label } }));
}

export function useDeletePinMutation(id: string): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  return usePinMutation(() => api.request(deletePinEndpoint, { params: { id } }).catch(ignoreNotFound));
}
