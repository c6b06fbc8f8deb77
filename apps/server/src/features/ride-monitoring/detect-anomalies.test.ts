import { expect, test } from 'vitest';
import { detectAnomalies } from './detect-anomalies.ts';

const METERS_PER_DEGREE = 111_195;
const METERS_PER_SECOND = 5;
const REPORT_INTERVAL_MS = 60_000;

function createPoint(northMeters: number) {
  return { lat: northMeters / METERS_PER_DEGREE, lng: 0 };
}

/** A trip along a meridian, with a position each minute. Its waypoint is at 0 m, and the campus ends at 3,336 m. */
function listReasons(positionsMeters: number[], overrides = {}, accuracyMeters = 5) {
  const anomalies = detectAnomalies({
    positions: positionsMeters.map((northMeters, index) => ({
      ...createPoint(northMeters),
      accuracyMeters,
      recordedAt: new Date(index * REPORT_INTERVAL_MS),
    })),
    legStartedAt: new Date(0),
    getSecondsToNextWaypoint: ({ lat }) => (lat * METERS_PER_DEGREE) / METERS_PER_SECOND,
    waypointPoints: [createPoint(0)],
    routePaths: [],
    // prettier-ignore
    boundary: { type: 'MultiPolygon', coordinates: [[[[-0.03, -0.03], [0.03, -0.03], [0.03, 0.03], [-0.03, 0.03], [-0.03, -0.03]]]] },
    ...overrides,
  });
  return anomalies.map(({ reason }) => reason);
}

test('detects a standstill of 5 minutes despite GPS drift', () => {
  expect(listReasons([1000, 1020, 990, 1010, 985, 1005])).toEqual(['stationary']);
});

test('detects a standstill despite one outlier', () => {
  expect(listReasons([1000, 1000, 1000, 2000, 1000, 1000])).toEqual(['stationary']);
});

test('ignores a standstill of 4 minutes', () => {
  expect(listReasons([1000, 1000, 1000, 1000, 1000])).toEqual([]);
});

test('ignores a queue that keeps moving', () => {
  expect(listReasons([1000, 970, 940, 910, 880, 850, 820])).toEqual([]);
});

test('ignores fixes from a cell tower', () => {
  expect(listReasons([5000, 5000, 5000, 5000, 5000, 5000], {}, 2000)).toEqual([]);
});

test.each([
  { endMeters: 1990, expected: [] },
  { endMeters: 2010, expected: ['delay'] },
])('detects $expected when the car goes from 500 m to $endMeters m from its waypoint', ({ endMeters, expected }) => {
  expect(listReasons([500, 500, endMeters, endMeters])).toEqual(expected);
});

test('ignores having passed a pooled waypoint before it became the next one', () => {
  expect(listReasons([0, 0, 2000, 2000, 1900], { legStartedAt: new Date(3 * REPORT_INTERVAL_MS) })).toEqual([]);
});

test.each([
  { northMeters: 3820, expected: [] },
  { northMeters: 3850, expected: ['deviation'] },
])('detects $expected at $northMeters m', ({ northMeters, expected }) => {
  expect(listReasons([3700, northMeters, northMeters])).toEqual(expected);
});

test('ignores a car far off campus that is on its route', () => {
  expect(listReasons([5000, 4900, 4800], { routePaths: [[createPoint(6000), createPoint(0)]] })).toEqual([]);
});
