import { idSchema } from '@campus-ride/domain/api/endpoint';
import type { NotNull } from 'kysely';
import { z } from 'zod';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import { defineJob } from '../../jobs/job-definition.ts';

export const publishDriverStateJob = defineJob({
  name: 'publish-driver-state',
  payloadSchema: z.object({ driverId: idSchema }),
});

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
