import type { TransactionContext } from '../../database/run-in-transaction.ts';

export async function eraseNotifications(transaction: TransactionContext, userId: string): Promise<void> {
  await transaction.database.deleteFrom('notifications').where('userId', '=', userId).execute();
}
