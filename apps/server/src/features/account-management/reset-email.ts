import { ApiError } from '@campus-ride/domain/api/api-error';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import { findUserByEmail } from '../auth/queries.ts';
import { revokeAllSessions } from '../auth/sessions.ts';

/** Revokes every session. The next sign-in verifies the new address. */
export async function resetEmail(transaction: TransactionContext, userId: string, email: string): Promise<void> {
  const { database } = transaction;
  const owner = await findUserByEmail(database, email);
  if (owner && owner.id !== userId) throw new ApiError('EMAIL_IN_USE', `email ${email} already has an account`);

  await database.updateTable('users').set({ email, isEmailVerified: false }).where('id', '=', userId).execute();
  await revokeAllSessions(transaction, userId);
}
