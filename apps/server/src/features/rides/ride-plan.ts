import type { WaypointKind } from '@campus-ride/domain/rides/schemas';
import type { RoadPosition, Router } from '../routing/router.ts';

export const WAYPOINT_DURATION_SECONDS = 30;
export const MAX_PICKUP_WAIT_SECONDS = 10 * 60;

/** A remaining waypoint. All times in a plan are seconds from now. */
export interface PlannedWaypoint {
  bookingId: string;
  kind: WaypointKind;
  position: RoadPosition;
  seatCount: number;
  isShared: boolean;
  /** The booked time of a scheduled pickup, otherwise 0. A car that arrives sooner waits. */
  earliestSeconds: number;
  /** A scheduled pickup that starts after this time is late. Infinity for any other waypoint. */
  lateThresholdSeconds: number;
  /** No insertion may delay the waypoint beyond this time. Infinity for a drop-off. */
  latestSeconds: number;
  /** The delay that all insertions together have added to this waypoint. */
  addedDelaySeconds: number;
  /** True for a pickup at which the driver is waiting. */
  hasArrived: boolean;
}

type WaypointKey = Pick<PlannedWaypoint, 'bookingId' | 'kind'>;
type WaypointLoad = Pick<PlannedWaypoint, 'kind' | 'seatCount'>;

/** Returns the time at which boarding or alighting starts at each waypoint. */
export function calculateSchedule(
  router: Router,
  carPosition: RoadPosition,
  waypoints: readonly PlannedWaypoint[],
): number[] {
  let position = carPosition;
  let departureSeconds = 0;

  return waypoints.map((waypoint) => {
    const arrivalSeconds = departureSeconds + router.getDurationSeconds(position, waypoint.position);
    const startSeconds = Math.max(arrivalSeconds, waypoint.earliestSeconds);
    position = waypoint.position;
    departureSeconds = startSeconds + WAYPOINT_DURATION_SECONDS;
    return startSeconds;
  });
}

export function getSeatChange(waypoint: WaypointLoad): number {
  return waypoint.kind === 'pickup' ? waypoint.seatCount : -waypoint.seatCount;
}

/** A booking is aboard when its drop-off remains without its pickup. */
export function countOccupiedSeats(waypoints: readonly WaypointLoad[]): number {
  return waypoints.reduce((seatCount, waypoint) => seatCount - getSeatChange(waypoint), 0);
}

/** True when another booking is in the car for part of the remaining trip of `bookingId`. */
export function isSharingCar(waypoints: readonly WaypointKey[], bookingId: string): boolean {
  // A completed pickup has the index -1, which precedes every remaining waypoint.
  const findIndex = (id: string, kind: WaypointKind): number =>
    waypoints.findIndex((waypoint) => waypoint.bookingId === id && waypoint.kind === kind);

  return waypoints.some(
    (other) =>
      other.bookingId !== bookingId &&
      findIndex(other.bookingId, 'pickup') < findIndex(bookingId, 'dropOff') &&
      findIndex(other.bookingId, 'dropOff') > findIndex(bookingId, 'pickup'),
  );
}
