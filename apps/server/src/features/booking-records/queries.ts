import { ApiError } from '@campus-ride/domain/api/api-error';
import { sql } from 'kysely';
import type { Database } from '../../database/schema.ts';
import type { BookingChargeRow, BookingRow } from '../../database/tables/bookings.ts';

/** A booking, and the user who reads or changes it. */
export interface BookingAccess {
  bookingId: string;
  userId: string;
}

/** For a query that joins `users` on the booking's `riderId`. */
export const passengerNameSelection = sql<string>`coalesce(bookings.guest_name, users.name, 'Rider')`.as(
  'passengerName',
);

/** For a query of `bookings`. */
export const pickupNoteSelection = sql<string | null>`(
  select text from booking_messages where booking_id = bookings.id and kind = 'pickupNote'
)`.as('pickupNote');

/** Also used for another user's booking, so that the response does not reveal that it exists. */
export function createBookingNotFoundError(bookingId: string): ApiError {
  return new ApiError('NOT_FOUND', `booking ${bookingId} does not exist`);
}

export function findBooking(database: Database, bookingId: string): Promise<BookingRow | undefined> {
  return database.selectFrom('bookings').selectAll().where('id', '=', bookingId).executeTakeFirst();
}

export async function getBooking(database: Database, bookingId: string): Promise<BookingRow> {
  const booking = await findBooking(database, bookingId);
  if (!booking) throw createBookingNotFoundError(bookingId);
  return booking;
}

/** Throws NOT_FOUND unless `userId` is the booker or an accepted group member. */
export function getPayerBooking(database: Database, { bookingId, userId }: BookingAccess): Promise<BookingRow> {
  return database
    .selectFrom('bookings')
    .innerJoin('bookingCharges', 'bookingCharges.bookingId', 'bookings.id')
    .selectAll('bookings')
    .where('bookings.id', '=', bookingId)
    .where('bookingCharges.userId', '=', userId)
    .executeTakeFirstOrThrow(() => createBookingNotFoundError(bookingId));
}

/** The bookings that have not ended and that `userId` pays for, as the booker or as a group member. */
export function listOpenBookings(database: Database, userId: string): Promise<BookingRow[]> {
  return database
    .selectFrom('bookingCharges')
    .innerJoin('bookings', 'bookings.id', 'bookingCharges.bookingId')
    .selectAll('bookings')
    .where('bookingCharges.userId', '=', userId)
    .where('bookingCharges.closedAt', 'is', null)
    .execute();
}

/** Ordered by `userId`, which is the order in which wallets are locked. */
export function listCharges(database: Database, bookingId: string): Promise<BookingChargeRow[]> {
  return database
    .selectFrom('bookingCharges')
    .selectAll()
    .where('bookingId', '=', bookingId)
    .orderBy('userId')
    .execute();
}

export async function listPayerIds(database: Database, bookingId: string): Promise<string[]> {
  const charges = await listCharges(database, bookingId);
  return charges.map((charge) => charge.userId);
}
