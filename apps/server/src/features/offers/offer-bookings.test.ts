import { registerPushTokenEndpoint } from '@campus-ride/domain/notifications/endpoints';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { advanceClock, runDueJobs } from '@campus-ride/test-support/advance-clock';
import { cancelTestBooking, dropOffTestRider } from '@campus-ride/test-support/bookings';
import { createTestDriver, fetchTestOffer, pickUpTestRider } from '@campus-ride/test-support/drivers';
import { FakeRouter, installRouter } from '@campus-ride/test-support/fake-router';
import { createTwoDrivers, listOfferedBookingIds } from '@campus-ride/test-support/offers';
import { setTestCommission } from '@campus-ride/test-support/payouts';
import { matchTestRide, requestTestRide } from '@campus-ride/test-support/pooling';
import { test } from '@campus-ride/test-support/server-test';
import { openTestSocket } from '@campus-ride/test-support/sockets';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { continueSearchJob, rankWaitingBookingsJob } from './job-definitions.ts';

test('offers a booking to the nearest idle driver only', async ({ app }) => {
  const { nearDriver, farDriver } = await createTwoDrivers(app);

  const { booking } = await requestTestRide(app);

  expect(await listOfferedBookingIds(nearDriver, farDriver)).toEqual([booking.id, null]);
});

test('describes the booking in the offer', async ({ app }) => {
  const driver = await createTestDriver(app);

  await requestTestRide(app, { seatCount: 2 });

  expect(await fetchTestOffer(driver)).toMatchObject({
    pickup: { name: 'Unity Hall' },
    dropOff: { name: 'Main Library' },
    isShared: true,
    seatCount: 2,
    farePesewas: 1200,
    cashDuePesewas: 1200,
    expiresAt: '2027-01-11T09:41:15.000Z',
  });
});

test('sends the offer on a /user socket of another server', async ({ app, secondServer }) => {
  const driver = await createTestDriver(app);
  const socket = await openTestSocket(secondServer, '/user', driver.sessionToken);
  await socket.waitForMessage('driverState');

  const { booking } = await requestTestRide(app);

  await expect
    .poll(() => socket.messages.findLast((message) => message.type === 'driverState'))
    .toMatchObject({ state: { offer: { bookingId: booking.id } } });
});

test('pushes the offer to the driver app', async ({ app }) => {
  const driver = await createTestDriver(app);
  await driver.api.request(registerPushTokenEndpoint, { body: { app: 'driver', token: 'ExpoPushToken[driver]' } });

  await requestTestRide(app);
  await runDueJobs(app);

  expect(app.pushSender.messages).toMatchObject([
    { title: 'New ride · GH₵8', body: 'Unity Hall to Main Library', ttlSeconds: 15 },
  ]);
});

test('pushes what the driver earns after commission', async ({ app }) => {
  await setTestCommission(app, 15);
  const driver = await createTestDriver(app);
  await driver.api.request(registerPushTokenEndpoint, { body: { app: 'driver', token: 'ExpoPushToken[driver]' } });

  await requestTestRide(app);
  await runDueJobs(app);

  expect(app.pushSender.messages).toMatchObject([{ title: 'New ride · GH₵6.80' }]);
});

test('gives a driver one open offer at a time', async ({ app }) => {
  const { nearDriver, farDriver } = await createTwoDrivers(app);

  const first = await requestTestRide(app);
  const second = await requestTestRide(app);

  expect(await listOfferedBookingIds(nearDriver, farDriver)).toEqual([first.booking.id, second.booking.id]);
});

test('makes no offer to a driver whose last position is over a minute old', async ({ app }) => {
  const driver = await createTestDriver(app);
  await advanceClock(app, 61 * SECOND_MS);

  await requestTestRide(app);

  expect(await listOfferedBookingIds(driver)).toEqual([null]);
});

test('makes no offer to a driver who is far from the campus', async ({ app }) => {
  const driver = await createTestDriver(app, { position: { lat: 7.39, lng: -0.39 } });

  await requestTestRide(app);

  expect(await listOfferedBookingIds(driver)).toEqual([null]);
});

test('offers a freed car to the booking that has waited longest', async ({ app }) => {
  const driver = await createTestDriver(app);
  const current = await matchTestRide(app, driver, { isShared: false });
  await pickUpTestRider(driver, current.booking);
  const earlier = await requestTestRide(app);
  await advanceClock(app, SECOND_MS);
  await requestTestRide(app);

  const { offer } = await dropOffTestRider(driver, current.booking);

  expect(offer?.bookingId).toBe(earlier.booking.id);
});

test('schedules a single job for all waiting bookings', async ({ app }) => {
  await requestTestRide(app);
  await advanceClock(app, SECOND_MS);
  await requestTestRide(app);

  await advanceClock(app, 5 * SECOND_MS);

  const { rows } = await sql`
    select name from pgboss.job where state = 'created' and start_after < '2027-01-11T09:42:00Z'
  `.execute(app.context.database);
  expect(rows).toEqual([{ name: 'rank-waiting-bookings' }]);
});

test('offers every waiting booking in one pass when cars come into range', async ({ app }) => {
  const offCampus = { position: { lat: 7.39, lng: -0.39 } };
  const drivers = [await createTestDriver(app, offCampus), await createTestDriver(app, offCampus)];
  const requests = [await requestTestRide(app), await requestTestRide(app)];
  await advanceClock(app, 5 * SECOND_MS);
  installRouter(app, new FakeRouter(60));

  await advanceClock(app, 5 * SECOND_MS);

  expect(new Set(await listOfferedBookingIds(...drivers))).toEqual(new Set(requests.map(({ booking }) => booking.id)));
});

test('stops the ranking passes when no booking is waiting', async ({ app }) => {
  const { rider, booking } = await requestTestRide(app);
  await cancelTestBooking(rider, booking);

  await advanceClock(app, 5 * SECOND_MS);

  expect(await app.context.jobQueue.findJobs(rankWaitingBookingsJob.name, { queued: true })).toEqual([]);
});

test('starts the ranking passes from a retry job that version 1.0.0 queued', async ({ app }) => {
  const { database, jobQueue, clock } = app.context;
  const { booking } = await requestTestRide(app);
  await jobQueue.deleteQueuedJobs(rankWaitingBookingsJob.name);
  await database.updateTable('driverSearches').set({ nextAttemptAt: clock.now() }).execute();
  await jobQueue.send(continueSearchJob.name, { bookingId: booking.id, attemptAt: clock.now() });

  await runDueJobs(app);

  expect(await jobQueue.findJobs(rankWaitingBookingsJob.name, { queued: true })).toHaveLength(1);
});
