import { createBusyVehicle, rankDriverIds, rankVehicles } from '@campus-ride/test-support/ranking';
import { createLineRequest, createLineVehicle } from '@campus-ride/test-support/ride-plans';
import { expect, test } from 'vitest';

test('ranks idle cars by pickup time', () => {
  const vehicles = [createLineVehicle('far', 900), createLineVehicle('near', 50), createLineVehicle('middle', 300)];

  expect(rankDriverIds(createLineRequest({ from: 100, to: 500 }), vehicles)).toEqual(['near', 'middle', 'far']);
});

// Pooling costs a 300 s wait and 60 s for the rider aboard. The idle car, at the pickup, costs the trip's driving.
test.each([
  { tripSeconds: 359, expected: ['idle', 'busy'] },
  { tripSeconds: 361, expected: ['busy', 'idle'] },
])(
  'ranks $expected when pooling adds 360 s of delay to save $tripSeconds s of driving',
  ({ tripSeconds, expected }) => {
    const vehicles = [createLineVehicle('idle', 300), createBusyVehicle({ from: 0, to: 2000 })];

    expect(rankDriverIds(createLineRequest({ from: 300, to: 300 + tripSeconds }), vehicles)).toEqual(expected);
  },
);

// Without the cost of lateness, pooling costs 60 s more than `lateSeconds`.
test.each([
  { lateSeconds: 180, tripSeconds: 242, expected: ['busy', 'idle'] },
  { lateSeconds: 181, tripSeconds: 840, expected: ['idle', 'busy'] },
  { lateSeconds: 181, tripSeconds: 842, expected: ['busy', 'idle'] },
])(
  'ranks $expected when pooling saves $tripSeconds s of driving but is $lateSeconds s late for a scheduled pickup',
  ({ lateSeconds, tripSeconds, expected }) => {
    const request = createLineRequest({ from: lateSeconds, to: lateSeconds + tripSeconds, lateThresholdSeconds: 180 });
    const vehicles = [createLineVehicle('idle', lateSeconds), createBusyVehicle({ from: 0, to: 2000 })];

    expect(rankDriverIds(request, vehicles)).toEqual(expected);
  },
);

test.each([
  { lateThresholdSeconds: 560, expected: ['busy', 'idle'] },
  { lateThresholdSeconds: 529, expected: ['idle', 'busy'] },
])(
  'ranks $expected when another scheduled pickup 500 s away is late after $lateThresholdSeconds s',
  ({ lateThresholdSeconds, expected }) => {
    const { pickup, dropOff } = createLineRequest({ from: 500, to: 2000, lateThresholdSeconds });
    const vehicles = [createLineVehicle('idle', 100), createLineVehicle('busy', 0, [pickup, dropOff])];

    expect(rankDriverIds(createLineRequest({ from: 100, to: 400 }), vehicles)).toEqual(expected);
  },
);

// The idle car would wait 600 s at the pickup. The busy car would arrive exactly on time.
test.each([
  { approachSeconds: 299, expected: ['busy', 'idle'] },
  { approachSeconds: 301, expected: ['idle', 'busy'] },
])('ranks $expected when $approachSeconds s of driving avoid 600 s of waiting', ({ approachSeconds, expected }) => {
  const vehicles = [createLineVehicle('idle', 570), createBusyVehicle({ from: 0, to: 570 - approachSeconds })];
  const request = createLineRequest({ from: 570, to: 900, earliestSeconds: 600, isShared: false });

  expect(rankDriverIds(request, vehicles)).toEqual(expected);
});

// The far car costs 100 s more in driving and wait.
test.each([
  { demandPosition: 24, expected: ['near', 'far'] },
  { demandPosition: 26, expected: ['far', 'near'] },
])('ranks $expected when the recent pickups are at $demandPosition', ({ demandPosition, expected }) => {
  const vehicles = [createLineVehicle('near', 100), createLineVehicle('far', -150)];
  const recentPickups = Array<number>(60).fill(demandPosition);

  expect(rankDriverIds(createLineRequest({ from: 0, to: 500 }), vehicles, recentPickups)).toEqual(expected);
});

test('measures the distance of a busy car to the recent pickups from its last drop-off', () => {
  const vehicles = [
    createBusyVehicle({ from: 0, to: 100 }, 'endsAtDemand'),
    createBusyVehicle({ from: 0, to: -110 }, 'endsElsewhere'),
  ];
  const request = createLineRequest({ from: 0, to: 500, isShared: false });

  expect(rankDriverIds(request, vehicles, Array<number>(60).fill(100))).toEqual(['endsElsewhere', 'endsAtDemand']);
});

test('gives a few recent pickups little weight', () => {
  const vehicles = [createLineVehicle('far', -150), createLineVehicle('near', 100)];

  expect(rankDriverIds(createLineRequest({ from: 0, to: 500 }), vehicles, [100, 100, 100])).toEqual(['near', 'far']);
});

test('pools two pickups that are scheduled 10 minutes ahead at one stop', () => {
  const trip = { from: 100, to: 900, earliestSeconds: 600 };
  const { pickup, dropOff } = createLineRequest({ ...trip, bookingId: 'first' });

  expect(rankVehicles(createLineRequest(trip), [createLineVehicle('busy', 0, [pickup, dropOff])])).toMatchObject([
    { pickupIndex: 1, pickupSeconds: 630 },
  ]);
});

test('ranks insertions with equal delay by added driving time', () => {
  const vehicles = [
    createBusyVehicle({ from: 0, to: 500 }, 'endsEarly'),
    createBusyVehicle({ from: 0, to: 900 }, 'endsLate'),
  ];

  expect(rankDriverIds(createLineRequest({ from: 100, to: 1000 }), vehicles)).toEqual(['endsLate', 'endsEarly']);
});

test('counts the wait of the new rider in the cost of an insertion', () => {
  const vehicles = [
    createBusyVehicle({ from: 0, to: 2000 }, 'far'),
    createBusyVehicle({ from: 520, to: 2000 }, 'near'),
  ];

  expect(rankDriverIds(createLineRequest({ from: 500, to: 900 }), vehicles)).toEqual(['near', 'far']);
});

test('counts the delay to every booking aboard in the cost of an insertion', () => {
  const dropOffs = [1900, 2000].map((to) => createLineRequest({ from: 0, to }).dropOff);
  const vehicles = [createLineVehicle('twoAboard', 0, dropOffs), createBusyVehicle({ from: 0, to: 2000 }, 'oneAboard')];

  expect(rankDriverIds(createLineRequest({ from: 100, to: 900 }), vehicles)).toEqual(['oneAboard', 'twoAboard']);
});

// After its last drop-off the busy car adds 100 s of driving and a 330 s wait.
test.each([
  { idlePickupSeconds: 216, expected: ['busy', 'idle'] },
  { idlePickupSeconds: 214, expected: ['idle', 'busy'] },
])(
  'ranks $expected for a pickup 330 s away after a last drop-off, or $idlePickupSeconds s by idle car',
  ({ idlePickupSeconds, expected }) => {
    const vehicles = [
      createBusyVehicle({ from: 0, to: 200, isShared: false }),
      createLineVehicle('idle', 100 + idlePickupSeconds),
    ];

    expect(rankDriverIds(createLineRequest({ from: 100, to: 500 }), vehicles)).toEqual(expected);
  },
);
