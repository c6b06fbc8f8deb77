import { runInTransaction } from '../../database/run-in-transaction.ts';
import {
  defineScheduledWorker,
  defineWorker,
  EVERY_MINUTE_CRON,
  HOURLY_CRON,
  type JobWorker,
} from '../../jobs/job-worker.ts';
import { reassignDriverBookingsJob } from '../drivers/job-definitions.ts';
import { checkPositionTimeoutsJob } from '../rides/job-definitions.ts';
import { checkPositionTimeouts } from './check-position-timeouts.ts';
import { deleteExpiredRecords } from './delete-expired-records.ts';
import { endDriverDuty } from './driver-duty.ts';
import { continueSearch, warnUnmatchedRider } from './driver-search.ts';
import { continueSearchJob, dispatchScheduledBookingJob, warnUnmatchedRiderJob } from './job-definitions.ts';
import { requestDispatch } from './request-dispatch.ts';
import { suggestWaitingStops } from './suggest-waiting-stops.ts';

export const dispatchWorkers: JobWorker[] = [
  defineWorker(dispatchScheduledBookingJob, (context, { bookingId }) =>
    runInTransaction(context, (transaction) => requestDispatch(transaction, bookingId)),
  ),
  defineWorker(continueSearchJob, (context, { bookingId }) =>
    runInTransaction(context, (transaction) => continueSearch(transaction, bookingId)),
  ),
  defineWorker(warnUnmatchedRiderJob, (context, { bookingId }) =>
    runInTransaction(context, (transaction) => warnUnmatchedRider(transaction, bookingId)),
  ),
  defineWorker(checkPositionTimeoutsJob, (context, { rideId }) =>
    runInTransaction(context, (transaction) => checkPositionTimeouts(transaction, rideId)),
  ),
  defineWorker(reassignDriverBookingsJob, (context, { driverId }) =>
    runInTransaction(context, (transaction) => endDriverDuty(transaction, driverId)),
  ),
  defineScheduledWorker('suggest-waiting-stops', EVERY_MINUTE_CRON, suggestWaitingStops),
  defineScheduledWorker('delete-expired-dispatch-records', HOURLY_CRON, deleteExpiredRecords),
];
