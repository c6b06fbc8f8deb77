import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { cancelTestBooking } from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import {
  createTestDriver,
  fetchTestDriverState,
  startTestDuty,
  type TestDriver,
} from '@campus-ride/test-support/drivers';
import { fetchNotifications } from '@campus-ride/test-support/notifications';
import { declineTestOffer, missTestOffers } from '@campus-ride/test-support/offers';
import { matchTestRide, requestTestRide } from '@campus-ride/test-support/pooling';
import { test } from '@campus-ride/test-support/server-test';
import { expect } from 'vitest';

async function declineRide(app: TestApp, driver: TestDriver) {
  await requestTestRide(app);
  await declineTestOffer(driver);
}

async function acceptRideUntilCancelled(app: TestApp, driver: TestDriver) {
  const { rider, booking } = await matchTestRide(app, driver);
  await cancelTestBooking(rider, booking);
}

test.for([
  { offerCount: 2, expected: { isOnDuty: true, isOffDutyForMissedOffers: false } },
  { offerCount: 3, expected: { isOnDuty: false, isOffDutyForMissedOffers: true } },
])('gives an idle driver $expected after $offerCount missed offers', async ({ offerCount, expected }, { app }) => {
  const driver = await createTestDriver(app);

  await missTestOffers(app, offerCount);

  expect(await fetchTestDriverState(driver)).toMatchObject(expected);
});

test('tells the driver why their duty ended', async ({ app }) => {
  const driver = await createTestDriver(app);

  await missTestOffers(app, 3);

  expect(await fetchNotifications(driver, 'offDuty')).toMatchObject([
    {
      title: 'We’ve set you off duty',
      body: 'You missed 3 ride offers in a row. Go on duty when you’re ready to drive.',
    },
  ]);
});

test('keeps a driver on duty while a booking is assigned', async ({ app }) => {
  const driver = await createTestDriver(app);
  await matchTestRide(app, driver);

  await missTestOffers(app, 3);

  expect(await fetchTestDriverState(driver)).toMatchObject({ isOnDuty: true });
});

test.for([
  { answer: 'a decline', answerOffer: declineRide },
  { answer: 'an acceptance', answerOffer: acceptRideUntilCancelled },
])('restarts the count after $answer', async ({ answerOffer }, { app }) => {
  const driver = await createTestDriver(app);
  await missTestOffers(app, 2);
  await answerOffer(app, driver);

  await missTestOffers(app, 1);

  expect(await fetchTestDriverState(driver)).toMatchObject({ isOnDuty: true });
});

test('restarts the count in a new duty period', async ({ app }) => {
  const driver = await createTestDriver(app);
  await missTestOffers(app, 3);
  await startTestDuty(app, driver);

  await missTestOffers(app, 1);

  expect(await fetchTestDriverState(driver)).toMatchObject({ isOnDuty: true, isOffDutyForMissedOffers: false });
});

test('does not count an offer that the search deadline shortened', async ({ app }) => {
  await requestTestRide(app);
  await advanceClock(app, 88 * SECOND_MS);
  const driver = await createTestDriver(app);
  await advanceClock(app, 2 * SECOND_MS);

  await missTestOffers(app, 2);

  expect(await fetchTestDriverState(driver)).toMatchObject({ isOnDuty: true });
});
