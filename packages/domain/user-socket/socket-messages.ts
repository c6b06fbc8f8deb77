import { z } from 'zod';
import { idSchema } from '../api/endpoint.ts';
import { callClientMessageSchema, callServerMessageSchema } from '../calls/socket-messages.ts';
import { driverStateSchema } from '../dispatch/driver-state.ts';
import { messageSchema } from '../messages/schemas.ts';
import { messagesTargetSchema, notificationSchema } from '../notifications/schemas.ts';
import { heartbeatMessageSchema } from '../realtime/socket-protocol.ts';

export const USER_SOCKET_PATH = '/user';

/** The first element of the query keys that the apps invalidate. */
export const userResourceSchema = z.enum([
  'profile',
  'bookings',
  'wallet',
  'passes',
  'payments',
  'routines',
  'campuses',
  'serviceCalendar',
  'announcements',
  'groupInvites',
  'missedCalls',
  'messages',
  'reports',
  'sos',
  'notifications',
  'earnings',
]);
export type UserResource = z.infer<typeof userResourceSchema>;

/** Identifies a changed record that also has a socket of its own. */
const changedRecordSchema = z.object({ id: idSchema, version: z.int() });
export type ChangedRecord = z.infer<typeof changedRecordSchema>;

/** The first message is a heartbeat, which confirms that the socket is subscribed. */
export const userServerMessageSchema = z.discriminatedUnion('type', [
  heartbeatMessageSchema,
  z.object({ type: z.literal('changed'), resource: userResourceSchema, record: changedRecordSchema.optional() }),
  z.object({ type: z.literal('notification'), notification: notificationSchema }),
  z.object({ type: z.literal('message'), target: messagesTargetSchema, message: messageSchema }),
  z.object({ type: z.literal('driverState'), state: driverStateSchema }),
  callServerMessageSchema,
]);
export type UserServerMessage = z.infer<typeof userServerMessageSchema>;

export const userClientMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('acknowledgeNotification'), notificationId: idSchema }),
  /** The app has reconnected in the foreground, so it shows whatever it missed. */
  z.object({ type: z.literal('acknowledgeMissedNotifications') }),
  callClientMessageSchema,
]);
export type UserClientMessage = z.infer<typeof userClientMessageSchema>;
