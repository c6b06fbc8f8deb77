import { ApiError } from '@campus-ride/domain/api/api-error';
import { calculateNoShowAllowedAt } from '@campus-ride/domain/bookings/no-show';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import { cancelLockedBooking } from '../bookings/cancel-booking.ts';
import { checkRoutineNoShowsJob } from '../bookings/job-definitions.ts';
import { lockAssignedBooking } from './lock-assigned-booking.ts';

export async function reportNoShow(
  transaction: TransactionContext,
  driverId: string,
  bookingId: string,
): Promise<void> {
  const booking = await lockAssignedBooking(transaction, driverId, bookingId);
  const { arrivedAt, scheduledFor, routineId, riderId } = booking;
  if (booking.endedAt !== null) return;
  if (arrivedAt === null || transaction.now < calculateNoShowAllowedAt(arrivedAt, scheduledFor)) {
    throw new ApiError('NO_SHOW_TOO_EARLY', `the wait for the rider of booking ${booking.id} has not elapsed`);
  }

  await cancelLockedBooking(transaction, booking, { type: 'cancel', reason: 'noShow' });
  if (routineId !== null) await transaction.enqueueJob(checkRoutineNoShowsJob, { routineId, riderId });
}
