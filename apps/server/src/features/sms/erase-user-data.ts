import type { TransactionContext } from '../../database/run-in-transaction.ts';

export async function eraseSmsMessages({ database }: TransactionContext, userId: string): Promise<void> {
  await database.deleteFrom('smsMessages').where('accountId', '=', userId).execute();
}
