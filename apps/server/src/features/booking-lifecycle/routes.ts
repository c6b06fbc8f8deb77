import { cancelBookingEndpoint, createBookingEndpoint } from '@campus-ride/domain/bookings/endpoints';
import type { AppContext } from '../../context.ts';
import type { App } from '../../http/fastify-app.ts';
import { cancelBooking } from './cancel-booking.ts';
import { createBooking } from './create-booking.ts';
import { registerDriverActionRoutes } from './driver-routes.ts';
import { registerGroupActionRoutes } from './group-routes.ts';

export function registerBookingLifecycleRoutes(app: App, context: AppContext): void {
  app.route({ ...createBookingEndpoint, handler: ({ user, body }) => createBooking(context, user.id, body) });
  app.route({
    ...cancelBookingEndpoint,
    handler: ({ user, params }) => cancelBooking(context, { bookingId: params.id, userId: user.id }),
  });
  registerDriverActionRoutes(app, context);
  registerGroupActionRoutes(app, context);
}
