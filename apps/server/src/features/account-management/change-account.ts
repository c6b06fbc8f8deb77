import { ApiError } from '@campus-ride/domain/api/api-error';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { Database } from '../../database/schema.ts';
import type { UserRow } from '../../database/tables/auth.ts';
import { recordAuditEntry, type OperatorRequest } from '../audit-log/record-audit-entry.ts';
import { isInScope, type CampusScope } from '../campuses/campus-scope.ts';
import { getAccountInScope } from '../support/account-summaries.ts';
import { releasePhone } from './release-phone.ts';
import { resetEmail } from './reset-email.ts';
import { resetPhone } from './reset-phone.ts';
import { reinstateUser, suspendUser } from './suspend-user.ts';

export type AccountChange =
  | { type: 'suspend' | 'reinstate' | 'releasePhone' }
  | { type: 'resetPhone'; phone: string }
  | { type: 'resetEmail'; email: string };

function isApplied(user: UserRow, change: AccountChange): boolean {
  switch (change.type) {
    case 'suspend':
      return user.suspendedAt !== null;
    case 'reinstate':
      return user.suspendedAt === null;
    case 'releasePhone':
      return user.phone === null;
    case 'resetPhone':
    case 'resetEmail':
      // A reset to the same value still signs a lost phone out.
      return false;
  }
}

function applyChange(transaction: TransactionContext, userId: string, change: AccountChange): Promise<void> {
  switch (change.type) {
    case 'suspend':
      return suspendUser(transaction, userId);
    case 'reinstate':
      return reinstateUser(transaction, userId);
    case 'releasePhone':
      return releasePhone(transaction, userId);
    case 'resetPhone':
      return resetPhone(transaction, userId, change.phone);
    case 'resetEmail':
      return resetEmail(transaction, userId, change.email);
  }
}

/** A driver may ride on another campus, whose admins must not control the sign-in that their duty and payouts use. */
async function assertDriverInScope(database: Database, userId: string, scope: CampusScope): Promise<void> {
  const driver = await database
    .selectFrom('drivers')
    .select('campusId')
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (!driver || isInScope(scope, driver.campusId)) return;
  throw new ApiError('STAFF_CHANGE_REFUSED', `user ${userId} drives on a campus that is out of scope`);
}

/** Changes whether or how an account signs in, and records that in the audit log. A repeat succeeds. */
export async function changeAccount(
  transaction: TransactionContext,
  userId: string,
  change: AccountChange,
  { actor, reason }: OperatorRequest,
): Promise<void> {
  const { database } = transaction;
  const { campusId } = await getAccountInScope(database, userId, actor);
  // `lockUser` reports a deleted account as UNAUTHENTICATED, which would sign the staff member out.
  const user = await database
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .where('email', 'is not', null)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', `user ${userId} is deleted or accountless`));
  await assertDriverInScope(database, userId, actor);
  if (isApplied(user, change)) return;

  await applyChange(transaction, userId, change);
  const subject = { type: 'rider', id: userId } as const;
  await recordAuditEntry(transaction, actor, { action: `rider.${change.type}`, campusId, subject, reason });
}
