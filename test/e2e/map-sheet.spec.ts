import { test } from '@campus-ride/test-support/browser/browser-test';
import { openRiderApp } from '@campus-ride/test-support/browser/open-app';
import { holdSosButton } from '@campus-ride/test-support/browser/safety';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { createRideOnTrip } from '@campus-ride/test-support/safety';
import { createTestRider } from '@campus-ride/test-support/users';
import { expect, type Page } from '@playwright/test';

const SHEET_CHUNK_PATTERN = '**/map-sheet-*.js';

async function openRideWithoutSheetChunk(app: TestApp, page: Page) {
  const { rider, path } = await createRideOnTrip(app);
  await page.route(SHEET_CHUNK_PATTERN, (route) => route.abort());
  const sheetRequest = page.waitForRequest(SHEET_CHUNK_PATTERN);
  await openRiderApp(page, rider, path);
  await sheetRequest;
}

test('a ride stays readable when the sheet cannot be downloaded', async ({ app, page }) => {
  await openRideWithoutSheetChunk(app, page);

  await expect(page.getByText('AS 4821-24')).toBeInViewport();
});

test('Home becomes usable when the download of the sheet stalls', async ({ app, page }) => {
  // A stalled script would block the page's load event, so the app starts on a screen without a sheet.
  await openRiderApp(page, await createTestRider(app), '/account');
  await page.route(SHEET_CHUNK_PATTERN, () => undefined);
  const sheetRequest = page.waitForRequest(SHEET_CHUNK_PATTERN);

  await page.getByRole('tab', { name: 'Home' }).click();

  await sheetRequest;
  await expect(page.getByText('Where to?')).toBeInViewport();
});

test('SOS opens offline when the sheet was never downloaded', async ({ app, page, context }) => {
  await openRideWithoutSheetChunk(app, page);
  await page.getByText('AS 4821-24').waitFor();
  await context.setOffline(true);

  await holdSosButton(page);

  await expect(page).toHaveURL(/\/sos/);
});
