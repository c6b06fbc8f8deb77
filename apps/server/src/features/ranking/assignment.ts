import { calculateSchedule, WAYPOINT_DURATION_SECONDS, type PlannedWaypoint } from '../rides/ride-plan.ts';
import type { RoadPosition, Router } from '../routing/router.ts';

/** The two waypoints of a booking that has no car yet. */
export interface RideRequest {
  pickup: PlannedWaypoint;
  dropOff: PlannedWaypoint;
}

export interface Vehicle {
  driverId: string;
  position: RoadPosition;
  seatCapacity: number;
  /** Empty for an idle car. */
  waypoints: readonly PlannedWaypoint[];
}

export interface Assignment {
  vehicle: Vehicle;
  /** The indexes that the request's waypoints have in the resulting plan. */
  pickupIndex: number;
  dropOffIndex: number;
  pickupSeconds: number;
  dropOffSeconds: number;
  addedDrivingSeconds: number;
  /** Summed over all bookings. The request's own delay is its wait plus its detour. */
  addedDelaySeconds: number;
  /** The change in the time for which the car waits for scheduled pickups. */
  addedWaitingSeconds: number;
  /** The scheduled pickups that become late, including the request's own. */
  addedLatePickupCount: number;
}

/** Returns the vehicle's new plan, with the assignment's delay added to each waypoint. */
export function applyAssignment(assignment: Assignment, request: RideRequest, router: Router): PlannedWaypoint[] {
  const { vehicle, pickupIndex, dropOffIndex, pickupSeconds } = assignment;
  const directSeconds = router.getDurationSeconds(request.pickup.position, request.dropOff.position);
  const undelayedSchedule = calculateSchedule(router, vehicle.position, vehicle.waypoints)
    .toSpliced(pickupIndex, 0, pickupSeconds)
    .toSpliced(dropOffIndex, 0, pickupSeconds + WAYPOINT_DURATION_SECONDS + directSeconds);

  const waypoints = vehicle.waypoints
    .toSpliced(pickupIndex, 0, request.pickup)
    .toSpliced(dropOffIndex, 0, request.dropOff);
  const schedule = calculateSchedule(router, vehicle.position, waypoints);
  return waypoints.map((waypoint, index) => {
    const delaySeconds = Math.max(0, (schedule[index] ?? 0) - (undelayedSchedule[index] ?? 0));
    return { ...waypoint, addedDelaySeconds: waypoint.addedDelaySeconds + delaySeconds };
  });
}
