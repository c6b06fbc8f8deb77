import type { PickupEstimate, PickupEstimateRequest, TripEstimate } from '@campus-ride/domain/dispatch/schemas';
import { MAX_SEAT_COUNT } from '@campus-ride/domain/fares/schemas';
import { addMilliseconds, SECOND_MS } from '@campus-ride/domain/time/durations';
import type { CoreContext } from '../../context.ts';
import { WAYPOINT_DURATION_SECONDS } from '../rides/ride-plan.ts';
import type { Vehicle } from './assignment.ts';
import { createRideRequest, listVehicles } from './fleet.ts';
import { getPlanningContext, type PlanningContext } from './planning-context.ts';
import { rankAssignments } from './rank-assignments.ts';

function estimateTrip(
  planning: PlanningContext,
  vehicles: Vehicle[],
  trip: PickupEstimateRequest & { isShared: boolean },
): TripEstimate | null {
  const { router, now } = planning;
  const request = createRideRequest(planning, { ...trip, id: 'estimate', scheduledFor: null });
  const [assignment] = rankAssignments(request, vehicles, planning);
  if (!assignment) return null;

  const directSeconds = router.getDurationSeconds(request.pickup.position, request.dropOff.position);
  const maxDetourSeconds = trip.isShared ? planning.maxDetourSeconds : 0;
  const latestSeconds = assignment.pickupSeconds + WAYPOINT_DURATION_SECONDS + directSeconds + maxDetourSeconds;
  return {
    pickupEtaSeconds: Math.round(assignment.pickupSeconds),
    earliestArrivalAt: addMilliseconds(now, Math.round(assignment.dropOffSeconds) * SECOND_MS).toISOString(),
    latestArrivalAt: addMilliseconds(now, Math.round(latestSeconds) * SECOND_MS).toISOString(),
  };
}

/** Ranks the fleet as dispatch would, without making an offer. */
export async function estimatePickup(context: CoreContext, trip: PickupEstimateRequest): Promise<PickupEstimate> {
  const planning = await getPlanningContext({ ...context, now: context.clock.now() }, trip.campusId);
  const vehicles = await listVehicles(context.database, planning);
  return {
    shared: estimateTrip(planning, vehicles, { ...trip, isShared: trip.seatCount < MAX_SEAT_COUNT }),
    ownCar: estimateTrip(planning, vehicles, { ...trip, isShared: false }),
  };
}
