import type { TransactionContext } from '../../database/run-in-transaction.ts';
import { gainsCampusAccess } from '../campuses/email-domains.ts';
import { revokeAllSessions } from './sessions.ts';

/**
 * A sign-up whose email a campus refused leaves an account that has no campus and holds the phone number. When that
 * number signs up again with an email that the campus allows, the account takes it. The caller has verified both.
 */
export async function replaceRefusedEmail(
  transaction: TransactionContext,
  email: string,
  phone: string,
): Promise<void> {
  const { database } = transaction;
  const account = await database
    .selectFrom('users')
    .select(['id', 'email'])
    .where('phone', '=', phone)
    .where('campusId', 'is', null)
    .where('suspendedAt', 'is', null)
    .forUpdate()
    .executeTakeFirst();
  if (!account?.email || !(await gainsCampusAccess(database, account.email, email))) return;

  await database.updateTable('users').set({ email }).where('id', '=', account.id).execute();
  await revokeAllSessions(transaction, account.id);
}
