import { CALL_KEEP_ALIVE_TIMEOUT_MS } from '@campus-ride/domain/calls/schemas';
import type { CallClientMessage } from '@campus-ride/domain/calls/socket-messages';
import { addMilliseconds } from '@campus-ride/domain/time/durations';
import type { CoreContext } from '../../context.ts';
import { userMessageTopic } from '../../realtime/user-messages.ts';
import { findCall, getPeerId } from './queries.ts';

async function extendCall({ database, clock }: CoreContext, callId: string): Promise<void> {
  await database
    .updateTable('calls')
    .set({ expiresAt: addMilliseconds(clock.now(), CALL_KEEP_ALIVE_TIMEOUT_MS) })
    .where('id', '=', callId)
    .execute();
}

/** Signals travel on the event bus, because the other participant's socket may be on another process. */
export async function handleCallMessage(
  context: CoreContext,
  userId: string,
  message: CallClientMessage,
): Promise<void> {
  const { database, eventBus } = context;
  const call = await findCall(database, userId, message.callId);
  if (!call || call.status === 'ringing') return;

  if (call.endReason !== null) {
    // The sender may have missed the first callEnded message.
    await eventBus.publish(userMessageTopic, userId, { type: 'callEnded', callId: call.id, reason: call.endReason });
  } else if (message.type === 'callSignal') {
    await eventBus.publish(userMessageTopic, getPeerId(call, userId), message);
  } else {
    await extendCall(context, call.id);
  }
}
