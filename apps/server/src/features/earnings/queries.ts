import { buildPage, type Page, type PageQuery } from '@campus-ride/domain/api/pagination';
import type { Earnings, EarningsPeriod, EarningsTrip } from '@campus-ride/domain/earnings/schemas';
import { DAYS_PER_WEEK } from '@campus-ride/domain/routines/schemas';
import { convertToCampusTime } from '@campus-ride/domain/time/campus-time';
import type { Dayjs } from 'dayjs';
import { sql } from 'kysely';
import type { Database } from '../../database/schema.ts';

const DATE_FORMAT = 'YYYY-MM-DD';

/** A week starts on Monday. */
function getPeriodStart(period: EarningsPeriod, now: Date): Dayjs {
  const today = convertToCampusTime(now).startOf('day');
  const daysSinceMonday = (today.day() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  return period === 'today' ? today : today.subtract(daysSinceMonday, 'day');
}

export async function getEarnings(database: Database, driverId: string, now: Date): Promise<Earnings> {
  const weekStart = getPeriodStart('week', now);
  const daysWithTrips = await database
    .selectFrom('settledCharges')
    .select([
      sql<string>`to_char(completed_at at time zone 'UTC', 'YYYY-MM-DD')`.as('date'),
      sql<number>`count(distinct booking_id)::integer`.as('tripCount'),
      sql<number>`sum(cash_pesewas)::integer`.as('cashPesewas'),
      sql<number>`sum(wallet_pesewas + pass_pesewas)::integer`.as('cashlessPesewas'),
    ])
    .where('driverId', '=', driverId)
    .where('completedAt', '>=', weekStart.toDate())
    .groupBy('date')
    .execute();

  const days = Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => {
    const date = weekStart.add(dayIndex, 'day').format(DATE_FORMAT);
    return daysWithTrips.find((day) => day.date === date) ?? { date, tripCount: 0, cashPesewas: 0, cashlessPesewas: 0 };
  });
  return { today: convertToCampusTime(now).format(DATE_FORMAT), days };
}

export async function listEarningsTrips(
  database: Database,
  driverId: string,
  { period, cursor, limit }: PageQuery & { period: EarningsPeriod },
  now: Date,
): Promise<Page<EarningsTrip>> {
  let query = database
    .selectFrom('settledCharges')
    .select([
      'bookingId as id',
      'destinationName',
      'completedAt',
      sql<number>`sum(cash_pesewas)::integer`.as('cashPesewas'),
      sql<number>`sum(wallet_pesewas)::integer`.as('walletPesewas'),
      sql<number>`sum(pass_pesewas)::integer`.as('passPesewas'),
    ])
    .where('driverId', '=', driverId)
    .where('completedAt', '>=', getPeriodStart(period, now).toDate())
    .groupBy(['completedAt', 'bookingId', 'destinationName'])
    .orderBy('completedAt', 'desc')
    .orderBy('bookingId', 'desc')
    .limit(limit + 1);
  if (cursor) {
    query = query.where(sql<boolean>`(completed_at, booking_id) < (
      select ended_at, id from bookings where id = ${cursor} and driver_id = ${driverId}
    )`);
  }

  const rows = await query.execute();
  const trips = rows.map((row) => ({ ...row, completedAt: row.completedAt.toISOString() }));
  return buildPage(trips, limit);
}
