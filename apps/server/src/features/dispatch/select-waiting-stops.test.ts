import { createLinePosition, createLineVehicle, lineRouter } from '@campus-ride/test-support/ride-plans';
import { expect, test } from 'vitest';
import { selectWaitingStops } from './select-waiting-stops.ts';

const STOPS = [0, 500, 1000].map((seconds) => ({ id: `stop-${seconds}`, position: createLinePosition(seconds) }));

function chooseStopIds(carPositions: number[], pickupPositions: number[]) {
  const idleCars = carPositions.map((seconds, index) => createLineVehicle(String(index), seconds));
  const stopByDriverId = selectWaitingStops(
    { idleCars, stops: STOPS, recentPickups: pickupPositions.map(createLinePosition) },
    lineRouter,
  );
  return idleCars.map((car) => stopByDriverId.get(car.driverId)?.id);
}

test('sends an idle car to the stop of the recent pickups', () => {
  expect(chooseStopIds([0], [1000, 1000, 1000])).toEqual(['stop-1000']);
});

test('leaves a car where it is when the gain is less than half of the drive', () => {
  expect(chooseStopIds([100], [350])).toEqual([undefined]);
});

test('sends a second car to a stop that has all the recent pickups', () => {
  expect(chooseStopIds([1000, 0], [1000, 1000, 1000])).toEqual([undefined, 'stop-1000']);
});

test('spreads cars over the stops that have recent pickups', () => {
  expect(chooseStopIds([500, 500], [1000, 1000, 1000, 1000, 1000, 0, 0, 0, 0, 0])).toEqual(['stop-0', 'stop-1000']);
});

test('moves no car when there are no recent pickups', () => {
  expect(chooseStopIds([200], [])).toEqual([undefined]);
});
