import { randomUUID } from 'node:crypto';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { RideCheckRow } from '../../database/tables/rides.ts';
import { getBooking } from '../booking-records/queries.ts';
import { addIncidentEvent } from '../incident-records/add-incident-event.ts';
import { openIncident } from '../incident-records/open-incident.ts';
import { lockIncident } from '../incident-records/queries.ts';
import { startEscalation } from '../incident-records/start-escalation.ts';
import { SUMMARY_BY_REASON } from './escalate-ride-check.ts';
import { lockRideCheckRow, type RideCheckReference } from './queries.ts';

/** Restarts the escalation of an earlier request's unresolved incident, or opens a new one. Returns the incident's id. */
async function escalateRequest(transaction: TransactionContext, check: RideCheckRow): Promise<string> {
  const { database } = transaction;
  const incident = check.isHelpRequested && check.incidentId ? await lockIncident(database, check.incidentId) : null;
  if (incident && incident.status !== 'resolved') {
    await addIncidentEvent(transaction, incident.id, { type: 'updated', message: 'The guest asked for help again' });
    await startEscalation(transaction, incident);
    return incident.id;
  }

  const { id: bookingId, campusId } = await getBooking(database, check.bookingId);
  return openIncident(transaction, {
    kind: 'safetyReport',
    sourceId: randomUUID(),
    campusId,
    bookingId,
    summary: `${SUMMARY_BY_REASON[check.reason]}, and the guest answered "I need help".`,
  });
}

/** A guest's equivalent of an SOS. Each request reaches the on-call list, even after an earlier "I'm OK". */
export async function requestGuestHelp(transaction: TransactionContext, reference: RideCheckReference): Promise<void> {
  const check = await lockRideCheckRow(transaction.database, reference);
  const incidentId = await escalateRequest(transaction, check);
  await transaction.database
    .updateTable('rideChecks')
    .set({ incidentId, isHelpRequested: true, answeredAt: null })
    .where('id', '=', check.id)
    .execute();
}
