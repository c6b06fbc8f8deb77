import { defineScheduledWorker, EVERY_MINUTE_CRON, type JobWorker } from '../../jobs/job-worker.ts';
import { reconcilePayments } from './reconcile-payments.ts';

export const paymentWorkers: JobWorker[] = [
  defineScheduledWorker('reconcile-payments', EVERY_MINUTE_CRON, reconcilePayments),
];
