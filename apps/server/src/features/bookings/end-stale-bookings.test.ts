import { listNotificationsEndpoint } from '@campus-ride/domain/notifications/endpoints';
import { HOUR_MS, MINUTE_MS } from '@campus-ride/domain/time/durations';
import { advanceClock, runDueJobs } from '@campus-ride/test-support/advance-clock';
import { createTestBooking, fetchBooking, fetchUpcomingBookings } from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import {
  acceptTestOffer,
  createTestDriver,
  fetchTestDriverState,
  startTestDuty,
  startTestTrip,
} from '@campus-ride/test-support/drivers';
import { createTestGroup } from '@campus-ride/test-support/groups';
import { fetchNotifications, registerTestPushToken } from '@campus-ride/test-support/notifications';
import { saveTestRoutine } from '@campus-ride/test-support/routines';
import { test } from '@campus-ride/test-support/server-test';
import { createTestRider, type TestUser } from '@campus-ride/test-support/users';
import { describe, expect } from 'vitest';
import { runInTransaction } from '../../database/run-in-transaction.ts';
import { enqueueSms } from '../sms/enqueue-sms.ts';

const GUEST = { name: 'Akos', phone: '+233501234567' };
const RESTART_AT = '2027-01-12T11:41:00.000Z';

/** Moves the clock 26 hours without running a job. */
function skipToRestart(app: TestApp) {
  return app.jobClock.setTime(Date.parse(RESTART_AT));
}

async function simulateOutage(app: TestApp) {
  await skipToRestart(app);
  await advanceClock(app, MINUTE_MS);
}

async function createMatchedBooking(app: TestApp, rider: TestUser, guest: typeof GUEST | null = null) {
  const driver = await createTestDriver(app);
  await registerTestPushToken(driver, 'driver');
  await createTestBooking(app, rider, { guest });
  await acceptTestOffer(app, driver);
  return driver;
}

const STALE_BOOKINGS: { name: string; time: string; create: (app: TestApp, rider: TestUser) => Promise<unknown> }[] = [
  { name: 'scheduled', time: '10:41', create: (app, rider) => createTestBooking(app, rider, { leadTimeMs: HOUR_MS }) },
  { name: 'searching', time: '9:41', create: (app, rider) => createTestBooking(app, rider) },
  { name: 'group', time: '10:41', create: (app, rider) => createTestGroup(app, rider, { leadTimeMs: HOUR_MS }) },
  { name: 'matched', time: '9:41', create: (app, rider) => createMatchedBooking(app, rider) },
  { name: 'guest', time: '9:41', create: (app, rider) => createMatchedBooking(app, rider, GUEST) },
];

describe('after a 26-hour outage', () => {
  test.for(STALE_BOOKINGS)('a $name booking ends with one dated notification', async ({ create, time }, { app }) => {
    const rider = await createTestRider(app);
    await create(app, rider);

    await simulateOutage(app);

    const { items } = await rider.api.request(listNotificationsEndpoint, { querystring: {} });
    expect(items.filter(({ createdAt }) => createdAt >= RESTART_AT)).toMatchObject([
      { body: `Sorry, we couldn’t make the pickup on Mon 11 Jan, ${time} am. Nothing was charged.` },
    ]);
  });

  test.for(STALE_BOOKINGS)('a $name booking causes no SMS or push', async ({ create }, { app }) => {
    const rider = await createTestRider(app);
    await registerTestPushToken(rider, 'rider');
    await create(app, rider);

    await simulateOutage(app);

    expect([...app.smsSender.messages, ...app.pushSender.messages]).toEqual([]);
  });

  test('an SMS that was queued before it is not sent', async ({ app }) => {
    await runInTransaction(app.context, (transaction) =>
      enqueueSms(transaction, { to: GUEST.phone, text: 'Your driver is on the way', purpose: 'notification' }),
    );

    await simulateOutage(app);

    expect(app.smsSender.messages).toEqual([]);
  });

  test("yesterday's pickup is offered to no other driver", async ({ app }) => {
    await createMatchedBooking(app, await createTestRider(app));
    await skipToRestart(app);
    const otherDriver = await createTestDriver(app);

    await runDueJobs(app);

    expect(await fetchTestDriverState(otherDriver)).toMatchObject({ offer: null });
  });

  test("a driver who reports again does not keep yesterday's pickup", async ({ app }) => {
    const driver = await createMatchedBooking(app, await createTestRider(app));
    await skipToRestart(app);
    await startTestDuty(app, driver);

    await runDueJobs(app);

    expect(await fetchTestDriverState(driver)).toMatchObject({ waypoints: [] });
  });

  test('a trip with a rider aboard stays open', async ({ app }) => {
    const rider = await createTestRider(app);
    const driver = await createTestDriver(app);
    const booking = await createTestBooking(app, rider);
    await startTestTrip(app, driver, booking);

    await simulateOutage(app);

    expect(await fetchBooking(rider, booking)).toMatchObject({ status: 'onTrip' });
  });

  test('a routine books a ride that is minutes away at its usual price', async ({ app }) => {
    const rider = await createTestRider(app);
    await saveTestRoutine(app, rider, { time: '12:00', weekdays: [2] });

    await simulateOutage(app);

    expect(await fetchUpcomingBookings(rider)).toMatchObject([
      { scheduledFor: '2027-01-12T12:00:00.000Z', farePesewas: 700 },
    ]);
  });

  test('a routine notifies its rider of a ride whose time has passed', async ({ app }) => {
    const rider = await createTestRider(app);
    await saveTestRoutine(app, rider, { time: '10:00', weekdays: [2] });

    await simulateOutage(app);

    expect(await fetchNotifications(rider, 'routineSkipped')).toMatchObject([
      { title: 'Routine ride not booked: Tue 12 Jan, 10:00 am' },
    ]);
  });
});

test('pushes the end of a booking that has only just become stale', async ({ app }) => {
  const rider = await createTestRider(app);
  await registerTestPushToken(rider, 'rider');
  await createTestBooking(app, rider);
  await app.jobClock.setTime(app.jobClock.now() + 61 * MINUTE_MS);

  await runDueJobs(app);

  expect(app.pushSender.messages).toMatchObject([{ title: 'The ride to Main Library is cancelled' }]);
});
