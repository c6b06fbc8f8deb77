import { cancelAssignmentEndpoint } from '@campus-ride/domain/dispatch/endpoints';
import { MINUTE_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { fetchBooking, getTestStop } from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import {
  acceptTestOffer,
  createTestDriver,
  fetchTestDriverState,
  pickUpTestRider,
  reportTestPosition,
} from '@campus-ride/test-support/drivers';
import { fetchNotifications } from '@campus-ride/test-support/notifications';
import { matchTestRide } from '@campus-ride/test-support/pooling';
import { test } from '@campus-ride/test-support/server-test';
import { expect } from 'vitest';

async function createAssignment(app: TestApp) {
  const driver = await createTestDriver(app);
  const { rider, booking } = await matchTestRide(app, driver);
  const cancelAsDriver = () => driver.api.request(cancelAssignmentEndpoint, { params: { id: booking.id } });
  return { driver, rider, booking, cancelAsDriver };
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
