import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import CheapRuler from 'cheap-ruler';
import type { RoadEdge } from './road-network.ts';

/** Scales degrees to metres on the WGS84 ellipsoid. Near the equator a sphere is 0.5% too long from north to south. */
export interface Projection {
  metersPerDegreeLng: number;
  metersPerDegreeLat: number;
}

export function createProjection(edges: RoadEdge[]): Projection {
  const points = edges.flatMap((edge) => edge.points);
  const meanLatitude = points.reduce((sum, point) => sum + point.lat, 0) / points.length;
  const ruler = new CheapRuler(meanLatitude, 'meters');
  return { metersPerDegreeLng: ruler.kx, metersPerDegreeLat: ruler.ky };
}

export function measureDistanceMeters(projection: Projection, from: Coordinates, to: Coordinates): number {
  const eastMeters = (to.lng - from.lng) * projection.metersPerDegreeLng;
  const northMeters = (to.lat - from.lat) * projection.metersPerDegreeLat;
  // Math.hypot is several times slower, and snapping calls this for every candidate segment.
  return Math.sqrt(eastMeters * eastMeters + northMeters * northMeters);
}

/** The point of the segment from `start` to `end` that is nearest to `point`. */
export function projectOntoSegment(
  projection: Projection,
  point: Coordinates,
  { start, end }: { start: Coordinates; end: Coordinates },
): Coordinates {
  const segmentEast = (end.lng - start.lng) * projection.metersPerDegreeLng;
  const segmentNorth = (end.lat - start.lat) * projection.metersPerDegreeLat;
  const pointEast = (point.lng - start.lng) * projection.metersPerDegreeLng;
  const pointNorth = (point.lat - start.lat) * projection.metersPerDegreeLat;

  const dotProduct = pointEast * segmentEast + pointNorth * segmentNorth;
  const squaredLength = segmentEast * segmentEast + segmentNorth * segmentNorth;
  if (dotProduct <= 0) return start;
  if (dotProduct >= squaredLength) return end;

  const fraction = dotProduct / squaredLength;
  return { lat: start.lat + (end.lat - start.lat) * fraction, lng: start.lng + (end.lng - start.lng) * fraction };
}
