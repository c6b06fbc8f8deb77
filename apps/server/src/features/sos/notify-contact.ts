import { composeSosDetailsSms, composeSosLinkSms } from '@campus-ride/domain/sos/sos-sms';
import { addMilliseconds, MINUTE_MS } from '@campus-ride/domain/time/durations';
import type { AppContext } from '../../context.ts';
import { runInTransaction, type TransactionContext } from '../../database/run-in-transaction.ts';
import type { Database } from '../../database/schema.ts';
import type { SmsMessageRow } from '../../database/tables/sms.ts';
import type { SosEventRow } from '../../database/tables/sos.ts';
import { getProfile } from '../auth/queries.ts';
import { addIncidentEvent } from '../incident-records/add-incident-event.ts';
import { hasSmsFailed } from '../sms/queries.ts';
import { cancelContactRetries, cancelQueuedSafeSms } from './cancel-contact-sms.ts';
import { enqueueContactSms } from './enqueue-contact-sms.ts';
import { sendDeferredSosJob } from './job-definitions.ts';
import { lockSosActor } from './lock-sos-actor.ts';
import { findSosEvent, listOpenSosEvents } from './queries.ts';

export const MIN_RESEND_INTERVAL_MS = MINUTE_MS;

/** The SMS with which an open event, other than `event`, has already reached the same contact. */
async function findEarlierSmsId({ database, now }: TransactionContext, event: SosEventRow): Promise<string | null> {
  const openEvents = await listOpenSosEvents(database, event.actorId, now);
  const earlierEvent = openEvents.findLast(
    ({ id, contactPhone, contactSmsId }) => id !== event.id && contactPhone === event.contactPhone && contactSmsId,
  );
  return earlierEvent?.contactSmsId ?? null;
}

function findLastSosSms(database: Database, actorId: string): Promise<SmsMessageRow | undefined> {
  return database
    .selectFrom('sosEvents')
    .innerJoin('smsMessages', 'smsMessages.id', 'sosEvents.contactSmsId')
    .selectAll('smsMessages')
    .where('actorId', '=', actorId)
    .orderBy('smsMessages.createdAt', 'desc')
    .orderBy('sequenceNumber', 'desc')
    .limit(1)
    .executeTakeFirst();
}

/** The SMS also stands for each deferred event that has the same contact. */
async function enqueueSosSms(transaction: TransactionContext, event: SosEventRow, publicUrl: string): Promise<void> {
  const { database } = transaction;
  const { id, actorId, incidentId, contactName, contactPhone, linkToken } = event;
  if (contactPhone === null) return;

  const sender = await getProfile(database, actorId);
  const sms = { accountId: actorId, to: contactPhone, isResend: (await findEarlierSmsId(transaction, event)) !== null };
  const linkText = composeSosLinkSms(sender, `${publicUrl}/t/sos/${linkToken}`);
  const contactSmsId = await enqueueContactSms(transaction, { ...sms, text: linkText });
  await database
    .updateTable('sosEvents')
    .set({ contactSmsId, isContactSmsDeferred: false })
    .where((builder) => builder.and({ actorId, contactPhone }))
    .where((builder) => builder('id', '=', id).or('isContactSmsDeferred', '=', true))
    .execute();
  if (contactSmsId === null) return;

  const detailsText = composeSosDetailsSms(sender, event);
  await enqueueContactSms(transaction, { ...sms, text: detailsText, precedingSmsId: contactSmsId });
  await cancelContactRetries(transaction, actorId, contactPhone);
  await addIncidentEvent(transaction, incidentId, { type: 'sms', recipientName: contactName, smsId: contactSmsId });
}

async function deferSosSms(transaction: TransactionContext, event: SosEventRow, startAfter: Date): Promise<void> {
  await transaction.database
    .updateTable('sosEvents')
    .set({ isContactSmsDeferred: true, contactSmsId: await findEarlierSmsId(transaction, event) })
    .where('id', '=', event.id)
    .execute();
  await transaction.enqueueJob(sendDeferredSosJob, { actorId: event.actorId, eventId: event.id }, { startAfter });
}

/**
 * Sends the contact a new event, at most once per `MIN_RESEND_INTERVAL_MS` of the server's clock unless the last SMS
 * failed. An event that arrives within the interval is deferred to its end.
 */
export async function notifyContact(
  transaction: TransactionContext,
  event: SosEventRow,
  publicUrl: string,
): Promise<void> {
  const { database, now } = transaction;
  if (event.contactPhone === null) return;
  await cancelQueuedSafeSms(transaction, event.actorId, event.contactPhone);

  const lastSms = await findLastSosSms(database, event.actorId);
  const sendAt = lastSms && !hasSmsFailed(lastSms) ? addMilliseconds(lastSms.createdAt, MIN_RESEND_INTERVAL_MS) : now;
  if (sendAt > now) await deferSosSms(transaction, event, sendAt);
  else await enqueueSosSms(transaction, event, publicUrl);
}

function getLatestDeferredEvent(database: Database, { actorId, contactPhone }: SosEventRow): Promise<SosEventRow> {
  return database
    .selectFrom('sosEvents')
    .selectAll()
    .where((builder) => builder.and({ actorId, contactPhone, isContactSmsDeferred: true }))
    .orderBy('triggeredAt', 'desc')
    .orderBy('sequenceNumber', 'desc')
    .executeTakeFirstOrThrow();
}

/** Sends the contact of `eventId` their latest deferred press, since presses can reach the server in any order. */
export function sendDeferredSos(
  context: AppContext,
  { actorId, eventId }: { actorId: string; eventId: string },
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const { database } = transaction;
    await lockSosActor(database, actorId);
    const event = await findSosEvent(database, actorId, eventId);
    if (!event?.isContactSmsDeferred) return;

    await notifyContact(transaction, await getLatestDeferredEvent(database, event), context.config.publicUrl);
  });
}
