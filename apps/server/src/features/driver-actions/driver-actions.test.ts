import { reportBreakdownEndpoint, reportNoShowEndpoint } from '@campus-ride/domain/bookings/driver-endpoints';
import { MINUTE_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { cancelTestBooking, createTestBooking, fetchBooking } from '@campus-ride/test-support/bookings';
import { createRideAtPickup, createPickedUpRide } from '@campus-ride/test-support/driver-action-fixtures';
import { acceptTestOffer, startTestDuty } from '@campus-ride/test-support/drivers';
import { test } from '@campus-ride/test-support/server-test';
import { createTestRider } from '@campus-ride/test-support/users';
import { fetchBalance } from '@campus-ride/test-support/wallet';
import { describe, expect } from 'vitest';

describe('no-show', () => {
  test('is refused until 3 minutes after arrival', async ({ app }) => {
    const { driver, params } = await createRideAtPickup(app);
    await advanceClock(app, 179 * SECOND_MS);

    await expect(driver.api.request(reportNoShowEndpoint, { params })).rejects.toMatchObject({
      code: 'NO_SHOW_TOO_EARLY',
    });
  });

  test('is refused before the booked time', async ({ app }) => {
    const { driver, params } = await createRideAtPickup(app, { leadTimeMs: 30 * MINUTE_MS });
    await advanceClock(app, 9 * MINUTE_MS);

    await expect(driver.api.request(reportNoShowEndpoint, { params })).rejects.toMatchObject({
      code: 'NO_SHOW_TOO_EARLY',
    });
  });

  test('is refused after pickup', async ({ app }) => {
    const { driver, params } = await createPickedUpRide(app);
    await advanceClock(app, 3 * MINUTE_MS);

    await expect(driver.api.request(reportNoShowEndpoint, { params })).rejects.toMatchObject({
      code: 'BOOKING_STATUS_CONFLICT',
    });
  });

  test('cancels the booking at no charge', async ({ app }) => {
    const { rider, driver, booking, params } = await createRideAtPickup(app, { paymentMethod: 'wallet' });
    await advanceClock(app, 3 * MINUTE_MS);

    await driver.api.request(reportNoShowEndpoint, { params });

    expect(await fetchBooking(rider, booking)).toMatchObject({
      cancellationReason: 'noShow',
      charge: { status: 'void' },
    });
  });
});

describe('breakdown', () => {
  test('ends the trip at no charge', async ({ app }) => {
    const { rider, driver, booking, params } = await createPickedUpRide(app, { paymentMethod: 'wallet' });

    await driver.api.request(reportBreakdownEndpoint, { params });

    expect(await fetchBooking(rider, booking)).toMatchObject({
      cancellationReason: 'breakdown',
      charge: { status: 'void' },
    });
    expect(await fetchBalance(rider)).toBe(1000);
  });

  test('dispatches a waiting rider again', async ({ app }) => {
    const { driver, params } = await createPickedUpRide(app);
    const waitingRider = await createTestRider(app);
    const waitingBooking = await createTestBooking(app, waitingRider, { pickup: 'Great Hall' });
    await acceptTestOffer(app, driver);

    await driver.api.request(reportBreakdownEndpoint, { params });

    expect(await fetchBooking(waitingRider, waitingBooking)).toMatchObject({ status: 'requested', rematchCount: 1 });
  });

  test('ends the trip when the booking that it names has been cancelled', async ({ app }) => {
    const { rider, driver, booking } = await createPickedUpRide(app);
    const waitingRider = await createTestRider(app);
    const waitingBooking = await createTestBooking(app, waitingRider, { pickup: 'Great Hall' });
    await acceptTestOffer(app, driver);
    await cancelTestBooking(waitingRider, waitingBooking);

    await driver.api.request(reportBreakdownEndpoint, { params: { id: waitingBooking.id } });

    expect(await fetchBooking(rider, booking)).toMatchObject({ cancellationReason: 'breakdown' });
  });

  test('takes the driver off duty when their only booking has been cancelled', async ({ app }) => {
    const { rider, driver, booking, params } = await createRideAtPickup(app);
    await cancelTestBooking(rider, booking);

    expect(await driver.api.request(reportBreakdownEndpoint, { params })).toMatchObject({ isOnDuty: false });
  });

  test('accepts a replay that names a rider who was dispatched again', async ({ app }) => {
    const { driver, params } = await createRideAtPickup(app);
    const driverState = await driver.api.request(reportBreakdownEndpoint, { params });

    expect(await driver.api.request(reportBreakdownEndpoint, { params })).toEqual(driverState);
  });

  test('has no effect when it is replayed after the driver resumed duty', async ({ app }) => {
    const { driver, params } = await createPickedUpRide(app);
    await driver.api.request(reportBreakdownEndpoint, { params });
    await startTestDuty(app, driver);

    const driverState = await driver.api.request(reportBreakdownEndpoint, { params });

    expect(driverState.isOnDuty).toBe(true);
  });
});
