import type { Coordinates } from '../geometry/coordinates.ts';
import type { Boundary } from './schemas.ts';

export function listBoundaryRings(boundary: Boundary): Coordinates[][] {
  return boundary.coordinates.flat().map((ring) => ring.map(([lng, lat]) => ({ lat, lng })));
}
