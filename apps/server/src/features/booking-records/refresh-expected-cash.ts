import type { TransactionContext } from '../../database/run-in-transaction.ts';
import { publishResourceChange } from '../../realtime/user-messages.ts';
import { publishDriverStateJob } from '../drivers/job-definitions.ts';
import { announceExpectedCashJob } from './job-definitions.ts';

/** Call after changing the balance or the open wallet charges of `userId`, which decide which rides will be cash. */
export async function refreshExpectedCash(transaction: TransactionContext, userId: string): Promise<void> {
  publishResourceChange(transaction, userId, 'wallet');

  const walletBookings = await transaction.database
    .selectFrom('bookingCharges')
    .innerJoin('bookings', 'bookings.id', 'bookingCharges.bookingId')
    .select('bookings.driverId')
    .where('userId', '=', userId)
    .where('closedAt', 'is', null)
    .where('remainderMethod', '=', 'wallet')
    .where('bookings.endedAt', 'is', null)
    .execute();
  if (walletBookings.length === 0) return;

  await transaction.enqueueJob(announceExpectedCashJob, { userId });
  for (const { driverId } of walletBookings) {
    if (driverId !== null) await transaction.enqueueJob(publishDriverStateJob, { driverId });
  }
}
