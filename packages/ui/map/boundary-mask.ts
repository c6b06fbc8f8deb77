import type { Boundary } from '@campus-ride/domain/campuses/schemas';

// Google Maps draws nothing for a polygon that spans the globe, so the mask ends about 500 km from the campus.
const MASK_EXTENT_DEGREES = 5;

/** The area that is not on campus: the boundary's surroundings and each of its holes. */
export function createBoundaryMask(boundary: Boundary): Boundary {
  const outerRings = boundary.coordinates.flatMap((rings) => rings.slice(0, 1));
  const holes = boundary.coordinates.flatMap((rings) => rings.slice(1));
  const [lng, lat] = outerRings[0]?.[0] ?? [0, 0];
  const [west, east] = [lng - MASK_EXTENT_DEGREES, lng + MASK_EXTENT_DEGREES];
  const [south, north] = [lat - MASK_EXTENT_DEGREES, lat + MASK_EXTENT_DEGREES];
  const extent: [number, number][] = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return { type: 'MultiPolygon', coordinates: [[extent, ...outerRings], ...holes.map((hole) => [hole])] };
}
