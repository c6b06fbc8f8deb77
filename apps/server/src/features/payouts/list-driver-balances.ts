import type { MobileMoneyNetwork } from '@campus-ride/domain/wallet/mobile-money-network';
import { sql } from 'kysely';
import type { Database } from '../../database/schema.ts';
import type { PayoutRow } from '../../database/tables/payouts.ts';
import { type CampusScope, buildScopeFilter } from '../campuses/campus-scope.ts';

interface DriverTotals {
  driverId: string;
  /** Null for a deleted account. */
  name: string | null;
  campusId: string;
  balancePesewas: number;
  phone: string | null;
  network: MobileMoneyNetwork | null;
  /** When `phone` can first receive a transfer. */
  usableAt: Date | null;
  lastPayout: Pick<PayoutRow, 'method' | 'status' | 'amountPesewas' | 'note'> | null;
  tripCount: number;
  grossPesewas: number;
  cashPesewas: number;
  commissionPesewas: number;
}

/**
 * Highest balance first. The trip count and its three amounts cover the trips completed from `since`. A deleted
 * driver is listed until their balance is 0.
 */
export async function listDriverBalances(
  database: Database,
  filter: CampusScope & { since: Date },
): Promise<DriverTotals[]> {
  const { rows } = await sql<DriverTotals>`
    select users.id as driver_id, name, drivers.campus_id, coalesce(balance_pesewas, 0) as balance_pesewas,
      payout_numbers.phone, network, usable_at, totals.*,
      (
        select json_build_object('method', method, 'status', status, 'amountPesewas', amount_pesewas, 'note', note)
        from payouts where user_id = users.id and refund_due_id is null order by sequence_number desc limit 1
      ) as last_payout
    from drivers
    join users on users.id = user_id
    left join driver_balances on driver_balances.driver_id = users.id
    left join payout_numbers on payout_numbers.driver_id = users.id
    cross join lateral (
      select count(distinct booking_id)::integer as trip_count,
        coalesce(sum(gross_pesewas), 0)::integer as gross_pesewas,
        coalesce(sum(cash_pesewas), 0)::integer as cash_pesewas,
        coalesce(sum(commission_pesewas), 0)::integer as commission_pesewas
      from settled_charges where driver_id = users.id and completed_at >= ${filter.since}
    ) as totals
    where ${buildScopeFilter(filter, 'drivers.campusId')} and (deleted_at is null or balance_pesewas <> 0)
    order by balance_pesewas desc, name
  `.execute(database);
  return rows;
}
