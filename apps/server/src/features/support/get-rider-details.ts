import type { RiderDetails } from '@campus-ride/domain/console/riders';
import { formatPassName } from '@campus-ride/domain/passes/format-pass-name';
import type { WalletTransactionType } from '@campus-ride/domain/wallet/schemas';
import type { CoreContext } from '../../context.ts';
import type { Database } from '../../database/schema.ts';
import type { CampusScope } from '../campuses/campus-scope.ts';
import { buildAccountSummary, type ScopedAccount } from './account-summaries.ts';
import { getUserRecord, RECENT_ITEM_COUNT } from './get-user-record.ts';
import { buildCorrectionView } from './record-views.ts';

const ACTIVITY_LABELS: Record<WalletTransactionType, string> = {
  topUp: 'Top-up',
  fare: 'Fare',
  passPurchase: 'Pass purchase',
  refund: 'Refund',
  goodwill: 'Goodwill credit',
  chargeback: 'Payment reversed',
  debtPayment: 'Debt payment',
};

async function listWalletActivity(database: Database, userId: string): Promise<RiderDetails['walletActivity']> {
  const entries = await database
    .selectFrom('walletTransactions')
    .select(['id', 'type', 'amountPesewas', 'bookingId', 'createdAt'])
    .where('userId', '=', userId)
    // A pass bought by mobile money does not change the balance. It is among the payments and the passes.
    .where((builder) => builder('type', '!=', 'passPurchase').or('network', 'is', null))
    .orderBy('sequenceNumber', 'desc')
    .limit(RECENT_ITEM_COUNT)
    .execute();
  return entries.map(({ type, createdAt, ...entry }) => ({
    ...entry,
    label: ACTIVITY_LABELS[type],
    createdAt: createdAt.toISOString(),
  }));
}

export async function getRiderDetails(
  context: CoreContext,
  account: ScopedAccount,
  scope: CampusScope,
): Promise<RiderDetails> {
  const record = await getUserRecord(context, account.id, scope);

  return {
    account: buildAccountSummary(account),
    balancePesewas: record.balancePesewas,
    goodwillPesewas: record.goodwillPesewas,
    walletActivity: await listWalletActivity(context.database, account.id),
    payments: record.payments.map((payment) => ({ ...payment, createdAt: payment.createdAt.toISOString() })),
    passPurchases: record.passPurchases.map((purchase) => ({
      id: purchase.id,
      name: formatPassName(purchase.terms),
      amountPesewas: purchase.pricePesewas,
      unusedPesewas: purchase.refundablePesewas,
      ridesLeft: purchase.ridesLeft,
      expiresAt: purchase.expiresAt?.toISOString() ?? null,
      isWithdrawn: purchase.withdrawnAt !== null,
      createdAt: purchase.createdAt.toISOString(),
    })),
    debts: record.debts.map(({ id, amountPesewas, supportReference, bookingId, status, disputeReason, createdAt }) => ({
      id,
      bookingId,
      amountPesewas,
      supportReference,
      isDisputed: status === 'disputed',
      disputeReason,
      createdAt: createdAt.toISOString(),
    })),
    corrections: record.corrections.map(buildCorrectionView),
  };
}
