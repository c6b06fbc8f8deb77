import type { CoreContext } from '../../context.ts';
import { runInTransaction, type TransactionContext } from '../../database/run-in-transaction.ts';
import { listOutstandingDebts } from '../debt-records/queries.ts';
import { deductFromRefundDue } from '../refunds/refund-due-changes.ts';
import { listUnpaidRefunds, type RefundDue } from '../refunds/refunds-due.ts';
import { payLockedDebt } from './close-debt.ts';
import { lockUserDebts } from './lock-debt.ts';

async function deductFromRefunds(
  transaction: TransactionContext,
  refunds: RefundDue[],
  totalPesewas: number,
): Promise<void> {
  let deductedPesewas = 0;
  for (const { id, remainingPesewas } of refunds) {
    const amountPesewas = Math.min(remainingPesewas, totalPesewas - deductedPesewas);
    await deductFromRefundDue(transaction, id, amountPesewas);
    deductedPesewas += amountPesewas;
  }
}

/**
 * Pays each debt that the user's refunds due cover in full, oldest first, unless the user has an open dispute. The
 * caller holds the locks of `lockUserDebts`.
 */
export async function payDebtsFromRefunds(transaction: TransactionContext, userId: string): Promise<void> {
  const { database } = transaction;
  const unpaidRefunds = await listUnpaidRefunds(database, { userId });
  const refunds = unpaidRefunds.filter(({ payoutId, isDisputed }) => payoutId === null && !isDisputed);
  const availablePesewas = refunds.reduce((sum, refund) => sum + refund.remainingPesewas, 0);

  let paidPesewas = 0;
  for (const debt of await listOutstandingDebts(database, { userId })) {
    if (paidPesewas + debt.amountPesewas > availablePesewas) continue;
    await payLockedDebt(transaction, debt, 'refundsDue');
    paidPesewas += debt.amountPesewas;
  }
  await deductFromRefunds(transaction, refunds, paidPesewas);
}

/** Paying out a refund pays the debts first. A refund that debts use up is never paid out, so this job pays them. */
export async function settleUnpayableRefunds(context: CoreContext): Promise<void> {
  const refunds = (await listUnpaidRefunds(context.database)).filter(({ payablePesewas }) => payablePesewas === 0);

  for (const userId of new Set(refunds.map((refund) => refund.userId))) {
    await runInTransaction(context, async (transaction) => {
      await lockUserDebts(transaction.database, userId);
      await payDebtsFromRefunds(transaction, userId);
    });
  }
}
