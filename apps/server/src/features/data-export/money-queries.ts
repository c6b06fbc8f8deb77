import type { Database } from '../../database/schema.ts';
import type { ExportQueries } from './export-query.ts';

export function buildMoneyQueries(database: Database, userId: string): ExportQueries {
  const paymentIds = database.selectFrom('payments').select('id').where('userId', '=', userId);
  const passIds = database.selectFrom('passes').select('id').where('userId', '=', userId);

  return {
    wallets: database.selectFrom('wallets').select(['balancePesewas', 'goodwillPesewas']).where('userId', '=', userId),
    walletTransactions: database
      .selectFrom('walletTransactions')
      .select(['type', 'amountPesewas', 'description', 'network', 'bookingId', 'createdAt'])
      .where('userId', '=', userId)
      .orderBy('sequenceNumber'),
    payments: database
      .selectFrom('payments')
      .select(['id', 'supportReference', 'amountPesewas', 'createdAt', 'cancelledAt'])
      .where('userId', '=', userId),
    paymentAttempts: database
      .selectFrom('paymentAttempts')
      .select(['paymentId', 'network', 'phone', 'status', 'createdAt'])
      .where('paymentId', 'in', paymentIds),
    passes: database
      .selectFrom('passes')
      .select(['id', 'kind', 'rideCount', 'ridesLeft', 'dayCount', 'expiresAt', 'createdAt'])
      .where('userId', '=', userId),
    passPurchases: database
      .selectFrom('passPurchases')
      .select(['passId', 'pricePesewas', 'refundedPesewas'])
      .where('passId', 'in', passIds),
    passReservations: database
      .selectFrom('passReservations')
      .select(['passId', 'bookingId', 'consumedAt'])
      .where('userId', '=', userId),
    corrections: database
      .selectFrom('corrections')
      .select(['kind', 'amountPesewas', 'createdAt'])
      .where('userId', '=', userId),
    debts: database
      .selectFrom('debts')
      .select(['bookingId', 'amountPesewas', 'status', 'disputeReason', 'createdAt', 'closedAt'])
      .where('userId', '=', userId),
  };
}
