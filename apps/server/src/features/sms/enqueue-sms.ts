import { convertToGsm7 } from '@campus-ride/domain/text/convert-to-gsm7';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { SmsMessagesTable } from '../../database/tables/sms.ts';
import { sendSmsJob, sendSosSmsJob } from './job-definitions.ts';
import { consumeSmsCaps } from './sms-caps.ts';

export interface SmsRequest {
  /** The account that caused the message, if any. */
  accountId?: string | null;
  to: string;
  text: string;
  purpose: SmsMessagesTable['purpose'];
}

/** Returns the id of the queued message, or null if a cap dropped it. */
export async function enqueueSms(
  transaction: TransactionContext,
  { accountId = null, to, text, purpose }: SmsRequest,
): Promise<string | null> {
  const { database, now } = transaction;
  const { isAllowed } = await consumeSmsCaps(database, { purpose, account: accountId, recipient: to }, now);
  if (!isAllowed) return null;

  const message = await database
    .insertInto('smsMessages')
    .values({
      accountId,
      purpose,
      recipient: to,
      text: convertToGsm7(text),
      status: 'queued',
      createdAt: now,
      updatedAt: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await transaction.enqueueJob(purpose === 'sos' ? sendSosSmsJob : sendSmsJob, { messageId: message.id });
  return message.id;
}
