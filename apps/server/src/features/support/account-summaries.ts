import { ApiError } from '@campus-ride/domain/api/api-error';
import { buildPage, type Page } from '@campus-ride/domain/api/pagination';
import type { AccountSummary, RiderListQuery } from '@campus-ride/domain/console/riders';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../../database/schema.ts';
import type { UserRow } from '../../database/tables/auth.ts';
import { buildScopeFilter, type CampusScope } from '../campuses/campus-scope.ts';

export interface ScopedAccount extends Pick<UserRow, 'id' | 'name' | 'email' | 'phone' | 'createdAt' | 'suspendedAt'> {
  /** The campus that puts the account in scope: its own, or else the one that it drives on. */
  campusId: string | null;
  plate: string | null;
}

/** Selects the accounts that ride or drive on a campus in `scope`. */
export function selectAccounts(
  database: Database,
  scope: CampusScope,
): SelectQueryBuilder<Tables, 'users', ScopedAccount> {
  const isRiderInScope = buildScopeFilter(scope, 'users.campusId');
  const driverRow = sql`from drivers where user_id = users.id and ${buildScopeFilter(scope, 'drivers.campusId')}`;
  const driverCampusId = sql`(select campus_id ${driverRow})`;
  const campusId = sql<string | null>`case when ${isRiderInScope} then campus_id else ${driverCampusId} end`;

  return database
    .selectFrom('users')
    .select(['id', 'name', 'email', 'createdAt', 'suspendedAt'])
    .select((builder) => builder.fn.coalesce('phone', 'accountlessPhone').as('phone'))
    .select([campusId.as('campusId'), sql<string | null>`(select plate ${driverRow})`.as('plate')])
    .where(sql<boolean>`(${isRiderInScope} or exists (select ${driverRow}))`);
}

export function getAccountInScope(database: Database, userId: string, scope: CampusScope): Promise<ScopedAccount> {
  return selectAccounts(database, scope)
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', `user ${userId} does not exist`));
}

export function buildAccountSummary({
  id,
  name,
  email,
  phone,
  plate,
  createdAt,
  suspendedAt,
}: ScopedAccount): AccountSummary {
  return { id, name, email, phone, plate, isSuspended: suspendedAt !== null, createdAt: createdAt.toISOString() };
}

/** Newest first. */
export async function listCampusAccounts(
  database: Database,
  campusId: string,
  { state, cursor, limit }: RiderListQuery,
): Promise<Page<AccountSummary>> {
  const cursorKey = sql`(select created_at, id from users where id = ${cursor})`;
  const accounts = await selectAccounts(database, { campusIds: [campusId] })
    .where('campusId', '=', campusId)
    .where('deletedAt', 'is', null)
    .$if(state === 'suspended', (query) => query.where('suspendedAt', 'is not', null))
    .$if(cursor !== undefined, (query) => query.where(sql`(created_at, id)`, '<', cursorKey))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  return buildPage(accounts.map(buildAccountSummary), limit);
}
