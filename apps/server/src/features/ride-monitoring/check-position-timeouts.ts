import { addMilliseconds, MINUTE_MS } from '@campus-ride/domain/time/durations';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import { lockCampus } from '../booking-records/lock-booking.ts';
import { findDriverPosition } from '../drivers/position-queries.ts';
import { notifyDriverOfPositionTimeout } from '../offers/notifications.ts';
import { rematchBookings } from '../offers/rematch-bookings.ts';
import { checkPositionTimeoutsJob } from '../rides/job-definitions.ts';
import { listDriverWaypoints, type StoredWaypoint } from '../rides/queries.ts';
import { countOccupiedSeats } from '../rides/ride-plan.ts';
import { alertOperator, OPERATOR_ALERT_TIMEOUT_MS } from './alert-operator.ts';

const APPROACHING_TIMEOUT_MS = 2 * MINUTE_MS;
const ARRIVED_TIMEOUT_MS = 15 * MINUTE_MS;

function getRematchTimeoutMs(pickup: StoredWaypoint): number {
  return pickup.arrivedAt ? ARRIVED_TIMEOUT_MS : APPROACHING_TIMEOUT_MS;
}

/** A new report restarts every timeout, so the next check is never further away than the shortest of them. */
function calculateNextCheckDelayMs(reportAgeMs: number): number {
  const remainingTimesMs = [APPROACHING_TIMEOUT_MS, OPERATOR_ALERT_TIMEOUT_MS, ARRIVED_TIMEOUT_MS]
    .map((timeoutMs) => timeoutMs - reportAgeMs)
    .filter((remainingMs) => remainingMs > 0);
  return Math.min(APPROACHING_TIMEOUT_MS, ...remainingTimesMs);
}

/** When a driver stops reporting positions, waiting riders are matched again. A trip in progress is only reported. */
export async function checkPositionTimeouts(transaction: TransactionContext, rideId: string): Promise<void> {
  const { database, now } = transaction;
  const rideQuery = database.selectFrom('rides').selectAll().where('id', '=', rideId).where('endedAt', 'is', null);
  const unlockedRide = await rideQuery.executeTakeFirst();
  if (!unlockedRide) return;

  await lockCampus(database, unlockedRide.campusId);
  const ride = await rideQuery.executeTakeFirst();
  if (!ride) return;

  const position = await findDriverPosition(database, ride.driverId);
  const reportedAt = position?.reportedAt ?? ride.startedAt;
  const reportAgeMs = now.getTime() - reportedAt.getTime();
  const waypoints = await listDriverWaypoints(database, ride.driverId);

  const timedOutPickups = waypoints.filter(
    (waypoint) => waypoint.kind === 'pickup' && reportAgeMs >= getRematchTimeoutMs(waypoint),
  );
  await rematchBookings(
    transaction,
    ride.driverId,
    timedOutPickups.map((pickup) => pickup.bookingId),
  );
  for (const pickup of timedOutPickups) await notifyDriverOfPositionTimeout(transaction, pickup);

  const isOperatorAlerted = ride.operatorAlertedAt !== null && ride.operatorAlertedAt > reportedAt;
  if (reportAgeMs >= OPERATOR_ALERT_TIMEOUT_MS && countOccupiedSeats(waypoints) > 0 && !isOperatorAlerted) {
    await alertOperator(transaction, ride, position);
  }

  const startAfter = addMilliseconds(now, calculateNextCheckDelayMs(reportAgeMs));
  await transaction.enqueueJob(checkPositionTimeoutsJob, { rideId }, { startAfter });
}
