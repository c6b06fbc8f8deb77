import { decodePolyline } from '@campus-ride/domain/geometry/polyline';
import {
  cancelTestBooking,
  createTestBooking,
  dropOffTestRider,
  fetchBooking,
  getTestStop,
} from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import {
  acceptTestOffer,
  createTestDriver,
  pickUpTestRider,
  reportTestPosition,
} from '@campus-ride/test-support/drivers';
import { FakeRouter, installRouter } from '@campus-ride/test-support/fake-router';
import { fetchRideView, matchTestRide, type RiderBooking } from '@campus-ride/test-support/pooling';
import { test } from '@campus-ride/test-support/server-test';
import { openTestSocket } from '@campus-ride/test-support/sockets';
import { createTestRider } from '@campus-ride/test-support/users';
import { expect } from 'vitest';

const PIN = { kind: 'pin', pinId: null, lat: 7.42283, lng: -0.36381 } as const;

/** Both riders are aboard at Unity Hall. The second leaves first, at a pin. Every leg takes 100 s. */
async function createPoolWithPin(app: TestApp) {
  const router = new FakeRouter(100);
  installRouter(app, router);
  const unityHall = await getTestStop(app, 'Unity Hall');
  router.setDurationSeconds(unityHall, await getTestStop(app, 'Main Library'), 200);

  const driver = await createTestDriver(app, { position: unityHall });
  const first = await matchTestRide(app, driver);
  const second = await matchTestRide(app, driver, { dropOff: PIN });
  await pickUpTestRider(driver, first.booking);
  await pickUpTestRider(driver, second.booking);
  return { driver, first, second };
}

async function fetchViewsAsText(ride: RiderBooking) {
  return JSON.stringify([await fetchRideView(ride), await fetchBooking(ride.rider, ride.booking)]);
}

async function openRideSocket(server: { url: string }, { rider, booking }: RiderBooking, query = '') {
  const socket = await openTestSocket(server, `/ride/${booking.rideId}${query}`, rider.sessionToken);
  return { ...socket, snapshot: await socket.waitForMessage('snapshot') };
}

test('counts the stops that come before the rider’s own', async ({ app }) => {
  const { first } = await createPoolWithPin(app);

  expect(await fetchRideView(first)).toMatchObject({
    isSharing: true,
    precedingPickupCount: 0,
    precedingDropOffCount: 1,
  });
});

test('gives each rider in a car their own ETA', async ({ app }) => {
  const { first, second } = await createPoolWithPin(app);

  expect([await fetchRideView(first), await fetchRideView(second)]).toMatchObject([
    { etaSeconds: 230 },
    { etaSeconds: 100 },
  ]);
});

test('omits another rider’s pin from the route', async ({ app }) => {
  const { first } = await createPoolWithPin(app);

  const { routePolyline } = await fetchRideView(first);

  expect(decodePolyline(routePolyline).map(({ lng }) => lng)).toEqual([-0.36661, -0.35698]);
});

test('ends the route at the rider’s own pin', async ({ app }) => {
  const { second } = await createPoolWithPin(app);

  const { routePolyline } = await fetchRideView(second);

  expect(decodePolyline(routePolyline).at(-1)).toEqual({ lat: 7.42283, lng: -0.36381 });
});

test('shows a rider no phone, pin or booking id of anyone else in the car', async ({ app }) => {
  const { driver, first, second } = await createPoolWithPin(app);

  const responseText = await fetchViewsAsText(first);

  const privateValues = [driver.phone, second.rider.phone, '7.42283', second.booking.id];
  expect(privateValues.filter((value) => responseText.includes(value))).toEqual([]);
});

test('shows a rider only their own pickup code', async ({ app }) => {
  const { first } = await createPoolWithPin(app);

  const responseText = await fetchViewsAsText(first);

  expect(responseText.match(/(?<=")\d{4}(?=")/g)).toEqual([first.booking.pickupCode]);
});

test('hides a booking’s view from another rider in the same car', async ({ app }) => {
  const { first, second } = await createPoolWithPin(app);

  await expect(fetchRideView({ rider: first.rider, booking: second.booking })).rejects.toMatchObject({
    code: 'NOT_FOUND',
  });
});

test('hides a ride from a user who is not in it', async ({ app }) => {
  const { booking } = await matchTestRide(app, await createTestDriver(app));

  await expect(fetchRideView({ rider: await createTestRider(app), booking })).rejects.toMatchObject({
    code: 'NOT_FOUND',
  });
});

test('hides a ride from a rider who has cancelled', async ({ app }) => {
  const driver = await createTestDriver(app);
  const { rider, booking } = await matchTestRide(app, driver);
  await matchTestRide(app, driver);

  await cancelTestBooking(rider, booking);

  await expect(fetchRideView({ rider, booking })).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

test('closes the socket of a rider who is dropped off while the ride continues', async ({ app }) => {
  const { driver, second } = await createPoolWithPin(app);
  const socket = await openRideSocket(app, second);

  await dropOffTestRider(driver, second.booking);

  expect(await socket.closeCode).toBe(4404);
});

test('sends a new snapshot when another rider joins', async ({ app }) => {
  const driver = await createTestDriver(app);
  const socket = await openRideSocket(app, await matchTestRide(app, driver));

  await matchTestRide(app, driver);

  expect(await socket.waitForMessage('snapshot', (message) => message !== socket.snapshot)).toMatchObject({
    ride: { version: 2, isSharing: true },
  });
});

test('selects the view of a guest’s booking by bookingId', async ({ app }) => {
  const driver = await createTestDriver(app);
  const host = await matchTestRide(app, driver);
  const guestBooking = await createTestBooking(app, host.rider, { guest: { name: 'Kofi', phone: '+233201234567' } });
  await acceptTestOffer(app, driver);

  const { snapshot } = await openRideSocket(app, host, `?bookingId=${guestBooking.id}`);

  expect(snapshot).toMatchObject({ ride: { bookingId: guestBooking.id } });
});

test('sends a position on the route to a socket of another server, without geometry', async ({ app, secondServer }) => {
  const driver = await createTestDriver(app);
  const socket = await openRideSocket(secondServer, await matchTestRide(app, driver));

  await reportTestPosition(app, driver, { lat: 7.41394, lng: -0.36661 });

  expect(await socket.waitForMessage('position')).toEqual({
    type: 'position',
    car: [7.41394, -0.36661, 90, Date.parse('2027-01-11T09:41:00.000Z'), 0],
  });
});

test('sends a new route when the car leaves the previous one', async ({ app }) => {
  const driver = await createTestDriver(app);
  const socket = await openRideSocket(app, await matchTestRide(app, driver));

  await reportTestPosition(app, driver, await getTestStop(app, 'Main Gate'));

  expect(await socket.waitForMessage('position')).toHaveProperty('routePolyline');
});
