import { HOUR_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { createTestBooking } from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { createTestDriver, fetchTestOffer, startTestDuty } from '@campus-ride/test-support/drivers';
import { createTwoDrivers, declineTestOffer, listOfferedBookingIds } from '@campus-ride/test-support/offers';
import { matchTestRide, requestTestRide } from '@campus-ride/test-support/pooling';
import { test } from '@campus-ride/test-support/server-test';
import { expect } from 'vitest';
import { runInTransaction } from '../../database/run-in-transaction.ts';
import { offerToDriver } from './offer-to-driver.ts';

function chooseDriver(app: TestApp, booking: { id: string }, driver: { id: string }) {
  return runInTransaction(app.context, (transaction) =>
    offerToDriver(transaction, { bookingId: booking.id, driverId: driver.id }),
  );
}

test('moves the offer to the chosen driver', async ({ app }) => {
  const { nearDriver, farDriver } = await createTwoDrivers(app);
  const { booking } = await requestTestRide(app);

  await chooseDriver(app, booking, farDriver);

  expect(await listOfferedBookingIds(nearDriver, farDriver)).toEqual([null, booking.id]);
});

test('keeps an offer that the chosen driver already has', async ({ app }) => {
  const driver = await createTestDriver(app);
  const { booking } = await requestTestRide(app);
  const offer = await fetchTestOffer(driver);

  await chooseDriver(app, booking, driver);

  expect(await fetchTestOffer(driver)).toEqual(offer);
});

test('gives the chosen driver a full 15 s at the end of the search', async ({ app }) => {
  const driver = await createTestDriver(app);
  const { booking } = await requestTestRide(app);
  await declineTestOffer(driver);
  await advanceClock(app, 85 * SECOND_MS);
  await startTestDuty(app, driver);

  await chooseDriver(app, booking, driver);
  await advanceClock(app, 14 * SECOND_MS);

  expect(await listOfferedBookingIds(driver)).toEqual([booking.id]);
});

test('refuses a driver who is off duty', async ({ app }) => {
  const driver = await createTestDriver(app, { isOnDuty: false });
  const { booking } = await requestTestRide(app);

  await expect(chooseDriver(app, booking, driver)).rejects.toThrow('is not online');
});

test('refuses a driver who has another offer', async ({ app }) => {
  const driver = await createTestDriver(app);
  await requestTestRide(app);
  const { booking } = await requestTestRide(app);

  await expect(chooseDriver(app, booking, driver)).rejects.toThrow('has an open offer');
});

test('refuses a driver whose plan cannot fit the booking', async ({ app }) => {
  const driver = await createTestDriver(app);
  await matchTestRide(app, driver, { isShared: false });
  const { booking } = await requestTestRide(app);

  await expect(chooseDriver(app, booking, driver)).rejects.toThrow('within the seat, wait and detour limits');
});

test('refuses a driver who pays for the booking', async ({ app }) => {
  const driver = await createTestDriver(app);
  const booking = await createTestBooking(app, driver);

  await expect(chooseDriver(app, booking, driver)).rejects.toThrow('is a payer');
});

test('refuses a booking whose search has not started', async ({ app }) => {
  const driver = await createTestDriver(app);
  const { booking } = await requestTestRide(app, { leadTimeMs: HOUR_MS });

  await expect(chooseDriver(app, booking, driver)).rejects.toMatchObject({ code: 'BOOKING_STATUS_CONFLICT' });
});
