import type { Coordinates } from './coordinates.ts';

/** `points` must not be empty. */
export function calculateCentroid(points: readonly Coordinates[]): Coordinates {
  return {
    lat: points.reduce((sum, { lat }) => sum + lat, 0) / points.length,
    lng: points.reduce((sum, { lng }) => sum + lng, 0) / points.length,
  };
}
