import type { RoadPosition, Router } from '../routing/router.ts';
import type { Assignment, RideRequest, Vehicle } from './assignment.ts';
import { listFeasibleInsertions } from './list-feasible-insertions.ts';

const LATE_PICKUP_COST_SECONDS = 600;
const WAITING_WEIGHT = 0.5;

export interface RankingContext {
  router: Router;
  maxDetourSeconds: number;
  /** The mean travel time from `position` to the campus's recent pickups. */
  getSecondsToDemand(position: RoadPosition): number;
}

/** Positive when the assignment leaves the car farther from the recent pickups than its current plan does. */
function calculateAddedSecondsToDemand(assignment: Assignment, request: RideRequest, context: RankingContext): number {
  const { position, waypoints } = assignment.vehicle;
  const isLastDropOff = assignment.dropOffIndex > waypoints.length;
  if (!isLastDropOff) return 0;

  const currentEndPosition = waypoints.at(-1)?.position ?? position;
  return context.getSecondsToDemand(request.dropOff.position) - context.getSecondsToDemand(currentEndPosition);
}

function calculateCostSeconds(assignment: Assignment, request: RideRequest, context: RankingContext): number {
  return (
    assignment.addedDrivingSeconds +
    assignment.addedDelaySeconds +
    LATE_PICKUP_COST_SECONDS * assignment.addedLatePickupCount +
    WAITING_WEIGHT * assignment.addedWaitingSeconds +
    calculateAddedSecondsToDemand(assignment, request, context)
  );
}

/** Returns each vehicle's cheapest feasible way to serve `request`, cheapest first. */
export function rankByCost(
  request: RideRequest,
  vehicles: readonly Vehicle[],
  { router, maxDetourSeconds }: RankingContext,
  calculateCost: (assignment: Assignment) => number,
): Assignment[] {
  return vehicles
    .map((vehicle) => listFeasibleInsertions(request, vehicle, router, maxDetourSeconds))
    .filter((assignments) => assignments.length > 0)
    .map((assignments) => assignments.map((assignment) => ({ assignment, cost: calculateCost(assignment) })))
    // On equal cost the later indexes win, so that riders at one stop board in booking order.
    .map((candidates) => candidates.reduce((earlier, later) => (later.cost <= earlier.cost ? later : earlier)))
    .sort((first, second) => first.cost - second.cost)
    .map(({ assignment }) => assignment);
}

/** Idle and busy cars compete on one cost, so a booking is pooled only when that is cheaper than an idle car. */
export function rankAssignments(
  request: RideRequest,
  vehicles: readonly Vehicle[],
  context: RankingContext,
): Assignment[] {
  return rankByCost(request, vehicles, context, (assignment) => calculateCostSeconds(assignment, request, context));
}
