import { type PageQuery, type Page, buildPage } from '@campus-ride/domain/api/pagination';
import type { EarningsTrip, Earnings, EarningsPeriod } from '@campus-ride/domain/earnings/schemas';
import { sumEarnings } from '@campus-ride/domain/earnings/sum-earnings';
import { DAYS_PER_WEEK } from '@campus-ride/domain/time/calendar-dates';
import { convertToCampusTime } from '@campus-ride/domain/time/campus-time';
import type { Dayjs } from 'dayjs';
import { sql, type NotNull } from 'kysely';
import type { Database } from '../../database/schema.ts';
import { buildEarningsTrips } from './build-earnings-trips.ts';

const DATE_FORMAT = 'YYYY-MM-DD';

interface TripFilter extends Partial<PageQuery> {
  driverId: string;
  firstDay: Dayjs;
  dayCount: number;
}

/** A week starts on Monday. */
export function getWeekStart(now: Date, weeksAgo: number): Dayjs {
  const today = convertToCampusTime(now).startOf('day');
  const daysSinceMonday = (today.day() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  return today.subtract(daysSinceMonday, 'day').subtract(weeksAgo, 'week');
}

/** Newest first. */
async function listTrips(
  database: Database,
  { driverId, firstDay, dayCount, cursor, limit }: TripFilter,
): Promise<EarningsTrip[]> {
  let query = database
    .selectFrom('bookings')
    .select(['id', 'supportReference', 'endedAt', 'commissionBasisPoints', 'passSeatEarningsPesewas'])
    .select(sql<string>`drop_off ->> 'name'`.as('destinationName'))
    .where((builder) => builder.and({ driverId, status: 'completed' }))
    .where('endedAt', '>=', firstDay.toDate())
    .where('endedAt', '<', firstDay.add(dayCount, 'day').toDate())
    .orderBy('endedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit ?? null)
    .$narrowType<{ endedAt: NotNull }>();
  if (cursor) {
    query = query.where(sql<boolean>`(ended_at, id) < (
      select ended_at, id from bookings where id = ${cursor} and driver_id = ${driverId}
    )`);
  }
  return buildEarningsTrips(database, await query.execute());
}

export async function getEarnings(
  database: Database,
  driverId: string,
  weeksAgo: number,
  now: Date,
): Promise<Earnings> {
  const firstDay = getWeekStart(now, weeksAgo);
  const trips = await listTrips(database, { driverId, firstDay, dayCount: DAYS_PER_WEEK });
  const tripsByDate = Map.groupBy(trips, (trip) => convertToCampusTime(trip.completedAt).format(DATE_FORMAT));
  const days = Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => {
    const date = firstDay.add(dayIndex, 'day').format(DATE_FORMAT);
    const dayTrips = tripsByDate.get(date) ?? [];
    return { date, tripCount: dayTrips.length, ...sumEarnings(dayTrips) };
  });

  const earlierTrip = await database
    .selectFrom('bookings')
    .select('id')
    .where((builder) => builder.and({ driverId, status: 'completed' }))
    .where('endedAt', '<', firstDay.toDate())
    .orderBy('endedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return { today: convertToCampusTime(now).format(DATE_FORMAT), days, hasEarlierTrips: earlierTrip !== undefined };
}

export async function listEarningsTrips(
  database: Database,
  driverId: string,
  { period, weeksAgo, cursor, limit }: PageQuery & { period: EarningsPeriod; weeksAgo: number },
  now: Date,
): Promise<Page<EarningsTrip>> {
  const days =
    period === 'today'
      ? { firstDay: convertToCampusTime(now).startOf('day'), dayCount: 1 }
      : { firstDay: getWeekStart(now, weeksAgo), dayCount: DAYS_PER_WEEK };
  return buildPage(await listTrips(database, { ...days, driverId, cursor, limit: limit + 1 }), limit);
}
