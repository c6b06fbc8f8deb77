import { buildPage, type Page, type PageQuery } from '@campus-ride/domain/api/pagination';
import type { WalletTransaction } from '@campus-ride/domain/wallet/schemas';
import type { Database, DatabaseTransaction } from '../../database/schema.ts';

export async function getWalletBalance(database: Database, userId: string): Promise<number> {
  const wallet = await database
    .selectFrom('wallets')
    .select('balancePesewas')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return wallet?.balancePesewas ?? 0;
}

export async function getWalletGoodwill(database: Database, userId: string): Promise<number> {
  const wallet = await database
    .selectFrom('wallets')
    .select('goodwillPesewas')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return wallet?.goodwillPesewas ?? 0;
}

/** Creates the wallet if needed. The row lock serialises all changes to the user's balance, passes and payments. */
export function lockWallet(
  database: DatabaseTransaction,
  userId: string,
): Promise<{ balancePesewas: number; goodwillPesewas: number; closedAt: Date | null }> {
  return database
    .insertInto('wallets')
    .values({ userId })
    .onConflict((conflict) =>
      conflict.column('userId').doUpdateSet((builder) => ({ closedAt: builder.ref('wallets.closedAt') })),
    )
    .returning(['balancePesewas', 'goodwillPesewas', 'closedAt'])
    .executeTakeFirstOrThrow();
}

export async function listWalletTransactions(
  database: Database,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<WalletTransaction>> {
  const userTransactions = database.selectFrom('walletTransactions').where('userId', '=', userId);
  let query = userTransactions
    .select(['id', 'type', 'amountPesewas', 'description', 'network', 'bookingId', 'createdAt'])
    .select((builder) =>
      builder
        .selectFrom('ledgerTransactions')
        .innerJoin('paymentAttempts', 'reference', 'causeId')
        .innerJoin('payments', 'payments.id', 'paymentId')
        .select('supportReference')
        .whereRef('ledgerTransactions.id', '=', 'walletTransactions.id')
        .as('supportReference'),
    )
    .orderBy('sequenceNumber', 'desc')
    .limit(limit + 1);
  if (cursor) {
    query = query.where('sequenceNumber', '<', userTransactions.select('sequenceNumber').where('id', '=', cursor));
  }

  const rows = await query.execute();
  const transactions = rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
  return buildPage(transactions, limit);
}
