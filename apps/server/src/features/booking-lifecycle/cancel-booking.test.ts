import { HOUR_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import {
  cancelTestBooking,
  completeTestRide,
  createTestBooking,
  fetchBooking,
  getTestStop,
} from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { createTestDriver, startTestTrip } from '@campus-ride/test-support/drivers';
import { acceptTestInvite, createTestGroup, fetchGroup } from '@campus-ride/test-support/groups';
import { test } from '@campus-ride/test-support/server-test';
import { createTestRider, type TestUser } from '@campus-ride/test-support/users';
import { grantTestPass } from '@campus-ride/test-support/wallet';
import { describe, expect } from 'vitest';
import { runInTransaction } from '../../database/run-in-transaction.ts';
import { eraseBookings } from '../bookings/erase-user-data.ts';
import { getBooking } from '../bookings/queries.ts';
import { cancelFutureRides } from './cancel-future-rides.ts';

describe('cancellation', () => {
  test('returns the first result to a replay', async ({ app }) => {
    const rider = await createTestRider(app);
    const cancelledBooking = await cancelTestBooking(rider, await createTestBooking(app, rider));

    expect(await cancelTestBooking(rider, cancelledBooking)).toEqual(cancelledBooking);
  });

  test('is refused after pickup', async ({ app }) => {
    const rider = await createTestRider(app);
    const booking = await createTestBooking(app, rider);
    await startTestTrip(app, await createTestDriver(app), booking);

    await expect(cancelTestBooking(rider, booking)).rejects.toMatchObject({ code: 'BOOKING_STATUS_CONFLICT' });
  });

  test('releases the reserved bundle ride', async ({ app }) => {
    const rider = await createTestRider(app);
    await grantTestPass(app, rider, { rideCount: 1 });

    await cancelTestBooking(rider, await createTestBooking(app, rider, { paymentMethod: 'pass' }));

    expect((await createTestBooking(app, rider, { paymentMethod: 'pass' })).charge.passCoverPesewas).toBe(800);
  });
});

test('releases the reserved bundle ride when no driver is found', async ({ app }) => {
  const rider = await createTestRider(app);
  await grantTestPass(app, rider, { rideCount: 1 });
  await createTestBooking(app, rider, { paymentMethod: 'pass' });

  await advanceClock(app, 90 * SECOND_MS);

  expect((await createTestBooking(app, rider, { paymentMethod: 'pass' })).charge.passCoverPesewas).toBe(800);
});

describe('account deletion', () => {
  function deleteRides(app: TestApp, user: TestUser) {
    return runInTransaction(app.context, async (transaction) => {
      await cancelFutureRides(transaction, user.id, 'accountDeleted');
      await eraseBookings(transaction, user.id);
    });
  }

  test('is refused during a ride', async ({ app }) => {
    const rider = await createTestRider(app);
    await createTestBooking(app, rider);

    await expect(deleteRides(app, rider)).rejects.toMatchObject({ code: 'ACCOUNT_HAS_ACTIVE_RIDE' });
  });

  test('cancels future rides', async ({ app }) => {
    const rider = await createTestRider(app);
    const booking = await createTestBooking(app, rider, { leadTimeMs: HOUR_MS });

    await deleteRides(app, rider);

    expect(await fetchBooking(rider, booking)).toMatchObject({
      status: 'cancelled',
      cancellationReason: 'accountDeleted',
    });
  });

  test('erases the personal data of past rides', async ({ app }) => {
    const rider = await createTestRider(app);
    const booking = await createTestBooking(app, rider, { guest: { name: 'Akos', phone: '0245550101' } });
    await completeTestRide(app, booking);

    await deleteRides(app, rider);

    expect(await getBooking(app.context.database, booking.id)).toMatchObject({
      pickup: { name: 'Removed location', lat: 0, lng: 0 },
      dropOff: { name: 'Removed location', lat: 0, lng: 0 },
      routePolyline: '',
      endPosition: null,
      guestName: null,
      guestPhone: null,
      farePesewas: 800,
    });
  });

  test("drops a member's seat from a future group ride", async ({ app }) => {
    const organiser = await createTestRider(app);
    const { booking, esi } = await createTestGroup(app, organiser, { leadTimeMs: HOUR_MS });
    await acceptTestInvite(esi);

    await deleteRides(app, esi);

    expect((await fetchGroup(organiser, booking)).members).toMatchObject([
      { status: 'withdrawn' },
      { status: 'pending' },
    ]);
  });

  test("keeps a group's stops in another member's history", async ({ app }) => {
    const organiser = await createTestRider(app);
    const { booking, esi } = await createTestGroup(app, organiser, { leadTimeMs: HOUR_MS });
    await acceptTestInvite(esi);

    await deleteRides(app, organiser);

    expect((await fetchBooking(esi, booking)).pickup.name).toBe('Unity Hall');
  });

  test("erases the organiser's pin from another member's history", async ({ app }) => {
    const organiser = await createTestRider(app);
    const pickup = { ...(await getTestStop(app, 'Unity Hall')), kind: 'pin', pinId: null } as const;
    const { booking, esi } = await createTestGroup(app, organiser, { pickup, leadTimeMs: HOUR_MS });
    await acceptTestInvite(esi);

    await deleteRides(app, organiser);

    expect((await fetchBooking(esi, booking)).pickup.name).toBe('Removed location');
  });
});
