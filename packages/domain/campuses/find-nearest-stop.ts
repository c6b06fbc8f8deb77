import { calculateDistanceMeters, type Coordinates } from '../geometry/coordinates.ts';
import type { Stop } from './schemas.ts';

/** Nearest in a straight line. Returns null if `stops` is empty. */
export function findNearestStop(stops: readonly Stop[], point: Coordinates): Stop | null {
  let nearestStop: Stop | null = null;
  let nearestDistanceMeters = Infinity;
  for (const stop of stops) {
    const distanceMeters = calculateDistanceMeters(point, stop);
    if (distanceMeters < nearestDistanceMeters) {
      nearestStop = stop;
      nearestDistanceMeters = distanceMeters;
    }
  }
  return nearestStop;
}
