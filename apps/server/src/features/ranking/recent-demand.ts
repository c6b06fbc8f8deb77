import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import type { Database } from '../../database/schema.ts';
import type { RoadPosition, Router } from '../routing/router.ts';

export const RECENT_PICKUP_COUNT = 300;
/** Shares are calculated over at least this many pickups, so that a short history has little effect. */
const MIN_PICKUP_COUNT = 60;
/** Each point needs a shortest-path tree, and on a large map the router's cache holds little more than this. */
const MAX_DEMAND_POINT_COUNT = 80;
/** The travel time that stands for a missing route. */
const NO_ROUTE_SECONDS = 3600;

/** The recent pickups at one position. */
export interface DemandPoint {
  position: RoadPosition;
  pickupShare: number;
}

export async function listRecentPickups(database: Database, campusId: string): Promise<Coordinates[]> {
  const bookings = await database
    .selectFrom('bookings')
    .select('pickup')
    .where('campusId', '=', campusId)
    .where('searchStartedAt', 'is not', null)
    .orderBy('searchStartedAt', 'desc')
    .limit(RECENT_PICKUP_COUNT)
    .execute();
  return bookings.map((booking) => booking.pickup);
}

/** Identifies a point to about a metre. A string key would cost more than the lookups that it saves. */
function calculatePointKey({ lat, lng }: Coordinates): number {
  return Math.round(lat * 1e5) * 1e8 + Math.round(lng * 1e5);
}

export function listDemandPoints(recentPickups: readonly Coordinates[], router: Router): DemandPoint[] {
  const pointByKey = new Map<number, DemandPoint>();
  for (const pickup of recentPickups) {
    const key = calculatePointKey(pickup);
    const point = pointByKey.get(key) ?? { position: router.snapToRoad(pickup), pickupShare: 0 };
    point.pickupShare += 1 / Math.max(recentPickups.length, MIN_PICKUP_COUNT);
    pointByKey.set(key, point);
  }
  return [...pointByKey.values()]
    .sort((first, second) => second.pickupShare - first.pickupShare)
    .slice(0, MAX_DEMAND_POINT_COUNT);
}

/** The returned function gives the mean travel time from a position to `recentPickups`, and caches its results. */
export function createDemandEstimator(
  recentPickups: readonly Coordinates[],
  router: Router,
): (position: RoadPosition) => number {
  const points = listDemandPoints(recentPickups, router);
  const secondsByKey = new Map<number, number>();

  function calculateMeanSeconds(from: RoadPosition): number {
    return points.reduce(
      (sum, { position, pickupShare }) =>
        sum + pickupShare * Math.min(router.getDurationSeconds(from, position), NO_ROUTE_SECONDS),
      0,
    );
  }

  return (position) => {
    const key = calculatePointKey(position);
    const seconds = secondsByKey.get(key) ?? calculateMeanSeconds(position);
    secondsByKey.set(key, seconds);
    return seconds;
  };
}
