import { randomBytes } from 'node:crypto';
import { ApiError } from '@campus-ride/domain/api/api-error';
import type { PaymentRequest } from '@campus-ride/domain/payments/schemas';
import { addMilliseconds, DAY_MS } from '@campus-ride/domain/time/durations';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import { enforceRateLimit, type RateLimit } from '../../rate-limits/consume-rate-limit.ts';
import { getProductForPurchase } from '../passes/get-product-for-purchase.ts';
import { findPayment, getPayment, type PaymentState } from '../payment-records/queries.ts';
import { supersedePassPayments } from '../payment-records/supersede-pass-payments.ts';
import { lockWallet } from '../wallet-records/queries.ts';

export const PAYMENT_LIFETIME_MS = DAY_MS;

const PAGE_TOKEN_BYTE_COUNT = 16;
const PAYMENT_RATE_LIMIT: RateLimit = { name: 'payments-per-user', maxCount: 30, windowMs: DAY_MS };

async function insertPayment(
  transaction: TransactionContext,
  userId: string,
  request: PaymentRequest,
): Promise<PaymentState> {
  const { database, now } = transaction;
  await enforceRateLimit(database, PAYMENT_RATE_LIMIT, userId, now);
  const product = request.purpose === 'pass' ? await getProductForPurchase(database, userId, request) : null;
  if (product) await supersedePassPayments(transaction, userId, product.id);

  await database
    .insertInto('payments')
    .values({
      id: request.id,
      userId,
      campusId: database.selectFrom('users').select('campusId').where('id', '=', userId),
      amountPesewas: request.purpose === 'pass' ? request.expectedPricePesewas : request.amountPesewas,
      passProduct: product && JSON.stringify(product),
      pageToken: randomBytes(PAGE_TOKEN_BYTE_COUNT).toString('base64url'),
      returnTarget: request.returnTarget,
      createdAt: now,
      expiresAt: addMilliseconds(now, PAYMENT_LIFETIME_MS),
    })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .execute();
  return getPayment(database, request.id, now);
}

/** Charges nothing: the payer starts the charge on the payment page. A replay returns the first payment. */
export async function createPayment(
  transaction: TransactionContext,
  userId: string,
  request: PaymentRequest,
): Promise<PaymentState> {
  await lockWallet(transaction.database, userId);

  const existingPayment = await findPayment(transaction.database, { id: request.id }, transaction.now);
  const payment = existingPayment ?? (await insertPayment(transaction, userId, request));
  if (payment.userId !== userId) throw new ApiError('ID_CONFLICT', `payment id ${request.id} is already in use`);
  return payment;
}
