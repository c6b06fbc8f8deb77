import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { Coordinates } from '../geometry/coordinates.ts';
import type { Boundary } from './schemas.ts';

/** A point on the boundary itself is on campus. */
export function isOnCampus(boundary: Boundary, point: Coordinates): boolean {
  return booleanPointInPolygon([point.lng, point.lat], boundary, { ignoreBoundary: false });
}
