import { calculateNoShowAllowedAt } from '@campus-ride/domain/bookings/no-show';
import { getWaypointProximity } from '@campus-ride/domain/drivers/action-report';
import { calculateDistanceMeters } from '@campus-ride/domain/geometry/coordinates';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import type { RidePosition } from '../../database/tables/rides.ts';
import { planWaypoint } from '../rides/plan-waypoint.ts';
import type { StoredWaypoint } from '../rides/queries.ts';
import { calculateSchedule } from '../rides/ride-plan.ts';
import { isUnmapped } from '../routing/add-unmapped-legs.ts';
import type { RideSnapshot } from './ride-snapshot.ts';
import { MIN_MOVEMENT_METERS, smoothPositions } from './smooth-positions.ts';

interface Stall {
  /** Since when the car should have been approaching the pickup, and has not. It is in the future until that is due. */
  startedAt: Date;
  /** The driving time from the car's position to the pickup. */
  drivingSeconds: number;
}

/**
 * Progress is a movement that brings the car nearer by road to its next waypoint than it has been on this leg. The way
 * to or from a point beyond the mapped roads is unknown, so there any movement is progress.
 */
function findLastProgressTime(snapshot: RideSnapshot, legPositions: RidePosition[]): Date {
  const { router, nextWaypoint, legStartedAt, getSecondsToNextWaypoint } = snapshot;
  let progressTime = legStartedAt;
  let nearest: RidePosition | undefined;

  for (const position of legPositions) {
    nearest ??= position;
    if (calculateDistanceMeters(nearest, position) < MIN_MOVEMENT_METERS) continue;

    const isRouteUnknown = [nearest, nextWaypoint.location].some((point) => isUnmapped(router.snapToRoad(point)));
    if (isRouteUnknown || getSecondsToNextWaypoint(position) < getSecondsToNextWaypoint(nearest)) {
      nearest = position;
      progressTime = position.recordedAt;
    }
  }
  return progressTime;
}

/** Returns null while the car waits at the pickup of `bookingId`, or has too few positions to be judged. */
export function measureStall(snapshot: RideSnapshot, bookingId: string, now: Date): Stall | null {
  const { router, positions, legStartedAt } = snapshot;
  const legPositions = smoothPositions(positions.filter(({ recordedAt }) => recordedAt >= legStartedAt));
  const carPosition = legPositions.at(-1);
  const pickupIndex = snapshot.waypoints.findIndex((waypoint) => waypoint.bookingId === bookingId);
  const pickup = snapshot.waypoints[pickupIndex];
  if (!carPosition || !pickup) return null;

  const isWaitingAt = ({ kind, arrivedAt, location }: StoredWaypoint): boolean =>
    kind === 'pickup' && arrivedAt !== null && getWaypointProximity(carPosition, router.snapToRoad(location)) !== 'far';
  if (isWaitingAt(pickup)) return null;

  const waypoints = snapshot.waypoints.slice(0, pickupIndex + 1);
  const plan = waypoints.map((waypoint) => planWaypoint({ ...waypoint, scheduledFor: null }, router, now));
  const schedule = calculateSchedule(router, router.snapToRoad(carPosition), plan);

  // The car may stand while it waits for an earlier rider, and until it must leave for a scheduled pickup.
  const departureTimesMs = waypoints.map((waypoint, index) => {
    const { kind, arrivedAt, scheduledFor } = waypoint;
    if (arrivedAt && isWaitingAt(waypoint)) return calculateNoShowAllowedAt(arrivedAt, scheduledFor).getTime();
    return kind === 'pickup' && scheduledFor ? scheduledFor.getTime() - (schedule[index] ?? 0) * SECOND_MS : 0;
  });
  return {
    startedAt: new Date(Math.max(findLastProgressTime(snapshot, legPositions).getTime(), ...departureTimesMs)),
    drivingSeconds: schedule.at(-1) ?? 0,
  };
}
