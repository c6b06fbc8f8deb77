import { findNearestStop } from '@campus-ride/domain/campuses/find-nearest-stop';
import type { Stop } from '@campus-ride/domain/campuses/schemas';
import { MIN_PIN_TRIP_METERS, type TripLocation } from '@campus-ride/domain/campuses/trip-location';
import { calculateDistanceMeters, type Coordinates } from '@campus-ride/domain/geometry/coordinates';

/** A pin starts at the rider and the pickup at their nearest stop, so at any distance those two defaults are no trip. */
export function isTooClose(
  pin: { position: Coordinates; isAtDefault: boolean },
  oppositeLocation: TripLocation,
  stops: Stop[],
): boolean {
  if (calculateDistanceMeters(pin.position, oppositeLocation) < MIN_PIN_TRIP_METERS) return true;
  const isNearestStop =
    oppositeLocation.kind === 'stop' && findNearestStop(stops, pin.position)?.id === oppositeLocation.stopId;
  return pin.isAtDefault && isNearestStop;
}
