import { isOnCampus } from '@campus-ride/domain/campuses/is-on-campus';
import type { Boundary } from '@campus-ride/domain/campuses/schemas';
import { isAccurateFix } from '@campus-ride/domain/drivers/is-accurate-fix';
import { decodePolyline } from '@campus-ride/domain/geometry/polyline';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import type { RideCheckRow, RidePosition } from '../../database/tables/rides.ts';
import { getCampus } from '../campuses/get-campus.ts';
import { openRideCheck } from '../ride-checks/open-ride-check.ts';
import { listRideChecks } from '../ride-checks/queries.ts';
import { detectAnomalies, type Anomaly } from './detect-anomalies.ts';
import { listRideBookings, listWaypointLocations } from './queries.ts';
import type { RideSnapshot } from './ride-snapshot.ts';

/** Each anomaly is asked about once. A deviation is asked about even while a lesser check is open, since it is urgent. */
function isCoveredByCheck({ reason, startedAt }: Anomaly, check: RideCheckRow): boolean {
  const isConcurrent = check.createdAt >= startedAt;
  if (reason === 'deviation') return isConcurrent && check.reason === reason;

  // A delay accompanies a deviation, and persists while the car stands.
  return check.answeredAt === null || (isConcurrent && (check.reason === reason || reason === 'delay'));
}

/** The checks of a trip from off campus start when its car enters the campus. */
function listCheckedPositions(tripPositions: RidePosition[], booking: BookingRow, boundary: Boundary): RidePosition[] {
  if (isOnCampus(boundary, booking.pickup)) return tripPositions;

  const entryIndex = tripPositions.findIndex((position) => isAccurateFix(position) && isOnCampus(boundary, position));
  return entryIndex === -1 ? [] : tripPositions.slice(entryIndex);
}

async function listTripAnomalies(
  { database }: TransactionContext,
  snapshot: RideSnapshot,
  booking: BookingRow,
): Promise<Anomaly[]> {
  const { ride, router, nextWaypoint } = snapshot;
  const boardedAt = booking.pickedUpAt ?? ride.startedAt;
  const { boundary } = await getCampus(database, ride.campusId);
  const locations = await listWaypointLocations(database, ride.id, boardedAt);
  // A route from the car's own position would follow the car wherever it went.
  const legPaths = locations.map((location) => router.route(location, nextWaypoint.location)?.geometry ?? []);
  const tripPositions = snapshot.positions.filter(({ recordedAt }) => recordedAt >= boardedAt);

  return detectAnomalies({
    ...snapshot,
    positions: listCheckedPositions(tripPositions, booking, boundary),
    waypointPoints: locations.map((location) => router.snapToRoad(location)),
    routePaths: [decodePolyline(booking.routePolyline), ...legPaths],
    boundary,
  });
}

/** Opens a ride check for each booking aboard whose trip has a new anomaly. */
export async function checkTrips(transaction: TransactionContext, snapshot: RideSnapshot): Promise<void> {
  for (const booking of await listRideBookings(transaction.database, snapshot.ride.id, ['onTrip'])) {
    const anomalies = await listTripAnomalies(transaction, snapshot, booking);
    if (anomalies.length === 0) continue;

    const checks = await listRideChecks(transaction.database, booking.id);
    const newAnomaly = anomalies.find((anomaly) => !checks.some((check) => isCoveredByCheck(anomaly, check)));
    if (newAnomaly) await openRideCheck(transaction, booking, newAnomaly.reason);
  }
}
