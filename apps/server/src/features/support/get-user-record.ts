import { sql, type RawBuilder } from 'kysely';
import type { CoreContext } from '../../context.ts';
import type { Database } from '../../database/schema.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import type { CorrectionRow } from '../../database/tables/corrections.ts';
import { pickupTimeExpression } from '../booking-records/awaiting-pickup.ts';
import { type CampusScope, buildScopeFilter, isInScope } from '../campuses/campus-scope.ts';
import { type DebtDetails, listOutstandingDebts } from '../debt-records/queries.ts';
import { getDriverBalance } from '../earnings/driver-balance.ts';
import { type StoredPassPurchase, listPassPurchases, calculateUnusedPart } from '../pass-records/pass-purchases.ts';
import { listCorrections } from '../refunds/corrections.ts';
import { getWalletBalance, getWalletGoodwill } from '../wallet-records/queries.ts';
import { getAccountInScope, type ScopedAccount } from './account-summaries.ts';
import { type PaymentListing, listPayments } from './list-payments.ts';

export const RECENT_ITEM_COUNT = 20;

interface RecentBooking extends Pick<
  BookingRow,
  'id' | 'supportReference' | 'status' | 'pickup' | 'dropOff' | 'createdAt' | 'scheduledFor' | 'farePesewas'
> {
  role: 'rider' | 'driver';
}

interface UserRecord {
  user: ScopedAccount;
  balancePesewas: number;
  goodwillPesewas: number;
  /** Null unless the user drives on a campus in scope. */
  driverBalancePesewas: number | null;
  bookings: RecentBooking[];
  payments: PaymentListing[];
  /** `refundablePesewas` is the value of the unused rides or days. */
  passPurchases: (StoredPassPurchase & { refundablePesewas: number })[];
  debts: DebtDetails[];
  corrections: CorrectionRow[];
}

/** A subquery for the latest bookings that the user paid for or drove. */
export function buildRecentBookingIds(userId: string): RawBuilder<string> {
  return sql`(
    (select booking_id from booking_charges where user_id = ${userId} order by closed_at desc limit ${RECENT_ITEM_COUNT})
    union (select id from bookings where driver_id = ${userId} order by ended_at desc limit ${RECENT_ITEM_COUNT})
  )`;
}

/** Newest first. */
function listRecentBookings(database: Database, userId: string, scope: CampusScope): Promise<RecentBooking[]> {
  return database
    .selectFrom('bookings')
    .select(['id', 'supportReference', 'status', 'pickup', 'dropOff', 'createdAt', 'scheduledFor', 'farePesewas'])
    .select(sql<RecentBooking['role']>`case when driver_id = ${userId} then 'driver' else 'rider' end`.as('role'))
    .where('id', 'in', buildRecentBookingIds(userId))
    .where(buildScopeFilter(scope, 'campusId'))
    .orderBy(pickupTimeExpression, 'desc')
    .execute();
}

/** A correction stores no campus, so its audit entry supplies one. */
async function listCorrectionsInScope(
  database: Database,
  userId: string,
  scope: CampusScope,
): Promise<CorrectionRow[]> {
  const corrections = await listCorrections(database, { userId });
  const hiddenEntries = await database
    .selectFrom('auditEntries')
    .select('requestId')
    .where('requestId', '=', sql<string>`any(${corrections.map(({ id }) => id)})`)
    .where(sql<boolean>`not (${buildScopeFilter(scope, 'campusId')})`)
    .execute();
  return corrections.filter(({ id }) => !hiddenEntries.some(({ requestId }) => requestId === id));
}

/** What staff may see of a user. Wallet activity is left out, because it names pins by their private labels. */
export async function getUserRecord(
  { database, clock }: CoreContext,
  userId: string,
  scope: CampusScope = {},
): Promise<UserRecord> {
  const user = await getAccountInScope(database, userId, scope);

  const purchases = await listPassPurchases(database, { userId });
  return {
    user,
    balancePesewas: await getWalletBalance(database, userId),
    goodwillPesewas: await getWalletGoodwill(database, userId),
    driverBalancePesewas: user.plate === null ? null : await getDriverBalance(database, userId),
    bookings: await listRecentBookings(database, userId, scope),
    payments: (await listPayments(database, { campusIds: scope.campusIds, userId, limit: RECENT_ITEM_COUNT })).items,
    passPurchases: purchases
      .filter(({ campusId }) => isInScope(scope, campusId))
      .map((purchase) => ({ ...purchase, refundablePesewas: calculateUnusedPart(purchase, clock.now()).valuePesewas })),
    debts: await listOutstandingDebts(database, { campusIds: scope.campusIds, userId }),
    corrections: await listCorrectionsInScope(database, userId, scope),
  };
}
