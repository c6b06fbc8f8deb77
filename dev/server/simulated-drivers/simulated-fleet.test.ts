import { setDutyEndpoint } from '@campus-ride/domain/dispatch/endpoints';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { getBooking } from '@campus-ride/server/features/booking-records/queries';
import { listOnlineDrivers } from '@campus-ride/server/features/drivers/position-queries';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { fetchBooking } from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { createTestDriver } from '@campus-ride/test-support/drivers';
import { requestTestRide } from '@campus-ride/test-support/pooling';
import { test } from '@campus-ride/test-support/server-test';
import { expect } from 'vitest';
import { createSimulatedFleet } from './simulated-fleet.ts';

const STEP_SECONDS = 3;

async function startFleet(app: TestApp) {
  const fleet = await createSimulatedFleet({
    context: app.context,
    serverUrl: app.url,
    getPickupCode: async (bookingId) => (await getBooking(app.context.database, bookingId)).pickupCode,
    campusId: app.campusId,
  });
  await fleet.runStep(0);
  return fleet;
}

function listDrivers(app: TestApp) {
  return listOnlineDrivers(app.context.database, app.campusId, app.context.clock.now());
}

test('completes a 2.1 km cash ride in about two minutes', async ({ app }) => {
  const fleet = await startFleet(app);
  const { rider, booking } = await requestTestRide(app);

  for (let elapsedSeconds = 0; elapsedSeconds < 135; elapsedSeconds += STEP_SECONDS) {
    await advanceClock(app, STEP_SECONDS * SECOND_MS);
    await fleet.runStep(STEP_SECONDS * SECOND_MS);
  }

  expect(await fetchBooking(rider, booking)).toMatchObject({ status: 'completed', charge: { status: 'paid' } });
});

test('goes off duty while a person is on duty', async ({ app }) => {
  const fleet = await startFleet(app);
  const person = await createTestDriver(app, { plate: 'GR 2207-25' });

  await fleet.runStep(0);

  expect(await listDrivers(app)).toMatchObject([{ driverId: person.id }]);
});

test('returns to duty when the person goes off duty', async ({ app }) => {
  const person = await createTestDriver(app, { plate: 'GR 2207-25' });
  const fleet = await startFleet(app);
  await person.api.request(setDutyEndpoint, { body: { isOnDuty: false } });

  await fleet.runStep(0);

  expect(await listDrivers(app)).toHaveLength(6);
});

test('reuses its drivers after a restart', async ({ app }) => {
  await startFleet(app);

  await startFleet(app);

  expect(await listDrivers(app)).toHaveLength(6);
});

test('keeps reporting positions after a restart', async ({ app }) => {
  await startFleet(app);
  await advanceClock(app, 61 * SECOND_MS);

  await startFleet(app);

  expect(await listDrivers(app)).toHaveLength(6);
});
