import { convertToGsm7 } from '@campus-ride/domain/text/convert-to-gsm7';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { SmsPurpose } from '../../database/tables/sms.ts';
import { selectSendJob } from './job-definitions.ts';
import { consumeSmsCaps } from './sms-caps.ts';

export interface SmsRequest {
  /** The account that caused the message, if any. */
  accountId?: string | null;
  /** The booking whose page in the console lists the message's status. */
  bookingId?: string;
  to: string;
  text: string;
  purpose: SmsPurpose;
  /** A message queued in the same transaction. This one is sent only after the gateway has accepted that one. */
  precedingSmsId?: string | null;
}

/** Returns the id of the queued message, or null if a cap dropped it. */
export async function enqueueSms(
  transaction: TransactionContext,
  { accountId = null, bookingId, to, text, purpose, precedingSmsId = null }: SmsRequest,
): Promise<string | null> {
  const { database, now } = transaction;
  const { isAllowed } = await consumeSmsCaps(database, { purpose, account: accountId, recipient: to }, now);
  if (!isAllowed) return null;

  const message = await database
    .insertInto('smsMessages')
    .values({
      accountId,
      bookingId,
      purpose,
      precedingSmsId,
      recipient: to,
      text: convertToGsm7(text),
      status: 'queued',
      createdAt: now,
      updatedAt: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  if (precedingSmsId === null) await transaction.enqueueJob(selectSendJob(purpose), { messageId: message.id });
  return message.id;
}
