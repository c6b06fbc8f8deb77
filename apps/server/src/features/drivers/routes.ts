import { listNearbyCarsEndpoint, reportPositionEndpoint } from '@campus-ride/domain/drivers/endpoints';
import type { AppContext } from '../../context.ts';
import type { App } from '../../http/fastify-app.ts';
import { createCampusCache } from '../campuses/campus-cache.ts';
import { listNearbyCars } from './list-nearby-cars.ts';
import { createPositionBatcher } from './position-batcher.ts';

export function registerDriverRoutes(app: App, context: AppContext): void {
  const reportPosition = createPositionBatcher(context);
  const campusCache = createCampusCache(context.database);

  app.route({
    ...reportPositionEndpoint,
    handler: ({ user, body }) => reportPosition({ driverId: user.id, sessionId: user.sessionId, fixes: body.fixes }),
  });
  app.route({
    ...listNearbyCarsEndpoint,
    handler: async ({ user, params, query }) => {
      const campus = await campusCache.getCampus(params.id, user);
      return { cars: await listNearbyCars(context, campus, query.stopId) };
    },
  });
}
