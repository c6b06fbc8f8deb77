import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import { lockCampusAndBooking } from '../booking-records/lock-booking.ts';
import { transitionBooking } from '../booking-records/transition-booking.ts';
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
