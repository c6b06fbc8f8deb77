import { estimatePickupEndpoint } from '@campus-ride/domain/dispatch/endpoints';
import { getTestStop } from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { createTestDriver } from '@campus-ride/test-support/drivers';
import { FakeRouter, installRouter } from '@campus-ride/test-support/fake-router';
import { matchTestRide } from '@campus-ride/test-support/pooling';
import { test } from '@campus-ride/test-support/server-test';
import { createTestRider } from '@campus-ride/test-support/users';
import { expect } from 'vitest';

async function fetchEstimate(app: TestApp) {
  const rider = await createTestRider(app);
  const pickup = await getTestStop(app, 'Unity Hall');
  const dropOff = await getTestStop(app, 'Main Library');
  return rider.api.request(estimatePickupEndpoint, { body: { campusId: app.campusId, pickup, dropOff, seatCount: 1 } });
}

test.for([
  { option: 'ownCar', latestArrivalAt: '2027-01-11T09:47:30.000Z' },
  { option: 'shared', latestArrivalAt: '2027-01-11T09:55:30.000Z' },
] as const)('estimates the times of $option', async ({ option, latestArrivalAt }, { app }) => {
  installRouter(app, new FakeRouter(180));
  await createTestDriver(app);

  const estimate = await fetchEstimate(app);

  expect(estimate[option]).toEqual({
    pickupEtaSeconds: 180,
    earliestArrivalAt: '2027-01-11T09:47:30.000Z',
    latestArrivalAt,
  });
});

test('estimates only a shared ride when the only car is busy for over 10 minutes', async ({ app }) => {
  installRouter(app, new FakeRouter(300));
  await matchTestRide(app, await createTestDriver(app));

  expect(await fetchEstimate(app)).toMatchObject({ shared: { pickupEtaSeconds: 330 }, ownCar: null });
});

test('estimates nothing when no driver is on duty', async ({ app }) => {
  expect(await fetchEstimate(app)).toEqual({ shared: null, ownCar: null });
});
