import { DELETED_ACCOUNT_NAME } from '@campus-ride/domain/console/records';
import { sql } from 'kysely';
import type { Database } from '../../database/schema.ts';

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
