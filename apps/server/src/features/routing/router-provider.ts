import type { Database } from '../../database/schema.ts';
import { createRouter } from './create-router.ts';
import type { Router, RouterProvider } from './router.ts';

/** Holds one router for each campus, and replaces it when an import has raised the campus's version. */
export function createRouterProvider(): RouterProvider {
  const entryByCampusId = new Map<string, { version: number; router: Router }>();

  function findCachedRouter(campus: { id: string; version: number }): Router | null {
    const entry = entryByCampusId.get(campus.id);
    return entry && entry.version >= campus.version ? entry.router : null;
  }

  // Callers do not share one pending query: transactions that waited for it could hold every pooled connection.
  async function loadRouter(database: Database, campusId: string): Promise<Router> {
    const { version, network } = await database
      .selectFrom('roadNetworks')
      .innerJoin('campuses', 'campuses.id', 'roadNetworks.campusId')
      .select(['campuses.version', 'roadNetworks.network'])
      .where('campusId', '=', campusId)
      .executeTakeFirstOrThrow();

    const concurrentlyLoadedRouter = findCachedRouter({ id: campusId, version });
    if (concurrentlyLoadedRouter) return concurrentlyLoadedRouter;

    const router = createRouter(network);
    entryByCampusId.set(campusId, { version, router });
    return router;
  }

  return { getRouter: async (database, campus) => findCachedRouter(campus) ?? loadRouter(database, campus.id) };
}
