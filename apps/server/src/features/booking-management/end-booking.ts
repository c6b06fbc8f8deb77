import type { TransactionContext } from '../../database/run-in-transaction.ts';
import { lockBookingInScope } from '../booking-records/lock-booking.ts';
import { cancelLockedBooking } from '../bookings/cancel-booking.ts';
import { completeLockedBooking } from '../bookings/complete-booking.ts';
import { notifyDriverOfRemoval } from '../rides/booking-removals.ts';
import { recordBookingAction, type BookingActionRequest } from './record-booking-action.ts';

/** Completes a booking in `onTrip` and charges its fare. A repeat changes nothing. */
export async function completeTrip(transaction: TransactionContext, request: BookingActionRequest): Promise<void> {
  const booking = await lockBookingInScope(transaction.database, request.bookingId, request.actor);
  if (booking.status === 'completed') return;

  await completeLockedBooking(transaction, booking);
  if (booking.driverId) await notifyDriverOfRemoval(transaction, booking.driverId, booking, 'tripCompleted');
  await recordBookingAction(transaction, request, booking, { action: 'booking.complete' });
}

/** Cancels an open booking at no charge, even with its rider aboard. A repeat changes nothing. */
export async function cancelAnyBooking(transaction: TransactionContext, request: BookingActionRequest): Promise<void> {
  const booking = await lockBookingInScope(transaction.database, request.bookingId, request.actor);
  if (booking.status === 'cancelled') return;

  const type = booking.status === 'onTrip' ? 'abort' : 'cancel';
  await cancelLockedBooking(transaction, booking, { type, reason: 'operator' });
  await recordBookingAction(transaction, request, booking, { action: 'booking.cancel' });
}
