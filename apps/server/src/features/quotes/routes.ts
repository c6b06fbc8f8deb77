import { quoteTripEndpoint } from '@campus-ride/domain/bookings/endpoints';
import type { AppContext } from '../../context.ts';
import type { App } from '../../http/fastify-app.ts';
import { createCampusCache } from '../campuses/campus-cache.ts';
import { assertPinDistance } from './assert-pin-distance.ts';
import { quotePlannedTrip } from './quote-planned-trip.ts';

export function registerQuoteRoutes(app: App, context: AppContext): void {
  const campusCache = createCampusCache(context.database);

  app.route({
    ...quoteTripEndpoint,
    handler: async ({ user, body }) => {
      const campus = await campusCache.getCampus(body.campusId, user);
      const quote = await quotePlannedTrip(context, { campus, userId: user.id }, body);
      assertPinDistance(quote);
      return quote;
    },
  });
}
