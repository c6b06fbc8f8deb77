import { MAX_ROAD_DISTANCE_METERS } from '@campus-ride/domain/campuses/trip-location';
import { calculateDistanceMeters, type Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { decodePolyline, encodePolyline } from '@campus-ride/domain/geometry/polyline';
import { sortByDistance } from '@campus-ride/domain/geometry/sort-by-distance';
import { calculateRouteProgress } from '@campus-ride/domain/rides/route-progress';
import type { MapContentProps, MapRoute } from '../campus-map-props';

// A shorter gap is hidden under the waypoint's marker.
const MIN_GAP_METERS = 25;

function findNearestRoutePoint(paths: readonly Coordinates[][], position: Coordinates): Coordinates | undefined {
  const candidates = paths.flatMap((path) => calculateRouteProgress(path, position).remainingPath.slice(0, 1));
  return sortByDistance(candidates, position)[0];
}

/** A dotted line from the route to each waypoint that is set back from its road, such as the centre of a building. */
export function listWalkingRoutes({
  waypoints = [],
  routes = [],
  cars = [],
}: Omit<MapContentProps, 'padding'>): MapRoute[] {
  const paths = [...routes, ...cars.flatMap((car) => car.route ?? [])].map(({ polyline }) => decodePolyline(polyline));

  return waypoints.flatMap((waypoint) => {
    const routePoint = findNearestRoutePoint(paths, waypoint) ?? waypoint;
    const gapMeters = calculateDistanceMeters(routePoint, waypoint);
    if (gapMeters < MIN_GAP_METERS || gapMeters > MAX_ROAD_DISTANCE_METERS) return [];
    return { polyline: encodePolyline([routePoint, waypoint]), isDotted: true };
  });
}
