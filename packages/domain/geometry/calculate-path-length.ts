import { calculateDistanceMeters, type Coordinates } from './coordinates.ts';

export function calculatePathLengthMeters(path: readonly Coordinates[]): number {
  return path.reduce((sum, point, index) => sum + calculateDistanceMeters(path[index - 1] ?? point, point), 0);
}
