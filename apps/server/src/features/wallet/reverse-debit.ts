import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { Database } from '../../database/schema.ts';
import type { BookingChargeRow } from '../../database/tables/bookings.ts';
import { publishResourceChange } from '../../realtime/user-messages.ts';
import { postLedgerTransaction, type LedgerCause } from './post-ledger-transaction.ts';
import { lockWallet } from './queries.ts';
import { recordRefundDue } from './refunds-due.ts';

/** A deleted account can be paid at the number of its unpaid refund, or by refunding part of its last payment. */
async function findRefundDestination(
  database: Database,
  userId: string,
): Promise<{ payoutPhone: string | null; gatewayReference: string | null }> {
  const unpaidRefund = await database
    .selectFrom('refundsDue')
    .select('payoutPhone')
    .where('userId', '=', userId)
    .where('payoutPhone', 'is not', null)
    .executeTakeFirst();
  const lastPayment = await database
    .selectFrom('ledgerTransactions')
    .select('causeId')
    .where('userId', '=', userId)
    .where('type', '=', 'payment')
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return { payoutPhone: unpaidRefund?.payoutPhone ?? null, gatewayReference: lastPayment?.causeId ?? null };
}

/**
 * Returns the wallet debit of `charge` to its payer, and records that the driver collected the amount in cash. The
 * ledger rejects a second reversal. Returns false if the wallet is closed, in which case the amount is a refund due.
 */
export async function reverseDebit(
  transaction: TransactionContext,
  charge: BookingChargeRow,
  driverId: string,
): Promise<boolean> {
  const { database } = transaction;
  const { bookingId, userId, amountDuePesewas: amountPesewas } = charge;
  const cause: LedgerCause = { type: 'debitReversal', causeId: bookingId, userId };
  const source = { account: 'driverCash', ownerId: driverId } as const;
  publishResourceChange(transaction, driverId, 'earnings');

  if ((await lockWallet(database, userId)).closedAt) {
    const destination = await findRefundDestination(database, userId);
    await recordRefundDue(transaction, { ...destination, cause, source, amountPesewas });
    return false;
  }

  await postLedgerTransaction(transaction, {
    cause,
    entries: [
      { ...source, amountPesewas: -amountPesewas },
      { account: 'wallet', ownerId: userId, amountPesewas },
    ],
    activity: { type: 'refund', amountPesewas, description: 'Fare returned: paid in cash', bookingId },
  });
  return true;
}
