import { useCampus } from '@campus-ride/client/campuses/use-campus';
import { ignoreNotFound } from '@campus-ride/client/idempotency/ignore-not-found';
import { refreshQueries } from '@campus-ride/client/query/refresh-queries';
import { useApi } from '@campus-ride/client/runtime/use-api';
import type { TripRequest } from '@campus-ride/domain/bookings/trip-schemas';
import {
  deleteSavedTripEndpoint,
  listSavedTripsEndpoint,
  saveTripEndpoint,
} from '@campus-ride/domain/saved-trips/endpoints';
import type { SavedTrip } from '@campus-ride/domain/saved-trips/schemas';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

const SAVED_TRIPS_KEY = ['savedTrips'];

export function useSavedTripsQuery(): UseQueryResult<SavedTrip[]> {
  const api = useApi();
  const campusId = useCampus().id;
  return useQuery({
    queryKey: [...SAVED_TRIPS_KEY, campusId],
    queryFn: () => api.request(listSavedTripsEndpoint, { querystring: { campusId } }),
  });
}

/** A retry is safe with a new id, because the server returns an existing trip that has the same locations and options. */
export function useSaveTripMutation(): UseMutationResult<SavedTrip, Error, TripRequest> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ campusId, pickup, dropOff, seatCount, isShared }) =>
      api.request(saveTripEndpoint, { body: { id: randomUUID(), campusId, pickup, dropOff, seatCount, isShared } }),
    onSuccess: () => refreshQueries(queryClient, SAVED_TRIPS_KEY),
  });
}

export function useDeleteSavedTripMutation(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id) => api.request(deleteSavedTripEndpoint, { params: { id } }).catch(ignoreNotFound),
    onSuccess: () => refreshQueries(queryClient, SAVED_TRIPS_KEY),
  });
}
