import { findNearestStop } from '../campuses/find-nearest-stop.ts';
import type { Stop } from '../campuses/schemas.ts';
import { formatDistance } from '../fares/format-distance.ts';
import { calculateDistanceMeters, type Coordinates } from '../geometry/coordinates.ts';

const MAX_NEAR_DISTANCE_METERS = 200;

/** For example `near Great Hall` or `1.2 km from Main Gate`. Returns null if `stops` is empty. */
export function describeRelativePosition(stops: readonly Stop[], position: Coordinates): string | null {
  const stop = findNearestStop(stops, position);
  if (!stop) return null;

  const distanceMeters = calculateDistanceMeters(position, stop);
  if (distanceMeters <= MAX_NEAR_DISTANCE_METERS) return `near ${stop.name}`;
  return `${formatDistance(distanceMeters)} from ${stop.name}`;
}
