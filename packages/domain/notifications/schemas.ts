import { z } from 'zod';
import { idSchema, timestampSchema } from '../api/endpoint.ts';
import { createOpenEnumSchema } from '../api/open-enum.ts';

const MAX_PUSH_TOKEN_LENGTH = 200;

const notificationKindSchema = z.enum([
  'driverAssigned',
  'driverArriving',
  'driverArrived',
  'driverDelayed',
  'rideCheck',
  'rematching',
  'noDriverWarning',
  'noDriver',
  'noShow',
  'offDuty',
  'bookingReminder',
  'bookingCancelled',
  'routineBooked',
  'routineSkipped',
  'routinePaused',
  'missedCall',
  'message',
  'incidentUpdate',
  'groupInvite',
  'groupUpdate',
  'requote',
  'paymentFailed',
  'cashExpected',
  'cashFallback',
  'walletUpdate',
  'guestSmsRefused',
]);
export type NotificationKind = z.infer<typeof notificationKindSchema>;

/** A notification of these kinds is also sent by SMS, unless the rider app acknowledges it. */
export const TIME_CRITICAL_KINDS: NotificationKind[] = [
  'driverArriving',
  'driverArrived',
  'noShow',
  'noDriver',
  'requote',
  'rideCheck',
];

export function isTimeCritical(kind: string): boolean {
  return TIME_CRITICAL_KINDS.some((criticalKind) => criticalKind === kind);
}

/** `id` is a booking id. */
export const messagesTargetSchema = z.object({ type: z.literal(['messages', 'driverMessages']), id: idSchema });
export type MessagesTarget = z.infer<typeof messagesTargetSchema>;

/** What a tap opens. It is also the `data` of a push. */
export const notificationTargetSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('booking'), id: idSchema }),
  z.object({ type: z.literal('groupInvite'), id: idSchema }),
  z.object({ type: z.literal('routines') }),
  z.object({ type: z.literal('safety') }),
  z.object({ type: z.literal('wallet') }),
  z.object({ type: z.literal('home') }),
  z.object({ type: z.literal('drive') }),
  z.object({ type: z.literal('debts') }),
  z.object({ type: z.literal('driverBalance') }),
  z.object({ type: z.literal(['report', 'driverReport']), id: idSchema }),
  messagesTargetSchema,
]);
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

export const notificationSchema = z.object({
  id: idSchema,
  kind: createOpenEnumSchema(notificationKindSchema),
  title: z.string(),
  body: z.string(),
  /** `unknown` stands for a target that a newer server has added. */
  target: notificationTargetSchema.or(z.object({ type: z.literal('unknown') })).catch({ type: 'unknown' }),
  isRead: z.boolean(),
  createdAt: timestampSchema,
});
export type Notification = z.infer<typeof notificationSchema>;
export type NotificationText = Pick<Notification, 'title' | 'body'>;

/** The apps create these Android channels, and each push names one. */
export const notificationChannelSchema = z.enum(['updates', 'offers', 'calls']);
export type NotificationChannel = z.infer<typeof notificationChannelSchema>;

export const pushRegistrationSchema = z.object({
  app: z.enum(['rider', 'driver']),
  token: z
    .string()
    .max(MAX_PUSH_TOKEN_LENGTH)
    .regex(/^Expo(nent)?PushToken\[[\x21-\x7e]+\]$/),
});
export type PushRegistration = z.infer<typeof pushRegistrationSchema>;
