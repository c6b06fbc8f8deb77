import { calculateDistanceMeters, type Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { interpolateCoordinates } from '@campus-ride/domain/rides/route-progress';

/** Returns what remains of `path` after its first `distanceMeters`: at the end, only its last point. */
export function advanceAlongPath(path: readonly Coordinates[], distanceMeters: number): Coordinates[] {
  let remainingMeters = distanceMeters;

  for (const [index, end] of path.entries()) {
    const start = path[index - 1] ?? end;
    const segmentMeters = calculateDistanceMeters(start, end);
    if (remainingMeters < segmentMeters) {
      return [interpolateCoordinates(start, end, remainingMeters / segmentMeters), ...path.slice(index)];
    }
    remainingMeters -= segmentMeters;
  }
  return path.slice(-1);
}
