import { isOnCampus } from '@campus-ride/domain/campuses/is-on-campus';
import { calculateDistanceMeters, type Coordinates } from '@campus-ride/domain/geometry/coordinates';
import type { CampusRoads } from './campus-roads.ts';
import type { RoadPosition, Route, Router } from './router.ts';

/** A point this near a mapped road is on it, within GPS error. */
const MAX_SNAP_DISTANCE_METERS = 50;
/** In a straight line: 20 km/h on roads that are 1.4 times as long. */
const UNMAPPED_SECONDS_PER_METER = 0.25;

export function isUnmapped(position: RoadPosition): boolean {
  return position.mapExit !== undefined;
}

function measureUnmappedMeters(position: RoadPosition): number {
  return position.mapExit ? calculateDistanceMeters(position, position.mapExit) : 0;
}

/** The estimated time between `position` and the mapped roads. It is 0 for a position on them. */
export function estimateUnmappedSeconds(position: RoadPosition): number {
  return measureUnmappedMeters(position) * UNMAPPED_SECONDS_PER_METER;
}

/** Returns null unless the straight line is shorter than the way back to the mapped roads and out again. */
function findDirectRoute(from: RoadPosition, to: RoadPosition): Route | null {
  if (!from.mapExit || !to.mapExit) return null;

  const distanceMeters = Math.round(calculateDistanceMeters(from, to));
  if (distanceMeters > measureUnmappedMeters(from) + measureUnmappedMeters(to)) return null;
  const durationSeconds = distanceMeters * UNMAPPED_SECONDS_PER_METER;
  return { distanceMeters, durationSeconds, geometry: [from, to], hasUnmappedPart: true };
}

function extendRoute(mappedRoute: Route, from: RoadPosition, to: RoadPosition): Route {
  if (!from.mapExit && !to.mapExit) return mappedRoute;

  return {
    distanceMeters: mappedRoute.distanceMeters + Math.round(measureUnmappedMeters(from) + measureUnmappedMeters(to)),
    durationSeconds: mappedRoute.durationSeconds + estimateUnmappedSeconds(from) + estimateUnmappedSeconds(to),
    geometry: [...[from].filter(isUnmapped), ...mappedRoute.geometry, ...[to].filter(isUnmapped)],
    hasUnmappedPart: true,
  };
}

/** Extends `router` to off-campus points that no mapped road reaches, by a straight line from their `mapExit`. */
export function addUnmappedLegs(router: Router, { boundary, network }: CampusRoads): Router {
  let offCampusRoadPoints: Coordinates[] | undefined;

  /** A road on campus can be behind a wall, so the nearest mapped road outside the boundary is preferred. */
  function selectMapExit(point: Coordinates, nearestRoad: RoadPosition): RoadPosition {
    if (!isOnCampus(boundary, nearestRoad)) return nearestRoad;

    offCampusRoadPoints ??= network.edges
      .flatMap((edge) => edge.points)
      .filter((other) => !isOnCampus(boundary, other));
    if (offCampusRoadPoints.length === 0) return nearestRoad;
    return router.snapToRoad(
      offCampusRoadPoints.reduce((nearest, other) =>
        calculateDistanceMeters(point, other) < calculateDistanceMeters(point, nearest) ? other : nearest,
      ),
    );
  }

  function snapToRoad(point: Coordinates): RoadPosition {
    const nearestRoad = router.snapToRoad(point);
    const { snapDistanceMeters, arcPositions } = nearestRoad;
    const isMapped = snapDistanceMeters <= MAX_SNAP_DISTANCE_METERS || isOnCampus(boundary, point);
    if (isMapped || arcPositions.length === 0) return nearestRoad;

    const mapExit = selectMapExit(point, nearestRoad);
    return { lat: point.lat, lng: point.lng, snapDistanceMeters, arcPositions: mapExit.arcPositions, mapExit };
  }

  function calculateRoute(fromPoint: Coordinates, toPoint: Coordinates): Route | null {
    const from = snapToRoad(fromPoint);
    const to = snapToRoad(toPoint);
    const mappedRoute = router.route(from.mapExit ?? fromPoint, to.mapExit ?? toPoint);
    return findDirectRoute(from, to) ?? (mappedRoute && extendRoute(mappedRoute, from, to));
  }

  function getDurationSeconds(from: RoadPosition, to: RoadPosition): number {
    const unmappedSeconds = estimateUnmappedSeconds(from) + estimateUnmappedSeconds(to);
    return findDirectRoute(from, to)?.durationSeconds ?? router.getDurationSeconds(from, to) + unmappedSeconds;
  }

  return { ...router, snapToRoad, route: calculateRoute, getDurationSeconds };
}
