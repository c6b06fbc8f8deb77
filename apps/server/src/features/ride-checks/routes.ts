import { answerRideCheckEndpoint } from '@campus-ride/domain/ride-checks/endpoints';
import type { AppContext } from '../../context.ts';
import { runInTransaction } from '../../database/run-in-transaction.ts';
import type { App } from '../../http/fastify-app.ts';
import { createBookingNotFoundError, getPayerBooking } from '../booking-records/queries.ts';
import { answerRideCheck } from './answer-ride-check.ts';

export function registerRideCheckRoutes(app: App, context: AppContext): void {
  app.route({
    ...answerRideCheckEndpoint,
    handler: async ({ user, params: { id: bookingId }, body: { rideCheckId } }) => {
      const { guestPhone } = await getPayerBooking(context.database, { bookingId, userId: user.id });
      // The booker of a guest's ride is not in the car, and cannot know the answer.
      if (guestPhone !== null) throw createBookingNotFoundError(bookingId);

      await runInTransaction(context, (transaction) => answerRideCheck(transaction, { bookingId, rideCheckId }));
      return {};
    },
  });
}
