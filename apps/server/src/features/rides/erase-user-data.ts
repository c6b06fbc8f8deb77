import type { TransactionContext } from '../../database/run-in-transaction.ts';

export async function eraseRidePlates(transaction: TransactionContext, userId: string): Promise<void> {
  await transaction.database.updateTable('rides').set({ plate: '' }).where('driverId', '=', userId).execute();
}
