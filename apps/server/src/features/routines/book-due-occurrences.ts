import { MIN_LEAD_TIME_MS } from '@campus-ride/domain/bookings/booking-window';
import { formatOccurrenceDate, listOccurrences } from '@campus-ride/domain/routines/list-occurrences';
import { ROUTINE_LEAD_TIME_MS } from '@campus-ride/domain/routines/schemas';
import { addMilliseconds, WEEK_MS } from '@campus-ride/domain/time/durations';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { RoutineRow } from '../../database/tables/routines.ts';
import { publishResourceChange } from '../../realtime/user-messages.ts';
import { lockCampus } from '../booking-records/lock-booking.ts';
import { bookOccurrence } from './book-occurrence.ts';
import { notifyOccurrenceMissed } from './notifications.ts';
import { listUnrecordedOccurrences, recordOccurrence } from './occurrences.ts';

function calculateNextRunTime(routine: RoutineRow, now: Date): Date | null {
  const from = addMilliseconds(now, ROUTINE_LEAD_TIME_MS + 1);
  const [nextRideAt] = listOccurrences(routine, { from, to: addMilliseconds(from, WEEK_MS) });
  return nextRideAt ? addMilliseconds(nextRideAt, -ROUTINE_LEAD_TIME_MS) : null;
}

/** A run that an outage delayed books as of the time when it was due, so the rider loses no ride or discount to it. */
function getRequestTime({ nextRunAt }: RoutineRow, now: Date): Date {
  return nextRunAt && nextRunAt < now ? nextRunAt : now;
}

async function recordMissedOccurrence(
  transaction: TransactionContext,
  routine: RoutineRow,
  rideAt: Date,
): Promise<void> {
  await recordOccurrence(transaction.database, rideAt, { routineId: routine.id, outcome: 'failed' });
  await notifyOccurrenceMissed(transaction, routine, rideAt);
}

/** Books each occurrence of the next 24 hours that has no outcome yet, and sets `nextRunAt`. */
export async function bookDueOccurrences(transaction: TransactionContext, lockedRoutine: RoutineRow): Promise<void> {
  const { database, now } = transaction;
  if (lockedRoutine.status !== 'active') return;

  // Otherwise this run could overwrite the `nextRunAt` that `reopenClosedDates` sets, and lose a reopened date.
  await lockCampus(database, lockedRoutine.campusId);
  const requestedAt = getRequestTime(lockedRoutine, now);
  const range = {
    from: addMilliseconds(requestedAt, MIN_LEAD_TIME_MS),
    to: addMilliseconds(now, ROUTINE_LEAD_TIME_MS),
  };
  for (const rideAt of await listUnrecordedOccurrences(database, lockedRoutine, range)) {
    if (rideAt > now) await bookOccurrence(transaction, lockedRoutine, { rideAt, requestedAt });
    else await recordMissedOccurrence(transaction, lockedRoutine, rideAt);
  }

  const nextRunAt = calculateNextRunTime(lockedRoutine, now);
  await database.updateTable('routines').set({ nextRunAt }).where('id', '=', lockedRoutine.id).execute();
  await database
    .deleteFrom('routineOccurrences')
    .where('routineId', '=', lockedRoutine.id)
    .where('date', '<', formatOccurrenceDate(now))
    .execute();
  publishResourceChange(transaction, lockedRoutine.riderId, 'routines');
}
