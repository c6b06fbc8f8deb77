import type { BookingEventType } from '@campus-ride/domain/bookings/booking-machine';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';

/** `booking` is the row after the event. */
export async function appendBookingEvent(
  transaction: TransactionContext,
  booking: BookingRow,
  type: BookingEventType | 'create',
): Promise<void> {
  await transaction.database
    .insertInto('bookingEvents')
    .values({
      bookingId: booking.id,
      type,
      status: booking.status,
      driverId: booking.driverId,
      createdAt: transaction.now,
    })
    .execute();
}
