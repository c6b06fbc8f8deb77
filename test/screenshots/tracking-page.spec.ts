import { reportPositionEndpoint } from '@campus-ride/domain/drivers/endpoints';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { dropOffTestRider } from '@campus-ride/test-support/bookings';
import { test } from '@campus-ride/test-support/browser/browser-test';
import { captureScreen } from '@campus-ride/test-support/browser/capture-screen';
import { createRideWithPhoto } from '@campus-ride/test-support/driver-appearance';
import { createTestFix } from '@campus-ride/test-support/drivers';
import { createMatchedRide } from '@campus-ride/test-support/ride-fixtures';
import { createRideOnTrip, reportTestSos, shareTestRide, TRUSTED_CONTACT } from '@campus-ride/test-support/safety';
import { getSmsLink } from '@campus-ride/test-support/sms';
import { expect } from '@playwright/test';

test('tracking-page', async ({ app, page }) => {
  const { rider, driver, booking } = await createMatchedRide(app);
  await advanceClock(app, SECOND_MS);
  const fixAlongRoad = createTestFix(app, driver.position, { headingDegrees: 235 });
  await driver.api.request(reportPositionEndpoint, { body: { fixes: [fixAlongRoad] } });
  await page.goto(await shareTestRide(rider, booking));

  await expect(page.getByRole('heading', { name: /Kwame arrives in/ })).toBeVisible();
  await captureScreen(page, 'tracking-page');
});

test('tracking-page-arrived', async ({ app, page }) => {
  const { rider, driver, booking } = await createRideOnTrip(app);
  const link = await shareTestRide(rider, booking);
  await dropOffTestRider(driver, booking);
  await page.goto(link);

  await expect(page.getByRole('heading', { name: 'Arrived at Main Library' })).toBeVisible();
  await captureScreen(page, 'tracking-page-arrived');
});

test('tracking-page-sos', async ({ app, page }) => {
  const { rider, booking } = await createRideOnTrip(app);
  await reportTestSos(app, rider, { bookingId: booking.id });
  await page.goto(await getSmsLink(app, TRUSTED_CONTACT.phone));

  await expect(page.getByRole('heading', { name: 'Ama sent an SOS' })).toBeVisible();
  await captureScreen(page, 'tracking-page-sos');
});

test('tracking-page-expired', async ({ page }) => {
  await page.goto('/t/00000000000000000000000000000000');

  await expect(page.getByRole('heading', { name: 'This link has expired' })).toBeVisible();
  await captureScreen(page, 'tracking-page-expired');
});

test('tracking-page-photo', async ({ app, page }) => {
  const { rider, booking } = await createRideWithPhoto(app);
  await page.goto(await shareTestRide(rider, booking));
  await expect(page.getByAltText('Photo of Kwame')).toHaveJSProperty('naturalWidth', 160);
  await captureScreen(page, 'tracking-page-photo');
});
