import type { TransactionContext } from '../../database/run-in-transaction.ts';
import { revokeAllSessions } from './sessions.ts';

export async function eraseIdentity(transaction: TransactionContext, userId: string): Promise<void> {
  await revokeAllSessions(transaction, userId);
  await transaction.database
    .updateTable('users')
    .set({
      email: null,
      phone: null,
      accountlessPhone: null,
      name: null,
      campusId: null,
      trustedContactName: null,
      trustedContactPhone: null,
      deletedAt: transaction.now,
    })
    .where('id', '=', userId)
    .execute();
}
