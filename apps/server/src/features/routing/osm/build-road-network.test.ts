import { createPoint, createTestMapRouter, type TestMap } from '@campus-ride/test-support/osm-map';
import { describe, expect, test } from 'vitest';
import type { OsmTags } from './osm-data.ts';

/**
 *      4 ------- 5        Each side of the block is 100 m. Way 1 joins nodes 1, 2 and 3.
 *      |         |        A trip between the two spurs is 200 m over way 1,
 * 6 -- 1 -- 2 -- 3 -- 7   and 400 m over way 2, which joins nodes 1, 4, 5 and 3.
 */
const BLOCK: TestMap = {
  nodes: { 1: [0, 0], 2: [50, 0], 3: [100, 0], 4: [0, 100], 5: [100, 100], 6: [-100, 0], 7: [200, 0] },
  ways: { 1: [[1, 2, 3]], 2: [[1, 4, 5, 3]], 3: [[6, 1]], 4: [[3, 7]] },
};
const WEST_POINT = createPoint(-50, 0);
const EAST_POINT = createPoint(150, 0);

function createBlockRouter({ nodes, ways, restrictions }: Partial<TestMap>) {
  return createTestMapRouter({ nodes: { ...BLOCK.nodes, ...nodes }, ways: { ...BLOCK.ways, ...ways }, restrictions });
}

function measureTrips(changes: Partial<TestMap>) {
  const router = createBlockRouter(changes);
  return {
    eastbound: router.route(WEST_POINT, EAST_POINT)?.distanceMeters,
    westbound: router.route(EAST_POINT, WEST_POINT)?.distanceMeters,
  };
}

function measureTripsWithWayTags(tags: OsmTags) {
  return measureTrips({ ways: { 1: [[1, 2, 3], tags] } });
}

function measureTripsWithNodeTags(tags: OsmTags) {
  return measureTrips({ nodes: { 2: [50, 0, tags] } });
}

describe('road classes', () => {
  test.each([
    ['motorway', 30],
    ['trunk', 30],
    ['primary', 30],
    ['secondary', 30],
    ['tertiary', 30],
    ['tertiary_link', 30],
    ['residential', 25],
    ['unclassified', 25],
    ['service', 15],
    ['living_street', 15],
  ])('drives highway=%s at %i km/h', (highway, expectedSpeedKmh) => {
    const router = createTestMapRouter({ nodes: { 1: [0, 0], 2: [1000, 0] }, ways: { 1: [[1, 2], { highway }] } });

    const route = router.route(createPoint(0, 0), createPoint(1000, 0));

    expect(route?.durationSeconds).toBeCloseTo(3600 / expectedSpeedKmh, 1);
  });

  test.each(['footway', 'path', 'track', 'cycleway', 'construction'])('does not drive on highway=%s', (highway) => {
    expect(measureTripsWithWayTags({ highway }).eastbound).toBe(400);
  });
});

describe('directions', () => {
  test.each<OsmTags>([{ oneway: 'yes' }, { junction: 'roundabout' }, { highway: 'motorway' }])(
    'drives %o forwards only',
    (tags) => {
      expect(measureTripsWithWayTags(tags)).toEqual({ eastbound: 200, westbound: 400 });
    },
  );

  test('drives oneway=-1 backwards only', () => {
    expect(measureTripsWithWayTags({ oneway: '-1' })).toEqual({ eastbound: 400, westbound: 200 });
  });

  test.each<{ tags: OsmTags; westbound: number }>([
    { tags: { 'oneway:motor_vehicle': 'yes' }, westbound: 400 },
    { tags: { 'oneway:motor_vehicle': 'no', oneway: 'yes' }, westbound: 200 },
  ])('follows $tags', ({ tags, westbound }) => {
    expect(measureTripsWithWayTags(tags)).toEqual({ eastbound: 200, westbound });
  });

  test('starts in either direction on a two-way road', () => {
    expect(measureTrips({})).toEqual({ eastbound: 200, westbound: 200 });
  });
});

describe('access', () => {
  test.each(['permit', 'private', 'destination', 'customers', 'delivery'])('enters access=%s', (access) => {
    expect(measureTripsWithWayTags({ access }).eastbound).toBe(200);
  });

  test.each(['access', 'vehicle', 'motor_vehicle', 'motorcar'])('avoids %s=no', (key) => {
    expect(measureTripsWithWayTags({ [key]: 'no' }).eastbound).toBe(400);
  });

  test.each([
    ['motorcar', 'motor_vehicle'],
    ['motor_vehicle', 'vehicle'],
    ['vehicle', 'access'],
  ])('lets %s=yes override %s=no', (specificKey, generalKey) => {
    expect(measureTripsWithWayTags({ [specificKey]: 'yes', [generalKey]: 'no' }).eastbound).toBe(200);
  });

  test.each<OsmTags>([
    { locked: 'yes' },
    { construction: 'yes' },
    { smoothness: 'impassable' },
    { highway: 'service', service: 'emergency_access' },
  ])('avoids %o, whatever its access tag', (tags) => {
    expect(measureTripsWithWayTags({ ...tags, access: 'yes' }).eastbound).toBe(400);
  });

  test('lets motorcar=no override access=yes', () => {
    expect(measureTripsWithWayTags({ motorcar: 'no', access: 'yes' }).eastbound).toBe(400);
  });
});

describe('barriers', () => {
  test.each([
    'gate',
    'lift_gate',
    'swing_gate',
    'sliding_gate',
    'height_restrictor',
    'entrance',
    'cattle_grid',
    'toll_booth',
    'border_control',
  ])('passes barrier=%s', (barrier) => {
    expect(measureTripsWithNodeTags({ barrier }).eastbound).toBe(200);
  });

  test('is blocked by any other barrier without an access tag', () => {
    expect(measureTripsWithNodeTags({ barrier: 'bollard' }).eastbound).toBe(400);
  });

  test('passes a barrier that its access tag opens', () => {
    expect(measureTripsWithNodeTags({ barrier: 'bollard', motor_vehicle: 'permit' }).eastbound).toBe(200);
  });

  test.each(['flush', 'lowered'])('passes a %s kerb', (kerb) => {
    expect(measureTripsWithNodeTags({ barrier: 'kerb', kerb }).eastbound).toBe(200);
  });

  test('is blocked by a raised kerb', () => {
    expect(measureTripsWithNodeTags({ barrier: 'kerb', kerb: 'raised' }).eastbound).toBe(400);
  });

  test.each(['bollard', 'turnstile'])('is blocked by a %s that has only a general access tag', (barrier) => {
    expect(measureTripsWithNodeTags({ barrier, access: 'yes' }).eastbound).toBe(400);
  });

  test('is blocked by a locked gate, whatever its access tag', () => {
    expect(measureTripsWithNodeTags({ barrier: 'gate', locked: 'yes', motor_vehicle: 'private' }).eastbound).toBe(400);
  });

  test('is blocked by a gate that its access tag closes', () => {
    expect(measureTripsWithNodeTags({ barrier: 'gate', access: 'no' }).eastbound).toBe(400);
  });
});

describe('turn restrictions', () => {
  test('avoids a prohibited turn', () => {
    const restrictions = [{ from: 3, via: 1, to: 1, tags: { restriction: 'no_straight_on' } }];

    expect(measureTrips({ restrictions })).toEqual({ eastbound: 400, westbound: 200 });
  });

  test('takes a mandatory turn', () => {
    const restrictions = [{ from: 3, via: 1, to: 2, tags: { restriction: 'only_left_turn' } }];

    expect(measureTrips({ restrictions }).eastbound).toBe(400);
  });

  test.each<OsmTags>([
    { restriction: 'no_straight_on', except: 'psv;motorcar' },
    { 'restriction:hgv': 'no_straight_on' },
  ])('ignores %o, which does not apply to cars', (tags) => {
    expect(measureTrips({ restrictions: [{ from: 3, via: 1, to: 1, tags }] }).eastbound).toBe(200);
  });

  test('drives straight on along a way that prohibits U-turns', () => {
    const trips = measureTrips({
      ways: { 1: [[6, 1, 2, 3]], 3: [[]] },
      restrictions: [{ from: 1, via: 1, to: 1, tags: { restriction: 'no_u_turn' } }],
    });

    expect(trips.eastbound).toBe(200);
  });
});

describe('U-turns', () => {
  // A car from the west may not turn north at node 2, so it must turn round somewhere east of that node.
  const MAP: TestMap = {
    nodes: { 1: [-100, 0], 2: [0, 0], 3: [100, 0], 4: [300, 0], 5: [0, 100], 6: [100, -500] },
    ways: { 1: [[1, 2]], 2: [[2, 3, 4]], 3: [[2, 5]], 4: [[3, 6]] },
    restrictions: [{ from: 1, via: 2, to: 3, tags: { restriction: 'no_left_turn' } }],
  };

  test('passes a junction to U-turn at a dead end', () => {
    expect(createTestMapRouter(MAP).route(WEST_POINT, createPoint(0, 50))?.distanceMeters).toBe(700);
  });

  test('U-turns at a blocking barrier', () => {
    const router = createTestMapRouter({ ...MAP, nodes: { ...MAP.nodes, 3: [100, 0, { barrier: 'bollard' }] } });

    expect(router.route(WEST_POINT, createPoint(0, 50))?.distanceMeters).toBe(300);
  });
});

describe('clipped exports', () => {
  test('does not bridge a missing node', () => {
    expect(measureTrips({ ways: { 1: [[1, 2, 99, 3]] } }).eastbound).toBe(400);
  });

  test('keeps the other segments of a way with a missing node', () => {
    expect(measureTrips({ ways: { 1: [[99, 1, 2, 3]] } }).eastbound).toBe(200);
  });

  test('skips a restriction whose target way is missing', () => {
    const restrictions = [{ from: 3, via: 1, to: 99, tags: { restriction: 'only_right_turn' } }];

    expect(measureTrips({ restrictions }).eastbound).toBe(200);
  });
});

describe('largest strongly connected component', () => {
  test('does not snap to a disconnected road', () => {
    const router = createBlockRouter({ nodes: { 8: [0, -60], 9: [100, -60] }, ways: { 5: [[8, 9]] } });

    expect(router.snapToRoad(createPoint(50, -60)).snapDistanceMeters).toBeCloseTo(60, 1);
  });

  test('does not snap to a one-way road that has no exit', () => {
    const router = createBlockRouter({ nodes: { 8: [50, -100] }, ways: { 5: [[2, 8], { oneway: 'yes' }] } });

    expect(router.snapToRoad(createPoint(50, -60)).snapDistanceMeters).toBeCloseTo(60, 1);
  });
});
