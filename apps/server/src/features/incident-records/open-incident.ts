import { INCIDENT_KINDS } from '@campus-ride/domain/incidents/incident-kinds';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { IncidentRow } from '../../database/tables/incidents.ts';
import { publishResourceChange } from '../../realtime/user-messages.ts';
import { addIncidentEvent } from './add-incident-event.ts';
import { addIncidentUser } from './incident-people.ts';
import { attachIncidentBooking } from './record-incident-ride.ts';
import { startEscalation } from './start-escalation.ts';

interface NewIncident extends Pick<IncidentRow, 'kind' | 'sourceId' | 'campusId' | 'summary'> {
  bookingId?: string | null;
  reporterId?: string;
  /** The riders concerned, other than those of the booking. */
  userIds?: string[];
}

/**
 * Returns the id of the incident, and escalates it if its kind is urgent. A repeat with the same `kind` and `sourceId`
 * changes nothing. It takes no user, campus or booking lock.
 */
export async function openIncident(
  transaction: TransactionContext,
  { userIds = [], ...values }: NewIncident,
): Promise<string> {
  const { database, now } = transaction;
  const incident = await database
    .insertInto('incidents')
    .values({ ...values, isUrgent: INCIDENT_KINDS[values.kind].isUrgent, createdAt: now })
    .onConflict((conflict) => conflict.columns(['kind', 'sourceId']).doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!incident) {
    const storedIncident = await database
      .selectFrom('incidents')
      .select('id')
      .where('kind', '=', values.kind)
      .where('sourceId', '=', values.sourceId)
      .executeTakeFirstOrThrow();
    return storedIncident.id;
  }

  await addIncidentEvent(transaction, incident.id, { type: 'opened' });
  for (const userId of userIds) await addIncidentUser(database, incident.id, { userId, role: 'rider' });
  if (incident.bookingId !== null) await attachIncidentBooking(database, incident.id, incident.bookingId);
  if (incident.reporterId !== null) publishResourceChange(transaction, incident.reporterId, 'reports');
  if (incident.isUrgent) await startEscalation(transaction, incident);
  return incident.id;
}
