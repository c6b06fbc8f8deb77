import { MINUTE_MS, SECOND_MS, HOUR_MS, addMilliseconds } from '@campus-ride/domain/time/durations';
import { advanceClock, runDueJobs } from '@campus-ride/test-support/advance-clock';
import { fetchBooking } from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import {
  arriveAtTestPickup,
  fetchTestDriverState,
  pickUpTestRider,
  reportTestPosition,
} from '@campus-ride/test-support/drivers';
import { listStoredIncidents } from '@campus-ride/test-support/incidents';
import { fetchNotifications } from '@campus-ride/test-support/notifications';
import { createMatchedRide } from '@campus-ride/test-support/ride-fixtures';
import { createRideOnTrip, OPERATOR_PHONE } from '@campus-ride/test-support/safety';
import { test } from '@campus-ride/test-support/server-test';
import { listSmsTexts } from '@campus-ride/test-support/sms';
import { describe, expect } from 'vitest';
import { monitorRide } from './monitor-ride.ts';

test.for([
  { elapsedSeconds: 119, status: 'driverArriving' },
  { elapsedSeconds: 120, status: 'requested' },
])(
  'leaves a booking $status after $elapsedSeconds s without a position',
  async ({ elapsedSeconds, status }, { app }) => {
    const { rider, booking } = await createMatchedRide(app);

    await advanceClock(app, elapsedSeconds * SECOND_MS);

    expect(await fetchBooking(rider, booking)).toMatchObject({ status });
  },
);

test('restarts the 2 minutes at a report from a stationary driver', async ({ app }) => {
  const { driver, rider, booking } = await createMatchedRide(app);
  await advanceClock(app, 50 * SECOND_MS);
  await reportTestPosition(app, driver);

  await advanceClock(app, 119 * SECOND_MS);

  expect(await fetchBooking(rider, booking)).toMatchObject({ status: 'driverArriving' });
});

test.for([
  { elapsedSeconds: 899, status: 'driverArriving' },
  { elapsedSeconds: 900, status: 'requested' },
])(
  'leaves a booking $status after $elapsedSeconds s without a position from an arrived driver',
  async ({ elapsedSeconds, status }, { app }) => {
    const { driver, rider, booking } = await createMatchedRide(app);
    await arriveAtTestPickup(driver, booking);

    await advanceClock(app, elapsedSeconds * SECOND_MS);

    expect(await fetchBooking(rider, booking)).toMatchObject({ status });
  },
);

test('never ends a trip because positions have stopped', async ({ app }) => {
  const { driver, rider, booking } = await createMatchedRide(app);
  await pickUpTestRider(driver, booking);

  await advanceClock(app, HOUR_MS);

  expect(await fetchBooking(rider, booking)).toMatchObject({ status: 'onTrip', charge: { status: 'pending' } });
});

test('notifies a driver whose pickup is reassigned after 2 minutes without a position', async ({ app }) => {
  const { driver } = await createMatchedRide(app);

  await advanceClock(app, 2 * MINUTE_MS);

  expect(await fetchNotifications(driver, 'bookingCancelled')).toMatchObject([
    { body: expect.stringContaining('Skip the pickup at Unity Hall'), target: { type: 'drive' } },
  ]);
});

test('still explains a reassigned pickup to a driver who reconnects an hour later', async ({ app }) => {
  const { driver } = await createMatchedRide(app);

  await advanceClock(app, HOUR_MS);

  expect((await fetchTestDriverState(driver)).bookingRemovals).toMatchObject([{ cause: 'positionTimeout' }]);
});

describe('a gap in positions with a rider aboard', () => {
  test('reaches the on-call list after 10 minutes', async ({ app }) => {
    await createRideOnTrip(app);

    await advanceClock(app, 10 * MINUTE_MS);

    expect((await listSmsTexts(app, OPERATOR_PHONE)).join()).toMatch(
      /No position from the car for 10 minutes.+AS 4821-24/s,
    );
  });

  test.for([
    { elapsedMinutes: 9, expected: [] },
    { elapsedMinutes: 20, expected: [{ kind: 'positionGap', isUrgent: true }] },
  ])(
    'has opened $expected.length incidents after $elapsedMinutes minutes',
    async ({ elapsedMinutes, expected }, { app }) => {
      await createRideOnTrip(app);

      await advanceClock(app, elapsedMinutes * MINUTE_MS);

      expect(await listStoredIncidents(app)).toMatchObject(expected);
    },
  );

  test('opens one incident when two servers run the check concurrently', async ({ app, secondServer }) => {
    const { booking } = await createRideOnTrip(app);
    await app.jobClock.setTime(app.jobClock.now() + 10 * MINUTE_MS);

    await Promise.all(
      [app, secondServer].map(({ context }) => monitorRide(context, { rideId: String(booking.rideId) })),
    );

    expect(await listStoredIncidents(app)).toHaveLength(1);
  });

  test('opens no incident if the operator was told of it before the upgrade', async ({ app }) => {
    await createRideOnTrip(app);
    await app.context.database
      .updateTable('rides')
      .set({ operatorAlertedAt: new Date('2027-01-11T09:51:00Z') })
      .execute();

    await advanceClock(app, 15 * MINUTE_MS);

    expect(await listStoredIncidents(app)).toEqual([]);
  });
});

describe('after an outage of an hour', () => {
  /** Checks the ride in a process that started `uptimeSeconds` ago. */
  async function checkAfterRestart(app: TestApp, rideId: string | null, uptimeSeconds: number) {
    const now = app.context.clock.now();
    await app.context.database
      .updateTable('driverPositions')
      .set({ reportedAt: addMilliseconds(now, -HOUR_MS) })
      .execute();
    const startedAt = addMilliseconds(now, -uptimeSeconds * SECOND_MS);
    await monitorRide({ ...app.context, startedAt }, { rideId: String(rideId) });
  }

  test.for([
    { uptimeSeconds: 119, status: 'driverArriving' },
    { uptimeSeconds: 120, status: 'requested' },
  ])('a booking is $status $uptimeSeconds s after the restart', async ({ uptimeSeconds, status }, { app }) => {
    const { rider, booking } = await createMatchedRide(app);

    await checkAfterRestart(app, booking.rideId, uptimeSeconds);

    expect(await fetchBooking(rider, booking)).toMatchObject({ status });
  });

  test.for([
    { uptimeSeconds: 119, incidentCount: 0 },
    { uptimeSeconds: 120, incidentCount: 1 },
  ])(
    'a trip has $incidentCount incidents $uptimeSeconds s after the restart',
    async ({ uptimeSeconds, incidentCount }, { app }) => {
      const { booking } = await createRideOnTrip(app);

      await checkAfterRestart(app, booking.rideId, uptimeSeconds);

      expect(await listStoredIncidents(app)).toHaveLength(incidentCount);
    },
  );
});

test.for([
  { elapsedSeconds: 119, status: 'driverArriving' },
  { elapsedSeconds: 120, status: 'requested' },
])('a booking is $status $elapsedSeconds s after a database outage', async ({ elapsedSeconds, status }, { app }) => {
  const { rider, booking } = await createMatchedRide(app);
  // No job runs and no position is stored for 5 minutes, although the process does not restart.
  await app.jobClock.setTime(app.jobClock.now() + 5 * MINUTE_MS);
  await runDueJobs(app);

  await advanceClock(app, elapsedSeconds * SECOND_MS);

  expect(await fetchBooking(rider, booking)).toMatchObject({ status });
});
