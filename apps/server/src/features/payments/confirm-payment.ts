import { addMilliseconds, MINUTE_MS } from '@campus-ride/domain/time/durations';
import type { AppContext } from '../../context.ts';
import { runInTransaction, type TransactionContext } from '../../database/run-in-transaction.ts';
import type { PaymentAttemptRow, PaymentRow } from '../../database/tables/payments.ts';
import { publishResourceChange } from '../../realtime/user-messages.ts';
import { postGatewayFee } from '../ledger/post-gateway-fee.ts';
import { findAttempt, getPayment } from '../payment-records/queries.ts';
import { lockWallet } from '../wallet-records/queries.ts';
import { callGateway } from './call-gateway.ts';
import { creditPayment } from './credit-payment.ts';
import { notifyPaymentFailure } from './notify-payment-failure.ts';
import { CURRENCY, type ChargeVerification, type ReceivedAmount } from './payment-gateway.ts';
import { saveChargeProgress } from './save-charge-progress.ts';

/** A decline lets the payer start a second charge, so these statuses become one only after `timeoutMs`. */
const DELAYED_DECLINES = {
  // A charge request that timed out can still be in transit to the gateway.
  notFound: { timeoutMs: 2 * MINUTE_MS, message: 'We couldn’t reach your mobile money network.' },
  // The prompt on the payer's phone lasts 3 minutes, and a code step can precede it.
  incomplete: { timeoutMs: 5 * MINUTE_MS, message: 'The payment wasn’t approved in time.' },
};

/** Stores the amount and posts the gateway's fee, once. An amount in another currency is not stored. */
async function recordReceivedAmount(
  transaction: TransactionContext,
  { userId, campusId }: PaymentRow,
  reference: string,
  { amountPesewas, currency, feePesewas }: ReceivedAmount,
): Promise<void> {
  if (currency !== CURRENCY) return;

  await lockWallet(transaction.database, userId);
  const { numUpdatedRows } = await transaction.database
    .updateTable('paymentAttempts')
    .set({ paidPesewas: amountPesewas })
    .where('reference', '=', reference)
    .where('paidPesewas', 'is', null)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0n) await postGatewayFee(transaction, { reference, userId, campusId, feePesewas });
}

async function markMismatched(transaction: TransactionContext, payment: PaymentRow, reference: string): Promise<void> {
  const message = `The amount paid didn’t match. Text your campus operator this reference: ${payment.supportReference}`;
  const mismatchedAttempt = await transaction.database
    .updateTable('paymentAttempts')
    .set({ status: 'mismatched', message, reconcileAt: null })
    .where('reference', '=', reference)
    .where('status', 'not in', ['succeeded', 'mismatched'])
    .where('returnedPesewas', '=', 0)
    .returning(['paymentId', 'reference'])
    .executeTakeFirst();
  if (!mismatchedAttempt) return;

  publishResourceChange(transaction, payment.userId, 'payments');
  publishResourceChange(transaction, payment.userId, 'wallet');
  await notifyPaymentFailure(transaction, mismatchedAttempt);
}

async function applySuccess(
  context: AppContext,
  { reference, paymentId, network }: PaymentAttemptRow,
  received: ReceivedAmount,
): Promise<void> {
  const payment = await getPayment(context.database, paymentId, context.clock.now());
  const { userId, amountPesewas } = payment;
  const isMatch = received.amountPesewas === amountPesewas && received.currency === CURRENCY;
  if (!isMatch) {
    context.logger.error({ reference, amountPesewas, received }, 'charge amount or currency differs from the payment');
  }

  return runInTransaction(context, async (transaction) => {
    await recordReceivedAmount(transaction, payment, reference, received);
    if (isMatch) await creditPayment(transaction, paymentId, { reference, userId, amountPesewas, network });
    else await markMismatched(transaction, payment, reference);
  });
}

async function applyVerification(
  context: AppContext,
  attempt: PaymentAttemptRow,
  verification: ChargeVerification,
): Promise<void> {
  const { reference, createdAt } = attempt;
  if (verification.status === 'pending') return;
  if (verification.status === 'succeeded') return applySuccess(context, attempt, verification);
  if (verification.status === 'declined') return saveChargeProgress(context, reference, verification);

  const { timeoutMs, message } = DELAYED_DECLINES[verification.status];
  if (context.clock.now() >= addMilliseconds(createdAt, timeoutMs)) {
    await saveChargeProgress(context, reference, { status: 'declined', message });
  }
}

/**
 * Verifies a charge with the gateway, compares its amount and currency, and credits it once. The webhook, polling and
 * reconciliation all call this function, and supply nothing but the reference. Returns false if the gateway failed.
 */
export async function confirmPayment(context: AppContext, reference: string): Promise<boolean> {
  const attempt = await findAttempt(context.database, reference);
  if (!attempt || attempt.status === 'succeeded') return true;

  const verification = await callGateway(context, (gateway) => gateway.verifyCharge(reference));
  if (!verification) return false;

  await applyVerification(context, attempt, verification);
  return true;
}
