import type { TransactionContext } from '../../database/run-in-transaction.ts';

/** Also expires the user's payment pages. References stay, so that a late success becomes a refund due. */
export async function erasePaymentPhones({ database, now }: TransactionContext, userId: string): Promise<void> {
  await database
    .updateTable('paymentAttempts')
    .set({ phone: null, message: null })
    .where('paymentId', 'in', database.selectFrom('payments').select('id').where('userId', '=', userId))
    .execute();
  await database
    .updateTable('payments')
    .set({ expiresAt: now })
    .where('userId', '=', userId)
    .where('expiresAt', '>', now)
    .execute();
}
