import type { CashCollection } from '@campus-ride/domain/dispatch/driver-state';
import { getFirstName } from '@campus-ride/domain/text/get-first-name';
import { sql } from 'kysely';
import type { Database } from '../../database/schema.ts';
import type { BookingChargeRow } from '../../database/tables/bookings.ts';
import { getWalletBalance } from '../wallet-records/queries.ts';
import { passengerNameSelection } from './queries.ts';

export type CashDue = Pick<CashCollection, 'cashDuePesewas' | 'cashChargeIds'>;

/**
 * The charges that would be due in cash if the bookings were settled now, including wallet charges that would fall
 * back. Bookings that share a wallet are settled in the order of their last index in `bookingIds`.
 */
export async function listExpectedCashCharges(database: Database, bookingIds: string[]): Promise<BookingChargeRow[]> {
  const charges = await database
    .selectFrom('bookingCharges')
    .selectAll()
    .where('bookingId', 'in', bookingIds)
    .where('amountDuePesewas', '>', 0)
    .execute();
  charges.sort((left, right) => bookingIds.lastIndexOf(left.bookingId) - bookingIds.lastIndexOf(right.bookingId));

  const cashCharges = [];
  const debitedPesewasByUserId = new Map<string, number>();
  for (const charge of charges) {
    const { userId, remainderMethod, amountDuePesewas } = charge;
    const debitedPesewas = (debitedPesewasByUserId.get(userId) ?? 0) + amountDuePesewas;
    const isCash = remainderMethod === 'cash' || (await getWalletBalance(database, userId)) < debitedPesewas;
    if (isCash) cashCharges.push(charge);
    else debitedPesewasByUserId.set(userId, debitedPesewas);
  }
  return cashCharges;
}

/** Sums those of `cashCharges` that belong to `bookingId`. */
export function sumCashDue(cashCharges: BookingChargeRow[], bookingId: string): CashDue {
  const charges = cashCharges.filter((charge) => charge.bookingId === bookingId);
  return {
    cashDuePesewas: charges.reduce((sum, charge) => sum + charge.amountDuePesewas, 0),
    cashChargeIds: charges.map((charge) => charge.chargeId),
  };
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
      sql<string[]>`array_agg(charge_id order by charge_id)`.as('cashChargeIds'),
      sql<boolean>`bool_or(is_cash_fallback)`.as('isCashFallback'),
    ])
    .where('bookingCharges.status', '=', 'cashDue')
    .where('bookings.driverId', '=', driverId)
    .groupBy(['bookings.id', 'users.id'])
    .orderBy('bookings.endedAt')
    .execute();
  return rows.map((row) => ({ ...row, passengerName: getFirstName(row.passengerName) }));
}
