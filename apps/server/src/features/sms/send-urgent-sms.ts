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

// Longer than each gateway's request timeout. An attempt that is older was interrupted.
const MAX_ATTEMPT_DURATION_MS = 10 * SECOND_MS;
const POSTPONEMENT_MS = SECOND_MS;

/** An SMS to staff is retried until the gateway accepts it or it is cancelled. */
function findRetryDelayMs(purpose: SmsPurpose, failedAttemptCount: number): number | undefined {
  return purpose === 'operatorAlert' ? STAFF_RETRY_DELAY_MS : CONTACT_RETRY_DELAYS_MS[failedAttemptCount - 1];
}

function postponeSms(transaction: TransactionContext, messageId: string, delayMs: number): Promise<void> {
  const startAfter = addMilliseconds(transaction.now, delayMs);
  return transaction.enqueueJob(sendUrgentSmsJob, { messageId }, { startAfter });
}

async function recordFailedAttempt(transaction: TransactionContext, messageId: string): Promise<void> {
  const { database, now } = transaction;
  await database.updateTable('smsMessages').set({ attemptStartedAt: null }).where('id', '=', messageId).execute();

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

  await postponeSms(transaction, messageId, retryDelayMs);
  if (message.accountId) publishResourceChange(transaction, message.accountId, 'sos');
}

/** True while the gateway may still accept a cancelled message that the same account sent to the same recipient. */
async function isCancelledSmsInFlight({ database, clock }: AppContext, messageId: string): Promise<boolean> {
  const cancelledMessage = await database
    .selectFrom('smsMessages as message')
    .innerJoin('smsMessages as other', (join) =>
      join.onRef('other.accountId', '=', 'message.accountId').onRef('other.recipient', '=', 'message.recipient'),
    )
    .select('other.id')
    .where('message.id', '=', messageId)
    .where('other.isCancelled', '=', true)
    .where('other.attemptStartedAt', '>', addMilliseconds(clock.now(), -MAX_ATTEMPT_DURATION_MS))
    .executeTakeFirst();
  return cancelledMessage !== undefined;
}

/** Schedules its own retries, because the sender of an SOS must see the first failure. */
export async function sendUrgentSms(context: AppContext, { messageId }: { messageId: string }): Promise<void> {
  // The cancelled message contradicts this one, so it must not reach the gateway later.
  if (await isCancelledSmsInFlight(context, messageId)) {
    return runInTransaction(context, (transaction) => postponeSms(transaction, messageId, POSTPONEMENT_MS));
  }

  try {
    await sendQueuedSms(context, { messageId });
  } catch (error) {
    context.logger.error({ err: error, messageId }, 'urgent SMS failed');
    await runInTransaction(context, (transaction) => recordFailedAttempt(transaction, messageId));
  }
}
