import type { TransactionContext } from '../../database/run-in-transaction.ts';
import { listDriverWaypoints, type StoredWaypoint } from './queries.ts';
import { saveWaypoints } from './save-waypoints.ts';

/** Removes the driver's waypoints that match `isRemoved`, if there are any. The caller holds the campus lock. */
export async function removeWaypoints(
  transaction: TransactionContext,
  driverId: string,
  isRemoved: (waypoint: StoredWaypoint) => boolean,
): Promise<void> {
  const waypoints = await listDriverWaypoints(transaction.database, driverId);
  const removedWaypoint = waypoints.find(isRemoved);
  if (!removedWaypoint) return;

  const remainingWaypoints = waypoints.filter((waypoint) => !isRemoved(waypoint));
  await saveWaypoints(transaction, removedWaypoint.rideId, remainingWaypoints);
}
