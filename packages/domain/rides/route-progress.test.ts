import { expect, test } from 'vitest';
import { calculateRouteProgress } from './route-progress.ts';

const START = { lat: 0, lng: 0 };
const CORNER = { lat: 0, lng: 0.01 };
const END = { lat: 0.01, lng: 0.01 };

test('starts the remaining path at the point nearest to the position', () => {
  const { remainingPath } = calculateRouteProgress([START, CORNER, END], { lat: 0.005, lng: 0.0101 });

  expect(remainingPath).toEqual([{ lat: expect.closeTo(0.005, 6), lng: 0.01 }, END]);
});

test('uses the first pass of a road that the route travels in both directions', () => {
  const { remainingPath } = calculateRouteProgress([START, CORNER, START], { lat: 0, lng: 0.005 });

  expect(remainingPath.slice(1)).toEqual([CORNER, START]);
});

test.each([
  { lat: 0.0003, distanceMeters: 33, isOffRoute: false },
  { lat: 0.0005, distanceMeters: 56, isOffRoute: true },
])('returns isOffRoute $isOffRoute at $distanceMeters m from the path', ({ lat, isOffRoute }) => {
  expect(calculateRouteProgress([START, CORNER], { lat, lng: 0.005 })).toMatchObject({ isOffRoute });
});

test('treats any position as off an empty route', () => {
  expect(calculateRouteProgress([], START)).toEqual({
    remainingPath: [],
    distanceToPathMeters: Infinity,
    isOffRoute: true,
  });
});
