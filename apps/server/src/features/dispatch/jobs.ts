import { addMilliseconds, DAY_MS } from '@campus-ride/domain/time/durations';
import type { CoreContext } from '../../context.ts';
import { runInTransaction } from '../../database/run-in-transaction.ts';
import {
  defineScheduledWorker,
  defineWorker,
  EVERY_MINUTE_CRON,
  HOURLY_CRON,
  type JobWorker,
} from '../../jobs/job-worker.ts';
import { defineBookingWorker } from '../bookings/define-booking-worker.ts';
import { reassignDriverBookingsJob } from '../drivers/job-definitions.ts';
import { checkPositionTimeoutsJob } from '../rides/job-definitions.ts';
import { checkPositionTimeouts } from './check-position-timeouts.ts';
import { endDriverDuty } from './driver-duty.ts';
import { continueSearch, warnUnmatchedRider } from './driver-search.ts';
import { continueSearchJob, startScheduledSearchJob, warnUnmatchedRiderJob } from './job-definitions.ts';
import { handleScheduledSearchJob } from './start-scheduled-search.ts';
import { suggestWaitingStops } from './suggest-waiting-stops.ts';

const RETENTION_MS = DAY_MS;

/** The last position of a car with an active ride is kept, because the operator may need it to find the car. */
async function deleteExpiredRecords({ database, clock }: CoreContext): Promise<void> {
  const cutoff = addMilliseconds(clock.now(), -RETENTION_MS);
  const busyDriverIds = database.selectFrom('rides').select('driverId').where('endedAt', 'is', null);

  await database
    .deleteFrom('driverPositions')
    .where('reportedAt', '<', cutoff)
    .where('driverId', 'not in', busyDriverIds)
    .execute();
  await database.deleteFrom('offers').where('expiresAt', '<', cutoff).where('status', '!=', 'open').execute();
}

export const dispatchWorkers: JobWorker[] = [
  defineBookingWorker(startScheduledSearchJob, handleScheduledSearchJob),
  defineWorker(continueSearchJob, (context, { bookingId, attemptAt }) =>
    runInTransaction(context, (transaction) => continueSearch(transaction, bookingId, attemptAt)),
  ),
  defineBookingWorker(warnUnmatchedRiderJob, warnUnmatchedRider),
  defineWorker(checkPositionTimeoutsJob, (context, { rideId }) =>
    runInTransaction(context, (transaction) => checkPositionTimeouts(transaction, rideId)),
  ),
  defineWorker(reassignDriverBookingsJob, (context, { driverId }) =>
    runInTransaction(context, (transaction) => endDriverDuty(transaction, driverId)),
  ),
  defineScheduledWorker('suggest-waiting-stops', EVERY_MINUTE_CRON, suggestWaitingStops),
  defineScheduledWorker('delete-expired-dispatch-records', HOURLY_CRON, deleteExpiredRecords),
];
