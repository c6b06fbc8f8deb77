import type { TransactionContext } from '../../database/run-in-transaction.ts';
import { publishResourceChange } from '../../realtime/user-messages.ts';
import { getUser } from '../auth/queries.ts';
import { type NotificationContent, notifyUser } from '../notifications/notify-user.ts';

type BalanceNotification = Pick<NotificationContent, 'title' | 'body' | 'target'>;

/** Money can move after an account is deleted. Its owner is then not notified. */
export async function notifyOfBalance(
  transaction: TransactionContext,
  userId: string,
  notification: BalanceNotification,
): Promise<void> {
  const { deletedAt } = await getUser(transaction.database, userId);
  if (!deletedAt) await notifyUser(transaction, userId, { ...notification, kind: 'walletUpdate' });
}

export async function notifyDriverOfBalance(
  transaction: TransactionContext,
  driverId: string,
  notification: Omit<BalanceNotification, 'target'>,
): Promise<void> {
  publishResourceChange(transaction, driverId, 'earnings');
  await notifyOfBalance(transaction, driverId, { ...notification, target: { type: 'driverBalance' } });
}
