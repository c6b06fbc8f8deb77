import { listNotificationsEndpoint, registerPushTokenEndpoint } from '@campus-ride/domain/notifications/endpoints';
import type { NotificationKind } from '@campus-ride/domain/notifications/schemas';
import type { TestUser } from './users.ts';

/** Newest first. */
export async function fetchNotifications(user: TestUser, kind: NotificationKind) {
  const { items } = await user.api.request(listNotificationsEndpoint, { querystring: { limit: 50 } });
  return items.filter((notification) => notification.kind === kind);
}

export function registerTestPushToken(user: TestUser, app: 'rider' | 'driver') {
  return user.api.request(registerPushTokenEndpoint, { body: { app, token: `ExpoPushToken[${user.id}]` } });
}
