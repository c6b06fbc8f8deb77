import type { MessagesTarget } from '@campus-ride/domain/notifications/schemas';
import { formatTime } from '@campus-ride/domain/time/campus-time';
import { addMilliseconds, MINUTE_MS } from '@campus-ride/domain/time/durations';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import { userMessageTopic } from '../../realtime/user-messages.ts';
import { listPayerIds } from '../booking-records/queries.ts';
import { enqueuePush } from '../notifications/send-push.ts';
import { buildMessageView, type NamedMessage } from './queries.ts';

export const MESSAGE_PUSH_LIFETIME_MS = 10 * MINUTE_MS;

/** "2 minutes away" would mislead without its time, if it waited for a connection. */
function formatPushBody({ text, writtenAt }: NamedMessage, now: Date): string {
  return now < addMilliseconds(writtenAt, MINUTE_MS) ? text : `${text} (written at ${formatTime(writtenAt)})`;
}

/** Sends `message` to the sockets of every participant, and by push to all but its sender. */
export async function deliverMessage(
  transaction: TransactionContext,
  message: NamedMessage,
  driverId: string,
): Promise<void> {
  const { database, now } = transaction;
  for (const userId of [driverId, ...(await listPayerIds(database, message.bookingId))]) {
    const view = buildMessageView(message, userId);
    const target: MessagesTarget = { type: userId === driverId ? 'driverMessages' : 'messages', id: message.bookingId };
    transaction.publishAfterCommit(userMessageTopic, userId, { type: 'message', target, message: view });
    if (view.isOwn) continue;

    await enqueuePush(transaction, userId, {
      title: view.senderName,
      body: formatPushBody(message, now),
      target,
      channel: 'updates',
      expiresAt: addMilliseconds(now, MESSAGE_PUSH_LIFETIME_MS),
    });
  }
}
