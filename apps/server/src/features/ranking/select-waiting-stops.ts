import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import type { RoadPosition, Router } from '../routing/router.ts';
import { listDemandPoints, type DemandPoint } from './recent-demand.ts';

// The weights are tuned on the scenario of `npm run bench -- dispatch`.
/** For a pickup's nearest car, its second nearest, and so on. Earlier requests often take the nearest cars. */
const CAR_RANK_WEIGHTS = [0.7, 0.21, 0.07, 0.02];
/** The cost of one second of driving to a stop, in seconds of mean pickup time. */
const RELOCATION_WEIGHT = 0.006;

/** The travel time that stands for a missing car. */
const NO_CAR_SECONDS = 2000;
/** A car that is nearer than this to its stop is already there. */
const MIN_RELOCATION_SECONDS = 5;
const SWAP_PASS_COUNT = 2;

export interface WaitingStop {
  id: string;
  position: RoadPosition;
}

interface IdleCar {
  driverId: string;
  position: RoadPosition;
}

interface WaitingStopInput {
  idleCars: readonly IdleCar[];
  /** Never empty. */
  stops: readonly WaitingStop[];
  recentPickups: readonly Coordinates[];
}

interface Relocation {
  car: IdleCar;
  stop: WaitingStop;
}

interface CoveredPoint extends DemandPoint {
  /** The travel time of each idle car, in ascending order. */
  carSeconds: number[];
}

function listCoveredPoints({ idleCars, recentPickups }: WaitingStopInput, router: Router): CoveredPoint[] {
  return listDemandPoints(recentPickups, router).map((point) => ({
    ...point,
    carSeconds: idleCars
      .map((car) => router.getDurationSeconds(car.position, point.position))
      .sort((first, second) => first - second),
  }));
}

function removeCar({ carSeconds }: CoveredPoint, seconds: number): void {
  carSeconds.splice(carSeconds.indexOf(seconds), 1);
}

function addCar({ carSeconds }: CoveredPoint, seconds: number): void {
  carSeconds.splice(carSeconds.findLastIndex((otherSeconds) => otherSeconds <= seconds) + 1, 0, seconds);
}

/** The part of the mean pickup time that is due to `point`, with one more car at `addedCarSeconds` from it. */
function calculatePickupSeconds(point: CoveredPoint, addedCarSeconds: number): number {
  let expectedSeconds = 0;
  let nearerCarSeconds = 0;
  for (let rank = 0; rank < CAR_RANK_WEIGHTS.length; rank += 1) {
    const otherCarSeconds = point.carSeconds[rank] ?? NO_CAR_SECONDS;
    // The added car takes this rank if its time is between those of the other two.
    const rankSeconds = Math.min(Math.max(addedCarSeconds, nearerCarSeconds), otherCarSeconds, NO_CAR_SECONDS);
    expectedSeconds += (CAR_RANK_WEIGHTS[rank] ?? 0) * rankSeconds;
    nearerCarSeconds = otherCarSeconds;
  }
  return point.pickupShare * expectedSeconds;
}

/** Gives each car in turn the stop with the least sum of mean pickup time and relocation cost. */
function assignStops(input: WaitingStopInput, router: Router): Relocation[] {
  const points = listCoveredPoints(input, router);
  const candidates = input.stops.map((stop) => ({
    stop,
    legs: points.map((point) => ({ point, seconds: router.getDurationSeconds(stop.position, point.position) })),
  }));

  return input.idleCars.map((car) => {
    for (const point of points) removeCar(point, router.getDurationSeconds(car.position, point.position));

    const costs = candidates.map(({ stop, legs }) => {
      const pickupSeconds = legs.reduce((sum, { point, seconds }) => sum + calculatePickupSeconds(point, seconds), 0);
      const relocationSeconds = router.getDurationSeconds(car.position, stop.position);
      return { stop, seconds: pickupSeconds + RELOCATION_WEIGHT * relocationSeconds };
    });
    const { stop } = costs.reduce((best, cost) => (cost.seconds < best.seconds ? cost : best));

    for (const point of points) addCar(point, router.getDurationSeconds(stop.position, point.position));
    return { car, stop };
  });
}

/** Several short drives fill the same stops sooner than one long drive, so swaps minimise the squared durations. */
function swapStops(relocations: Relocation[], router: Router): void {
  const calculateCost = (car: IdleCar, stop: WaitingStop): number =>
    router.getDurationSeconds(car.position, stop.position) ** 2;

  for (const [index, first] of relocations.entries()) {
    for (const second of relocations.slice(index + 1)) {
      const currentCost = calculateCost(first.car, first.stop) + calculateCost(second.car, second.stop);
      const swappedCost = calculateCost(first.car, second.stop) + calculateCost(second.car, first.stop);
      if (swappedCost < currentCost) [first.stop, second.stop] = [second.stop, first.stop];
    }
  }
}

/** Spreads the idle cars over the recent pickups. Returns the stop by driver id, omitting cars that are at theirs. */
export function selectWaitingStops(input: WaitingStopInput, router: Router): Map<string, WaitingStop> {
  if (input.recentPickups.length === 0) return new Map();

  const relocations = assignStops(input, router);
  for (let passIndex = 0; passIndex < SWAP_PASS_COUNT; passIndex += 1) swapStops(relocations, router);

  return new Map(
    relocations
      .filter(({ car, stop }) => router.getDurationSeconds(car.position, stop.position) >= MIN_RELOCATION_SECONDS)
      .map(({ car, stop }) => [car.driverId, stop]),
  );
}
