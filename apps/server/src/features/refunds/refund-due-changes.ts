import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { RefundDueRow } from '../../database/tables/wallet.ts';
import { type LedgerCause, type LedgerEntry, postLedgerTransaction } from '../ledger/post-ledger-transaction.ts';

export interface NewRefundDue extends Partial<
  Pick<RefundDueRow, 'payoutPhone' | 'isPhoneVerified' | 'gatewayReference'>
> {
  cause: LedgerCause;
  campusId?: string | null;
  /** The account that the money comes from. */
  source: Omit<LedgerEntry, 'amountPesewas'>;
  amountPesewas: number;
  /** The part of `amountPesewas` that is goodwill. */
  goodwillPesewas?: number;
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

/** Closes the refund once nothing is left. The caller posts the matching ledger entry. */
export async function deductFromRefundDue(
  transaction: TransactionContext,
  refundId: string,
  amountPesewas: number,
): Promise<void> {
  const refund = await transaction.database
    .updateTable('refundsDue')
    .set((builder) => ({ deductedPesewas: builder('deductedPesewas', '+', amountPesewas) }))
    .where('id', '=', refundId)
    .returningAll()
    .executeTakeFirstOrThrow();
  if (refund.deductedPesewas === refund.amountPesewas) await closeRefundDue(transaction, refundId);
}

/** Records money that belongs to a user whose wallet is closed. Goodwill is never paid out, so it is deducted at once. */
export async function recordRefundDue(
  transaction: TransactionContext,
  { cause, campusId, source, goodwillPesewas = 0, ...refund }: NewRefundDue,
): Promise<void> {
  const { userId } = cause;
  const { amountPesewas } = refund;
  const id = await postLedgerTransaction(transaction, {
    cause,
    campusId,
    entries: [
      { ...source, amountPesewas: -amountPesewas },
      { account: 'refundsDue', amountPesewas },
    ],
    creditedGoodwillPesewas: goodwillPesewas,
  });
  await transaction.database
    .insertInto('refundsDue')
    .values({ ...refund, id, userId, createdAt: transaction.now })
    .execute();
  if (goodwillPesewas === 0) return;

  await postLedgerTransaction(transaction, {
    cause: { type: 'goodwillReversal', causeId: id, userId },
    campusId,
    entries: [
      { account: 'refundsDue', amountPesewas: -goodwillPesewas },
      { account: 'goodwill', amountPesewas: goodwillPesewas },
    ],
  });
  await deductFromRefundDue(transaction, id, goodwillPesewas);
}
