import { addMilliseconds, DAY_MS } from '@campus-ride/domain/time/durations';
import { sql, type NotNull, type SelectQueryBuilder } from 'kysely';
import type { CoreContext } from '../../context.ts';
import { runInTransaction, type TransactionContext } from '../../database/run-in-transaction.ts';
import type { Database, Tables } from '../../database/schema.ts';
import { lockUser } from '../auth/queries.ts';
import { deleteLockedAccount } from '../profile/delete-account.ts';

export const ACCOUNTLESS_RETENTION_MS = 90 * DAY_MS;

function selectInactiveUsers(
  database: Database,
  now: Date,
): SelectQueryBuilder<Tables, 'users', { id: string; accountlessPhone: string }> {
  const cutoff = addMilliseconds(now, -ACCOUNTLESS_RETENTION_MS);
  const isInactive = sql<boolean>`not exists (
    select from booking_charges where user_id = users.id and (closed_at is null or closed_at > ${cutoff})
  )`;
  return database
    .selectFrom('users')
    .select(['id', 'accountlessPhone'])
    .where('accountlessPhone', 'is not', null)
    .where(isInactive)
    .$narrowType<{ accountlessPhone: NotNull }>();
}

async function eraseUserIfInactive(transaction: TransactionContext, userId: string): Promise<void> {
  await lockUser(transaction, userId);
  // Staff may have booked for the user before the lock was granted, and a deletion would cancel that booking.
  const user = await selectInactiveUsers(transaction.database, transaction.now)
    .where('id', '=', userId)
    .executeTakeFirst();
  if (!user) return;

  await deleteLockedAccount(transaction, userId, { expectedBalancePesewas: 0, payoutPhone: user.accountlessPhone });
}

/** An accountless user cannot delete their own data, so it is erased once their last ride is past retention. */
export async function eraseInactiveAccountlessUsers(context: CoreContext): Promise<void> {
  for (const { id } of await selectInactiveUsers(context.database, context.clock.now()).execute()) {
    await runInTransaction(context, (transaction) => eraseUserIfInactive(transaction, id));
  }
}
