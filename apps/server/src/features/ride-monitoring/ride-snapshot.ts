import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { addMilliseconds, HOUR_MS } from '@campus-ride/domain/time/durations';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { RidePosition, RideRow } from '../../database/tables/rides.ts';
import { getCurrentRouter } from '../rides/get-current-router.ts';
import { listRidePositions } from '../rides/position-history.ts';
import { listDriverWaypoints, type StoredWaypoint } from '../rides/queries.ts';
import type { Router } from '../routing/router.ts';

// Bounds the routing that one check does under the campus lock.
const HISTORY_WINDOW_MS = HOUR_MS;

export interface RideSnapshot {
  ride: RideRow;
  router: Router;
  waypoints: StoredWaypoint[];
  nextWaypoint: StoredWaypoint;
  /** When `nextWaypoint` became the next one. */
  legStartedAt: Date;
  /** Oldest first, outliers included. */
  positions: RidePosition[];
  getSecondsToNextWaypoint: (position: Coordinates) => number;
}

export async function getRideSnapshot(transaction: TransactionContext, ride: RideRow): Promise<RideSnapshot> {
  const { database, now } = transaction;
  const waypoints = await listDriverWaypoints(database, ride.driverId);
  const [nextWaypoint] = waypoints;
  if (!nextWaypoint) throw new Error(`active ride ${ride.id} has no waypoints`);

  const router = await getCurrentRouter(transaction, ride.campusId);
  const destination = router.snapToRoad(nextWaypoint.location);
  const positions = await listRidePositions(database, ride.id, addMilliseconds(now, -HISTORY_WINDOW_MS));
  return {
    ride,
    router,
    waypoints,
    nextWaypoint,
    // Null for a leg that began before position histories were kept.
    legStartedAt: ride.legStartedAt ?? positions[0]?.recordedAt ?? now,
    positions,
    getSecondsToNextWaypoint: (position) => router.getDurationSeconds(router.snapToRoad(position), destination),
  };
}
