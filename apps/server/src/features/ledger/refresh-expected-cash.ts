import type { TransactionContext } from '../../database/run-in-transaction.ts';
import { listWalletRideDriverIds } from '../booking-records/open-wallet-charges.ts';
import { publishDriverStateJob } from '../drivers/job-definitions.ts';

/** The cash that a driver expects depends on the balance of `userId`, so each driver of their wallet rides is updated. */
export async function refreshExpectedCash(transaction: TransactionContext, userId: string): Promise<void> {
  for (const driverId of await listWalletRideDriverIds(transaction.database, userId)) {
    await transaction.enqueueJob(publishDriverStateJob, { driverId });
  }
}
