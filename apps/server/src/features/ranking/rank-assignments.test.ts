import {
  createLinePosition,
  createLineRequest,
  createLineVehicle,
  lineRouter,
} from '@campus-ride/test-support/ride-plans';
import { expect, test } from 'vitest';
import { applyAssignment, type RideRequest, type Vehicle } from './assignment.ts';
import { rankAssignments } from './rank-assignments.ts';
import { createDemandEstimator } from './recent-demand.ts';

function rankVehicles(request: RideRequest, vehicles: Vehicle[], recentPickups: number[] = []) {
  const getSecondsToDemand = createDemandEstimator(recentPickups.map(createLinePosition), lineRouter);
  return rankAssignments(request, vehicles, { router: lineRouter, maxDetourSeconds: 480, getSecondsToDemand });
}

function rankDriverIds(request: RideRequest, vehicles: Vehicle[], recentPickups: number[] = []) {
  return rankVehicles(request, vehicles, recentPickups).map((assignment) => assignment.vehicle.driverId);
}

/** A car at `trip.from` with that trip's booking aboard. */
function createBusyVehicle(trip: Parameters<typeof createLineRequest>[0], driverId = 'busy') {
  return createLineVehicle(driverId, trip.from, [createLineRequest(trip).dropOff]);
}

function assignRequest(request: RideRequest, vehicle: Vehicle): Vehicle {
  const [assignment] = rankVehicles(request, [vehicle]);
  if (!assignment) throw new Error(`request ${request.pickup.bookingId} has no feasible assignment`);
  return { ...vehicle, waypoints: applyAssignment(assignment, request, lineRouter) };
}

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

test.each([
  { pickupSeconds: 600, expected: ['busy'] },
  { pickupSeconds: 601, expected: [] },
])('ranks $expected when the only car reaches the pickup in $pickupSeconds s', ({ pickupSeconds, expected }) => {
  const request = createLineRequest({ from: pickupSeconds, to: 900 });

  expect(rankDriverIds(request, [createBusyVehicle({ from: 0, to: 2000 })])).toEqual(expected);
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

test('adds 30 s of delay for each inserted waypoint', () => {
  const { waypoints } = assignRequest(
    createLineRequest({ from: 100, to: 500 }),
    createBusyVehicle({ from: 0, to: 2000 }),
  );

  expect(waypoints.map((waypoint) => waypoint.addedDelaySeconds)).toEqual([0, 0, 60]);
});

test.each([
  { from: -210, delaySeconds: 480, expected: ['busy'] },
  { from: -211, delaySeconds: 482, expected: [] },
])('ranks $expected when the rider aboard is delayed $delaySeconds s against a limit of 480', ({ from, expected }) => {
  expect(rankDriverIds(createLineRequest({ from, to: 500 }), [createBusyVehicle({ from: 0, to: 2000 })])).toEqual(
    expected,
  );
});

test('refuses a second 5-minute delay against a limit of 8', () => {
  const vehicle = assignRequest(createLineRequest({ from: -120, to: 500 }), createBusyVehicle({ from: 0, to: 2000 }));

  expect(rankDriverIds(createLineRequest({ from: -240, to: 500 }), [vehicle])).toEqual([]);
});

test('keeps the detour limit for a rider who is still waiting', () => {
  const { pickup, dropOff } = createLineRequest({ from: 700, to: 2000 });

  expect(
    rankDriverIds(createLineRequest({ from: -300, to: 500 }), [createLineVehicle('busy', 0, [pickup, dropOff])]),
  ).toEqual([]);
});

test.each([
  { to: 1775, detourSeconds: 480, expected: ['busy'] },
  { to: 1774, detourSeconds: 482, expected: [] },
])('ranks $expected when the new rider rides $detourSeconds s longer than the direct trip', ({ to, expected }) => {
  const vehicle = createBusyVehicle({ from: 0, to: 2000, addedDelaySeconds: 450 });

  expect(rankDriverIds(createLineRequest({ from: 100, to }), [vehicle])).toEqual(expected);
});

test('counts the detour that a rider is matched with toward their limit', () => {
  const vehicle = createBusyVehicle({ from: 0, to: 2000, addedDelaySeconds: 450 });

  const { waypoints } = assignRequest(createLineRequest({ from: 100, to: 1900 }), vehicle);

  expect(waypoints.at(-1)).toMatchObject({ bookingId: '100-1900', addedDelaySeconds: 230 });
});

test.each([
  { seatCount: 1, expected: ['busy'] },
  { seatCount: 2, expected: [] },
])('ranks $expected for $seatCount seats when three are occupied', ({ seatCount, expected }) => {
  const vehicle = createBusyVehicle({ from: 0, to: 2000, seatCount: 3 });

  expect(rankDriverIds(createLineRequest({ from: 100, to: 500, seatCount }), [vehicle])).toEqual(expected);
});

test('refuses seats that are free now but reserved on a later leg', () => {
  const { pickup, dropOff } = createLineRequest({ from: 700, to: 2000, seatCount: 3 });
  const request = createLineRequest({ from: 100, to: 1500, seatCount: 2 });

  expect(rankDriverIds(request, [createLineVehicle('busy', 0, [pickup, dropOff])])).toEqual([]);
});

test('uses seats that a drop-off frees before the pickup', () => {
  const vehicle = createBusyVehicle({ from: 0, to: 200, seatCount: 3 });

  expect(rankVehicles(createLineRequest({ from: 100, to: 900, seatCount: 3 }), [vehicle])).toMatchObject([
    { pickupIndex: 1, dropOffIndex: 2 },
  ]);
});

test('never pools a request priced as an own car', () => {
  const vehicles = [createBusyVehicle({ from: 0, to: 2000 }), createLineVehicle('idle', 900)];

  expect(rankDriverIds(createLineRequest({ from: 100, to: 500, isShared: false }), vehicles)).toEqual(['idle']);
});

test('adds no rider to a booking priced as an own car', () => {
  const vehicle = createBusyVehicle({ from: 0, to: 2000, isShared: false });

  expect(rankDriverIds(createLineRequest({ from: 100, to: 500 }), [vehicle])).toEqual([]);
});

test.each([
  { earliestSeconds: 520, expected: ['busy'] },
  { earliestSeconds: 521, expected: [] },
])(
  'ranks $expected when the rider aboard would wait for a pickup booked $earliestSeconds s ahead',
  ({ earliestSeconds, expected }) => {
    const request = createLineRequest({ from: 100, to: 500, earliestSeconds });

    expect(rankDriverIds(request, [createBusyVehicle({ from: 0, to: 2000 })])).toEqual(expected);
  },
);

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

test('starts a request priced as an own car only after the last drop-off of a busy car', () => {
  const request = createLineRequest({ from: 100, to: 500, isShared: false });

  expect(rankVehicles(request, [createBusyVehicle({ from: 0, to: 200 })])).toMatchObject([{ pickupIndex: 1 }]);
});

test.each([
  { latestSeconds: 560, expected: ['busy'] },
  { latestSeconds: 529, expected: [] },
])(
  'ranks $expected when a waiting rider 500 s away must be picked up within $latestSeconds s',
  ({ latestSeconds, expected }) => {
    const { pickup, dropOff } = createLineRequest({ from: 500, to: 2000, latestSeconds });

    expect(
      rankDriverIds(createLineRequest({ from: 100, to: 400 }), [createLineVehicle('busy', 0, [pickup, dropOff])]),
    ).toEqual(expected);
  },
);

test('inserts nothing before a pickup at which the driver has arrived', () => {
  const { pickup, dropOff } = createLineRequest({ from: 0, to: 2000, earliestSeconds: 300, hasArrived: true });

  expect(
    rankVehicles(createLineRequest({ from: -50, to: -10 }), [createLineVehicle('busy', 0, [pickup, dropOff])]),
  ).toMatchObject([{ pickupIndex: 1 }]);
});

test('boards riders at one stop in booking order', () => {
  const { pickup, dropOff } = createLineRequest({ from: 100, to: 900, bookingId: 'first' });

  expect(
    rankVehicles(createLineRequest({ from: 100, to: 900 }), [createLineVehicle('busy', 0, [pickup, dropOff])]),
  ).toMatchObject([{ pickupIndex: 1, dropOffIndex: 3 }]);
});

test('omits a car that has no route to the pickup', () => {
  expect(rankDriverIds(createLineRequest({ from: 100, to: 500 }), [createLineVehicle('unroutable', Infinity)])).toEqual(
    [],
  );
});
