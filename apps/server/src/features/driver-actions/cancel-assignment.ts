import { ApiError } from '@campus-ride/domain/api/api-error';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import { lockCampusAndBooking } from '../booking-records/lock-booking.ts';
import { offerWaitingBookings } from '../offers/offer-bookings.ts';
import { rematchBookings } from '../offers/rematch-bookings.ts';

export async function cancelAssignment(
  transaction: TransactionContext,
  driverId: string,
  bookingId: string,
): Promise<void> {
  const booking = await lockCampusAndBooking(transaction.database, bookingId);
  await transaction.database
    .updateTable('offers')
    .set({ status: 'cancelled' })
    .where((builder) => builder.and({ bookingId, driverId }))
    .where('status', 'in', ['accepted', 'cancelled'])
    .returning('id')
    .executeTakeFirstOrThrow(
      () => new ApiError('NOT_FOUND', `driver ${driverId} has not accepted booking ${bookingId}`),
    );

  const isAlreadyReleased = booking.driverId !== driverId || booking.status === 'cancelled';
  if (isAlreadyReleased) return;

  await rematchBookings(transaction, driverId, [bookingId]);
  await offerWaitingBookings(transaction, booking.campusId);
}
