import { callClientMessageSchema } from '@campus-ride/domain/calls/socket-messages';
import { USER_SOCKET_PATH, type UserServerMessage } from '@campus-ride/domain/user-socket/socket-messages';
import { z } from 'zod';
import type { AppContext } from '../../context.ts';
import type { App } from '../../http/fastify-app.ts';
import type { SocketConnection } from '../../realtime/socket-connection.ts';
import { ALL_USERS_ID, userMessageTopic } from '../../realtime/user-messages.ts';
import { registerSocketRoute } from '../auth/register-socket-route.ts';
import type { AuthenticatedUser } from '../auth/sessions.ts';
import { handleCallMessage } from '../calls/handle-call-message.ts';
import { streamDriverState } from '../driver-state/stream-driver-state.ts';
import { cancelFallbackSms } from '../notifications/fallback-sms.ts';

async function serveUserSocket(
  context: AppContext,
  connection: SocketConnection<UserServerMessage>,
  { id: userId, sessionId, isActiveDriver }: AuthenticatedUser,
): Promise<void> {
  connection.subscribe(userMessageTopic, userId, (message) => {
    connection.send(message);
    if (message.type === 'notification') {
      connection.confirmDelivery(() => cancelFallbackSms(context.database, message.notification));
    }
  });
  connection.onMessage(callClientMessageSchema, (message) => handleCallMessage(context, userId, message));
  connection.subscribe(userMessageTopic, ALL_USERS_ID, (message) => connection.send(message));
  connection.send({ type: 'heartbeat', version: null });

  if (isActiveDriver) await streamDriverState(context, connection, { id: userId, sessionId });
  else connection.startHeartbeat(() => null);
}

export function registerUserSocketRoutes(app: App, context: AppContext): void {
  registerSocketRoute(app, context, {
    url: USER_SOCKET_PATH,
    paramsSchema: z.object({}),
    handler: (connection: SocketConnection<UserServerMessage>, user) => serveUserSocket(context, connection, user),
  });
}
