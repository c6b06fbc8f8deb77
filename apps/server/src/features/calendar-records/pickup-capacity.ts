import { MAX_ALTERNATIVE_OFFSET_MS } from '@campus-ride/domain/service-calendar/alternative-times';
import { getSlotStart, SLOT_DURATION_MS } from '@campus-ride/domain/service-calendar/slots';
import type { TimeRange } from '@campus-ride/domain/time/calendar-dates';
import { DAY_MS, SECOND_MS, addMilliseconds } from '@campus-ride/domain/time/durations';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/schema.ts';
import { createCampusNotFoundError } from '../campuses/queries.ts';

const DEFAULT_PICKUPS_PER_DRIVER = 2;
const MIN_DEFAULT_CAPACITY = 10;

interface PickupCapacity {
  pickupCount: number;
  /** True if the campus has no setting, so that `pickupCount` follows the number of its drivers. */
  isDefault: boolean;
}

export async function getPickupCapacity(database: Database, campusId: string): Promise<PickupCapacity> {
  const { pickupCapacity, driverCount } = await database
    .selectFrom('campuses')
    .leftJoin('drivers', (join) => join.onRef('drivers.campusId', '=', 'campuses.id').on('suspendedAt', 'is', null))
    .select(['pickupCapacity', sql<number>`count(drivers.user_id)::integer`.as('driverCount')])
    .where('campuses.id', '=', campusId)
    .groupBy('campuses.id')
    .executeTakeFirstOrThrow(() => createCampusNotFoundError(campusId));

  const defaultCapacity = Math.max(MIN_DEFAULT_CAPACITY, DEFAULT_PICKUPS_PER_DRIVER * driverCount);
  return { pickupCount: pickupCapacity ?? defaultCapacity, isDefault: pickupCapacity === null };
}

/** Both operands are times of day. Without `timeOfDay`, every `time` matches. */
function buildSlotFilter(time: RawBuilder<unknown>, timeOfDay: string | undefined): RawBuilder<boolean> {
  if (timeOfDay === undefined) return sql`true`;
  const buildSlotIndex = (value: unknown): RawBuilder<number> =>
    sql`floor(extract(epoch from (${value})::time) / ${SLOT_DURATION_MS / SECOND_MS})`;
  return sql`${buildSlotIndex(time)} = ${buildSlotIndex(timeOfDay)}`;
}

/**
 * Returns the start of each full slot in `range`, and as far around it as alternative times are searched. A slot holds
 * its open scheduled bookings, and the occurrences of active routines that have no recorded outcome yet. A rider counts
 * once, because only one of their pickups in a slot can be booked. `timeOfDay` limits each day to that time's slot.
 */
export async function listFullSlots(
  database: Database,
  campusId: string,
  range: TimeRange,
  timeOfDay?: string,
): Promise<string[]> {
  const { pickupCount } = await getPickupCapacity(database, campusId);
  const from = addMilliseconds(getSlotStart(range.from), -MAX_ALTERNATIVE_OFFSET_MS);
  const to = addMilliseconds(getSlotStart(range.to), MAX_ALTERNATIVE_OFFSET_MS + SLOT_DURATION_MS);

  const dayCount = Math.ceil((to.getTime() - from.getTime()) / DAY_MS);

  // The series is of integers, because the planner takes any series of timestamps for 1,000 rows.
  const { rows } = await sql<{ slotStart: Date }>`
    with days as (
      select (${from}::timestamptz at time zone 'UTC')::date + generate_series(0, ${dayCount}::integer) as day
    ), pickups as (
      select scheduled_for as pickup_at, case when guest_phone is null then rider_id else id end as passenger_id
      from bookings
      where campus_id = ${campusId} and ended_at is null
        and ${buildSlotFilter(sql`scheduled_for at time zone 'UTC'`, timeOfDay)}
      union all
      select (day + routines.time) at time zone 'UTC', rider_id
      from routines
      join days on extract(isodow from day)::integer = any(weekdays) and (end_date is null or day <= end_date)
      where campus_id = ${campusId} and status = 'active' and ${buildSlotFilter(sql`routines.time`, timeOfDay)}
        and not exists (select from routine_occurrences where routine_id = routines.id and date = day)
    )
    select date_bin(${SLOT_DURATION_MS} * interval '1 millisecond', pickup_at, ${from}::timestamptz) as slot_start
    from pickups
    where pickup_at >= ${from} and pickup_at < ${to}
    group by slot_start
    having count(distinct passenger_id) >= ${pickupCount}
    order by slot_start
  `.execute(database);
  return rows.map((row) => row.slotStart.toISOString());
}
