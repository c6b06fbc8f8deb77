import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { RoutineRow } from '../../database/tables/routines.ts';
import { getPickupTime } from '../booking-records/booking-times.ts';
import { lockCampusAndBooking } from '../booking-records/lock-booking.ts';
import { cancelLockedBooking } from '../bookings/cancel-booking.ts';
import { listUpcomingRoutineBookings } from './queries.ts';

/**
 * Cancels the routine's undispatched bookings, and lets their dates and the failed dates be booked again. A date that
 * the rider cancelled or skipped stays closed. Returns the pickup times of the cancelled bookings.
 */
export async function releaseOccurrences(
  transaction: TransactionContext,
  lockedRoutine: RoutineRow,
  isRetained: (pickupAt: Date) => boolean = () => false,
): Promise<Date[]> {
  const { database } = transaction;
  const deleteQuery = database.deleteFrom('routineOccurrences').where('routineId', '=', lockedRoutine.id);
  await deleteQuery.where('outcome', '=', 'failed').execute();

  const cancelledPickupTimes: Date[] = [];
  for (const { id } of await listUpcomingRoutineBookings(database, lockedRoutine.id)) {
    const booking = await lockCampusAndBooking(database, id);
    const pickupAt = getPickupTime(booking);
    if (booking.endedAt !== null || booking.searchStartedAt !== null || isRetained(pickupAt)) continue;

    await cancelLockedBooking(transaction, booking, { type: 'cancel', reason: 'routineChanged' });
    await deleteQuery.where('bookingId', '=', id).execute();
    cancelledPickupTimes.push(pickupAt);
  }
  return cancelledPickupTimes;
}
