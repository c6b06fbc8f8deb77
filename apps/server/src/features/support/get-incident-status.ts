import type { IncidentStatus, LastPosition } from '@campus-ride/domain/console/incidents';
import { describePosition } from '@campus-ride/domain/sos/describe-position';
import { sql } from 'kysely';
import type { Database } from '../../database/schema.ts';
import type { IncidentRow } from '../../database/tables/incidents.ts';
import { buildScopeFilter, type CampusScope } from '../campuses/campus-scope.ts';
import { getCampus } from '../campuses/get-campus.ts';
import { findLastPosition } from '../incidents/queries.ts';
import { buildIncidentSummary, selectIncidentSummaries } from './incident-summaries.ts';
import { buildPositionView } from './record-views.ts';

export async function findLastPositionView(database: Database, incident: IncidentRow): Promise<LastPosition> {
  const position = await findLastPosition(database, incident);
  if (!position) return null;

  const { stops } = await getCampus(database, incident.campusId);
  return { ...buildPositionView(position), description: describePosition(stops, position) };
}

export async function getIncidentStatus(database: Database, scope: CampusScope): Promise<IncidentStatus> {
  const isUnresolved = sql<boolean>`status <> 'resolved' and ${buildScopeFilter(scope, 'campusId')}`;
  const counts = await database
    .selectFrom('incidents')
    .select(['campusId', sql<number>`count(*)::integer`.as('count')])
    .where(isUnresolved)
    .groupBy('campusId')
    .execute();
  const urgentRows = await selectIncidentSummaries(database)
    .where(isUnresolved)
    .where('isUrgent', '=', true)
    .orderBy('sequenceNumber')
    .execute();

  const urgentIncidents = [];
  for (const row of urgentRows) {
    urgentIncidents.push({ ...buildIncidentSummary(row), lastPosition: await findLastPositionView(database, row) });
  }
  return {
    urgentIncidents,
    unresolvedCountByCampusId: Object.fromEntries(counts.map(({ campusId, count }) => [campusId, count])),
  };
}
