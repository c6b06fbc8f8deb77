import type { TransactionContext } from '../../database/run-in-transaction.ts';
import {
  type LedgerCause,
  type LedgerEntry,
  type WalletActivity,
  postLedgerTransaction,
} from '../ledger/post-ledger-transaction.ts';
import { type NotificationContent, notifyUser } from '../notifications/notify-user.ts';
import { lockWallet } from '../wallet-records/queries.ts';
import { recordLateRefundDue } from './record-late-refund-due.ts';

interface RiderCredit {
  cause: LedgerCause;
  campusId: string | null;
  /** The account that the money comes from. */
  source: Omit<LedgerEntry, 'amountPesewas'>;
  /** Its `amountPesewas` is the amount of the credit. */
  activity: WalletActivity;
  /** The part of the credit that is never paid out. */
  goodwillPesewas: number;
  notification: Pick<NotificationContent, 'title' | 'body'>;
}

/** Credits the wallet of `cause.userId` and notifies them, or records a refund due if that wallet is closed. */
export async function creditRider(
  transaction: TransactionContext,
  { cause, campusId, source, activity, goodwillPesewas, notification }: RiderCredit,
): Promise<void> {
  const { database } = transaction;
  const { userId } = cause;
  const { amountPesewas, bookingId } = activity;

  if ((await lockWallet(database, userId)).closedAt) {
    return recordLateRefundDue(transaction, { cause, campusId, source, amountPesewas, goodwillPesewas });
  }

  await postLedgerTransaction(transaction, {
    cause,
    campusId,
    entries: [
      { ...source, amountPesewas: -amountPesewas },
      { account: 'wallet', ownerId: userId, amountPesewas },
    ],
    creditedGoodwillPesewas: goodwillPesewas,
    activity,
  });
  await notifyUser(transaction, userId, {
    ...notification,
    kind: 'walletUpdate',
    target: bookingId ? { type: 'booking', id: bookingId } : { type: 'wallet' },
  });
}
