import { getTestStop } from '@campus-ride/test-support/bookings';
import { test } from '@campus-ride/test-support/browser/browser-test';
import { captureScreen } from '@campus-ride/test-support/browser/capture-screen';
import { openRiderApp } from '@campus-ride/test-support/browser/open-app';
import { saveTestPin } from '@campus-ride/test-support/pins';
import { saveTestTrip } from '@campus-ride/test-support/saved-trips';
import { createTestRider } from '@campus-ride/test-support/users';
import { expect } from '@playwright/test';

test('saved-pins', async ({ app, page }) => {
  const rider = await createTestRider(app);
  await saveTestPin(app, rider, 'Linda’s hostel', await getTestStop(app, 'Sankofa Hall'));
  await saveTestPin(app, rider, 'Waakye joint', await getTestStop(app, 'Night Market'));
  await saveTestPin(app, rider, 'Choir practice');
  await openRiderApp(page, rider, '/account/saved-pins');
  await expect(page.getByText('Waakye joint')).toBeVisible();
  await captureScreen(page, 'saved-pins');
});

test('saved-trips', async ({ app, page }) => {
  const rider = await createTestRider(app);
  await saveTestTrip(app, rider);
  await saveTestTrip(app, rider, { pickup: 'Main Gate', dropOff: 'Central Market' });
  await saveTestTrip(app, rider, { dropOff: 'Livestock Farm', seatCount: 3, isShared: false });
  await openRiderApp(page, rider, '/account/saved-trips');
  await expect(page.getByText('Livestock Farm')).toBeVisible();
  await captureScreen(page, 'saved-trips');
});

test('off-campus', async ({ app, page }) => {
  await openRiderApp(page, await createTestRider(app), '/account/off-campus');
  await expect(page.getByText('GH₵18 a seat')).toBeVisible();
  await captureScreen(page, 'off-campus');
});
