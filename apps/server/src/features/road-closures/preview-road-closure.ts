import type { Campus, FareBand, Stop } from '@campus-ride/domain/campuses/schemas';
import { selectTariff } from '@campus-ride/domain/fares/select-tariff';
import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import { getCampus } from '../campuses/get-campus.ts';
import { listClosedRoadNames } from '../routing/close-roads.ts';
import { createRouterSelector } from '../routing/router-selector.ts';
import type { Router } from '../routing/router.ts';
import { planRoadClosure, type NewRoadClosure, type RoadClosurePlan } from './plan-road-closure.ts';

interface RoadClosurePreview {
  path: Coordinates[];
  lengthMeters: number;
  roadNames: string[];
  /** The ordered pairs of stops that stay connected but get another fare band. */
  changedBandTripCount: number;
  cutOffStops: Stop[];
  /** The bookings that `createRoadClosure` would cancel. */
  bookings: BookingRow[];
}

/** The routers of one time, without and with the new closure. */
type RouterPair = Record<'before' | 'after', Router>;

function findBand(campus: Campus, router: Router, pickup: Stop, dropOff: Stop): FareBand | null {
  const route = router.route(pickup, dropOff);
  return route && selectTariff(campus, route.distanceMeters).band;
}

function listChangedTripKeys(campus: Campus, { before, after }: RouterPair): string[] {
  const openStops = campus.stops.filter((stop) => !after.isCutOff(stop));
  return openStops.flatMap((dropOff) =>
    openStops
      .filter((pickup) => findBand(campus, before, pickup, dropOff) !== findBand(campus, after, pickup, dropOff))
      .map((pickup) => `${pickup.id}:${dropOff.id}`),
  );
}

/** Other closures change the new one's effect, so there is a pair for each set of closures in its period. */
function listRouterPairs({ roads, selectRouter }: RoadClosurePlan, closure: NewRoadClosure, now: Date): RouterPair[] {
  const startTime = closure.startsAt > now ? closure.startsAt : now;
  const changeTimes = roads.closures
    .flatMap(({ startsAt, endsAt }) => [startsAt, endsAt])
    .filter((time) => time > startTime && time < closure.endsAt);
  const selectCurrentRouter = createRouterSelector(roads);
  return [startTime, ...changeTimes].map((time) => ({ before: selectCurrentRouter(time), after: selectRouter(time) }));
}

export async function previewRoadClosure(
  transaction: TransactionContext,
  closure: NewRoadClosure,
): Promise<RoadClosurePreview> {
  const campus = await getCampus(transaction.database, closure.campusId);
  const plan = await planRoadClosure(transaction, closure);
  const routerPairs = listRouterPairs(plan, closure, transaction.now);

  return {
    path: plan.stretch.geometry,
    lengthMeters: plan.stretch.distanceMeters,
    roadNames: listClosedRoadNames(plan.roads.network, plan.stretch.geometry),
    changedBandTripCount: new Set(routerPairs.flatMap((pair) => listChangedTripKeys(campus, pair))).size,
    cutOffStops: campus.stops.filter((stop) =>
      routerPairs.some(({ before, after }) => after.isCutOff(stop) && !before.isCutOff(stop)),
    ),
    bookings: plan.bookings,
  };
}
