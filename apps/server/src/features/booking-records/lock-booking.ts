import { acquireAdvisoryLock, buildAdvisoryLock } from '../../database/advisory-lock.ts';
import type { DatabaseTransaction } from '../../database/schema.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import { type CampusScope, assertInScope } from '../campuses/campus-scope.ts';
import { createBookingNotFoundError, type BookingAccess } from './queries.ts';

/** Re-entrant. The lock order is user, campus, booking, wallet, driver balance. */
export async function lockCampus(database: DatabaseTransaction, campusId: string): Promise<void> {
  await acquireAdvisoryLock(database, 'campus', campusId);
}

/** Locks in a fixed order, so that two transactions cannot deadlock. */
export async function lockCampuses(database: DatabaseTransaction, campusIds: string[]): Promise<void> {
  for (const campusId of [...new Set(campusIds)].sort()) await lockCampus(database, campusId);
}

export async function lockCampusAndBooking(database: DatabaseTransaction, bookingId: string): Promise<BookingRow> {
  const bookingQuery = database.selectFrom('bookings').where('id', '=', bookingId);
  await bookingQuery.select((builder) => buildAdvisoryLock('campus', builder.ref('campusId')).as('lock')).execute();

  // A second statement, because the first one's snapshot predates its wait for the lock.
  return bookingQuery
    .selectAll()
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createBookingNotFoundError(bookingId));
}

/** Throws NOT_FOUND unless `userId` is the booker. */
export async function lockOwnBooking(
  database: DatabaseTransaction,
  { bookingId, userId }: BookingAccess,
): Promise<BookingRow> {
  const booking = await lockCampusAndBooking(database, bookingId);
  if (booking.riderId !== userId) throw createBookingNotFoundError(bookingId);
  return booking;
}

/** Throws NOT_FOUND unless the booking's campus is in `scope`. */
export async function lockBookingInScope(
  database: DatabaseTransaction,
  bookingId: string,
  scope: CampusScope,
): Promise<BookingRow> {
  const booking = await lockCampusAndBooking(database, bookingId);
  assertInScope(scope, booking.campusId, `booking ${bookingId}`);
  return booking;
}
