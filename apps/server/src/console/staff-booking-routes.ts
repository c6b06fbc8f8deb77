import {
  createStaffBookingEndpoint,
  lookUpPassengerEndpoint,
  quoteStaffTripEndpoint,
} from '@campus-ride/domain/console/staff-bookings';
import type { AppContext } from '../context.ts';
import { runInTransaction } from '../database/run-in-transaction.ts';
import { createStaffBooking } from '../features/staff-bookings/create-staff-booking.ts';
import { findAccountName } from '../features/staff-bookings/lock-passenger.ts';
import { quoteStaffTrip } from '../features/staff-bookings/quote-staff-trip.ts';
import type { App } from '../http/fastify-app.ts';

export function registerStaffBookingRoutes(app: App, context: AppContext): void {
  app.route({
    ...lookUpPassengerEndpoint,
    handler: async ({ params, body }) => ({
      accountName: await findAccountName(context.database, params.campusId, body.phone),
    }),
  });
  app.route({
    ...quoteStaffTripEndpoint,
    handler: async ({ params, body }) => {
      const { trip, ...fares } = await quoteStaffTrip({ ...context, now: context.clock.now() }, params.campusId, body);
      return { ...fares, routePolyline: trip.routePolyline };
    },
  });
  app.route({
    ...createStaffBookingEndpoint,
    handler: ({ staff: actor, params, body }) =>
      runInTransaction(context, (transaction) => createStaffBooking(transaction, { ...body, ...params, actor })),
  });
}
