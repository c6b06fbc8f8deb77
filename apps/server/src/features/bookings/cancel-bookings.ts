import type { BookingStatus } from '@campus-ride/domain/bookings/booking-machine';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import { lockCampusAndBooking } from '../booking-records/lock-booking.ts';
import { stopSearch } from '../offers/driver-search.ts';
import { cancelLockedBooking } from './cancel-booking.ts';
import type { Cancellation } from './cancellation-notification.ts';

// Cancelling a driver's next pickup would tell the following rider that the driver is on the way, so it comes last.
const CANCELLATION_ORDER: BookingStatus[] = ['requested', 'matched', 'driverArriving'];

/** Cancels bookings that await their pickup. The caller has read them under their campus's lock. */
export async function cancelBookings(
  transaction: TransactionContext,
  bookings: BookingRow[],
  cancellation: Cancellation,
): Promise<void> {
  // Otherwise a car that one cancellation frees would be offered another of these bookings.
  for (const { id } of bookings.filter((booking) => booking.searchStartedAt)) await stopSearch(transaction, id);

  const orderedBookings = CANCELLATION_ORDER.flatMap((status) =>
    bookings.filter((booking) => booking.status === status),
  );
  for (const { id } of orderedBookings) {
    const lockedBooking = await lockCampusAndBooking(transaction.database, id);
    await cancelLockedBooking(transaction, lockedBooking, { type: 'cancel', ...cancellation });
  }
}
