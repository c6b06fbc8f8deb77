import { ApiError } from '@campus-ride/domain/api/api-error';
import type { Rating } from '@campus-ride/domain/bookings/rating';
import type { Booking } from '@campus-ride/domain/bookings/schemas';
import type { CoreContext } from '../../context.ts';
import { runInTransaction } from '../../database/run-in-transaction.ts';
import { lockCampusAndBooking } from '../booking-records/lock-booking.ts';
import type { BookingAccess } from '../booking-records/queries.ts';
import { markBookingChanged } from '../booking-records/update-booking.ts';
import { addDriverRating } from '../drivers/queries.ts';
import { getBookingView } from './booking-view.ts';

export function rateBooking(
  context: CoreContext,
  access: BookingAccess,
  { starCount, reason }: Rating,
): Promise<Booking> {
  return runInTransaction(context, async (transaction) => {
    const { database, now } = transaction;
    const { id: bookingId, status, driverId } = await lockCampusAndBooking(database, access.bookingId);
    const { starCount: previousStarCount } = await getBookingView(database, access);
    if (status !== 'completed' || driverId === null) {
      throw new ApiError('BOOKING_STATUS_CONFLICT', `booking ${bookingId} cannot be rated in status ${status}`);
    }

    await database
      .insertInto('bookingRatings')
      .values({ ...access, starCount, reason, createdAt: now })
      .onConflict((conflict) => conflict.columns(['bookingId', 'userId']).doUpdateSet({ starCount, reason }))
      .execute();
    await addDriverRating(database, driverId, { starCount, previousStarCount });
    await markBookingChanged(transaction, bookingId);
    return getBookingView(database, access);
  });
}
