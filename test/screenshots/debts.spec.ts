import { test } from '@campus-ride/test-support/browser/browser-test';
import { captureScreen } from '@campus-ride/test-support/browser/capture-screen';
import { openRiderApp } from '@campus-ride/test-support/browser/open-app';
import { createUnpaidRide } from '@campus-ride/test-support/debts';
import { createTestRider } from '@campus-ride/test-support/users';
import { creditTestWallet } from '@campus-ride/test-support/wallet';
import { expect } from '@playwright/test';

test('home-debt', async ({ app, page }) => {
  const rider = await createTestRider(app);
  await createUnpaidRide(app, rider);

  await openRiderApp(page, rider, '/');

  await expect(page.getByText('Unpaid ride to Main Library')).toBeVisible();
  await captureScreen(page, 'home-debt');
});

test('debts', async ({ app, page }) => {
  const rider = await createTestRider(app);
  await creditTestWallet(app, rider, 1000);
  await createUnpaidRide(app, rider);
  await createUnpaidRide(app, rider, { dropOff: 'Great Hall', isShared: false });

  await openRiderApp(page, rider, '/debts');

  await expect(page.getByText('Top up to pay')).toBeVisible();
  await captureScreen(page, 'debts');
});

test('debt-dispute', async ({ app, page }) => {
  const rider = await createTestRider(app);
  const { debt } = await createUnpaidRide(app, rider);

  await openRiderApp(page, rider, `/debts/${debt.id}/dispute`);

  await page.getByLabel('What happened?').fill('I paid with a GH₵10 note and got GH₵2 back.');
  await captureScreen(page, 'debt-dispute');
});

test('receipt-unpaid', async ({ app, page }) => {
  const rider = await createTestRider(app);
  const { booking } = await createUnpaidRide(app, rider);

  await openRiderApp(page, rider, `/bookings/${booking.id}`);

  await expect(page.getByText('See what you owe.')).toBeVisible();
  await captureScreen(page, 'receipt-unpaid');
});
