import { refreshQueries } from '@campus-ride/client/query/refresh-queries';
import { useAppRuntime } from '@campus-ride/client/runtime/app-runtime-context';
import { ApiError } from '@campus-ride/domain/api/api-error';
import { createBookingEndpoint } from '@campus-ride/domain/bookings/endpoints';
import type { Booking, bookingRequestSchema } from '@campus-ride/domain/bookings/schemas';
import { useToast } from '@campus-ride/ui/components/states/toast';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { z } from 'zod';
import { sendIdempotentRequest } from '../idempotency/send-idempotent-request';
import { applyBookingChange } from './booking-cache';

// A refusal can mean that one of these inputs to local pricing is stale.
const PRICING_RESOURCES = ['quotes', 'savedTrips', 'wallet', 'passes'];

export type NewBooking = Omit<z.input<typeof bookingRequestSchema>, 'id'>;

function hasRequestedOptions(booking: Booking, newBooking: NewBooking): boolean {
  const { seatCount, paymentMethod, expectedFarePesewas, scheduledFor = null, inviteeIds = [] } = newBooking;
  const isGroup = inviteeIds.length > 0;
  return (
    booking.seatCount === seatCount &&
    booking.isGroup === isGroup &&
    booking.scheduledFor === scheduledFor &&
    booking.farePesewas === expectedFarePesewas &&
    booking.charge.paymentMethod === paymentMethod
  );
}

/** After a lost response, booking the same route for the same passenger returns the first booking while it is open. */
export function useCreateBookingMutation(): UseMutationResult<Booking, Error, NewBooking> {
  const { api, localStore, queryClient } = useAppRuntime();
  const showToast = useToast();

  function requestBooking(newBooking: NewBooking): Promise<Booking> {
    const operationKey = ['createBooking', newBooking.pickup, newBooking.dropOff, newBooking.guest?.phone];
    return sendIdempotentRequest(localStore, operationKey, (id) =>
      api.request(createBookingEndpoint, { body: { ...newBooking, id } }),
    );
  }

  return useMutation({
    mutationFn: async (newBooking) => {
      const booking = await requestBooking(newBooking);
      // Only a replay can have ended. Its id is now discarded, so the second request creates a booking.
      return booking.endedAt === null ? booking : requestBooking(newBooking);
    },
    onSuccess: (booking, newBooking) => {
      applyBookingChange(queryClient, booking);
      if (!hasRequestedOptions(booking, newBooking)) showToast('Your earlier try went through. This is that booking.');
    },
    onError: async (error) => {
      if (!(error instanceof ApiError)) return;
      await Promise.all(PRICING_RESOURCES.map((resource) => refreshQueries(queryClient, [resource])));
    },
  });
}
