import { createBookingEndpoint } from '@campus-ride/domain/bookings/endpoints';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import {
  buildTestBookingRequest,
  cancelTestBooking,
  createTestBooking,
  fetchBooking,
} from '@campus-ride/test-support/bookings';
import { importTestCampus } from '@campus-ride/test-support/campus-variants';
import { fetchNotifications } from '@campus-ride/test-support/notifications';
import { test } from '@campus-ride/test-support/server-test';
import { createTestRider } from '@campus-ride/test-support/users';
import { creditTestWallet, grantTestPass } from '@campus-ride/test-support/wallet';
import { describe, expect } from 'vitest';
import { sendBookingReminder } from './booking-reminder.ts';

const guest = { name: 'Auntie Akos', phone: '024 555 0101' };

async function listOutcomes(promises: Promise<unknown>[]) {
  return (await Promise.allSettled(promises)).map((result) => result.status).sort();
}

describe('idempotency', () => {
  test('returns one booking to concurrent replays', async ({ app }) => {
    const rider = await createTestRider(app);
    const body = await buildTestBookingRequest(app, rider);

    const [first, second] = await Promise.all([
      rider.api.request(createBookingEndpoint, { body }),
      rider.api.request(createBookingEndpoint, { body }),
    ]);

    expect(second).toEqual(first);
  });

  test("refuses the id of another rider's booking", async ({ app }) => {
    const { id } = await createTestBooking(app, await createTestRider(app));

    await expect(createTestBooking(app, await createTestRider(app), { id })).rejects.toMatchObject({
      code: 'ID_CONFLICT',
    });
  });
});

describe('fare', () => {
  test('books nothing when the fare changed after it was shown', async ({ app }) => {
    const rider = await createTestRider(app);
    const body = await buildTestBookingRequest(app, rider);
    await importTestCampus(app, { shortSharedSoloPesewas: 900 });

    const response = rider.api.request(createBookingEndpoint, { body });

    await expect(response).rejects.toMatchObject({ code: 'FARE_CHANGED', details: { farePesewas: 900 } });
    await expect(fetchBooking(rider, body)).rejects.toMatchObject({ code: 'NOT_FOUND' });
  });

  test('refuses the wallet discount when the balance is below the fare', async ({ app }) => {
    const rider = await createTestRider(app);
    await creditTestWallet(app, rider, 699);

    await expect(createTestBooking(app, rider, { paymentMethod: 'wallet' })).rejects.toMatchObject({
      code: 'INSUFFICIENT_BALANCE',
      details: { balancePesewas: 699 },
    });
  });

  test('accepts an empty wallet when booking ahead earns the discount', async ({ app }) => {
    const rider = await createTestRider(app);

    const booking = await createTestBooking(app, rider, { paymentMethod: 'wallet', leadTimeMs: 3 * HOUR_MS });

    expect(booking).toMatchObject({ farePesewas: 700, discountKind: 'advance' });
  });
});

describe('passes', () => {
  test("reserves a bundle's last ride for one of two concurrent bookings", async ({ app }) => {
    const rider = await createTestRider(app);
    await grantTestPass(app, rider, { rideCount: 1 });

    const outcomes = await listOutcomes([
      createTestBooking(app, rider, { paymentMethod: 'pass', leadTimeMs: HOUR_MS }),
      createTestBooking(app, rider, { paymentMethod: 'pass', leadTimeMs: 3 * HOUR_MS }),
    ]);

    expect(outcomes).toEqual(['fulfilled', 'rejected']);
  });

  test('refuses a pass that expires before the booked pickup', async ({ app }) => {
    const rider = await createTestRider(app);
    await grantTestPass(app, rider, { dayCount: 7 });

    await expect(
      createTestBooking(app, rider, { paymentMethod: 'pass', leadTimeMs: 8 * DAY_MS }),
    ).rejects.toMatchObject({ code: 'PASS_UNAVAILABLE' });
  });

  test('refuses a pass for a guest', async ({ app }) => {
    const rider = await createTestRider(app);
    await grantTestPass(app, rider, { dayCount: 7 });

    await expect(createTestBooking(app, rider, { paymentMethod: 'pass', guest })).rejects.toMatchObject({
      code: 'INVALID_REQUEST',
    });
  });
});

describe('limits', () => {
  test('refuses a rider who has no name', async ({ app }) => {
    const rider = await createTestRider(app, { name: null });

    await expect(createTestBooking(app, rider)).rejects.toMatchObject({ code: 'PROFILE_INCOMPLETE' });
  });

  test('refuses a second ride in progress', async ({ app }) => {
    const rider = await createTestRider(app);
    await createTestBooking(app, rider);

    await expect(createTestBooking(app, rider)).rejects.toMatchObject({ code: 'RIDE_IN_PROGRESS' });
  });

  test('accepts one of two concurrent rides', async ({ app }) => {
    const rider = await createTestRider(app);

    expect(await listOutcomes([createTestBooking(app, rider), createTestBooking(app, rider)])).toEqual([
      'fulfilled',
      'rejected',
    ]);
  });

  test('refuses a pickup 14 minutes from another', async ({ app }) => {
    const rider = await createTestRider(app);
    await createTestBooking(app, rider, { leadTimeMs: 60 * MINUTE_MS });

    await expect(createTestBooking(app, rider, { leadTimeMs: 46 * MINUTE_MS })).rejects.toMatchObject({
      code: 'PICKUP_TIME_CONFLICT',
    });
  });

  test('accepts a pickup 15 minutes from another', async ({ app }) => {
    const rider = await createTestRider(app);
    await createTestBooking(app, rider, { leadTimeMs: 60 * MINUTE_MS });

    expect(await createTestBooking(app, rider, { leadTimeMs: 75 * MINUTE_MS })).toMatchObject({ status: 'requested' });
  });

  test("accepts three guest bookings beside the rider's own ride", async ({ app }) => {
    const rider = await createTestRider(app);
    await createTestBooking(app, rider);

    const outcomes = await listOutcomes(Array.from({ length: 4 }, () => createTestBooking(app, rider, { guest })));

    expect(outcomes).toEqual(['fulfilled', 'fulfilled', 'fulfilled', 'rejected']);
  });
});

describe('scheduled bookings', () => {
  test.for([
    { leadTimeMs: 29 * MINUTE_MS, code: 'PICKUP_TOO_SOON' },
    { leadTimeMs: 14 * DAY_MS + MINUTE_MS, code: 'PICKUP_TOO_FAR_AHEAD' },
  ])('refuses a pickup outside the window with $code', async ({ leadTimeMs, code }, { app }) => {
    await expect(createTestBooking(app, await createTestRider(app), { leadTimeMs })).rejects.toMatchObject({ code });
  });

  test('reminds the rider 20 minutes before pickup', async ({ app }) => {
    const rider = await createTestRider(app);
    await createTestBooking(app, rider, { scheduledFor: '2027-01-11T10:30:00Z' });

    await advanceClock(app, 35 * MINUTE_MS);

    expect(await fetchNotifications(rider, 'bookingReminder')).toMatchObject([
      { title: 'Your ride is at 10:30 am', createdAt: '2027-01-11T10:10:00.000Z' },
    ]);
  });

  test('sends one reminder when its job runs twice', async ({ app }) => {
    const rider = await createTestRider(app);
    const booking = await createTestBooking(app, rider, { leadTimeMs: 30 * MINUTE_MS });
    await advanceClock(app, 10 * MINUTE_MS);

    await sendBookingReminder(app.context, booking.id);

    expect(await fetchNotifications(rider, 'bookingReminder')).toHaveLength(1);
  });

  test('sends no reminder for a cancelled booking', async ({ app }) => {
    const rider = await createTestRider(app);
    await cancelTestBooking(rider, await createTestBooking(app, rider, { leadTimeMs: 30 * MINUTE_MS }));

    await advanceClock(app, 15 * MINUTE_MS);

    expect(await fetchNotifications(rider, 'bookingReminder')).toEqual([]);
  });
});

test("refuses an account's 301st booking of a day", async ({ app }) => {
  const rider = await createTestRider(app);
  await cancelTestBooking(rider, await createTestBooking(app, rider));
  await app.context.database.updateTable('rateLimitCounters').set({ useCount: 300 }).execute();

  await expect(createTestBooking(app, rider)).rejects.toMatchObject({ code: 'RATE_LIMITED' });
});
