import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import type { PayoutStatus } from '@campus-ride/domain/payouts/schemas';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { PayoutRow } from '../../database/tables/payouts.ts';
import { notifyDriverOfBalance } from '../ledger/notify-of-balance.ts';
import { postGatewayFee } from '../ledger/post-gateway-fee.ts';
import { type LedgerEntry, postLedgerTransaction } from '../ledger/post-ledger-transaction.ts';
import type { TransferState } from '../payments/payment-gateway.ts';
import { recordLateRefundDue } from '../refunds/record-late-refund-due.ts';
import { closeRefundDue, deductFromRefundDue } from '../refunds/refund-due-changes.ts';
import { listUnpaidRefunds } from '../refunds/refunds-due.ts';
import { lockWallet } from '../wallet-records/queries.ts';
import { getPayoutSource, isUnattempted } from './open-payout.ts';
import { findPayout } from './queries.ts';

/** A state that was read before a later one was stored matches no transition, and is ignored. */
const NEXT_STATUSES: Record<PayoutStatus, PayoutStatus[]> = {
  pending: ['pending', 'paid', 'failed', 'reversed'],
  paid: ['reversed'],
  // Staff can retry a failed transfer in the gateway's dashboard.
  failed: ['paid'],
  reversed: [],
};

/** The entries that take a failed payout's amount again. What a refund due no longer covers is written off. */
async function reclaimReturnedAmount(transaction: TransactionContext, payout: PayoutRow): Promise<LedgerEntry[]> {
  const { refundDueId, amountPesewas } = payout;
  if (!refundDueId) return [{ ...getPayoutSource(payout), amountPesewas: -amountPesewas }];

  const [refund] = await listUnpaidRefunds(transaction.database, { id: refundDueId });
  const remainingPesewas = refund && !refund.payoutId ? refund.remainingPesewas : 0;
  await deductFromRefundDue(transaction, refundDueId, remainingPesewas);
  return [
    { account: 'refundsDue', amountPesewas: -remainingPesewas },
    { account: 'writeOffs', amountPesewas: remainingPesewas - amountPesewas },
  ];
}

async function completePayout(transaction: TransactionContext, payout: PayoutRow, feePesewas: number): Promise<void> {
  const { id, userId, campusId, refundDueId, amountPesewas } = payout;
  const isHeld = payout.status === 'pending';
  const sourceEntries: LedgerEntry[] = isHeld
    ? [{ account: 'payoutsHeld', amountPesewas: -amountPesewas }]
    : await reclaimReturnedAmount(transaction, payout);
  await postLedgerTransaction(transaction, {
    cause: { type: 'payoutSuccess', causeId: id, userId },
    campusId,
    entries: [...sourceEntries, { account: 'gateway', amountPesewas }],
  });
  await postGatewayFee(transaction, { reference: id, userId, campusId, feePesewas });

  if (refundDueId && isHeld) await closeRefundDue(transaction, refundDueId);
  if (refundDueId) return;

  await notifyDriverOfBalance(transaction, userId, {
    title: `You were paid ${formatCedis(amountPesewas)}`,
    body: 'It was sent to your mobile money.',
  });
}

async function returnPayout(transaction: TransactionContext, payout: PayoutRow): Promise<void> {
  const { id, userId, campusId, refundDueId, amountPesewas } = payout;
  const isHeld = payout.status === 'pending';
  const cause = { type: isHeld ? 'payoutFailure' : 'payoutReversal', causeId: id, userId } as const;
  const source = { account: isHeld ? 'payoutsHeld' : 'gateway' } as const;
  // The success closed the refund due and erased its number, so its reversal is a new one.
  if (refundDueId && !isHeld) return recordLateRefundDue(transaction, { cause, campusId, source, amountPesewas });

  await postLedgerTransaction(transaction, {
    cause,
    campusId,
    entries: [
      { ...source, amountPesewas: -amountPesewas },
      { ...getPayoutSource(payout), amountPesewas },
    ],
  });
  if (refundDueId) {
    await transaction.database
      .updateTable('refundsDue')
      .set({ payoutId: null })
      .where('id', '=', refundDueId)
      .execute();
    return;
  }
  // The driver's number did not cause this failure.
  if (isUnattempted(payout)) return;

  await notifyDriverOfBalance(transaction, userId, {
    title: `Your payout of ${formatCedis(amountPesewas)} didn’t arrive`,
    body: 'It’s back in your balance. Check your payout number.',
  });
}

/** Moves the payout's amount to match the state that the gateway reported. A repeat changes nothing. */
export async function applyTransferState(
  transaction: TransactionContext,
  { id, userId }: PayoutRow,
  state: TransferState,
): Promise<void> {
  const { database } = transaction;
  const wallet = await lockWallet(database, userId);
  const payout = await findPayout(database, id);
  if (!payout || !NEXT_STATUSES[payout.status].includes(state.status)) return;

  const payoutUpdate = database.updateTable('payouts').where('id', '=', id);
  await payoutUpdate.set({ status: state.status, note: state.status === 'paid' ? null : state.message }).execute();
  if (state.status === 'pending') return;

  if (state.status === 'paid') await completePayout(transaction, payout, state.feePesewas);
  else await returnPayout(transaction, payout);
  await payoutUpdate.set({ reconcileAt: null, phone: wallet.closedAt ? null : payout.phone }).execute();
}
