import { test } from '@campus-ride/test-support/browser/browser-test';
import { captureScreen } from '@campus-ride/test-support/browser/capture-screen';
import { openDriverApp, openRiderApp } from '@campus-ride/test-support/browser/open-app';
import { createTestDriver } from '@campus-ride/test-support/drivers';
import { createRideOnTrip } from '@campus-ride/test-support/safety';
import { createTestRider } from '@campus-ride/test-support/users';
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
  await page.getByRole('button', { name: 'Go off duty' }).click();
  app.context.config.minAppVersion = '99.0.0';

  await page.getByRole('button', { name: 'Yes, go off duty' }).click();

  await expect(page.getByText('1 trip step saved')).toBeVisible();
  await captureScreen(page, 'driver-update-required');
});

test('sos-unreadable', async ({ app, page }) => {
  await page.addInitScript(() => localStorage.setItem('rider.cache.sosAlerts', '[{"format":"addedLater"}]'));

  await openRiderApp(page, await createTestRider(app));

  await expect(page.getByText('Your SOS may not have been sent')).toBeVisible();
  await expect(page.locator('[data-map-status="idle"]')).toBeVisible();
  await captureScreen(page, 'sos-unreadable');
});
