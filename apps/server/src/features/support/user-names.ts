import { sql } from 'kysely';
import type { Database } from '../../database/schema.ts';

/** Riders and drivers have a name from before their first booking, so only deletion leaves one without. */
export const DELETED_ACCOUNT_NAME = 'Deleted account';

export interface UserNames {
  getName: (userId: string) => string;
}

export async function getUserNames(database: Database, userIds: (string | null)[]): Promise<UserNames> {
  const users = await database
    .selectFrom('users')
    .select(['id', 'name'])
    .where('id', '=', sql<string>`any(${userIds})`)
    .execute();
  const nameById = new Map(users.map(({ id, name }) => [id, name]));
  return { getName: (userId) => nameById.get(userId) ?? DELETED_ACCOUNT_NAME };
}
