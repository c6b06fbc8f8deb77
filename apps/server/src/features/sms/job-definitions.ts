import { idSchema } from '@campus-ride/domain/api/endpoint';
import { z } from 'zod';
import type { SmsPurpose } from '../../database/tables/sms.ts';
import { defineJob } from '../../jobs/job-definition.ts';

const RETRY_LIMIT = 3;

const payloadSchema = z.object({ messageId: idSchema });

export const markSmsFailedJob = defineJob({ name: 'mark-sms-failed', payloadSchema, isUrgent: true });

/** Enqueued when an SMS to a guest is delivered or fails. */
export const applyGuestSmsReportJob = defineJob({ name: 'apply-guest-sms-report', payloadSchema });

export const sendSmsJob = defineJob({
  name: 'send-sms',
  payloadSchema,
  deadLetterJob: markSmsFailedJob,
  retryOptions: { retryLimit: RETRY_LIMIT, retryDelay: 15 },
});

/**
 * A separate queue, so that no backlog of other messages delays an SOS. Its handler schedules the retries after a
 * refusal, so `retryOptions` apply only to an attempt that was interrupted.
 */
export const sendUrgentSmsJob = defineJob({
  name: 'send-sos-sms',
  payloadSchema,
  isUrgent: true,
  deadLetterJob: markSmsFailedJob,
  retryOptions: { retryLimit: RETRY_LIMIT, retryDelay: 3 },
});

export const URGENT_PURPOSES: SmsPurpose[] = ['sos', 'operatorAlert'];

export function selectSendJob(purpose: SmsPurpose): typeof sendSmsJob {
  return URGENT_PURPOSES.includes(purpose) ? sendUrgentSmsJob : sendSmsJob;
}
