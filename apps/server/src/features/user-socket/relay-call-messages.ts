import { callClientMessageSchema } from '@campus-ride/domain/calls/socket-messages';
import type { UserServerMessage } from '@campus-ride/domain/user-socket/socket-messages';
import type { AppContext } from '../../context.ts';
import type { SocketConnection } from '../../realtime/socket-connection.ts';
import { handleCallMessage } from '../calls/handle-call-message.ts';

export function relayCallMessages(
  context: AppContext,
  connection: SocketConnection<UserServerMessage>,
  userId: string,
): void {
  connection.onMessage(callClientMessageSchema, (message) => handleCallMessage(context, userId, message));
}
