import { HOUR_MS, MINUTE_MS } from '@campus-ride/domain/time/durations';
import { cancelTestBooking, createTestBooking } from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { acceptTestOffer, createTestDriver } from '@campus-ride/test-support/drivers';
import { parkTestCar } from '@campus-ride/test-support/driving';
import { FakeRouter, installRouter } from '@campus-ride/test-support/fake-router';
import { cancelAcceptedTestRides } from '@campus-ride/test-support/offers';
import { test } from '@campus-ride/test-support/server-test';
import { createTestRider } from '@campus-ride/test-support/users';
import { expect } from 'vitest';

/** The driver is 5 minutes from every pickup. */
async function createRiderWithCancellations(app: TestApp, cancellationCount: number) {
  installRouter(app, new FakeRouter(300));
  const rider = await createTestRider(app);
  const driver = await createTestDriver(app);
  await cancelAcceptedTestRides(app, rider, driver, cancellationCount);
  return { rider, driver };
}

/** Runs no job, so a driver is neither timed out nor found stationary. */
function skipTime({ jobClock }: TestApp, durationMs: number) {
  return jobClock.setTime(jobClock.now() + durationMs);
}

test('refuses a ride now after five accepted rides were cancelled', async ({ app }) => {
  const { rider } = await createRiderWithCancellations(app, 5);

  await expect(createTestBooking(app, rider)).rejects.toMatchObject({
    code: 'CANCELLATION_LIMIT_REACHED',
    details: { retryAfterSeconds: 900 },
  });
});

test('accepts a scheduled ride at the limit', async ({ app }) => {
  const { rider } = await createRiderWithCancellations(app, 5);

  expect(await createTestBooking(app, rider, { leadTimeMs: HOUR_MS })).toMatchObject({ status: 'requested' });
});

test("accepts another account's ride now", async ({ app }) => {
  await createRiderWithCancellations(app, 5);

  expect(await createTestBooking(app, await createTestRider(app))).toMatchObject({ status: 'requested' });
});

test('accepts a ride now 15 minutes after the fifth cancellation', async ({ app }) => {
  const { rider } = await createRiderWithCancellations(app, 5);

  await skipTime(app, 15 * MINUTE_MS);

  expect(await createTestBooking(app, rider)).toMatchObject({ status: 'requested' });
});

test('refuses for the full 15 minutes when the first cancellations become an hour old', async ({ app }) => {
  const { rider, driver } = await createRiderWithCancellations(app, 4);
  await skipTime(app, 59 * MINUTE_MS);
  await cancelAcceptedTestRides(app, rider, driver, 1);

  await skipTime(app, 14 * MINUTE_MS);

  await expect(createTestBooking(app, rider)).rejects.toMatchObject({ details: { retryAfterSeconds: 60 } });
});

test('does not count cancellations that are over an hour apart', async ({ app }) => {
  const { rider, driver } = await createRiderWithCancellations(app, 4);
  await skipTime(app, 61 * MINUTE_MS);

  await cancelAcceptedTestRides(app, rider, driver, 1);

  expect(await createTestBooking(app, rider)).toMatchObject({ status: 'requested' });
});

test('does not count a ride that no driver had accepted', async ({ app }) => {
  const { rider } = await createRiderWithCancellations(app, 4);

  await cancelTestBooking(rider, await createTestBooking(app, rider));

  expect(await createTestBooking(app, rider)).toMatchObject({ status: 'requested' });
});

test('does not count a ride whose driver is over 3 minutes late', async ({ app }) => {
  const { rider, driver } = await createRiderWithCancellations(app, 4);
  const booking = await createTestBooking(app, rider);
  await acceptTestOffer(app, driver);
  await skipTime(app, 8 * MINUTE_MS + 1);

  await cancelTestBooking(rider, booking);

  expect(await createTestBooking(app, rider)).toMatchObject({ status: 'requested' });
});

test('does not count a ride whose driver is stationary', async ({ app }) => {
  const { rider, driver } = await createRiderWithCancellations(app, 4);
  const booking = await createTestBooking(app, rider);
  await acceptTestOffer(app, driver);
  await parkTestCar(app, driver, 'Great Hall', 4 * MINUTE_MS);

  await cancelTestBooking(rider, booking);

  expect(await createTestBooking(app, rider)).toMatchObject({ status: 'requested' });
});
