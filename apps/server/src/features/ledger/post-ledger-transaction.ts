import type { MobileMoneyNetwork } from '@campus-ride/domain/wallet/mobile-money-network';
import type { WalletTransaction, WalletTransactionType } from '@campus-ride/domain/wallet/schemas';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { Database } from '../../database/schema.ts';
import type { LedgerAccount, LedgerTransactionType } from '../../database/tables/wallet.ts';
import { publishResourceChange } from '../../realtime/user-messages.ts';
import { refreshExpectedCash } from '../booking-records/refresh-expected-cash.ts';

/** The ledger accepts one transaction per cause. */
export interface LedgerCause {
  type: LedgerTransactionType;
  causeId: string;
  userId: string;
}

export interface LedgerEntry {
  account: LedgerAccount;
  ownerId?: string;
  amountPesewas: number;
}

interface WalletActivity extends Pick<WalletTransaction, 'amountPesewas' | 'description'> {
  type: WalletTransactionType;
  network?: MobileMoneyNetwork;
  bookingId?: string;
}

interface LedgerPosting {
  cause: LedgerCause;
  /** Must sum to zero. Entries of 0 are omitted. */
  entries: LedgerEntry[];
  /** The row that the rider sees in the wallet. Omitted if its amount is 0. */
  activity?: WalletActivity;
}

export async function hasLedgerTransaction(database: Database, cause: LedgerCause): Promise<boolean> {
  const row = await database
    .selectFrom('ledgerTransactions')
    .select('id')
    .where((builder) => builder.and(cause))
    .executeTakeFirst();
  return row !== undefined;
}

/** The only writer of the ledger and of wallet balances. The caller holds `lockWallet`. Returns the transaction id. */
export async function postLedgerTransaction(
  transaction: TransactionContext,
  { cause, entries, activity }: LedgerPosting,
): Promise<string> {
  const { database, now } = transaction;
  const nonZeroEntries = entries.filter((entry) => entry.amountPesewas !== 0);

  const { id } = await database
    .insertInto('ledgerTransactions')
    .values({ ...cause, createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  await database
    .insertInto('ledgerEntries')
    .values(nonZeroEntries.map((entry) => ({ ...entry, transactionId: id })))
    .execute();

  const walletEntry = nonZeroEntries.find((entry) => entry.account === 'wallet');
  if (walletEntry) {
    await database
      .updateTable('wallets')
      .set((builder) => ({ balancePesewas: builder('balancePesewas', '+', walletEntry.amountPesewas) }))
      .where('userId', '=', cause.userId)
      .execute();
    await refreshExpectedCash(transaction, cause.userId);
  }

  if (activity && activity.amountPesewas !== 0) {
    await database
      .insertInto('walletTransactions')
      .values({ ...activity, id, userId: cause.userId, createdAt: now })
      .execute();
    publishResourceChange(transaction, cause.userId, 'wallet');
  }
  return id;
}
