import { useApi } from '@campus-ride/client/runtime/use-api';
import type { Booking } from '@campus-ride/domain/bookings/schemas';
import { setPickupNoteEndpoint } from '@campus-ride/domain/messages/endpoints';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { applyBookingChange } from '../bookings/booking-cache';

export function useSetPickupNoteMutation(bookingId: string): UseMutationResult<Booking, Error, string | null> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (text) => api.request(setPickupNoteEndpoint, { params: { id: bookingId }, body: { text } }),
    onSuccess: (booking) => applyBookingChange(queryClient, booking),
  });
}
