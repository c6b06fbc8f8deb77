import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { LRUCache } from 'lru-cache';
import { addUnmappedLegs } from './add-unmapped-legs.ts';
import type { CampusRoads } from './campus-roads.ts';
import { closeRoads } from './close-roads.ts';
import { createRouter } from './create-router.ts';
import type { Router } from './router.ts';

/** A car can still serve a location from this far away, such as from the barrier at the end of a closed stretch. */
const MAX_DISPLACEMENT_METERS = 50;
// Each router has its own cache of shortest-path trees.
const MAX_CLOSURE_ROUTER_COUNT = 4;

/** Returns the router for the closures in force at `time`. Null ignores all closures. */
export type RouterSelector = (time: Date | null) => Router;

function createClosureRouter(roads: CampusRoads, baseRouter: Router, closedPaths: Coordinates[][]): Router {
  const router = createRouter(closeRoads(roads.network, closedPaths, roads.stops));
  return {
    ...addUnmappedLegs(router, roads),
    isCutOff: (point) => router.snapToRoad(baseRouter.snapToRoad(point)).snapDistanceMeters > MAX_DISPLACEMENT_METERS,
  };
}

export function createRouterSelector(roads: CampusRoads): RouterSelector {
  const baseRouter = createRouter(roads.network);
  const openRouter = addUnmappedLegs(baseRouter, roads);
  const closureRouterCache = new LRUCache<string, Router>({ max: MAX_CLOSURE_ROUTER_COUNT });

  return (time) => {
    const closures = roads.closures.filter(({ startsAt, endsAt }) => time && startsAt <= time && time < endsAt);
    if (closures.length === 0) return openRouter;

    const cacheKey = closures.map((closure) => roads.closures.indexOf(closure)).join();
    const closedPaths = closures.map((closure) => closure.path);
    const router = closureRouterCache.get(cacheKey) ?? createClosureRouter(roads, baseRouter, closedPaths);
    closureRouterCache.set(cacheKey, router);
    return router;
  };
}
