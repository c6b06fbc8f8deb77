import type { AppContext } from '../../context.ts';
import { runInTransaction } from '../../database/run-in-transaction.ts';
import { publishResourceChange } from '../../realtime/user-messages.ts';
import { markPaymentCancelled } from '../payment-records/mark-payment-cancelled.ts';
import { getPayment, type PaymentState } from '../payment-records/queries.ts';
import { pollPayment } from './poll-payment.ts';
import { hasAttemptsLeft } from './start-payment-attempt.ts';

/** Stops waiting for `payment`. Its attempts are still reconciled, and a success outranks the cancellation. */
export async function cancelPayment(context: AppContext, payment: PaymentState): Promise<PaymentState> {
  // The payer may have approved the charge since the last verification.
  await pollPayment(context, payment);

  return runInTransaction(context, async (transaction) => {
    await markPaymentCancelled(transaction, payment);
    return getPayment(transaction.database, payment.id, transaction.now);
  });
}

export function canAbandonAttempt(payment: PaymentState): boolean {
  return payment.status === 'pending' && hasAttemptsLeft(payment);
}

/** Stops waiting for the pending attempt of `payment`, so that its page accepts another number. */
export async function abandonPaymentAttempt(context: AppContext, payment: PaymentState): Promise<void> {
  const verifiedPayment = await pollPayment(context, payment);
  const reference = payment.attempt?.reference;
  if (!reference || !canAbandonAttempt(verifiedPayment)) return;

  await runInTransaction(context, async (transaction) => {
    await transaction.database
      .updateTable('paymentAttempts')
      .set({ isAbandoned: true })
      .where('reference', '=', reference)
      .execute();
    publishResourceChange(transaction, payment.userId, 'payments');
  });
}
