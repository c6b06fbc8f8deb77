import { refreshQueries } from '@campus-ride/client/query/refresh-queries';
import { useApi } from '@campus-ride/client/runtime/use-api';
import { answerRideCheckEndpoint } from '@campus-ride/domain/ride-checks/endpoints';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { getBookingKey } from '../bookings/booking-cache';

export function useAnswerRideCheckMutation(bookingId: string): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (rideCheckId) =>
      api.request(answerRideCheckEndpoint, { params: { id: bookingId }, body: { rideCheckId } }),
    onSuccess: () => refreshQueries(queryClient, getBookingKey(bookingId)),
  });
}
