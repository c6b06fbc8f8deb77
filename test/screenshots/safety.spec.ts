import { DAY_MS, MINUTE_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { addDriverRatings } from '@campus-ride/test-support/browser/add-driver-ratings';
import { test } from '@campus-ride/test-support/browser/browser-test';
import { captureScreen } from '@campus-ride/test-support/browser/capture-screen';
import {
  openDriverApp,
  openRiderApp,
  setBrowserPosition,
  SMALL_VIEWPORT,
} from '@campus-ride/test-support/browser/open-app';
import { holdSosButton } from '@campus-ride/test-support/browser/safety';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { createMatchedRide } from '@campus-ride/test-support/ride-fixtures';
import {
  createRideOnTrip,
  deliverQueuedSms,
  reportTestSos,
  shareTestRide,
  TRUSTED_CONTACT,
} from '@campus-ride/test-support/safety';
import { createTestRider } from '@campus-ride/test-support/users';
import { expect, type Page } from '@playwright/test';

async function openTrip(app: TestApp, page: Page) {
  const { rider, driver, path } = await createRideOnTrip(app);
  await addDriverRatings(app, driver);
  await openRiderApp(page, rider, path);
  await page.getByText(/^Arriving around/).waitFor();
}

async function sendDeliveredSos(app: TestApp, page: Page) {
  await holdSosButton(page);
  await page.getByText('Alert logged').waitFor();
  await deliverQueuedSms(app);
  await expect(page.getByText('Text delivered')).toBeVisible();
}

test('safety-no-contact', async ({ app, page }) => {
  await openRiderApp(page, await createTestRider(app), '/safety');

  await expect(page.getByText('No alerts')).toBeVisible();
  await captureScreen(page, 'safety-no-contact');
});

test('safety', async ({ app, page }) => {
  const rider = await createTestRider(app, { trustedContact: TRUSTED_CONTACT });
  await reportTestSos(app, rider, { wasComposerOpened: true, isMarkedSafe: true });
  await advanceClock(app, 3 * DAY_MS);
  await reportTestSos(app, rider);
  await deliverQueuedSms(app);
  await openRiderApp(page, rider, '/safety');

  await expect(page.getByText('Text delivered')).toBeVisible();
  await captureScreen(page, 'safety');
});

test('trusted-contact', async ({ app, page }) => {
  await openRiderApp(page, await createTestRider(app, { trustedContact: TRUSTED_CONTACT }), '/safety');
  await page.getByRole('button', { name: 'Change trusted contact' }).click();

  await expect(page.getByRole('button', { name: 'Remove contact' })).toBeVisible();
  await captureScreen(page, 'trusted-contact');
});

test('sos-no-contact', async ({ app, page }) => {
  const { rider, path } = await createMatchedRide(app);
  await openRiderApp(page, rider, path);
  await page.getByRole('button', { name: 'SOS', exact: true }).click();

  await expect(page.getByText('SOS needs a trusted contact')).toBeVisible();
  await captureScreen(page, 'sos-no-contact');
});

test('sos-sending', async ({ app, page }) => {
  app.context.logger.level = 'silent';
  app.smsSender.refusedRecipients.add(TRUSTED_CONTACT.phone);
  await openTrip(app, page);
  await holdSosButton(page);

  await expect(page.getByText('Alert logged')).toBeVisible();
  await captureScreen(page, 'sos-sending');
});

test('sos-sent', async ({ app, page }) => {
  await openTrip(app, page);
  await sendDeliveredSos(app, page);

  await captureScreen(page, 'sos-sent');
});

test('sos-unconfirmed', async ({ app, page }) => {
  await openTrip(app, page);
  await holdSosButton(page);
  await page.getByText('Alert logged').waitFor();
  await advanceClock(app, MINUTE_MS);

  await expect(page.getByText('Text unconfirmed')).toBeVisible();
  await captureScreen(page, 'sos-unconfirmed');
});

test('sos-failed', async ({ app, page }) => {
  app.context.logger.level = 'silent';
  app.smsSender.refusedRecipients.add(TRUSTED_CONTACT.phone);
  await openTrip(app, page);
  await holdSosButton(page);
  await page.getByText('Alert logged').waitFor();
  await advanceClock(app, 10 * SECOND_MS);

  await expect(page.getByText('Text failed')).toBeVisible();
  await captureScreen(page, 'sos-failed');
});

test('sos-offline', async ({ app, page }) => {
  await openTrip(app, page);
  await page.context().setOffline(true);
  await holdSosButton(page);

  await expect(page.getByText('Opened in Messages')).toBeVisible();
  await captureScreen(page, 'sos-offline');
});

test('sos-safe', async ({ app, page }) => {
  await openTrip(app, page);
  await sendDeliveredSos(app, page);
  await page.getByRole('button', { name: 'I’m safe' }).click();
  await page.getByRole('button', { name: 'Yes, I’m safe' }).click();

  await expect(page.getByText('You’re marked safe')).toBeVisible();
  await captureScreen(page, 'sos-safe');
});

test('small-sos', async ({ app, page }) => {
  await page.setViewportSize(SMALL_VIEWPORT);
  await openTrip(app, page);
  await sendDeliveredSos(app, page);

  await captureScreen(page, 'small-sos');
});

test('driver-sos', async ({ app, page }) => {
  const { driver } = await createRideOnTrip(app);
  await setBrowserPosition(page, driver.position);
  await openDriverApp(page, driver);
  await sendDeliveredSos(app, page);

  await captureScreen(page, 'driver-sos');
});

test('ride-sharing', async ({ app, page }) => {
  const { rider, booking, path } = await createRideOnTrip(app);
  await shareTestRide(rider, booking);
  await openRiderApp(page, rider, path);
  await page.getByRole('button', { name: 'Sharing live' }).click();

  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'ride-sharing');
});
