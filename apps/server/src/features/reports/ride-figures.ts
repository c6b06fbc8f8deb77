import { PICKUP_TOLERANCE_SECONDS } from '@campus-ride/domain/bookings/pickup-tolerance';
import type { RideFigures } from '@campus-ride/domain/console/reports';
import type { TimeRange } from '@campus-ride/domain/time/calendar-dates';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/schema.ts';
import { pickupTimeExpression } from '../booking-records/awaiting-pickup.ts';
import { waitSecondsExpression } from './day-report.ts';

/** A dimension that `grouping` does not name is null. */
interface RideFiguresRow extends RideFigures {
  grouping: 'total' | 'day' | 'hour' | 'weekdayAndHour' | 'stop';
  /** 0 for the first day of the period. */
  dayIndex: number;
  weekday: number;
  hour: number;
  stopId: string | null;
}

/** Each booking is reduced to fixed-width columns, which keeps the sorts of the grouping sets fast. */
function selectBookingFacts(campusId: string, { from, to }: TimeRange): RawBuilder<unknown> {
  const pickupTime = sql`${pickupTimeExpression} at time zone 'UTC'`;

  return sql`
    select status = 'completed' as is_completed, status = 'noDriver' as is_unserved, scheduled_for is not null as is_scheduled,
      fare_pesewas, ride_id, picked_up_at, ended_at, (pickup ->> 'stopId')::uuid as stop_id,
      ${waitSecondsExpression}::integer as wait_seconds,
      date_part('day', ended_at - ${from}::timestamptz)::integer as day_index,
      date_part('isodow', ${pickupTime})::integer as weekday, date_part('hour', ${pickupTime})::integer as hour
    from bookings
    where campus_id = ${campusId} and ended_at >= ${from} and ended_at < ${to}`;
}

/** Aggregates the bookings that ended in `range` by every dimension, in one scan. */
export async function listRideFigures(
  database: Database,
  campusId: string,
  range: TimeRange,
): Promise<RideFiguresRow[]> {
  const countWhere = (condition: RawBuilder<unknown>): RawBuilder<number> =>
    sql`(count(*) filter (where ${condition}))::integer`;
  const waitPercentiles = sql`(percentile_disc(array[0.5, 0.9]) within group (order by wait_seconds) filter (where is_completed and not is_scheduled))`;

  const { rows } = await sql<RideFiguresRow>`
    with facts as materialized (${selectBookingFacts(campusId, range)}),
    trips as (
      -- A trip is pooled if an earlier pickup of its ride is still aboard, or the next pickup precedes its end.
      select *, picked_up_at < max(ended_at) over earlier_pickups or ended_at > lead(picked_up_at) over earlier_pickups as is_pooled
      from facts
      window earlier_pickups as (partition by ride_id order by picked_up_at rows between unbounded preceding and 1 preceding)
    )
    select day_index, weekday, hour, stop_id,
      case 0 when grouping(day_index) then 'day' when grouping(weekday) then 'weekdayAndHour' when grouping(hour) then 'hour'
        when grouping(stop_id) then 'stop' else 'total' end as grouping,
      ${countWhere(sql`is_completed`)} as completed_count,
      ${countWhere(sql`is_unserved`)} as unserved_count,
      ${countWhere(sql`not (is_completed or is_unserved)`)} as cancelled_count,
      ${countWhere(sql`is_completed and is_scheduled`)} as scheduled_count,
      ${countWhere(sql`is_completed and is_scheduled and wait_seconds <= ${PICKUP_TOLERANCE_SECONDS}`)} as on_time_count,
      ${countWhere(sql`is_completed and is_pooled`)} as pooled_count,
      ${waitPercentiles}[1] as median_wait_seconds,
      ${waitPercentiles}[2] as p90_wait_seconds,
      coalesce(sum(fare_pesewas) filter (where is_completed), 0)::float8 as ride_value_pesewas
    from trips
    group by grouping sets ((), (day_index), (hour), (hour, weekday), (stop_id))
  `.execute(database);
  return rows;
}

export async function countCompletedBookings(
  database: Database,
  campusId: string,
  { from, to }: TimeRange,
): Promise<number> {
  const { completedCount } = await database
    .selectFrom('bookings')
    .select(sql<number>`count(*)::integer`.as('completedCount'))
    .where((builder) => builder.and({ campusId, status: 'completed' }))
    .where('endedAt', '>=', from)
    .where('endedAt', '<', to)
    .executeTakeFirstOrThrow();
  return completedCount;
}
