import type { TransactionContext } from '../../database/run-in-transaction.ts';

export async function eraseTrackingLinks({ database }: TransactionContext, userId: string): Promise<void> {
  await database.deleteFrom('trackingLinks').where('userId', '=', userId).execute();
}
