import { addMilliseconds, DAY_MS } from '@campus-ride/domain/time/durations';
import type { CoreContext } from '../../context.ts';
import { runInTransaction } from '../../database/run-in-transaction.ts';
import { defineScheduledWorker, defineWorker, HOURLY_CRON, type JobWorker } from '../../jobs/job-worker.ts';
import { defineBookingWorker } from '../booking-records/define-booking-worker.ts';
import { continueSearch, warnUnmatchedRider } from './driver-search.ts';
import { continueSearchJob, rankWaitingBookingsJob, warnUnmatchedRiderJob } from './job-definitions.ts';
import { rankWaitingBookings } from './offer-bookings.ts';

export const DISPATCH_RETENTION_MS = DAY_MS;

/** The last position of a car with an active ride is kept, because the operator may need it to find the car. */
async function deleteExpiredRecords({ database, clock }: CoreContext): Promise<void> {
  const cutoff = addMilliseconds(clock.now(), -DISPATCH_RETENTION_MS);
  const busyDriverIds = database.selectFrom('rides').select('driverId').where('endedAt', 'is', null);

  await database
    .deleteFrom('driverPositions')
    .where('reportedAt', '<', cutoff)
    .where('driverId', 'not in', busyDriverIds)
    .execute();
  await database.deleteFrom('offers').where('expiresAt', '<', cutoff).where('status', '!=', 'open').execute();
}

export const offerWorkers: JobWorker[] = [
  defineWorker(continueSearchJob, (context, { bookingId, attemptAt }) =>
    runInTransaction(context, (transaction) => continueSearch(transaction, bookingId, attemptAt)),
  ),
  defineWorker(rankWaitingBookingsJob, (context, { campusId }) => rankWaitingBookings(context, campusId)),
  defineBookingWorker(warnUnmatchedRiderJob, warnUnmatchedRider),
  defineScheduledWorker('delete-expired-dispatch-records', HOURLY_CRON, deleteExpiredRecords),
];
