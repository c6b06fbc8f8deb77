import { runInTransaction } from '../../database/run-in-transaction.ts';
import { defineWorker, type JobWorker } from '../../jobs/job-worker.ts';
import { reassignDriverBookingsJob } from '../drivers/job-definitions.ts';
import { endDriverDuty } from './driver-duty.ts';

export const driverActionWorkers: JobWorker[] = [
  defineWorker(reassignDriverBookingsJob, (context, { driverId }) =>
    runInTransaction(context, (transaction) => endDriverDuty(transaction, driverId)),
  ),
];
