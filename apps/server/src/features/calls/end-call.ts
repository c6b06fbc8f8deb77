import type { CallEndReason } from '@campus-ride/domain/calls/schemas';
import type { CoreContext } from '../../context.ts';
import { runInTransaction } from '../../database/run-in-transaction.ts';
import { endCalls } from '../call-records/end-calls.ts';
import { recordMissedCall } from './missed-calls.ts';
import { getCall } from './queries.ts';

export function endCall(context: CoreContext, userId: string, callId: string, reason: CallEndReason): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const call = await getCall(transaction.database, userId, callId);
    if (call.callerId === userId) await recordMissedCall(transaction, call.id);
    await endCalls(transaction, { id: call.id }, reason);
  });
}
