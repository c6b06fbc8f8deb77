import type { TimeRange } from '@campus-ride/domain/time/calendar-dates';
import { sql } from 'kysely';
import type { TransactionContext } from '../../database/run-in-transaction.ts';

/**
 * Erases the outcomes of the rides in `range` that failed or that a closure cancelled, and makes their routines due.
 * The caller holds the campus lock.
 */
export async function reopenClosedDates(
  { database, now }: TransactionContext,
  campusId: string,
  range: TimeRange,
): Promise<void> {
  await sql`
    with reopened as (
      delete from routine_occurrences using routines
      where routines.id = routine_id and campus_id = ${campusId} and status = 'active'
        and (date + time) at time zone 'UTC' <@ tstzrange(${range.from}, ${range.to})
        and (
          outcome = 'failed'
          or exists (select from bookings where bookings.id = booking_id and cancellation_reason = 'closure')
        )
      returning routine_id
    )
    update routines set next_run_at = least(next_run_at, ${now}) where id in (select routine_id from reopened)
  `.execute(database);
}
