import { buildPage, type Page } from '@campus-ride/domain/api/pagination';
import { AUDIT_ACTION_LABELS } from '@campus-ride/domain/console/audit-actions';
import type { AuditEntry, AuditQuery } from '@campus-ride/domain/console/audit-log';
import { DELETED_ACCOUNT_NAME } from '@campus-ride/domain/console/records';
import { sql } from 'kysely';
import type { Database } from '../../database/schema.ts';
import { buildScopeFilter, type CampusScope } from '../campuses/campus-scope.ts';

const subjectLabelExpression = sql<string | null>`case subject_type
  when 'booking' then (select support_reference from bookings where id = subject_id)
  when 'incident' then (select 'Incident ' || incidents.sequence_number from incidents where id = subject_id)
  when 'staff' then (select name from staff where id = subject_id)
  else (select coalesce(name, email) from users where id = subject_id)
end`;

/** Newest first. */
export async function listAuditEntries(
  database: Database,
  { kind, staffId, subjectId, cursor, limit, ...scope }: AuditQuery & CampusScope,
): Promise<Page<AuditEntry>> {
  let query = database
    .selectFrom('auditEntries')
    .selectAll()
    .select(subjectLabelExpression.as('subjectLabel'))
    .where(buildScopeFilter(scope, 'campusId'))
    .orderBy('sequenceNumber', 'desc')
    .limit(limit + 1);
  if (kind !== 'all') query = query.where(sql`action like '%.view'`, '=', kind === 'views');
  if (staffId) query = query.where('staffId', '=', staffId);
  if (subjectId) query = query.where('subjectId', '=', subjectId);
  if (cursor) {
    const cursorEntry = database.selectFrom('auditEntries').select('sequenceNumber').where('id', '=', cursor);
    query = query.where('sequenceNumber', '<', cursorEntry);
  }

  const entries = (await query.execute()).map((row) => ({
    id: row.id,
    actorName: row.actorName,
    actionLabel: AUDIT_ACTION_LABELS[row.action],
    subject:
      row.subjectType && row.subjectId
        ? { type: row.subjectType, id: row.subjectId, label: row.subjectLabel ?? DELETED_ACCOUNT_NAME }
        : null,
    reason: row.reason,
    details: row.details,
    createdAt: row.createdAt.toISOString(),
  }));
  return buildPage(entries, limit);
}
