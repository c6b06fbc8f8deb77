import { MAX_PICKUP_WAIT_SECONDS, WAYPOINT_DURATION_SECONDS } from '../rides/ride-plan.ts';
import type { Router } from '../routing/router.ts';
import type { Assignment, RideRequest, Vehicle } from './assignment.ts';
import { listFeasibleInsertions } from './list-feasible-insertions.ts';

const MAX_SECONDS_AFTER_IDLE_CAR = 2 * 60;

function assignIdleVehicle(request: RideRequest, vehicle: Vehicle, router: Router): Assignment {
  const { pickup, dropOff } = request;
  const approachSeconds = router.getDurationSeconds(vehicle.position, pickup.position);
  const directSeconds = router.getDurationSeconds(pickup.position, dropOff.position);
  const pickupSeconds = Math.max(approachSeconds, pickup.earliestSeconds);
  return {
    vehicle,
    pickupIndex: 0,
    dropOffIndex: 1,
    pickupSeconds,
    dropOffSeconds: pickupSeconds + WAYPOINT_DURATION_SECONDS + directSeconds,
    addedDrivingSeconds: approachSeconds + directSeconds,
    addedDelaySeconds: pickupSeconds - pickup.earliestSeconds,
  };
}

/** Ranks the idle cars among `vehicles` by the time that they take to reach the pickup. */
export function rankIdleVehicles(request: RideRequest, vehicles: readonly Vehicle[], router: Router): Assignment[] {
  return vehicles
    .filter((vehicle) => vehicle.waypoints.length === 0)
    .map((vehicle) => assignIdleVehicle(request, vehicle, router))
    .filter((assignment) => Number.isFinite(assignment.addedDrivingSeconds))
    .sort((first, second) => first.addedDrivingSeconds - second.addedDrivingSeconds);
}

function calculateCostSeconds(insertion: Assignment): number {
  return insertion.addedDrivingSeconds + insertion.addedDelaySeconds;
}

/** On equal cost the later indexes win, so that riders at one stop board in booking order. */
function selectCheaperInsertion(earlier: Assignment, later: Assignment): Assignment {
  return calculateCostSeconds(later) <= calculateCostSeconds(earlier) ? later : earlier;
}

/** Returns each vehicle's best way to serve `request`, best first: all feasible insertions, then the idle cars. */
export function rankAssignments(
  request: RideRequest,
  vehicles: readonly Vehicle[],
  router: Router,
  { maxDetourSeconds }: { maxDetourSeconds: number },
): Assignment[] {
  const idleAssignments = rankIdleVehicles(request, vehicles, router);
  const idlePickupSeconds = idleAssignments[0]?.pickupSeconds ?? Infinity;
  const maxPickupSeconds = Math.min(MAX_PICKUP_WAIT_SECONDS, idlePickupSeconds + MAX_SECONDS_AFTER_IDLE_CAR);
  const limits = { maxDetourSeconds, maxPickupSeconds };

  // A trip that starts after the car's last drop-off shares no leg, so it must beat the idle car on pickup time.
  const isPooledOrSooner = ({ vehicle, pickupIndex, pickupSeconds }: Assignment): boolean =>
    pickupIndex < vehicle.waypoints.length || pickupSeconds < idlePickupSeconds;

  const insertions = vehicles
    .filter((vehicle) => vehicle.waypoints.length > 0)
    .map((vehicle) => listFeasibleInsertions(request, vehicle, router, limits).filter(isPooledOrSooner))
    .filter((vehicleInsertions) => vehicleInsertions.length > 0)
    .map((vehicleInsertions) => vehicleInsertions.reduce(selectCheaperInsertion))
    .sort((first, second) => calculateCostSeconds(first) - calculateCostSeconds(second));

  return [...insertions, ...idleAssignments];
}
