import { INCIDENT_RETENTION_MS } from '@campus-ride/domain/incidents/incident-retention';
import { addMilliseconds, DAY_MS } from '@campus-ride/domain/time/durations';
import type { AppContext } from '../../context.ts';
import { selectSosPool } from '../../database/select-sos-pool.ts';
import { defineScheduledWorker, defineWorker, HOURLY_CRON, type JobWorker } from '../../jobs/job-worker.ts';
import { markSmsFailedJob, sendSmsJob, sendUrgentSmsJob, URGENT_PURPOSES } from './job-definitions.ts';
import { recordDeliveryReport } from './record-delivery-report.ts';
import { sendQueuedSms } from './send-queued-sms.ts';
import { sendUrgentSms } from './send-urgent-sms.ts';

export const SMS_RETENTION_MS = 30 * DAY_MS;

/** The status of an urgent message is part of its incident, and is kept as long. */
async function deleteExpiredMessages({ database, clock }: AppContext): Promise<void> {
  const now = clock.now();
  await database
    .deleteFrom('smsMessages')
    .where('createdAt', '<=', addMilliseconds(now, -SMS_RETENTION_MS))
    .where((builder) =>
      builder('purpose', 'not in', URGENT_PURPOSES).or('createdAt', '<=', addMilliseconds(now, -INCIDENT_RETENTION_MS)),
    )
    .execute();
  await database
    .deleteFrom('smsGatewayMessages')
    .where('createdAt', '<=', addMilliseconds(now, -SMS_RETENTION_MS))
    .execute();
}

export const smsWorkers: JobWorker[] = [
  defineWorker(markSmsFailedJob, (context, { messageId }) =>
    recordDeliveryReport(context, { messageId, status: 'failed' }),
  ),
  defineWorker(sendUrgentSmsJob, (context, payload) => sendUrgentSms(selectSosPool(context), payload)),
  defineWorker(sendSmsJob, sendQueuedSms),
  defineScheduledWorker('delete-expired-sms-messages', HOURLY_CRON, deleteExpiredMessages),
];
