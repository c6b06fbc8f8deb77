import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import { advanceClock, runDueJobs } from '@campus-ride/test-support/advance-clock';
import {
  createTestBooking,
  dropOffTestRider,
  fetchBooking,
  fetchUpcomingBookings,
  type TestBookingOptions,
} from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { fetchNotifications } from '@campus-ride/test-support/notifications';
import { createRequestedRide } from '@campus-ride/test-support/ride-fixtures';
import { saveTestRoutine } from '@campus-ride/test-support/routines';
import { createRideOnTrip } from '@campus-ride/test-support/safety';
import { test } from '@campus-ride/test-support/server-test';
import { describe, expect } from 'vitest';

// The clock starts at 09:41, so the pickup is at 10:11.
const LEAD_TIME_MS = 30 * MINUTE_MS;

async function bookDuringTrip(app: TestApp, options?: TestBookingOptions) {
  const { rider, driver, booking: earlierBooking } = await createRideOnTrip(app);
  const booking = await createTestBooking(app, rider, { ...options, leadTimeMs: LEAD_TIME_MS });
  return { rider, driver, earlierBooking, booking };
}

describe('a scheduled booking whose rider is on an earlier trip', () => {
  test('is not dispatched', async ({ app }) => {
    const { rider, booking } = await bookDuringTrip(app);

    await advanceClock(app, 21 * MINUTE_MS);

    expect(await fetchBooking(rider, booking)).toMatchObject({ status: 'requested', searchStartedAt: null });
  });

  test('notifies the rider once that it is on hold', async ({ app }) => {
    const { rider } = await bookDuringTrip(app);

    await advanceClock(app, 21 * MINUTE_MS);

    expect(await fetchNotifications(rider, 'noDriverWarning')).toMatchObject([
      {
        title: 'Your 10:11 am ride is on hold',
        body: 'You’re still on an earlier ride. We’ll look for a driver as soon as it ends.',
      },
    ]);
  });

  test.for([
    { tripMinutes: 22, searchDeadlineAt: '2027-01-11T10:11:00.000Z' },
    { tripMinutes: 31, searchDeadlineAt: '2027-01-11T10:13:45.000Z' },
  ])(
    'searches until $searchDeadlineAt when that trip takes $tripMinutes minutes',
    async ({ tripMinutes, searchDeadlineAt }, { app }) => {
      const { rider, driver, earlierBooking, booking } = await bookDuringTrip(app);
      await advanceClock(app, tripMinutes * MINUTE_MS);

      await dropOffTestRider(driver, earlierBooking);
      await advanceClock(app, 15 * SECOND_MS);

      expect(await fetchBooking(rider, booking)).toMatchObject({ status: 'requested', searchDeadlineAt });
    },
  );

  test('is cancelled at no charge 10 minutes after its pickup time', async ({ app }) => {
    const { rider, booking } = await bookDuringTrip(app);

    await advanceClock(app, 40 * MINUTE_MS);

    expect(await fetchBooking(rider, booking)).toMatchObject({
      cancellationReason: 'earlierRide',
      endedAt: '2027-01-11T10:21:00.000Z',
      charge: { status: 'void' },
    });
  });

  test('notifies the rider when it is cancelled', async ({ app }) => {
    const { rider } = await bookDuringTrip(app);

    await advanceClock(app, 40 * MINUTE_MS);

    expect(await fetchNotifications(rider, 'bookingCancelled')).toMatchObject([
      { body: 'An earlier ride hadn’t ended in time. Nothing was charged.' },
    ]);
  });

  test('is dispatched on time for a guest', async ({ app }) => {
    const { rider, booking } = await bookDuringTrip(app, { guest: { name: 'Akos', phone: '0245550101' } });

    await advanceClock(app, 20 * MINUTE_MS);

    expect((await fetchBooking(rider, booking)).searchStartedAt).toBe('2027-01-11T10:01:00.000Z');
  });
});

test("does not dispatch a routine's booking while its rider is on an earlier trip", async ({ app }) => {
  const { rider } = await createRideOnTrip(app);
  const routine = await saveTestRoutine(app, rider, { time: '10:11' });

  await advanceClock(app, 20 * MINUTE_MS);

  expect(await fetchUpcomingBookings(rider)).toMatchObject([
    { status: 'onTrip' },
    { routineId: routine.id, searchStartedAt: null },
  ]);
});

test('does not search for a pickup that passed long ago during a server outage', async ({ app }) => {
  const { rider, booking } = await createRequestedRide(app, { leadTimeMs: LEAD_TIME_MS });

  await app.jobClock.setTime(app.jobClock.now() + HOUR_MS);
  await runDueJobs(app);

  expect((await fetchBooking(rider, booking)).status).toBe('noDriver');
});
