import type { Database } from '../../database/schema.ts';
import type { ExportQueries } from './export-query.ts';

export function buildAccountQueries(database: Database, userId: string): ExportQueries {
  const sessionIds = database.selectFrom('sessions').select('id').where('userId', '=', userId);

  return {
    users: database
      .selectFrom('users')
      .select([
        'id',
        'name',
        'email',
        'phone',
        'campusId',
        'trustedContactName',
        'trustedContactPhone',
        'createdAt',
        'suspendedAt',
      ])
      .where('id', '=', userId),
    sessions: database.selectFrom('sessions').select(['createdAt']).where('userId', '=', userId).orderBy('createdAt'),
    pushTokens: database.selectFrom('pushTokens').select(['app']).where('sessionId', 'in', sessionIds),
    notifications: database
      .selectFrom('notifications')
      .select(['title', 'body', 'isRead', 'createdAt'])
      .where('userId', '=', userId)
      .orderBy('createdAt'),
    smsMessages: database
      .selectFrom('smsMessages')
      .select(['purpose', 'recipient', 'status', 'createdAt'])
      .where('accountId', '=', userId)
      .where('purpose', '!=', 'operatorAlert')
      .orderBy('createdAt'),
    auditEntries: database
      .selectFrom('auditEntries')
      .select(['action', 'createdAt'])
      .where('subjectId', '=', userId)
      .orderBy('createdAt'),
  };
}
