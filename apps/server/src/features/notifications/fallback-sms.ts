import { TIME_CRITICAL_KINDS, type NotificationKind } from '@campus-ride/domain/notifications/schemas';
import { addMilliseconds, MINUTE_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import { sql } from 'kysely';
import type { CoreContext } from '../../context.ts';
import { runInTransaction, type TransactionContext } from '../../database/run-in-transaction.ts';
import type { Database } from '../../database/schema.ts';
import type { NotificationRow } from '../../database/tables/notifications.ts';
import { enqueueSms } from '../sms/enqueue-sms.ts';
import { sendFallbackSmsJob, type SendFallbackSmsPayload } from './job-definitions.ts';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 20 * SECOND_MS;
// After an outage, an older notification could announce a driver who has left.
const MAX_NOTIFICATION_AGE_MS = 10 * MINUTE_MS;

export async function scheduleFallbackSms(
  transaction: TransactionContext,
  payload: SendFallbackSmsPayload,
): Promise<void> {
  const startAfter = addMilliseconds(transaction.now, ACKNOWLEDGEMENT_TIMEOUT_MS);
  await transaction.enqueueJob(sendFallbackSmsJob, payload, { startAfter });
}

/** Prevents the fallback SMS of `notificationId`, or without it, of all the user's notifications so far. */
export async function acknowledgeNotifications(
  database: Database,
  userId: string,
  notificationId?: string,
): Promise<void> {
  const update = database
    .updateTable('notifications')
    .set({ isDelivered: true })
    .where('userId', '=', userId)
    .where('isDelivered', '=', false)
    .where('kind', 'in', TIME_CRITICAL_KINDS);
  await (notificationId ? update.where('id', '=', notificationId) : update).execute();
}

type PendingNotification = Pick<NotificationRow, 'userId' | 'sequenceNumber' | 'kind' | 'target'>;

/** True if the user has a later notification of `kind` with the same target. */
async function isFollowedBy(
  database: Database,
  { userId, sequenceNumber, target }: PendingNotification,
  kind: NotificationKind,
): Promise<boolean> {
  const laterNotification = await database
    .selectFrom('notifications')
    .select('id')
    .where((builder) => builder.and({ userId, kind }))
    .where('sequenceNumber', '>', sequenceNumber)
    .where(sql<boolean>`target = ${JSON.stringify(target)}::jsonb`)
    .executeTakeFirst();
  return laterNotification !== undefined;
}

/** True if the notification names a car that is no longer coming, or a share that no longer awaits confirmation. */
async function isOutdated(database: Database, notification: PendingNotification): Promise<boolean> {
  const { kind, target } = notification;
  if (target.type !== 'booking') return false;

  const booking = await database
    .selectFrom('bookings')
    .select(['status', 'isAwaitingGroup'])
    .where('id', '=', target.id)
    .executeTakeFirst();
  if (kind === 'requote') return !booking?.isAwaitingGroup || isFollowedBy(database, notification, 'requote');
  if (kind !== 'driverArriving' && kind !== 'driverArrived') return false;

  const isAwaitingCar = booking?.status === 'driverArriving' || booking?.status === 'matched';
  return !isAwaitingCar || isFollowedBy(database, notification, 'rematching');
}

export async function sendFallbackSms(
  context: CoreContext,
  { notificationId, smsText }: SendFallbackSmsPayload,
): Promise<void> {
  await runInTransaction(context, async (transaction) => {
    const { database, now } = transaction;
    const notification = await database
      .updateTable('notifications')
      .from('users')
      .set({ isDelivered: true })
      .whereRef('users.id', '=', 'notifications.userId')
      .where('notifications.id', '=', notificationId)
      .where('isDelivered', '=', false)
      .where('notifications.createdAt', '>', addMilliseconds(now, -MAX_NOTIFICATION_AGE_MS))
      .returning(['userId', 'notifications.sequenceNumber', 'kind', 'title', 'body', 'target', 'phone'])
      .executeTakeFirst();
    if (!notification?.phone || (await isOutdated(database, notification))) return;

    const { userId, title, body, target, phone } = notification;
    const headline = title.endsWith('?') ? title : `${title}.`;
    const text = `Campus Ride: ${smsText ?? `${headline} ${body}`}`;
    const bookingId = target.type === 'booking' ? target.id : undefined;
    await enqueueSms(transaction, { accountId: userId, bookingId, to: phone, text, purpose: 'notification' });
  });
}
