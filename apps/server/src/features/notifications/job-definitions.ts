import { idSchema } from '@campus-ride/domain/api/endpoint';
import { notificationChannelSchema, notificationTargetSchema } from '@campus-ride/domain/notifications/schemas';
import { z } from 'zod';
import { defineJob } from '../../jobs/job-definition.ts';

const sendPushPayloadSchema = z.object({
  pushTokenId: idSchema,
  title: z.string(),
  body: z.string(),
  target: notificationTargetSchema,
  channel: notificationChannelSchema,
  expiresAt: z.coerce.date(),
});
export type SendPushPayload = z.infer<typeof sendPushPayloadSchema>;

export const sendPushJob = defineJob({
  name: 'send-push',
  payloadSchema: sendPushPayloadSchema,
  retryOptions: { retryLimit: 3, retryDelay: 5 },
});

export const checkPushReceiptJob = defineJob({
  name: 'check-push-receipt',
  payloadSchema: z.object({ pushTokenId: idSchema, receiptId: z.string() }),
  retryOptions: { retryLimit: 2, retryDelay: 900 },
});

const sendFallbackSmsPayloadSchema = z.object({ notificationId: idSchema, smsText: z.string().optional() });
export type SendFallbackSmsPayload = z.infer<typeof sendFallbackSmsPayloadSchema>;

export const sendFallbackSmsJob = defineJob({
  name: 'send-fallback-sms',
  payloadSchema: sendFallbackSmsPayloadSchema,
});
