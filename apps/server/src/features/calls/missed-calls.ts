import type { Call } from '@campus-ride/domain/calls/schemas';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { Database } from '../../database/schema.ts';
import { publishResourceChange } from '../../realtime/user-messages.ts';
import { notifyUser } from '../notifications/notify-user.ts';
import { buildCalleeTarget, getCallView } from './queries.ts';

/** Does nothing unless the call is still ringing, so call it before `endCalls`. */
export async function recordMissedCall(transaction: TransactionContext, callId: string): Promise<void> {
  const call = await transaction.database
    .updateTable('calls')
    .set({ isMissed: true })
    .where('id', '=', callId)
    .where('status', '=', 'ringing')
    .returningAll()
    .executeTakeFirst();
  if (!call) return;

  publishResourceChange(transaction, call.calleeId, 'missedCalls');
  // The text has no name, because it can outlive the caller's account.
  await notifyUser(transaction, call.calleeId, {
    kind: 'missedCall',
    title: 'Missed call',
    body: `Your ${call.callerRole} tried to call you.`,
    target: buildCalleeTarget(call),
  });
}

export async function listMissedCalls(database: Database, userId: string): Promise<Call[]> {
  const calls = await database
    .selectFrom('calls')
    .selectAll()
    .where('calleeId', '=', userId)
    .where('isMissed', '=', true)
    .orderBy('createdAt', 'desc')
    .execute();
  return Array.fromAsync(calls, (call) => getCallView(database, call, userId));
}
