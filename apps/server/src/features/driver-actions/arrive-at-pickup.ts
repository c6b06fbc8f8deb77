import type { CoreContext } from '../../context.ts';
import { runInTransaction } from '../../database/run-in-transaction.ts';
import { updateBooking } from '../booking-records/update-booking.ts';
import { markDriverChanged } from '../drivers/mark-driver-changed.ts';
import { notifyDriverArrived } from '../rides/notify-riders.ts';
import { assertNoEarlierWaypoint, lockAssignedBooking } from './lock-assigned-booking.ts';

export async function arriveAtPickup(context: CoreContext, driverId: string, bookingId: string): Promise<void> {
  await runInTransaction(context, async (transaction) => {
    const booking = await lockAssignedBooking(transaction, driverId, bookingId);
    assertNoEarlierWaypoint(booking);
    // An arrival that the app stored without signal can be replayed after the pickup or a cancellation.
    if (booking.status !== 'driverArriving' || booking.arrivedAt) return;

    await updateBooking(transaction, bookingId, { arrivedAt: transaction.now });
    await notifyDriverArrived(transaction, booking);
    await markDriverChanged(transaction, driverId);
  });
}
