import { test } from '@campus-ride/test-support/browser/browser-test';
import { openRiderApp } from '@campus-ride/test-support/browser/open-app';
import { holdSosButton } from '@campus-ride/test-support/browser/safety';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { createRideOnTrip } from '@campus-ride/test-support/safety';
import { expect, type Page } from '@playwright/test';

async function openRideWithoutSheetChunk(app: TestApp, page: Page) {
  const { rider, path } = await createRideOnTrip(app);
  await page.route('**/map-sheet-*.js', (route) => route.abort());
  const failedRequest = page.waitForEvent('requestfailed', (request) => request.url().includes('/map-sheet-'));
  await openRiderApp(page, rider, path);
  await failedRequest;
}

test('a ride stays readable when the sheet cannot be downloaded', async ({ app, page }) => {
  await openRideWithoutSheetChunk(app, page);

  await expect(page.getByText('AS 4821-24')).toBeInViewport();
});

test('SOS opens offline when the sheet was never downloaded', async ({ app, page, context }) => {
  await openRideWithoutSheetChunk(app, page);
  await page.getByText('AS 4821-24').waitFor();
  await context.setOffline(true);

  await holdSosButton(page);

  await expect(page).toHaveURL(/\/sos/);
});
