import { isOnCampus } from '@campus-ride/domain/campuses/is-on-campus';
import { listBoundaryRings } from '@campus-ride/domain/campuses/list-boundary-rings';
import type { Boundary } from '@campus-ride/domain/campuses/schemas';
import { isNearWaypoint } from '@campus-ride/domain/drivers/action-report';
import { calculateDistanceMeters, type Coordinates } from '@campus-ride/domain/geometry/coordinates';
import type { RideCheckReason } from '@campus-ride/domain/ride-checks/schemas';
import { calculateRouteProgress } from '@campus-ride/domain/rides/route-progress';
import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import type { RidePosition } from '../../database/tables/rides.ts';
import type { RideSnapshot } from './ride-snapshot.ts';
import { MIN_MOVEMENT_METERS, smoothPositions } from './smooth-positions.ts';

const MAX_STATIONARY_MS = 5 * MINUTE_MS;
const MAX_DELAY_SECONDS = 5 * 60;
const MAX_DEVIATION_METERS = 500;
/** A coarser fix, as from a cell tower, can stay still or leave the campus while the car does neither. */
const MAX_ACCURACY_METERS = 200;

interface Trip extends Pick<RideSnapshot, 'positions' | 'legStartedAt' | 'getSecondsToNextWaypoint'> {
  /** The road points at which the car has a reason to stand. */
  waypointPoints: Coordinates[];
  routePaths: Coordinates[][];
  boundary: Boundary;
}

export interface Anomaly {
  reason: RideCheckReason;
  startedAt: Date;
}

/** The time from which every position satisfies `predicate`. Undefined if the last one does not. */
function findRunStart(positions: RidePosition[], predicate: (position: RidePosition) => boolean): Date | undefined {
  return positions[positions.findLastIndex((position) => !predicate(position)) + 1]?.recordedAt;
}

function findDeviationStart({ positions, boundary, routePaths }: Trip): Date | undefined {
  const paths = [...listBoundaryRings(boundary), ...routePaths];
  return findRunStart(
    positions,
    (position) =>
      !isOnCampus(boundary, position) &&
      paths.every((path) => calculateRouteProgress(path, position).distanceToPathMeters > MAX_DEVIATION_METERS),
  );
}

function findStationaryStart({ positions, waypointPoints }: Trip): Date | undefined {
  const lastPosition = positions.at(-1);
  if (!lastPosition || waypointPoints.some((point) => isNearWaypoint(lastPosition, point))) return undefined;

  const start = findRunStart(positions, (other) => calculateDistanceMeters(other, lastPosition) < MIN_MOVEMENT_METERS);
  return start && lastPosition.recordedAt.getTime() - start.getTime() >= MAX_STATIONARY_MS ? start : undefined;
}

/** Only the current leg counts, so a waypoint that pooling inserts is no delay. */
function findDelayStart({ positions, legStartedAt, getSecondsToNextWaypoint }: Trip): Date | undefined {
  const legPositions = positions.filter(({ recordedAt }) => recordedAt >= legStartedAt);
  const durationsSeconds = legPositions.map(getSecondsToNextWaypoint);
  const minSeconds = Math.min(...durationsSeconds);

  const isDelayed = (durationsSeconds.at(-1) ?? 0) - minSeconds >= MAX_DELAY_SECONDS;
  return isDelayed ? legPositions[durationsSeconds.lastIndexOf(minSeconds)]?.recordedAt : undefined;
}

/** Lists what is unusual about the trip now, most serious first. */
export function detectAnomalies(trip: Trip): Anomaly[] {
  const usablePositions = trip.positions.filter(({ accuracyMeters }) => (accuracyMeters ?? 0) <= MAX_ACCURACY_METERS);
  const smoothedTrip = { ...trip, positions: smoothPositions(usablePositions) };
  const candidates = [
    { reason: 'deviation', startedAt: findDeviationStart(smoothedTrip) },
    { reason: 'stationary', startedAt: findStationaryStart(smoothedTrip) },
    { reason: 'delay', startedAt: findDelayStart(smoothedTrip) },
  ] as const;
  return candidates.flatMap(({ reason, startedAt }) => (startedAt ? [{ reason, startedAt }] : []));
}
