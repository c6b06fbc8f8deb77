import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import type { Database } from '../../database/schema.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import { listOnlineDrivers } from '../drivers/position-queries.ts';
import { planWaypoint } from '../rides/plan-waypoint.ts';
import { listCampusWaypoints, type StoredWaypoint } from '../rides/queries.ts';
import type { RideRequest, Vehicle } from './assignment.ts';
import type { PlanningContext } from './planning-context.ts';

// Travel times beyond the mapped roads are rough, so an idle car farther from them than this is not dispatched.
const MAX_SNAP_DISTANCE_METERS = 1000;

interface RequestedTrip extends Pick<BookingRow, 'id' | 'seatCount' | 'isShared' | 'scheduledFor'> {
  pickup: Coordinates;
  dropOff: Coordinates;
}

interface LocatedDriver extends Coordinates {
  driverId: string;
  seatCapacity: number;
}

export function createRideRequest(
  { router, now }: Pick<PlanningContext, 'router' | 'now'>,
  trip: RequestedTrip,
): RideRequest {
  const { id, seatCount, isShared, scheduledFor } = trip;
  const details = {
    bookingId: id,
    seatCount,
    isShared,
    scheduledFor,
    searchStartedAt: null,
    arrivedAt: null,
    addedDelaySeconds: 0,
  };
  return {
    pickup: planWaypoint({ ...details, kind: 'pickup', location: trip.pickup }, router, now),
    dropOff: planWaypoint({ ...details, kind: 'dropOff', location: trip.dropOff }, router, now),
  };
}

export function createVehicle(
  { router, now }: PlanningContext,
  driver: LocatedDriver,
  waypoints: StoredWaypoint[],
): Vehicle {
  return {
    driverId: driver.driverId,
    position: router.snapToRoad(driver),
    seatCapacity: driver.seatCapacity,
    waypoints: waypoints.map((waypoint) => planWaypoint(waypoint, router, now)),
  };
}

/** Lists the cars of the campus's online drivers, including those with an open offer. */
export async function listVehicles(database: Database, planning: PlanningContext): Promise<Vehicle[]> {
  const drivers = await listOnlineDrivers(database, planning.campus.id, planning.now);
  const waypoints = await listCampusWaypoints(database, planning.campus.id);
  const waypointsByDriverId = Map.groupBy(waypoints, (waypoint) => waypoint.driverId);
  return drivers
    .map((driver) => createVehicle(planning, driver, waypointsByDriverId.get(driver.driverId) ?? []))
    .filter(
      (vehicle) => vehicle.waypoints.length > 0 || vehicle.position.snapDistanceMeters <= MAX_SNAP_DISTANCE_METERS,
    );
}
