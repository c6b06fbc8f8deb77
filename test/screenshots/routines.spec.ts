import { test } from '@campus-ride/test-support/browser/browser-test';
import { captureScreen } from '@campus-ride/test-support/browser/capture-screen';
import { openRiderApp } from '@campus-ride/test-support/browser/open-app';
import { saveTestRoutine, setTestRoutineStatus } from '@campus-ride/test-support/routines';
import { addTestClosure } from '@campus-ride/test-support/service-calendar';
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

test('routine-dates', async ({ app, page }) => {
  const rider = await createTestRider(app);
  await addTestClosure(app, '2027-01-15', '2027-01-16');
  const routine = await saveTestRoutine(app, rider, { dropOff: 'Engineering' });
  await openRiderApp(page, rider, `/routines/${routine.id}`);
  await page.getByRole('button', { name: /See or skip dates/ }).click();
  await page.getByRole('button', { name: 'Skip: Thu 14 Jan, 7:30 am' }).click();
  await expect(page.getByText('Skipped')).toBeVisible();
  await captureScreen(page, 'routine-dates');
});

test('routine-warnings', async ({ app, page }) => {
  const rider = await createTestRider(app);
  await saveTestRoutine(app, rider, { time: '10:00', paymentMethod: 'wallet' });
  await openRiderApp(page, rider, '/rides?tab=routines');
  await expect(page.getByText(/^Your wallet balance is too low/)).toBeVisible();
  await captureScreen(page, 'routine-warnings');
});

test('routine-keep-ride', async ({ app, page }) => {
  const rider = await createTestRider(app);
  await saveTestRoutine(app, rider);
  await openRiderApp(page, rider, '/rides?tab=routines');
  await page.getByRole('switch').click();
  await expect(page.getByRole('dialog', { name: 'Keep your booked ride?' })).toBeVisible();
  await captureScreen(page, 'routine-keep-ride');
});
