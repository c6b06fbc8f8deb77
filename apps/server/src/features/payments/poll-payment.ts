import { addMilliseconds, SECOND_MS } from '@campus-ride/domain/time/durations';
import type { AppContext } from '../../context.ts';
import { getPayment, type PaymentState } from '../payment-records/queries.ts';
import { confirmPayment } from './confirm-payment.ts';

// Keeps one client from exhausting the gateway's rate limit, which all users share.
const MIN_VERIFICATION_INTERVAL_MS = 2 * SECOND_MS;

/** Confirms `payment` if it is pending, and returns its current state. */
export async function pollPayment(context: AppContext, payment: PaymentState): Promise<PaymentState> {
  if (payment.status !== 'pending' || !payment.attempt) return payment;
  const { reference } = payment.attempt;
  const now = context.clock.now();

  const { numUpdatedRows } = await context.database
    .updateTable('paymentAttempts')
    .set({ polledAt: now })
    .where('reference', '=', reference)
    .where('polledAt', '<=', addMilliseconds(now, -MIN_VERIFICATION_INTERVAL_MS))
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) return payment;

  await confirmPayment(context, reference);
  return getPayment(context.database, payment.id, now);
}
