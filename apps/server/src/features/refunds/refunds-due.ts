import { sql } from 'kysely';
import type { Database } from '../../database/schema.ts';
import type { RefundDueRow } from '../../database/tables/wallet.ts';
import { type CampusScope, buildScopeFilter } from '../campuses/campus-scope.ts';

export interface RefundDue extends RefundDueRow {
  campusId: string | null;
  /** `amountPesewas` less `deductedPesewas`. */
  remainingPesewas: number;
  /** `remainingPesewas` less the user's debts, which their oldest refunds cover first. At least 0. */
  payablePesewas: number;
  /** True while the user disputes a payment or a debt. */
  isDisputed: boolean;
}

type RefundFilter = CampusScope & { id?: string; userId?: string };

const remainingPesewas = sql<number>`(amount_pesewas - deducted_pesewas)`;

const debtPesewas = sql<number>`(
  select coalesce(sum(amount_pesewas), 0)::integer from debts where user_id = refunds_due.user_id and closed_at is null
)`;

const earlierRefundsPesewas = sql<number>`(
  select coalesce(sum(${remainingPesewas}), 0)::integer from refunds_due as earlier
  where user_id = refunds_due.user_id and paid_at is null and payout_id is null
    and (created_at, id) < (refunds_due.created_at, refunds_due.id)
)`;

const payablePesewas = sql<number>`case
  when payout_id is not null then ${remainingPesewas}
  else greatest(0, ${remainingPesewas} - greatest(0, ${debtPesewas} - ${earlierRefundsPesewas}))
end`;

const isDisputed = sql<boolean>`(
  exists (select from debts where user_id = refunds_due.user_id and status = 'disputed') or exists (
    select from payments join payment_attempts on payment_id = id where user_id = refunds_due.user_id and is_disputed
  )
)`;

/** Oldest first. One with a `payoutId` is being transferred. */
export function listUnpaidRefunds(database: Database, filter: RefundFilter = {}): Promise<RefundDue[]> {
  let query = database
    .selectFrom('refundsDue')
    .innerJoin('ledgerTransactions', 'ledgerTransactions.id', 'refundsDue.id')
    .selectAll('refundsDue')
    .select([
      'campusId',
      remainingPesewas.as('remainingPesewas'),
      payablePesewas.as('payablePesewas'),
      isDisputed.as('isDisputed'),
    ])
    .where('paidAt', 'is', null)
    .where(buildScopeFilter(filter, 'campusId'))
    .orderBy('refundsDue.createdAt')
    .orderBy('refundsDue.id');
  if (filter.id) query = query.where('refundsDue.id', '=', filter.id);
  if (filter.userId) query = query.where('refundsDue.userId', '=', filter.userId);
  return query.execute();
}

/** The refunds that the operator has to pay. One that debts use up is omitted while those debts are outstanding. */
export async function listRefundsDue(database: Database, filter: RefundFilter = {}): Promise<RefundDue[]> {
  return (await listUnpaidRefunds(database, filter)).filter((refund) => refund.payablePesewas > 0);
}
