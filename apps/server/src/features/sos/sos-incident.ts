import type { Profile } from '@campus-ride/domain/profile/schemas';
import type { SosActorType } from '@campus-ride/domain/sos/schemas';
import { addMilliseconds, HOUR_MS } from '@campus-ride/domain/time/durations';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { Database } from '../../database/schema.ts';
import type { IncidentRow } from '../../database/tables/incidents.ts';
import { getDriver } from '../drivers/queries.ts';
import { addIncidentEvent } from '../incident-records/add-incident-event.ts';
import { addIncidentDriver, addIncidentPerson, addIncidentUser } from '../incident-records/incident-people.ts';
import { openIncident } from '../incident-records/open-incident.ts';
import { lockIncident } from '../incident-records/queries.ts';
import { addBookingRiders, attachIncidentBooking } from '../incident-records/record-incident-ride.ts';
import { isEscalationPending, startEscalation } from '../incident-records/start-escalation.ts';
import { cancelStaffSms, enqueueStaffSms, listIncidentRecipients } from '../incidents/incident-recipients.ts';
import type { RideDetails } from './get-ride-details.ts';

/** Presses closer together than this belong to one incident, until staff resolve it. */
const INCIDENT_WINDOW_MS = HOUR_MS;

interface SosPress {
  eventId: string;
  actor: Profile;
  actorType: SosActorType;
  ride: RideDetails;
}

async function lockCurrentIncident(
  { database, now }: TransactionContext,
  { actor, ride }: SosPress,
): Promise<IncidentRow | null> {
  const lastEvent = await database
    .selectFrom('sosEvents')
    .select('incidentId')
    .where('actorId', '=', actor.id)
    .where('campusId', '=', ride.campusId)
    .where('receivedAt', '>', addMilliseconds(now, -INCIDENT_WINDOW_MS))
    .orderBy('sequenceNumber', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!lastEvent) return null;

  const incident = await lockIncident(database, lastEvent.incidentId);
  return incident.status === 'resolved' ? null : incident;
}

async function reopenIncident(
  transaction: TransactionContext,
  incident: IncidentRow,
  { ride }: SosPress,
): Promise<string> {
  const { database } = transaction;
  // A queued SMS may say "now marked safe", and an escalation skips a recipient who has a queued SMS.
  if (incident.markedSafeAt) await cancelStaffSms(transaction, incident.id);
  await database.updateTable('incidents').set({ markedSafeAt: null }).where('id', '=', incident.id).execute();
  if (ride.bookingId !== null) await attachIncidentBooking(database, incident.id, ride.bookingId);
  await addIncidentEvent(transaction, incident.id, { type: 'updated', message: 'SOS pressed again' });
  await startEscalation(transaction, incident);
  return incident.id;
}

function openSosIncident(
  transaction: TransactionContext,
  { eventId, actor, actorType, ride }: SosPress,
): Promise<string> {
  return openIncident(transaction, {
    kind: 'sos',
    sourceId: eventId,
    campusId: ride.campusId,
    bookingId: ride.bookingId,
    reporterId: actor.id,
    summary: `The ${actorType} pressed SOS.`,
  });
}

async function addPeople(database: Database, incidentId: string, { actor, actorType, ride }: SosPress): Promise<void> {
  if (actorType === 'rider') await addIncidentUser(database, incidentId, { userId: actor.id, role: 'rider' });
  else await addIncidentDriver(database, incidentId, actor.id, await getDriver(database, actor.id));

  for (const booking of ride.carriedBookings) await addBookingRiders(database, incidentId, booking);
  if (actor.trustedContact) {
    await addIncidentPerson(database, incidentId, { ...actor.trustedContact, role: 'trustedContact' });
  }
}

/** Opens an incident for the press, or restarts the escalation of the current one. Returns the incident's id. */
export async function escalatePress(transaction: TransactionContext, press: SosPress): Promise<string> {
  const currentIncident = await lockCurrentIncident(transaction, press);
  const incidentId = currentIncident
    ? await reopenIncident(transaction, currentIncident, press)
    : await openSosIncident(transaction, press);
  await addPeople(transaction.database, incidentId, press);
  return incidentId;
}

/** The escalation continues until a person acknowledges it, because "I'm safe" can be pressed under duress. */
export async function markIncidentSafe(
  transaction: TransactionContext,
  incidentId: string,
  publicUrl: string,
): Promise<void> {
  const { database, now } = transaction;
  const incident = await database
    .updateTable('incidents')
    .set({ markedSafeAt: now })
    .where('id', '=', incidentId)
    .returningAll()
    .executeTakeFirstOrThrow();
  await addIncidentEvent(transaction, incidentId, { type: 'updated', message: 'They said “I’m safe”' });
  // The first SMS of that escalation will say so.
  if (await isEscalationPending(database, incidentId)) return;

  const recipients = await listIncidentRecipients(database, incidentId);
  for (const recipient of recipients.filter(({ lastSmsStatus }) => lastSmsStatus !== 'queued')) {
    await enqueueStaffSms(transaction, incident, recipient, { publicUrl, hasDetails: false });
  }
}
