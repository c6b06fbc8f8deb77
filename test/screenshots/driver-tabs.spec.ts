import { DAY_MS, MINUTE_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { completeTestRide, createTestBooking, type TestBookingOptions } from '@campus-ride/test-support/bookings';
import { addDriverRatings } from '@campus-ride/test-support/browser/add-driver-ratings';
import { test } from '@campus-ride/test-support/browser/browser-test';
import { captureScreen } from '@campus-ride/test-support/browser/capture-screen';
import { openDriverApp } from '@campus-ride/test-support/browser/open-app';
import { confirmTestCash, fetchShownCash } from '@campus-ride/test-support/cash';
import { createTestDriver } from '@campus-ride/test-support/drivers';
import { setTestCommission } from '@campus-ride/test-support/payouts';
import { createTestRider } from '@campus-ride/test-support/users';
import { creditTestWallet } from '@campus-ride/test-support/wallet';
import { expect } from '@playwright/test';

const DAILY_TRIPS: TestBookingOptions[] = [
  { seatCount: 2 },
  { dropOff: 'Great Hall', paymentMethod: 'wallet' },
  { dropOff: 'Livestock Farm' },
  { dropOff: 'Central Market', isShared: false, paymentMethod: 'wallet' },
  { dropOff: 'Engineering' },
];

test('driver-earnings', async ({ app, page }) => {
  await setTestCommission(app, 15);
  const driver = await createTestDriver(app);
  const rider = await createTestRider(app);
  await creditTestWallet(app, rider, 20_000);
  for (const [dayIndex, tripCount] of [3, 4, 2, 5, 4].entries()) {
    if (dayIndex > 0) await advanceClock(app, DAY_MS);
    for (const trip of DAILY_TRIPS.slice(0, tripCount)) {
      await completeTestRide(app, await createTestBooking(app, rider, trip), driver);
      if (trip.paymentMethod !== 'wallet') await confirmTestCash(driver, await fetchShownCash(driver));
      await advanceClock(app, 17 * MINUTE_MS);
    }
  }

  await openDriverApp(page, driver, '/earnings');
  await page.getByText('This week').click();
  await expect(page.getByText(/^Yesterday/).first()).toBeAttached();
  await captureScreen(page, 'driver-earnings');
});

test('driver-earnings-empty', async ({ app, page }) => {
  await openDriverApp(page, await createTestDriver(app, { isOnDuty: false }), '/earnings');
  await expect(page.getByText('No trips yet today')).toBeVisible();
  await captureScreen(page, 'driver-earnings-empty');
});

test('driver-account', async ({ app, page }) => {
  const driver = await createTestDriver(app, { isOnDuty: false, email: 'kwame@example.com', phone: '+233244018265' });
  await addDriverRatings(app, driver);
  await openDriverApp(page, driver, '/account');
  await expect(page.getByText('Kwame Mensah')).toBeVisible();
  await captureScreen(page, 'driver-account');
});
