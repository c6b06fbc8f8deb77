import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { createTestBooking, dropOffTestRider, type TestBookingOptions } from '@campus-ride/test-support/bookings';
import { test } from '@campus-ride/test-support/browser/browser-test';
import { captureScreen } from '@campus-ride/test-support/browser/capture-screen';
import { openRiderApp } from '@campus-ride/test-support/browser/open-app';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { createRideWithPhoto } from '@campus-ride/test-support/driver-appearance';
import {
  arriveAtTestPickup,
  createTestDriver,
  pickUpTestRider,
  startTestTrip,
} from '@campus-ride/test-support/drivers';
import { createTestRider, type TestUser } from '@campus-ride/test-support/users';
import { creditTestWallet, grantTestPass } from '@campus-ride/test-support/wallet';
import { expect, type Page } from '@playwright/test';

async function openReceipt(app: TestApp, page: Page, rider: TestUser, options?: TestBookingOptions) {
  const driver = await createTestDriver(app);
  const booking = await createTestBooking(app, rider, options);
  await startTestTrip(app, driver, booking);
  await advanceClock(app, 6 * MINUTE_MS);
  await dropOffTestRider(driver, booking);
  await openRiderApp(page, rider, `/bookings/${booking.id}`);
  await expect(page.getByText('You’ve arrived')).toBeVisible();
}

/** Playwright scrolls when it retries a click that `TapGuard` has absorbed. */
function scrollToTop(page: Page) {
  return page.getByText('You’ve arrived').evaluate((element) => element.scrollIntoView({ block: 'end' }));
}

test('receipt-wallet', async ({ app, page }) => {
  const rider = await createTestRider(app);
  await creditTestWallet(app, rider, 2000);
  await openReceipt(app, page, rider, { paymentMethod: 'wallet' });
  await page.getByRole('radio', { name: '5 stars' }).click();
  await expect(page.getByText('Thanks for rating Kwame')).toBeVisible();
  await scrollToTop(page);
  await captureScreen(page, 'receipt-wallet');
});

test('receipt-cash', async ({ app, page }) => {
  await openReceipt(app, page, await createTestRider(app));
  await captureScreen(page, 'receipt-cash');
});

test('receipt-cash-fallback', async ({ app, page }) => {
  await openReceipt(app, page, await createTestRider(app), { paymentMethod: 'wallet', isShared: false });
  await captureScreen(page, 'receipt-cash-fallback');
});

test('receipt-pass', async ({ app, page }) => {
  const rider = await createTestRider(app);
  await grantTestPass(app, rider, { rideCount: 10 });
  await openReceipt(app, page, rider, { paymentMethod: 'pass' });
  await captureScreen(page, 'receipt-pass');
});

test('report-problem', async ({ app, page }) => {
  await openReceipt(app, page, await createTestRider(app));
  await page.getByRole('button', { name: 'Report a problem' }).click();
  await page.getByLabel('What happened?').fill('I left a blue umbrella on the back seat.');
  await captureScreen(page, 'report-problem');
});

test('receipt-low-rating', async ({ app, page }) => {
  const { rider, driver, booking, path } = await createRideWithPhoto(app);
  await arriveAtTestPickup(driver, booking);
  await pickUpTestRider(driver, booking);
  await dropOffTestRider(driver, booking);
  await openRiderApp(page, rider, path);
  await page.getByRole('radio', { name: '2 stars' }).click();
  await page.getByRole('radio', { name: 'Late pickup' }).click();
  await expect(page.getByRole('radio', { name: 'Late pickup' })).toBeChecked();
  await scrollToTop(page);
  await captureScreen(page, 'receipt-low-rating');
});
