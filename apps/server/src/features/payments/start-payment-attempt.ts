import { addMilliseconds, SECOND_MS } from '@campus-ride/domain/time/durations';
import type { AppContext } from '../../context.ts';
import { runInTransaction, type TransactionContext } from '../../database/run-in-transaction.ts';
import type { PaymentRow } from '../../database/tables/payments.ts';
import { publishResourceChange } from '../../realtime/user-messages.ts';
import { getProfile } from '../auth/queries.ts';
import { getPayment, type PaymentState } from '../payment-records/queries.ts';
import { lockWallet } from '../wallet-records/queries.ts';
import { callGateway } from './call-gateway.ts';
import { PAYMENT_LIFETIME_MS } from './create-payment.ts';
import type { ChargeRequest } from './payment-gateway.ts';
import { saveChargeProgress } from './save-charge-progress.ts';

type Payer = Pick<ChargeRequest, 'network' | 'phone'>;

// Each attempt sends a prompt to a number that the holder of the page's address chose.
const MAX_ATTEMPT_COUNT = 5;
const FIRST_RECONCILIATION_DELAY_MS = 10 * SECOND_MS;

export function hasAttemptsLeft({ attempt }: PaymentState): boolean {
  return (attempt?.attemptNumber ?? 0) < MAX_ATTEMPT_COUNT;
}

export function canStartAttempt(payment: PaymentState): boolean {
  const isRetryable = payment.status === 'declined' && payment.attempt?.status === 'declined';
  return (payment.status === 'created' || isRetryable) && hasAttemptsLeft(payment);
}

async function insertAttempt(
  transaction: TransactionContext,
  { id, userId }: PaymentRow,
  payer: Payer,
): Promise<ChargeRequest | null> {
  const { database, now } = transaction;
  const wallet = await lockWallet(database, userId);
  const payment = await getPayment(database, id, now);
  if (wallet.closedAt || !canStartAttempt(payment)) return null;

  const { reference } = await database
    .insertInto('paymentAttempts')
    .values({
      ...payer,
      paymentId: id,
      attemptNumber: (payment.attempt?.attemptNumber ?? 0) + 1,
      status: 'processing',
      createdAt: now,
      polledAt: now,
      reconcileAt: addMilliseconds(now, FIRST_RECONCILIATION_DELAY_MS),
    })
    .returning('reference')
    .executeTakeFirstOrThrow();
  const expiresAt = addMilliseconds(now, PAYMENT_LIFETIME_MS);
  await database.updateTable('payments').set({ expiresAt }).where('id', '=', id).execute();
  publishResourceChange(transaction, userId, 'payments');
  publishResourceChange(transaction, userId, 'wallet');

  const { email } = await getProfile(database, userId);
  return { ...payer, reference, email, amountPesewas: payment.amountPesewas };
}

/** Does nothing while another attempt is pending, so a repeated form submission charges once. */
export async function startPaymentAttempt(context: AppContext, payment: PaymentRow, payer: Payer): Promise<void> {
  // The reference commits first, so reconciliation finds the charge if this process is killed during the call.
  const request = await runInTransaction(context, (transaction) => insertAttempt(transaction, payment, payer));
  if (!request) return;

  const progress = await callGateway(context, (gateway) => gateway.startCharge(request));
  if (progress) await saveChargeProgress(context, request.reference, progress);
}
