import type { Notification } from '@campus-ride/domain/notifications/schemas';
import { addMilliseconds, MINUTE_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import type { CoreContext } from '../../context.ts';
import { runInTransaction, type TransactionContext } from '../../database/run-in-transaction.ts';
import type { Database } from '../../database/schema.ts';
import { enqueueSms } from '../sms/enqueue-sms.ts';
import { sendFallbackSmsJob } from './job-definitions.ts';
import { listPushTokenIds } from './push-tokens.ts';

const FALLBACK_KINDS = new Set<Notification['kind']>(['driverArriving', 'requote', 'noDriver']);

// The time that an open socket, in any process, has to mark the notification as delivered.
const FALLBACK_DELAY_MS = 5 * SECOND_MS;
// After an outage, an older notification could announce a driver who has left.
const MAX_NOTIFICATION_AGE_MS = 10 * MINUTE_MS;

export async function scheduleFallbackSms(transaction: TransactionContext, notification: Notification): Promise<void> {
  if (!FALLBACK_KINDS.has(notification.kind)) return;
  const startAfter = addMilliseconds(transaction.now, FALLBACK_DELAY_MS);
  await transaction.enqueueJob(sendFallbackSmsJob, { notificationId: notification.id }, { startAfter });
}

export async function cancelFallbackSms(database: Database, notification: Notification): Promise<void> {
  if (!FALLBACK_KINDS.has(notification.kind)) return;
  await database.updateTable('notifications').set({ isDelivered: true }).where('id', '=', notification.id).execute();
}

export async function sendFallbackSms(
  context: CoreContext,
  { notificationId }: { notificationId: string },
): Promise<void> {
  await runInTransaction(context, async (transaction) => {
    const notification = await transaction.database
      .updateTable('notifications')
      .from('users')
      .set({ isDelivered: true })
      .whereRef('users.id', '=', 'notifications.userId')
      .where('notifications.id', '=', notificationId)
      .where('isDelivered', '=', false)
      .where('notifications.createdAt', '>', addMilliseconds(transaction.now, -MAX_NOTIFICATION_AGE_MS))
      .returning(['userId', 'title', 'body', 'phone'])
      .executeTakeFirst();
    if (!notification?.phone) return;

    const { userId, title, body, phone } = notification;
    const pushTokenIds = await listPushTokenIds(transaction.database, userId, 'rider');
    if (pushTokenIds.length > 0) return;
    await enqueueSms(transaction, {
      accountId: userId,
      to: phone,
      text: `Campus Ride: ${title}. ${body}`,
      purpose: 'notification',
    });
  });
}
