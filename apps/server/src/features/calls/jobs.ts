import { addMilliseconds, DAY_MS } from '@campus-ride/domain/time/durations';
import type { CoreContext } from '../../context.ts';
import { runInTransaction } from '../../database/run-in-transaction.ts';
import { defineScheduledWorker, defineWorker, HOURLY_CRON, type JobWorker } from '../../jobs/job-worker.ts';
import { endCalls } from '../call-records/end-calls.ts';
import { endUnansweredCallJob } from './job-definitions.ts';
import { recordMissedCall } from './missed-calls.ts';

export const CALL_RETENTION_MS = 7 * DAY_MS;

function endUnansweredCall(context: CoreContext, { callId }: { callId: string }): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    await recordMissedCall(transaction, callId);
    await endCalls(transaction, { id: callId }, 'noAnswer');
  });
}

async function deleteExpiredCalls({ database, clock }: CoreContext): Promise<void> {
  await database
    .deleteFrom('calls')
    .where('createdAt', '<=', addMilliseconds(clock.now(), -CALL_RETENTION_MS))
    .execute();
}

export const callWorkers: JobWorker[] = [
  defineWorker(endUnansweredCallJob, endUnansweredCall),
  defineScheduledWorker('delete-expired-calls', HOURLY_CRON, deleteExpiredCalls),
];
