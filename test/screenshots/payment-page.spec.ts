import { test } from '@campus-ride/test-support/browser/browser-test';
import { captureScreen } from '@campus-ride/test-support/browser/capture-screen';
import { fillPaymentPage } from '@campus-ride/test-support/browser/payment-page';
import { advanceToChargeOutcome, createTestTopUp, FAKE_PAYER_PHONES } from '@campus-ride/test-support/payments';
import { createTestRider } from '@campus-ride/test-support/users';

test.beforeEach(async ({ app, page }) => {
  const { pageUrl } = await createTestTopUp(await createTestRider(app), 5000);
  await page.goto(pageUrl);
});

test('payment-page', async ({ page }) => {
  await page.getByRole('radio', { name: 'MTN MoMo' }).check();
  await page.getByLabel('Mobile money number').fill('024 123 4567');
  await captureScreen(page, 'payment-page');
});

test('payment-page-approve', async ({ page }) => {
  await fillPaymentPage(page);
  await captureScreen(page, 'payment-page-approve');
});

test('payment-page-code', async ({ page }) => {
  await fillPaymentPage(page, '020 123 4567', 'Telecel Cash');
  await captureScreen(page, 'payment-page-code');
});

test('payment-page-declined', async ({ app, page }) => {
  await fillPaymentPage(page, FAKE_PAYER_PHONES.declined);
  await advanceToChargeOutcome(app);
  await page.getByText('Payment declined').waitFor();
  await captureScreen(page, 'payment-page-declined');
});

test('payment-page-complete', async ({ app, page }) => {
  await fillPaymentPage(page);
  await advanceToChargeOutcome(app);
  await page.getByText('Payment received').waitFor();
  await captureScreen(page, 'payment-page-complete');
});
