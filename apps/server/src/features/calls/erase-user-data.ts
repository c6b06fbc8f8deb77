import type { TransactionContext } from '../../database/run-in-transaction.ts';

export async function eraseCalls({ database }: TransactionContext, userId: string): Promise<void> {
  await database
    .deleteFrom('calls')
    .where((builder) => builder.or({ callerId: userId, calleeId: userId }))
    .execute();
}
