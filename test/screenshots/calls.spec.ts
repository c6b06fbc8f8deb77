import { RING_TIMEOUT_MS } from '@campus-ride/domain/calls/schemas';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { test } from '@campus-ride/test-support/browser/browser-test';
import { captureScreen } from '@campus-ride/test-support/browser/capture-screen';
import { openRiderApp } from '@campus-ride/test-support/browser/open-app';
import { expectActiveCall, openRideInBothApps } from '@campus-ride/test-support/browser/safety';
import { startTestCall } from '@campus-ride/test-support/calls';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { createMatchedRide } from '@campus-ride/test-support/ride-fixtures';
import { expect, type Page } from '@playwright/test';

async function callDriver(app: TestApp, page: Page, permissions = ['microphone']) {
  const { rider, path } = await createMatchedRide(app);
  await page.context().grantPermissions(permissions);
  await openRiderApp(page, rider, path);
  await page.getByRole('button', { name: 'Call driver' }).click();
}

test('call-ringing', async ({ app, page }) => {
  await callDriver(app, page);

  await expect(page.getByRole('dialog').getByText('Ringing…')).toBeVisible();
  await captureScreen(page, 'call-ringing');
});

test('call-incoming', async ({ app, page }) => {
  const { rider, driver, booking, path } = await createMatchedRide(app);
  await openRiderApp(page, rider, path);
  await startTestCall(driver, booking);

  await expect(page.getByRole('dialog').getByText('Incoming call')).toBeVisible();
  await captureScreen(page, 'call-incoming');
});

test('call-active', async ({ app, page, createPage }) => {
  const driverPage = await createPage();
  await openRideInBothApps(app, page, driverPage);
  await page.getByRole('button', { name: 'Call driver' }).click();
  await driverPage.getByRole('button', { name: 'Answer' }).click();

  await expectActiveCall(page);
  await captureScreen(page, 'call-active');
});

test('call-minimised', async ({ app, page }) => {
  await callDriver(app, page);
  await page.getByRole('button', { name: 'Minimise call' }).click();

  await expect(page.getByRole('button', { name: 'Return to the call with Kwame' })).toBeVisible();
  await captureScreen(page, 'call-minimised');
});

test('call-no-answer', async ({ app, page }) => {
  await callDriver(app, page);
  await page.getByText('Ringing…').waitFor();
  await advanceClock(app, RING_TIMEOUT_MS);

  await expect(page.getByRole('dialog').getByText('No answer')).toBeVisible();
  await captureScreen(page, 'call-no-answer');
});

test('call-microphone-denied', async ({ app, page }) => {
  await callDriver(app, page, []);

  await expect(page.getByRole('dialog').getByText('Allow the microphone')).toBeVisible();
  await captureScreen(page, 'call-microphone-denied');
});
