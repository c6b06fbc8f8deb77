import { refreshQueries } from '@campus-ride/client/query/refresh-queries';
import { useApi } from '@campus-ride/client/runtime/use-api';
import {
  deleteRoutineEndpoint,
  listRoutinesEndpoint,
  saveRoutineEndpoint,
  setRoutineStatusEndpoint,
  skipRoutineRideEndpoint,
} from '@campus-ride/domain/routines/endpoints';
import type { Routine, RoutineRequest, RoutineStatus } from '@campus-ride/domain/routines/schemas';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { BOOKING_LISTS_KEY } from '../bookings/booking-cache';

const ROUTINES_KEY = ['routines'];

export function useRoutinesQuery(): UseQueryResult<Routine[]> {
  const api = useApi();
  return useQuery({ queryKey: ROUTINES_KEY, queryFn: () => api.request(listRoutinesEndpoint, {}) });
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

export function useSetRoutineStatusMutation(id: string): UseMutationResult<Routine, Error, RoutineStatus> {
  const api = useApi();
  return useRoutineMutation(id, (status: RoutineStatus) =>
    api.request(setRoutineStatusEndpoint, { params: { id }, body: { status } }),
  );
}

export function useSkipRoutineRideMutation(id: string): UseMutationResult<Routine, Error, string> {
  const api = useApi();
  return useRoutineMutation(id, (rideAt: string) =>
    api.request(skipRoutineRideEndpoint, { params: { id }, body: { rideAt } }),
  );
}

export function useDeleteRoutineMutation(id: string): UseMutationResult<null, Error, void> {
  const api = useApi();
  return useRoutineMutation(id, async () => {
    await api.request(deleteRoutineEndpoint, { params: { id } });
    return null;
  });
}
