import { WEEK_MS } from '@campus-ride/domain/time/durations';
import { sql } from 'kysely';
import type { Database } from '../../database/schema.ts';

// The operator pays the driver for every pass ride, so a driver and a pass holder could collude.
const MAX_PAIR_PASS_RIDES_PER_WEEK = 10;

interface DriverTotals {
  driverId: string;
  name: string | null;
  /** The payout number once the account is deleted. */
  phone: string | null;
  deletedAt: Date | null;
  campusSlug: string;
  tripCount: number;
  /** Includes `unconfirmedCashPesewas`. */
  cashPesewas: number;
  unconfirmedCashPesewas: number;
  walletPesewas: number;
  passPesewas: number;
  grossPesewas: number;
  commissionPesewas: number;
  /** Counts only postings from before the cutover. Later ones are in the driver's balance. */
  owedPesewas: number;
}

export interface StatementRow extends DriverTotals {
  frequentPassRiders: { userId: string; passRideCount: number }[];
}

/**
 * Returns one row per driver and campus for the ledger transactions posted in [startsAt, endsAt). A debit reversal
 * counts when it is posted, not with its trip, so it never changes the amount owed for a period that has ended.
 */
export async function buildDriverStatement(database: Database, startsAt: Date, endsAt: Date): Promise<StatementRow[]> {
  const charges = database
    .selectFrom('settledCharges')
    .where('postedAt', '>=', startsAt)
    .where('postedAt', '<', endsAt);
  const weekCount = Math.ceil((endsAt.getTime() - startsAt.getTime()) / WEEK_MS);

  const totals = await charges
    .innerJoin('users', 'users.id', 'driverId')
    .innerJoin('drivers', 'drivers.userId', 'driverId')
    .innerJoin('campuses', 'campuses.id', 'settledCharges.campusId')
    .innerJoin('bookingCharges', (join) =>
      join
        .onRef('bookingCharges.bookingId', '=', 'settledCharges.bookingId')
        .onRef('bookingCharges.userId', '=', 'settledCharges.userId'),
    )
    .select([
      'driverId',
      'users.name',
      sql<string | null>`coalesce(users.phone, payout_phone)`.as('phone'),
      'users.deletedAt',
      'campuses.slug as campusSlug',
      sql<number>`(count(distinct settled_charges.booking_id) filter (where type = 'fare'))::integer`.as('tripCount'),
      sql<number>`sum(cash_pesewas)::integer`.as('cashPesewas'),
      sql<number>`coalesce(sum(cash_pesewas) filter (where status = 'cashDue'), 0)::integer`.as(
        'unconfirmedCashPesewas',
      ),
      sql<number>`sum(wallet_pesewas)::integer`.as('walletPesewas'),
      sql<number>`sum(pass_pesewas)::integer`.as('passPesewas'),
      sql<number>`sum(gross_pesewas)::integer`.as('grossPesewas'),
      sql<number>`sum(commission_pesewas)::integer`.as('commissionPesewas'),
      sql<number>`coalesce(sum(gross_pesewas - cash_pesewas) filter (where is_before_cutover), 0)::integer`.as(
        'owedPesewas',
      ),
    ])
    .groupBy(['driverId', 'users.id', 'drivers.userId', 'campuses.id'])
    .orderBy('campuses.slug')
    .orderBy('users.name')
    .execute();
  const frequentPairs = await charges
    .select(['driverId', 'userId', sql<number>`count(*)::integer`.as('passRideCount')])
    .where('passPesewas', '>', 0)
    .groupBy(['driverId', 'userId'])
    .having((builder) => builder.fn.countAll(), '>', MAX_PAIR_PASS_RIDES_PER_WEEK * weekCount)
    .execute();

  return totals.map((row) => ({
    ...row,
    frequentPassRiders: frequentPairs.filter((pair) => pair.driverId === row.driverId),
  }));
}
