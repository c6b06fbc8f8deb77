import { isSameLocation } from '../campuses/is-same-location.ts';
import type { TripRequest } from './trip-schemas.ts';

/** Compares the locations, seats and sharing choice. Names and pin labels are ignored. */
export function isSameTrip(left: TripRequest, right: TripRequest): boolean {
  return (
    isSameLocation(left.pickup, right.pickup) &&
    isSameLocation(left.dropOff, right.dropOff) &&
    left.seatCount === right.seatCount &&
    left.isShared === right.isShared
  );
}
