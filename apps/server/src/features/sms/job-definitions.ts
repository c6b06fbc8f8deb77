import { idSchema } from '@campus-ride/domain/api/endpoint';
import { z } from 'zod';
import { defineJob } from '../../jobs/job-definition.ts';

const RETRY_LIMIT = 3;

const payloadSchema = z.object({ messageId: idSchema });

export const markSmsFailedJob = defineJob({ name: 'mark-sms-failed', payloadSchema, isUrgent: true });

export const sendSmsJob = defineJob({
  name: 'send-sms',
  payloadSchema,
  deadLetterJob: markSmsFailedJob,
  retryOptions: { retryLimit: RETRY_LIMIT, retryDelay: 15 },
});

/** A separate queue, so that no backlog of other messages delays an SOS. */
export const sendSosSmsJob = defineJob({
  name: 'send-sos-sms',
  payloadSchema,
  isUrgent: true,
  deadLetterJob: markSmsFailedJob,
  retryOptions: { retryLimit: RETRY_LIMIT, retryDelay: 3 },
});
