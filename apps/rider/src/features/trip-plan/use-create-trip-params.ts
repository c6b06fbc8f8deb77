import type { Booking } from '@campus-ride/domain/bookings/schemas';
import type { TripParams } from './trip-params';
import { useLocationKeys } from './use-location-keys';

type Trip = Pick<Booking, 'pickup' | 'dropOff' | 'seatCount' | 'isShared'>;

/** Returns a function, for event handlers, that converts a booking or a saved trip to route params. */
export function useCreateTripParams(): (trip: Trip) => TripParams {
  const { createLocationKey } = useLocationKeys();

  return ({ pickup, dropOff, seatCount, isShared }) => ({
    pickup: createLocationKey(pickup),
    dropOff: createLocationKey(dropOff),
    seats: seatCount,
    rideType: isShared ? 'shared' : 'ownCar',
  });
}
