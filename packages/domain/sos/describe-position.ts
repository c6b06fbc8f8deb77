import { findNearestStop } from '../campuses/find-nearest-stop.ts';
import type { Stop } from '../campuses/schemas.ts';
import { calculateDistanceMeters, type Coordinates } from '../geometry/coordinates.ts';

// A farther stop would direct a responder to the wrong location.
const MAX_LANDMARK_DISTANCE_METERS = 400;

/** For example `Near Great Hall, Library Road`. Returns null if no stop is close. */
export function describePosition(stops: readonly Stop[], position: Coordinates): string | null {
  const stop = findNearestStop(stops, position);
  if (!stop || calculateDistanceMeters(position, stop) > MAX_LANDMARK_DISTANCE_METERS) return null;
  return stop.roadName ? `Near ${stop.name}, ${stop.roadName}` : `Near ${stop.name}`;
}

export function buildMapUrl({ lat, lng }: Coordinates): string {
  return `https://maps.google.com/?q=${lat.toFixed(5)},${lng.toFixed(5)}`;
}
