import { ApiError } from '@campus-ride/domain/api/api-error';
import { formatPaymentSuccess } from '@campus-ride/domain/payments/format-payment-success';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { Database } from '../../database/schema.ts';
import type { CorrectionRow } from '../../database/tables/corrections.ts';
import type { PaymentAttemptRow } from '../../database/tables/payments.ts';
import { publishResourceChange } from '../../realtime/user-messages.ts';
import { assertInScope } from '../campuses/campus-scope.ts';
import { assertAmountInRange } from '../ledger/assert-amount-in-range.ts';
import { findPayment } from '../payment-records/queries.ts';
import { type CorrectionRequest, listReplayedCorrections, recordCorrection } from '../refunds/corrections.ts';
import { creditRider } from '../refunds/credit-rider.ts';
import { lockWallet } from '../wallet-records/queries.ts';
import { buildTopUpActivity } from './credit-payment.ts';
import { CURRENCY } from './payment-gateway.ts';

interface PaymentCreditRequest extends CorrectionRequest {
  paymentId: string;
}

async function getMismatchedAttempt(
  database: Database,
  paymentId: string,
): Promise<PaymentAttemptRow & { paidPesewas: number }> {
  const { paidPesewas, ...attempt } = await database
    .selectFrom('paymentAttempts')
    .selectAll()
    .where((builder) => builder.and({ paymentId, status: 'mismatched' }))
    .executeTakeFirstOrThrow(() => new ApiError('NOTHING_TO_CORRECT', `payment ${paymentId} has no mismatched charge`));
  if (paidPesewas === null) {
    throw new ApiError(
      'NOTHING_TO_CORRECT',
      `charge ${attempt.reference} has no verified amount in ${CURRENCY}; refund it at the gateway`,
    );
  }
  if (attempt.isDisputed) throw new ApiError('DISPUTE_OPEN', `charge ${attempt.reference} is disputed`);
  return { ...attempt, paidPesewas };
}

/**
 * Credits the wallet for a charge whose amount differed from its payment's, even if the payment was for a pass.
 * `amountPesewas` defaults to what the gateway received and has not returned.
 */
export async function creditMismatchedPayment(
  transaction: TransactionContext,
  request: PaymentCreditRequest,
): Promise<CorrectionRow> {
  const { database, now } = transaction;
  const { id, paymentId, reason } = request;
  const payment = await findPayment(database, { id: paymentId }, now);
  if (!payment) throw new ApiError('NOT_FOUND', `payment ${paymentId} does not exist`);
  const { userId, campusId } = payment;
  assertInScope(request, campusId, `payment ${paymentId}`);
  await lockWallet(database, userId);

  const subject = { kind: 'paymentCredit', subjectId: paymentId } as const;
  const [storedCorrection] = await listReplayedCorrections(database, request, subject);
  if (storedCorrection) return storedCorrection;

  const { reference, network, paidPesewas, returnedPesewas } = await getMismatchedAttempt(database, paymentId);
  const amountPesewas = request.amountPesewas ?? paidPesewas - returnedPesewas;
  assertAmountInRange(amountPesewas, paidPesewas - returnedPesewas, 'what was paid and not returned');

  await database
    .updateTable('paymentAttempts')
    .set({ status: 'succeeded', creditedPesewas: amountPesewas, message: null })
    .where('reference', '=', reference)
    .execute();
  // The payment becomes the top-up that the rider received, so that its page reports neither a pass nor another amount.
  if (payment.status !== 'succeeded') {
    await database
      .updateTable('payments')
      .set({ amountPesewas, passProduct: null })
      .where('id', '=', paymentId)
      .execute();
  }
  await creditRider(transaction, {
    cause: { type: 'payment', causeId: reference, userId },
    campusId,
    source: { account: 'gateway' },
    activity: buildTopUpActivity(amountPesewas, network),
    goodwillPesewas: 0,
    notification: { title: 'Payment received', body: formatPaymentSuccess(amountPesewas, null) },
  });
  publishResourceChange(transaction, userId, 'payments');
  return recordCorrection(transaction, { ...subject, id, userId, amountPesewas, reason });
}
