import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { Database } from '../../database/schema.ts';
import type { BookingChargeRow } from '../../database/tables/bookings.ts';
import { postLedgerTransaction, type LedgerEntry } from '../ledger/post-ledger-transaction.ts';
import { lockWallet } from '../wallet-records/queries.ts';
import { recordRefundDue } from './refunds-due.ts';

interface RefundPosting {
  type: 'refund' | 'debitReversal';
  source: Omit<LedgerEntry, 'amountPesewas'>;
  /** Shown in the payer's wallet activity. */
  description: string;
}

/** A deleted account's number is stored only while one of its refunds is unpaid. */
async function findPayoutPhone(database: Database, userId: string): Promise<string | null> {
  const unpaidRefund = await database
    .selectFrom('refundsDue')
    .select('payoutPhone')
    .where('userId', '=', userId)
    .where('payoutPhone', 'is not', null)
    .executeTakeFirst();
  return unpaidRefund?.payoutPhone ?? null;
}

/** The gateway refunds at most the amount of one charge. */
async function findLargestTopUpReference(database: Database, userId: string): Promise<string | null> {
  const topUp = await database
    .selectFrom('ledgerTransactions')
    .innerJoin('ledgerEntries', 'transactionId', 'id')
    .select('causeId')
    .where((builder) => builder.and({ userId, type: 'payment', account: 'wallet' }))
    .orderBy('amountPesewas', 'desc')
    .limit(1)
    .executeTakeFirst();
  return topUp?.causeId ?? null;
}

/**
 * Moves the amount of `charge` from `source` to its payer's wallet, or to a refund due if that wallet is closed. The
 * ledger rejects a second posting of the same `type`.
 */
export async function refundPayer(
  transaction: TransactionContext,
  charge: BookingChargeRow,
  { type, source, description }: RefundPosting,
): Promise<{ isWalletClosed: boolean }> {
  const { database } = transaction;
  const { bookingId, userId, amountDuePesewas: amountPesewas } = charge;
  const cause = { type, causeId: bookingId, userId };

  if ((await lockWallet(database, userId)).closedAt) {
    const payoutPhone = await findPayoutPhone(database, userId);
    const gatewayReference = await findLargestTopUpReference(database, userId);
    await recordRefundDue(transaction, { cause, source, amountPesewas, payoutPhone, gatewayReference });
    return { isWalletClosed: true };
  }

  await postLedgerTransaction(transaction, {
    cause,
    entries: [
      { ...source, amountPesewas: -amountPesewas },
      { account: 'wallet', ownerId: userId, amountPesewas },
    ],
    activity: { type: 'refund', amountPesewas, description, bookingId },
  });
  return { isWalletClosed: false };
}
