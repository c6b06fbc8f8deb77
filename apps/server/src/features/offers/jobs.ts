import { DRIVER_RATE_DAY_COUNT } from '@campus-ride/domain/console/drivers';
import { addMilliseconds, DAY_MS } from '@campus-ride/domain/time/durations';
import type { CoreContext } from '../../context.ts';
import { runInTransaction } from '../../database/run-in-transaction.ts';
import { defineScheduledWorker, defineWorker, HOURLY_CRON, type JobWorker } from '../../jobs/job-worker.ts';
import { defineBookingWorker } from '../booking-records/define-booking-worker.ts';
import { deleteExpiredDriverPositions } from '../drivers/delete-expired-positions.ts';
import { continueSearch, warnUnmatchedRider } from './driver-search.ts';
import { continueSearchJob, rankWaitingBookingsJob, warnUnmatchedRiderJob } from './job-definitions.ts';
import { rankWaitingBookings } from './offer-bookings.ts';

/** A driver's acceptance rate is counted from their stored offers. */
export const OFFER_RETENTION_MS = DRIVER_RATE_DAY_COUNT * DAY_MS;

async function deleteExpiredOffers({ database, clock }: CoreContext): Promise<void> {
  const cutoff = addMilliseconds(clock.now(), -OFFER_RETENTION_MS);
  await database.deleteFrom('offers').where('expiresAt', '<', cutoff).where('status', '!=', 'open').execute();
}

export const offerWorkers: JobWorker[] = [
  defineWorker(continueSearchJob, (context, { bookingId, attemptAt }) =>
    runInTransaction(context, (transaction) => continueSearch(transaction, bookingId, attemptAt)),
  ),
  defineWorker(rankWaitingBookingsJob, (context, { campusId }) => rankWaitingBookings(context, campusId)),
  defineBookingWorker(warnUnmatchedRiderJob, warnUnmatchedRider),
  defineScheduledWorker('delete-expired-dispatch-records', HOURLY_CRON, async (context) => {
    await deleteExpiredDriverPositions(context);
    await deleteExpiredOffers(context);
  }),
];
