import { completeTestRide } from '@campus-ride/test-support/bookings';
import { test } from '@campus-ride/test-support/browser/browser-test';
import { captureScreen } from '@campus-ride/test-support/browser/capture-screen';
import { openDriverApp, openRiderApp } from '@campus-ride/test-support/browser/open-app';
import { enterEmail } from '@campus-ride/test-support/browser/sign-in-steps';
import { createTestDriver } from '@campus-ride/test-support/drivers';
import { createTestReport, replyToTestReport } from '@campus-ride/test-support/own-reports';
import { createRequestedRide } from '@campus-ride/test-support/ride-fixtures';
import { expect } from '@playwright/test';

test('help', async ({ app, page }) => {
  const { rider, booking } = await createRequestedRide(app);
  const report = await createTestReport(rider, await completeTestRide(app, booking));
  await replyToTestReport(app, report, 'Kwame found it. You can collect it from the transport office until 5 pm.');
  await openRiderApp(page, rider, '/account/help');
  await page.getByRole('button', { name: 'I can’t find my driver' }).click();
  await expect(page.getByText('Replied')).toBeVisible();
  await captureScreen(page, 'help');

  await page.getByRole('button', { name: /^Lost item/ }).click();
  await expect(page.getByText(/^Kwame found it/)).toBeVisible();
  await captureScreen(page, 'help-report');
});

test('help-sign-in', async ({ page }) => {
  await enterEmail(page);
  await page.getByRole('button', { name: 'Get help' }).click();
  await page.getByRole('button', { name: /^I lost my SIM/ }).click();
  await expect(page.getByText('Call the operator')).toBeVisible();
  await captureScreen(page, 'help-sign-in');
});

test('driver-help', async ({ app, page }) => {
  await openDriverApp(page, await createTestDriver(app, { isOnDuty: false }), '/account/help');
  await expect(page.getByText(/^When you report a problem/)).toBeVisible();
  await captureScreen(page, 'driver-help');
});
