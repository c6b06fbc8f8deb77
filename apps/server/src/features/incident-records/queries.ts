import { ApiError } from '@campus-ride/domain/api/api-error';
import type { Database, DatabaseTransaction } from '../../database/schema.ts';
import type { IncidentPersonRow, IncidentRow } from '../../database/tables/incidents.ts';

function createIncidentNotFoundError(identifier: string | number): ApiError {
  return new ApiError('NOT_FOUND', `incident ${identifier} does not exist`);
}

export function getIncident(database: Database, incidentId: string): Promise<IncidentRow> {
  return database
    .selectFrom('incidents')
    .selectAll()
    .where('id', '=', incidentId)
    .executeTakeFirstOrThrow(() => createIncidentNotFoundError(incidentId));
}

export function getIncidentByNumber(database: Database, sequenceNumber: number): Promise<IncidentRow> {
  return database
    .selectFrom('incidents')
    .selectAll()
    .where('sequenceNumber', '=', sequenceNumber)
    .executeTakeFirstOrThrow(() => createIncidentNotFoundError(sequenceNumber));
}

/** An SOS waits for this lock, so a transaction that holds it must not wait for a user, campus or booking lock. */
export function lockIncident(database: DatabaseTransaction, incidentId: string): Promise<IncidentRow> {
  return database
    .selectFrom('incidents')
    .selectAll()
    .where('id', '=', incidentId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createIncidentNotFoundError(incidentId));
}

/** In the order in which they were added. */
export function listIncidentPeople(database: Database, incidentId: string): Promise<IncidentPersonRow[]> {
  return database
    .selectFrom('incidentPeople')
    .selectAll()
    .where('incidentId', '=', incidentId)
    .orderBy('sequenceNumber')
    .execute();
}

export async function findIncidentReporter(
  database: Database,
  { id, reporterId }: IncidentRow,
): Promise<IncidentPersonRow | undefined> {
  if (reporterId === null) return undefined;
  const people = await listIncidentPeople(database, id);
  return people.findLast(({ userId }) => userId === reporterId);
}
