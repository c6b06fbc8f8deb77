import { test } from '@campus-ride/test-support/browser/browser-test';
import { captureScreen } from '@campus-ride/test-support/browser/capture-screen';
import { openDriverApp, openRiderApp } from '@campus-ride/test-support/browser/open-app';
import { createTestDriver } from '@campus-ride/test-support/drivers';
import { completeWalletRide } from '@campus-ride/test-support/payouts';
import { createTestRider } from '@campus-ride/test-support/users';
import { expect } from '@playwright/test';

for (const [id, path, heading] of [
  ['privacy-page', '/privacy', 'Your privacy'],
  ['terms-page', '/terms', 'Terms of use'],
  ['account-deletion-page', '/delete-account', 'Delete your account'],
  ['data-download-expired', '/my-data?token=expired', 'Your download didn’t start'],
]) {
  test(id, async ({ page }) => {
    await page.goto(path);
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    await captureScreen(page, id);
  });
}

test('profile-privacy', async ({ app, page }) => {
  await openRiderApp(page, await createTestRider(app), '/account');
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download my data' }).click();
  expect((await download).suggestedFilename()).toBe('campus-ride-data.json');
  await page.getByRole('link', { name: 'Privacy' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'profile-privacy');
});

test('driver-delete-account', async ({ app, page }) => {
  const driver = await createTestDriver(app);
  await completeWalletRide(app, driver);
  await openDriverApp(page, driver, '/account/delete');
  await expect(page.getByText('You’re owed GH₵14 for driving')).toBeVisible();
  await captureScreen(page, 'driver-delete-account');
});
