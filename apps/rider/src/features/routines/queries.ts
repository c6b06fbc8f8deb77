import { ignoreNotFound } from '@campus-ride/client/idempotency/ignore-not-found';
import { refreshQueries } from '@campus-ride/client/query/refresh-queries';
import { useUserMessages } from '@campus-ride/client/realtime/user-socket';
import { useApi } from '@campus-ride/client/runtime/use-api';
import type { EndpointInput } from '@campus-ride/domain/api/endpoint';
import {
  deleteRoutineEndpoint,
  listRoutinesEndpoint,
  restoreRoutineRideEndpoint,
  saveRoutineEndpoint,
  setRoutineStatusEndpoint,
  skipRoutineRideEndpoint,
} from '@campus-ride/domain/routines/endpoints';
import type { Routine, RoutineRequest } from '@campus-ride/domain/routines/schemas';
import type { UserResource } from '@campus-ride/domain/user-socket/socket-messages';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { BOOKING_LISTS_KEY } from '../bookings/booking-cache';

const ROUTINES_KEY = ['routines'];

// A routine's conflicts and its payment are derived from these.
const SOURCE_RESOURCES: UserResource[] = ['bookings', 'wallet', 'passes', 'serviceCalendar'];

export function useRoutinesQuery(): UseQueryResult<Routine[]> {
  const api = useApi();
  const queryClient = useQueryClient();
  useUserMessages((message) => {
    if (message.type === 'changed' && SOURCE_RESOURCES.includes(message.resource)) {
      void refreshQueries(queryClient, ROUTINES_KEY);
    }
  });
  return useQuery({ queryKey: ROUTINES_KEY, queryFn: () => api.request(listRoutinesEndpoint, {}), staleTime: 0 });
}

/** `mutationFn` resolves to the routine after the change, or to null once it is deleted. */
function useRoutineMutation<Result extends Routine | null, Variables>(
  id: string,
  mutationFn: (variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (changedRoutine) => {
      queryClient.setQueryData<Routine[]>(ROUTINES_KEY, (routines) =>
        routines?.flatMap((routine) => (routine.id === id ? (changedRoutine ?? []) : routine)),
      );
      // Any change can book or cancel the routine's next ride.
      for (const queryKey of [ROUTINES_KEY, BOOKING_LISTS_KEY]) void refreshQueries(queryClient, queryKey);
    },
  });
}

export function useSaveRoutineMutation(id: string): UseMutationResult<Routine, Error, RoutineRequest> {
  const api = useApi();
  return useRoutineMutation(id, (body: RoutineRequest) => api.request(saveRoutineEndpoint, { params: { id }, body }));
}

type StatusChange = EndpointInput<typeof setRoutineStatusEndpoint>['body'];

export function useSetRoutineStatusMutation(id: string): UseMutationResult<Routine, Error, StatusChange> {
  const api = useApi();
  return useRoutineMutation(id, (body: StatusChange) =>
    api.request(setRoutineStatusEndpoint, { params: { id }, body }),
  );
}

export function useSkipRoutineRideMutation(id: string): UseMutationResult<Routine, Error, string> {
  const api = useApi();
  return useRoutineMutation(id, (rideAt: string) =>
    api.request(skipRoutineRideEndpoint, { params: { id }, body: { rideAt } }),
  );
}

export function useRestoreRoutineRideMutation(id: string): UseMutationResult<Routine, Error, string> {
  const api = useApi();
  return useRoutineMutation(id, (rideAt: string) =>
    api.request(restoreRoutineRideEndpoint, { params: { id }, body: { rideAt } }),
  );
}

export function useDeleteRoutineMutation(id: string): UseMutationResult<null, Error, void> {
  const api = useApi();
  return useRoutineMutation(id, async () => {
    await api.request(deleteRoutineEndpoint, { params: { id } }).catch(ignoreNotFound);
    return null;
  });
}
