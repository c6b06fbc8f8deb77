import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import { getUser } from '../auth/queries.ts';
import { notifyUser } from '../notifications/notify-user.ts';
import { findDeclineReason, getPayment } from '../payment-records/queries.ts';

/** Call after an attempt fails. Does nothing if the payer has cancelled the payment or moved on to another attempt. */
export async function notifyPaymentFailure(
  transaction: TransactionContext,
  { paymentId, reference }: { paymentId: string; reference: string },
): Promise<void> {
  const payment = await getPayment(transaction.database, paymentId, transaction.now);
  const declineReason = findDeclineReason(payment);
  if (declineReason === null || payment.attempt?.reference !== reference) return;
  // A mismatch can be verified after the account is deleted.
  if ((await getUser(transaction.database, payment.userId)).deletedAt) return;

  await notifyUser(transaction, payment.userId, {
    kind: 'paymentFailed',
    title: `Your ${formatCedis(payment.amountPesewas)} payment didn’t go through`,
    body: declineReason,
    target: { type: 'wallet' },
  });
}
