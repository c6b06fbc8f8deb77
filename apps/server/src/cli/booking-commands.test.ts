import { createTestBooking, fetchBooking } from '@campus-ride/test-support/bookings';
import { fetchTestDriverState } from '@campus-ride/test-support/drivers';
import { runOperatorCommand } from '@campus-ride/test-support/operator';
import { createRideOnTrip } from '@campus-ride/test-support/safety';
import { test } from '@campus-ride/test-support/server-test';
import { createTestStaffBooking } from '@campus-ride/test-support/staff-bookings';
import { createTestRider } from '@campus-ride/test-support/users';
import { expect } from 'vitest';

test('booking list prints a booking in progress', async ({ app }) => {
  const { booking } = await createRideOnTrip(app);

  expect(await runOperatorCommand(app, ['booking', 'list'])).toContain(
    `${booking.id} │ ${booking.supportReference}   │ onTrip`,
  );
});

test('booking list prints the number of a passenger without an account', async ({ app }) => {
  await createTestStaffBooking(app);

  expect(await runOperatorCommand(app, ['booking', 'list'])).toContain('Yaa Darko, 050 111 2233');
});

test('booking end cancels a trip at no charge', async ({ app }) => {
  const { rider, booking } = await createRideOnTrip(app);

  await runOperatorCommand(app, ['booking', 'end', booking.id]);

  expect(await fetchBooking(rider, booking)).toMatchObject({
    cancellationReason: 'operator',
    charge: { status: 'void' },
  });
});

test('booking end frees the driver', async ({ app }) => {
  const { driver, booking } = await createRideOnTrip(app);

  await runOperatorCommand(app, ['booking', 'end', booking.id]);

  expect((await fetchTestDriverState(driver)).waypoints).toEqual([]);
});

test('booking complete settles the fare', async ({ app }) => {
  const { rider, booking } = await createRideOnTrip(app);

  await runOperatorCommand(app, ['booking', 'complete', booking.id]);

  expect(await fetchBooking(rider, booking)).toMatchObject({ status: 'completed', charge: { status: 'cashDue' } });
});

test('booking complete refuses a rider who never boarded', async ({ app }) => {
  const booking = await createTestBooking(app, await createTestRider(app));

  await expect(runOperatorCommand(app, ['booking', 'complete', booking.id])).rejects.toThrow(
    'cannot complete in status requested',
  );
});
