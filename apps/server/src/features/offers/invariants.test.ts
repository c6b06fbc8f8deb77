import type { DriverState } from '@campus-ride/domain/dispatch/driver-state';
import { cancelAssignmentEndpoint, declineOfferEndpoint } from '@campus-ride/domain/dispatch/endpoints';
import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { cancelTestBooking, dropOffTestRider, getTestStop } from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import {
  acceptTestOffer,
  arriveAtTestPickup,
  createTestDriver,
  fetchTestDriverState,
  pickUpTestRider,
  startTestDuty,
  type TestDriver,
} from '@campus-ride/test-support/drivers';
import { requestTestRide, type RiderBooking } from '@campus-ride/test-support/pooling';
import { test } from '@campus-ride/test-support/server-test';
import * as fc from 'fast-check';
import { expect } from 'vitest';
import { getPlanningContext } from '../ranking/planning-context.ts';
import type { Router } from '../routing/router.ts';

const MAX_DETOUR_SECONDS = 480;
const ACTION_COUNT = 70;

const indexArbitrary = fc.nat(99);
const bookArbitrary = fc.record({
  type: fc.constant('book'),
  pickup: fc.constantFrom('Unity Hall', 'Baobab Hall', 'Sankofa Hall', 'Freedom Hall'),
  dropOff: fc.constantFrom('Main Library', 'Engineering', 'Main Gate', 'Livestock Farm', 'Night Market'),
  seatCount: fc.constantFrom(1, 1, 1, 1, 2, 2, 3, 4),
});
const actionArbitrary = fc.oneof(
  { weight: 3, arbitrary: bookArbitrary },
  { weight: 8, arbitrary: fc.record({ type: fc.constantFrom('accept', 'serveWaypoint'), index: indexArbitrary }) },
  {
    weight: 1,
    arbitrary: fc.record({
      type: fc.constantFrom('decline', 'cancelAsDriver', 'cancelAsRider'),
      index: indexArbitrary,
    }),
  },
);
type Action = typeof actionArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

interface Scenario {
  app: TestApp;
  router: Router;
  drivers: TestDriver[];
  requests: RiderBooking[];
  /** Calculated from the drivers' routes, independently of the delays that the server stores. */
  delaySecondsByBookingId: Map<string, number>;
}

function getRouteSeconds(router: Router, from: Coordinates | null, to: Coordinates) {
  return (from && router.route(from, to)?.durationSeconds) ?? NaN;
}

function calculateArrivalTimes(router: Router, { position, waypoints }: DriverState) {
  const times = { pickup: new Map<string, number>(), dropOff: new Map<string, number>() };
  let seconds = 0;
  for (const [index, { kind, bookingId, location }] of waypoints.entries()) {
    seconds += getRouteSeconds(router, waypoints[index - 1]?.location ?? position, location);
    times[kind].set(bookingId, seconds);
    seconds += 30;
  }
  return times;
}

function recordDelays({ router, delaySecondsByBookingId }: Scenario, before: DriverState, after: DriverState) {
  const previousTimes = calculateArrivalTimes(router, before);
  const times = calculateArrivalTimes(router, after);
  const directSeconds = before.offer ? getRouteSeconds(router, before.offer.pickup, before.offer.dropOff) : NaN;

  for (const [bookingId, seconds] of times.dropOff) {
    const undelayedSeconds =
      previousTimes.dropOff.get(bookingId) ?? (times.pickup.get(bookingId) ?? NaN) + 30 + directSeconds;
    delaySecondsByBookingId.set(bookingId, (delaySecondsByBookingId.get(bookingId) ?? 0) + seconds - undelayedSeconds);
  }
}

async function serveWaypoint(
  app: TestApp,
  driver: TestDriver,
  { waypoints: [waypoint] }: DriverState,
  requests: RiderBooking[],
) {
  const booking = requests.find((request) => request.booking.id === waypoint?.bookingId)?.booking;
  if (!waypoint || !booking) return;

  driver.position = waypoint.location;
  await startTestDuty(app, driver);
  if (waypoint.kind === 'dropOff') await dropOffTestRider(driver, booking);
  else if (waypoint.arrivedAt) await pickUpTestRider(driver, booking);
  else await arriveAtTestPickup(driver, booking);
}

function expectErrorCode(code: string) {
  return (error: unknown) => expect(error).toMatchObject({ code });
}

async function applyAction(scenario: Scenario, action: Action) {
  const { app, drivers, requests } = scenario;
  if (action.type === 'book') {
    requests.push(await requestTestRide(app, action));
    return;
  }

  const driver = drivers[action.index % drivers.length];
  const request = requests[action.index % requests.length];
  if (!driver || !request) return;
  const state = await fetchTestDriverState(driver);
  const pickup = state.waypoints.findLast(({ kind }) => kind === 'pickup');

  if (action.type === 'serveWaypoint') {
    await serveWaypoint(app, driver, state, requests);
  } else if (action.type === 'cancelAsRider') {
    await cancelTestBooking(request.rider, request.booking).catch(expectErrorCode('BOOKING_STATUS_CONFLICT'));
  } else if (action.type === 'cancelAsDriver' && pickup) {
    await driver.api.request(cancelAssignmentEndpoint, { params: { id: pickup.bookingId } });
  } else if (action.type === 'decline' && state.offer) {
    await driver.api.request(declineOfferEndpoint, { params: { id: state.offer.id } });
  } else if (action.type === 'accept' && state.offer) {
    await acceptTestOffer(app, driver).then(
      (nextState) => recordDelays(scenario, state, nextState),
      expectErrorCode('OFFER_UNAVAILABLE'),
    );
  }
}

async function expectValidPlan({ context }: TestApp, driver: TestDriver) {
  const { waypoints } = await fetchTestDriverState(driver);
  const bookings = await context.database
    .selectFrom('bookings')
    .selectAll()
    .where('driverId', '=', driver.id)
    .where('endedAt', 'is', null)
    .execute();
  expect(new Set(waypoints.map(({ bookingId }) => bookingId))).toEqual(new Set(bookings.map(({ id }) => id)));

  let seatCount = 0;
  for (const booking of bookings) {
    const kinds = waypoints.filter(({ bookingId }) => bookingId === booking.id).map(({ kind }) => kind);
    expect(kinds).toEqual(booking.status === 'onTrip' ? ['dropOff'] : ['pickup', 'dropOff']);
    if (booking.status === 'onTrip') seatCount += booking.seatCount;
    else expect(booking.status).toBe(waypoints[0]?.bookingId === booking.id ? 'driverArriving' : 'matched');
  }
  for (const waypoint of waypoints) {
    seatCount += waypoint.kind === 'pickup' ? waypoint.seatCount : -waypoint.seatCount;
    expect(seatCount).toBeLessThanOrEqual(4);
  }
}

/** Returns the largest delay of any booking. */
async function runActions(app: TestApp, actions: Action[]) {
  const { router } = await getPlanningContext({ ...app.context, now: app.context.clock.now() }, app.campusId);
  const drivers = [
    await createTestDriver(app),
    await createTestDriver(app, { position: await getTestStop(app, 'West Gate') }),
  ];
  const scenario: Scenario = { app, router, drivers, requests: [], delaySecondsByBookingId: new Map() };

  for (const action of actions) {
    await applyAction(scenario, action);
    for (const driver of drivers) await expectValidPlan(app, driver);
    await app.jobClock.setTime(app.jobClock.now() + 1);
  }
  return Math.max(0, ...scenario.delaySecondsByBookingId.values());
}

test('keeps every plan valid under a random sequence of actions', async ({ appFactory }) => {
  const largestDelaysSeconds: number[] = [];
  const property = fc.asyncProperty(
    fc.array(actionArbitrary, { minLength: ACTION_COUNT, maxLength: ACTION_COUNT }),
    async (actions) => {
      const app = await appFactory.createApp();
      const largestDelaySeconds = await runActions(app, actions).finally(app.close);
      expect(largestDelaySeconds).toBeLessThanOrEqual(MAX_DETOUR_SECONDS);
      largestDelaysSeconds.push(largestDelaySeconds);
    },
  );

  await fc.assert(property, { seed: 2027, numRuns: 4, endOnFailure: true });

  // The runs prove nothing about the limit unless some booking comes close to it.
  expect(Math.max(...largestDelaysSeconds)).toBeGreaterThan(400);
});
