import { calculateSchedule, countOccupiedSeats, getSeatChange, WAYPOINT_DURATION_SECONDS } from '../rides/ride-plan.ts';
import type { Router } from '../routing/router.ts';
import { insertRequest, type Assignment, type InsertionIndexes, type RideRequest, type Vehicle } from './assignment.ts';

export interface InsertionLimits {
  maxDetourSeconds: number;
  /** The latest time at which the car may reach the request's pickup. */
  maxPickupSeconds: number;
}

interface InsertionSearch {
  request: RideRequest;
  vehicle: Vehicle;
  router: Router;
  limits: InsertionLimits;
  currentSchedule: number[];
  currentDrivingSeconds: number;
  occupiedSeatCount: number;
  directSeconds: number;
}

/** Drives the resulting plan from start to end, and returns null at the first leg that breaks a limit. */
function evaluateInsertion(search: InsertionSearch, indexes: InsertionIndexes): Assignment | null {
  const { request, vehicle, router, limits } = search;
  const { pickupIndex, dropOffIndex } = indexes;
  let position = vehicle.position;
  let occupiedSeatCount = search.occupiedSeatCount;
  let departureSeconds = 0;
  let currentIndex = 0;
  let pickupSeconds = 0;
  let dropOffSeconds = 0;
  let drivingSeconds = 0;
  let addedDelaySeconds = 0;

  for (const waypoint of insertRequest(vehicle.waypoints, request, indexes)) {
    occupiedSeatCount += getSeatChange(waypoint);
    if (occupiedSeatCount > vehicle.seatCapacity) return null;

    const legSeconds = router.getDurationSeconds(position, waypoint.position);
    if (legSeconds === Infinity) return null;
    const startSeconds = Math.max(departureSeconds + legSeconds, waypoint.earliestSeconds);

    let delaySeconds = 0;
    if (waypoint === request.pickup) {
      pickupSeconds = startSeconds;
      addedDelaySeconds += startSeconds - waypoint.earliestSeconds;
    } else if (waypoint === request.dropOff) {
      dropOffSeconds = startSeconds;
      delaySeconds = startSeconds - pickupSeconds - WAYPOINT_DURATION_SECONDS - search.directSeconds;
    } else {
      delaySeconds = startSeconds - (search.currentSchedule[currentIndex] ?? 0);
      currentIndex += 1;
      if (delaySeconds > 0 && startSeconds > waypoint.latestSeconds) return null;
    }
    if (waypoint.addedDelaySeconds + delaySeconds > limits.maxDetourSeconds) return null;

    if (waypoint.kind === 'dropOff') addedDelaySeconds += delaySeconds;
    drivingSeconds += legSeconds;
    departureSeconds = startSeconds + WAYPOINT_DURATION_SECONDS;
    position = waypoint.position;
  }

  const addedDrivingSeconds = drivingSeconds - search.currentDrivingSeconds;
  return { vehicle, pickupIndex, dropOffIndex, pickupSeconds, dropOffSeconds, addedDrivingSeconds, addedDelaySeconds };
}

function calculateDrivingSeconds(router: Router, { position, waypoints }: Vehicle): number {
  return waypoints.reduce(
    (seconds, waypoint, index) =>
      seconds + router.getDurationSeconds(waypoints[index - 1]?.position ?? position, waypoint.position),
    0,
  );
}

function canReachPickup(search: InsertionSearch, pickupIndex: number): boolean {
  const { request, vehicle, router, limits, currentSchedule } = search;
  if (pickupIndex === 0) {
    return router.getDurationSeconds(vehicle.position, request.pickup.position) <= limits.maxPickupSeconds;
  }

  const origin = vehicle.waypoints[pickupIndex - 1]?.position ?? vehicle.position;
  const departureSeconds = (currentSchedule[pickupIndex - 1] ?? 0) + WAYPOINT_DURATION_SECONDS;
  return departureSeconds + router.getDurationSeconds(origin, request.pickup.position) <= limits.maxPickupSeconds;
}

export function canPool(request: RideRequest, vehicle: Vehicle): boolean {
  return request.pickup.isShared && vehicle.waypoints.every((waypoint) => waypoint.isShared);
}

function getFirstPickupIndex(request: RideRequest, vehicle: Vehicle): number {
  // A booking priced as an own car shares no leg, so the request can only follow the car's last drop-off.
  if (!canPool(request, vehicle)) return vehicle.waypoints.length;
  // A driver who is waiting at a pickup stays there until its rider boards.
  return vehicle.waypoints[0]?.hasArrived ? 1 : 0;
}

/** Lists every way to add `request` to a busy vehicle that keeps the order of its waypoints and all of `limits`. */
export function listFeasibleInsertions(
  request: RideRequest,
  vehicle: Vehicle,
  router: Router,
  limits: InsertionLimits,
): Assignment[] {
  const { waypoints } = vehicle;
  const search: InsertionSearch = {
    request,
    vehicle,
    router,
    limits,
    currentSchedule: calculateSchedule(router, vehicle.position, waypoints),
    currentDrivingSeconds: calculateDrivingSeconds(router, vehicle),
    occupiedSeatCount: countOccupiedSeats(waypoints),
    directSeconds: router.getDurationSeconds(request.pickup.position, request.dropOff.position),
  };
  const firstPickupIndex = getFirstPickupIndex(request, vehicle);

  const insertions: Assignment[] = [];
  for (let pickupIndex = firstPickupIndex; pickupIndex <= waypoints.length; pickupIndex += 1) {
    if (!canReachPickup(search, pickupIndex)) continue;

    for (let dropOffIndex = pickupIndex + 1; dropOffIndex <= waypoints.length + 1; dropOffIndex += 1) {
      const insertion = evaluateInsertion(search, { pickupIndex, dropOffIndex });
      if (insertion) insertions.push(insertion);
    }
  }
  return insertions;
}
