import { listRecentBookingsEndpoint } from '@campus-ride/domain/bookings/endpoints';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { cancelTestBooking } from '@campus-ride/test-support/bookings';
import { createRequestedRide } from '@campus-ride/test-support/ride-fixtures';
import { test } from '@campus-ride/test-support/server-test';
import { expect } from 'vitest';

test('lists a booking that found no driver', async ({ app }) => {
  const { rider } = await createRequestedRide(app);

  await advanceClock(app, 90 * SECOND_MS);

  expect(await rider.api.request(listRecentBookingsEndpoint, {})).toMatchObject([{ status: 'noDriver' }]);
});

test('lists a guest’s booking that the booker cancelled', async ({ app }) => {
  const { rider, booking } = await createRequestedRide(app, {
    guest: { name: 'Kofi Boateng', phone: '+233201112222' },
  });

  await cancelTestBooking(rider, booking);

  expect(await rider.api.request(listRecentBookingsEndpoint, {})).toMatchObject([{ status: 'cancelled' }]);
});
