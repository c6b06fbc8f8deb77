import { getCampusEndpoint } from '@campus-ride/domain/campuses/endpoints';
import { listNearbyCarsEndpoint } from '@campus-ride/domain/drivers/endpoints';
import { lookUpInviteeEndpoint } from '@campus-ride/domain/groups/endpoints';
import { listPassProductsEndpoint } from '@campus-ride/domain/passes/endpoints';
import { createTestBooking, getTestStop } from '@campus-ride/test-support/bookings';
import { importTestCampus } from '@campus-ride/test-support/campus-variants';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { createTestDriver, fetchTestDriverState } from '@campus-ride/test-support/drivers';
import { test } from '@campus-ride/test-support/server-test';
import { createTestRider } from '@campus-ride/test-support/users';
import { grantTestPass } from '@campus-ride/test-support/wallet';
import { expect } from 'vitest';

/** The second campus has the same map as the first, so only the campus id can separate the two. */
async function createSecondCampus(app: TestApp) {
  const campusId = await importTestCampus(app, { slug: 'second', shortSharedSoloPesewas: 950 });
  return { campusId, rider: await createTestRider(app, { campusId }) };
}

test('each campus charges its own fare', async ({ app }) => {
  const { campusId, rider } = await createSecondCampus(app);

  const firstBooking = await createTestBooking(app, await createTestRider(app));
  const secondBooking = await createTestBooking(app, rider, { campusId });

  expect([firstBooking.farePesewas, secondBooking.farePesewas]).toEqual([800, 950]);
});

test('a campus lists only its own stops', async ({ app }) => {
  const { campusId, rider } = await createSecondCampus(app);

  expect((await rider.api.request(getCampusEndpoint, { params: { id: campusId } })).stops).toHaveLength(45);
});

test('a stop of another campus cannot be booked', async ({ app }) => {
  const { campusId, rider } = await createSecondCampus(app);
  const dropOff = await getTestStop(app, 'Main Library');

  await expect(createTestBooking(app, rider, { campusId, dropOff })).rejects.toMatchObject({
    code: 'STOP_UNAVAILABLE',
  });
});

test('a driver is offered no booking of another campus', async ({ app }) => {
  const { campusId, rider } = await createSecondCampus(app);
  const driver = await createTestDriver(app);

  await createTestBooking(app, rider, { campusId });

  expect((await fetchTestDriverState(driver)).offer).toBeNull();
});

test('a car of another campus is not nearby', async ({ app }) => {
  const { campusId, rider } = await createSecondCampus(app);
  await createTestDriver(app);

  expect(await rider.api.request(listNearbyCarsEndpoint, { params: { id: campusId }, querystring: {} })).toEqual({
    cars: [],
  });
});

test('a campus sells only its own pass products', async ({ app }) => {
  const { rider } = await createSecondCampus(app);

  expect((await rider.api.request(listPassProductsEndpoint, {})).products).toHaveLength(4);
});

test('a pass of another campus covers no ride', async ({ app }) => {
  const { campusId, rider } = await createSecondCampus(app);
  await grantTestPass(app, rider, { dayCount: 7 });

  await expect(createTestBooking(app, rider, { campusId, paymentMethod: 'pass' })).rejects.toMatchObject({
    code: 'PASS_UNAVAILABLE',
  });
});

test('a rider of another campus cannot be looked up', async ({ app }) => {
  const { rider } = await createSecondCampus(app);
  const { phone } = await createTestRider(app);

  await expect(rider.api.request(lookUpInviteeEndpoint, { body: { phone } })).rejects.toMatchObject({
    code: 'INVITEE_NOT_FOUND',
  });
});
