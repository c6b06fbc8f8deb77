import { applyAssignment, type RideRequest, type Vehicle } from '@campus-ride/server/features/ranking/assignment';
import { rankAssignments } from '@campus-ride/server/features/ranking/rank-assignments';
import { createDemandEstimator } from '@campus-ride/server/features/ranking/recent-demand';
import { createLinePosition, createLineRequest, createLineVehicle, lineRouter } from './ride-plans.ts';

export function rankVehicles(request: RideRequest, vehicles: Vehicle[], recentPickups: number[] = []) {
  const getSecondsToDemand = createDemandEstimator(recentPickups.map(createLinePosition), lineRouter);
  return rankAssignments(request, vehicles, { router: lineRouter, maxDetourSeconds: 480, getSecondsToDemand });
}

export function rankDriverIds(request: RideRequest, vehicles: Vehicle[], recentPickups: number[] = []) {
  return rankVehicles(request, vehicles, recentPickups).map((assignment) => assignment.vehicle.driverId);
}

/** A car at `trip.from` with that trip's booking aboard. */
export function createBusyVehicle(trip: Parameters<typeof createLineRequest>[0], driverId = 'busy') {
  return createLineVehicle(driverId, trip.from, [createLineRequest(trip).dropOff]);
}

export function assignRequest(request: RideRequest, vehicle: Vehicle): Vehicle {
  const [assignment] = rankVehicles(request, [vehicle]);
  if (!assignment) throw new Error(`request ${request.pickup.bookingId} has no feasible assignment`);
  return { ...vehicle, waypoints: applyAssignment(assignment, request, lineRouter) };
}
