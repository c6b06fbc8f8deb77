import type { TripLocation } from '@campus-ride/domain/campuses/trip-location';
import { useLocalSearchParams } from 'expo-router';
import { tripParamsSchema, type TripParams } from './trip-params';
import { useLocationKeys } from './use-location-keys';

interface PlannedTrip {
  /** Null when absent, or unknown on this device and campus. */
  pickup: TripLocation | null;
  dropOff: TripLocation | null;
  seatCount: number;
  isShared: boolean;
  /** The rider asked to choose a pickup time. */
  isBookingAhead: boolean;
  /** Pass these on to keep the trip across screens. */
  params: TripParams;
}

/** The trip in the current route's search params. */
export function usePlannedTrip(): PlannedTrip {
  const params = tripParamsSchema.parse(useLocalSearchParams());
  const { findLocation } = useLocationKeys();

  return {
    pickup: findLocation(params.pickup),
    dropOff: findLocation(params.dropOff),
    seatCount: params.seats ?? 1,
    isShared: params.rideType !== 'ownCar',
    isBookingAhead: params.when === 'later',
    params,
  };
}
