import { ApiError } from '@campus-ride/domain/api/api-error';
import { RING_TIMEOUT_MS, type Call } from '@campus-ride/domain/calls/schemas';
import { addMilliseconds, MINUTE_MS } from '@campus-ride/domain/time/durations';
import type { CoreContext } from '../../context.ts';
import { runInTransaction, type TransactionContext } from '../../database/run-in-transaction.ts';
import type { Database } from '../../database/schema.ts';
import type { CallRow } from '../../database/tables/calls.ts';
import { enforceRateLimit, type RateLimit } from '../../rate-limits/consume-rate-limit.ts';
import { userMessageTopic } from '../../realtime/user-messages.ts';
import { lockUser } from '../auth/queries.ts';
import { getBooking, getPayerBooking } from '../booking-records/queries.ts';
import { clearMissedCalls } from '../call-records/clear-missed-calls.ts';
import { endCalls } from '../call-records/end-calls.ts';
import { enqueuePush } from '../notifications/send-push.ts';
import { endUnansweredCallJob } from './job-definitions.ts';
import { buildCalleeTarget, findCall, getCallView, isRingingFor, listOpenCalls } from './queries.ts';

const CALL_RATE_LIMIT: RateLimit = { name: 'calls', maxCount: 15, windowMs: 10 * MINUTE_MS };

type CallRequest = Pick<CallRow, 'id' | 'bookingId'>;
type Participants = Pick<CallRow, 'callerId' | 'calleeId' | 'callerRole'>;

async function getParticipants(database: Database, callerId: string, bookingId: string): Promise<Participants> {
  const { driverId, riderId, endedAt, status } = await getBooking(database, bookingId);
  const callerRole = driverId === callerId ? 'driver' : 'rider';
  if (callerRole === 'rider') await getPayerBooking(database, { bookingId, userId: callerId });

  const calleeId = callerRole === 'driver' ? riderId : driverId;
  if (calleeId === null || calleeId === callerId || endedAt !== null) {
    throw new ApiError('CALL_NOT_ALLOWED', `booking ${bookingId} has no callee in status ${status}`);
  }
  return { callerId, calleeId, callerRole };
}

async function assertParticipantsIdle(
  transaction: TransactionContext,
  { callerId, calleeId }: Participants,
): Promise<void> {
  const { database, now } = transaction;
  for (const userId of [callerId, calleeId]) {
    const openCalls = await listOpenCalls(database, userId, now);
    if (openCalls.length > 0) throw new ApiError('CALL_PEER_BUSY', 'the caller or the callee has another open call');
  }
}

/** An app cannot dial during a call, so the caller's app lost any call that it made or answered earlier. */
async function endAbandonedCalls(transaction: TransactionContext, callerId: string): Promise<void> {
  for (const call of await listOpenCalls(transaction.database, callerId, transaction.now)) {
    if (!isRingingFor(call, callerId)) await endCalls(transaction, { id: call.id }, 'dropped');
  }
}

async function ringCallee(transaction: TransactionContext, call: CallRow): Promise<void> {
  const { id, calleeId, callerRole, expiresAt } = call;
  const calleeView = await getCallView(transaction.database, call, calleeId);

  transaction.publishAfterCommit(userMessageTopic, calleeId, { type: 'callIncoming', call: calleeView });
  await transaction.enqueueJob(endUnansweredCallJob, { callId: id }, { startAfter: expiresAt });
  await enqueuePush(transaction, calleeId, {
    title: `${calleeView.peerName} is calling`,
    body: `Tap to answer your ${callerRole}.`,
    target: buildCalleeTarget(call),
    channel: 'calls',
    expiresAt,
  });
}

export function startCall(context: CoreContext, callerId: string, request: CallRequest): Promise<Call> {
  return runInTransaction(context, async (transaction) => {
    const { database, now } = transaction;
    const participants = await getParticipants(database, callerId, request.bookingId);
    for (const userId of [callerId, participants.calleeId].toSorted()) await lockUser(transaction, userId);

    const replayedCall = await findCall(database, callerId, request.id);
    if (replayedCall?.callerId === callerId) return getCallView(database, replayedCall, callerId);

    await endAbandonedCalls(transaction, callerId);
    await assertParticipantsIdle(transaction, participants);
    await enforceRateLimit(database, CALL_RATE_LIMIT, callerId, now);
    await clearMissedCalls(transaction, request.bookingId);

    const call = await database
      .insertInto('calls')
      .values({
        ...request,
        ...participants,
        status: 'ringing',
        createdAt: now,
        expiresAt: addMilliseconds(now, RING_TIMEOUT_MS),
      })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(() => new ApiError('ID_CONFLICT', `call id ${request.id} is in use`));
    await ringCallee(transaction, call);
    return getCallView(database, call, callerId);
  });
}
