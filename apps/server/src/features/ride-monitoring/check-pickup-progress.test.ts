import { MINUTE_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { fetchBooking, getTestStop } from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { createRideAtPickup } from '@campus-ride/test-support/driver-action-fixtures';
import {
  acceptTestOffer,
  createTestDriver,
  fetchTestDriverState,
  fetchTestOffer,
  reportTestPosition,
} from '@campus-ride/test-support/drivers';
import { driveTestCar, parkTestCar } from '@campus-ride/test-support/driving';
import { fetchNotifications } from '@campus-ride/test-support/notifications';
import { requestTestRide } from '@campus-ride/test-support/pooling';
import { createMatchedRide } from '@campus-ride/test-support/ride-fixtures';
import { test } from '@campus-ride/test-support/server-test';
import { expect } from 'vitest';

/** Kwame accepts, and stays at Great Hall for 5 minutes. Another car is idle at `idleStopName`. */
async function stallBesideIdleCar(app: TestApp, idleStopName: string) {
  const ride = await createMatchedRide(app);
  await parkTestCar(app, ride.driver, 'Great Hall', 270 * SECOND_MS);
  const idleDriver = await createTestDriver(app, { position: await getTestStop(app, idleStopName) });
  await parkTestCar(app, ride.driver, 'Great Hall', 30 * SECOND_MS);
  return { ...ride, idleDriver };
}

test.for([
  { parkedSeconds: 150, promptCount: 0 },
  { parkedSeconds: 180, promptCount: 1 },
  { parkedSeconds: 270, promptCount: 1 },
])(
  'has prompted a driver $promptCount times after $parkedSeconds s parked',
  async ({ parkedSeconds, promptCount }, { app }) => {
    const { driver } = await createMatchedRide(app);

    await parkTestCar(app, driver, 'Great Hall', parkedSeconds * SECOND_MS);

    expect(await fetchNotifications(driver, 'driverDelayed')).toHaveLength(promptCount);
  },
);

test('prompts a driver who drives away from the pickup for 3 minutes', async ({ app }) => {
  const { driver } = await createMatchedRide(app);

  await driveTestCar(app, driver, ['Lecture Theatres', 'Senate House', 'Main Library', 'Life Sciences Block']);
  await parkTestCar(app, driver, 'Livestock Farm', MINUTE_MS);

  expect((await fetchTestDriverState(driver)).waypoints[0]).toMatchObject({ isStalled: true });
});

test('withdraws the prompt when the driver makes progress', async ({ app }) => {
  const { driver } = await createMatchedRide(app);
  await parkTestCar(app, driver, 'Great Hall', 3 * MINUTE_MS);

  await parkTestCar(app, driver, 'Baobab Hall', 90 * SECOND_MS);

  expect((await fetchTestDriverState(driver)).waypoints[0]).toMatchObject({ isStalled: false });
});

test.for(['Unity Hall', 'Great Hall'])(
  'offers the booking after 5 minutes to an idle car at %s',
  async (stopName, { app }) => {
    const { booking, idleDriver } = await stallBesideIdleCar(app, stopName);

    expect(await fetchTestOffer(idleDriver)).toMatchObject({ bookingId: booking.id });
  },
);

test('tells the parked driver why they lost the pickup', async ({ app }) => {
  const { driver } = await stallBesideIdleCar(app, 'Unity Hall');

  expect(await fetchTestDriverState(driver)).toMatchObject({
    waypoints: [],
    bookingRemovals: [{ cause: 'driverStalled' }],
  });
});

test('keeps the parked driver when the other car is not sooner', async ({ app }) => {
  const { rider, booking } = await stallBesideIdleCar(app, 'Livestock Farm');

  expect(await fetchBooking(rider, booking)).toMatchObject({ status: 'driverArriving', isDriverStalled: true });
});

test('tells the rider once when there is no other car', async ({ app }) => {
  const { rider, driver } = await createMatchedRide(app);

  await parkTestCar(app, driver, 'Great Hall', 6 * MINUTE_MS);

  expect(await fetchNotifications(rider, 'driverDelayed')).toMatchObject([{ title: 'Kwame isn’t getting closer' }]);
});

test('matches again when a sooner car appears after the rider was told', async ({ app }) => {
  const { driver, booking, idleDriver } = await stallBesideIdleCar(app, 'Livestock Farm');

  await reportTestPosition(app, idleDriver, booking.pickup);
  await parkTestCar(app, driver, 'Great Hall', 30 * SECOND_MS);

  expect(await fetchTestOffer(idleDriver)).toMatchObject({ bookingId: booking.id });
});

test('does not prompt a driver who waits at the pickup', async ({ app }) => {
  const { driver } = await createRideAtPickup(app);

  await parkTestCar(app, driver, 'Unity Hall', 4 * MINUTE_MS);

  expect(await fetchNotifications(driver, 'driverDelayed')).toEqual([]);
});

test('prompts a driver who reported an arrival and is parked elsewhere', async ({ app }) => {
  const { driver } = await createRideAtPickup(app);

  await parkTestCar(app, driver, 'Great Hall', 3 * MINUTE_MS);

  expect(await fetchNotifications(driver, 'driverDelayed')).toHaveLength(1);
});

test.for([
  { minutesBeforePickup: 4, promptCount: 0 },
  { minutesBeforePickup: -2, promptCount: 1 },
])(
  'has prompted a parked driver $promptCount times $minutesBeforePickup minutes before a scheduled pickup',
  async ({ minutesBeforePickup, promptCount }, { app }) => {
    await requestTestRide(app, { leadTimeMs: 30 * MINUTE_MS });
    await advanceClock(app, 20 * MINUTE_MS);
    const driver = await createTestDriver(app);
    await acceptTestOffer(app, driver);

    await parkTestCar(app, driver, 'Great Hall', (10 - minutesBeforePickup) * MINUTE_MS);

    expect(await fetchNotifications(driver, 'driverDelayed')).toHaveLength(promptCount);
  },
);
