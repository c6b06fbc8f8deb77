import { runInTransaction } from '../../database/run-in-transaction.ts';
import { defineWorker, type JobWorker } from '../../jobs/job-worker.ts';
import { publishDriverStateJob } from './job-definitions.ts';
import { markDriverChanged } from './mark-driver-changed.ts';

export const driverWorkers: JobWorker[] = [
  defineWorker(publishDriverStateJob, (context, { driverId }) =>
    runInTransaction(context, (transaction) => markDriverChanged(transaction, driverId)),
  ),
];
