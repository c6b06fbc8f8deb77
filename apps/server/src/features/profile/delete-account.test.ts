import { deleteAccountEndpoint } from '@campus-ride/domain/profile/endpoints';
import { HOUR_MS } from '@campus-ride/domain/time/durations';
import { runDueJobs } from '@campus-ride/test-support/advance-clock';
import {
  completeTestRide,
  createTestBooking,
  createTestPinLocation,
  fetchBooking,
} from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { listTables } from '@campus-ride/test-support/database-snapshot';
import { acceptTestOffer, createTestDriver } from '@campus-ride/test-support/drivers';
import { acceptTestInvite, createTestGroup } from '@campus-ride/test-support/groups';
import { completePaymentPage, createTestTopUp, submitPaymentDetails } from '@campus-ride/test-support/payments';
import { saveTestPin } from '@campus-ride/test-support/pins';
import { saveTestRoutine } from '@campus-ride/test-support/routines';
import { reportTestSos } from '@campus-ride/test-support/safety';
import { SAMPLE_POSITIONS } from '@campus-ride/test-support/sample-positions';
import { saveTestTrip } from '@campus-ride/test-support/saved-trips';
import { test } from '@campus-ride/test-support/server-test';
import { signInThroughApi } from '@campus-ride/test-support/sign-in';
import { openUserSocket } from '@campus-ride/test-support/sockets';
import { createTestRider, type TestUser } from '@campus-ride/test-support/users';
import { creditTestWallet } from '@campus-ride/test-support/wallet';
import { sql } from 'kysely';
import { expect } from 'vitest';
import type { Database } from '../../database/schema.ts';
import { getBooking } from '../booking-records/queries.ts';

function deleteAccount(user: TestUser, expectedBalancePesewas = 0) {
  return user.api.request(deleteAccountEndpoint, { body: { expectedBalancePesewas } });
}

async function listTablesContaining(database: Database, values: string[]) {
  const matches = [];
  for (const { name } of await listTables(database)) {
    const { rows } = await sql.raw(`table ${name}`).execute(database);
    matches.push(...values.filter((value) => JSON.stringify(rows).includes(value)).map((value) => `${name}: ${value}`));
  }
  return matches;
}

/** Uses every feature that stores personal data, and leaves a balance of 13 cedis. */
async function createRiderWithHistory(app: TestApp) {
  const trustedContact = { name: 'Auntie Akos', phone: '+233209998887' };
  const guest = { name: 'Kofi Guest', phone: '+233501112223' };
  const rider = await createTestRider(app, { name: 'Adwoa Nyarko', trustedContact });
  const position = { ...SAMPLE_POSITIONS.nearGreatHall, lat: 7.41840123 };
  const { id: pinId, lat, lng, label } = await saveTestPin(app, rider, 'Private hostel', position);
  const dropOff = { kind: 'pin', pinId, lat, lng };
  const now = app.context.clock.now().toISOString();

  await completePaymentPage(app, (await createTestTopUp(rider, 2000)).pageUrl, { phone: rider.phone });
  const booking = await completeTestRide(
    app,
    await createTestBooking(app, rider, { dropOff, guest, paymentMethod: 'wallet' }),
  );
  await saveTestTrip(app, rider, { dropOff });
  await saveTestRoutine(app, rider, { dropOff });
  await createTestGroup(app, rider, { leadTimeMs: 3 * HOUR_MS });
  await reportTestSos(app, rider, { bookingId: booking.id, position: { lat, lng, reportedAt: now } });
  await runDueJobs(app);

  const personalValues = [
    'Adwoa',
    'Nyarko',
    rider.email,
    rider.phone,
    label,
    String(lat),
    ...Object.values(trustedContact),
    ...Object.values(guest),
  ];
  return { rider, personalValues };
}

test('leaves no personal value outside the records of an incident', async ({ app }) => {
  const { rider, personalValues } = await createRiderWithHistory(app);

  await rider.api.request(deleteAccountEndpoint, {
    body: { expectedBalancePesewas: 1300, payoutPhone: '+233270001112' },
  });

  const matches = await listTablesContaining(app.context.database, personalValues);
  expect(matches.filter((match) => !match.startsWith('incident'))).toEqual([]);
});

test('records the balance as a refund due', async ({ app }) => {
  const rider = await createTestRider(app);
  await creditTestWallet(app, rider, 2000);

  await deleteAccount(rider, 2000);

  expect(await app.context.database.selectFrom('refundsDue').selectAll().execute()).toMatchObject([
    { amountPesewas: 2000, payoutPhone: rider.phone },
  ]);
});

test('is refused when the balance differs from the one shown', async ({ app }) => {
  const rider = await createTestRider(app);
  await creditTestWallet(app, rider, 2000);

  await expect(deleteAccount(rider, 0)).rejects.toMatchObject({ code: 'ACCOUNT_BALANCE_CHANGED' });
});

test.for(['rider', 'driver'])('is refused to the %s of a ride in progress', async (role, { app }) => {
  const users = { rider: await createTestRider(app), driver: await createTestDriver(app) };
  await createTestBooking(app, users.rider);
  await acceptTestOffer(app, users.driver);

  await expect(deleteAccount(users[role])).rejects.toMatchObject({ code: 'ACCOUNT_HAS_ACTIVE_RIDE' });
});

test('is refused during a pending payment', async ({ app }) => {
  const rider = await createTestRider(app);
  await submitPaymentDetails((await createTestTopUp(rider, 2000)).pageUrl);

  await expect(deleteAccount(rider)).rejects.toMatchObject({ code: 'ACCOUNT_HAS_PENDING_PAYMENT' });
});

test('cancels future rides', async ({ app }) => {
  const rider = await createTestRider(app);
  const booking = await createTestBooking(app, rider, { leadTimeMs: 3 * HOUR_MS });

  await deleteAccount(rider);

  expect(await getBooking(app.context.database, booking.id)).toMatchObject({ status: 'cancelled' });
});

test("closes the user's sockets", async ({ app }) => {
  const rider = await createTestRider(app);
  const socket = await openUserSocket(app, rider);

  await deleteAccount(rider);

  expect(await socket.closeCode).toBe(4401);
});

test('frees the email for a new account', async ({ app }) => {
  const rider = await createTestRider(app);
  await deleteAccount(rider);

  const { profile } = await signInThroughApi(app, rider);

  expect(profile.id).not.toBe(rider.id);
});

test('keeps the fare of a past ride without its route', async ({ app }) => {
  const rider = await createTestRider(app);
  const booking = await completeTestRide(app, await createTestBooking(app, rider));

  await deleteAccount(rider);

  expect(await getBooking(app.context.database, booking.id)).toMatchObject({
    pickup: { name: 'Removed location', lat: 0, lng: 0 },
    dropOff: { name: 'Removed location', lat: 0, lng: 0 },
    routePolyline: '',
    endPosition: null,
    farePesewas: 800,
  });
});

test("drops a member's seat from a future group ride", async ({ app }) => {
  const organiser = await createTestRider(app);
  const { booking, esi } = await createTestGroup(app, organiser, { leadTimeMs: HOUR_MS });
  await acceptTestInvite(esi);

  await deleteAccount(esi);

  expect((await fetchBooking(organiser, booking)).seatCount).toBe(2);
});

test("keeps a group's stops in another member's history", async ({ app }) => {
  const organiser = await createTestRider(app);
  const { booking, esi } = await createTestGroup(app, organiser, { leadTimeMs: HOUR_MS });
  await acceptTestInvite(esi);

  await deleteAccount(organiser);

  expect((await fetchBooking(esi, booking)).pickup.name).toBe('Unity Hall');
});

test("erases the organiser's pin from another member's history", async ({ app }) => {
  const organiser = await createTestRider(app);
  const pickup = await createTestPinLocation(app, organiser, 'My room');
  const { booking, esi } = await createTestGroup(app, organiser, { pickup, leadTimeMs: HOUR_MS });
  await acceptTestInvite(esi);

  await deleteAccount(organiser);

  expect((await fetchBooking(esi, booking)).pickup.name).toBe('Removed location');
});
