import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { Database } from '../../database/schema.ts';
import type { RefundDueRow } from '../../database/tables/wallet.ts';
import { getUser } from '../auth/queries.ts';
import { type NewRefundDue, recordRefundDue } from './refund-due-changes.ts';

/** A deleted account's number is stored only while one of its refunds is unpaid. */
async function findPayoutPhone(
  database: Database,
  userId: string,
): Promise<Pick<RefundDueRow, 'payoutPhone' | 'isPhoneVerified'> | undefined> {
  const { accountlessPhone } = await getUser(database, userId);
  if (accountlessPhone !== null) return { payoutPhone: accountlessPhone, isPhoneVerified: false };

  return database
    .selectFrom('refundsDue')
    .select(['payoutPhone', 'isPhoneVerified'])
    .where('userId', '=', userId)
    .where('payoutPhone', 'is not', null)
    .executeTakeFirst();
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

/** Records money that became due to a user whose wallet is closed, with whatever is still known about how to pay it. */
export async function recordLateRefundDue(transaction: TransactionContext, refund: NewRefundDue): Promise<void> {
  const { userId } = refund.cause;
  const phone = await findPayoutPhone(transaction.database, userId);
  const gatewayReference = await findLargestTopUpReference(transaction.database, userId);
  await recordRefundDue(transaction, { ...refund, ...phone, gatewayReference });
}
