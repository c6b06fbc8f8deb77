import { type JobWorker, defineScheduledWorker, HOURLY_CRON } from '../../jobs/job-worker.ts';
import { reconcileUnresolvedCharges } from './reconcile-charge-returns.ts';

export const chargebackWorkers: JobWorker[] = [
  defineScheduledWorker('reconcile-unresolved-charges', HOURLY_CRON, reconcileUnresolvedCharges),
];
