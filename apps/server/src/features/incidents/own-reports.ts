import { ApiError } from '@campus-ride/domain/api/api-error';
import { buildPage, type Page, type PageQuery } from '@campus-ride/domain/api/pagination';
import { INCIDENT_KINDS, type IncidentKind } from '@campus-ride/domain/incidents/incident-kinds';
import { REPORT_CATEGORY_LABELS } from '@campus-ride/domain/incidents/report-category-labels';
import type { OwnReport } from '@campus-ride/domain/incidents/schemas';
import type { SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../../database/schema.ts';
import type { IncidentRow } from '../../database/tables/incidents.ts';

/** The `sourceId` of these kinds is the id of a problem report or of a debt. */
const REPORT_KINDS: IncidentKind[] = ['safetyReport', 'problemReport', 'debtDispute'];

export function isReport({ kind }: IncidentRow): boolean {
  return REPORT_KINDS.includes(kind);
}

function selectReportIncidents(
  database: Database,
  userId: string,
): SelectQueryBuilder<Tables, 'incidents', IncidentRow> {
  return database
    .selectFrom('incidents')
    .selectAll()
    .where('reporterId', '=', userId)
    .where('kind', 'in', REPORT_KINDS);
}

/** The summary and the notes of an incident are for staff, so a view has the reporter's own text instead. */
async function listReportViews(database: Database, incidents: IncidentRow[]): Promise<OwnReport[]> {
  if (incidents.length === 0) return [];

  const incidentIds = incidents.map(({ id }) => id);
  const sourceIds = incidents.map(({ sourceId }) => sourceId);
  const problemReports = await database.selectFrom('problemReports').selectAll().where('id', 'in', sourceIds).execute();
  const debts = await database
    .selectFrom('debts')
    .select(['id', 'disputeReason'])
    .where('id', 'in', sourceIds)
    .execute();
  const replies = await database
    .selectFrom('incidentEvents')
    .selectAll()
    .where('incidentId', 'in', incidentIds)
    .where('type', 'in', ['reply', 'resolved'])
    .orderBy('id')
    .execute();

  return incidents.map(({ id, sequenceNumber, kind, sourceId, trip, status, createdAt }) => {
    const problemReport = problemReports.find((report) => report.id === sourceId);
    return {
      id,
      sequenceNumber,
      title: problemReport ? REPORT_CATEGORY_LABELS[problemReport.category] : INCIDENT_KINDS[kind].title,
      description: problemReport?.description ?? debts.find((debt) => debt.id === sourceId)?.disputeReason ?? '',
      trip,
      status,
      createdAt: createdAt.toISOString(),
      replies: replies
        .filter(({ incidentId }) => incidentId === id)
        .map((reply) => ({ id: reply.id, text: reply.message ?? '', createdAt: reply.createdAt.toISOString() })),
    };
  });
}

export async function listOwnReports(
  database: Database,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<OwnReport>> {
  let query = selectReportIncidents(database, userId);
  if (cursor) {
    query = query.where('sequenceNumber', '<', query.clearSelect().select('sequenceNumber').where('id', '=', cursor));
  }
  const incidents = await query
    .orderBy('sequenceNumber', 'desc')
    .limit(limit + 1)
    .execute();
  return buildPage(await listReportViews(database, incidents), limit);
}

export async function getOwnReport(database: Database, userId: string, incidentId: string): Promise<OwnReport> {
  const incidents = await selectReportIncidents(database, userId).where('id', '=', incidentId).execute();
  const [report] = await listReportViews(database, incidents);
  if (!report) throw new ApiError('NOT_FOUND', `report ${incidentId} does not exist`);
  return report;
}
