import {
  deleteSavedTripEndpoint,
  listSavedTripsEndpoint,
  saveTripEndpoint,
} from '@campus-ride/domain/saved-trips/endpoints';
import type { AppContext } from '../../context.ts';
import type { App } from '../../http/fastify-app.ts';
import { deleteSavedTrip, listSavedTrips } from './queries.ts';
import { saveTrip } from './save-trip.ts';

export function registerSavedTripRoutes(app: App, context: AppContext): void {
  app.route({
    ...listSavedTripsEndpoint,
    handler: ({ user, query }) => listSavedTrips(context, user.id, query.campusId),
  });
  app.route({ ...saveTripEndpoint, handler: ({ user, body }) => saveTrip(context, user.id, body) });
  app.route({
    ...deleteSavedTripEndpoint,
    handler: async ({ user, params }) => {
      await deleteSavedTrip(context.database, user.id, params.id);
      return {};
    },
  });
}
