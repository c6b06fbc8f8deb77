import {
  USER_SOCKET_PATH,
  userClientMessageSchema,
  type UserClientMessage,
  type UserServerMessage,
} from '@campus-ride/domain/user-socket/socket-messages';
import { z } from 'zod';
import type { AppContext } from '../../context.ts';
import type { App } from '../../http/fastify-app.ts';
import type { SocketConnection } from '../../realtime/socket-connection.ts';
import { ALL_USERS_ID, userMessageTopic } from '../../realtime/user-messages.ts';
import { registerSocketRoute } from '../auth/register-socket-route.ts';
import type { AuthenticatedUser } from '../auth/sessions.ts';
import { handleCallMessage } from '../calls/handle-call-message.ts';
import { streamDriverState } from '../driver-state/stream-driver-state.ts';
import { acknowledgeNotifications } from '../notifications/fallback-sms.ts';

function handleClientMessage(context: AppContext, userId: string, message: UserClientMessage): Promise<void> {
  switch (message.type) {
    case 'acknowledgeNotification':
      return acknowledgeNotifications(context.database, userId, message.notificationId);
    case 'acknowledgeMissedNotifications':
      return acknowledgeNotifications(context.database, userId);
    default:
      return handleCallMessage(context, userId, message);
  }
}

async function serveUserSocket(
  context: AppContext,
  connection: SocketConnection<UserServerMessage>,
  { id: userId, sessionId, isActiveDriver }: AuthenticatedUser,
): Promise<void> {
  connection.subscribe(userMessageTopic, userId, (message) => connection.send(message));
  connection.subscribe(userMessageTopic, ALL_USERS_ID, (message) => connection.send(message));
  connection.onMessage(userClientMessageSchema, (message) => handleClientMessage(context, userId, message));
  connection.send({ type: 'heartbeat' });

  if (isActiveDriver) await streamDriverState(context, connection, { id: userId, sessionId });
  else connection.startHeartbeat();
}

export function registerUserSocketRoutes(app: App, context: AppContext): void {
  registerSocketRoute(app, context, {
    url: USER_SOCKET_PATH,
    paramsSchema: z.object({}),
    handler: (connection: SocketConnection<UserServerMessage>, user) => serveUserSocket(context, connection, user),
  });
}
