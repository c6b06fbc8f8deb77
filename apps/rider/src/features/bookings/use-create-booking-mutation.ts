import { useIdempotentMutation } from '@campus-ride/client/idempotency/use-idempotent-mutation';
import { refreshQueries } from '@campus-ride/client/query/refresh-queries';
import { useAppRuntime } from '@campus-ride/client/runtime/app-runtime-context';
import { ApiError } from '@campus-ride/domain/api/api-error';
import { createBookingEndpoint } from '@campus-ride/domain/bookings/endpoints';
import type { Booking, bookingRequestSchema } from '@campus-ride/domain/bookings/schemas';
import type { UseMutationResult } from '@tanstack/react-query';
import type { z } from 'zod';
import { applyBookingChange } from './booking-cache';

// A refusal can mean that one of these inputs to the booking form is stale.
const FORM_RESOURCES = ['quotes', 'savedTrips', 'wallet', 'passes', 'serviceCalendar'];

export type NewBooking = Omit<z.input<typeof bookingRequestSchema>, 'id'>;

export function useCreateBookingMutation(): UseMutationResult<Booking, Error, NewBooking> {
  const { api, queryClient } = useAppRuntime();

  return useIdempotentMutation({
    operation: 'createBooking',
    subject: 'Your earlier booking',
    sendRequest: (newBooking, id) => api.request(createBookingEndpoint, { body: { ...newBooking, id } }),
    onSuccess: (booking) => applyBookingChange(queryClient, booking),
    onError: async (error) => {
      if (!(error instanceof ApiError)) return;
      await Promise.all(FORM_RESOURCES.map((resource) => refreshQueries(queryClient, [resource])));
    },
  });
}
