import type { CashCollection } from '@campus-ride/domain/dispatch/driver-state';
import { getFirstName } from '@campus-ride/domain/text/get-first-name';
import { sql } from 'kysely';
import type { Database } from '../../database/schema.ts';
import type { BookingChargeRow } from '../../database/tables/bookings.ts';
import { listUnfundedBookingIds } from './open-wallet-charges.ts';
import { passengerNameSelection } from './queries.ts';

export type CashDue = Pick<CashCollection, 'cashDuePesewas' | 'cashChargeIds'>;

/** True for a cash charge, and for an open wallet charge that would fall back to cash if it were settled now. */
export async function isDueInCash(database: Database, charge: BookingChargeRow): Promise<boolean> {
  if (charge.remainderMethod === 'cash') return true;
  return (await listUnfundedBookingIds(database, charge.userId)).includes(charge.bookingId);
}

/** The charges that would be due in cash if the bookings were settled now. */
export async function listExpectedCashCharges(database: Database, bookingIds: string[]): Promise<BookingChargeRow[]> {
  const charges = await database
    .selectFrom('bookingCharges')
    .selectAll()
    .where('bookingId', 'in', bookingIds)
    .where('amountDuePesewas', '>', 0)
    .execute();

  const cashCharges = [];
  for (const charge of charges) {
    if (await isDueInCash(database, charge)) cashCharges.push(charge);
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
      'bookings.isGroup',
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
