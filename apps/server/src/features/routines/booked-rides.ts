import { ApiError } from '@campus-ride/domain/api/api-error';
import type { BookedRideAction } from '@campus-ride/domain/routines/schemas';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import { getPickupTime } from '../booking-records/booking-times.ts';
import { lockCampusAndBooking } from '../booking-records/lock-booking.ts';
import { cancelBookings } from '../bookings/cancel-bookings.ts';
import { listUpcomingRoutineBookings } from './queries.ts';

/** Earliest first. A change to a routine never alters a booking whose dispatch has started. */
export async function lockUndispatchedBookings(
  { database }: TransactionContext,
  routineId: string,
): Promise<BookingRow[]> {
  const lockedBookings: BookingRow[] = [];
  for (const { id } of await listUpcomingRoutineBookings(database, routineId)) {
    lockedBookings.push(await lockCampusAndBooking(database, id));
  }
  return lockedBookings.filter((booking) => booking.endedAt === null && booking.searchStartedAt === null);
}

/** Keeps or cancels the bookings that no longer fit their routine. Without `action`, it throws so that the app asks. */
export async function applyBookedRideAction(
  transaction: TransactionContext,
  lockedBookings: BookingRow[],
  action: BookedRideAction | undefined,
): Promise<void> {
  if (lockedBookings.length === 0 || action === 'keep') return;
  if (action === 'cancel') return cancelBookings(transaction, lockedBookings, { reason: 'routineChanged' });

  const pickupTimesMs = lockedBookings.map((booking) => getPickupTime(booking).getTime());
  throw new ApiError('ROUTINE_RIDE_BOOKED', 'bookedRideAction is required, because the change affects a booking', {
    firstRideAtMs: Math.min(...pickupTimesMs),
    lastRideAtMs: Math.max(...pickupTimesMs),
  });
}
