import { deletePinEndpoint } from '@campus-ride/domain/pins/endpoints';
import { deleteSavedTripEndpoint, listSavedTripsEndpoint } from '@campus-ride/domain/saved-trips/endpoints';
import { createTestPinLocation } from '@campus-ride/test-support/bookings';
import { importTestCampus } from '@campus-ride/test-support/campus-variants';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { saveTestTrip } from '@campus-ride/test-support/saved-trips';
import { test } from '@campus-ride/test-support/server-test';
import { createTestRider, type TestUser } from '@campus-ride/test-support/users';
import { expect } from 'vitest';
import { getCampus } from '../campuses/get-campus.ts';

function fetchSavedTrips(app: TestApp, rider: TestUser) {
  return rider.api.request(listSavedTripsEndpoint, { querystring: { campusId: app.campusId } });
}

test('lists a saved trip with the current prices', async ({ app }) => {
  const rider = await createTestRider(app);
  await saveTestTrip(app, rider);

  await importTestCampus(app, { shortSharedSoloPesewas: 900 });

  expect(await fetchSavedTrips(app, rider)).toMatchObject([
    { dropOff: { name: 'Main Library' }, tariff: { sharedSoloPesewas: 900 } },
  ]);
});

test('saves the same trip once', async ({ app }) => {
  const rider = await createTestRider(app);

  await Promise.all([saveTestTrip(app, rider), saveTestTrip(app, rider)]);

  expect(await fetchSavedTrips(app, rider)).toHaveLength(1);
});

test('keeps a trip bookable after its pin is deleted', async ({ app }) => {
  const rider = await createTestRider(app);
  const pickup = await createTestPinLocation(app, rider, 'My room');
  await saveTestTrip(app, rider, { pickup });

  await rider.api.request(deletePinEndpoint, { params: { id: pickup.pinId } });

  expect(await fetchSavedTrips(app, rider)).toMatchObject([
    { pickup: { name: 'Pin near Unity Hall' }, tariff: { band: 'short' } },
  ]);
});

test('lists a trip without prices after its stop is removed', async ({ app }) => {
  const rider = await createTestRider(app);
  await saveTestTrip(app, rider);

  await importTestCampus(app, { removedStopName: 'Main Library' });

  expect(await fetchSavedTrips(app, rider)).toMatchObject([{ dropOff: { name: 'Main Library' }, tariff: null }]);
});

test('deletes a saved trip', async ({ app }) => {
  const rider = await createTestRider(app);
  const { id } = await saveTestTrip(app, rider);

  await rider.api.request(deleteSavedTripEndpoint, { params: { id } });

  expect(await fetchSavedTrips(app, rider)).toEqual([]);
});

test("refuses the id of another rider's saved trip", async ({ app }) => {
  const { id } = await saveTestTrip(app, await createTestRider(app));

  await expect(saveTestTrip(app, await createTestRider(app), { id })).rejects.toMatchObject({ code: 'ID_CONFLICT' });
});

test('refuses a 21st saved trip', async ({ app }) => {
  const rider = await createTestRider(app);
  const { stops } = await getCampus(app.context.database, app.campusId);
  const destinations = stops.filter((stop) => stop.name !== 'Unity Hall').slice(0, 20);
  for (const stop of destinations) await saveTestTrip(app, rider, { dropOff: stop.name });

  await expect(saveTestTrip(app, rider, { seatCount: 2 })).rejects.toMatchObject({ code: 'SAVED_TRIP_LIMIT_REACHED' });
});
