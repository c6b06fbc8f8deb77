import { useCampus } from '@campus-ride/client/campuses/use-campus';
import { useAppRuntime } from '@campus-ride/client/runtime/app-runtime-context';
import type { Booking } from '@campus-ride/domain/bookings/schemas';
import { isErasedLocation } from '@campus-ride/domain/campuses/erased-location';
import type { Href } from 'expo-router';
import type { TripParams } from '../trip-plan/trip-params';
import { useCreateTripParams } from '../trip-plan/use-create-trip-params';
import { isAbortedTrip } from './booking-phase';

/**
 * Returns a function, for event handlers, that creates the address at which an ended booking is booked again. Returns
 * null if the booking is on another campus, or its locations were erased.
 */
export function useCreateRebookingHref(booking: Booking): ((extraParams?: TripParams) => Href) | null {
  const { campusId, pickup, scheduledFor } = booking;
  const campus = useCampus();
  const createTripParams = useCreateTripParams();
  const { serverClock } = useAppRuntime();

  if (campusId !== campus.id || isErasedLocation(pickup)) return null;
  return (extraParams) => {
    const params = { ...createTripParams(booking), ...extraParams };
    // The rider is no longer at the pickup, so the stop chooser asks for one and suggests the nearest.
    if (isAbortedTrip(booking)) return { pathname: '/plan', params: { ...params, pickup: undefined } };

    const pickupAt = scheduledFor && serverClock.now() < new Date(scheduledFor) ? scheduledFor : undefined;
    return { pathname: '/options', params: { ...params, pickupAt } };
  };
}
