import { deleteAccountEndpoint } from '@campus-ride/domain/profile/endpoints';
import { SECOND_MS, DAY_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { dropOffTestRider, getTestStop } from '@campus-ride/test-support/bookings';
import { confirmTestCash, fetchShownCash } from '@campus-ride/test-support/cash';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { reportTestPosition } from '@campus-ride/test-support/drivers';
import { driveTestCar } from '@campus-ride/test-support/driving';
import { createRideOnTrip } from '@campus-ride/test-support/safety';
import { test } from '@campus-ride/test-support/server-test';
import { expect } from 'vitest';
import { listRidePositions } from './position-history.ts';

/** The history holds the arrival, one report from Engineering, and the drop-off. */
async function createRecordedRide(app: TestApp) {
  const { rider, driver, booking } = await createRideOnTrip(app);
  await advanceClock(app, 5 * SECOND_MS);
  await reportTestPosition(app, driver, await getTestStop(app, 'Engineering'));
  await advanceClock(app, 5 * SECOND_MS);
  await dropOffTestRider(driver, booking);
  await confirmTestCash(driver, await fetchShownCash(driver));
  return { rider, driver, listPositions: () => listRidePositions(app.context.database, String(booking.rideId)) };
}

test('records the positions of a ride in order', async ({ app }) => {
  const { listPositions } = await createRecordedRide(app);

  expect((await listPositions()).map(({ lat }) => lat.toFixed(3))).toEqual(['7.414', '7.423', '7.425']);
});

test('records no position after the ride has ended', async ({ app }) => {
  const { driver, listPositions } = await createRecordedRide(app);

  await driveTestCar(app, driver, ['Main Gate']);

  expect(await listPositions()).toHaveLength(3);
});

test.for([
  { dayCount: 29, positionCount: 3 },
  { dayCount: 30, positionCount: 0 },
])('keeps $positionCount positions after $dayCount days', async ({ dayCount, positionCount }, { app }) => {
  const { listPositions } = await createRecordedRide(app);

  await advanceClock(app, dayCount * DAY_MS);

  expect(await listPositions()).toHaveLength(positionCount);
});

test.for(['rider', 'driver'] as const)('erases the positions with the account of the %s', async (role, { app }) => {
  const ride = await createRecordedRide(app);

  await ride[role].api.request(deleteAccountEndpoint, { body: { expectedBalancePesewas: 0 } });

  expect(await ride.listPositions()).toEqual([]);
});
