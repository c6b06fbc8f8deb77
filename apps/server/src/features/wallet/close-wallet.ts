import { ApiError } from '@campus-ride/domain/api/api-error';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import { getUser } from '../auth/queries.ts';
import { recordRefundDue } from '../refunds/refund-due-changes.ts';
import { lockWallet } from '../wallet-records/queries.ts';

interface WalletClosure {
  userId: string;
  expectedBalancePesewas: number;
  payoutPhone: string;
}

/** Moves the balance into a refund due. A closed wallet accepts no further credit. */
export async function closeWallet(transaction: TransactionContext, closure: WalletClosure): Promise<void> {
  const { database, now } = transaction;
  const { userId, expectedBalancePesewas, payoutPhone } = closure;

  const { balancePesewas, goodwillPesewas } = await lockWallet(database, userId);
  if (balancePesewas !== expectedBalancePesewas) {
    const message = `expectedBalancePesewas is ${expectedBalancePesewas}, but the balance is ${balancePesewas}`;
    throw new ApiError('ACCOUNT_BALANCE_CHANGED', message, { balancePesewas });
  }

  if (balancePesewas > 0) {
    await recordRefundDue(transaction, {
      cause: { type: 'walletClosure', causeId: userId, userId },
      source: { account: 'wallet', ownerId: userId },
      amountPesewas: balancePesewas,
      goodwillPesewas,
      payoutPhone,
      isPhoneVerified: payoutPhone === (await getUser(database, userId)).phone,
    });
  }
  await database.updateTable('wallets').set({ closedAt: now }).where('userId', '=', userId).execute();
}
