import { DAY_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { completeTestRide, createTestBooking } from '@campus-ride/test-support/bookings';
import { test } from '@campus-ride/test-support/browser/browser-test';
import { captureScreen } from '@campus-ride/test-support/browser/capture-screen';
import { openDriverApp } from '@campus-ride/test-support/browser/open-app';
import { createTestDriver } from '@campus-ride/test-support/drivers';
import {
  FAKE_RECIPIENT_PHONES,
  setTestCommission,
  completeWalletRide,
  storeTestPayoutNumber,
  payTestDriver,
  setTestPayoutNumber,
} from '@campus-ride/test-support/payouts';
import { createTestRider } from '@campus-ride/test-support/users';
import { grantTestPass } from '@campus-ride/test-support/wallet';
import { expect } from '@playwright/test';

test('driver-balance', async ({ app, page }) => {
  await setTestCommission(app, 15);
  const driver = await createTestDriver(app);
  for (const phone of ['+233244018265', FAKE_RECIPIENT_PHONES.rejected, FAKE_RECIPIENT_PHONES.unanswered]) {
    await completeWalletRide(app, driver);
    await storeTestPayoutNumber(app, driver, phone);
    await payTestDriver(app, driver);
    await advanceClock(app, DAY_MS);
  }
  await completeWalletRide(app, driver);

  await openDriverApp(page, driver, '/balance');

  await expect(page.getByText('Sending')).toBeVisible();
  await captureScreen(page, 'driver-balance');
});

test('driver-balance-owed', async ({ app, page }) => {
  await setTestCommission(app, 15);
  const driver = await createTestDriver(app);
  await completeTestRide(app, await createTestBooking(app, await createTestRider(app)), driver);
  await setTestPayoutNumber(app, driver);
  await setTestPayoutNumber(app, driver, '+233547654321');

  await openDriverApp(page, driver, '/balance');

  await expect(page.getByText('No payouts yet')).toBeVisible();
  await captureScreen(page, 'driver-balance-owed');
});

test('driver-payout-number', async ({ app, page }) => {
  await openDriverApp(page, await createTestDriver(app, { isOnDuty: false }), '/balance');
  await page.getByRole('button', { name: 'Add your payout number' }).click();

  await page.getByLabel('Mobile number').fill('24 401 8265');
  await captureScreen(page, 'driver-payout-number');
});

test('driver-trip-breakdown', async ({ app, page }) => {
  await setTestCommission(app, 15, 600);
  const driver = await createTestDriver(app);
  const rider = await createTestRider(app);
  await grantTestPass(app, rider, { rideCount: 1 });
  await completeTestRide(app, await createTestBooking(app, rider, { paymentMethod: 'pass', isShared: false }), driver);

  await openDriverApp(page, driver, '/earnings');
  await page.getByRole('button', { name: /^Main Library/ }).click();

  await expect(page.getByText('You earned')).toBeVisible();
  await captureScreen(page, 'driver-trip-breakdown');
});
