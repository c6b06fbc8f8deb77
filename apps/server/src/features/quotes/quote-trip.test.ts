import { quoteTripEndpoint } from '@campus-ride/domain/bookings/endpoints';
import { formatDistance } from '@campus-ride/domain/fares/format-distance';
import { buildTestTrip, type TestTripOptions } from '@campus-ride/test-support/bookings';
import { importTestCampus } from '@campus-ride/test-support/campus-variants';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { FakeRouter, installRouter } from '@campus-ride/test-support/fake-router';
import { test } from '@campus-ride/test-support/server-test';
import { disableRouter } from '@campus-ride/test-support/trip-options';
import { createTestRider } from '@campus-ride/test-support/users';
import { expect } from 'vitest';

async function fetchQuote(app: TestApp, options?: TestTripOptions) {
  const rider = await createTestRider(app);
  return rider.api.request(quoteTripEndpoint, { body: await buildTestTrip(app, options) });
}

test.for([
  { dropOff: 'Main Library', distance: '2.1 km', band: 'short' },
  { dropOff: 'Livestock Farm', distance: '5.0 km', band: 'long' },
])('quotes $distance to $dropOff as a $band trip', async ({ dropOff, distance, band }, { app }) => {
  const quote = await fetchQuote(app, { dropOff });

  expect([formatDistance(quote.distanceMeters), quote.tariff.band]).toEqual([distance, band]);
});

test('quotes the new fares after an import', async ({ app }) => {
  await fetchQuote(app);

  await importTestCampus(app, { shortSharedSoloPesewas: 900 });

  expect((await fetchQuote(app)).tariff.sharedSoloPesewas).toBe(900);
});

test('refuses a destination that equals the pickup', async ({ app }) => {
  await expect(fetchQuote(app, { dropOff: 'Unity Hall' })).rejects.toMatchObject({ code: 'SAME_PICKUP_AND_DROP_OFF' });
});

test('refuses locations with no route between them', async ({ app }) => {
  installRouter(app, new FakeRouter(Infinity));

  await expect(fetchQuote(app)).rejects.toMatchObject({ code: 'NO_ROUTE' });
});

test('refuses a pin outside the campus', async ({ app }) => {
  const dropOff = { kind: 'pin', pinId: null, lat: 5.65, lng: -0.19 } as const;

  await expect(fetchQuote(app, { dropOff })).rejects.toMatchObject({ code: 'PIN_OFF_CAMPUS' });
});

test('refuses a campus that is not live', async ({ app }) => {
  await importTestCampus(app, { isLive: false });

  await expect(fetchQuote(app)).rejects.toMatchObject({ code: 'CAMPUS_NOT_LIVE' });
});

test('reports a router failure as ROUTER_UNAVAILABLE', async ({ app }) => {
  disableRouter(app);

  await expect(fetchQuote(app)).rejects.toMatchObject({ code: 'ROUTER_UNAVAILABLE' });
});
