import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { Database } from '../../database/schema.ts';
import type { SmsMessageRow } from '../../database/tables/sms.ts';
import { hasSmsFailed } from '../sms/queries.ts';
import { cancelQueuedSms } from '../sms/record-delivery-report.ts';

/** A message precedes those that wait for it, which is the order in which a delivery report locks them. */
function listQueuedContactSms(database: Database, actorId: string, phone: string): Promise<SmsMessageRow[]> {
  return database
    .selectFrom('smsMessages')
    .selectAll()
    .where('accountId', '=', actorId)
    .where('purpose', '=', 'sos')
    .where('recipient', '=', phone)
    .where('status', '=', 'queued')
    .orderBy('precedingSmsId', (order) => order.asc().nullsFirst())
    .execute();
}

/** Call before sending `phone` "I'm safe", so that no SOS message can follow it. */
export async function cancelContactSms(transaction: TransactionContext, actorId: string, phone: string): Promise<void> {
  const messages = await listQueuedContactSms(transaction.database, actorId, phone);
  for (const { id } of messages) await cancelQueuedSms(transaction, id);
}

/** Call when sending `phone` a new SOS, which a late retry of an older SMS would contradict. */
export async function cancelContactRetries(
  transaction: TransactionContext,
  actorId: string,
  phone: string,
): Promise<void> {
  const messages = await listQueuedContactSms(transaction.database, actorId, phone);
  for (const { id } of messages.filter(hasSmsFailed)) await cancelQueuedSms(transaction, id);
}

/** Call at a new press, so that `phone` cannot receive an earlier "I'm safe" after it. */
export async function cancelQueuedSafeSms(
  transaction: TransactionContext,
  actorId: string,
  phone: string,
): Promise<void> {
  const messages = await transaction.database
    .selectFrom('sosEvents')
    .innerJoin('smsMessages', 'smsMessages.id', 'sosEvents.safeSmsId')
    .select('smsMessages.id')
    .where('actorId', '=', actorId)
    .where('recipient', '=', phone)
    .where('status', '=', 'queued')
    .execute();
  for (const { id } of messages) await cancelQueuedSms(transaction, id);
}
