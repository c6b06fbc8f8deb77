import type { AppContext } from '../context.ts';
import { defineScheduledWorker, HOURLY_CRON, type JobWorker } from '../jobs/job-worker.ts';

async function deleteExpiredCounters({ database, clock }: AppContext): Promise<void> {
  await database.deleteFrom('rateLimitCounters').where('expiresAt', '<=', clock.now()).execute();
}

export const rateLimitWorkers: JobWorker[] = [
  defineScheduledWorker('delete-expired-rate-limit-counters', HOURLY_CRON, deleteExpiredCounters),
];
