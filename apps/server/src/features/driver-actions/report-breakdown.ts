import { ApiError } from '@campus-ride/domain/api/api-error';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import { lockCampusAndBooking } from '../booking-records/lock-booking.ts';
import { cancelLockedBooking } from '../bookings/cancel-booking.ts';
import { endDriverDuty } from './driver-duty.ts';

async function assertWasAssigned({ database }: TransactionContext, driverId: string, bookingId: string): Promise<void> {
  await database
    .selectFrom('bookingEvents')
    .select('id')
    .where((builder) => builder.and({ bookingId, driverId }))
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', `driver ${driverId} has no booking ${bookingId}`));
}

/** Returns false if the driver has already reported a breakdown that named `bookingId`. */
async function insertReport(
  { database, now }: TransactionContext,
  driverId: string,
  bookingId: string,
): Promise<boolean> {
  const report = await database
    .insertInto('breakdownReports')
    .values({ driverId, bookingId, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('bookingId')
    .executeTakeFirst();
  return report !== undefined;
}

/** `bookingId` only identifies the report. That booking may have ended while the driver was retrying. */
export async function reportBreakdown(
  transaction: TransactionContext,
  driverId: string,
  bookingId: string,
): Promise<void> {
  const namedBooking = await lockCampusAndBooking(transaction.database, bookingId);
  await assertWasAssigned(transaction, driverId, bookingId);

  const isFirstReport = await insertReport(transaction, driverId, bookingId);
  const isStillAssigned = namedBooking.driverId === driverId && namedBooking.endedAt === null;
  if (!isFirstReport && !isStillAssigned) return;

  // Going off duty comes first, so that the emptied car is offered no booking.
  await endDriverDuty(transaction, driverId);
  const bookingsAboard = await transaction.database
    .selectFrom('bookings')
    .selectAll()
    .where('driverId', '=', driverId)
    .where('endedAt', 'is', null)
    .where('status', '=', 'onTrip')
    .forNoKeyUpdate()
    .execute();
  for (const booking of bookingsAboard) {
    await cancelLockedBooking(transaction, booking, { type: 'abort', reason: 'breakdown' });
  }
}
