import {
  isTimeCritical,
  type NotificationKind,
  type NotificationTarget,
} from '@campus-ride/domain/notifications/schemas';
import { addMilliseconds, HOUR_MS } from '@campus-ride/domain/time/durations';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import { userMessageTopic } from '../../realtime/user-messages.ts';
import { scheduleFallbackSms } from './fallback-sms.ts';
import { buildNotificationView } from './queries.ts';
import { enqueuePush } from './send-push.ts';

const PUSH_LIFETIME_MS = HOUR_MS;

export interface NotificationContent {
  kind: NotificationKind;
  title: string;
  body: string;
  target: NotificationTarget;
  /** Replaces `title` and `body` in the fallback SMS. Set it if they hold a person's name, which GSM-7 may not carry. */
  smsText?: string;
  /** No push is sent from this time on. Defaults to `PUSH_LIFETIME_MS` from now. */
  pushExpiresAt?: Date;
}

/** Stores the notification, and delivers it by socket, by push and, for some kinds, by SMS. */
export async function notifyUser(
  transaction: TransactionContext,
  userId: string,
  { smsText, pushExpiresAt, ...content }: NotificationContent,
): Promise<void> {
  const row = await transaction.database
    .insertInto('notifications')
    .values({ ...content, userId, createdAt: transaction.now })
    .returningAll()
    .executeTakeFirstOrThrow();
  const notification = buildNotificationView(row);
  const expiresAt = pushExpiresAt ?? addMilliseconds(transaction.now, PUSH_LIFETIME_MS);

  transaction.publishAfterCommit(userMessageTopic, userId, { type: 'notification', notification });
  await enqueuePush(transaction, userId, { ...content, channel: 'updates', expiresAt });
  if (isTimeCritical(row.kind)) await scheduleFallbackSms(transaction, { notificationId: row.id, smsText });
}
