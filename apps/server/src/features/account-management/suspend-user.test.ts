import { HOUR_MS } from '@campus-ride/domain/time/durations';
import { buildTestBookingRequest, createTestBooking, dropOffTestRider } from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { acceptTestOffer, fetchTestDriverState } from '@campus-ride/test-support/drivers';
import { acceptTestInvite, createTestGroup, fetchGroup } from '@campus-ride/test-support/groups';
import { runOperatorCommand } from '@campus-ride/test-support/operator';
import { createMatchedRide, createRequestedRide } from '@campus-ride/test-support/ride-fixtures';
import { saveTestRoutine } from '@campus-ride/test-support/routines';
import { createRideOnTrip } from '@campus-ride/test-support/safety';
import { test } from '@campus-ride/test-support/server-test';
import { createTestRider, type TestUser } from '@campus-ride/test-support/users';
import { expect } from 'vitest';
import { getBooking } from '../booking-records/queries.ts';
import { createBooking } from '../bookings/create-booking.ts';
import { listRoutines } from '../routines/queries.ts';
import { getBookingRecord } from '../support/get-booking-record.ts';

function suspendTestUser(app: TestApp, user: TestUser) {
  return runOperatorCommand(app, ['user', 'suspend', user.email]);
}

test('cancels a scheduled booking', async ({ app }) => {
  const { rider, booking } = await createRequestedRide(app, { leadTimeMs: HOUR_MS });

  await suspendTestUser(app, rider);

  expect((await getBooking(app.context.database, booking.id)).cancellationReason).toBe('operator');
});

test('frees a driver who is driving to the pickup', async ({ app }) => {
  const { rider, driver } = await createMatchedRide(app);

  await suspendTestUser(app, rider);

  expect((await fetchTestDriverState(driver)).waypoints).toEqual([]);
});

test('does not send the driver on to a second pickup that it also cancels', async ({ app }) => {
  const { rider, driver } = await createMatchedRide(app);
  const { id } = await createTestBooking(app, rider, { guest: { name: 'Kofi Mensah', phone: '+233501112223' } });
  await acceptTestOffer(app, driver);

  await suspendTestUser(app, rider);

  const { events } = await getBookingRecord(app.context.database, id);
  expect(events.map(({ type }) => type)).toEqual(['create', 'match', 'cancel']);
});

test('lets a trip in progress complete', async ({ app }) => {
  const { rider, driver, booking } = await createRideOnTrip(app);

  await suspendTestUser(app, rider);
  await dropOffTestRider(driver, booking);

  expect((await getBooking(app.context.database, booking.id)).status).toBe('completed');
});

test('pauses routines', async ({ app }) => {
  const rider = await createTestRider(app);
  await saveTestRoutine(app, rider);

  await suspendTestUser(app, rider);

  expect(await listRoutines(app.context.database, rider.id)).toMatchObject([{ status: 'paused' }]);
});

test.for([
  { phase: 'before', leadTimeMs: HOUR_MS, expectedStatus: 'withdrawn' },
  { phase: 'after', leadTimeMs: undefined, expectedStatus: 'accepted' },
])('leaves an accepted invite $expectedStatus $phase dispatch', async ({ leadTimeMs, expectedStatus }, { app }) => {
  const organiser = await createTestRider(app);
  const { booking, esi, yaw } = await createTestGroup(app, organiser, { leadTimeMs });
  await acceptTestInvite(esi);
  await acceptTestInvite(yaw);

  await suspendTestUser(app, esi);

  expect((await fetchGroup(organiser, booking)).members[0]?.status).toBe(expectedStatus);
});

test('refuses a booking request that was authenticated before the suspension', async ({ app }) => {
  const rider = await createTestRider(app);
  const request = await buildTestBookingRequest(app, rider);

  await suspendTestUser(app, rider);

  await expect(createBooking(app.context, rider.id, request)).rejects.toMatchObject({ code: 'ACCOUNT_SUSPENDED' });
});
