import { MESSAGE_RETENTION_DAYS } from '@campus-ride/domain/messages/schemas';
import { addMilliseconds, DAY_MS } from '@campus-ride/domain/time/durations';
import type { CoreContext } from '../../context.ts';
import { defineScheduledWorker, HOURLY_CRON, type JobWorker } from '../../jobs/job-worker.ts';

/** An incident keeps its own copy of its booking's messages. */
async function deleteExpiredMessages({ database, clock }: CoreContext): Promise<void> {
  const cutoff = addMilliseconds(clock.now(), -MESSAGE_RETENTION_DAYS * DAY_MS);
  await database.deleteFrom('bookingMessages').where('writtenAt', '<=', cutoff).execute();
}

export const messageWorkers: JobWorker[] = [
  defineScheduledWorker('delete-expired-messages', HOURLY_CRON, deleteExpiredMessages),
];
