import type { TransactionContext } from '../../database/run-in-transaction.ts';

/** A pending transfer keeps its number until it ends. */
export async function erasePayoutNumbers({ database }: TransactionContext, userId: string): Promise<void> {
  await database.deleteFrom('payoutNumbers').where('driverId', '=', userId).execute();
  await database
    .updateTable('payouts')
    .set({ phone: null, note: null })
    .where('userId', '=', userId)
    .where('status', '!=', 'pending')
    .execute();
}
