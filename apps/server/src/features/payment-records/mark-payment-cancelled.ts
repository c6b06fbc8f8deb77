import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { PaymentRow } from '../../database/tables/payments.ts';
import { publishResourceChange } from '../../realtime/user-messages.ts';

/** A repeat keeps the first `cancelledAt`. */
export async function markPaymentCancelled(transaction: TransactionContext, { id, userId }: PaymentRow): Promise<void> {
  await transaction.database
    .updateTable('payments')
    .set({ cancelledAt: transaction.now })
    .where('id', '=', id)
    .where('cancelledAt', 'is', null)
    .execute();
  publishResourceChange(transaction, userId, 'payments');
}
