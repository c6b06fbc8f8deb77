import type { NotNull } from 'kysely';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import { publishDriverStateJob } from './job-definitions.ts';

/** The cash that a driver expects depends on the balance of `userId`, so each driver of their wallet rides is updated. */
export async function refreshExpectedCash(transaction: TransactionContext, userId: string): Promise<void> {
  const assignments = await transaction.database
    .selectFrom('bookingCharges')
    .innerJoin('bookings', 'bookings.id', 'bookingCharges.bookingId')
    .select('driverId')
    .where('userId', '=', userId)
    .where('closedAt', 'is', null)
    .where('remainderMethod', '=', 'wallet')
    .where('bookings.status', 'in', ['matched', 'driverArriving', 'onTrip'])
    .$narrowType<{ driverId: NotNull }>()
    .execute();

  for (const { driverId } of assignments) await transaction.enqueueJob(publishDriverStateJob, { driverId });
}
