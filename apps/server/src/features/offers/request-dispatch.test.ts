import { cancelAssignmentEndpoint } from '@campus-ride/domain/dispatch/endpoints';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import { advanceClock, runDueJobs } from '@campus-ride/test-support/advance-clock';
import { cancelTestBooking, fetchBooking } from '@campus-ride/test-support/bookings';
import {
  acceptTestOffer,
  createTestDriver,
  fetchTestDriverState,
  pickUpTestRider,
} from '@campus-ride/test-support/drivers';
import { fetchNotifications } from '@campus-ride/test-support/notifications';
import { requestTestRide } from '@campus-ride/test-support/pooling';
import { test } from '@campus-ride/test-support/server-test';
import { expect } from 'vitest';
import { warnUnmatchedRiderJob } from './job-definitions.ts';

const SCHEDULED_OPTIONS = { leadTimeMs: 30 * MINUTE_MS };

test('offers a booking 13 days ahead to no driver', async ({ app }) => {
  const driver = await createTestDriver(app);

  await requestTestRide(app, { leadTimeMs: 13 * DAY_MS });
  await advanceClock(app, 10 * SECOND_MS);

  expect(await fetchTestDriverState(driver)).toMatchObject({ offer: null });
});

test('refuses the pickup of a booking 13 days ahead', async ({ app }) => {
  const driver = await createTestDriver(app);
  const { booking } = await requestTestRide(app, { leadTimeMs: 13 * DAY_MS });

  await expect(pickUpTestRider(driver, booking)).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

test('makes the first offer exactly 10 minutes before a scheduled pickup', async ({ app }) => {
  await requestTestRide(app, SCHEDULED_OPTIONS);
  await advanceClock(app, 20 * MINUTE_MS - SECOND_MS);
  const driver = await createTestDriver(app);

  await advanceClock(app, SECOND_MS);

  expect(await fetchTestDriverState(driver)).toMatchObject({
    offer: { scheduledFor: '2027-01-11T10:11:00.000Z', expiresAt: '2027-01-11T10:01:15.000Z' },
  });
});

test('does not dispatch a scheduled booking that was cancelled', async ({ app }) => {
  const { rider, booking } = await requestTestRide(app, SCHEDULED_OPTIONS);
  await cancelTestBooking(rider, booking);

  await advanceClock(app, 20 * MINUTE_MS);

  expect(await fetchBooking(rider, booking)).toMatchObject({ searchStartedAt: null });
});

test('warns the rider 5 minutes before pickup when there is no driver', async ({ app }) => {
  const { rider } = await requestTestRide(app, SCHEDULED_OPTIONS);

  await advanceClock(app, 25 * MINUTE_MS);

  expect(await fetchNotifications(rider, 'noDriverWarning')).toMatchObject([{ createdAt: '2027-01-11T10:06:00.000Z' }]);
});

test('warns the rider once when the job runs twice', async ({ app }) => {
  const { rider, booking } = await requestTestRide(app, SCHEDULED_OPTIONS);
  await advanceClock(app, 25 * MINUTE_MS);

  await app.context.jobQueue.send(warnUnmatchedRiderJob.name, { bookingId: booking.id });
  await runDueJobs(app);

  expect(await fetchNotifications(rider, 'noDriverWarning')).toHaveLength(1);
});

test('does not warn a rider who has a driver', async ({ app }) => {
  const { rider, booking } = await requestTestRide(app, SCHEDULED_OPTIONS);
  await advanceClock(app, 20 * MINUTE_MS);
  const driver = await createTestDriver(app);
  await acceptTestOffer(app, driver);
  await pickUpTestRider(driver, booking);

  await advanceClock(app, 5 * MINUTE_MS);

  expect(await fetchNotifications(rider, 'noDriverWarning')).toEqual([]);
});

test('makes a scheduled booking noDriver at its pickup time', async ({ app }) => {
  const { rider, booking } = await requestTestRide(app, SCHEDULED_OPTIONS);

  await advanceClock(app, 30 * MINUTE_MS);

  expect(await fetchBooking(rider, booking)).toMatchObject({ status: 'noDriver', endedAt: '2027-01-11T10:11:00.000Z' });
});

test('searches until the pickup time when the driver of a scheduled booking cancels', async ({ app }) => {
  const { rider, booking } = await requestTestRide(app, SCHEDULED_OPTIONS);
  await advanceClock(app, 20 * MINUTE_MS);
  const driver = await createTestDriver(app);
  await acceptTestOffer(app, driver);

  await driver.api.request(cancelAssignmentEndpoint, { params: { id: booking.id } });

  expect(await fetchBooking(rider, booking)).toMatchObject({
    status: 'requested',
    searchDeadlineAt: '2027-01-11T10:11:00.000Z',
  });
});
