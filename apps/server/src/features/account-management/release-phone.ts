import type { TransactionContext } from '../../database/run-in-transaction.ts';
import { getUser } from '../auth/queries.ts';
import { suspendUser } from './suspend-user.ts';

/**
 * Frees a number that the network has given to someone else. An account cannot sign in without a number, so it is
 * suspended. It keeps its wallet, and can be reinstated once it has a new number.
 */
export async function releasePhone(transaction: TransactionContext, userId: string): Promise<void> {
  const { database } = transaction;
  const { phone } = await getUser(database, userId);

  await suspendUser(transaction, userId);
  await database.updateTable('users').set({ phone: null, isPhoneVerified: false }).where('id', '=', userId).execute();
  // A payout to the number would reach its new holder.
  await database.deleteFrom('payoutNumbers').where('driverId', '=', userId).where('phone', '=', phone).execute();
}
