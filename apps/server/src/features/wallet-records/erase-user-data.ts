import type { TransactionContext } from '../../database/run-in-transaction.ts';

export async function eraseWalletActivity(transaction: TransactionContext, userId: string): Promise<void> {
  await transaction.database.deleteFrom('walletTransactions').where('userId', '=', userId).execute();
}
