import { setDutyEndpoint } from '@campus-ride/domain/dispatch/endpoints';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { cancelTestBooking, fetchBooking, getTestStop } from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { createTestDriver, fetchTestOffer } from '@campus-ride/test-support/drivers';
import { fetchNotifications } from '@campus-ride/test-support/notifications';
import { createTwoDrivers, declineTestOffer, listOfferedBookingIds } from '@campus-ride/test-support/offers';
import { matchTestRide, requestTestRide } from '@campus-ride/test-support/pooling';
import { test } from '@campus-ride/test-support/server-test';
import { deleteTestAccount } from '@campus-ride/test-support/wallet';
import { describe, expect } from 'vitest';

test('keeps an offer open at 14 s', async ({ app }) => {
  const { nearDriver, farDriver } = await createTwoDrivers(app);
  const { booking } = await requestTestRide(app);

  await advanceClock(app, 14 * SECOND_MS);

  expect(await listOfferedBookingIds(nearDriver, farDriver)).toEqual([booking.id, null]);
});

test('passes an offer to the next driver at 15 s', async ({ app }) => {
  const { nearDriver, farDriver } = await createTwoDrivers(app);
  const { booking } = await requestTestRide(app);

  await advanceClock(app, 15 * SECOND_MS);

  expect(await listOfferedBookingIds(nearDriver, farDriver)).toEqual([null, booking.id]);
});

test("passes an offer on when the server's clock is behind the database's", async ({ app }) => {
  app.context.clock = { now: () => new Date(app.jobClock.now() - 50) };
  const { nearDriver, farDriver } = await createTwoDrivers(app);
  const { booking } = await requestTestRide(app);

  await advanceClock(app, 16 * SECOND_MS);

  expect(await listOfferedBookingIds(nearDriver, farDriver)).toEqual([null, booking.id]);
});

test('passes a declined offer to the next driver at once', async ({ app }) => {
  const { nearDriver, farDriver } = await createTwoDrivers(app);
  const { booking } = await requestTestRide(app);

  await declineTestOffer(nearDriver);

  expect(await listOfferedBookingIds(nearDriver, farDriver)).toEqual([null, booking.id]);
});

test('gives the next driver a full 15 s after a decline', async ({ app }) => {
  const { nearDriver, farDriver } = await createTwoDrivers(app);
  const { booking } = await requestTestRide(app);
  await advanceClock(app, 10 * SECOND_MS);
  await declineTestOffer(nearDriver);

  await advanceClock(app, 14 * SECOND_MS);

  expect(await listOfferedBookingIds(farDriver)).toEqual([booking.id]);
});

test('does not repeat an offer that the driver declined', async ({ app }) => {
  const driver = await createTestDriver(app);
  await requestTestRide(app);
  await declineTestOffer(driver);

  await advanceClock(app, 50 * SECOND_MS);

  expect(await listOfferedBookingIds(driver)).toEqual([null]);
});

test('offers a busy car once the cheaper idle driver has declined', async ({ app }) => {
  const busyDriver = await createTestDriver(app);
  await matchTestRide(app, busyDriver);
  const idleDriver = await createTestDriver(app, { position: await getTestStop(app, 'Unity Hall') });
  const { booking } = await requestTestRide(app, { dropOff: 'Great Hall' });

  await declineTestOffer(idleDriver);

  expect(await listOfferedBookingIds(busyDriver)).toEqual([booking.id]);
});

test('repeats a missed offer when there is no other driver', async ({ app }) => {
  const driver = await createTestDriver(app);
  const { booking } = await requestTestRide(app);

  await advanceClock(app, 50 * SECOND_MS);

  expect(await listOfferedBookingIds(driver)).toEqual([booking.id]);
});

test('passes on the offer of a driver who goes off duty', async ({ app }) => {
  const { nearDriver, farDriver } = await createTwoDrivers(app);
  const { booking } = await requestTestRide(app);

  await nearDriver.api.request(setDutyEndpoint, { body: { isOnDuty: false } });

  expect(await listOfferedBookingIds(nearDriver, farDriver)).toEqual([null, booking.id]);
});

test('withdraws the offer of a cancelled booking', async ({ app }) => {
  const driver = await createTestDriver(app);
  const { rider, booking } = await requestTestRide(app);

  await cancelTestBooking(rider, booking);

  expect(await listOfferedBookingIds(driver)).toEqual([null]);
});

test.for([
  { elapsedSeconds: 89, status: 'requested' },
  { elapsedSeconds: 90, status: 'noDriver' },
])('leaves an unaccepted booking $status after $elapsedSeconds s', async ({ elapsedSeconds, status }, { app }) => {
  await createTestDriver(app);
  const { rider, booking } = await requestTestRide(app);

  await advanceClock(app, elapsedSeconds * SECOND_MS);

  expect(await fetchBooking(rider, booking)).toMatchObject({ status });
});

test('notifies the rider that there is no driver', async ({ app }) => {
  const { rider } = await requestTestRide(app);

  await advanceClock(app, 90 * SECOND_MS);

  expect(await fetchNotifications(rider, 'noDriver')).toMatchObject([{ title: 'No drivers nearby' }]);
});

describe('a closed offer', () => {
  async function createWithdrawnOffer(app: TestApp) {
    const driver = await createTestDriver(app);
    const { rider, booking } = await requestTestRide(app);
    const offer = await fetchTestOffer(driver);
    await cancelTestBooking(rider, booking);
    return { driver, offerQuery: app.context.database.selectFrom('offers').select('id').where('id', '=', offer.id) };
  }

  test('is deleted once it is over 30 days old', async ({ app }) => {
    const { offerQuery } = await createWithdrawnOffer(app);

    await advanceClock(app, 30 * DAY_MS + MINUTE_MS);

    expect(await offerQuery.execute()).toEqual([]);
  });

  test("is erased with its driver's account", async ({ app }) => {
    const { driver, offerQuery } = await createWithdrawnOffer(app);

    await deleteTestAccount(driver);

    expect(await offerQuery.execute()).toEqual([]);
  });
});
