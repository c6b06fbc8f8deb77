import type { CoreContext } from '../../context.ts';
import { runInTransaction } from '../../database/run-in-transaction.ts';
import { publishResourceChange } from '../../realtime/user-messages.ts';
import { notifyPaymentFailure } from './notify-payment-failure.ts';
import type { ChargeProgress } from './payment-gateway.ts';

/** Does nothing once the attempt has an outcome, since a webhook can arrive before the gateway's response. */
export function saveChargeProgress(context: CoreContext, reference: string, progress: ChargeProgress): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const payment = await transaction.database
      .updateTable('paymentAttempts')
      .from('payments')
      .set({ status: progress.status, message: progress.message })
      .whereRef('payments.id', '=', 'paymentId')
      .where('reference', '=', reference)
      .where('status', 'in', ['processing', 'awaitingApproval', 'awaitingCode'])
      .returning(['payments.id', 'payments.userId'])
      .executeTakeFirst();
    if (!payment) return;

    publishResourceChange(transaction, payment.userId, 'payments');
    if (progress.status === 'declined') await notifyPaymentFailure(transaction, { paymentId: payment.id, reference });
  });
}
