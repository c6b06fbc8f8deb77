import { calculateDistanceMeters, type Coordinates } from '../geometry/coordinates.ts';

const OFF_ROUTE_DISTANCE_METERS = 40;
// A route can use one road in both directions. The earlier pass wins unless a later one is clearly nearer.
const LATER_SEGMENT_MARGIN_METERS = 1;

interface RouteProgress {
  /** Starts at the point of the path that is nearest to the position. */
  remainingPath: Coordinates[];
  /** Infinity if the path has no segment. */
  distanceToPathMeters: number;
  isOffRoute: boolean;
}

export function interpolateCoordinates(from: Coordinates, to: Coordinates, fraction: number): Coordinates {
  return { lat: from.lat + (to.lat - from.lat) * fraction, lng: from.lng + (to.lng - from.lng) * fraction };
}

function projectOntoSegment(position: Coordinates, start: Coordinates, end: Coordinates): Coordinates {
  const squaredLength = calculateDistanceMeters(start, end) ** 2;
  if (squaredLength === 0) return start;

  // Law of cosines, solved for the fraction of the segment at the foot of the perpendicular.
  const squaredStartDistance = calculateDistanceMeters(start, position) ** 2;
  const squaredEndDistance = calculateDistanceMeters(end, position) ** 2;
  const fraction = (squaredStartDistance - squaredEndDistance + squaredLength) / (2 * squaredLength);
  return interpolateCoordinates(start, end, Math.min(1, Math.max(0, fraction)));
}

export function calculateRouteProgress(path: readonly Coordinates[], position: Coordinates): RouteProgress {
  let nearest: { point: Coordinates; endIndex: number } | undefined;
  let nearestDistanceMeters = Infinity;

  for (const [endIndex, end] of path.entries()) {
    const start = path[endIndex - 1];
    if (!start) continue;

    const point = projectOntoSegment(position, start, end);
    const distanceMeters = calculateDistanceMeters(position, point);
    if (distanceMeters < nearestDistanceMeters - LATER_SEGMENT_MARGIN_METERS) {
      nearest = { point, endIndex };
      nearestDistanceMeters = distanceMeters;
    }
  }

  return {
    remainingPath: nearest ? [nearest.point, ...path.slice(nearest.endIndex)] : [...path],
    distanceToPathMeters: nearestDistanceMeters,
    isOffRoute: nearestDistanceMeters > OFF_ROUTE_DISTANCE_METERS,
  };
}
