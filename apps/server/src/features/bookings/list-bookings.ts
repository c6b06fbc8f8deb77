import { buildPage, type Page, type PageQuery } from '@campus-ride/domain/api/pagination';
import type { Booking } from '@campus-ride/domain/bookings/schemas';
import { addMilliseconds, HOUR_MS } from '@campus-ride/domain/time/durations';
import { sql } from 'kysely';
import type { Database } from '../../database/schema.ts';
import { pickupTimeExpression } from '../booking-records/awaiting-pickup.ts';
import { listBookingViews } from './booking-view.ts';

const RECENT_PERIOD_MS = 12 * HOUR_MS;
// One own ride and three guests' rides can be open at once.
const MAX_RECENT_BOOKING_COUNT = 4;

async function getBookingPage(
  database: Database,
  userId: string,
  idPage: Page<{ id: string }>,
): Promise<Page<Booking>> {
  const bookingIds = idPage.items.map((item) => item.id);
  return { items: await listBookingViews(database, userId, bookingIds), nextCursor: idPage.nextCursor };
}

export async function listUpcomingBookings(
  database: Database,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Booking>> {
  const cursorKey = sql`(select ${pickupTimeExpression}, id from bookings where id = ${cursor})`;
  const rows = await database
    .selectFrom('bookingCharges')
    .innerJoin('bookings', 'bookings.id', 'bookingCharges.bookingId')
    .select('id')
    .where('userId', '=', userId)
    .where('closedAt', 'is', null)
    .$if(cursor !== undefined, (query) => query.where(sql`(${pickupTimeExpression}, id)`, '>', cursorKey))
    .orderBy(pickupTimeExpression)
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  return getBookingPage(database, userId, buildPage(rows, limit));
}

export async function listPastBookings(
  database: Database,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Booking>> {
  const cursorKey = sql`select closed_at, booking_id from booking_charges where booking_id = ${cursor} and user_id = ${userId}`;
  const rows = await database
    .selectFrom('bookingCharges')
    .select('bookingId as id')
    .where('userId', '=', userId)
    .where('closedAt', 'is not', null)
    .$if(cursor !== undefined, (query) => query.where(sql<boolean>`(closed_at, booking_id) < (${cursorKey})`))
    .orderBy('closedAt', 'desc')
    .orderBy('bookingId', 'desc')
    .limit(limit + 1)
    .execute();
  return getBookingPage(database, userId, buildPage(rows, limit));
}

export async function listRecentBookings(database: Database, userId: string, now: Date): Promise<Booking[]> {
  const rows = await database
    .selectFrom('bookingCharges')
    .select('bookingId')
    .where('userId', '=', userId)
    .where('closedAt', '>', addMilliseconds(now, -RECENT_PERIOD_MS))
    .orderBy('closedAt', 'desc')
    .orderBy('bookingId', 'desc')
    .limit(MAX_RECENT_BOOKING_COUNT)
    .execute();
  const bookingIds = rows.map((row) => row.bookingId);
  return listBookingViews(database, userId, bookingIds);
}
