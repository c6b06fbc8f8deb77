import type { TransactionContext } from '../../database/run-in-transaction.ts';
import { rethrowPhoneConflict } from '../auth/rethrow-phone-conflict.ts';
import { revokeAllSessions } from '../auth/sessions.ts';

/** The lost phone may still be signed in, so every session is revoked. The next sign-in verifies the new number. */
export async function resetPhone(transaction: TransactionContext, userId: string, phone: string): Promise<void> {
  await transaction.database
    .updateTable('users')
    .set({ phone, isPhoneVerified: false })
    .where('id', '=', userId)
    .execute()
    .catch(rethrowPhoneConflict);
  await revokeAllSessions(transaction, userId);
}
