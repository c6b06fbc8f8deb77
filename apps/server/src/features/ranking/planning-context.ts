import type { Database } from '../../database/schema.ts';
import { createCampusNotFoundError } from '../campuses/queries.ts';
import type { CampusVersion, RouterProvider } from '../routing/router.ts';
import type { RankingContext } from './rank-assignments.ts';
import { createDemandEstimator, listRecentPickups } from './recent-demand.ts';

export interface PlanningContext extends RankingContext {
  campus: CampusVersion;
  now: Date;
}

/** `TransactionContext` satisfies this. */
export interface PlanningSource {
  database: Database;
  routerProvider: RouterProvider;
  now: Date;
}

/** `routingTime` selects the road closures. */
export async function getPlanningContext(
  { database, routerProvider, now }: PlanningSource,
  campusId: string,
  routingTime: Date = now,
): Promise<PlanningContext> {
  const { maxDetourSeconds, ...campus } = await database
    .selectFrom('campuses')
    .select(['id', 'version', 'maxDetourSeconds'])
    .where('id', '=', campusId)
    .executeTakeFirstOrThrow(() => createCampusNotFoundError(campusId));
  const router = await routerProvider.getRouter(campus, routingTime);
  const getSecondsToDemand = createDemandEstimator(await listRecentPickups(database, campusId), router);
  return { campus, router, now, maxDetourSeconds, getSecondsToDemand };
}
