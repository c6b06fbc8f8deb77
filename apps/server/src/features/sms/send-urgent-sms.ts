import { addMilliseconds, SECOND_MS } from '@campus-ride/domain/time/durations';
import type { AppContext } from '../../context.ts';
import { runInTransaction, type TransactionContext } from '../../database/run-in-transaction.ts';
import type { SmsPurpose } from '../../database/tables/sms.ts';
import { publishResourceChange } from '../../realtime/user-messages.ts';
import { sendUrgentSmsJob } from './job-definitions.ts';
import { cancelQueuedSms } from './record-delivery-report.ts';
import { sendQueuedSms } from './send-queued-sms.ts';

/** With these, the four attempts start after 0, 20, 60 and 120 seconds. */
const CONTACT_RETRY_DELAYS_MS = [20 * SECOND_MS, 40 * SECOND_MS, 60 * SECOND_MS];
const STAFF_RETRY_DELAY_MS = 15 * SECOND_MS;

/** An SMS to staff is retried until the gateway accepts it or it is cancelled. */
function findRetryDelayMs(purpose: SmsPurpose, failedAttemptCount: number): number | undefined {
  return purpose === 'operatorAlert' ? STAFF_RETRY_DELAY_MS : CONTACT_RETRY_DELAYS_MS[failedAttemptCount - 1];
}

async function recordFailedAttempt(transaction: TransactionContext, messageId: string): Promise<void> {
  const { database, now } = transaction;
  const message = await database
    .updateTable('smsMessages')
    .set((builder) => ({ failedAttemptCount: builder('failedAttemptCount', '+', 1), updatedAt: now }))
    .where('id', '=', messageId)
    .where('status', '=', 'queued')
    .returning(['accountId', 'purpose', 'failedAttemptCount'])
    .executeTakeFirst();
  if (!message) return;

  const retryDelayMs = findRetryDelayMs(message.purpose, message.failedAttemptCount);
  if (retryDelayMs === undefined) return cancelQueuedSms(transaction, messageId);

  await transaction.enqueueJob(sendUrgentSmsJob, { messageId }, { startAfter: addMilliseconds(now, retryDelayMs) });
  if (message.accountId) publishResourceChange(transaction, message.accountId, 'sos');
}

/** Schedules its own retries, because the sender of an SOS must see the first failure. */
export async function sendUrgentSms(context: AppContext, { messageId }: { messageId: string }): Promise<void> {
  try {
    await sendQueuedSms(context, { messageId });
  } catch (error) {
    context.logger.error({ err: error, messageId }, 'urgent SMS failed');
    await runInTransaction(context, (transaction) => recordFailedAttempt(transaction, messageId));
  }
}
