import { ApiError } from '@campus-ride/domain/api/api-error';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { IncidentRow } from '../../database/tables/incidents.ts';
import { publishResourceChange } from '../../realtime/user-messages.ts';
import { addIncidentEvent } from '../incident-records/add-incident-event.ts';
import { getIncident, lockIncident } from '../incident-records/queries.ts';
import { cancelStaffSms } from './incident-recipients.ts';
import { notifyReporter } from './notify-reporter.ts';

export interface StaffAction {
  incidentId: string;
  /** Who acted. The timeline shows it, and the reporter sees who acknowledged. */
  staffName: string;
}

interface StaffMessage extends StaffAction {
  message: string;
}

async function stopEscalation(transaction: TransactionContext, incidentId: string): Promise<void> {
  await transaction.database.deleteFrom('escalationSteps').where('incidentId', '=', incidentId).execute();
  await cancelStaffSms(transaction, incidentId);
}

function assertUnresolved({ status, sequenceNumber }: IncidentRow): void {
  if (status === 'resolved') throw new ApiError('INCIDENT_RESOLVED', `incident ${sequenceNumber} is already resolved`);
}

/** Ends the escalation. A second acknowledgement changes nothing. */
export async function acknowledgeIncident(
  transaction: TransactionContext,
  { incidentId, staffName }: StaffAction,
): Promise<void> {
  const { database, now } = transaction;
  const incident = await lockIncident(database, incidentId);
  assertUnresolved(incident);
  if (incident.status === 'acknowledged') return;

  await database
    .updateTable('incidents')
    .set({ status: 'acknowledged', acknowledgedAt: now })
    .where('id', '=', incidentId)
    .execute();
  await stopEscalation(transaction, incidentId);
  await addIncidentEvent(transaction, incidentId, { type: 'acknowledged', staffName });
  if (incident.isUrgent) {
    await notifyReporter(transaction, incident, 'acknowledged', `${staffName} has seen it and may call you.`);
  } else if (incident.reporterId !== null) {
    publishResourceChange(transaction, incident.reporterId, 'reports');
  }
}

/** Only staff see a note. */
export async function addIncidentNote(
  transaction: TransactionContext,
  { incidentId, staffName, message }: StaffMessage,
): Promise<void> {
  await getIncident(transaction.database, incidentId);
  await addIncidentEvent(transaction, incidentId, { type: 'note', staffName, message });
}

export async function replyToIncident(
  transaction: TransactionContext,
  { incidentId, staffName, message }: StaffMessage,
): Promise<void> {
  const incident = await getIncident(transaction.database, incidentId);
  const isNotified = await notifyReporter(transaction, incident, 'reply', message);
  if (!isNotified) {
    throw new ApiError('INVALID_REQUEST', `incident ${incident.sequenceNumber} has no reporter with an account`);
  }
  await addIncidentEvent(transaction, incidentId, { type: 'reply', staffName, message });
}

/** Expires the links to the staff page, and sends `message` to the reporter if there is one. */
export async function resolveIncident(
  transaction: TransactionContext,
  { incidentId, staffName, message }: StaffMessage,
): Promise<void> {
  const { database, now } = transaction;
  const incident = await lockIncident(database, incidentId);
  assertUnresolved(incident);
  // Otherwise the debt would stay disputed, and so uncollected, with nothing in the queue.
  if (incident.kind === 'debtDispute') {
    throw new ApiError(
      'DEBT_UNRESOLVED',
      `incident ${incident.sequenceNumber} is resolved when debt ${incident.sourceId} is paid, waived or upheld`,
    );
  }

  await database
    .updateTable('incidents')
    .set({ status: 'resolved', resolvedAt: now })
    .where('id', '=', incidentId)
    .execute();
  await stopEscalation(transaction, incidentId);
  await database.deleteFrom('incidentRecipients').where('incidentId', '=', incidentId).execute();
  await addIncidentEvent(transaction, incidentId, { type: 'resolved', staffName, message });
  await notifyReporter(transaction, incident, 'resolved', message);
}
