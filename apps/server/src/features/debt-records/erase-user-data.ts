import type { TransactionContext } from '../../database/run-in-transaction.ts';

export async function eraseDebtReasons({ database }: TransactionContext, userId: string): Promise<void> {
  await database
    .updateTable('debts')
    .set({ disputeReason: null, resolutionReason: null })
    .where('userId', '=', userId)
    .execute();
}
