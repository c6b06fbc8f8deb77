import { randomUUID } from 'node:crypto';
import type { CoreContext } from '@campus-ride/server/context';
import { runInTransaction } from '@campus-ride/server/database/run-in-transaction';
import { creditWallet } from '@campus-ride/server/features/payments/credit-payment';
import { lockWallet } from '@campus-ride/server/features/wallet-records/queries';

/** Posts a top-up to the ledger without the gateway. */
export function seedTopUp(context: CoreContext, userId: string, amountPesewas: number): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    await lockWallet(transaction.database, userId);
    await creditWallet(transaction, { reference: randomUUID(), userId, amountPesewas, network: 'mtn' });
  });
}
