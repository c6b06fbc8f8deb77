import {
  APPROACHING_TIMEOUT_MS,
  ARRIVED_TIMEOUT_MS,
  getRematchTimeoutMs,
} from '@campus-ride/domain/drivers/position-timeouts';
import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { RideRow } from '../../database/tables/rides.ts';
import { listPayerIds } from '../booking-records/queries.ts';
import { openIncident } from '../incident-records/open-incident.ts';
import { rematchBookings } from '../offers/rematch-bookings.ts';
import { notifyDriverOfRemoval } from '../rides/booking-removals.ts';
import { listRideBookings } from './queries.ts';

const INCIDENT_TIMEOUT_MS = 10 * MINUTE_MS;

/** A new report restarts every timeout, so the result is never longer than the shortest of them. */
export function calculateNextTimeoutDelayMs(reportAgeMs: number): number {
  const remainingTimesMs = [APPROACHING_TIMEOUT_MS, INCIDENT_TIMEOUT_MS, ARRIVED_TIMEOUT_MS]
    .map((timeoutMs) => timeoutMs - reportAgeMs)
    .filter((remainingMs) => remainingMs > 0);
  return Math.min(APPROACHING_TIMEOUT_MS, ...remainingTimesMs);
}

async function rematchTimedOutPickups(
  transaction: TransactionContext,
  ride: RideRow,
  reportAgeMs: number,
): Promise<void> {
  const waitingBookings = await listRideBookings(transaction.database, ride.id, ['matched', 'driverArriving']);
  const bookings = waitingBookings.filter((booking) => reportAgeMs >= getRematchTimeoutMs(booking));

  await rematchBookings(
    transaction,
    ride.driverId,
    bookings.map(({ id }) => id),
  );
  for (const booking of bookings) await notifyDriverOfRemoval(transaction, ride.driverId, booking, 'positionTimeout');
}

/** Does nothing if the car is empty. */
async function openPositionGapIncident(
  transaction: TransactionContext,
  ride: RideRow,
  reportedAt: Date,
): Promise<void> {
  const { database, now } = transaction;
  const [booking, ...otherBookings] = await listRideBookings(database, ride.id, ['onTrip']);
  if (!booking) return;

  const userIds = [];
  for (const { id } of otherBookings) userIds.push(...(await listPayerIds(database, id)));
  await openIncident(transaction, {
    kind: 'positionGap',
    sourceId: `${ride.id}:${reportedAt.toISOString()}`,
    campusId: ride.campusId,
    bookingId: booking.id,
    userIds,
    summary: `No position from the car for ${INCIDENT_TIMEOUT_MS / MINUTE_MS} minutes with a rider aboard.`,
  });
  await database.updateTable('rides').set({ operatorAlertedAt: now }).where('id', '=', ride.id).execute();
}

/** When a driver stops reporting positions, waiting riders are matched again. A trip in progress is only reported. */
export async function checkPositionTimeouts(
  transaction: TransactionContext,
  ride: RideRow,
  reportedAt: Date,
): Promise<void> {
  const reportAgeMs = transaction.now.getTime() - reportedAt.getTime();
  await rematchTimedOutPickups(transaction, ride, reportAgeMs);

  const isOperatorAlerted = ride.operatorAlertedAt !== null && ride.operatorAlertedAt > reportedAt;
  if (reportAgeMs >= INCIDENT_TIMEOUT_MS && !isOperatorAlerted) {
    await openPositionGapIncident(transaction, ride, reportedAt);
  }
}
