import { addMilliseconds, DAY_MS } from '@campus-ride/domain/time/durations';
import type { AppContext } from '../../context.ts';
import { defineScheduledWorker, defineWorker, HOURLY_CRON, type JobWorker } from '../../jobs/job-worker.ts';
import { markSmsFailedJob, sendSmsJob, sendSosSmsJob } from './job-definitions.ts';
import { recordDeliveryReport } from './record-delivery-report.ts';
import { sendQueuedSms } from './send-queued-sms.ts';

const MESSAGE_RETENTION_MS = 30 * DAY_MS;

/** The status of an SOS message is part of the SOS log, and is deleted with it. */
async function deleteExpiredMessages({ database, clock }: AppContext): Promise<void> {
  await database
    .deleteFrom('smsMessages')
    .where('purpose', '!=', 'sos')
    .where('createdAt', '<=', addMilliseconds(clock.now(), -MESSAGE_RETENTION_MS))
    .execute();
}

export const smsWorkers: JobWorker[] = [
  defineWorker(markSmsFailedJob, (context, { messageId }) =>
    recordDeliveryReport(context, { messageId, status: 'failed' }),
  ),
  defineWorker(sendSosSmsJob, sendQueuedSms),
  defineWorker(sendSmsJob, sendQueuedSms),
  defineScheduledWorker('delete-expired-sms-messages', HOURLY_CRON, deleteExpiredMessages),
];
