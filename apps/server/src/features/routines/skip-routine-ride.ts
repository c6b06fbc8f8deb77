import { MAX_LEAD_TIME_MS } from '@campus-ride/domain/bookings/booking-window';
import { formatOccurrenceDate, listOccurrences } from '@campus-ride/domain/routines/list-occurrences';
import { isSameDate } from '@campus-ride/domain/time/calendar-dates';
import { addMilliseconds } from '@campus-ride/domain/time/durations';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import { publishResourceChange } from '../../realtime/user-messages.ts';
import { getPickupTime } from '../booking-records/booking-times.ts';
import { lockCampusAndBooking } from '../booking-records/lock-booking.ts';
import { cancelLockedBooking } from '../bookings/cancel-booking.ts';
import type { RecordedOccurrence } from './occurrences.ts';
import { listUpcomingRoutineBookings, lockRoutine, type RoutineKey } from './queries.ts';
import { reopenOccurrences } from './reopen-occurrences.ts';
import { runWithCapacityCheck } from './reserve-capacity.ts';

/** Does nothing unless the routine has a ride on the date of `rideAt`, within the next two weeks. */
export async function skipRoutineRide(
  transaction: TransactionContext,
  routineKey: RoutineKey,
  rideAt: Date,
): Promise<void> {
  const { database, now } = transaction;
  const routine = await lockRoutine(transaction, routineKey);

  const bookings = await listUpcomingRoutineBookings(database, routine.id);
  const booking = bookings.find((candidate) => isSameDate(getPickupTime(candidate), rideAt));
  if (booking) {
    const lockedBooking = await lockCampusAndBooking(database, booking.id);
    return cancelLockedBooking(transaction, lockedBooking, { type: 'cancel', reason: 'rider' });
  }

  const range = { from: now, to: addMilliseconds(now, MAX_LEAD_TIME_MS) };
  if (!listOccurrences(routine, range).some((occurrenceAt) => isSameDate(occurrenceAt, rideAt))) return;

  const skip = { outcome: 'skipped', bookingId: null } as const;
  await database
    .insertInto('routineOccurrences')
    .values({ ...skip, routineId: routine.id, date: formatOccurrenceDate(rideAt) })
    .onConflict((conflict) =>
      conflict.columns(['routineId', 'date']).doUpdateSet(skip).where('routineOccurrences.outcome', '=', 'failed'),
    )
    .execute();
  publishResourceChange(transaction, routine.riderId, 'routines');
}

/** Undoes a skip, or retries a date whose ride was refused or cancelled. Does nothing for any other date. */
export async function restoreRoutineRide(
  transaction: TransactionContext,
  routineKey: RoutineKey,
  rideAt: Date,
): Promise<void> {
  const routine = await lockRoutine(transaction, routineKey);
  const isRestored = ({ date, outcome, cancellationReason }: RecordedOccurrence): boolean =>
    date === formatOccurrenceDate(rideAt) && (outcome !== 'booked' || cancellationReason !== null);

  await runWithCapacityCheck(transaction, { ...routineKey, campusId: routine.campusId, time: routine.time }, () =>
    reopenOccurrences(transaction, routine, isRestored),
  );
}
