import { isSameLocation } from './is-same-location.ts';
import type { LocationReference, TripLocation } from './trip-location.ts';

/** Replaces both ends of a booking when the account that they belong to is deleted. */
export const ERASED_LOCATION: TripLocation = { kind: 'pin', pinId: null, name: 'Removed location', lat: 0, lng: 0 };

export function isErasedLocation(location: LocationReference): boolean {
  return isSameLocation(location, ERASED_LOCATION);
}
