import { acceptOfferEndpoint } from '@campus-ride/domain/dispatch/endpoints';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { acceptTestOffer, createTestDriver, fetchTestOffer } from '@campus-ride/test-support/drivers';
import { fetchNotifications } from '@campus-ride/test-support/notifications';
import { createTwoDrivers } from '@campus-ride/test-support/offers';
import { matchTestRide, requestTestRide } from '@campus-ride/test-support/pooling';
import { test } from '@campus-ride/test-support/server-test';
import { expect } from 'vitest';

test('makes a booking driverArriving when an idle driver accepts', async ({ app }) => {
  const { booking } = await matchTestRide(app, await createTestDriver(app));

  expect(booking).toMatchObject({ status: 'driverArriving', driver: { vehicle: { plate: 'AS 4821-24' } } });
});

test.for([
  { kind: 'driverAssigned', title: 'Kwame accepted your ride' },
  { kind: 'driverArriving', title: 'Kwame is on the way' },
] as const)('sends the $kind notification when an idle driver accepts', async ({ kind, title }, { app }) => {
  const { rider } = await matchTestRide(app, await createTestDriver(app));

  expect(await fetchNotifications(rider, kind)).toMatchObject([{ title }]);
});

test("does not ask a guest's booker to meet the driver", async ({ app }) => {
  const guest = { name: 'Akos Darko', phone: '0245550101' };

  const { rider } = await matchTestRide(app, await createTestDriver(app), { guest });

  expect(await fetchNotifications(rider, 'driverArriving')).toMatchObject([
    { body: 'Picking up Akos at Unity Hall. White Toyota Vitz, AS 4821-24.' },
  ]);
});

test('returns the same state for a replayed acceptance', async ({ app }) => {
  const driver = await createTestDriver(app);
  await requestTestRide(app);
  const { id } = await fetchTestOffer(driver);
  const state = await acceptTestOffer(app, driver);

  expect(await driver.api.request(acceptOfferEndpoint, { params: { id } })).toEqual(state);
});

test('refuses an acceptance after 15 s, even before the expiry job has run', async ({ app }) => {
  const driver = await createTestDriver(app);
  await requestTestRide(app);
  const { id } = await fetchTestOffer(driver);

  await app.jobClock.setTime(app.jobClock.now() + 15 * SECOND_MS);

  await expect(driver.api.request(acceptOfferEndpoint, { params: { id } })).rejects.toMatchObject({
    code: 'OFFER_UNAVAILABLE',
  });
});

test('hides an offer from another driver', async ({ app }) => {
  const { nearDriver, farDriver } = await createTwoDrivers(app);
  await requestTestRide(app);
  const { id } = await fetchTestOffer(nearDriver);

  await expect(farDriver.api.request(acceptOfferEndpoint, { params: { id } })).rejects.toMatchObject({
    code: 'NOT_FOUND',
  });
});
