import { type PageQuery, type Page, buildPage } from '@campus-ride/domain/api/pagination';
import type { Database } from '../../database/schema.ts';
import type { PayoutRow, PayoutNumberRow } from '../../database/tables/payouts.ts';
import { type CampusScope, buildScopeFilter } from '../campuses/campus-scope.ts';

interface PayoutListing extends PayoutRow {
  recipientName: string | null;
}

export function findPayout(database: Database, payoutId: string): Promise<PayoutRow | undefined> {
  return database.selectFrom('payouts').selectAll().where('id', '=', payoutId).executeTakeFirst();
}

/** Newest first. */
export async function listPayouts(
  database: Database,
  filter: CampusScope & PageQuery & { userId?: string },
): Promise<Page<PayoutListing>> {
  const { userId, cursor, limit } = filter;
  let query = database
    .selectFrom('payouts')
    .innerJoin('users', 'users.id', 'userId')
    .selectAll('payouts')
    .select('users.name as recipientName')
    .where(buildScopeFilter(filter, 'payouts.campusId'))
    .orderBy('sequenceNumber', 'desc')
    .limit(limit + 1);
  if (userId) query = query.where('userId', '=', userId);
  if (cursor)
    query = query.where(
      'sequenceNumber',
      '<',
      database.selectFrom('payouts').select('sequenceNumber').where('id', '=', cursor),
    );
  return buildPage(await query.execute(), limit);
}

export function findPayoutNumber(database: Database, driverId: string): Promise<PayoutNumberRow | undefined> {
  return database.selectFrom('payoutNumbers').selectAll().where('driverId', '=', driverId).executeTakeFirst();
}
