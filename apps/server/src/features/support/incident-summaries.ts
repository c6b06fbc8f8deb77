import { buildPage, type Page } from '@campus-ride/domain/api/pagination';
import type { IncidentQueueQuery } from '@campus-ride/domain/console/incidents';
import type { IncidentSummary } from '@campus-ride/domain/console/records';
import { INCIDENT_KINDS } from '@campus-ride/domain/incidents/incident-kinds';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../../database/schema.ts';
import type { IncidentPersonRow, IncidentRow } from '../../database/tables/incidents.ts';
import { formatIncidentTitle } from '../incidents/describe-incident.ts';

interface IncidentSummaryRow extends IncidentRow {
  reporter: Pick<IncidentPersonRow, 'name' | 'phone'> | null;
  handlerName: string | null;
}

const reporterExpression = sql<IncidentSummaryRow['reporter']>`(
  select json_build_object('name', name, 'phone', phone) from incident_people
  where incident_id = incidents.id and user_id = incidents.reporter_id limit 1
)`;

const handlerNameExpression = sql<string | null>`(
  select staff_name from incident_events
  where incident_id = incidents.id and type = 'acknowledged' order by incident_events.id desc limit 1
)`;

const priorityExpression = sql`case when not is_urgent or status = 'resolved' then 0 when status = 'open' then 2 else 1 end`;

export function selectIncidentSummaries(
  database: Database,
): SelectQueryBuilder<Tables, 'incidents', IncidentSummaryRow> {
  return database
    .selectFrom('incidents')
    .selectAll()
    .select([reporterExpression.as('reporter'), handlerNameExpression.as('handlerName')]);
}

export function buildIncidentSummary(row: IncidentSummaryRow): IncidentSummary {
  return {
    id: row.id,
    number: row.sequenceNumber,
    campusId: row.campusId,
    bookingId: row.bookingId,
    kindLabel: INCIDENT_KINDS[row.kind].title,
    title: formatIncidentTitle(row, row.reporter ?? undefined),
    summary: row.summary,
    status: row.status,
    isUrgent: row.isUrgent,
    isMarkedSafe: row.markedSafeAt !== null,
    handlerName: row.handlerName,
    createdAt: row.createdAt.toISOString(),
  };
}

export async function listIncidentQueue(
  database: Database,
  campusId: string,
  { state, cursor, limit }: IncidentQueueQuery,
): Promise<Page<IncidentSummary>> {
  const cursorKey = sql`(select ${priorityExpression}, sequence_number from incidents where id = ${cursor})`;
  const rows = await selectIncidentSummaries(database)
    .where('campusId', '=', campusId)
    .where('status', state === 'resolved' ? '=' : '<>', 'resolved')
    .$if(cursor !== undefined, (query) => query.where(sql`(${priorityExpression}, sequence_number)`, '<', cursorKey))
    .orderBy(priorityExpression, 'desc')
    .orderBy('sequenceNumber', 'desc')
    .limit(limit + 1)
    .execute();
  return buildPage(rows.map(buildIncidentSummary), limit);
}

export async function listBookingIncidents(
  database: Database,
  { id: bookingId, campusId }: { id: string; campusId: string },
): Promise<IncidentSummary[]> {
  const rows = await selectIncidentSummaries(database)
    .where((builder) => builder.and({ bookingId, campusId }))
    .orderBy('sequenceNumber')
    .execute();
  return rows.map(buildIncidentSummary);
}
