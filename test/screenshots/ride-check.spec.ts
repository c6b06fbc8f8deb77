import { dropOffTestRiderEarly } from '@campus-ride/test-support/bookings';
import { test } from '@campus-ride/test-support/browser/browser-test';
import { captureScreen } from '@campus-ride/test-support/browser/capture-screen';
import { openRiderApp } from '@campus-ride/test-support/browser/open-app';
import { openTestRideCheck } from '@campus-ride/test-support/ride-checks';
import { createRideOnTrip, shareTestRide } from '@campus-ride/test-support/safety';
import { getSmsLink } from '@campus-ride/test-support/sms';
import { expect } from '@playwright/test';

const GUEST = { name: 'Kofi Asante', phone: '+233201234567' };

test('ride-check', async ({ app, page }) => {
  const { rider, booking, path } = await createRideOnTrip(app);
  await openTestRideCheck(app, booking);
  await openRiderApp(page, rider, path);

  await expect(page.getByRole('heading', { name: 'Is everything OK?' })).toBeVisible();
  await captureScreen(page, 'ride-check');
});

test('receipt-early-drop-off', async ({ app, page }) => {
  const { rider, driver, booking, path } = await createRideOnTrip(app);
  await dropOffTestRiderEarly(driver, booking);
  await openRiderApp(page, rider, path);

  await expect(page.getByRole('heading', { name: 'Dropped off near Great Hall' })).toBeVisible();
  await captureScreen(page, 'receipt-early-drop-off');
});

test('tracking-page-early-drop-off', async ({ app, page }) => {
  const { rider, driver, booking } = await createRideOnTrip(app);
  const link = await shareTestRide(rider, booking);
  await dropOffTestRiderEarly(driver, booking);
  await page.goto(link);

  await expect(page.getByRole('heading', { name: 'Dropped off near Great Hall' })).toBeVisible();
  await captureScreen(page, 'tracking-page-early-drop-off');
});

for (const { id, answer, expectedText } of [
  { id: 'tracking-page-ride-check', expectedText: 'Is everything OK?' },
  { id: 'tracking-page-ride-check-ok', answer: 'I’m OK', expectedText: 'Glad you’re OK' },
  { id: 'tracking-page-ride-check-help', answer: 'I need help', expectedText: 'We’re alerting the campus operator' },
]) {
  test(id, async ({ app, page }) => {
    const { booking } = await createRideOnTrip(app, { guest: GUEST });
    await openTestRideCheck(app, booking);
    await page.goto(await getSmsLink(app, GUEST.phone));
    if (answer) await page.getByRole('button', { name: answer }).click();

    await expect(page.getByText(expectedText)).toBeVisible();
    await captureScreen(page, id);
  });
}
