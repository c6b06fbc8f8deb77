import type { Profile } from '@campus-ride/domain/profile/schemas';
import { SOS_LINK_LIFETIME_MS, type SosEvent, type SosPosition, type SosReport } from '@campus-ride/domain/sos/schemas';
import { addMilliseconds, DAY_MS } from '@campus-ride/domain/time/durations';
import type { AppContext } from '../../context.ts';
import { runInTransaction, type TransactionContext } from '../../database/run-in-transaction.ts';
import type { Database } from '../../database/schema.ts';
import type { SosEventRow } from '../../database/tables/sos.ts';
import { publishResourceChange } from '../../realtime/user-messages.ts';
import { getProfile } from '../auth/queries.ts';
import { addIncidentPositions } from '../incident-records/incident-positions.ts';
import { findLastKnownPosition, selectActorPosition } from '../incident-records/sos-position.ts';
import { createSosEvent } from './create-sos-event.ts';
import { lockSosActor } from './lock-sos-actor.ts';
import { markSafe } from './mark-safe.ts';
import { notifyContact } from './notify-contact.ts';
import { findSosEvent, listOpenSosEvents } from './queries.ts';
import { getSosEvent } from './sos-event-views.ts';

const MAX_REPORT_AGE_MS = 30 * DAY_MS;

interface ReportRequest {
  actor: Profile;
  eventId: string;
  report: SosReport;
  publicUrl: string;
}

function clampTimestamp(timestamp: string, now: Date): string {
  const ageMs = Math.min(Math.max(now.getTime() - Date.parse(timestamp), 0), MAX_REPORT_AGE_MS);
  return addMilliseconds(now, -ageMs).toISOString();
}

/** A wrong device clock must not cause an SOS to be refused. */
function clampTimestamps({ triggeredAt, position, ...report }: SosReport, now: Date): SosReport {
  return {
    ...report,
    triggeredAt: clampTimestamp(triggeredAt, now),
    position: position && { ...position, reportedAt: clampTimestamp(position.reportedAt, now) },
  };
}

/** A device reports its position for its newest event only, but the contact may have opened an earlier link. */
async function updatePositions(
  { database, now }: TransactionContext,
  reportedEvent: SosEventRow,
  devicePosition: SosPosition | null,
): Promise<void> {
  const openEvents = await listOpenSosEvents(database, reportedEvent.actorId, now);
  const position = await findLastKnownPosition(database, {
    ...reportedEvent,
    position: selectActorPosition(reportedEvent.position, devicePosition),
  });
  if (!position) return;

  const events = [
    reportedEvent,
    ...openEvents.filter((event) => selectActorPosition(event.position, position) === position),
  ];
  const eventIds = events.map(({ id }) => id);
  await database
    .updateTable('sosEvents')
    .set({ position: JSON.stringify(position) })
    .where('id', 'in', eventIds)
    .execute();

  const incidentPosition = { ...position, recordedAt: new Date(position.reportedAt) };
  for (const incidentId of new Set(events.map((event) => event.incidentId))) {
    await addIncidentPositions(database, incidentId, 'reporter', [incidentPosition]);
  }
}

/**
 * Whether "I'm safe" for a later press overtook `event` on its way to the server. A press that is dated more than a
 * link's lifetime before that one is taken to be new, from a device whose clock was reset.
 */
async function isEndedByLaterPress(database: Database, { actorId, triggeredAt }: SosEventRow): Promise<boolean> {
  const laterEvent = await database
    .selectFrom('sosEvents')
    .select('id')
    .where('actorId', '=', actorId)
    .where('markedSafeAt', 'is not', null)
    .where('triggeredAt', '>', triggeredAt)
    .where('triggeredAt', '<', addMilliseconds(triggeredAt, SOS_LINK_LIFETIME_MS))
    .executeTakeFirst();
  return laterEvent !== undefined;
}

async function applyReport(
  transaction: TransactionContext,
  { actor, eventId, report, publicUrl }: ReportRequest,
): Promise<void> {
  const { database } = transaction;
  const storedEvent = await findSosEvent(database, actor.id, eventId);
  if (storedEvent?.markedSafeAt) return;
  if (!storedEvent) await createSosEvent(transaction, actor, eventId, report);

  const event = await database
    .updateTable('sosEvents')
    .set({ wasComposerOpened: report.wasComposerOpened || storedEvent?.wasComposerOpened === true })
    .where('id', '=', eventId)
    .returningAll()
    .executeTakeFirstOrThrow();
  await updatePositions(transaction, event, report.position);

  const isEnded = report.isMarkedSafe || (await isEndedByLaterPress(database, event));
  if (isEnded) await markSafe(transaction, event, publicUrl);
  else if (!storedEvent) await notifyContact(transaction, event, publicUrl);

  // A position arrives every few seconds, and must not make the user's apps reload their events each time.
  if (isEnded || !storedEvent) publishResourceChange(transaction, actor.id, 'sos');
}

/** The event, its incident and its queued SMS messages commit together, so the event is written before any is sent. */
export async function reportSos(
  context: AppContext,
  actorId: string,
  eventId: string,
  deviceReport: SosReport,
): Promise<SosEvent> {
  await runInTransaction(context, async (transaction) => {
    await lockSosActor(transaction.database, actorId);
    const actor = await getProfile(transaction.database, actorId);
    const report = clampTimestamps(deviceReport, transaction.now);
    await applyReport(transaction, { actor, eventId, report, publicUrl: context.config.publicUrl });
  });
  return getSosEvent(context, actorId, eventId);
}
