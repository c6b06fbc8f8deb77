import { defineScheduledWorker, EVERY_MINUTE_CRON, type JobWorker } from '../../jobs/job-worker.ts';
import { suggestWaitingStops } from './suggest-waiting-stops.ts';

export const rankingWorkers: JobWorker[] = [
  defineScheduledWorker('suggest-waiting-stops', EVERY_MINUTE_CRON, suggestWaitingStops),
];
