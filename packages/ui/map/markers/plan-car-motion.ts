import { calculatePathLengthMeters } from '@campus-ride/domain/geometry/calculate-path-length';
import {
  calculateBearingDegrees,
  calculateDistanceMeters,
  type Coordinates,
} from '@campus-ride/domain/geometry/coordinates';
import { calculateRouteProgress, interpolateCoordinates } from '@campus-ride/domain/rides/route-progress';

const KEYFRAME_COUNT = 12;

// A shorter move is GPS noise, whose bearing would spin a parked car.
const MIN_TURNING_DISTANCE_METERS = 8;

export interface CarPose extends Coordinates {
  headingDegrees: number;
}

/** The vertices of `routePath` that lie between `from` and `to`, or none if either is off the route. */
function listPassedVertices(routePath: readonly Coordinates[], from: Coordinates, to: Coordinates): Coordinates[] {
  const start = calculateRouteProgress(routePath, from);
  const end = calculateRouteProgress(routePath, to);
  if (start.isOffRoute || end.isOffRoute) return [];

  const passedCount = Math.max(0, start.remainingPath.length - end.remainingPath.length);
  return start.remainingPath.slice(1, 1 + passedCount);
}

function findPointAlong(from: Coordinates, vertices: readonly Coordinates[], distanceMeters: number): Coordinates {
  let segmentStart = from;
  let remainingMeters = distanceMeters;
  for (const vertex of vertices) {
    const segmentMeters = calculateDistanceMeters(segmentStart, vertex);
    if (remainingMeters < segmentMeters)
      return interpolateCoordinates(segmentStart, vertex, remainingMeters / segmentMeters);
    remainingMeters -= segmentMeters;
    segmentStart = vertex;
  }
  return segmentStart;
}

/** The equivalent of `targetDegrees` that is nearest to `currentDegrees`, so that 350 turns to 370, not to 10. */
function unwrapHeading(currentDegrees: number, targetDegrees: number): number {
  return targetDegrees + 360 * Math.round((currentDegrees - targetDegrees) / 360);
}

/** The direction of `routePath` at a car that is on it, since a stationary phone reports no reliable heading. */
export function calculateRouteHeading(pose: CarPose, routePath: readonly Coordinates[]): number {
  const { remainingPath, isOffRoute } = calculateRouteProgress(routePath, pose);
  const [start = pose, ...vertices] = remainingPath;
  const nextVertex = vertices.find((vertex) => calculateDistanceMeters(start, vertex) >= MIN_TURNING_DISTANCE_METERS);
  return nextVertex && !isOffRoute ? calculateBearingDegrees(start, nextVertex) : pose.headingDegrees;
}

/** Equally spaced poses that take a car from `from` to `to`, along `routePath` where both are on it. */
export function planCarMotion(from: CarPose, to: CarPose, routePath: readonly Coordinates[]): CarPose[] {
  const vertices = [...listPassedVertices(routePath, from, to), to];
  const lengthMeters = calculatePathLengthMeters([from, ...vertices]);
  const keyframes: CarPose[] = [];

  for (let step = 1; step <= KEYFRAME_COUNT; step++) {
    const previous = keyframes.at(-1) ?? from;
    const isLast = step === KEYFRAME_COUNT;
    const { lat, lng } = isLast ? to : findPointAlong(from, vertices, (lengthMeters * step) / KEYFRAME_COUNT);
    const usesReportedHeading = isLast || lengthMeters < MIN_TURNING_DISTANCE_METERS;
    const headingDegrees = usesReportedHeading ? to.headingDegrees : calculateBearingDegrees(previous, { lat, lng });
    keyframes.push({ lat, lng, headingDegrees: unwrapHeading(previous.headingDegrees, headingDegrees) });
  }
  return keyframes;
}
