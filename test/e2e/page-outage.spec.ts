import { test } from '@campus-ride/test-support/browser/browser-test';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { startDatabaseOutage } from '@campus-ride/test-support/database-outage';
import { createTestTopUp } from '@campus-ride/test-support/payments';
import { createRideOnTrip, reportTestSos, TRUSTED_CONTACT } from '@campus-ride/test-support/safety';
import { getSmsLink } from '@campus-ride/test-support/sms';
import { createTestRider } from '@campus-ride/test-support/users';
import { expect } from '@playwright/test';

const REFRESH_INTERVAL_MS = 5000;

async function createSosLink(app: TestApp) {
  const { rider, booking } = await createRideOnTrip(app);
  await reportTestSos(app, rider, { bookingId: booking.id });
  return getSmsLink(app, TRUSTED_CONTACT.phone);
}

test.beforeEach(({ page }) => page.clock.install());

test('an SOS page that was opened during an outage loads when it ends', async ({ app, page }) => {
  const sosUrl = await createSosLink(app);
  const endOutage = startDatabaseOutage(app);
  await page.goto(sosUrl);
  await expect(page.getByRole('heading', { name: 'We can’t show this SOS right now' })).toBeVisible();

  endOutage();
  await page.clock.fastForward(REFRESH_INTERVAL_MS);

  await expect(page.getByRole('heading', { name: 'Ama sent an SOS' })).toBeVisible();
});

test('an open SOS page keeps the last known location during an outage', async ({ app, page }) => {
  await page.goto(await createSosLink(app));

  startDatabaseOutage(app);
  await page.clock.fastForward(REFRESH_INTERVAL_MS);

  await expect(page.getByText('This page isn’t updating.')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Map of the last known location' })).toBeVisible();
});

test('a payment form that was submitted during an outage returns when it ends', async ({ app, page }) => {
  await page.goto((await createTestTopUp(await createTestRider(app), 2000)).pageUrl);
  const endOutage = startDatabaseOutage(app);
  await page.getByRole('button', { name: 'Pay GH₵20' }).click();
  await expect(page.getByRole('heading', { name: 'We can’t show your payment right now' })).toBeVisible();
  await page.waitForLoadState();

  endOutage();
  await page.clock.fastForward(REFRESH_INTERVAL_MS);

  await expect(page.getByRole('button', { name: 'Pay GH₵20' })).toBeVisible();
});
