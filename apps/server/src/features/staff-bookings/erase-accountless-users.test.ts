import { randomUUID } from 'node:crypto';
import { addMilliseconds, DAY_MS } from '@campus-ride/domain/time/durations';
import { completeTestRide, getTestStop } from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { waitForBlockedQuery } from '@campus-ride/test-support/database-locks';
import { test } from '@campus-ride/test-support/server-test';
import { createTestStaffBooking, prepareStaffBooking, TEST_PASSENGER } from '@campus-ride/test-support/staff-bookings';
import { expect } from 'vitest';
import { runInTransaction } from '../../database/run-in-transaction.ts';
import { getUser } from '../auth/queries.ts';
import { listOpenBookings } from '../booking-records/queries.ts';
import { createStaffBooking } from './create-staff-booking.ts';
import { eraseInactiveAccountlessUsers } from './erase-accountless-users.ts';

/** Returns the id of the accountless user. */
async function completeAccountlessRide(app: TestApp) {
  const [booking] = await createTestStaffBooking(app, { pickup: await getTestStop(app, 'Unity Hall'), seatCount: 1 });
  await completeTestRide(app, booking);
  return booking.riderId;
}

function runErasureAfter({ context }: TestApp, dayCount: number) {
  const now = addMilliseconds(context.clock.now(), dayCount * DAY_MS);
  return eraseInactiveAccountlessUsers({ ...context, clock: { now: () => now } });
}

test.for([
  { dayCount: 89, expected: { name: 'Yaa Darko', accountlessPhone: '+233501112233' } },
  { dayCount: 90, expected: { name: null, accountlessPhone: null } },
])('leaves the name $expected.name $dayCount days after the last ride', async ({ dayCount, expected }, { app }) => {
  const userId = await completeAccountlessRide(app);

  await runErasureAfter(app, dayCount);

  expect(await getUser(app.context.database, userId)).toMatchObject(expected);
});

test('keeps a booking that staff make during the erasure', async ({ app }) => {
  const userId = await completeAccountlessRide(app);
  const { trip } = await prepareStaffBooking(app, { scheduledFor: '2027-01-12T07:30:00.000Z' });
  const actor = { id: null, name: 'Efua' };
  const request = {
    id: randomUUID(),
    campusId: app.campusId,
    trip,
    passenger: TEST_PASSENGER,
    isAccountIgnored: false,
    actor,
  };

  const { erasure } = await runInTransaction(app.context, async (transaction) => {
    await createStaffBooking(transaction, request);
    const erasure = runErasureAfter(app, 90);
    await waitForBlockedQuery(app);
    return { erasure };
  });
  await erasure;

  expect(await listOpenBookings(app.context.database, userId)).toMatchObject([{ guestName: 'Yaa Darko' }]);
});
