import {
  countOccupiedSeats,
  getSeatChange,
  MAX_PICKUP_WAIT_SECONDS,
  WAYPOINT_DURATION_SECONDS,
  type PlannedWaypoint,
} from '../rides/ride-plan.ts';
import type { RoadPosition, Router } from '../routing/router.ts';
import type { Assignment, RideRequest, Vehicle } from './assignment.ts';

/** The car's state at one waypoint of a plan. Candidate plans share the visits that they have in common. */
interface Visit {
  position: RoadPosition;
  arrivalSeconds: number;
  /** Later than `arrivalSeconds` when the car waits for a scheduled pickup. */
  startSeconds: number;
  departureSeconds: number;
  occupiedSeatCount: number;
  totalDrivingSeconds: number;
  totalWaitingSeconds: number;
  latePickupCount: number;
  /** The delay that the insertion adds to the drop-offs up to this waypoint. */
  totalDelaySeconds: number;
}

/** The drive to one waypoint of the plan without the request. */
interface CurrentLeg {
  waypoint: PlannedWaypoint;
  durationSeconds: number;
  start: Visit;
  end: Visit;
}

interface InsertionSearch {
  request: RideRequest;
  vehicle: Vehicle;
  router: Router;
  maxDetourSeconds: number;
  currentLegs: CurrentLeg[];
  currentEnd: Visit;
}

function createInitialVisit({ position, waypoints }: Vehicle): Visit {
  return {
    position,
    arrivalSeconds: 0,
    startSeconds: 0,
    departureSeconds: 0,
    occupiedSeatCount: countOccupiedSeats(waypoints),
    totalDrivingSeconds: 0,
    totalWaitingSeconds: 0,
    latePickupCount: 0,
    totalDelaySeconds: 0,
  };
}

function visitWaypoint(previous: Visit, waypoint: PlannedWaypoint, legSeconds: number): Visit {
  const arrivalSeconds = previous.departureSeconds + legSeconds;
  const startSeconds = Math.max(arrivalSeconds, waypoint.earliestSeconds);
  return {
    position: waypoint.position,
    arrivalSeconds,
    startSeconds,
    departureSeconds: startSeconds + WAYPOINT_DURATION_SECONDS,
    occupiedSeatCount: previous.occupiedSeatCount + getSeatChange(waypoint),
    totalDrivingSeconds: previous.totalDrivingSeconds + legSeconds,
    totalWaitingSeconds: previous.totalWaitingSeconds + (startSeconds - arrivalSeconds),
    latePickupCount: previous.latePickupCount + (startSeconds > waypoint.lateThresholdSeconds ? 1 : 0),
    totalDelaySeconds: previous.totalDelaySeconds,
  };
}

/** An unreachable waypoint has a `delaySeconds` of Infinity or NaN, which fails the comparison. */
function isWithinLimits({ vehicle, maxDetourSeconds }: InsertionSearch, visit: Visit, delaySeconds: number): boolean {
  return visit.occupiedSeatCount <= vehicle.seatCapacity && delaySeconds <= maxDetourSeconds;
}

/** Returns null if the insertion makes `waypoint` break a limit. */
function visitCurrentWaypoint(search: InsertionSearch, previous: Visit, leg: CurrentLeg): Visit | null {
  const { waypoint } = leg;
  const isLegUnchanged = previous.position === leg.start.position;
  const legSeconds = isLegUnchanged
    ? leg.durationSeconds
    : search.router.getDurationSeconds(previous.position, waypoint.position);
  const visit = visitWaypoint(previous, waypoint, legSeconds);

  const delaySeconds = visit.startSeconds - leg.end.startSeconds;
  if (delaySeconds > 0 && visit.startSeconds > waypoint.latestSeconds) return null;
  if (!isWithinLimits(search, visit, waypoint.addedDelaySeconds + delaySeconds)) return null;

  if (waypoint.kind === 'dropOff') visit.totalDelaySeconds += delaySeconds;
  return visit;
}

/** Returns the plan's last visit, or null if a waypoint from `firstLegIndex` on breaks a limit. */
function visitRemainingWaypoints(search: InsertionSearch, previous: Visit, firstLegIndex: number): Visit | null {
  const leg = search.currentLegs.at(firstLegIndex);
  if (!leg) return previous;

  const visit = visitCurrentWaypoint(search, previous, leg);
  return visit && visitRemainingWaypoints(search, visit, firstLegIndex + 1);
}

/** Tries the drop-off directly after `pickup`, and then after each later waypoint until one breaks a limit. */
function listDropOffInsertions(search: InsertionSearch, pickup: Visit, pickupIndex: number): Assignment[] {
  const { request, vehicle, router, currentLegs, currentEnd } = search;
  const directSeconds = router.getDurationSeconds(pickup.position, request.dropOff.position);
  const waitSeconds = pickup.startSeconds - request.pickup.earliestSeconds;

  const insertions: Assignment[] = [];
  let previous: Visit | null = pickup;
  for (let legIndex = pickupIndex; previous; legIndex += 1) {
    const legSeconds =
      previous === pickup ? directSeconds : router.getDurationSeconds(previous.position, request.dropOff.position);
    const dropOff = visitWaypoint(previous, request.dropOff, legSeconds);
    const detourSeconds = dropOff.startSeconds - pickup.departureSeconds - directSeconds;
    const end = isWithinLimits(search, dropOff, detourSeconds) && visitRemainingWaypoints(search, dropOff, legIndex);
    if (end) {
      insertions.push({
        vehicle,
        pickupIndex,
        dropOffIndex: legIndex + 1,
        pickupSeconds: pickup.startSeconds,
        dropOffSeconds: dropOff.startSeconds,
        addedDrivingSeconds: end.totalDrivingSeconds - currentEnd.totalDrivingSeconds,
        addedDelaySeconds: waitSeconds + detourSeconds + end.totalDelaySeconds,
        addedWaitingSeconds: end.totalWaitingSeconds - currentEnd.totalWaitingSeconds,
        addedLatePickupCount: end.latePickupCount - currentEnd.latePickupCount,
      });
    }

    const leg = currentLegs.at(legIndex);
    previous = leg ? visitCurrentWaypoint(search, previous, leg) : null;
  }
  return insertions;
}

function listCurrentLegs(router: Router, initialVisit: Visit, waypoints: readonly PlannedWaypoint[]): CurrentLeg[] {
  let end = initialVisit;
  return waypoints.map((waypoint) => {
    const start = end;
    const durationSeconds = router.getDurationSeconds(start.position, waypoint.position);
    end = visitWaypoint(start, waypoint, durationSeconds);
    return { waypoint, durationSeconds, start, end };
  });
}

function canPool(request: RideRequest, vehicle: Vehicle): boolean {
  return request.pickup.isShared && vehicle.waypoints.every((waypoint) => waypoint.isShared);
}

function getFirstPickupIndex(request: RideRequest, vehicle: Vehicle): number {
  // A booking priced as an own car shares no leg, so the request can only follow the car's last drop-off.
  if (!canPool(request, vehicle)) return vehicle.waypoints.length;
  // A driver who is waiting at a pickup stays there until its rider boards.
  return vehicle.waypoints[0]?.hasArrived ? 1 : 0;
}

/** Lists every way to add `request` to a vehicle that keeps its waypoints' order and the seat, wait and detour limits. */
export function listFeasibleInsertions(
  request: RideRequest,
  vehicle: Vehicle,
  router: Router,
  maxDetourSeconds: number,
): Assignment[] {
  const initialVisit = createInitialVisit(vehicle);
  const currentLegs = listCurrentLegs(router, initialVisit, vehicle.waypoints);
  const currentEnd = currentLegs.at(-1)?.end ?? initialVisit;
  const search = { request, vehicle, router, maxDetourSeconds, currentLegs, currentEnd };
  // An idle car is a candidate however far away it is.
  const isIdle = currentLegs.length === 0;
  const maxPickupSeconds = isIdle ? Infinity : request.pickup.earliestSeconds + MAX_PICKUP_WAIT_SECONDS;

  const insertions: Assignment[] = [];
  for (let pickupIndex = getFirstPickupIndex(request, vehicle); pickupIndex <= currentLegs.length; pickupIndex += 1) {
    const previous = currentLegs.at(pickupIndex)?.start ?? currentEnd;
    const hasSeats = previous.occupiedSeatCount + getSeatChange(request.pickup) <= vehicle.seatCapacity;
    if (!hasSeats || previous.departureSeconds > maxPickupSeconds) continue;

    const legSeconds = router.getDurationSeconds(previous.position, request.pickup.position);
    const pickup = visitWaypoint(previous, request.pickup, legSeconds);
    if (pickup.arrivalSeconds > maxPickupSeconds) continue;

    insertions.push(...listDropOffInsertions(search, pickup, pickupIndex));
  }
  return insertions;
}
