import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { cancelTestBooking, createTestBooking } from '@campus-ride/test-support/bookings';
import { createTestDriver, startTestTrip } from '@campus-ride/test-support/drivers';
import { test } from '@campus-ride/test-support/server-test';
import { createTestRider } from '@campus-ride/test-support/users';
import { grantTestPass } from '@campus-ride/test-support/wallet';
import { describe, expect } from 'vitest';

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
