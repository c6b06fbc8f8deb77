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

export function calculateProjectedDistanceMeters(projection: Projection, from: Coordinates, to: Coordinates): number {
  const eastMeters = (to.lng - from.lng) * projection.metersPerDegreeLng;
  const northMeters = (to.lat - from.lat) * projection.metersPerDegreeLat;
  return Math.sqrt(eastMeters * eastMeters + northMeters * northMeters);
}
