import type { TransactionContext } from '../../database/run-in-transaction.ts';
import { notifyUser, type NotificationContent } from '../notifications/notify-user.ts';
import { listPayerIds } from './queries.ts';

export async function notifyPayers(
  transaction: TransactionContext,
  bookingId: string,
  content: Omit<NotificationContent, 'target'>,
): Promise<void> {
  for (const payerId of await listPayerIds(transaction.database, bookingId)) {
    await notifyUser(transaction, payerId, { ...content, target: { type: 'booking', id: bookingId } });
  }
}
