import type { CoreContext } from '../../context.ts';
import { runInTransaction, type TransactionContext } from '../../database/run-in-transaction.ts';
import type { SmsStatus } from '../../database/tables/sms.ts';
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

async function replaceStatus(
  transaction: TransactionContext,
  report: DeliveryReport,
  replaceableStatuses: SmsStatus[],
): Promise<void> {
  const message = await transaction.database
    .updateTable('smsMessages')
    .set({ status: report.status, text: null, updatedAt: transaction.now })
    .where('id', '=', report.messageId)
    .where('status', 'in', replaceableStatuses)
    .returning(['accountId', 'purpose'])
    .executeTakeFirst();
  if (!message) return;

  await releaseFollowingSms(transaction, report);
  if (message.purpose === 'sos' && message.accountId) publishResourceChange(transaction, message.accountId, 'sos');
  if (message.purpose === 'guest' && report.status !== 'sent') {
    await transaction.enqueueJob(applyGuestSmsReportJob, { messageId: report.messageId });
  }
}

/** Marks the message as failed, unless the gateway has already accepted it. */
export function cancelQueuedSms(transaction: TransactionContext, messageId: string): Promise<void> {
  return replaceStatus(transaction, { messageId, status: 'failed' }, ['queued']);
}

export function recordDeliveryReport(context: CoreContext, report: DeliveryReport): Promise<void> {
  return runInTransaction(context, (transaction) =>
    replaceStatus(transaction, report, REPLACEABLE_STATUSES[report.status]),
  );
}
