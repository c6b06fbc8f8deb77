import { quoteTripEndpoint } from '@campus-ride/domain/bookings/endpoints';
import { listDistancesEndpoint } from '@campus-ride/domain/pins/distance-endpoints';
import { createPinLocation } from '@campus-ride/domain/pins/pin-location';
import { buildTestTrip, getTestStop } from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { saveTestPin } from '@campus-ride/test-support/pins';
import { SAMPLE_POSITIONS } from '@campus-ride/test-support/sample-positions';
import { test } from '@campus-ride/test-support/server-test';
import { createTestRider, type TestUser } from '@campus-ride/test-support/users';
import { expect } from 'vitest';

async function fetchDistancesFromUnityHall(app: TestApp, rider: TestUser) {
  const origin = await getTestStop(app, 'Unity Hall');
  return rider.api.request(listDistancesEndpoint, { body: { campusId: app.campusId, origin } });
}

test('lists a distance for each stop', async ({ app }) => {
  const distancesById = await fetchDistancesFromUnityHall(app, await createTestRider(app));

  expect(Object.keys(distancesById)).toHaveLength(45);
});

test('gives the same distance as a quote', async ({ app }) => {
  const rider = await createTestRider(app);
  const pin = await saveTestPin(app, rider, 'Choir');
  const quote = await rider.api.request(quoteTripEndpoint, {
    body: await buildTestTrip(app, { dropOff: createPinLocation(pin) }),
  });

  expect(await fetchDistancesFromUnityHall(app, rider)).toHaveProperty(pin.id, quote.distanceMeters);
});

test('omits the pins of other riders', async ({ app }) => {
  const pin = await saveTestPin(app, await createTestRider(app), 'Choir');

  expect(await fetchDistancesFromUnityHall(app, await createTestRider(app))).not.toHaveProperty(pin.id);
});

test('refuses an origin that is off campus', async ({ app }) => {
  const rider = await createTestRider(app);
  const origin = { kind: 'pin', pinId: null, ...SAMPLE_POSITIONS.accra } as const;

  const request = rider.api.request(listDistancesEndpoint, { body: { campusId: app.campusId, origin } });

  await expect(request).rejects.toMatchObject({ code: 'PIN_OFF_CAMPUS' });
});
