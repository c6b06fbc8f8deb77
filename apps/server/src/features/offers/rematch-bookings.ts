import type { RemovalCause } from '@campus-ride/domain/dispatch/booking-removal';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import { lockCampusAndBooking } from '../booking-records/lock-booking.ts';
import { transitionBooking } from '../booking-records/transition-booking.ts';
import { notifyDriverOfRemoval } from '../rides/booking-removals.ts';
import { removeWaypoints } from '../rides/save-waypoints.ts';
import { startSearch } from './driver-search.ts';
import { notifyRematching } from './notifications.ts';

/** Takes waiting bookings from their driver and starts a new search for each. The fares do not change. */
export async function rematchBookings(
  transaction: TransactionContext,
  driverId: string,
  bookingIds: string[],
): Promise<void> {
  if (bookingIds.length === 0) return;

  const bookings: BookingRow[] = [];
  for (const bookingId of bookingIds) {
    const booking = await lockCampusAndBooking(transaction.database, bookingId);
    bookings.push(await transitionBooking(transaction, booking, { type: 'rematch' }));
  }
  await removeWaypoints(transaction, driverId, (waypoint) => bookingIds.includes(waypoint.bookingId));

  for (const booking of bookings) {
    await notifyRematching(transaction, booking);
    await startSearch(transaction, booking);
  }
}

/** Rematches a booking whose driver did not give it up, and tells that driver why. */
export async function replaceDriver(
  transaction: TransactionContext,
  driverId: string,
  booking: BookingRow,
  cause: RemovalCause,
): Promise<void> {
  // As after a cancellation by the driver, this keeps the booking from being offered to them again.
  await transaction.database
    .updateTable('offers')
    .set({ status: 'cancelled' })
    .where((builder) => builder.and({ bookingId: booking.id, driverId, status: 'accepted' }))
    .execute();
  await rematchBookings(transaction, driverId, [booking.id]);
  await notifyDriverOfRemoval(transaction, driverId, booking, cause);
}
