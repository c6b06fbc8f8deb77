import { idParamsSchema } from '@campus-ride/domain/api/endpoint';
import { getRideEndpoint } from '@campus-ride/domain/rides/endpoints';
import { rideQuerySchema, type EncodedRideServerMessage } from '@campus-ride/domain/rides/schemas';
import type { AppContext } from '../../context.ts';
import type { App } from '../../http/fastify-app.ts';
import type { SocketConnection } from '../../realtime/socket-connection.ts';
import { registerSocketRoute } from '../auth/register-socket-route.ts';
import { buildRideView, getRideViewSource, getViewerBookingId } from './ride-view.ts';
import { streamRide } from './stream-ride.ts';

export function registerRideRoutes(app: App, context: AppContext): void {
  app.route({
    ...getRideEndpoint,
    handler: async ({ user, params, query }) => {
      const viewer = { userId: user.id, rideId: params.id, bookingId: query.bookingId };
      const bookingId = await getViewerBookingId(context.database, viewer);
      return buildRideView(await getRideViewSource(context, params.id, bookingId), context.clock.now());
    },
  });

  registerSocketRoute(app, context, {
    url: '/ride/:id',
    paramsSchema: idParamsSchema.extend(rideQuerySchema.shape),
    handler: (connection: SocketConnection<EncodedRideServerMessage>, user, { id, bookingId }) =>
      streamRide(context, connection, { userId: user.id, rideId: id, bookingId }),
  });
}
