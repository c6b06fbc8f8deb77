import { type JobWorker, defineScheduledWorker, HOURLY_CRON } from '../../jobs/job-worker.ts';
import { reconcileOpenDisputes } from './reconcile-charge-returns.ts';

export const chargebackWorkers: JobWorker[] = [
  defineScheduledWorker('reconcile-open-disputes', HOURLY_CRON, reconcileOpenDisputes),
];
