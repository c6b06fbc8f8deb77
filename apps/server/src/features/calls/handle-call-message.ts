import type { CallClientMessage } from '@campus-ride/domain/calls/socket-messages';
import type { CoreContext } from '../../context.ts';
import { userMessageTopic } from '../../realtime/user-messages.ts';
import { extendCall } from './keep-alive.ts';
import { findCall, getPeerId } from './queries.ts';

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
