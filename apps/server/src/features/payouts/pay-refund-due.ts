import { ApiError } from '@campus-ride/domain/api/api-error';
import type { MobileMoneyNetwork } from '@campus-ride/domain/wallet/mobile-money-network';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { DatabaseTransaction, Database } from '../../database/schema.ts';
import type { PayoutRow } from '../../database/tables/payouts.ts';
import { type CampusScope, assertInScope } from '../campuses/campus-scope.ts';
import { lockUserDebts } from '../debts/lock-debt.ts';
import { payDebtsFromRefunds } from '../debts/pay-debts-from-refunds.ts';
import { postLedgerTransaction } from '../ledger/post-ledger-transaction.ts';
import { closeRefundDue } from '../refunds/refund-due-changes.ts';
import { type RefundDue, listRefundsDue } from '../refunds/refunds-due.ts';
import { type PayoutRequest, findReplayedPayout, openTransfer } from './open-payout.ts';

interface RefundSelection extends CampusScope {
  refundId: string;
}

interface RefundTransferRequest extends RefundSelection, Pick<PayoutRequest, 'id'> {
  /** Numbers are portable, so the network cannot be derived from the number. */
  network: MobileMoneyNetwork;
}

/** Takes the locks of `lockUserDebts`, and returns the user's id. */
async function lockRefundDue(database: DatabaseTransaction, selection: RefundSelection): Promise<string> {
  const { refundId } = selection;
  const { userId, campusId } = await database
    .selectFrom('ledgerTransactions')
    .select(['userId', 'campusId'])
    .where('id', '=', refundId)
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', `refund ${refundId} does not exist`));
  assertInScope(selection, campusId, `refund ${refundId}`);

  await lockUserDebts(database, userId);
  return userId;
}

async function getPayableRefund(database: Database, refundId: string): Promise<RefundDue> {
  const [refund] = await listRefundsDue(database, { id: refundId });
  if (!refund) throw new ApiError('NOT_FOUND', `no unpaid refund has id ${refundId}, or debts use it up`);
  if (refund.payoutId)
    throw new ApiError('NOTHING_TO_CORRECT', `refund ${refundId} is being paid by payout ${refund.payoutId}`);
  if (refund.isDisputed) throw new ApiError('DISPUTE_OPEN', `user ${refund.userId} disputes a payment or a debt`);
  return refund;
}

/** Starts a transfer of a refund due, net of debts, to the number that the account signed in with. */
export async function payRefundDue(
  transaction: TransactionContext,
  request: RefundTransferRequest,
): Promise<PayoutRow> {
  const { database } = transaction;
  const { id, refundId: refundDueId, network } = request;
  const userId = await lockRefundDue(database, request);
  const storedPayout = await findReplayedPayout(database, request, { userId, refundDueId, method: 'transfer' });
  if (storedPayout) return storedPayout;

  const refund = await getPayableRefund(database, refundDueId);
  const { campusId, payoutPhone: phone, payablePesewas: amountPesewas } = refund;
  if (phone === null || !refund.isPhoneVerified) {
    throw new ApiError('PAYOUT_NUMBER_UNAVAILABLE', `refund ${refundDueId} has no verified number; pay it by hand`);
  }

  await payDebtsFromRefunds(transaction, userId);
  const payout = await openTransfer(transaction, { id, userId, campusId, refundDueId, amountPesewas, phone, network });
  await database.updateTable('refundsDue').set({ payoutId: id }).where('id', '=', refundDueId).execute();
  return payout;
}

/** Records that the operator paid a refund due by hand, net of debts. Returns the amount in pesewas. */
export async function markRefundPaid(transaction: TransactionContext, selection: RefundSelection): Promise<number> {
  const { refundId } = selection;
  const userId = await lockRefundDue(transaction.database, selection);
  const refund = await getPayableRefund(transaction.database, refundId);
  const { campusId, payablePesewas: amountPesewas } = refund;

  await payDebtsFromRefunds(transaction, userId);
  await postLedgerTransaction(transaction, {
    cause: { type: 'payout', causeId: refundId, userId },
    campusId,
    entries: [
      { account: 'refundsDue', amountPesewas: -amountPesewas },
      { account: 'payouts', amountPesewas },
    ],
  });
  await closeRefundDue(transaction, refundId);
  return amountPesewas;
}
