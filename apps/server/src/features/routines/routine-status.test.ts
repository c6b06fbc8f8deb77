import { updateProfileEndpoint } from '@campus-ride/domain/profile/endpoints';
import { listRoutinesEndpoint } from '@campus-ride/domain/routines/endpoints';
import { DAY_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { importTestCampus } from '@campus-ride/test-support/campus-variants';
import { fetchNotifications } from '@campus-ride/test-support/notifications';
import { fetchPickupTimes, TUESDAY_RIDE_AT } from '@campus-ride/test-support/routine-occurrences';
import { saveTestRoutine } from '@campus-ride/test-support/routines';
import { test } from '@campus-ride/test-support/server-test';
import { createTestRider } from '@campus-ride/test-support/users';
import { expect } from 'vitest';

test('pauses a routine when its rider changes campus', async ({ app }) => {
  const rider = await createTestRider(app);
  await saveTestRoutine(app, rider);
  const campusId = await importTestCampus(app, { slug: 'other' });

  await rider.api.request(updateProfileEndpoint, { body: { campusId } });

  expect(await rider.api.request(listRoutinesEndpoint, {})).toMatchObject([{ status: 'paused' }]);
});

test('keeps the booked ride when its rider changes campus', async ({ app }) => {
  const rider = await createTestRider(app);
  await saveTestRoutine(app, rider);
  const campusId = await importTestCampus(app, { slug: 'other' });

  await rider.api.request(updateProfileEndpoint, { body: { campusId } });

  expect(await fetchPickupTimes(rider)).toEqual([TUESDAY_RIDE_AT]);
});

test('names the ride that stays booked when it pauses a routine', async ({ app }) => {
  const rider = await createTestRider(app);
  await saveTestRoutine(app, rider);
  const campusId = await importTestCampus(app, { slug: 'other' });

  await rider.api.request(updateProfileEndpoint, { body: { campusId } });

  expect(await fetchNotifications(rider, 'routinePaused')).toMatchObject([
    { body: expect.stringContaining('The ride on Tue 12 Jan, 7:30 am is still booked.') },
  ]);
});

test('keeps a routine active when its rider selects the same campus', async ({ app }) => {
  const rider = await createTestRider(app);
  await saveTestRoutine(app, rider);

  await rider.api.request(updateProfileEndpoint, { body: { campusId: app.campusId } });

  expect(await rider.api.request(listRoutinesEndpoint, {})).toMatchObject([{ status: 'active' }]);
});

test('notifies the rider of the pause when the campus is no longer live', async ({ app }) => {
  const rider = await createTestRider(app);
  await saveTestRoutine(app, rider, { weekdays: [3, 4] });

  await importTestCampus(app, { isLive: false });
  await advanceClock(app, DAY_MS);

  expect(await fetchNotifications(rider, 'routinePaused')).toMatchObject([
    { body: 'Campus Ride isn’t running on its campus for now. Turn the routine back on when you need it.' },
  ]);
});
