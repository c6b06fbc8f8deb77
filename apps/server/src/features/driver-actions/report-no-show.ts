import { ApiError } from '@campus-ride/domain/api/api-error';
import { isAccurateFix } from '@campus-ride/domain/drivers/is-accurate-fix';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import { updateBooking } from '../booking-records/update-booking.ts';
import { cancelLockedBooking } from '../bookings/cancel-booking.ts';
import { checkRoutineNoShowsJob } from '../bookings/job-definitions.ts';
import { listRidePositions } from '../rides/position-history.ts';
import { assertAtPickup } from './arrive-at-pickup.ts';
import { findCurrentPosition } from './locate-action.ts';
import { lockAssignedBooking } from './lock-assigned-booking.ts';

/** Throws unless the car was at the pickup at its last accurate fix, which can be the one of its arrival. */
async function assertLastSeenAtPickup(transaction: TransactionContext, booking: BookingRow): Promise<void> {
  const { id, rideId, arrivedAt, isArrivalVerified } = booking;
  const positions = rideId && arrivedAt ? await listRidePositions(transaction.database, rideId, arrivedAt) : [];
  const lastPosition = positions.findLast(isAccurateFix);

  if (lastPosition) return assertAtPickup(transaction, lastPosition, booking);
  if (!isArrivalVerified) throw new ApiError('POSITION_UNKNOWN', `no fix shows the car at the pickup of booking ${id}`);
}

/** Without a current fix, the wait is recorded as the driver's claim. */
async function verifyWait(transaction: TransactionContext, driverId: string, booking: BookingRow): Promise<void> {
  const position = await findCurrentPosition(transaction, driverId);
  if (position) return assertAtPickup(transaction, position, booking);

  await assertLastSeenAtPickup(transaction, booking);
  await updateBooking(transaction, booking.id, { isArrivalVerified: false });
}

export async function reportNoShow(
  transaction: TransactionContext,
  driverId: string,
  bookingId: string,
): Promise<void> {
  const booking = await lockAssignedBooking(transaction, driverId, bookingId);
  const { noShowAllowedAt, routineId, riderId } = booking;
  if (booking.endedAt !== null) return;
  if (noShowAllowedAt === null || transaction.now < noShowAllowedAt) {
    throw new ApiError('NO_SHOW_TOO_EARLY', `the wait for the rider of booking ${booking.id} has not elapsed`);
  }

  await verifyWait(transaction, driverId, booking);
  await cancelLockedBooking(transaction, booking, { type: 'cancel', reason: 'noShow' });
  if (routineId !== null) await transaction.enqueueJob(checkRoutineNoShowsJob, { routineId, riderId });
}
