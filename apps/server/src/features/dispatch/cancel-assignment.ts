import { ApiError } from '@campus-ride/domain/api/api-error';
import type { CoreContext } from '../../context.ts';
import { runInTransaction } from '../../database/run-in-transaction.ts';
import { lockCampusAndBooking } from '../bookings/lock-booking.ts';
import { offerWaitingBookings } from './offer-bookings.ts';
import { rematchBookings } from './rematch-bookings.ts';

export async function cancelAssignment(context: CoreContext, driverId: string, bookingId: string): Promise<void> {
  const acceptedOffer = await context.database
    .selectFrom('offers')
    .select('id')
    .where('bookingId', '=', bookingId)
    .where('driverId', '=', driverId)
    .where('status', '=', 'accepted')
    .executeTakeFirst();
  if (!acceptedOffer) throw new ApiError('NOT_FOUND', `driver ${driverId} has not accepted booking ${bookingId}`);

  await runInTransaction(context, async (transaction) => {
    const booking = await lockCampusAndBooking(transaction.database, bookingId);
    const isAlreadyReleased = booking.driverId !== driverId || booking.status === 'cancelled';
    if (isAlreadyReleased) return;

    await rematchBookings(transaction, driverId, [bookingId]);
    await offerWaitingBookings(transaction, booking.campusId);
  });
}
