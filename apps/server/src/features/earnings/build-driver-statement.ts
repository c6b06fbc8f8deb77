import { WEEK_MS } from '@campus-ride/domain/time/durations';
import { sql } from 'kysely';
import type { Database } from '../../database/schema.ts';

// The operator pays the driver for every pass ride, so a driver and a pass holder could collude.
const MAX_PAIR_PASS_RIDES_PER_WEEK = 10;

interface DriverTotals {
  driverId: string;
  name: string | null;
  phone: string | null;
  campusSlug: string;
  tripCount: number;
  cashPesewas: number;
  walletPesewas: number;
  passPesewas: number;
}

export interface StatementRow extends DriverTotals {
  frequentPassRiders: { userId: string; passRideCount: number }[];
}

/** Returns one row per driver and campus for the trips completed in [startsAt, endsAt). */
export async function buildDriverStatement(database: Database, startsAt: Date, endsAt: Date): Promise<StatementRow[]> {
  const charges = database
    .selectFrom('settledCharges')
    .where('completedAt', '>=', startsAt)
    .where('completedAt', '<', endsAt);
  const weekCount = Math.ceil((endsAt.getTime() - startsAt.getTime()) / WEEK_MS);

  const totals = await charges
    .innerJoin('users', 'users.id', 'driverId')
    .innerJoin('campuses', 'campuses.id', 'settledCharges.campusId')
    .select([
      'driverId',
      'users.name',
      'users.phone',
      'campuses.slug as campusSlug',
      sql<number>`count(distinct booking_id)::integer`.as('tripCount'),
      sql<number>`sum(cash_pesewas)::integer`.as('cashPesewas'),
      sql<number>`sum(wallet_pesewas)::integer`.as('walletPesewas'),
      sql<number>`sum(pass_pesewas)::integer`.as('passPesewas'),
    ])
    .groupBy(['driverId', 'users.id', 'campuses.id'])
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
