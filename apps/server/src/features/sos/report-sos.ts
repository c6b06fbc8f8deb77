import { selectNewerPosition } from '@campus-ride/domain/sos/alert-rules';
import { SOS_REPEAT_WINDOW_MS, type SosEvent, type SosReport } from '@campus-ride/domain/sos/schemas';
import { addMilliseconds, DAY_MS } from '@campus-ride/domain/time/durations';
import type { AppContext } from '../../context.ts';
import { runInTransaction, type TransactionContext } from '../../database/run-in-transaction.ts';
import type { Database } from '../../database/schema.ts';
import type { UserRow } from '../../database/tables/auth.ts';
import type { SosEventRow } from '../../database/tables/sos.ts';
import { publishResourceChange } from '../../realtime/user-messages.ts';
import { lockUser } from '../auth/queries.ts';
import { createSosEvent } from './create-sos-event.ts';
import { enqueueAlertSms, enqueueSafeSms } from './enqueue-sos-sms.ts';
import { findLastKnownPosition } from './last-known-position.ts';
import { getSosEvent } from './queries.ts';

const MAX_REPORT_AGE_MS = 30 * DAY_MS;

function clampTimestamp(timestamp: string, now: Date): string {
  const ageMs = Math.min(Math.max(now.getTime() - Date.parse(timestamp), 0), MAX_REPORT_AGE_MS);
  return addMilliseconds(now, -ageMs).toISOString();
}

/** A wrong device clock must not cause an alert to be refused. */
function clampTimestamps({ triggeredAt, position, ...report }: SosReport, now: Date): SosReport {
  return {
    ...report,
    triggeredAt: clampTimestamp(triggeredAt, now),
    position: position && { ...position, reportedAt: clampTimestamp(position.reportedAt, now) },
  };
}

/** Finds the event with `eventId`, or else the one that `report` repeats. */
async function findReportedEvent(
  database: Database,
  actorId: string,
  eventId: string,
  report: SosReport,
): Promise<SosEventRow | undefined> {
  const actorEvents = database.selectFrom('sosEvents').selectAll().where('actorId', '=', actorId);
  const event = await actorEvents.where('id', '=', eventId).executeTakeFirst();
  if (event) return event;

  const triggeredAt = new Date(report.triggeredAt);
  return actorEvents
    .where('markedSafeAt', 'is', null)
    .where('triggeredAt', '>', addMilliseconds(triggeredAt, -SOS_REPEAT_WINDOW_MS))
    // An alert that has ended cannot be a repeat of a later one, which it would otherwise mark as safe.
    .where('triggeredAt', '<=', addMilliseconds(triggeredAt, report.isMarkedSafe ? 0 : SOS_REPEAT_WINDOW_MS))
    .executeTakeFirst();
}

async function applyReport(
  transaction: TransactionContext,
  actor: UserRow,
  event: SosEventRow,
  report: SosReport,
): Promise<void> {
  const { database, now } = transaction;
  const position = await findLastKnownPosition(database, {
    ...event,
    position: selectNewerPosition(event.position, report.position),
  });
  await database
    .updateTable('sosEvents')
    .set({
      position: position && JSON.stringify(position),
      wasComposerOpened: event.wasComposerOpened || report.wasComposerOpened,
      markedSafeAt: report.isMarkedSafe ? now : null,
    })
    .where('id', '=', event.id)
    .execute();

  if (report.isMarkedSafe) await enqueueSafeSms(transaction, actor, event);
  publishResourceChange(transaction, actor.id, 'sos');
}

/** The event and its queued SMS messages commit together, so the event is written before any is sent. */
export async function reportSos(
  context: AppContext,
  actorId: string,
  eventId: string,
  deviceReport: SosReport,
): Promise<SosEvent> {
  const storedEvent = await runInTransaction(context, async (transaction) => {
    const { database, now } = transaction;
    const actor = await lockUser(transaction, actorId);
    const report = clampTimestamps(deviceReport, now);

    const existingEvent = await findReportedEvent(database, actorId, eventId, report);
    const event = existingEvent ?? (await createSosEvent(database, actor, eventId, report));
    if (!existingEvent) {
      await enqueueAlertSms(transaction, actor, event, {
        publicUrl: context.config.publicUrl,
        isMarkedSafe: report.isMarkedSafe,
      });
    }
    if (event.markedSafeAt === null) await applyReport(transaction, actor, event, report);
    return event;
  });
  return getSosEvent(context, actorId, storedEvent.id);
}
