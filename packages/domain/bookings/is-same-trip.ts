import type { LocationReference } from '../campuses/trip-location.ts';
import type { TripRequest } from './trip-schemas.ts';

function getLocationKey(location: LocationReference): string {
  return location.kind === 'stop' ? location.stopId : `${location.lat},${location.lng}`;
}

/** Compares the locations, seats and sharing choice. Names and pin labels are ignored. */
export function isSameTrip(left: TripRequest, right: TripRequest): boolean {
  return (
    getLocationKey(left.pickup) === getLocationKey(right.pickup) &&
    getLocationKey(left.dropOff) === getLocationKey(right.dropOff) &&
    left.seatCount === right.seatCount &&
    left.isShared === right.isShared
  );
}
