import { addMilliseconds, DAY_MS } from '@campus-ride/domain/time/durations';
import type { CoreContext } from '../../context.ts';
import { defineScheduledWorker, HOURLY_CRON, type JobWorker } from '../../jobs/job-worker.ts';

const SOS_LOG_RETENTION_MS = 365 * DAY_MS;

async function deleteExpiredSosEvents({ database, clock }: CoreContext): Promise<void> {
  const cutoffTime = addMilliseconds(clock.now(), -SOS_LOG_RETENTION_MS);
  await database.deleteFrom('sosEvents').where('triggeredAt', '<=', cutoffTime).execute();
  await database.deleteFrom('smsMessages').where('purpose', '=', 'sos').where('createdAt', '<=', cutoffTime).execute();
}

export const sosWorkers: JobWorker[] = [
  defineScheduledWorker('delete-expired-sos-events', HOURLY_CRON, deleteExpiredSosEvents),
];
