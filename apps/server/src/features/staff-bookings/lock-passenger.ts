import type { Guest } from '@campus-ride/domain/bookings/schemas';
import type { StaffBookingRequest } from '@campus-ride/domain/console/staff-bookings';
import type { SelectQueryBuilder } from 'kysely';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { Database, Tables } from '../../database/schema.ts';
import type { UserRow } from '../../database/tables/auth.ts';

/** Staff cannot see another campus's accounts, so those are not selected. */
function selectAccount(
  database: Database,
  campusId: string,
  phone: string,
): SelectQueryBuilder<Tables, 'users', UserRow> {
  return database
    .selectFrom('users')
    .selectAll()
    .where('phone', '=', phone)
    .where('campusId', '=', campusId)
    .where('name', 'is not', null);
}

export async function findAccountName(database: Database, campusId: string, phone: string): Promise<string | null> {
  const account = await selectAccount(database, campusId, phone).executeTakeFirst();
  return account?.name ?? null;
}

/** The wallet is closed from the start, so a refund is recorded as due and not credited where nobody can spend it. */
async function lockAccountlessUser(
  { database, now }: TransactionContext,
  campusId: string,
  { name, phone }: Guest,
): Promise<UserRow> {
  const user = await database
    .insertInto('users')
    .values({ name, campusId, accountlessPhone: phone, createdAt: now })
    .onConflict((conflict) => conflict.columns(['accountlessPhone', 'campusId']).doUpdateSet({ name }))
    .returningAll()
    .executeTakeFirstOrThrow();
  await database
    .insertInto('wallets')
    .values({ userId: user.id, closedAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return user;
}

/** Returns the user who pays: the passenger's account, or else the accountless user of their phone number. */
export async function lockPassenger(
  transaction: TransactionContext,
  campusId: string,
  { passenger, isAccountIgnored }: StaffBookingRequest,
): Promise<UserRow> {
  const account = isAccountIgnored
    ? undefined
    : await selectAccount(transaction.database, campusId, passenger.phone).forNoKeyUpdate().executeTakeFirst();
  return account ?? lockAccountlessUser(transaction, campusId, passenger);
}
