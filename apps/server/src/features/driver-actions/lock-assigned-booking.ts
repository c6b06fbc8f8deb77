import { ApiError } from '@campus-ride/domain/api/api-error';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import { lockCampusAndBooking } from '../booking-records/lock-booking.ts';

export async function lockAssignedBooking(
  transaction: TransactionContext,
  driverId: string,
  bookingId: string,
): Promise<BookingRow> {
  const booking = await lockCampusAndBooking(transaction.database, bookingId);
  if (booking.driverId !== driverId) throw new ApiError('NOT_FOUND', `driver ${driverId} has no booking ${bookingId}`);
  return booking;
}

export function assertNoEarlierWaypoint(booking: BookingRow): void {
  if (booking.status === 'matched') {
    throw new ApiError('WAYPOINT_NOT_NEXT', `the pickup of booking ${booking.id} is not the next waypoint`);
  }
}
