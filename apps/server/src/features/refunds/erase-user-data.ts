import type { TransactionContext } from '../../database/run-in-transaction.ts';

export async function eraseCorrectionReasons({ database }: TransactionContext, userId: string): Promise<void> {
  await database.updateTable('corrections').set({ reason: null }).where('userId', '=', userId).execute();
}
