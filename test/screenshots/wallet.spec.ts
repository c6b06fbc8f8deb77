import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { completeTestRide, createTestBooking } from '@campus-ride/test-support/bookings';
import { test } from '@campus-ride/test-support/browser/browser-test';
import { captureScreen } from '@campus-ride/test-support/browser/capture-screen';
import { openRiderApp, SMALL_VIEWPORT, WIDE_VIEWPORT } from '@campus-ride/test-support/browser/open-app';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import {
  completePaymentPage,
  createTestPassPayment,
  createTestTopUp,
  FAKE_PAYER_PHONES,
  submitPaymentDetails,
} from '@campus-ride/test-support/payments';
import { createTestRider } from '@campus-ride/test-support/users';
import { creditTestWallet } from '@campus-ride/test-support/wallet';
import type { Page } from '@playwright/test';

async function openWalletWithActivity(app: TestApp, page: Page) {
  const rider = await createTestRider(app);
  const payment = await createTestPassPayment(app, rider, 'bundle-10');
  await completePaymentPage(app, payment.pageUrl);
  for (let rideCount = 0; rideCount < 3; rideCount++) {
    await completeTestRide(app, await createTestBooking(app, rider, { paymentMethod: 'pass' }));
  }
  await advanceClock(app, 509 * MINUTE_MS);
  await creditTestWallet(app, rider, 5000);
  for (const dropOff of ['Central Market', 'Main Library']) {
    await advanceClock(app, 1187 * MINUTE_MS);
    await completeTestRide(app, await createTestBooking(app, rider, { dropOff, paymentMethod: 'wallet' }));
  }
  await submitPaymentDetails((await createTestTopUp(rider, 2000)).pageUrl);

  await openRiderApp(page, rider, '/wallet');
  for (const text of ['GH₵36', '7 rides left', 'Top-up pending', '+GH₵50']) await page.getByText(text).waitFor();
}

async function openWithBalance(app: TestApp, page: Page, path: string) {
  const rider = await createTestRider(app);
  await creditTestWallet(app, rider, 1300);
  await openRiderApp(page, rider, path);
}

test('wallet-empty', async ({ app, page }) => {
  await openRiderApp(page, await createTestRider(app), '/wallet');
  for (const text of ['GH₵0', 'Ride often? Pay less', 'No activity yet']) await page.getByText(text).waitFor();
  await captureScreen(page, 'wallet-empty');
});

for (const [id, viewport] of [
  ['wallet', null],
  ['wide-wallet', WIDE_VIEWPORT],
  ['small-wallet', SMALL_VIEWPORT],
] as const) {
  test(id, async ({ app, page }) => {
    if (viewport) await page.setViewportSize(viewport);
    await openWalletWithActivity(app, page);
    await captureScreen(page, id);
  });
}

test('top-up', async ({ app, page }) => {
  await openWithBalance(app, page, '/top-up');
  await page.getByText('Your balance is GH₵13.').waitFor();
  await captureScreen(page, 'top-up');
});

test('top-up-invalid', async ({ app, page }) => {
  await openWithBalance(app, page, '/top-up');
  await page.getByRole('textbox', { name: 'Amount' }).fill('5');
  await page.getByRole('button', { name: 'Top up' }).click();
  await page.getByText('Enter an amount').waitFor();
  await captureScreen(page, 'top-up-invalid');
});

for (const { id, phone, heading } of [
  { id: 'top-up-pending', phone: FAKE_PAYER_PHONES.unanswered, heading: 'Payment pending' },
  { id: 'top-up-declined', phone: FAKE_PAYER_PHONES.declined, heading: 'Payment declined' },
  { id: 'top-up-complete', phone: '024 123 4567', heading: 'Payment received' },
]) {
  test(id, async ({ app, page }) => {
    const rider = await createTestRider(app);
    await creditTestWallet(app, rider, 1300);
    const payment = await createTestTopUp(rider, 5000, 'web');
    await completePaymentPage(app, payment.pageUrl, { phone });
    await openRiderApp(page, rider, payment.returnUrl);
    await page.getByRole('heading', { name: heading }).waitFor();
    await page.getByText('Your balance').waitFor();
    await captureScreen(page, id);
  });
}

test('top-up-awaiting-code', async ({ app, page }) => {
  const rider = await createTestRider(app);
  const payment = await createTestTopUp(rider, 5000, 'web');
  await submitPaymentDetails(payment.pageUrl, { network: 'telecel' });
  await openRiderApp(page, rider, payment.returnUrl);
  await page.getByText('Your balance').waitFor();
  await captureScreen(page, 'top-up-awaiting-code');
});

test('wallet-payment-failed', async ({ app, page }) => {
  const rider = await createTestRider(app);
  await completePaymentPage(app, (await createTestPassPayment(app, rider, 'pass-7')).pageUrl);
  await completePaymentPage(app, (await createTestTopUp(rider, 5000)).pageUrl, { phone: FAKE_PAYER_PHONES.declined });
  await openRiderApp(page, rider, '/wallet');
  for (const text of ['Top-up failed', '7 days left', 'Paid GH₵90']) await page.getByText(text).waitFor();
  await captureScreen(page, 'wallet-payment-failed');
});

test('pass-store-pending', async ({ app, page }) => {
  const rider = await createTestRider(app);
  await submitPaymentDetails((await createTestPassPayment(app, rider, 'bundle-10')).pageUrl);
  await openRiderApp(page, rider, '/passes');
  await page.getByText('10-ride bundle pending').waitFor();
  await captureScreen(page, 'pass-store-pending');
});

test('pass-store', async ({ app, page }) => {
  await openWithBalance(app, page, '/passes');
  await page.getByText('Save GH₵15').waitFor();
  await captureScreen(page, 'pass-store');
});

test('pass-purchase', async ({ app, page }) => {
  await openWithBalance(app, page, '/passes');
  await page.getByRole('button', { name: '10-ride bundle' }).click();
  await page.getByText('Balance GH₵13').waitFor();
  await captureScreen(page, 'pass-purchase');
});

test('wallet-cash-only', async ({ app, page }) => {
  app.context.paymentGateway = null;
  await openRiderApp(page, await createTestRider(app), '/wallet');
  await page.getByText('For now, you pay your driver in cash at drop-off.').waitFor();
  await captureScreen(page, 'wallet-cash-only');
});
