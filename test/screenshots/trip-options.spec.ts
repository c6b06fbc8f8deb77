import { HOUR_MS } from '@campus-ride/domain/time/durations';
import { createTestBooking, getTestStop } from '@campus-ride/test-support/bookings';
import { test } from '@campus-ride/test-support/browser/browser-test';
import { captureScreen } from '@campus-ride/test-support/browser/capture-screen';
import { openRiderApp, SMALL_VIEWPORT, WIDE_VIEWPORT } from '@campus-ride/test-support/browser/open-app';
import { saveTestStop } from '@campus-ride/test-support/campus-edits';
import { importTestCampus } from '@campus-ride/test-support/campus-variants';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { createTestDriver } from '@campus-ride/test-support/drivers';
import { disableRouter } from '@campus-ride/test-support/fake-router';
import { buildOptionsPath } from '@campus-ride/test-support/trip-options';
import { createTestRider } from '@campus-ride/test-support/users';
import { creditTestWallet, grantTestPass } from '@campus-ride/test-support/wallet';
import { expect, type Page } from '@playwright/test';

async function openTripOptions(
  app: TestApp,
  page: Page,
  { dropOff = 'Main Library', balancePesewas = 2000, hasPass = false } = {},
) {
  const rider = await createTestRider(app);
  await creditTestWallet(app, rider, balancePesewas);
  if (hasPass) await grantTestPass(app, rider, { rideCount: 10 });
  await createTestDriver(app, { position: await getTestStop(app, 'School of Arts') });
  await openRiderApp(page, rider, await buildOptionsPath(app, { dropOff }));
  await expect(page.getByRole('radio', { name: /^Shared.*Arrive/ })).toBeVisible();
  return rider;
}

async function selectPaymentMethod(page: Page, name: RegExp) {
  await page.getByRole('button', { name: /^Payment:/ }).click();
  await page.getByRole('radio', { name }).click();
}

for (const { id, viewport } of [
  { id: 'options' },
  { id: 'wide-options', viewport: WIDE_VIEWPORT },
  { id: 'small-options', viewport: SMALL_VIEWPORT },
]) {
  test(id, async ({ app, page }) => {
    if (viewport) await page.setViewportSize(viewport);
    await openTripOptions(app, page);
    await selectPaymentMethod(page, /^Wallet/);
    await page.getByText('Choose a ride').scrollIntoViewIfNeeded();
    await expect(page.getByRole('button', { name: 'Book · GH₵7' })).toBeInViewport();
    await captureScreen(page, id);
  });
}

test('options-loading', async ({ app, page }) => {
  await page.route('**/api/quotes', () => undefined);
  await openRiderApp(page, await createTestRider(app), await buildOptionsPath(app));
  await expect(page.getByLabel('Working out your fare')).toBeVisible();
  await captureScreen(page, 'options-loading');
});

test('options-own-car-cheaper', async ({ app, page }) => {
  await openTripOptions(app, page, { dropOff: 'Livestock Farm' });
  await page.getByRole('button', { name: 'Add a seat' }).click();
  await expect(page.getByText('Cheaper')).toBeVisible();
  await captureScreen(page, 'options-own-car-cheaper');
});

test('options-payment', async ({ app, page }) => {
  await openTripOptions(app, page, { hasPass: true });
  await page.getByRole('button', { name: /^Payment:/ }).click();
  await expect(page.getByRole('dialog', { name: 'Pay with' })).toBeVisible();
  await captureScreen(page, 'options-payment');
});

test('options-low-balance', async ({ app, page }) => {
  await openTripOptions(app, page, { balancePesewas: 300 });
  await selectPaymentMethod(page, /^Wallet/);
  await expect(page.getByRole('button', { name: /^Top up to book/ })).toBeVisible();
  await captureScreen(page, 'options-low-balance');
});

test('options-displaced-ride', async ({ app, page }) => {
  const rider = await openTripOptions(app, page);
  await createTestBooking(app, rider, {
    dropOff: 'Engineering',
    isShared: false,
    paymentMethod: 'wallet',
    leadTimeMs: HOUR_MS,
  });
  await selectPaymentMethod(page, /^Wallet/);
  await expect(page.getByText('Another ride needs this money')).toBeVisible();
  await captureScreen(page, 'options-displaced-ride');

  const paymentBox = await page.getByRole('button', { name: /^Payment:/ }).boundingBox();
  const warningBox = await page.getByText('Another ride needs this money').boundingBox();
  expect(warningBox.y - (paymentBox.y + paymentBox.height)).toBeLessThan(40);
});

test('options-long-stop-name', async ({ app, page }) => {
  const name = 'Noguchi Memorial Institute for Medical Research';
  await saveTestStop(app, 'Main Library', { name });
  await openTripOptions(app, page, { dropOff: name });
  await captureScreen(page, 'options-long-stop-name');
});

test('options-pass', async ({ app, page }) => {
  await openTripOptions(app, page, { hasPass: true });
  await page.getByRole('button', { name: 'Add a seat' }).click();
  await selectPaymentMethod(page, /^Pass/);
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('button', { name: 'Book · GH₵4' })).toBeVisible();
  await captureScreen(page, 'options-pass');
});

test('options-passenger', async ({ app, page }) => {
  await openTripOptions(app, page);
  await page.getByRole('button', { name: 'For me' }).click();
  await expect(page.getByRole('dialog', { name: 'Who’s riding?' })).toBeVisible();
  await captureScreen(page, 'options-passenger');
});

test('options-guest', async ({ app, page }) => {
  await openTripOptions(app, page);
  await page.getByRole('button', { name: 'For me' }).click();
  await page.getByRole('radio', { name: /^For someone else/ }).click();
  await page.getByRole('dialog').getByLabel('Their name').fill('Esi Boateng');
  await page.getByLabel('Their mobile number').fill('24 555 0199');
  await captureScreen(page, 'options-guest');
});

test('options-fare-changed', async ({ app, page }) => {
  await openTripOptions(app, page);
  await importTestCampus(app, { shortSharedSoloPesewas: 900 });
  await page.getByRole('button', { name: 'Book · GH₵8' }).click();
  await expect(page.getByText('The fare changed to GH₵9')).toBeVisible();
  await captureScreen(page, 'options-fare-changed');
});

test('options-router-unavailable', async ({ app, page }) => {
  disableRouter(app);
  await openRiderApp(page, await createTestRider(app), await buildOptionsPath(app));
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'options-router-unavailable');
});
