import { ApiError } from '@campus-ride/domain/api/api-error';
import { CALL_KEEP_ALIVE_TIMEOUT_MS } from '@campus-ride/domain/calls/schemas';
import { addMilliseconds } from '@campus-ride/domain/time/durations';
import type { CoreContext } from '../../context.ts';
import { runInTransaction } from '../../database/run-in-transaction.ts';
import { userMessageTopic } from '../../realtime/user-messages.ts';
import { getCall } from './queries.ts';

/** Only the first of the callee's devices succeeds. The message to the callee stops the others ringing. */
export function answerCall(context: CoreContext, userId: string, callId: string): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const { callerId } = await getCall(transaction.database, userId, callId);
    await transaction.database
      .updateTable('calls')
      .set({ status: 'active', expiresAt: addMilliseconds(transaction.now, CALL_KEEP_ALIVE_TIMEOUT_MS) })
      .where('id', '=', callId)
      .where('calleeId', '=', userId)
      .where('status', '=', 'ringing')
      .returning('id')
      .executeTakeFirstOrThrow(
        () => new ApiError('CALL_NOT_RINGING', `call ${callId} is not ringing for user ${userId}`),
      );

    transaction.publishAfterCommit(userMessageTopic, callerId, { type: 'callAnswered', callId });
    transaction.publishAfterCommit(userMessageTopic, userId, { type: 'callAnswered', callId });
  });
}
