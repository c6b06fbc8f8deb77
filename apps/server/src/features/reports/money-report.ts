import type { MoneyFigures } from '@campus-ride/domain/console/reports';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../database/schema.ts';
import { type CampusScope, buildScopeFilter } from '../campuses/campus-scope.ts';

interface MoneyReport extends MoneyFigures {
  campusId: string;
  /** As `YYYY-MM-DD`. */
  date: string;
}

interface ScopedPeriod extends CampusScope {
  startsAt: Date;
  endsAt: Date;
}

function sumEntries(condition: RawBuilder<unknown>): RawBuilder<number> {
  return sql`coalesce(sum(total) filter (where ${condition}), 0)::integer`;
}

/** One row for each campus and day with a posting in [startsAt, endsAt). A correction counts on the day it is made. */
export async function listMoneyReports(database: Database, period: ScopedPeriod): Promise<MoneyReport[]> {
  const isPassCost = sql`(account = 'passSales' and type = 'fare')`;
  const { rows } = await sql<MoneyReport>`
    select campus_id, to_char(day, 'YYYY-MM-DD') as date,
      ${sumEntries(sql`account = 'driverEarnings' or ${isPassCost}`)} as fare_pesewas,
      -${sumEntries(sql`account = 'driverCash'`)} as cash_pesewas,
      ${sumEntries(sql`account = 'commission'`)} as commission_pesewas,
      ${sumEntries(sql`account = 'passSales' and type in ('payment', 'passPurchase')`)} as pass_sales_pesewas,
      -${sumEntries(isPassCost)} as pass_cost_pesewas,
      ${sumEntries(sql`type in ('refund', 'passRefund') and account in ('wallet', 'refundsDue')`)} as refund_pesewas,
      -${sumEntries(sql`account = 'goodwill'`)} as goodwill_pesewas,
      ${sumEntries(sql`account = 'gateway' and type = 'chargeback'`)} as chargeback_pesewas,
      -${sumEntries(sql`account = 'gatewayFees'`)} as gateway_fee_pesewas
    from (
      select campus_id, (created_at at time zone 'UTC')::date as day, type, account, sum(amount_pesewas) as total
      from ledger_transactions join ledger_entries on transaction_id = id
      where created_at >= ${period.startsAt} and created_at < ${period.endsAt}
        and campus_id in (select id from campuses where ${buildScopeFilter(period, 'id')})
      group by campus_id, day, type, account
    ) as totals
    group by campus_id, day
    order by day, campus_id
  `.execute(database);
  return rows;
}

/** What the operator holds for the riders of the campuses in `scope`. */
export function sumWalletBalances(
  database: Database,
  scope: CampusScope,
): Promise<{ walletCount: number; balancePesewas: number }> {
  return database
    .selectFrom('wallets')
    .innerJoin('users', 'users.id', 'userId')
    .select([
      sql<number>`count(*)::integer`.as('walletCount'),
      sql<number>`coalesce(sum(balance_pesewas), 0)::integer`.as('balancePesewas'),
    ])
    .where('balancePesewas', '>', 0)
    .where(buildScopeFilter(scope, 'campusId'))
    .executeTakeFirstOrThrow();
}
