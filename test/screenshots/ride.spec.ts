import { cancelAssignmentEndpoint } from '@campus-ride/domain/dispatch/endpoints';
import { updateProfileEndpoint } from '@campus-ride/domain/profile/endpoints';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { cancelTestBooking, getTestStop } from '@campus-ride/test-support/bookings';
import { addDriverRatings } from '@campus-ride/test-support/browser/add-driver-ratings';
import { test } from '@campus-ride/test-support/browser/browser-test';
import { captureScreen } from '@campus-ride/test-support/browser/capture-screen';
import { openRiderApp, SMALL_VIEWPORT, WIDE_VIEWPORT } from '@campus-ride/test-support/browser/open-app';
import { endTestCall, startTestCall } from '@campus-ride/test-support/calls';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import {
  acceptTestOffer,
  arriveAtTestPickup,
  createTestDriver,
  pickUpTestRider,
  reportTestPosition,
  startTestTrip,
} from '@campus-ride/test-support/drivers';
import { createMatchedRide, createPooledRide, createRequestedRide } from '@campus-ride/test-support/ride-fixtures';
import { TRUSTED_CONTACT } from '@campus-ride/test-support/safety';
import { reportFirstSms } from '@campus-ride/test-support/sms-reports';
import type { TestUser } from '@campus-ride/test-support/users';
import { expect, type Page } from '@playwright/test';

interface RideFixture {
  rider: TestUser;
  driver?: TestUser;
  path: string;
}

async function openRide(app: TestApp, page: Page, { rider, driver, path }: RideFixture, headline: string) {
  if (driver) await addDriverRatings(app, driver);
  await openRiderApp(page, rider, path);
  await expect(page.getByRole('heading', { name: headline })).toBeVisible();
}

async function createArrivedRide(app: TestApp) {
  const ride = await createPooledRide(app);
  await advanceClock(app, 50 * SECOND_MS);
  await reportTestPosition(app, ride.driver, ride.booking.pickup);
  await arriveAtTestPickup(ride.driver, ride.booking);
  return ride;
}

test('matching', async ({ app, page }) => {
  await createTestDriver(app, { position: await getTestStop(app, 'Nkabom Hostel') });
  await openRide(app, page, await createRequestedRide(app), 'Finding your ride');
  await captureScreen(page, 'matching');
});

test('no-driver', async ({ app, page }) => {
  const ride = await createRequestedRide(app);
  await advanceClock(app, 90 * SECOND_MS);
  await openRide(app, page, ride, 'No drivers nearby');
  await captureScreen(page, 'no-driver');
});

test('ride-shared', async ({ app, page }) => {
  const driver = await createTestDriver(app, { position: await getTestStop(app, 'Graduate Village') });
  const otherRide = await createRequestedRide(app, { pickup: 'Graduate Village', dropOff: 'Freedom Hall' });
  await startTestTrip(app, driver, otherRide.booking);
  const ride = await createRequestedRide(app);
  await acceptTestOffer(app, driver);
  await openRide(app, page, { ...ride, driver }, 'Kwame arrives in');
  await captureScreen(page, 'ride-shared');
});

for (const { id, viewport } of [
  { id: 'ride-own-car' },
  { id: 'wide-ride', viewport: WIDE_VIEWPORT },
  { id: 'small-ride', viewport: SMALL_VIEWPORT },
]) {
  test(id, async ({ app, page }) => {
    if (viewport) await page.setViewportSize(viewport);
    await openRide(app, page, await createMatchedRide(app), 'Kwame arrives in');
    await captureScreen(page, id);
  });
}

test('ride-arrived', async ({ app, page }) => {
  await openRide(app, page, await createArrivedRide(app), 'Kwame has arrived');
  await captureScreen(page, 'ride-arrived');
});

test('ride-on-trip', async ({ app, page }) => {
  const ride = await createArrivedRide(app);
  await pickUpTestRider(ride.driver, ride.booking);
  await openRide(app, page, ride, 'Arriving around');
  await captureScreen(page, 'ride-on-trip');
});

test('ride-stale', async ({ app, page }) => {
  const ride = await createArrivedRide(app);
  await pickUpTestRider(ride.driver, ride.booking);
  await ride.rider.api.request(updateProfileEndpoint, { body: { trustedContact: TRUSTED_CONTACT } });
  await advanceClock(app, 35 * SECOND_MS);
  await openRide(app, page, ride, 'On the way');
  await expect(page.getByText(/^Last seen/)).toBeVisible();
  await expect(page.locator('[data-map-status="idle"]:visible')).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText('SOS still works by text')).toBeVisible();
  await captureScreen(page, 'ride-stale');
});

test('ride-no-data', async ({ app, page }) => {
  let isDataPassing = true;
  await page.routeWebSocket(/./, (socket) => {
    socket.connectToServer().onMessage((message) => isDataPassing && socket.send(message));
  });
  await openRide(app, page, await createMatchedRide(app), 'Kwame arrives in');
  await expect(page.locator('[data-map-status="idle"]:visible')).toBeVisible();
  isDataPassing = false;
  await page.route('**/api/**', (route) => route.abort());
  await expect(page.getByText('No data is getting through')).toBeVisible({ timeout: 30 * SECOND_MS });
  await captureScreen(page, 'ride-no-data');
});

test('ride-rematching', async ({ app, page }) => {
  const ride = await createMatchedRide(app);
  await ride.driver.api.request(cancelAssignmentEndpoint, { params: { id: ride.booking.id } });
  await openRide(app, page, ride, 'Finding another driver');
  await captureScreen(page, 'ride-rematching');
});

test('ride-cancel-confirm', async ({ app, page }) => {
  await openRide(app, page, await createMatchedRide(app), 'Kwame arrives in');
  await page.getByRole('button', { name: 'Cancel ride' }).click();
  await expect(page.getByRole('dialog', { name: 'Cancel this ride?' })).toBeVisible();
  await captureScreen(page, 'ride-cancel-confirm');
});

test('ride-cancelled', async ({ app, page }) => {
  const ride = await createMatchedRide(app);
  await cancelTestBooking(ride.rider, ride.booking);
  await openRide(app, page, ride, 'Ride cancelled');
  await captureScreen(page, 'ride-cancelled');
});

test('ride-guest-sms-failed', async ({ app, page }) => {
  const guest = { name: 'Kofi Boateng', phone: '+233201112222' };
  const ride = await createMatchedRide(app, { guest });
  await reportFirstSms(app, guest.phone, 'failed');
  await openRide(app, page, ride, 'Kwame arrives in');
  await captureScreen(page, 'ride-guest-sms-failed');
});

test('ride-cash-expected', async ({ app, page }) => {
  await openRide(
    app,
    page,
    await createMatchedRide(app, { isShared: false, paymentMethod: 'wallet' }),
    'Kwame arrives in',
  );
  await captureScreen(page, 'ride-cash-expected');
});

test('ride-missed-call', async ({ app, page }) => {
  const ride = await createMatchedRide(app);
  await endTestCall(ride.driver, await startTestCall(ride.driver, ride.booking), 'hungUp');
  await openRide(app, page, ride, 'Kwame arrives in');
  await page.getByText('Missed call').waitFor();
  await captureScreen(page, 'ride-missed-call');
});
