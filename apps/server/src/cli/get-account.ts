import { idSchema } from '@campus-ride/domain/api/endpoint';
import type { Database } from '../database/schema.ts';
import type { UserRow } from '../database/tables/auth.ts';
import { findUserByEmail, findUserByPhone } from '../features/auth/queries.ts';

interface Account extends UserRow {
  /** Printed by each command, so that the operator notices a mistyped number that belongs to someone else. */
  label: string;
}

export async function getAccount(database: Database, emailOrPhone: string): Promise<Account> {
  const user = (await findUserByEmail(database, emailOrPhone)) ?? (await findUserByPhone(database, emailOrPhone));
  if (!user?.email) throw new Error(`no account signs in with ${emailOrPhone}`);
  return { ...user, label: user.name ? `${user.name} (${user.email})` : user.email };
}

/** `user` is the result of `parseUserArgument`. */
export async function resolveUserId(database: Database, user: string): Promise<string> {
  return idSchema.safeParse(user).data ?? (await getAccount(database, user)).id;
}
