import type { TransactionContext } from '../../database/run-in-transaction.ts';
import { cancelQueuedSms } from '../sms/record-delivery-report.ts';

/** Call before sending `phone` newer information, which a late retry of an older SMS would contradict. */
export async function cancelContactRetries(
  transaction: TransactionContext,
  actorId: string,
  phone: string,
): Promise<void> {
  const messages = await transaction.database
    .selectFrom('smsMessages')
    .select('id')
    .where('accountId', '=', actorId)
    .where('purpose', '=', 'sos')
    .where('recipient', '=', phone)
    .where('status', '=', 'queued')
    .where('failedAttemptCount', '>', 0)
    .execute();
  for (const { id } of messages) await cancelQueuedSms(transaction, id);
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
