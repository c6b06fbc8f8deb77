import { ApiError } from '@campus-ride/domain/api/api-error';
import { calculateNoShowAllowedAt } from '@campus-ride/domain/bookings/no-show';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import { lockCampusAndBooking } from '../bookings/lock-booking.ts';
import { endDriverDuty } from '../dispatch/driver-duty.ts';
import { lockAssignedBooking } from '../rides/lock-assigned-booking.ts';
import { cancelLockedBooking } from './cancel-booking.ts';
import { completeLockedBooking } from './complete-booking.ts';
import { checkRoutineNoShowsJob } from './job-definitions.ts';
import { recordCashPayment } from './record-cash-payment.ts';

// An action can be a late replay from the driver's offline queue, so each does nothing once its effect is obsolete.

export async function dropOffRider(
  transaction: TransactionContext,
  driverId: string,
  bookingId: string,
  cashChargeIds?: string[],
): Promise<void> {
  const booking = await lockAssignedBooking(transaction, driverId, bookingId);
  if (booking.endedAt === null) await completeLockedBooking(transaction, booking, cashChargeIds);
}

export async function confirmCashReceived(
  transaction: TransactionContext,
  driverId: string,
  bookingId: string,
  cashChargeIds: string[],
): Promise<void> {
  await recordCashPayment(transaction, await lockAssignedBooking(transaction, driverId, bookingId), cashChargeIds);
}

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

async function wasRematchedFrom(
  { database }: TransactionContext,
  driverId: string,
  bookingId: string,
): Promise<boolean> {
  const booking = await lockCampusAndBooking(database, bookingId);
  if (booking.driverId === driverId) return false;

  const driverEvent = await database
    .selectFrom('bookingEvents')
    .select('id')
    .where((builder) => builder.and({ bookingId, driverId }))
    .executeTakeFirst();
  return driverEvent !== undefined;
}

export async function reportBreakdown(
  transaction: TransactionContext,
  driverId: string,
  bookingId: string,
): Promise<void> {
  if (await wasRematchedFrom(transaction, driverId, bookingId)) return;

  const { rideId, endedAt } = await lockAssignedBooking(transaction, driverId, bookingId);
  if (endedAt !== null) return;

  // Going off duty comes first, so that the emptied car is offered no booking.
  await endDriverDuty(transaction, driverId);
  const bookingsAboard = await transaction.database
    .selectFrom('bookings')
    .selectAll()
    .where('rideId', '=', rideId)
    .where('status', '=', 'onTrip')
    .forNoKeyUpdate()
    .execute();
  for (const booking of bookingsAboard) {
    await cancelLockedBooking(transaction, booking, { type: 'abort', reason: 'breakdown' });
  }
}
