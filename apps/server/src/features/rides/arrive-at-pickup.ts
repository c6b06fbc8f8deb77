import { ApiError } from '@campus-ride/domain/api/api-error';
import type { CoreContext } from '../../context.ts';
import { runInTransaction } from '../../database/run-in-transaction.ts';
import { updateBooking } from '../bookings/update-booking.ts';
import { markDriverChanged } from '../drivers/mark-driver-changed.ts';
import { lockAssignedBooking } from './lock-assigned-booking.ts';
import { notifyDriverArrived } from './notify-riders.ts';

export async function arriveAtPickup(context: CoreContext, driverId: string, bookingId: string): Promise<void> {
  await runInTransaction(context, async (transaction) => {
    const booking = await lockAssignedBooking(transaction, driverId, bookingId);
    if (booking.status === 'matched') {
      throw new ApiError('WAYPOINT_NOT_NEXT', `the pickup of booking ${bookingId} is not the next waypoint`);
    }
    // An arrival that the app stored without signal can be replayed after the booking has moved on.
    if (booking.status !== 'driverArriving' || booking.arrivedAt) return;

    await updateBooking(transaction, bookingId, { arrivedAt: transaction.now });
    await notifyDriverArrived(transaction, booking);
    await markDriverChanged(transaction, driverId);
  });
}
