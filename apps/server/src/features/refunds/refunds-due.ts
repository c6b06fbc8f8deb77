import { sql } from 'kysely';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { Database } from '../../database/schema.ts';
import type { RefundDueRow } from '../../database/tables/wallet.ts';
import { type CampusScope, buildScopeFilter } from '../campuses/campus-scope.ts';
import { type LedgerCause, type LedgerEntry, postLedgerTransaction } from '../ledger/post-ledger-transaction.ts';

export interface NewRefundDue extends Partial<
  Pick<RefundDueRow, 'payoutPhone' | 'isPhoneVerified' | 'gatewayReference' | 'goodwillPesewas'>
> {
  cause: LedgerCause;
  campusId?: string | null;
  /** The account that the money comes from. */
  source: Omit<LedgerEntry, 'amountPesewas'>;
  amountPesewas: number;
}

export interface RefundDue extends RefundDueRow {
  campusId: string | null;
  /** All that the user owes. It is deducted from the first of their refunds that is paid. */
  debtPesewas: number;
  /** The amount less earlier deductions, goodwill and debts. Negative if the debts exceed it. */
  payablePesewas: number;
  /** True while the user disputes a payment or a debt. */
  isDisputed: boolean;
}

/** Records money that belongs to a user whose wallet is closed. */
export async function recordRefundDue(
  transaction: TransactionContext,
  { cause, campusId, source, ...refund }: NewRefundDue,
): Promise<void> {
  const { amountPesewas } = refund;
  const id = await postLedgerTransaction(transaction, {
    cause,
    campusId,
    entries: [
      { ...source, amountPesewas: -amountPesewas },
      { account: 'refundsDue', amountPesewas },
    ],
  });

  await transaction.database
    .insertInto('refundsDue')
    .values({ ...refund, id, userId: cause.userId, createdAt: transaction.now })
    .execute();
}

/** The unpaid refunds, oldest first. One with a `payoutId` is being transferred. */
export function listRefundsDue(database: Database, filter: CampusScope & { id?: string } = {}): Promise<RefundDue[]> {
  const debtPesewas = sql<number>`(
    select coalesce(sum(amount_pesewas), 0)::integer from debts where user_id = refunds_due.user_id and closed_at is null
  )`;
  const isDisputed = sql<boolean>`(
    exists (select from debts where user_id = refunds_due.user_id and status = 'disputed') or exists (
      select from payments join payment_attempts on payment_id = id where user_id = refunds_due.user_id and is_disputed
    )
  )`;
  const query = database
    .selectFrom('refundsDue')
    .innerJoin('ledgerTransactions', 'ledgerTransactions.id', 'refundsDue.id')
    .selectAll('refundsDue')
    .select([
      'campusId',
      debtPesewas.as('debtPesewas'),
      sql<number>`amount_pesewas - deducted_pesewas - goodwill_pesewas - ${debtPesewas}`.as('payablePesewas'),
      isDisputed.as('isDisputed'),
    ])
    .where('paidAt', 'is', null)
    .where(buildScopeFilter(filter, 'campusId'))
    .orderBy('refundsDue.createdAt');
  return (filter.id ? query.where('refundsDue.id', '=', filter.id) : query).execute();
}

/** Erases the payout number. */
export async function closeRefundDue({ database, now }: TransactionContext, refundId: string): Promise<void> {
  await database
    .updateTable('refundsDue')
    .set({ paidAt: now, payoutPhone: null })
    .where('id', '=', refundId)
    .where('paidAt', 'is', null)
    .execute();
}

/** Uses goodwill last, and closes the refund once nothing is left. The caller posts the matching ledger entry. */
export async function deductFromRefundDue(
  transaction: TransactionContext,
  refundId: string,
  amountPesewas: number,
): Promise<void> {
  const deductedPesewas = sql<number>`(deducted_pesewas + ${amountPesewas})`;
  const refund = await transaction.database
    .updateTable('refundsDue')
    .set({ deductedPesewas, goodwillPesewas: sql`least(goodwill_pesewas, amount_pesewas - ${deductedPesewas})` })
    .where('id', '=', refundId)
    .returningAll()
    .executeTakeFirstOrThrow();
  if (refund.deductedPesewas === refund.amountPesewas) await closeRefundDue(transaction, refundId);
}
