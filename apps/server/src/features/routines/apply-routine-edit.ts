import { ApiError } from '@campus-ride/domain/api/api-error';
import { isSameTrip } from '@campus-ride/domain/bookings/is-same-trip';
import { isSameLocation } from '@campus-ride/domain/campuses/is-same-location';
import { findOccurrenceOnDate } from '@campus-ride/domain/routines/list-occurrences';
import type { RoutineRequest } from '@campus-ride/domain/routines/schemas';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import type { RoutineRow } from '../../database/tables/routines.ts';
import { getPickupTime } from '../booking-records/booking-times.ts';
import { addCharge, removeCharge } from '../booking-records/charges.ts';
import { updateBooking } from '../booking-records/update-booking.ts';
import { cancelLockedBooking } from '../bookings/cancel-booking.ts';
import { lockWallet } from '../wallet-records/queries.ts';
import { bookOccurrence, quoteOccurrence } from './book-occurrence.ts';
import { lockUndispatchedBookings } from './booked-rides.ts';
import { deleteOccurrence, listRecordedOccurrences } from './occurrences.ts';
import { priceOccurrence } from './price-occurrence.ts';

/** True if `booking` has the time and the locations of the routine's ride on its date. */
function isRideOfRoutine(booking: BookingRow, routine: RoutineRow): boolean {
  const pickupAt = getPickupTime(booking);
  return (
    findOccurrenceOnDate(routine, pickupAt)?.getTime() === pickupAt.getTime() &&
    booking.campusId === routine.campusId &&
    isSameLocation(booking.pickup, routine.pickup) &&
    isSameLocation(booking.dropOff, routine.dropOff)
  );
}

/** Compares the trip and the payment choice. */
export function hasSameOptions(first: RoutineRequest, second: RoutineRequest): boolean {
  const hasSamePayment =
    first.paymentMethod === second.paymentMethod && first.remainderMethod === second.remainderMethod;
  return hasSamePayment && isSameTrip(first, second);
}

/** Gives the booking the routine's seats and payment method, at the prices and the lead time that it was booked with. */
async function amendBooking(
  transaction: TransactionContext,
  lockedBooking: BookingRow,
  routine: RoutineRow,
): Promise<void> {
  const { database } = transaction;
  const { id: bookingId, riderId: userId, tariff, createdAt } = lockedBooking;
  const rideAt = getPickupTime(lockedBooking);
  const [occurrence] = await listRecordedOccurrences(database, routine.id, rideAt);
  const requestedAt = occurrence?.requestedAt ?? createdAt;

  // Removing the charge first frees its pass or its wallet reservation for the new one.
  await lockWallet(database, userId);
  await removeCharge(transaction, { bookingId, userId });
  const { fare, paymentMethod } = await priceOccurrence(database, routine, { rideAt, requestedAt }, tariff);
  const { seatCount, remainderMethod } = routine;
  const booking = await updateBooking(transaction, bookingId, { ...fare, seatCount });
  await addCharge(transaction, booking, { userId, paymentMethod, remainderMethod, sharePesewas: fare.farePesewas });
}

/** Returns false, and changes nothing, if the routine cannot book the booking's date. The discount carries over. */
async function replaceBooking(
  transaction: TransactionContext,
  lockedBooking: BookingRow,
  routine: RoutineRow,
): Promise<boolean> {
  const { database, now } = transaction;
  const rideAt = findOccurrenceOnDate(routine, getPickupTime(lockedBooking));
  if (!rideAt || routine.status === 'paused') return false;

  const trip = await quoteOccurrence(transaction, routine, { rideAt, requestedAt: now }, lockedBooking.id);
  if (trip instanceof ApiError) return false;

  await cancelLockedBooking(transaction, lockedBooking, { type: 'cancel', reason: 'routineChanged' });
  const requestedAt = (await deleteOccurrence(database, routine.id, rideAt)) ?? now;
  await bookOccurrence(transaction, routine, { rideAt, requestedAt });
  return true;
}

/** Carries an edit over to the routine's undispatched bookings, and returns those that cannot follow it. */
export async function applyRoutineEdit(
  transaction: TransactionContext,
  previousRoutine: RoutineRow,
  routine: RoutineRow,
): Promise<BookingRow[]> {
  const unchangedBookings: BookingRow[] = [];

  for (const booking of await lockUndispatchedBookings(transaction, routine.id)) {
    if (isRideOfRoutine(booking, routine)) {
      if (!hasSameOptions(previousRoutine, routine)) await amendBooking(transaction, booking, routine);
      continue;
    }
    const wasKeptEarlier = !isRideOfRoutine(booking, previousRoutine);
    if (!wasKeptEarlier && !(await replaceBooking(transaction, booking, routine))) unchangedBookings.push(booking);
  }
  return unchangedBookings;
}
