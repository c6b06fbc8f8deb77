import type { TransactionContext } from '../../database/run-in-transaction.ts';

export async function erasePins(transaction: TransactionContext, userId: string): Promise<void> {
  await transaction.database.deleteFrom('pins').where('ownerId', '=', userId).execute();
}
