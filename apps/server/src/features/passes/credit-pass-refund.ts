import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { formatPassName } from '@campus-ride/domain/passes/format-pass-name';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import { addPassRefund, type StoredPassPurchase } from '../pass-records/pass-purchases.ts';
import { creditRider } from '../refunds/credit-rider.ts';
import { getRefundedGoodwill } from '../refunds/get-refunded-goodwill.ts';

/** Returns `amountPesewas` of a withdrawn purchase's price to its holder. */
export async function creditPassRefund(
  transaction: TransactionContext,
  { id, userId, campusId, terms }: StoredPassPurchase,
  { causeId, amountPesewas }: { causeId: string; amountPesewas: number },
): Promise<void> {
  const passName = formatPassName(terms);
  await addPassRefund(transaction.database, id, amountPesewas);
  await creditRider(transaction, {
    cause: { type: 'passRefund', causeId, userId },
    campusId,
    source: { account: 'passSales' },
    activity: { type: 'refund', amountPesewas, description: `Refund for ${passName}` },
    goodwillPesewas: await getRefundedGoodwill(transaction.database, { userId, subjectId: id, amountPesewas }),
    notification: {
      title: `Your ${passName} was refunded`,
      body: `${formatCedis(amountPesewas)} was added to your wallet.`,
    },
  });
}
