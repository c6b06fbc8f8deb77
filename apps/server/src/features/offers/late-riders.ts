import { isDeepStrictEqual } from 'node:util';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { Database } from '../../database/schema.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import { getPickupTime } from '../booking-records/booking-times.ts';
import { listOpenBookings, listPayerIds } from '../booking-records/queries.ts';
import { updateBooking } from '../booking-records/update-booking.ts';
import { notifyDispatchPostponed } from './notifications.ts';

async function hasEarlierRide(database: Database, userId: string, pickupAt: Date): Promise<boolean> {
  const openBookings = await listOpenBookings(database, userId);
  return openBookings.some((booking) => booking.guestPhone === null && getPickupTime(booking) < pickupAt);
}

async function listLateRiderIds(database: Database, booking: BookingRow): Promise<string[]> {
  // The payer of a guest booking is not its passenger.
  if (booking.guestPhone !== null) return [];

  const lateRiderIds = [];
  for (const payerId of await listPayerIds(database, booking.id)) {
    if (await hasEarlierRide(database, payerId, getPickupTime(booking))) lateRiderIds.push(payerId);
  }
  return lateRiderIds;
}

/** Returns the booking with current `lateRiderIds`, and notifies its riders when the list stops being empty. */
export async function updateLateRiders(
  transaction: TransactionContext,
  lockedBooking: BookingRow,
): Promise<BookingRow> {
  const lateRiderIds = await listLateRiderIds(transaction.database, lockedBooking);
  if (isDeepStrictEqual(lateRiderIds, lockedBooking.lateRiderIds)) return lockedBooking;

  const booking = await updateBooking(transaction, lockedBooking.id, { lateRiderIds });
  if (lockedBooking.lateRiderIds.length === 0) await notifyDispatchPostponed(transaction, booking);
  return booking;
}
