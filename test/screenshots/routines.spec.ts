import { test } from '@campus-ride/test-support/browser/browser-test';
import { captureScreen } from '@campus-ride/test-support/browser/capture-screen';
import { openRiderApp } from '@campus-ride/test-support/browser/open-app';
import { saveTestRoutine, setTestRoutineStatus } from '@campus-ride/test-support/routines';
import { createTestRider } from '@campus-ride/test-support/users';
import { expect } from '@playwright/test';

test('routines-empty', async ({ app, page }) => {
  await openRiderApp(page, await createTestRider(app), '/rides?tab=routines');
  await expect(page.getByText('No routines yet')).toBeVisible();
  await captureScreen(page, 'routines-empty');
});

test('routines', async ({ app, page }) => {
  const rider = await createTestRider(app);
  await saveTestRoutine(app, rider, { dropOff: 'Engineering' });
  const eveningRoutine = await saveTestRoutine(app, rider, {
    pickup: 'Engineering',
    dropOff: 'Sports Field',
    time: '17:15',
    weekdays: [2, 4],
    seatCount: 2,
  });
  await setTestRoutineStatus(rider, eveningRoutine, 'paused');
  await openRiderApp(page, rider, '/rides?tab=routines');
  await expect(page.getByText('Paused · Shared · 2 seats')).toBeVisible();
  await captureScreen(page, 'routines');
});

test('routine-edit', async ({ app, page }) => {
  const rider = await createTestRider(app);
  const routine = await saveTestRoutine(app, rider, { dropOff: 'Engineering', endDate: '2027-04-30' });
  await openRiderApp(page, rider, `/routines/${routine.id}`);
  await expect(page.getByText('Save · GH₵7 a ride')).toBeVisible();
  await captureScreen(page, 'routine-edit');
});
