import type { RoadPosition, Router } from '../routing/router.ts';

export const RECENT_PICKUP_COUNT = 60;

// Both weights are tuned with `npm run bench -- dispatch`.
const RELOCATION_WEIGHT = 0.5;
/** The nearest car is often taken by an earlier request, so the second nearest counts too. */
const SECOND_CAR_WEIGHT = 0.4;
/** The travel time that stands for a missing car. */
const NO_CAR_SECONDS = 2000;

export interface WaitingStop {
  id: string;
  position: RoadPosition;
}

interface WaitingStopInput {
  idleCars: readonly { driverId: string; position: RoadPosition }[];
  stops: readonly WaitingStop[];
  recentPickups: readonly RoadPosition[];
}

/** The travel times of the two cars nearest to one pickup. */
interface Coverage {
  nearestSeconds: number;
  secondNearestSeconds: number;
}

function addCar({ nearestSeconds, secondNearestSeconds }: Coverage, seconds = Infinity): Coverage {
  return {
    nearestSeconds: Math.min(nearestSeconds, seconds),
    secondNearestSeconds: Math.min(secondNearestSeconds, Math.max(nearestSeconds, seconds)),
  };
}

/** The expected travel time to all pickups when a car with `pickupSeconds` joins `coverages`. */
function sumExpectedSeconds(coverages: Coverage[], pickupSeconds: number[]): number {
  return coverages.reduce((sum, coverage, index) => {
    const { nearestSeconds, secondNearestSeconds } = addCar(coverage, pickupSeconds[index]);
    return sum + (1 - SECOND_CAR_WEIGHT) * nearestSeconds + SECOND_CAR_WEIGHT * secondNearestSeconds;
  }, 0);
}

/**
 * Sends each idle car in turn to the stop that most reduces the fleet's expected travel time to the recent pickups,
 * less the cost of driving there. Returns the stop by driver id, omitting cars that should stay where they are.
 */
export function selectWaitingStops(input: WaitingStopInput, router: Router): Map<string, WaitingStop> {
  const listPickupSeconds = (origin: RoadPosition): number[] =>
    input.recentPickups.map((pickup) => router.getDurationSeconds(origin, pickup));
  const candidates = input.stops.map((stop) => ({ stop, pickupSeconds: listPickupSeconds(stop.position) }));
  const cars = input.idleCars.map((car) => ({ ...car, pickupSeconds: listPickupSeconds(car.position) }));
  const emptyCoverage: Coverage = { nearestSeconds: NO_CAR_SECONDS, secondNearestSeconds: NO_CAR_SECONDS };

  const stopByDriverId = new Map<string, WaitingStop>();
  for (const car of cars) {
    const otherCars = cars.filter((otherCar) => otherCar !== car);
    const coverages = input.recentPickups.map((_, index) =>
      otherCars.reduce((coverage, otherCar) => addCar(coverage, otherCar.pickupSeconds[index]), emptyCoverage),
    );

    let bestCostSeconds = sumExpectedSeconds(coverages, car.pickupSeconds);
    for (const { stop, pickupSeconds } of candidates) {
      const relocationSeconds = router.getDurationSeconds(car.position, stop.position);
      const costSeconds = sumExpectedSeconds(coverages, pickupSeconds) + RELOCATION_WEIGHT * relocationSeconds;
      if (costSeconds >= bestCostSeconds) continue;

      bestCostSeconds = costSeconds;
      car.pickupSeconds = pickupSeconds;
      stopByDriverId.set(car.driverId, stop);
    }
  }
  return stopByDriverId;
}
