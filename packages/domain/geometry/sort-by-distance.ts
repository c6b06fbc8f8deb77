import { calculateDistanceMeters, type Coordinates } from './coordinates.ts';

/** Nearest to `origin` first, in a straight line. */
export function sortByDistance<Point extends Coordinates>(points: readonly Point[], origin: Coordinates): Point[] {
  return [...points].sort(
    (first, second) => calculateDistanceMeters(origin, first) - calculateDistanceMeters(origin, second),
  );
}
