import { getCampusEndpoint, getCampusMapEndpoint, listCampusesEndpoint } from '@campus-ride/domain/campuses/endpoints';
import etag from '@fastify/etag';
import type { AppContext } from '../../context.ts';
import type { App } from '../../http/fastify-app.ts';
import { getCampus } from './get-campus.ts';
import { getCampusMap, listLiveCampuses } from './queries.ts';

export async function registerCampusRoutes(app: App, { database }: AppContext): Promise<void> {
  app.route({ ...listCampusesEndpoint, handler: () => listLiveCampuses(database) });
  app.route({
    ...getCampusMapEndpoint,
    handler: async ({ params, query }, reply) => {
      const map = await getCampusMap(database, params.id, { hasBuildings: query.buildings === 'include' });
      if (map.version === query.version) reply.header('cache-control', 'private, max-age=31536000, immutable');
      return map;
    },
  });

  // Every launch requests the campus, which is the largest response and rarely changes.
  await app.register(async (etagScope: App) => {
    await etagScope.register(etag, { weak: true });
    etagScope.route({
      ...getCampusEndpoint,
      handler: ({ params }, reply) => {
        reply.header('cache-control', 'private, max-age=0, must-revalidate');
        return getCampus(database, params.id);
      },
    });
  });
}
