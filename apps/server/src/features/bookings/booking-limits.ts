import { ApiError } from '@campus-ride/domain/api/api-error';
import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { UserRow } from '../../database/tables/auth.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import { getPickupTime, isInProgress } from '../booking-records/booking-times.ts';
import { listOpenBookings } from '../booking-records/queries.ts';

const MIN_PICKUP_INTERVAL_MS = 15 * MINUTE_MS;
const MAX_OPEN_GUEST_BOOKING_COUNT = 3;

/** `user` is read under `lockUser`, since a suspension can commit after the request was authenticated. */
export function assertCanBook(user: UserRow): void {
  if (user.suspendedAt) throw new ApiError('ACCOUNT_SUSPENDED', `user ${user.id} is suspended`);
  // The driver needs a name to find the passenger.
  if (user.name === null) throw new ApiError('PROFILE_INCOMPLETE', `user ${user.id} has no name`);
}

export function arePickupsTooClose(first: Date, second: Date): boolean {
  return Math.abs(first.getTime() - second.getTime()) < MIN_PICKUP_INTERVAL_MS;
}

/** A booking for a guest never conflicts, because its payer does not ride. */
export function findPickupTimeConflict(openBookings: BookingRow[], pickupAt: Date): ApiError | null {
  const conflictingBooking = openBookings.find(
    (booking) => booking.guestPhone === null && arePickupsTooClose(getPickupTime(booking), pickupAt),
  );
  if (!conflictingBooking) return null;

  const message = `pickup is within ${MIN_PICKUP_INTERVAL_MS} ms of booking ${conflictingBooking.id}`;
  return new ApiError('PICKUP_TIME_CONFLICT', message);
}

/** Checks that the user can be a passenger at `scheduledFor`, or now if it is null. Call it under `lockUser`. */
export async function assertNoOverlap(
  transaction: TransactionContext,
  userId: string,
  scheduledFor: Date | null,
): Promise<void> {
  const openBookings = await listOpenBookings(transaction.database, userId);
  const ownBookings = openBookings.filter((booking) => booking.guestPhone === null);

  // An undispatched booking whose pickup time has passed can start its search at any time.
  const hasDueBooking = ownBookings.some(
    (booking) => isInProgress(booking) || getPickupTime(booking) <= transaction.now,
  );
  if (scheduledFor === null && hasDueBooking) {
    throw new ApiError('RIDE_IN_PROGRESS', `user ${userId} already has a booking in progress`);
  }

  const conflict = findPickupTimeConflict(ownBookings, scheduledFor ?? transaction.now);
  if (conflict) throw conflict;
}

/** Call it under `lockUser`. */
export async function assertBelowGuestLimit(transaction: TransactionContext, userId: string): Promise<void> {
  const openBookings = await listOpenBookings(transaction.database, userId);
  const guestBookingCount = openBookings.filter((booking) => booking.guestPhone !== null).length;
  if (guestBookingCount >= MAX_OPEN_GUEST_BOOKING_COUNT) {
    throw new ApiError('GUEST_BOOKING_LIMIT_REACHED', `user ${userId} has ${guestBookingCount} open guest bookings`);
  }
}
