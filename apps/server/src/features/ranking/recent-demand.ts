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

export function listDemandPoints(recentPickups: readonly Coordinates[], router: Router): DemandPoint[] {
  const pointByCoordinates = new Map<string, DemandPoint>();
  for (const pickup of recentPickups) {
    const coordinates = `${pickup.lat},${pickup.lng}`;
    const point = pointByCoordinates.get(coordinates) ?? { position: router.snapToRoad(pickup), pickupShare: 0 };
    point.pickupShare += 1 / Math.max(recentPickups.length, MIN_PICKUP_COUNT);
    pointByCoordinates.set(coordinates, point);
  }
  return [...pointByCoordinates.values()]
    .sort((first, second) => second.pickupShare - first.pickupShare)
    .slice(0, MAX_DEMAND_POINT_COUNT);
}

/** The returned function gives the mean travel time from a position to `recentPickups`, and caches its results. */
export function createDemandEstimator(
  recentPickups: readonly Coordinates[],
  router: Router,
): (position: RoadPosition) => number {
  const points = listDemandPoints(recentPickups, router);
  const secondsByPosition = new Map<RoadPosition, number>();

  function calculateMeanSeconds(from: RoadPosition): number {
    return points.reduce(
      (sum, { position, pickupShare }) =>
        sum + pickupShare * Math.min(router.getDurationSeconds(from, position), NO_ROUTE_SECONDS),
      0,
    );
  }

  return (position) => {
    const seconds = secondsByPosition.get(position) ?? calculateMeanSeconds(position);
    secondsByPosition.set(position, seconds);
    return seconds;
  };
}
