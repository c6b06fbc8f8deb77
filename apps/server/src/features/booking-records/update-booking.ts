import { sql, type Updateable } from 'kysely';
import { z } from 'zod';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingRow, BookingsTable } from '../../database/tables/bookings.ts';
import { defineTopic } from '../../realtime/topic.ts';
import { publishResourceChange } from '../../realtime/user-messages.ts';

/** The event id is a booking id. */
export const bookingChangedTopic = defineTopic('bookingChanged', z.object({ version: z.int() }));

export type BookingChanges = Omit<Updateable<BookingsTable>, 'id' | 'version'>;

/** Raises the version and publishes the change. Only `transitionBooking` may pass `status`. */
export async function updateBooking(
  transaction: TransactionContext,
  bookingId: string,
  changes: BookingChanges,
): Promise<BookingRow> {
  const { payerIds, ...booking } = await transaction.database
    .updateTable('bookings')
    .set((builder) => ({ ...changes, version: builder('version', '+', 1) }))
    .where('id', '=', bookingId)
    .returningAll()
    .returning(sql<string[]>`array(select user_id from booking_charges where booking_id = bookings.id)`.as('payerIds'))
    .executeTakeFirstOrThrow();

  transaction.publishAfterCommit(bookingChangedTopic, bookingId, { version: booking.version });
  const record = { id: bookingId, version: booking.version };
  for (const payerId of payerIds) publishResourceChange(transaction, payerId, 'bookings', record);
  return booking;
}

/** Call after changing another table that the booking's view includes, such as its charges. */
export async function markBookingChanged(transaction: TransactionContext, bookingId: string): Promise<void> {
  await updateBooking(transaction, bookingId, {});
}
