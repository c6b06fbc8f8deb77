import { ApiError } from '@campus-ride/domain/api/api-error';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { Database } from '../../database/schema.ts';
import { postLedgerTransaction, type LedgerCause, type LedgerEntry } from '../ledger/post-ledger-transaction.ts';

interface RefundDue {
  id: string;
  amountPesewas: number;
  payoutPhone: string | null;
  gatewayReference: string | null;
  createdAt: Date;
}

interface NewRefundDue extends Partial<Pick<RefundDue, 'payoutPhone' | 'gatewayReference'>> {
  cause: LedgerCause;
  /** The account that the money comes from. */
  source: Omit<LedgerEntry, 'amountPesewas'>;
  amountPesewas: number;
}

/** Records money that belongs to a user whose wallet is closed. */
export async function recordRefundDue(
  transaction: TransactionContext,
  { cause, source, ...refund }: NewRefundDue,
): Promise<void> {
  const { amountPesewas } = refund;
  const id = await postLedgerTransaction(transaction, {
    cause,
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

export function listRefundsDue(database: Database): Promise<RefundDue[]> {
  return database
    .selectFrom('refundsDue')
    .select(['id', 'amountPesewas', 'payoutPhone', 'gatewayReference', 'createdAt'])
    .where('paidAt', 'is', null)
    .orderBy('createdAt')
    .execute();
}

/** Records a payout that the operator made, and erases the payout number. Returns the amount in pesewas. */
export async function markRefundPaid(transaction: TransactionContext, refundId: string): Promise<number> {
  const refund = await transaction.database
    .updateTable('refundsDue')
    .set({ paidAt: transaction.now, payoutPhone: null })
    .where('id', '=', refundId)
    .where('paidAt', 'is', null)
    .returning(['userId', 'amountPesewas'])
    .executeTakeFirst();
  if (!refund) throw new ApiError('NOT_FOUND', `no unpaid refund has id ${refundId}`);

  await postLedgerTransaction(transaction, {
    cause: { type: 'payout', causeId: refundId, userId: refund.userId },
    entries: [
      { account: 'refundsDue', amountPesewas: -refund.amountPesewas },
      { account: 'payouts', amountPesewas: refund.amountPesewas },
    ],
  });
  return refund.amountPesewas;
}
