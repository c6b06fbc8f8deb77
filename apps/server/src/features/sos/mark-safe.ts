import { composeSafeSms } from '@campus-ride/domain/sos/sos-sms';
import { addMilliseconds } from '@campus-ride/domain/time/durations';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { Database } from '../../database/schema.ts';
import type { SmsMessageRow } from '../../database/tables/sms.ts';
import type { SosEventRow } from '../../database/tables/sos.ts';
import { getProfile } from '../auth/queries.ts';
import { hasSmsFailed } from '../sms/queries.ts';
import { cancelContactSms } from './cancel-contact-sms.ts';
import { enqueueContactSms } from './enqueue-contact-sms.ts';
import { findEventCar } from './find-event-car.ts';
import { MIN_RESEND_INTERVAL_MS } from './notify-contact.ts';
import { listOpenSosEvents } from './queries.ts';
import { markIncidentSafe } from './sos-incident.ts';

function isLaterPress(event: SosEventRow, other: SosEventRow): boolean {
  const intervalMs = event.triggeredAt.getTime() - other.triggeredAt.getTime();
  return intervalMs === 0 ? BigInt(event.sequenceNumber) > BigInt(other.sequenceNumber) : intervalMs > 0;
}

/** From here on, the event's link shows only what the row holds. */
async function endSosEvent({ database, now }: TransactionContext, event: SosEventRow): Promise<void> {
  const details = JSON.stringify({ ...event.details, car: await findEventCar(database, event) });
  await database
    .updateTable('sosEvents')
    .set({ details, markedSafeAt: now, isContactSmsDeferred: false })
    .where('id', '=', event.id)
    .execute();
}

function findLastSafeSms(database: Database, actorId: string, phone: string): Promise<SmsMessageRow | undefined> {
  return database
    .selectFrom('sosEvents')
    .innerJoin('smsMessages', 'smsMessages.id', 'sosEvents.safeSmsId')
    .selectAll('smsMessages')
    .where('actorId', '=', actorId)
    .where('recipient', '=', phone)
    .orderBy('smsMessages.createdAt', 'desc')
    .orderBy('sequenceNumber', 'desc')
    .limit(1)
    .executeTakeFirst();
}

function isRecentlySent(message: SmsMessageRow, now: Date): boolean {
  return !hasSmsFailed(message) && message.createdAt > addMilliseconds(now, -MIN_RESEND_INTERVAL_MS);
}

async function enqueueSafeSms(transaction: TransactionContext, actorId: string, phone: string): Promise<string | null> {
  const text = composeSafeSms(await getProfile(transaction.database, actorId));
  await cancelContactSms(transaction, actorId, phone);
  return enqueueContactSms(transaction, { accountId: actorId, to: phone, text });
}

/** `events` are the ended events that name the contact at `phone`. A contact who heard of none is sent nothing. */
async function notifyContactOfSafety(
  transaction: TransactionContext,
  actorId: string,
  phone: string,
  events: SosEventRow[],
): Promise<void> {
  const { database, now } = transaction;
  const lastSafeSms = await findLastSafeSms(database, actorId, phone);
  const hasServerSms = events.some(({ contactSmsId }) => contactSmsId !== null);
  // A press cancels the queued "I'm safe" of the previous SOS, of which the contact did hear.
  const isAlerted = hasServerSms || lastSafeSms?.isCancelled || events.some((event) => event.wasComposerOpened);
  if (!isAlerted) return;

  // The rate of the server's SOS messages bounds that of their endings. Nothing else bounds the others.
  const isRepeat = !hasServerSms && lastSafeSms !== undefined && isRecentlySent(lastSafeSms, now);
  const safeSmsId = isRepeat ? lastSafeSms.id : await enqueueSafeSms(transaction, actorId, phone);

  const eventIds = events.map(({ id }) => id);
  await database.updateTable('sosEvents').set({ safeSmsId }).where('id', 'in', eventIds).execute();
}

/** Ends `safeEvent` and every earlier press. Nobody is told of that while a later press that concerns them is open. */
export async function markSafe(
  transaction: TransactionContext,
  safeEvent: SosEventRow,
  publicUrl: string,
): Promise<void> {
  const openEvents = await listOpenSosEvents(transaction.database, safeEvent.actorId, transaction.now);
  const laterEvents = openEvents.filter((event) => isLaterPress(event, safeEvent));
  const endedEvents = [...openEvents.filter((event) => isLaterPress(safeEvent, event)), safeEvent];
  for (const event of endedEvents) await endSosEvent(transaction, event);

  for (const incidentId of new Set(endedEvents.map((event) => event.incidentId))) {
    if (laterEvents.some((event) => event.incidentId === incidentId)) continue;
    await markIncidentSafe(transaction, incidentId, publicUrl);
  }
  for (const [phone, events] of Map.groupBy(endedEvents, (event) => event.contactPhone)) {
    if (phone === null || laterEvents.some((event) => event.contactPhone === phone)) continue;
    await notifyContactOfSafety(transaction, safeEvent.actorId, phone, events);
  }
}
