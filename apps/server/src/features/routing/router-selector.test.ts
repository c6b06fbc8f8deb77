import { createPoint, formatOsmXml, type TestMap } from '@campus-ride/test-support/osm-map';
import { expect, test } from 'vitest';
import { buildRoadNetwork } from './osm/build-road-network.ts';
import { parseOsmXml } from './osm/parse-osm-xml.ts';
import { createRouterSelector } from './router-selector.ts';

/**
 *       3 --- 4         The block is 400 m by 100 m, and each spur is 500 m.
 *       |     |         A trip between the spurs' ends is 1,400 m along the bottom,
 * 5 --- 1 --- 2 --- 6   and 1,600 m over the top.
 */
const BLOCK: TestMap = {
  nodes: { 1: [0, 0], 2: [400, 0], 3: [0, 100], 4: [400, 100], 5: [-500, 0], 6: [900, 0] },
  ways: { 1: [[1, 2]], 2: [[1, 3, 4, 2]], 3: [[5, 1]], 4: [[2, 6]] },
};
const WEST_END = createPoint(-500, 0);
const EAST_END = createPoint(900, 0);
const BOUNDARY_POINTS = [
  createPoint(-9000, -3000),
  createPoint(9000, -3000),
  createPoint(0, 9000),
  createPoint(-9000, -3000),
];
const BOUNDARY = { type: 'MultiPolygon', coordinates: [[BOUNDARY_POINTS.map(({ lat, lng }) => [lng, lat])]] };
const PERIOD = { startsAt: new Date('2027-01-11T10:00:00Z'), endsAt: new Date('2027-01-11T12:00:00Z') };

/** Closes each range of the bottom road, in metres east of node 1. */
function createSelector(closedRanges: number[][], { map = BLOCK, stops = [WEST_END] } = {}) {
  return createRouterSelector({
    network: buildRoadNetwork(parseOsmXml(formatOsmXml(map))),
    boundary: BOUNDARY,
    stops,
    closures: closedRanges.map((range) => ({ ...PERIOD, path: range.map((eastMeters) => createPoint(eastMeters, 0)) })),
  });
}

test.each([
  { time: '09:59:59', distanceMeters: 1400 },
  { time: '10:00:00', distanceMeters: 1600 },
  { time: '11:59:59', distanceMeters: 1600 },
  { time: '12:00:00', distanceMeters: 1400 },
])('routes $distanceMeters m at $time past a road closed from 10:00 to 12:00', ({ time, distanceMeters }) => {
  const router = createSelector([[150, 250]])(new Date(`2027-01-11T${time}Z`));

  expect(router.route(WEST_END, EAST_END)).toMatchObject({ distanceMeters });
});

test('closes a stretch in both directions', () => {
  expect(createSelector([[150, 250]])(PERIOD.startsAt).route(EAST_END, WEST_END)?.distanceMeters).toBe(1600);
});

test('ignores closures for a null time', () => {
  expect(createSelector([[150, 250]])(null).route(WEST_END, EAST_END)?.distanceMeters).toBe(1400);
});

test.each([
  { eastMeters: 140, distanceMeters: 640 },
  { eastMeters: 260, distanceMeters: 1240 },
])('reaches the open part of the same road at $eastMeters m', ({ eastMeters, distanceMeters }) => {
  const router = createSelector([[150, 250]])(PERIOD.startsAt);

  expect(router.route(WEST_END, createPoint(eastMeters, 0))).toMatchObject({ distanceMeters });
});

test.each([
  { location: 'before the stretch', eastMeters: 490, isCutOff: false },
  { location: '49 m into the stretch', eastMeters: 549, isCutOff: false },
  { location: '51 m into the stretch', eastMeters: 551, isCutOff: true },
  { location: 'on the dead end beyond the stretch', eastMeters: 900, isCutOff: true },
])('gives isCutOff $isCutOff $location', ({ eastMeters, isCutOff }) => {
  expect(createSelector([[500, 700]])(PERIOD.startsAt).isCutOff(createPoint(eastMeters, -80))).toBe(isCutOff);
});

test('cuts off the road between two closures', () => {
  const router = createSelector([
    [50, 100],
    [300, 350],
  ])(PERIOD.startsAt);

  expect(router.isCutOff(createPoint(200, 0))).toBe(true);
});

test('closes a one-way road back to its last junction', () => {
  const map: TestMap = { ...BLOCK, ways: { ...BLOCK.ways, 1: [[1, 2], { oneway: 'yes' }] } };

  expect(createSelector([[300, 350]], { map })(PERIOD.startsAt).isCutOff(createPoint(200, 0))).toBe(true);
});

test('keeps the side with more stops when a closure divides the map', () => {
  const stops = [WEST_END, createPoint(700, 0), EAST_END];

  const router = createSelector([[450, 500]], { stops })(PERIOD.startsAt);

  expect(stops.map((stop) => router.isCutOff(stop))).toEqual([true, false, false]);
});

test('routes a car that is inside the stretch from the nearest open road', () => {
  expect(createSelector([[150, 250]])(PERIOD.startsAt).route(createPoint(170, 0), WEST_END)?.distanceMeters).toBe(650);
});
