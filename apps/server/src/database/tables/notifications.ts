import type { NotificationKind, NotificationTarget, PushRegistration } from '@campus-ride/domain/notifications/schemas';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';

interface NotificationsTable {
  id: Generated<string>;
  sequenceNumber: GeneratedAlways<string>;
  userId: string;
  kind: NotificationKind;
  title: string;
  body: string;
  target: NotificationTarget;
  /** Set only for kinds that fall back to SMS, once a socket or an SMS has carried the notification. */
  isDelivered: Generated<boolean>;
  isRead: Generated<boolean>;
  createdAt: Date;
}

export type NotificationRow = Selectable<NotificationsTable>;

interface PushTokensTable {
  id: Generated<string>;
  token: string;
  app: PushRegistration['app'];
  sessionId: string;
}

export interface NotificationTables {
  notifications: NotificationsTable;
  pushTokens: PushTokensTable;
}
