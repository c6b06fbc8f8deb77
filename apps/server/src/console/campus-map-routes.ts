import { getStaffCampusEndpoint, getStaffCampusMapEndpoint } from '@campus-ride/domain/console/campus-map';
import type { AppContext } from '../context.ts';
import { getCampus } from '../features/campuses/get-campus.ts';
import { getCampusMap } from '../features/campuses/queries.ts';
import type { App } from '../http/fastify-app.ts';

export function registerCampusMapRoutes(app: App, { database }: AppContext): void {
  app.route({ ...getStaffCampusEndpoint, handler: ({ params }) => getCampus(database, params.campusId) });
  app.route({
    ...getStaffCampusMapEndpoint,
    handler: ({ params }) => getCampusMap(database, params.campusId, { hasBuildings: true }),
  });
}
