import { runInTransaction } from '../../database/run-in-transaction.ts';
import { defineWorker, type JobWorker } from '../../jobs/job-worker.ts';
import { escalateRideCheck } from './escalate-ride-check.ts';
import { escalateRideCheckJob } from './job-definitions.ts';

export const rideCheckWorkers: JobWorker[] = [
  defineWorker(escalateRideCheckJob, (context, reference) =>
    runInTransaction(context, (transaction) => escalateRideCheck(transaction, reference)),
  ),
];
