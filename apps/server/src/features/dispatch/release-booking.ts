import type { TransactionContext } from '../../database/run-in-transaction.ts';
import { lockCampusAndBooking } from '../bookings/lock-booking.ts';
import { removeWaypoints } from '../rides/remove-waypoints.ts';
import { stopSearch } from './driver-search.ts';
import { notifyDriverOfCancellation } from './notifications.ts';
import { offerWaitingBookings } from './offer-bookings.ts';
import { closeOffer, findOpenOffer } from './offers.ts';

/** Frees the offer or the seats that a completed or cancelled booking held, and offers them to waiting bookings. */
export async function releaseBooking(transaction: TransactionContext, bookingId: string): Promise<void> {
  const booking = await lockCampusAndBooking(transaction.database, bookingId);

  if (booking.driverId) {
    await removeWaypoints(transaction, booking.driverId, (waypoint) => waypoint.bookingId === bookingId);
    await notifyDriverOfCancellation(transaction, booking);
  } else {
    await stopSearch(transaction, bookingId);
    const offer = await findOpenOffer(transaction.database, 'bookingId', bookingId);
    if (!offer) return;
    await closeOffer(transaction, offer, 'withdrawn');
  }
  await offerWaitingBookings(transaction, booking.campusId);
}
