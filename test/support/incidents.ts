import { randomUUID } from 'node:crypto';
import { reportProblemEndpoint } from '@campus-ride/domain/incidents/endpoints';
import type { ProblemReport } from '@campus-ride/domain/incidents/schemas';
import { runInTransaction } from '@campus-ride/server/database/run-in-transaction';
import { saveOnCallContacts } from '@campus-ride/server/features/campuses/on-call-contacts';
import { getIncidentDetails } from '@campus-ride/server/features/incidents/queries';
import { acknowledgeIncident, resolveIncident } from '@campus-ride/server/features/incidents/staff-actions';
import type { TestApp } from './create-test-app.ts';
import type { TestUser } from './users.ts';

export const ON_CALL_CONTACTS = [
  { name: 'Kwesi', phone: '+233240000001' },
  { name: 'Efua', phone: '+233240000002' },
  { name: 'Abena', phone: '+233240000003' },
];

export function saveTestOnCallList(app: TestApp) {
  return saveOnCallContacts(app.context.database, app.campusId, ON_CALL_CONTACTS);
}

/** Oldest first. */
export function listStoredIncidents(app: TestApp) {
  return app.context.database.selectFrom('incidents').selectAll().orderBy('sequenceNumber').execute();
}

export async function getLatestIncident(app: TestApp) {
  const incident = (await listStoredIncidents(app)).at(-1);
  if (!incident) throw new Error('no incident exists');
  return incident;
}

export async function getLatestIncidentDetails(app: TestApp) {
  return getIncidentDetails(app.context.database, await getLatestIncident(app));
}

export async function acknowledgeLatestIncident(app: TestApp) {
  const action = { incidentId: (await getLatestIncident(app)).id, staffName: 'Efua' };
  await runInTransaction(app.context, (transaction) => acknowledgeIncident(transaction, action));
}

export async function resolveLatestIncident(app: TestApp, message = 'Security met you at the gate.') {
  const action = { incidentId: (await getLatestIncident(app)).id, staffName: 'Efua', message };
  await runInTransaction(app.context, (transaction) => resolveIncident(transaction, action));
}

export function reportTestProblem(rider: TestUser, booking: { id: string }, overrides: Partial<ProblemReport> = {}) {
  const body = { id: randomUUID(), category: 'safety', description: 'The driver was drunk', ...overrides } as const;
  return rider.api.request(reportProblemEndpoint, { params: { id: booking.id }, body });
}
