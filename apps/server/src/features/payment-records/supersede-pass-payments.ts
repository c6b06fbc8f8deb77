import { ApiError } from '@campus-ride/domain/api/api-error';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import { markPaymentCancelled } from './mark-payment-cancelled.ts';
import { listOpenPayments } from './queries.ts';

/**
 * Call before a new purchase of `productId`, so that the user cannot pay for it twice. Throws if an earlier payment for
 * it is pending, and cancels those whose page could still start a charge. The caller holds `lockWallet`.
 */
export async function supersedePassPayments(
  transaction: TransactionContext,
  userId: string,
  productId: string,
): Promise<void> {
  const payments = await listOpenPayments(transaction.database, userId, transaction.now);

  for (const payment of payments.filter(({ passProduct }) => passProduct?.id === productId)) {
    if (payment.status === 'pending') {
      throw new ApiError('PASS_PURCHASE_PENDING', `payment ${payment.id} for product ${productId} is pending`);
    }
    await markPaymentCancelled(transaction, payment);
  }
}
