import { isSameLocation } from '../campuses/is-same-location.ts';
import type { TripRequest } from './trip-schemas.ts';

/** Compares the locations, seats and sharing choice. Names and pin labels are ignored. */
export function isSameTrip(first: TripRequest, second: TripRequest): boolean {
  return (
    isSameLocation(first.pickup, second.pickup) &&
    isSameLocation(first.dropOff, second.dropOff) &&
    first.seatCount === second.seatCount &&
    first.isShared === second.isShared
  );
}
