import type { TransactionContext } from '../../database/run-in-transaction.ts';
import { publishResourceChange } from '../../realtime/user-messages.ts';

export async function clearMissedCalls(transaction: TransactionContext, bookingId: string): Promise<void> {
  const calls = await transaction.database
    .updateTable('calls')
    .set({ isMissed: false })
    .where('bookingId', '=', bookingId)
    .where('isMissed', '=', true)
    .returning('calleeId')
    .execute();
  for (const { calleeId } of calls) publishResourceChange(transaction, calleeId, 'missedCalls');
}
