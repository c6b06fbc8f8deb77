import { defineScheduledWorker, HOURLY_CRON, type JobWorker } from '../../jobs/job-worker.ts';
import { eraseInactiveAccountlessUsers } from './erase-accountless-users.ts';

export const staffBookingWorkers: JobWorker[] = [
  defineScheduledWorker('erase-inactive-accountless-users', HOURLY_CRON, eraseInactiveAccountlessUsers),
];
