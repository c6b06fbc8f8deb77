import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import { removeWaypoints } from '../rides/save-waypoints.ts';
import { stopSearch } from './driver-search.ts';
import { notifyDriverOfCancellation } from './notifications.ts';
import { offerWaitingBookings } from './offer-bookings.ts';
import { closeOffer, findOpenOffer } from './offers.ts';

/** Frees the offer or the seats that a completed or cancelled booking held, and offers them to waiting bookings. */
export async function releaseBooking(transaction: TransactionContext, lockedBooking: BookingRow): Promise<void> {
  const bookingId = lockedBooking.id;

  if (lockedBooking.driverId) {
    await removeWaypoints(transaction, lockedBooking.driverId, (waypoint) => waypoint.bookingId === bookingId);
    await notifyDriverOfCancellation(transaction, lockedBooking);
  } else {
    await stopSearch(transaction, bookingId);
    const offer = await findOpenOffer(transaction.database, 'bookingId', bookingId);
    if (!offer) return;
    await closeOffer(transaction, offer, 'withdrawn');
  }
  await offerWaitingBookings(transaction, lockedBooking.campusId);
}
