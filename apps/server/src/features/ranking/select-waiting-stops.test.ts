import { createLinePosition, createLineVehicle, lineRouter } from '@campus-ride/test-support/ride-plans';
import { expect, test } from 'vitest';
import { selectWaitingStops } from './select-waiting-stops.ts';

const STOPS = [0, 500, 1000].map((seconds) => ({ id: `stop-${seconds}`, position: createLinePosition(seconds) }));

function selectStopIds(carPositions: number[], pickupPositions: number[]) {
  const idleCars = carPositions.map((seconds, index) => createLineVehicle(String(index), seconds));
  const stopByDriverId = selectWaitingStops(
    { idleCars, stops: STOPS, recentPickups: pickupPositions.map(createLinePosition) },
    lineRouter,
  );
  return idleCars.map((car) => stopByDriverId.get(car.driverId)?.id);
}

test('sends an idle car to the stop of the recent pickups', () => {
  expect(selectStopIds([0], [1000, 1000, 1000])).toEqual(['stop-1000']);
});

test('leaves a car at its stop when the gain is small against the drive', () => {
  expect(selectStopIds([0], [300])).toEqual([undefined]);
});

test('leaves a car at its stop when four others wait at the pickups', () => {
  const stopIds = selectStopIds([1000, 1000, 1000, 1000, 0], Array<number>(60).fill(1000));

  expect(stopIds).toEqual([undefined, undefined, undefined, undefined, undefined]);
});

test('replaces one long drive with two short ones', () => {
  expect(selectStopIds([0, 500], [500, 500, 500, 1000, 1000, 1000])).toEqual(['stop-500', 'stop-1000']);
});

test('sends a second car to a stop that has all the recent pickups', () => {
  expect(selectStopIds([1000, 0], [1000, 1000, 1000])).toEqual([undefined, 'stop-1000']);
});

test('spreads cars over the stops that have recent pickups', () => {
  expect(selectStopIds([500, 500], [1000, 1000, 1000, 1000, 1000, 0, 0, 0, 0, 0])).toEqual(['stop-0', 'stop-1000']);
});

test('moves no car when there are no recent pickups', () => {
  expect(selectStopIds([200], [])).toEqual([undefined]);
});
