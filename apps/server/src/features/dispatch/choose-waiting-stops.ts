import type { RoadPosition, Router } from '../routing/router.ts';

export const RECENT_PICKUP_COUNT = 60;
const RELOCATION_COST_FACTOR = 1.5;

export interface IdleCar {
  driverId: string;
  position: RoadPosition;
}

export interface WaitingStop {
  id: string;
  position: RoadPosition;
}

interface WaitingStopInput {
  idleCars: readonly IdleCar[];
  stops: readonly WaitingStop[];
  recentPickups: readonly RoadPosition[];
}

/** The total travel time to the pickups when each is served by the nearer of one car and the other idle cars. */
function sumNearestSeconds(carSeconds: number[], otherCarSeconds: number[]): number {
  return carSeconds.reduce((sum, seconds, index) => sum + Math.min(seconds, otherCarSeconds[index] ?? Infinity), 0);
}

/**
 * Sends each idle car in turn to the stop that most reduces the fleet's total travel time to the recent pickups,
 * less the cost of driving there. Returns the stop by driver id, omitting cars that should stay where they are.
 */
export function chooseWaitingStops(input: WaitingStopInput, router: Router): Map<string, WaitingStop> {
  const listPickupSeconds = (origin: RoadPosition): number[] =>
    input.recentPickups.map((pickup) => router.getDurationSeconds(origin, pickup));
  const candidates = input.stops.map((stop) => ({ stop, pickupSeconds: listPickupSeconds(stop.position) }));
  const cars = input.idleCars.map((car) => ({ ...car, pickupSeconds: listPickupSeconds(car.position) }));

  const stopByDriverId = new Map<string, WaitingStop>();
  for (const car of cars) {
    const otherCars = cars.filter((otherCar) => otherCar !== car);
    const otherCarSeconds = input.recentPickups.map((_, index) =>
      Math.min(...otherCars.map((otherCar) => otherCar.pickupSeconds[index] ?? Infinity)),
    );

    let bestCostSeconds = sumNearestSeconds(car.pickupSeconds, otherCarSeconds);
    for (const { stop, pickupSeconds } of candidates) {
      const relocationSeconds = router.getDurationSeconds(car.position, stop.position);
      const costSeconds =
        sumNearestSeconds(pickupSeconds, otherCarSeconds) + RELOCATION_COST_FACTOR * relocationSeconds;
      if (costSeconds >= bestCostSeconds) continue;

      bestCostSeconds = costSeconds;
      car.pickupSeconds = pickupSeconds;
      stopByDriverId.set(car.driverId, stop);
    }
  }
  return stopByDriverId;
}
