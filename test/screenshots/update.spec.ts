import { test } from '@campus-ride/test-support/browser/browser-test';
import { captureScreen } from '@campus-ride/test-support/browser/capture-screen';
import { openDriverApp, openRiderApp } from '@campus-ride/test-support/browser/open-app';
import { createTestDriver } from '@campus-ride/test-support/drivers';
import { createRideOnTrip } from '@campus-ride/test-support/safety';
import { expect } from '@playwright/test';

test('update-required', async ({ app, page }) => {
  const { rider } = await createRideOnTrip(app);
  app.context.config.minAppVersion = '99.0.0';

  await openRiderApp(page, rider);

  await expect(page.getByRole('button', { name: 'Update now' })).toBeVisible();
  await captureScreen(page, 'update-required');
});

test('driver-update-required', async ({ app, page }) => {
  await openDriverApp(page, await createTestDriver(app));
  await page.getByRole('button', { name: 'Go off duty' }).waitFor();
  app.context.config.minAppVersion = '99.0.0';

  await page.getByRole('button', { name: 'Go off duty' }).click();

  await expect(page.getByText('1 trip step saved')).toBeVisible();
  await captureScreen(page, 'driver-update-required');
});
