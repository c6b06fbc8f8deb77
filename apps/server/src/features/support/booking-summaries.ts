import { buildPage, type Page, type PageQuery } from '@campus-ride/domain/api/pagination';
import { buildNamedLocation } from '@campus-ride/domain/campuses/named-location';
import type { BookingListQuery } from '@campus-ride/domain/console/bookings';
import type { BookingSummary } from '@campus-ride/domain/console/records';
import { addMilliseconds, DAY_MS } from '@campus-ride/domain/time/durations';
import { sql } from 'kysely';
import type { Database } from '../../database/schema.ts';
import { pickupTimeExpression } from '../booking-records/awaiting-pickup.ts';
import { getPickupTime } from '../booking-records/booking-times.ts';
import { buildScopeFilter, type CampusScope } from '../campuses/campus-scope.ts';
import type { RedactedBookingRow } from './get-booking-record.ts';
import { getUserNames, type UserNames } from './user-names.ts';

function buildBookingSummary(booking: RedactedBookingRow, { getName }: UserNames): BookingSummary {
  const isSearching = booking.status === 'requested' && booking.searchDeadlineAt !== null;
  return {
    id: booking.id,
    campusId: booking.campusId,
    supportReference: booking.supportReference,
    status: booking.status,
    passengerName: booking.guestName ?? getName(booking.riderId),
    seatCount: booking.seatCount,
    pickup: buildNamedLocation(booking.pickup),
    dropOff: buildNamedLocation(booking.dropOff),
    farePesewas: booking.farePesewas,
    driver: booking.driverId ? { id: booking.driverId, name: getName(booking.driverId) } : null,
    pickupAt: getPickupTime(booking).toISOString(),
    isScheduled: booking.scheduledFor !== null,
    searchingSince: isSearching ? (booking.searchStartedAt?.toISOString() ?? null) : null,
    arrivedAt: booking.arrivedAt?.toISOString() ?? null,
    isDriverStalled: booking.endedAt === null && booking.stallStatus !== null,
    hasGuestSmsFailed: booking.hasGuestSmsFailed,
    isNoShow: booking.cancellationReason === 'noShow',
  };
}

export async function getBookingSummary(database: Database, booking: RedactedBookingRow): Promise<BookingSummary> {
  return buildBookingSummary(booking, await getUserNames(database, [booking.riderId, booking.driverId]));
}

export async function listBookingSummaries(
  database: Database,
  bookings: RedactedBookingRow[],
): Promise<BookingSummary[]> {
  const userIds = bookings.flatMap(({ riderId, driverId }) => [riderId, driverId]);
  const names = await getUserNames(database, userIds);
  return bookings.map((booking) => buildBookingSummary(booking, names));
}

export async function listCampusBookings(
  database: Database,
  campusId: string,
  { state, date, cursor, limit }: BookingListQuery,
): Promise<Page<BookingSummary>> {
  const isOpen = state === 'open';
  const time = isOpen ? pickupTimeExpression : sql<Date>`ended_at`;
  const direction = isOpen ? 'asc' : 'desc';

  let query = database
    .selectFrom('bookings')
    .selectAll()
    .where('campusId', '=', campusId)
    .where('endedAt', isOpen ? 'is' : 'is not', null)
    .orderBy(time, direction)
    .orderBy('id', direction)
    .limit(limit + 1);
  if (state === 'cancelled' || state === 'noDriver') query = query.where('status', '=', state);
  if (date) query = query.where(time, '>=', new Date(date)).where(time, '<', addMilliseconds(new Date(date), DAY_MS));
  if (cursor) {
    const cursorKey = sql`(select ${time}, id from bookings where id = ${cursor})`;
    query = query.where(sql`(${time}, id)`, isOpen ? '>' : '<', cursorKey);
  }
  return buildPage(await listBookingSummaries(database, await query.execute()), limit);
}

/** Latest pickup first. */
export async function listPayerBookings(
  database: Database,
  userId: string,
  { cursor, limit, ...scope }: PageQuery & CampusScope,
): Promise<Page<BookingSummary>> {
  const cursorKey = sql`(select ${pickupTimeExpression}, id from bookings where id = ${cursor})`;
  const bookings = await database
    .selectFrom('bookings')
    .selectAll()
    .where('id', 'in', database.selectFrom('bookingCharges').select('bookingId').where('userId', '=', userId))
    .where(buildScopeFilter(scope, 'campusId'))
    .$if(cursor !== undefined, (query) => query.where(sql`(${pickupTimeExpression}, id)`, '<', cursorKey))
    .orderBy(pickupTimeExpression, 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  return buildPage(await listBookingSummaries(database, bookings), limit);
}
