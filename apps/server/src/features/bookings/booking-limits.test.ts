import { HOUR_MS, MINUTE_MS } from '@campus-ride/domain/time/durations';
import { createTestBooking } from '@campus-ride/test-support/bookings';
import { acceptTestInvite, createTestGroup } from '@campus-ride/test-support/groups';
import { test } from '@campus-ride/test-support/server-test';
import { createTestRider } from '@campus-ride/test-support/users';
import { expect } from 'vitest';

test('refuses a ride now while an earlier pickup still awaits dispatch', async ({ app }) => {
  const rider = await createTestRider(app);
  await createTestBooking(app, rider, { leadTimeMs: 30 * MINUTE_MS });

  await app.jobClock.setTime(app.jobClock.now() + HOUR_MS);

  await expect(createTestBooking(app, rider)).rejects.toMatchObject({ code: 'RIDE_IN_PROGRESS' });
});

test('refuses an invite whose pickup is 14 minutes from another', async ({ app }) => {
  const { esi } = await createTestGroup(app, await createTestRider(app), { leadTimeMs: 30 * MINUTE_MS });
  await createTestBooking(app, esi, { leadTimeMs: 44 * MINUTE_MS });

  await expect(acceptTestInvite(esi)).rejects.toMatchObject({ code: 'PICKUP_TIME_CONFLICT' });
});

test('accepts one of a concurrent invite acceptance and ride now', async ({ app }) => {
  const { esi } = await createTestGroup(app, await createTestRider(app));

  const results = await Promise.allSettled([acceptTestInvite(esi), createTestBooking(app, esi)]);

  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { code: 'RIDE_IN_PROGRESS' } },
  ]);
});
