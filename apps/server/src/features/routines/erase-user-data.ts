import type { TransactionContext } from '../../database/run-in-transaction.ts';

export async function eraseRoutines({ database }: TransactionContext, userId: string): Promise<void> {
  await database.deleteFrom('routines').where('riderId', '=', userId).execute();
}
