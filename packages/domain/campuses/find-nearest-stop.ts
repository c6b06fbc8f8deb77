import type { Coordinates } from '../geometry/coordinates.ts';
import { sortByDistance } from '../geometry/sort-by-distance.ts';
import type { Stop } from './schemas.ts';

/** Nearest in a straight line. Returns null if `stops` is empty. */
export function findNearestStop(stops: readonly Stop[], point: Coordinates): Stop | null {
  return sortByDistance(stops, point)[0] ?? null;
}
