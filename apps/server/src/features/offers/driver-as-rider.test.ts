import { createTestBooking } from '@campus-ride/test-support/bookings';
import { createTestDriver, fetchTestDriverState } from '@campus-ride/test-support/drivers';
import { acceptTestInvite, attachInviteId } from '@campus-ride/test-support/groups';
import { test } from '@campus-ride/test-support/server-test';
import { createTestRider } from '@campus-ride/test-support/users';
import { expect } from 'vitest';

test('does not offer a driver their own booking', async ({ app }) => {
  const driver = await createTestDriver(app);

  await createTestBooking(app, driver);

  expect((await fetchTestDriverState(driver)).offer).toBeNull();
});

test('does not offer a driver a group that they are a member of', async ({ app }) => {
  const driver = await createTestDriver(app);
  await createTestBooking(app, await createTestRider(app), { inviteeIds: [driver.id], seatCount: 2 });

  await acceptTestInvite(await attachInviteId(app, driver));

  expect((await fetchTestDriverState(driver)).offer).toBeNull();
});
