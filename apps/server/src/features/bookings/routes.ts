import { idParamsSchema } from '@campus-ride/domain/api/endpoint';
import {
  cancelBookingEndpoint,
  createBookingEndpoint,
  getBookingDriverPhotoEndpoint,
  getBookingEndpoint,
  listPastBookingsEndpoint,
  listRecentBookingsEndpoint,
  listUpcomingBookingsEndpoint,
  rateBookingEndpoint,
} from '@campus-ride/domain/bookings/endpoints';
import type { BookingServerMessage } from '@campus-ride/domain/bookings/socket-messages';
import type { AppContext } from '../../context.ts';
import type { App } from '../../http/fastify-app.ts';
import { SocketConnection } from '../../realtime/socket-connection.ts';
import { registerSocketRoute } from '../auth/register-socket-route.ts';
import { getPayerBooking } from '../booking-records/queries.ts';
import { formatPhotoDataUrl } from '../drivers/driver-photos.ts';
import { findBookingDriverPhoto } from '../rides/find-booking-car.ts';
import { getBookingView } from './booking-view.ts';
import { cancelBooking } from './cancel-booking.ts';
import { createBooking } from './create-booking.ts';
import { listPastBookings, listRecentBookings, listUpcomingBookings } from './list-bookings.ts';
import { rateBooking } from './rate-booking.ts';
import { streamBooking } from './stream-booking.ts';

export function registerBookingRoutes(app: App, context: AppContext): void {
  const { database } = context;

  app.route({ ...createBookingEndpoint, handler: ({ user, body }) => createBooking(context, user.id, body) });
  app.route({
    ...cancelBookingEndpoint,
    handler: ({ user, params }) => cancelBooking(context, { bookingId: params.id, userId: user.id }),
  });
  app.route({
    ...listUpcomingBookingsEndpoint,
    handler: ({ user, query }) => listUpcomingBookings(database, user.id, query),
  });
  app.route({ ...listPastBookingsEndpoint, handler: ({ user, query }) => listPastBookings(database, user.id, query) });
  app.route({
    ...listRecentBookingsEndpoint,
    handler: ({ user }) => listRecentBookings(database, user.id, context.clock.now()),
  });
  app.route({
    ...getBookingEndpoint,
    handler: ({ user, params }) => getBookingView(database, { bookingId: params.id, userId: user.id }),
  });
  app.route({
    ...rateBookingEndpoint,
    handler: ({ user, params, body }) => rateBooking(context, { bookingId: params.id, userId: user.id }, body),
  });
  app.route({
    ...getBookingDriverPhotoEndpoint,
    handler: async ({ user, params, query }) => {
      const booking = await getPayerBooking(context.database, { bookingId: params.id, userId: user.id });
      const photo = await findBookingDriverPhoto(context.database, booking);
      return { dataUrl: photo?.id === query.photoId ? formatPhotoDataUrl(photo.content) : null };
    },
  });
  registerSocketRoute(app, context, {
    url: '/booking/:id',
    paramsSchema: idParamsSchema,
    handler: (connection: SocketConnection<BookingServerMessage>, user, params) =>
      streamBooking(database, connection, { bookingId: params.id, userId: user.id }),
  });
}
