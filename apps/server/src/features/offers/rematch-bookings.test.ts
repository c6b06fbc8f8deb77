import { cancelAssignmentEndpoint } from '@campus-ride/domain/dispatch/endpoints';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import { advanceClock, runDueJobs } from '@campus-ride/test-support/advance-clock';
import { fetchBooking, getTestStop } from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import {
  acceptTestOffer,
  arriveAtTestPickup,
  createTestDriver,
  fetchTestDriverState,
  pickUpTestRider,
  reportTestPosition,
} from '@campus-ride/test-support/drivers';
import { fetchNotifications } from '@campus-ride/test-support/notifications';
import { matchTestRide } from '@campus-ride/test-support/pooling';
import { test } from '@campus-ride/test-support/server-test';
import { expect } from 'vitest';
import { runInTransaction } from '../../database/run-in-transaction.ts';
import { checkPositionTimeouts } from '../ride-monitoring/check-position-timeouts.ts';

async function createAssignment(app: TestApp) {
  const driver = await createTestDriver(app);
  const { rider, booking } = await matchTestRide(app, driver);
  const cancelAsDriver = () => driver.api.request(cancelAssignmentEndpoint, { params: { id: booking.id } });
  return { driver, rider, booking, cancelAsDriver };
}

function listOperatorAlerts(app: TestApp) {
  return app.smsSender.messages.filter((message) => message.text.includes('no position'));
}

test('keeps the driver of an accepted booking when a nearer driver goes on duty', async ({ app }) => {
  await createAssignment(app);

  const nearerDriver = await createTestDriver(app, { position: await getTestStop(app, 'Unity Hall') });
  await advanceClock(app, 20 * SECOND_MS);

  expect(await fetchTestDriverState(nearerDriver)).toMatchObject({ offer: null });
});

test('matches a booking again at the same fare when its driver cancels', async ({ app }) => {
  const { rider, booking, cancelAsDriver } = await createAssignment(app);

  await cancelAsDriver();
  await acceptTestOffer(app, await createTestDriver(app, { plate: 'GR 1937-25' }));

  expect(await fetchBooking(rider, booking)).toMatchObject({
    farePesewas: 800,
    driver: { vehicle: { plate: 'GR 1937-25' } },
  });
});

test('starts a new 90 s search when the driver cancels', async ({ app }) => {
  const { rider, booking, cancelAsDriver } = await createAssignment(app);
  await advanceClock(app, 50 * SECOND_MS);

  await cancelAsDriver();

  expect(await fetchBooking(rider, booking)).toMatchObject({
    status: 'requested',
    searchDeadlineAt: '2027-01-11T09:43:20.000Z',
  });
});

test('leaves a driver who cancels with neither the waypoints nor an offer for them', async ({ app }) => {
  const { cancelAsDriver } = await createAssignment(app);

  expect(await cancelAsDriver()).toMatchObject({ waypoints: [], offer: null });
});

test('notifies the rider once when a cancellation is replayed', async ({ app }) => {
  const { rider, cancelAsDriver } = await createAssignment(app);

  await cancelAsDriver();
  await cancelAsDriver();

  expect(await fetchNotifications(rider, 'rematching')).toMatchObject([{ title: 'Finding another driver' }]);
});

test('refuses a cancellation by the driver after pickup', async ({ app }) => {
  const { driver, booking, cancelAsDriver } = await createAssignment(app);
  await pickUpTestRider(driver, booking);

  await expect(cancelAsDriver()).rejects.toMatchObject({ code: 'BOOKING_STATUS_CONFLICT' });
});

test.for([
  { elapsedSeconds: 119, status: 'driverArriving' },
  { elapsedSeconds: 120, status: 'requested' },
])(
  'leaves a booking $status after $elapsedSeconds s without a position',
  async ({ elapsedSeconds, status }, { app }) => {
    const { rider, booking } = await createAssignment(app);

    await advanceClock(app, elapsedSeconds * SECOND_MS);

    expect(await fetchBooking(rider, booking)).toMatchObject({ status });
  },
);

test('restarts the 2 minutes at a report from a stationary driver', async ({ app }) => {
  const { driver, rider, booking } = await createAssignment(app);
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
    const { driver, rider, booking } = await createAssignment(app);
    await arriveAtTestPickup(driver, booking);

    await advanceClock(app, elapsedSeconds * SECOND_MS);

    expect(await fetchBooking(rider, booking)).toMatchObject({ status });
  },
);

test('alerts the operator after 10 minutes without a position during a trip', async ({ app }) => {
  const driver = await createTestDriver(app, { phone: '+233241234567' });
  await pickUpTestRider(driver, (await matchTestRide(app, driver)).booking);

  await advanceClock(app, 10 * MINUTE_MS);

  expect(listOperatorAlerts(app)).toMatchObject([
    {
      to: '+233240000000',
      text: 'Campus Ride: no position from AS 4821-24 for 10 minutes with a rider aboard. Last seen near Great Hall. Call Kwame Mensah on 024 123 4567.',
    },
  ]);
});

test.for([
  { elapsedMinutes: 9, alertCount: 0 },
  { elapsedMinutes: 30, alertCount: 1 },
])(
  'has sent $alertCount operator alerts after $elapsedMinutes minutes without a position',
  async ({ elapsedMinutes, alertCount }, { app }) => {
    const { driver, booking } = await createAssignment(app);
    await pickUpTestRider(driver, booking);

    await advanceClock(app, elapsedMinutes * MINUTE_MS);

    expect(listOperatorAlerts(app)).toHaveLength(alertCount);
  },
);

test('alerts the operator once when two servers run the check concurrently', async ({ app, secondServer }) => {
  const { driver, booking } = await createAssignment(app);
  await pickUpTestRider(driver, booking);
  const ride = await app.context.database.selectFrom('rides').select('id').executeTakeFirstOrThrow();
  await app.jobClock.setTime(app.jobClock.now() + 10 * MINUTE_MS);

  await Promise.all(
    [app, secondServer].map(({ context }) =>
      runInTransaction(context, (transaction) => checkPositionTimeouts(transaction, ride.id)),
    ),
  );
  await runDueJobs(app);

  expect(listOperatorAlerts(app)).toHaveLength(1);
});

test('never ends a trip because positions have stopped', async ({ app }) => {
  const { driver, rider, booking } = await createAssignment(app);
  await pickUpTestRider(driver, booking);

  await advanceClock(app, HOUR_MS);

  expect(await fetchBooking(rider, booking)).toMatchObject({ status: 'onTrip', charge: { status: 'pending' } });
});

test('notifies a driver whose pickup is reassigned after 2 minutes without a position', async ({ app }) => {
  const { driver } = await createAssignment(app);

  await advanceClock(app, 2 * MINUTE_MS);

  expect(await fetchNotifications(driver, 'bookingCancelled')).toMatchObject([
    { title: 'Skip the pickup at Unity Hall', target: { type: 'drive' } },
  ]);
});

test('offers a booking again to its only driver once their positions resume', async ({ app }) => {
  const { driver, booking } = await createAssignment(app);
  await advanceClock(app, 2 * MINUTE_MS);

  await reportTestPosition(app, driver);
  await advanceClock(app, 5 * SECOND_MS);

  expect(await fetchTestDriverState(driver)).toMatchObject({ offer: { bookingId: booking.id } });
});

test('never offers a booking again to the driver who cancelled it', async ({ app }) => {
  const { driver, cancelAsDriver } = await createAssignment(app);
  await cancelAsDriver();

  await advanceClock(app, 50 * SECOND_MS);

  expect(await fetchTestDriverState(driver)).toMatchObject({ offer: null });
});
