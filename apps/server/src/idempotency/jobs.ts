import { REQUEST_OUTCOME_RETENTION_MS } from '@campus-ride/domain/idempotency/endpoints';
import { addMilliseconds } from '@campus-ride/domain/time/durations';
import type { AppContext } from '../context.ts';
import { defineScheduledWorker, HOURLY_CRON, type JobWorker } from '../jobs/job-worker.ts';

async function deleteExpiredOutcomes({ database, clock }: AppContext): Promise<void> {
  await database
    .deleteFrom('requestOutcomes')
    .where('createdAt', '<=', addMilliseconds(clock.now(), -REQUEST_OUTCOME_RETENTION_MS))
    .execute();
}

export const idempotencyWorkers: JobWorker[] = [
  defineScheduledWorker('delete-expired-request-outcomes', HOURLY_CRON, deleteExpiredOutcomes),
];
