import {
  listNotificationsEndpoint,
  markNotificationsReadEndpoint,
  registerPushTokenEndpoint,
} from '@campus-ride/domain/notifications/endpoints';
import type { AppContext } from '../../context.ts';
import type { App } from '../../http/fastify-app.ts';
import { registerPushToken } from './push-tokens.ts';
import { listNotifications, markNotificationsRead } from './queries.ts';

export function registerNotificationRoutes(app: App, { database }: AppContext): void {
  app.route({
    ...listNotificationsEndpoint,
    handler: ({ user, query }) => listNotifications(database, user.id, query),
  });
  app.route({
    ...markNotificationsReadEndpoint,
    handler: async ({ user, body }) => {
      await markNotificationsRead(database, user.id, body.newestId);
      return {};
    },
  });
  app.route({
    ...registerPushTokenEndpoint,
    handler: async ({ user, body }) => {
      await registerPushToken(database, user.sessionId, body);
      return {};
    },
  });
}
