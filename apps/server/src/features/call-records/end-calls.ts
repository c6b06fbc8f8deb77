import type { CallEndReason } from '@campus-ride/domain/calls/schemas';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { CallRow } from '../../database/tables/calls.ts';
import { userMessageTopic } from '../../realtime/user-messages.ts';
import { clearMissedCalls } from './clear-missed-calls.ts';

// A decline or a ring timeout on one device must not end a call that was answered on another.
const ENDABLE_STATUSES_BY_REASON: Record<CallEndReason, CallRow['status'][]> = {
  declined: ['ringing'],
  noAnswer: ['ringing'],
  hungUp: ['ringing', 'active'],
  dropped: ['ringing', 'active'],
};

/** Ends the calls that match `filter`, and publishes `callEnded` to their participants. */
export async function endCalls(
  transaction: TransactionContext,
  filter: { id: string } | { bookingId: string },
  reason: CallEndReason,
): Promise<void> {
  const calls = await transaction.database
    .updateTable('calls')
    .set({ status: 'ended', endReason: reason })
    .where((builder) => builder.and(filter))
    .where('status', 'in', ENDABLE_STATUSES_BY_REASON[reason])
    .returningAll()
    .execute();

  for (const { id, callerId, calleeId } of calls) {
    const message = { type: 'callEnded', callId: id, reason } as const;
    transaction.publishAfterCommit(userMessageTopic, callerId, message);
    transaction.publishAfterCommit(userMessageTopic, calleeId, message);
  }
}

/** For a booking that has lost its driver or ended, after which no call can be made or returned. */
export async function endBookingCalls(transaction: TransactionContext, bookingId: string): Promise<void> {
  await endCalls(transaction, { bookingId }, 'hungUp');
  await clearMissedCalls(transaction, bookingId);
}
