import { assignRequest, createBusyVehicle, rankDriverIds, rankVehicles } from '@campus-ride/test-support/ranking';
import { createLineRequest, createLineVehicle } from '@campus-ride/test-support/ride-plans';
import { expect, test } from 'vitest';

test.each([
  { pickupSeconds: 600, expected: ['busy'] },
  { pickupSeconds: 601, expected: [] },
])('ranks $expected when the only car reaches the pickup in $pickupSeconds s', ({ pickupSeconds, expected }) => {
  const request = createLineRequest({ from: pickupSeconds, to: 900 });

  expect(rankDriverIds(request, [createBusyVehicle({ from: 0, to: 2000 })])).toEqual(expected);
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
