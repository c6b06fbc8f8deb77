import { getCampusEndpoint, getCampusMapEndpoint, listCampusesEndpoint } from '@campus-ride/domain/campuses/endpoints';
import type { AppContext } from '../../context.ts';
import type { App } from '../../http/fastify-app.ts';
import { getCampus } from './get-campus.ts';
import { getCampusMap, listLiveCampuses } from './queries.ts';

export function registerCampusRoutes(app: App, { database }: AppContext): void {
  app.route({ ...listCampusesEndpoint, handler: () => listLiveCampuses(database) });
  app.route({ ...getCampusEndpoint, handler: ({ params }) => getCampus(database, params.id) });
  app.route({
    ...getCampusMapEndpoint,
    handler: async ({ params, query }, reply) => {
      const map = await getCampusMap(database, params.id, { hasBuildings: query.buildings === 'include' });
      if (map.version === query.version) reply.header('cache-control', 'private, max-age=31536000, immutable');
      return map;
    },
  });
}
