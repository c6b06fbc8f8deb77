import type { TransactionContext } from '../../database/run-in-transaction.ts';

export async function eraseSavedTrips({ database }: TransactionContext, userId: string): Promise<void> {
  await database.deleteFrom('savedTrips').where('ownerId', '=', userId).execute();
}
