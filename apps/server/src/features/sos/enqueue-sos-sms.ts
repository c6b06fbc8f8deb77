import { formatPhoneNumber } from '@campus-ride/domain/phone/phone-number';
import { composeSafeText, composeSosText } from '@campus-ride/domain/sos/sos-texts';
import { DAY_MS } from '@campus-ride/domain/time/durations';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { UserRow } from '../../database/tables/auth.ts';
import type { SosEventRow } from '../../database/tables/sos.ts';
import { consumeRateLimit, type RateLimit } from '../../rate-limits/consume-rate-limit.ts';
import { getCampus } from '../campuses/get-campus.ts';
import { enqueueSms } from '../sms/enqueue-sms.ts';

// No other SMS counts here. This only stops a script that raises and ends alerts in a loop; its alerts are still logged.
const SOS_SMS_RATE_LIMIT: RateLimit = { name: 'sos-sms', maxCount: 200, windowMs: DAY_MS };

type TextComposer = (senderName: string) => string;

async function enqueueSosSms(
  transaction: TransactionContext,
  accountId: string,
  to: string,
  text: string,
): Promise<string | null> {
  const { isAllowed } = await consumeRateLimit(transaction.database, SOS_SMS_RATE_LIMIT, accountId, transaction.now);
  return isAllowed ? enqueueSms(transaction, { accountId, to, text, purpose: 'sos' }) : null;
}

async function enqueueContactSms(
  transaction: TransactionContext,
  actor: UserRow,
  event: SosEventRow,
  composeText: TextComposer,
): Promise<string | null> {
  if (event.contactPhone === null) return null;
  return enqueueSosSms(transaction, actor.id, event.contactPhone, composeText(actor.name ?? 'Someone'));
}

async function enqueueOperatorSms(
  transaction: TransactionContext,
  actor: UserRow,
  event: SosEventRow,
  composeText: TextComposer,
): Promise<void> {
  const { operatorSmsNumber } = await getCampus(transaction.database, event.campusId);
  const senderName = `${actor.name ?? 'Someone'} (${event.actorType}, ${formatPhoneNumber(actor.phone ?? '')})`;
  await enqueueSosSms(transaction, actor.id, operatorSmsNumber, composeText(senderName));
}

/** The contact gets no SMS for an alert that was already marked safe when it synced. */
export async function enqueueAlertSms(
  transaction: TransactionContext,
  actor: UserRow,
  event: SosEventRow,
  { publicUrl, isMarkedSafe }: { publicUrl: string; isMarkedSafe: boolean },
): Promise<void> {
  const trackingUrl = event.linkToken && `${publicUrl}/t/sos/${event.linkToken}`;
  const composeText: TextComposer = (senderName) => composeSosText({ ...event, senderName, trackingUrl });

  const contactSmsId = isMarkedSafe ? null : await enqueueContactSms(transaction, actor, event, composeText);
  await transaction.database.updateTable('sosEvents').set({ contactSmsId }).where('id', '=', event.id).execute();
  await enqueueOperatorSms(transaction, actor, event, composeText);
}

export async function enqueueSafeSms(
  transaction: TransactionContext,
  actor: UserRow,
  event: SosEventRow,
): Promise<void> {
  await enqueueContactSms(transaction, actor, event, composeSafeText);
  await enqueueOperatorSms(transaction, actor, event, composeSafeText);
}
