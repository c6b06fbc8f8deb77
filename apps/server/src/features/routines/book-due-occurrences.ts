import { formatOccurrenceDate, listOccurrences } from '@campus-ride/domain/routines/list-occurrences';
import { ROUTINE_LEAD_TIME_MS } from '@campus-ride/domain/routines/schemas';
import { addMilliseconds, WEEK_MS } from '@campus-ride/domain/time/durations';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { RoutineRow } from '../../database/tables/routines.ts';
import { publishResourceChange } from '../../realtime/user-messages.ts';
import { bookOccurrence } from './book-occurrence.ts';
import { listUnbookedOccurrences } from './queries.ts';

function calculateNextRunTime(routine: RoutineRow, now: Date): Date | null {
  const from = addMilliseconds(now, ROUTINE_LEAD_TIME_MS + 1);
  const [nextRideAt] = listOccurrences(routine, { from, to: addMilliseconds(from, WEEK_MS) });
  return nextRideAt ? addMilliseconds(nextRideAt, -ROUTINE_LEAD_TIME_MS) : null;
}

/** Books each occurrence of the next 24 hours that has no outcome yet, and sets `nextRunAt`. */
export async function bookDueOccurrences(transaction: TransactionContext, lockedRoutine: RoutineRow): Promise<void> {
  const { database, now } = transaction;
  if (lockedRoutine.status !== 'active') return;

  for (const rideAt of await listUnbookedOccurrences(transaction, lockedRoutine, ROUTINE_LEAD_TIME_MS)) {
    await bookOccurrence(transaction, lockedRoutine, rideAt);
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
