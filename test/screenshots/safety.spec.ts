import { DAY_MS, MINUTE_MS } from '@campus-ride/domain/time/durations';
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
import { startTestCall } from '@campus-ride/test-support/calls';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import {
  acknowledgeLatestIncident,
  ON_CALL_CONTACTS,
  resolveLatestIncident,
  saveTestOnCallList,
} from '@campus-ride/test-support/incidents';
import { createMatchedRide } from '@campus-ride/test-support/ride-fixtures';
import { createRideOnTrip, reportTestSos, shareTestRide, TRUSTED_CONTACT } from '@campus-ride/test-support/safety';
import { deliverQueuedSms, getSmsLink, startSmsOutage } from '@campus-ride/test-support/sms';
import { createTestRider } from '@campus-ride/test-support/users';
import { expect, type Page } from '@playwright/test';

async function openTrip(app: TestApp, page: Page) {
  const { rider, driver, booking, path } = await createRideOnTrip(app);
  await addDriverRatings(app, driver);
  await openRiderApp(page, rider, path);
  await page.getByText(/^Arriving around/).waitFor();
  return { driver, booking };
}

async function openStaffPage(app: TestApp, page: Page) {
  const { rider, booking } = await createRideOnTrip(app);
  await saveTestOnCallList(app);
  await reportTestSos(app, rider, { bookingId: booking.id });
  await deliverQueuedSms(app);
  await page.goto(await getSmsLink(app, ON_CALL_CONTACTS[0].phone));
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
  const gatewayResponse = Promise.withResolvers<undefined>();
  app.smsSender.send = () => gatewayResponse.promise;
  await openTrip(app, page);
  await holdSosButton(page);

  await expect(page.getByText('Alert logged')).toBeVisible();
  await captureScreen(page, 'sos-sending').finally(gatewayResponse.resolve);
});

test('sos-retrying', async ({ app, page }) => {
  app.context.logger.level = 'silent';
  app.smsSender.refusedRecipients.add(TRUSTED_CONTACT.phone);
  await openTrip(app, page);
  await holdSosButton(page);

  await expect(page.getByText('Text failed, trying again')).toBeVisible();
  await captureScreen(page, 'sos-retrying');
});

test('sos-sent', async ({ app, page }) => {
  await openTrip(app, page);
  await sendDeliveredSos(app, page);

  await captureScreen(page, 'sos-sent');
});

test('sos-acknowledged', async ({ app, page }) => {
  await openTrip(app, page);
  await sendDeliveredSos(app, page);
  await acknowledgeLatestIncident(app);

  await expect(page.getByRole('heading', { name: 'Efua has your alert' })).toBeVisible();
  await captureScreen(page, 'sos-acknowledged');
});

test('sos-incoming-call', async ({ app, page }) => {
  const { driver, booking } = await openTrip(app, page);
  await sendDeliveredSos(app, page);
  await startTestCall(driver, booking);

  await expect(page.getByRole('region', { name: 'Call' })).toBeVisible();
  await captureScreen(page, 'sos-incoming-call');
});

test('ride-sos-open', async ({ app, page }) => {
  await openTrip(app, page);
  await sendDeliveredSos(app, page);
  await page.getByRole('button', { name: 'Back to ride' }).click();

  await expect(page.getByRole('button', { name: /^Your SOS is on/ })).toBeVisible();
  await captureScreen(page, 'ride-sos-open');
});

test('home-sos-open', async ({ app, page }) => {
  const rider = await createTestRider(app, { trustedContact: TRUSTED_CONTACT });
  await reportTestSos(app, rider);
  await openRiderApp(page, rider, '/');

  await expect(page.getByRole('button', { name: /^Your SOS is on/ })).toBeVisible();
  await captureScreen(page, 'home-sos-open');
});

test('incident-page', async ({ app, page }) => {
  await openStaffPage(app, page);

  await expect(page.getByRole('button', { name: 'Acknowledge' })).toBeVisible();
  await captureScreen(page, 'incident-page');
});

test('incident-page-acknowledged', async ({ app, page }) => {
  await openStaffPage(app, page);
  await page.getByRole('button', { name: 'Acknowledge' }).click();
  await page.getByText('Kwesi acknowledged').waitFor();
  await page.keyboard.press('End');

  await expect(page.getByText('Kwesi acknowledged')).toBeInViewport();
  await captureScreen(page, 'incident-page-acknowledged');
});

test('incident-page-expired', async ({ app, page }) => {
  await openStaffPage(app, page);
  await resolveLatestIncident(app);
  await page.reload();

  await expect(page.getByText('This link has expired')).toBeVisible();
  await captureScreen(page, 'incident-page-expired');
});

test('driver-report-rider', async ({ app, page }) => {
  const { driver } = await createRideOnTrip(app);
  await setBrowserPosition(page, driver.position);
  await openDriverApp(page, driver);
  await page.getByRole('button', { name: 'Problem with this trip' }).click();
  await page.getByRole('button', { name: /^Report Ama/ }).click();

  await expect(page.getByRole('button', { name: 'Send report' })).toBeVisible();
  await captureScreen(page, 'driver-report-rider');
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
  await advanceClock(app, 2 * MINUTE_MS);

  await expect(page.getByText('Text failed', { exact: true })).toBeVisible();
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

test('sos-safe-failed', async ({ app, page }) => {
  await openTrip(app, page);
  await sendDeliveredSos(app, page);
  startSmsOutage(app);
  await page.getByRole('button', { name: 'I’m safe' }).click();
  await page.getByRole('button', { name: 'Yes, I’m safe' }).click();

  await expect(page.getByText('Text failed, trying again')).toBeVisible();
  await captureScreen(page, 'sos-safe-failed');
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
