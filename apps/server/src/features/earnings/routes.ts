import { getEarningsEndpoint, listEarningsTripsEndpoint } from '@campus-ride/domain/earnings/endpoints';
import type { AppContext } from '../../context.ts';
import type { App } from '../../http/fastify-app.ts';
import { getEarnings, listEarningsTrips } from './queries.ts';

export function registerEarningsRoutes(app: App, { database, clock }: AppContext): void {
  app.route({
    ...getEarningsEndpoint,
    handler: ({ user, query }) => getEarnings(database, user.id, query.weeksAgo, clock.now()),
  });
  app.route({
    ...listEarningsTripsEndpoint,
    handler: ({ user, query }) => listEarningsTrips(database, user.id, query, clock.now()),
  });
}
