import type { CashCollection } from '@campus-ride/domain/dispatch/driver-state';
import { getFirstName } from '@campus-ride/domain/text/get-first-name';
import { sql } from 'kysely';
import type { Database } from '../../database/schema.ts';
import { getWalletBalance } from '../wallet/queries.ts';
import { passengerNameSelection } from './queries.ts';

/**
 * The cash that each booking would owe if it were settled now, including wallet charges that would fall back. Bookings
 * that share a wallet are settled in the order of their last index in `bookingIds`.
 */
export async function calculateExpectedCashDue(database: Database, bookingIds: string[]): Promise<Map<string, number>> {
  const pesewasByBookingId = new Map<string, number>();
  if (bookingIds.length === 0) return pesewasByBookingId;

  const charges = await database
    .selectFrom('bookingCharges')
    .selectAll()
    .where('bookingId', 'in', bookingIds)
    .execute();
  charges.sort((left, right) => bookingIds.lastIndexOf(left.bookingId) - bookingIds.lastIndexOf(right.bookingId));

  const debitedPesewasByUserId = new Map<string, number>();
  for (const { bookingId, userId, remainderMethod, amountDuePesewas } of charges) {
    const debitedPesewas = (debitedPesewasByUserId.get(userId) ?? 0) + amountDuePesewas;
    const isCash = remainderMethod === 'cash' || (await getWalletBalance(database, userId)) < debitedPesewas;
    if (!isCash) debitedPesewasByUserId.set(userId, debitedPesewas);
    pesewasByBookingId.set(bookingId, (pesewasByBookingId.get(bookingId) ?? 0) + (isCash ? amountDuePesewas : 0));
  }
  return pesewasByBookingId;
}

/** The driver's completed bookings whose cash is not confirmed, oldest first. */
export async function listUncollectedCash(database: Database, driverId: string): Promise<CashCollection[]> {
  const rows = await database
    .selectFrom('bookingCharges')
    .innerJoin('bookings', 'bookings.id', 'bookingCharges.bookingId')
    .innerJoin('users', 'users.id', 'bookings.riderId')
    .select([
      'bookings.id as bookingId',
      passengerNameSelection,
      sql<number>`sum(amount_due_pesewas)::integer`.as('cashDuePesewas'),
      sql<boolean>`bool_or(is_cash_fallback)`.as('isCashFallback'),
    ])
    .where('bookingCharges.status', '=', 'cashDue')
    .where('bookings.driverId', '=', driverId)
    .groupBy(['bookings.id', 'users.id'])
    .orderBy('bookings.endedAt')
    .execute();
  return rows.map((row) => ({ ...row, passengerName: getFirstName(row.passengerName) }));
}
