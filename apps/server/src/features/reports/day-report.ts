import { addMilliseconds, DAY_MS } from '@campus-ride/domain/time/durations';
import { sql } from 'kysely';
import type { Database } from '../../database/schema.ts';
import { pickupTimeExpression } from '../booking-records/awaiting-pickup.ts';

interface DayReport {
  campusId: string;
  campusSlug: string;
  completedCount: number;
  cancelledCount: number;
  unservedCount: number;
  /** From the booked pickup time to the driver's arrival. Null if no ride was completed. */
  meanWaitSeconds: number | null;
  p95WaitSeconds: number | null;
}

export const waitSecondsExpression = sql`greatest(0, extract(epoch from coalesce(arrived_at, picked_up_at) - ${pickupTimeExpression}))`;
const p95WaitExpression = sql`percentile_disc(0.95) within group (order by ${waitSecondsExpression})`;
const completedFilter = sql`filter (where bookings.status = 'completed')`;

/** One row for each campus, over the bookings that ended in the 24 hours from `dayStart`. */
export function listDayReports(database: Database, dayStart: Date): Promise<DayReport[]> {
  return database
    .selectFrom('campuses')
    .leftJoin('bookings', (join) =>
      join
        .onRef('bookings.campusId', '=', 'campuses.id')
        .on('bookings.endedAt', '>=', dayStart)
        .on('bookings.endedAt', '<', addMilliseconds(dayStart, DAY_MS)),
    )
    .select([
      'campuses.id as campusId',
      'campuses.slug as campusSlug',
      sql<number>`(count(*) ${completedFilter})::integer`.as('completedCount'),
      sql<number>`(count(*) filter (where status = 'cancelled'))::integer`.as('cancelledCount'),
      sql<number>`(count(*) filter (where status = 'noDriver'))::integer`.as('unservedCount'),
      sql<number | null>`(avg(${waitSecondsExpression}) ${completedFilter})::integer`.as('meanWaitSeconds'),
      sql<number | null>`(${p95WaitExpression} ${completedFilter})::integer`.as('p95WaitSeconds'),
    ])
    .groupBy('campuses.id')
    .orderBy('campuses.slug')
    .execute();
}
