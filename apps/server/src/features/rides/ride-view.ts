import { ApiError } from '@campus-ride/domain/api/api-error';
import type { CarPosition } from '@campus-ride/domain/drivers/schemas';
import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { encodePolyline } from '@campus-ride/domain/geometry/polyline';
import type { RideView } from '@campus-ride/domain/rides/schemas';
import type { CoreContext } from '../../context.ts';
import type { Database } from '../../database/schema.ts';
import { getRoutingTime } from '../booking-records/booking-times.ts';
import { buildCarPosition } from '../drivers/position-queries.ts';
import { isUnmapped } from '../routing/add-unmapped-legs.ts';
import type { Router } from '../routing/router.ts';
import { planWaypoint } from './plan-waypoint.ts';
import { listDriverWaypoints, type StoredWaypoint } from './queries.ts';
import { calculateSchedule, isSharingCar } from './ride-plan.ts';

/** What one booking's view of a ride is calculated from. It holds other riders' data and never leaves the server. */
export interface RideViewSource {
  rideId: string;
  bookingId: string;
  driverId: string;
  version: number;
  position: CarPosition;
  isSharing: boolean;
  precedingWaypoints: StoredWaypoint[];
  /** The booking's next waypoint. */
  target: StoredWaypoint;
  router: Router;
}

export interface RideViewer {
  userId: string;
  rideId: string;
  bookingId: string | undefined;
}

/** Without `bookingId`, the user's own booking is preferred to a guest's. */
export async function getViewerBookingId(database: Database, viewer: RideViewer): Promise<string> {
  const bookings = await database
    .selectFrom('bookings')
    .innerJoin('bookingCharges', 'bookingCharges.bookingId', 'bookings.id')
    .select('bookings.id')
    .where('rideId', '=', viewer.rideId)
    .where('userId', '=', viewer.userId)
    .where('closedAt', 'is', null)
    .orderBy('guestName', (order) => order.asc().nullsFirst())
    .execute();

  const booking = viewer.bookingId ? bookings.find(({ id }) => id === viewer.bookingId) : bookings[0];
  if (!booking) throw new ApiError('NOT_FOUND', `user ${viewer.userId} has no open booking in ride ${viewer.rideId}`);
  return booking.id;
}

/** Returns null once the booking has left the ride. */
export async function findRideViewSource(
  context: CoreContext,
  rideId: string,
  bookingId: string,
): Promise<RideViewSource | null> {
  const { database, routerProvider, clock } = context;
  const ride = await database
    .selectFrom('rides')
    .innerJoin('driverPositions', 'driverPositions.driverId', 'rides.driverId')
    .innerJoin('campuses', 'campuses.id', 'rides.campusId')
    .selectAll('driverPositions')
    .select(['rides.version', 'campusId', 'campuses.version as campusVersion'])
    .where('rides.id', '=', rideId)
    .executeTakeFirst();
  if (!ride) return null;

  const waypoints = await listDriverWaypoints(database, ride.driverId);
  const target = waypoints.find((waypoint) => waypoint.bookingId === bookingId);
  if (!target) return null;

  return {
    rideId,
    bookingId,
    driverId: ride.driverId,
    version: ride.version,
    position: buildCarPosition(ride),
    isSharing: isSharingCar(waypoints, bookingId),
    precedingWaypoints: waypoints.slice(0, waypoints.indexOf(target)),
    target,
    router: await routerProvider.getRouter(
      { id: ride.campusId, version: ride.campusVersion },
      getRoutingTime(target, clock.now()),
    ),
  };
}

export async function getRideViewSource(
  context: CoreContext,
  rideId: string,
  bookingId: string,
): Promise<RideViewSource> {
  const source = await findRideViewSource(context, rideId, bookingId);
  if (!source) throw new ApiError('NOT_FOUND', `booking ${bookingId} has left ride ${rideId}`);
  return source;
}

/** Returns null if there is no route, or if part of it is beyond the mapped roads. */
export function calculateEtaSeconds(source: RideViewSource, now: Date): number | null {
  const { router, position, precedingWaypoints, target } = source;
  // The ETA is the car's arrival, which may be before the booked time.
  const waypoints = [...precedingWaypoints, { ...target, scheduledFor: null }].map((waypoint) =>
    planWaypoint(waypoint, router, now),
  );
  const carPosition = router.snapToRoad(position);
  if (isUnmapped(carPosition) || waypoints.some((waypoint) => isUnmapped(waypoint.position))) return null;

  const etaSeconds = calculateSchedule(router, carPosition, waypoints).at(-1) ?? Infinity;
  return Number.isFinite(etaSeconds) ? Math.round(etaSeconds) : null;
}

/** Other riders' pins are omitted, because a path that turns around at a pin reveals it. */
export function calculateVisiblePath({ router, position, precedingWaypoints, target }: RideViewSource): Coordinates[] {
  const precedingStops = precedingWaypoints.map(({ location }) => location).filter(({ kind }) => kind === 'stop');
  const destinations = [...precedingStops, target.location];
  return destinations.flatMap(
    (destination, index) => router.route(destinations[index - 1] ?? position, destination)?.geometry ?? [],
  );
}

export function buildRideView(source: RideViewSource, now: Date): RideView {
  const precedingPickupCount = source.precedingWaypoints.filter((waypoint) => waypoint.kind === 'pickup').length;
  return {
    id: source.rideId,
    bookingId: source.bookingId,
    version: source.version,
    isSharing: source.isSharing,
    precedingPickupCount,
    precedingDropOffCount: source.precedingWaypoints.length - precedingPickupCount,
    position: source.position,
    etaSeconds: calculateEtaSeconds(source, now),
    routePolyline: encodePolyline(calculateVisiblePath(source)),
  };
}
