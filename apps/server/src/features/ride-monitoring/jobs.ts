import { runInTransaction } from '../../database/run-in-transaction.ts';
import { defineWorker, type JobWorker } from '../../jobs/job-worker.ts';
import { checkPositionTimeoutsJob } from '../rides/job-definitions.ts';
import { checkPositionTimeouts } from './check-position-timeouts.ts';

export const rideMonitoringWorkers: JobWorker[] = [
  defineWorker(checkPositionTimeoutsJob, (context, { rideId }) =>
    runInTransaction(context, (transaction) => checkPositionTimeouts(transaction, rideId)),
  ),
];
