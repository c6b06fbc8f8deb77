import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { RoutineRow } from '../../database/tables/routines.ts';
import { publishResourceChange } from '../../realtime/user-messages.ts';
import { lockCampusAndBooking } from '../booking-records/lock-booking.ts';
import { cancelLockedBooking } from '../bookings/cancel-booking.ts';
import { findNextRideTime } from './find-next-ride-time.ts';
import { listUpcomingRoutineBookings, recordOccurrence } from './queries.ts';

/** Does nothing unless `rideAt` is the routine's next ride. */
export async function skipRoutineRide(
  transaction: TransactionContext,
  lockedRoutine: RoutineRow,
  rideAt: Date,
): Promise<void> {
  const { database } = transaction;
  const nextRideAt = await findNextRideTime(transaction, lockedRoutine);
  if (nextRideAt?.getTime() !== rideAt.getTime()) return;

  const [nextBooking] = await listUpcomingRoutineBookings(database, lockedRoutine.id);
  if (nextBooking) {
    const lockedBooking = await lockCampusAndBooking(database, nextBooking.id);
    await cancelLockedBooking(transaction, lockedBooking, { type: 'cancel', reason: 'rider' });
  } else {
    await recordOccurrence(database, rideAt, { routineId: lockedRoutine.id, outcome: 'skipped', bookingId: null });
    publishResourceChange(transaction, lockedRoutine.riderId, 'routines');
  }
}
