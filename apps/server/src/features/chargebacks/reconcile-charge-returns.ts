import { sql } from 'kysely';
import type { AppContext } from '../../context.ts';
import { type TransactionContext, runInTransaction } from '../../database/run-in-transaction.ts';
import type { PaymentRow } from '../../database/tables/payments.ts';
import { publishResourceChange } from '../../realtime/user-messages.ts';
import { lockCampus } from '../booking-records/lock-booking.ts';
import { findAttempt, getPayment } from '../payment-records/queries.ts';
import { callGateway } from '../payments/call-gateway.ts';
import { confirmPayment } from '../payments/confirm-payment.ts';
import type { ChargeReturns } from '../payments/payment-gateway.ts';
import { lockWallet } from '../wallet-records/queries.ts';
import { postChargeback } from './post-chargeback.ts';
import { syncDisputeIncidents } from './sync-dispute-incidents.ts';

const RETURNED_MISMATCH_MESSAGE = 'The amount paid didn’t match, so it went back to your mobile money.';

async function applyChargeReturns(
  transaction: TransactionContext,
  payment: PaymentRow,
  reference: string,
  returns: ChargeReturns,
): Promise<void> {
  const { database } = transaction;
  if (payment.passProduct) await lockCampus(database, payment.passProduct.campusId);
  await lockWallet(database, payment.userId);
  await syncDisputeIncidents(transaction, payment, returns);

  const attemptUpdate = database.updateTable('paymentAttempts').where('reference', '=', reference);
  const { status, paidPesewas, creditedPesewas, returnedPesewas, chargedBackPesewas } = await attemptUpdate
    .set({
      // A concurrent webhook can have stored a newer total.
      returnedPesewas: sql`greatest(returned_pesewas, ${returns.refundedPesewas + returns.lostDisputePesewas})`,
      isDisputed: returns.openDisputes.length > 0,
    })
    .returningAll()
    .executeTakeFirstOrThrow();

  const retainedPesewas = Math.max(0, (paidPesewas ?? 0) - returnedPesewas);
  if (status === 'mismatched' && returnedPesewas > 0 && retainedPesewas === 0) {
    await attemptUpdate.set({ status: 'declined', message: RETURNED_MISMATCH_MESSAGE }).execute();
    publishResourceChange(transaction, payment.userId, 'payments');
  }

  const amountPesewas = creditedPesewas - chargedBackPesewas - retainedPesewas;
  if (amountPesewas <= 0) return;

  await attemptUpdate.set({ chargedBackPesewas: chargedBackPesewas + amountPesewas }).execute();
  await postChargeback(transaction, {
    payment,
    reference,
    amountPesewas,
    isOperatorRefund: returns.lostDisputePesewas === 0,
  });
}

/**
 * Reads a charge's refunds and disputes from the gateway, and takes back whatever credit exceeds the money that the
 * gateway still holds. The order and number of calls do not matter. Returns false if the gateway failed.
 */
export async function reconcileChargeReturns(context: AppContext, reference: string): Promise<boolean> {
  const attempt = await findAttempt(context.database, reference);
  if (!attempt) return true;

  const returns = await callGateway(context, (gateway) => gateway.getChargeReturns(reference));
  if (!returns) return false;
  // The event can precede that of the charge's success. A credit follows the read, so that no gateway call can fail
  // between the credit and its chargeback.
  if (!(await confirmPayment(context, reference))) return false;

  const payment = await getPayment(context.database, attempt.paymentId, context.clock.now());
  await runInTransaction(context, (transaction) => applyChargeReturns(transaction, payment, reference, returns));
  return true;
}

/**
 * Rereads the charges whose outcome must not depend on a further webhook: disputed ones, mismatched ones, and those
 * that were credited after their refund was stored.
 */
export async function reconcileUnresolvedCharges(context: AppContext): Promise<void> {
  const isOverCredited = sql<boolean>`credited_pesewas - charged_back_pesewas > greatest(0, paid_pesewas - returned_pesewas)`;
  const attempts = await context.database
    .selectFrom('paymentAttempts')
    .select('reference')
    .where((builder) =>
      builder.or([builder('isDisputed', '=', true), builder('status', '=', 'mismatched'), isOverCredited]),
    )
    .execute();
  for (const { reference } of attempts) await reconcileChargeReturns(context, reference);
}
