import { ApiError } from '@campus-ride/domain/api/api-error';
import { MIN_LEAD_TIME_MS } from '@campus-ride/domain/bookings/booking-window';
import { formatOccurrenceDate, listOccurrences } from '@campus-ride/domain/routines/list-occurrences';
import { addMilliseconds } from '@campus-ride/domain/time/durations';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { Database } from '../../database/schema.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import type { RoutineOccurrenceRow, RoutineRow } from '../../database/tables/routines.ts';
import { lockUser } from '../auth/queries.ts';

export interface RoutineKey {
  routineId: string;
  riderId: string;
}

export function findRoutine(database: Database, { routineId, riderId }: RoutineKey): Promise<RoutineRow | undefined> {
  return database
    .selectFrom('routines')
    .selectAll()
    .where('id', '=', routineId)
    .where('riderId', '=', riderId)
    .executeTakeFirst();
}

export async function getRoutine(database: Database, routineKey: RoutineKey): Promise<RoutineRow> {
  const routine = await findRoutine(database, routineKey);
  if (!routine) throw new ApiError('NOT_FOUND', `routine ${routineKey.routineId} does not exist`);
  return routine;
}

/** A rider's lock guards all of their routines. */
export async function lockRoutine(transaction: TransactionContext, routineKey: RoutineKey): Promise<RoutineRow> {
  await lockUser(transaction, routineKey.riderId);
  return getRoutine(transaction.database, routineKey);
}

export function listRoutines(database: Database, riderId: string): Promise<RoutineRow[]> {
  return database
    .selectFrom('routines')
    .selectAll()
    .where('riderId', '=', riderId)
    .orderBy('time')
    .orderBy('id')
    .execute();
}

/** The routine's open bookings before pickup, earliest first. */
export function listUpcomingRoutineBookings(database: Database, routineId: string): Promise<BookingRow[]> {
  return database
    .selectFrom('bookings')
    .selectAll()
    .where('routineId', '=', routineId)
    .where('endedAt', 'is', null)
    .where('pickedUpAt', 'is', null)
    .orderBy('scheduledFor')
    .execute();
}

/** The pickup times within `horizonMs` that can still be booked and whose date has no recorded outcome. */
export async function listUnbookedOccurrences(
  { database, now }: { database: Database; now: Date },
  routine: RoutineRow,
  horizonMs: number,
): Promise<Date[]> {
  const rows = await database
    .selectFrom('routineOccurrences')
    .select('date')
    .where('routineId', '=', routine.id)
    .where('date', '>=', formatOccurrenceDate(now))
    .execute();
  const recordedDates = new Set(rows.map((row) => row.date));

  const range = { from: addMilliseconds(now, MIN_LEAD_TIME_MS), to: addMilliseconds(now, horizonMs) };
  return listOccurrences(routine, range).filter((rideAt) => !recordedDates.has(formatOccurrenceDate(rideAt)));
}

export async function recordOccurrence(
  database: Database,
  rideAt: Date,
  occurrence: Omit<RoutineOccurrenceRow, 'date'>,
): Promise<void> {
  await database
    .insertInto('routineOccurrences')
    .values({ ...occurrence, date: formatOccurrenceDate(rideAt) })
    .execute();
}
