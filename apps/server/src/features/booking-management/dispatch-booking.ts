import { ApiError } from '@campus-ride/domain/api/api-error';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import { lockBookingInScope } from '../booking-records/lock-booking.ts';
import { updateBooking } from '../booking-records/update-booking.ts';
import { boardRider } from '../driver-actions/pick-up-rider.ts';
import { offerWaitingBookings } from '../offers/offer-bookings.ts';
import { offerToDriver } from '../offers/offer-to-driver.ts';
import { findOpenOffer } from '../offers/offers.ts';
import { replaceDriver } from '../offers/rematch-bookings.ts';
import { recordBookingAction, type BookingActionRequest } from './record-booking-action.ts';

interface DriverActionRequest extends BookingActionRequest {
  driverId: string;
}

/** Takes the booking from `driverId` and searches again. Changes nothing if that driver no longer has it. */
export async function rematchBooking(transaction: TransactionContext, request: DriverActionRequest): Promise<void> {
  const booking = await lockBookingInScope(transaction.database, request.bookingId, request.actor);
  if (booking.driverId !== request.driverId) return;

  await replaceDriver(transaction, request.driverId, booking, 'operatorRematch');
  await offerWaitingBookings(transaction, booking.campusId);
  await recordBookingAction(transaction, request, booking, { action: 'booking.rematch' });
}

/** Changes nothing if `driverId` already has the booking or its offer. */
export async function offerBookingToDriver(
  transaction: TransactionContext,
  request: DriverActionRequest,
): Promise<void> {
  const booking = await lockBookingInScope(transaction.database, request.bookingId, request.actor);
  if (booking.driverId === request.driverId && booking.endedAt === null) return;
  const openOffer = await findOpenOffer(transaction.database, 'bookingId', booking.id);
  if (openOffer?.driverId === request.driverId) return;

  await offerToDriver(transaction, request);
  await recordBookingAction(transaction, request, booking, { action: 'booking.offer' });
}

/** Starts the trip of a rider who cannot show their pickup code. Changes nothing if it has already started. */
export async function startTrip(transaction: TransactionContext, request: BookingActionRequest): Promise<void> {
  const booking = await lockBookingInScope(transaction.database, request.bookingId, request.actor);
  if (booking.status === 'onTrip') return;
  if (booking.endedAt) throw new ApiError('BOOKING_STATUS_CONFLICT', `booking ${booking.id} is ${booking.status}`);
  if (!booking.driverId || !booking.arrivedAt) {
    throw new ApiError('DRIVER_NOT_ARRIVED', `no driver has arrived at the pickup of booking ${booking.id}`);
  }

  const markedBooking = await updateBooking(transaction, booking.id, { isStartedByStaff: true });
  await boardRider(transaction, booking.driverId, markedBooking);
  await recordBookingAction(transaction, request, booking, { action: 'booking.start' });
}
