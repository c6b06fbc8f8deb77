import type { TransactionContext } from '../../database/run-in-transaction.ts';
import { lockCampusAndBooking } from '../booking-records/lock-booking.ts';
import { cancelLockedBooking } from '../bookings/cancel-booking.ts';
import { endDriverDuty } from './driver-duty.ts';
import { lockAssignedBooking } from './lock-assigned-booking.ts';

async function wasRematchedFrom(
  { database }: TransactionContext,
  driverId: string,
  bookingId: string,
): Promise<boolean> {
  const booking = await lockCampusAndBooking(database, bookingId);
  if (booking.driverId === driverId) return false;

  const driverEvent = await database
    .selectFrom('bookingEvents')
    .select('id')
    .where((builder) => builder.and({ bookingId, driverId }))
    .executeTakeFirst();
  return driverEvent !== undefined;
}

export async function reportBreakdown(
  transaction: TransactionContext,
  driverId: string,
  bookingId: string,
): Promise<void> {
  if (await wasRematchedFrom(transaction, driverId, bookingId)) return;

  const { rideId, endedAt } = await lockAssignedBooking(transaction, driverId, bookingId);
  if (endedAt !== null) return;

  // Going off duty comes first, so that the emptied car is offered no booking.
  await endDriverDuty(transaction, driverId);
  const bookingsAboard = await transaction.database
    .selectFrom('bookings')
    .selectAll()
    .where('rideId', '=', rideId)
    .where('status', '=', 'onTrip')
    .forNoKeyUpdate()
    .execute();
  for (const booking of bookingsAboard) {
    await cancelLockedBooking(transaction, booking, { type: 'abort', reason: 'breakdown' });
  }
}
