import type { CoreContext } from '../../context.ts';
import { runInTransaction, type TransactionContext } from '../../database/run-in-transaction.ts';
import type { SmsMessageRow, SmsStatus } from '../../database/tables/sms.ts';
import { publishResourceChange } from '../../realtime/user-messages.ts';
import { applyGuestSmsReportJob, selectSendJob } from './job-definitions.ts';
import type { DeliveryReport } from './sms-sender.ts';

// Reports arrive in any order, so a status replaces only a less conclusive one.
const REPLACEABLE_STATUSES: Record<DeliveryReport['status'], SmsStatus[]> = {
  sent: ['queued'],
  failed: ['queued', 'sent'],
  delivered: ['queued', 'sent', 'failed'],
};

/** Sends the messages that waited for `messageId`, or fails them with it. */
async function releaseFollowingSms(
  transaction: TransactionContext,
  { messageId, status }: DeliveryReport,
): Promise<void> {
  const messages = await transaction.database
    .updateTable('smsMessages')
    .set({ precedingSmsId: null })
    .where('precedingSmsId', '=', messageId)
    .returning(['id', 'purpose'])
    .execute();

  for (const { id, purpose } of messages) {
    if (status === 'failed') await cancelQueuedSms(transaction, id);
    else await transaction.enqueueJob(selectSendJob(purpose), { messageId: id });
  }
}

async function propagateStatus(
  transaction: TransactionContext,
  report: DeliveryReport,
  { accountId, purpose }: Pick<SmsMessageRow, 'accountId' | 'purpose'>,
): Promise<void> {
  await releaseFollowingSms(transaction, report);
  if (purpose === 'sos' && accountId) publishResourceChange(transaction, accountId, 'sos');
  if (purpose === 'guest' && report.status !== 'sent') {
    await transaction.enqueueJob(applyGuestSmsReportJob, { messageId: report.messageId });
  }
}

/** Marks the message as failed, unless the gateway has already accepted it. No further attempt starts. */
export async function cancelQueuedSms(transaction: TransactionContext, messageId: string): Promise<void> {
  const message = await transaction.database
    .updateTable('smsMessages')
    .set({ status: 'failed', isCancelled: true, text: null, updatedAt: transaction.now })
    .where('id', '=', messageId)
    .where('status', '=', 'queued')
    .returning(['accountId', 'purpose'])
    .executeTakeFirst();
  if (message) await propagateStatus(transaction, { messageId, status: 'failed' }, message);
}

/** Any report replaces a cancellation, which cannot stop an attempt in progress. */
export function recordDeliveryReport(context: CoreContext, report: DeliveryReport): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const message = await transaction.database
      .updateTable('smsMessages')
      .set({ status: report.status, isCancelled: false, text: null, updatedAt: transaction.now })
      .where('id', '=', report.messageId)
      .where((builder) => builder('status', 'in', REPLACEABLE_STATUSES[report.status]).or('isCancelled', '=', true))
      .returning(['accountId', 'purpose'])
      .executeTakeFirst();
    if (message) await propagateStatus(transaction, report, message);
  });
}
