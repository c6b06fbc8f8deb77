import { addMilliseconds, DAY_MS } from '@campus-ride/domain/time/durations';
import type { AppContext } from '../../context.ts';
import { defineScheduledWorker, defineWorker, HOURLY_CRON, type JobWorker } from '../../jobs/job-worker.ts';
import { sendFallbackSms } from './fallback-sms.ts';
import { checkPushReceiptJob, sendFallbackSmsJob, sendPushJob } from './job-definitions.ts';
import { checkPushReceipt, sendPush } from './send-push.ts';

export const NOTIFICATION_RETENTION_MS = 90 * DAY_MS;

async function deleteExpiredNotifications({ database, clock }: AppContext): Promise<void> {
  await database
    .deleteFrom('notifications')
    .where('createdAt', '<=', addMilliseconds(clock.now(), -NOTIFICATION_RETENTION_MS))
    .execute();
}

export const notificationWorkers: JobWorker[] = [
  defineWorker(sendPushJob, sendPush),
  defineWorker(checkPushReceiptJob, checkPushReceipt),
  defineWorker(sendFallbackSmsJob, sendFallbackSms),
  defineScheduledWorker('delete-expired-notifications', HOURLY_CRON, deleteExpiredNotifications),
];
