import { test } from '@campus-ride/test-support/browser/browser-test';
import { openRiderApp } from '@campus-ride/test-support/browser/open-app';
import { fillPaymentPage } from '@campus-ride/test-support/browser/payment-page';
import { advanceToChargeOutcome, completePaymentPage, createTestTopUp } from '@campus-ride/test-support/payments';
import { createTestRider } from '@campus-ride/test-support/users';
import { expect } from '@playwright/test';

test('a rider tops up by mobile money', async ({ app, page }) => {
  await openRiderApp(page, await createTestRider(app), '/wallet');
  await page.getByRole('button', { name: 'Top up' }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('1,000');
  const [paymentPage] = await Promise.all([
    page.waitForEvent('popup'),
    page.getByRole('button', { name: 'Top up GH₵1,000' }).click(),
  ]);

  await fillPaymentPage(paymentPage);
  await advanceToChargeOutcome(app);
  await paymentPage.getByRole('heading', { name: 'Payment received' }).waitFor();
  await Promise.all([
    paymentPage.waitForEvent('close'),
    paymentPage.getByRole('link', { name: 'Back to Campus Ride' }).dispatchEvent('click'),
  ]);
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByText('+GH₵1,000')).toBeVisible();
});

test("a payment page in the app's own tab returns to the payment's status", async ({ app, page }) => {
  const rider = await createTestRider(app);
  const { pageUrl } = await createTestTopUp(rider, 2000, 'web');
  await completePaymentPage(app, pageUrl);
  await openRiderApp(page, rider, pageUrl);

  await page.getByRole('link', { name: 'Back to Campus Ride' }).click();

  await expect(page.getByRole('button', { name: 'Done' })).toBeVisible();
});
