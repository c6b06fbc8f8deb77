import { MINUTE_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import type { CoreContext } from '../../context.ts';
import { runInTransaction, type TransactionContext } from '../../database/run-in-transaction.ts';
import type { RideRow } from '../../database/tables/rides.ts';
import { findDriverPosition } from '../drivers/position-queries.ts';
import { scheduleRideMonitoring } from '../rides/schedule-ride-monitoring.ts';
import { checkPickupProgress } from './check-pickup-progress.ts';
import { calculateNextTimeoutDelayMs, checkPositionTimeouts } from './check-position-timeouts.ts';
import { checkTrips } from './check-trips.ts';
import { lockActiveRide } from './queries.ts';
import { getRideSnapshot } from './ride-snapshot.ts';

const CHECK_INTERVAL_MS = 30 * SECOND_MS;
/** An older report does not show how the car is moving now. */
const MAX_REPORT_AGE_MS = MINUTE_MS;
/** Drivers cannot report while the server or its database is down, so nobody times out this soon after an outage. */
const OUTAGE_GRACE_MS = 2 * MINUTE_MS;
/** A job that starts later than this after `dueAt` was delayed by an outage. */
const MAX_JOB_LATENCY_MS = 30 * SECOND_MS;

/** Returns the delay until the next check. */
async function checkRide(transaction: TransactionContext, ride: RideRow, outageEndedAt: Date): Promise<number> {
  const { database, now } = transaction;
  const reportedAt = (await findDriverPosition(database, ride.driverId))?.reportedAt ?? ride.startedAt;
  const reportAgeMs = now.getTime() - reportedAt.getTime();

  if (reportAgeMs < MAX_REPORT_AGE_MS) {
    const snapshot = await getRideSnapshot(transaction, ride);
    await checkTrips(transaction, snapshot);
    await checkPickupProgress(transaction, snapshot);
    return CHECK_INTERVAL_MS;
  }

  const remainingGraceMs = outageEndedAt.getTime() + OUTAGE_GRACE_MS - now.getTime();
  if (remainingGraceMs > 0) return remainingGraceMs;

  await checkPositionTimeouts(transaction, ride, reportedAt);
  return calculateNextTimeoutDelayMs(reportAgeMs);
}

/** Checks the car's positions, and schedules the next check, for as long as the ride is active. */
export function monitorRide(context: CoreContext, { rideId, dueAt }: { rideId: string; dueAt?: Date }): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const ride = await lockActiveRide(transaction.database, rideId);
    if (!ride) return;

    const { now } = transaction;
    const isOverdue = dueAt !== undefined && now.getTime() - dueAt.getTime() > MAX_JOB_LATENCY_MS;
    const delayMs = await checkRide(transaction, ride, isOverdue ? now : context.startedAt);
    await scheduleRideMonitoring(transaction, rideId, delayMs);
  });
}
