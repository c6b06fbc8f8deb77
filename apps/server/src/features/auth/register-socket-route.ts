import { ApiError } from '@campus-ride/domain/api/api-error';
import { authenticateMessageSchema, SOCKET_CLOSE_CODES } from '@campus-ride/domain/realtime/socket-protocol';
import { MINUTE_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import { z } from 'zod';
import type { AppContext } from '../../context.ts';
import type { App } from '../../http/fastify-app.ts';
import { SocketConnection } from '../../realtime/socket-connection.ts';
import { authenticateSession, sessionRevokedTopic, type AuthenticatedUser } from './sessions.ts';

const AUTHENTICATION_TIMEOUT_MS = 10 * SECOND_MS;
const SESSION_CHECK_INTERVAL_MS = 5 * MINUTE_MS;
const MAX_SOCKETS_PER_USER = 12;

declare module 'fastify' {
  interface FastifyInstance {
    socketsByUserId: Map<string, Set<Pick<SocketConnection<unknown>, 'close'>>>;
  }
}

interface SocketRoute<Params, ServerMessage> {
  url: string;
  /** Covers the path and query parameters together. */
  paramsSchema: z.ZodType<Params>;
  /** Runs once the socket is authenticated. Throwing NOT_FOUND closes it with the `notFound` code. */
  handler: (connection: SocketConnection<ServerMessage>, user: AuthenticatedUser, params: Params) => Promise<void>;
}

/** The oldest socket is closed, because a phone that changes network leaves half-open ones until TCP times out. */
function enforceSocketLimit<Message>(app: App, connection: SocketConnection<Message>, userId: string): void {
  const sockets = app.socketsByUserId.get(userId) ?? new Set();
  const [oldestSocket] = sockets;
  if (oldestSocket && sockets.size >= MAX_SOCKETS_PER_USER) {
    sockets.delete(oldestSocket);
    oldestSocket.close(SOCKET_CLOSE_CODES.limitExceeded);
  }

  app.socketsByUserId.set(userId, sockets.add(connection));
  connection.onClose(() => {
    const wasCounted = sockets.delete(connection);
    if (wasCounted && sockets.size === 0) app.socketsByUserId.delete(userId);
  });
}

/** The HTTP upgrade is public. Nothing is sent until the first message has presented a session token. */
export function registerSocketRoute<Params, ServerMessage>(
  app: App,
  context: AppContext,
  route: SocketRoute<Params, ServerMessage>,
): void {
  if (!app.hasDecorator('socketsByUserId')) app.decorate('socketsByUserId', new Map());

  app.get(route.url, { websocket: true, config: { access: 'public' } }, (socket, request) => {
    const connection = new SocketConnection<ServerMessage>(socket, context);
    const timeout = setTimeout(
      () => connection.close(SOCKET_CLOSE_CODES.authenticationTimeout),
      AUTHENTICATION_TIMEOUT_MS,
    );
    connection.onClose(() => clearTimeout(timeout));

    connection.onMessage(authenticateMessageSchema, async ({ token }) => {
      clearTimeout(timeout);
      // Any further message is invalid unless the route's handler accepts it.
      connection.onMessage(z.never(), () => undefined);

      const user = await authenticateSession(context, token);
      enforceSocketLimit(app, connection, user.id);
      connection.subscribe(sessionRevokedTopic, user.sessionId, () =>
        connection.close(SOCKET_CLOSE_CODES.unauthenticated),
      );
      // The revocation event is lost if its process is killed between commit and NOTIFY.
      connection.repeatTask(SESSION_CHECK_INTERVAL_MS, async () => {
        await authenticateSession(context, token);
      });

      const params = route.paramsSchema.safeParse(Object.assign({}, request.query, request.params));
      if (!params.success) throw new ApiError('NOT_FOUND', `parameters of ${route.url} are invalid`);
      await route.handler(connection, user, params.data);
    });
  });
}
