import { fetchBooking, getTestStop } from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { acceptTestOffer, createTestDriver, pickUpTestRider } from '@campus-ride/test-support/drivers';
import { FakeRouter, installRouter } from '@campus-ride/test-support/fake-router';
import { matchTestRide, requestTestRide } from '@campus-ride/test-support/pooling';
import { test } from '@campus-ride/test-support/server-test';
import { expect } from 'vitest';

const DIRECT_SECONDS = 600;
const LEG_SECONDS = 300;
/** Far enough that pooling costs less at either detour, so only the limit can refuse it. */
const IDLE_APPROACH_SECONDS = 1800;
const TWO_WAYPOINTS_SECONDS = 60;

/**
 * One car is carrying a rider from Unity Hall to Main Library, and another is idle. Serving the new request on the way
 * delays that rider by `detourMinutes`. The campus's limit is 8.
 */
async function requestRideWithDetour(app: TestApp, detourMinutes: number) {
  const unityHall = await getTestStop(app, 'Unity Hall');
  const pickup = await getTestStop(app, 'Great Hall');
  const dropOff = await getTestStop(app, 'Engineering');
  const westGate = await getTestStop(app, 'West Gate');
  const lastLegSeconds = DIRECT_SECONDS + detourMinutes * 60 - 2 * LEG_SECONDS - TWO_WAYPOINTS_SECONDS;

  const router = new FakeRouter(DIRECT_SECONDS);
  router.setDurationSeconds(unityHall, pickup, LEG_SECONDS);
  router.setDurationSeconds(pickup, dropOff, LEG_SECONDS);
  router.setDurationSeconds(dropOff, await getTestStop(app, 'Main Library'), lastLegSeconds);
  router.setDurationSeconds(westGate, pickup, IDLE_APPROACH_SECONDS);
  installRouter(app, router);

  const busyDriver = await createTestDriver(app, { position: unityHall });
  await pickUpTestRider(busyDriver, (await matchTestRide(app, busyDriver)).booking);
  const idleDriver = await createTestDriver(app, { position: westGate });
  return { busyDriver, idleDriver, ...(await requestTestRide(app, { pickup, dropOff })) };
}

test('acceptance 7: a 12-minute detour gives an own-car match at the shared quote', async ({ app }) => {
  const { idleDriver, rider, booking } = await requestRideWithDetour(app, 12);

  await acceptTestOffer(app, idleDriver);

  expect(await fetchBooking(rider, booking)).toMatchObject({ matchKind: 'ownCar', farePesewas: 800 });
});

test('acceptance 7: the same request with an 8-minute detour is pooled', async ({ app }) => {
  const { busyDriver, rider, booking } = await requestRideWithDetour(app, 8);

  await acceptTestOffer(app, busyDriver);

  expect(await fetchBooking(rider, booking)).toMatchObject({ matchKind: 'pooled', farePesewas: 800 });
});
