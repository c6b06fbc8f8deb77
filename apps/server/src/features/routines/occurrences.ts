import type { CancellationReason } from '@campus-ride/domain/bookings/schemas';
import { formatOccurrenceDate, listOccurrences } from '@campus-ride/domain/routines/list-occurrences';
import type { TimeRange } from '@campus-ride/domain/time/calendar-dates';
import type { Database } from '../../database/schema.ts';
import type { RoutineOccurrenceRow, RoutineRow } from '../../database/tables/routines.ts';

/** One ride of a routine. The booking window and the advance discount are measured from `requestedAt`. */
export interface Occurrence {
  rideAt: Date;
  requestedAt: Date;
}

/** The outcome of a date, with its booking's columns if it has one. */
export interface RecordedOccurrence extends RoutineOccurrenceRow {
  scheduledFor: Date | null;
  cancellationReason: CancellationReason | null;
}

export function listRecordedOccurrences(
  database: Database,
  routineId: string,
  from: Date,
): Promise<RecordedOccurrence[]> {
  return database
    .selectFrom('routineOccurrences as occurrences')
    .leftJoin('bookings', 'bookings.id', 'occurrences.bookingId')
    .selectAll('occurrences')
    .select(['scheduledFor', 'cancellationReason'])
    .where('occurrences.routineId', '=', routineId)
    .where('date', '>=', formatOccurrenceDate(from))
    .orderBy('date')
    .execute();
}

/** The pickup times in `range` whose date has no recorded outcome. */
export async function listUnrecordedOccurrences(
  database: Database,
  routine: RoutineRow,
  range: TimeRange,
): Promise<Date[]> {
  const recordedOccurrences = await listRecordedOccurrences(database, routine.id, range.from);
  const recordedDates = new Set(recordedOccurrences.map((occurrence) => occurrence.date));
  return listOccurrences(routine, range).filter((rideAt) => !recordedDates.has(formatOccurrenceDate(rideAt)));
}

export async function recordOccurrence(
  database: Database,
  rideAt: Date,
  occurrence: Pick<RoutineOccurrenceRow, 'routineId' | 'outcome'> & { bookingId?: string; requestedAt?: Date },
): Promise<void> {
  await database
    .insertInto('routineOccurrences')
    .values({ ...occurrence, date: formatOccurrenceDate(rideAt) })
    .execute();
}

/** Lets the date of `rideAt` be booked again. Returns the `requestedAt` of its booking, if it had one. */
export async function deleteOccurrence(database: Database, routineId: string, rideAt: Date): Promise<Date | null> {
  const occurrence = await database
    .deleteFrom('routineOccurrences')
    .where('routineId', '=', routineId)
    .where('date', '=', formatOccurrenceDate(rideAt))
    .returning('requestedAt')
    .executeTakeFirst();
  return occurrence?.requestedAt ?? null;
}
