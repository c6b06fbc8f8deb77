import type { CoreContext } from '../../context.ts';
import { runInTransaction } from '../../database/run-in-transaction.ts';
import type { SmsMessagesTable } from '../../database/tables/sms.ts';
import { publishResourceChange } from '../../realtime/user-messages.ts';
import type { DeliveryReport } from './sms-sender.ts';

// Reports arrive in any order, so a status replaces only a less conclusive one.
const REPLACEABLE_STATUSES: Record<DeliveryReport['status'], SmsMessagesTable['status'][]> = {
  sent: ['queued'],
  failed: ['queued', 'sent'],
  delivered: ['queued', 'sent', 'failed'],
};

export async function recordDeliveryReport(context: CoreContext, { messageId, status }: DeliveryReport): Promise<void> {
  await runInTransaction(context, async (transaction) => {
    const message = await transaction.database
      .updateTable('smsMessages')
      .set({ status, text: null, updatedAt: transaction.now })
      .where('id', '=', messageId)
      .where('status', 'in', REPLACEABLE_STATUSES[status])
      .returning(['accountId', 'purpose'])
      .executeTakeFirst();
    if (message?.purpose === 'sos' && message.accountId) publishResourceChange(transaction, message.accountId, 'sos');
  });
}
