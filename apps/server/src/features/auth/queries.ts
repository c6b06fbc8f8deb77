import { ApiError } from '@campus-ride/domain/api/api-error';
import type { Profile } from '@campus-ride/domain/profile/schemas';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { Database } from '../../database/schema.ts';
import type { UserRow } from '../../database/tables/auth.ts';

export function getUser(database: Database, userId: string): Promise<UserRow> {
  return database.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow();
}

export function findUserByEmail(database: Database, email: string): Promise<UserRow | undefined> {
  return database.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

export function findUserByPhone(database: Database, phone: string): Promise<UserRow | undefined> {
  return database.selectFrom('users').selectAll().where('phone', '=', phone).executeTakeFirst();
}

/** Serialises an operation with the user's other locked operations, account deletion among them. */
export async function lockUser(transaction: TransactionContext, userId: string): Promise<UserRow> {
  const user = await transaction.database
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  if (user.deletedAt) throw new ApiError('UNAUTHENTICATED', `user ${userId} is deleted`);
  return user;
}

export async function getProfile(database: Database, userId: string): Promise<Profile> {
  const { id, email, phone, name, campusId, trustedContactName, trustedContactPhone } = await getUser(database, userId);
  if (email === null || phone === null) throw new ApiError('UNAUTHENTICATED', `user ${userId} is deleted`);

  const hasTrustedContact = trustedContactName !== null && trustedContactPhone !== null;
  const trustedContact = hasTrustedContact ? { name: trustedContactName, phone: trustedContactPhone } : null;
  return { id, email, phone, name, campusId, trustedContact };
}
