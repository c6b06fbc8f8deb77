import { buildPage, type Page, type PageQuery } from '@campus-ride/domain/api/pagination';
import type { Notification } from '@campus-ride/domain/notifications/schemas';
import type { Expression } from 'kysely';
import type { Database } from '../../database/schema.ts';
import type { NotificationRow } from '../../database/tables/notifications.ts';

export function buildNotificationView(row: NotificationRow): Notification {
  const { id, kind, title, body, target, isRead, createdAt } = row;
  return { id, kind, title, body, target, isRead, createdAt: createdAt.toISOString() };
}

function selectSequenceNumber(database: Database, userId: string, notificationId: string): Expression<string> {
  return database
    .selectFrom('notifications')
    .select('sequenceNumber')
    .where('id', '=', notificationId)
    .where('userId', '=', userId)
    .$asScalar();
}

export async function listNotifications(
  database: Database,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Notification>> {
  let query = database.selectFrom('notifications').selectAll().where('userId', '=', userId);
  if (cursor) query = query.where('sequenceNumber', '<', selectSequenceNumber(database, userId, cursor));

  const rows = await query
    .orderBy('sequenceNumber', 'desc')
    .limit(limit + 1)
    .execute();
  return buildPage(rows.map(buildNotificationView), limit);
}

export async function markNotificationsRead(database: Database, userId: string, newestId: string): Promise<void> {
  await database
    .updateTable('notifications')
    .set({ isRead: true })
    .where('userId', '=', userId)
    .where('isRead', '=', false)
    .where('sequenceNumber', '<=', selectSequenceNumber(database, userId, newestId))
    .execute();
}
