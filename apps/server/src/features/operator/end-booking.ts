import type { CoreContext } from '../../context.ts';
import { runInTransaction, type TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import { lockCampusAndBooking } from '../booking-records/lock-booking.ts';
import { cancelLockedBooking } from '../bookings/cancel-booking.ts';
import { completeLockedBooking } from '../bookings/complete-booking.ts';
import { notifyDriverOfRemoval } from '../rides/booking-removals.ts';

async function completeTrip(transaction: TransactionContext, lockedBooking: BookingRow): Promise<void> {
  const { driverId } = lockedBooking;
  await completeLockedBooking(transaction, lockedBooking);
  if (driverId) await notifyDriverOfRemoval(transaction, driverId, lockedBooking, 'tripCompleted');
}

/** The operator's way to end an open booking. Only a booking in `onTrip` can end as `completed`. */
export function endBooking(context: CoreContext, bookingId: string, status: 'completed' | 'cancelled'): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const booking = await lockCampusAndBooking(transaction.database, bookingId);
    if (status === 'completed') return completeTrip(transaction, booking);

    const type = booking.status === 'onTrip' ? 'abort' : 'cancel';
    return cancelLockedBooking(transaction, booking, { type, reason: 'operator' });
  });
}
