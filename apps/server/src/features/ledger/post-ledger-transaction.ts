import { sumAmounts } from '@campus-ride/domain/money/sum-amounts';
import type { MobileMoneyNetwork } from '@campus-ride/domain/wallet/mobile-money-network';
import type { WalletTransaction, WalletTransactionType } from '@campus-ride/domain/wallet/schemas';
import { type RawBuilder, sql } from 'kysely';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { Database } from '../../database/schema.ts';
import { type LedgerAccount, type LedgerTransactionType, DRIVER_ACCOUNTS } from '../../database/tables/wallet.ts';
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

export interface WalletActivity extends Pick<WalletTransaction, 'amountPesewas' | 'description'> {
  type: WalletTransactionType;
  network?: MobileMoneyNetwork;
  bookingId?: string;
}

interface LedgerPosting {
  cause: LedgerCause;
  /** The campus whose reports count the posting. Defaults to that of `cause.userId`. */
  campusId?: string | null;
  /** Must sum to zero. Entries of 0 are omitted. */
  entries: LedgerEntry[];
  /** The part of the credit to `cause.userId` that is goodwill. */
  creditedGoodwillPesewas?: number;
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

/** A deleted user has no campus, so that of their latest posting is used. */
function selectUserCampusId(userId: string): RawBuilder<string | null> {
  return sql`coalesce(
    (select campus_id from users where id = ${userId}),
    (select campus_id from ledger_transactions where user_id = ${userId} order by created_at desc limit 1)
  )`;
}

/** A debit spends the rider's own money first, so goodwill pays only what that does not cover. */
function selectSpentGoodwill(userId: string, walletChangePesewas: number): RawBuilder<number> {
  return sql`(
    select greatest(0, goodwill_pesewas - (balance_pesewas + ${walletChangePesewas})) from wallets where user_id = ${userId}
  )`;
}

async function updateWalletBalance(
  transaction: TransactionContext,
  userId: string,
  changePesewas: number,
  creditedGoodwillPesewas: number,
): Promise<void> {
  if (changePesewas === 0) return;

  const balancePesewas = sql<number>`balance_pesewas + ${changePesewas}`;
  const goodwillPesewas = sql<number>`least(goodwill_pesewas + ${creditedGoodwillPesewas}, ${balancePesewas})`;
  await transaction.database
    .updateTable('wallets')
    .set({ balancePesewas, goodwillPesewas })
    .where('userId', '=', userId)
    .execute();
  await refreshExpectedCash(transaction, userId);
}

/** The driver accounts of one posting have one owner. */
async function updateDriverBalance(transaction: TransactionContext, entries: LedgerEntry[]): Promise<void> {
  const driverEntries = entries.filter((entry) => DRIVER_ACCOUNTS.some((account) => account === entry.account));
  const driverId = driverEntries[0]?.ownerId;
  if (driverId === undefined) return;

  await transaction.database
    .insertInto('driverBalances')
    .values({ driverId, balancePesewas: sumAmounts(driverEntries) })
    .onConflict((conflict) =>
      conflict
        .column('driverId')
        .doUpdateSet({ balancePesewas: sql`driver_balances.balance_pesewas + excluded.balance_pesewas` }),
    )
    .execute();
  publishResourceChange(transaction, driverId, 'earnings');
}

/**
 * The only writer of the ledger and of wallet and driver balances. The caller holds `lockWallet` of `cause.userId`.
 * Returns the transaction id.
 */
export async function postLedgerTransaction(
  transaction: TransactionContext,
  { cause, campusId, entries, creditedGoodwillPesewas = 0, activity }: LedgerPosting,
): Promise<string> {
  const { database, now } = transaction;
  const nonZeroEntries = entries.filter((entry) => entry.amountPesewas !== 0);
  const walletChangePesewas = sumAmounts(entries.filter(({ account }) => account === 'wallet'));

  const { id } = await database
    .insertInto('ledgerTransactions')
    .values({
      ...cause,
      campusId: campusId ?? selectUserCampusId(cause.userId),
      isBeforeCutover: false,
      spentGoodwillPesewas: selectSpentGoodwill(cause.userId, walletChangePesewas),
      creditedGoodwillPesewas,
      createdAt: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await database
    .insertInto('ledgerEntries')
    .values(nonZeroEntries.map((entry) => ({ ...entry, transactionId: id })))
    .execute();
  await updateWalletBalance(transaction, cause.userId, walletChangePesewas, creditedGoodwillPesewas);
  await updateDriverBalance(transaction, nonZeroEntries);

  if (activity && activity.amountPesewas !== 0) {
    await database
      .insertInto('walletTransactions')
      .values({ ...activity, id, userId: cause.userId, createdAt: now })
      .execute();
    publishResourceChange(transaction, cause.userId, 'wallet');
  }
  return id;
}
