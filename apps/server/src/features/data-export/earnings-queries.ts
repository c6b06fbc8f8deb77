import type { Database } from '../../database/schema.ts';
import type { ExportQueries } from './export-query.ts';

export function buildEarningsQueries(database: Database, userId: string): ExportQueries {
  return {
    driverBalances: database.selectFrom('driverBalances').select(['balancePesewas']).where('driverId', '=', userId),
    payoutNumbers: database.selectFrom('payoutNumbers').select(['phone', 'network']).where('driverId', '=', userId),
    payouts: database
      .selectFrom('payouts')
      .select(['method', 'status', 'amountPesewas', 'phone', 'network', 'createdAt'])
      .where('userId', '=', userId)
      .orderBy('createdAt'),
    ledgerEntries: database
      .selectFrom('ledgerEntries')
      .innerJoin('ledgerTransactions', 'ledgerTransactions.id', 'transactionId')
      .select(['type', 'account', 'amountPesewas', 'createdAt'])
      .where('ownerId', '=', userId)
      .orderBy('createdAt'),
  };
}
