import { completeTestRide, createTestBooking } from '@campus-ride/test-support/bookings';
import { test } from '@campus-ride/test-support/browser/browser-test';
import { captureScreen } from '@campus-ride/test-support/browser/capture-screen';
import { openRiderApp, setBrowserPosition } from '@campus-ride/test-support/browser/open-app';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { saveTestPin } from '@campus-ride/test-support/pins';
import { SAMPLE_POSITIONS } from '@campus-ride/test-support/sample-positions';
import { createTestRider } from '@campus-ride/test-support/users';
import { expect, type Page } from '@playwright/test';

async function openStopChooser(app: TestApp, page: Page) {
  const rider = await createTestRider(app);
  await saveTestPin(app, rider, 'Linda’s hostel');
  await completeTestRide(app, await createTestBooking(app, rider));
  await setBrowserPosition(page, SAMPLE_POSITIONS.nearUnityHall);
  await openRiderApp(page, rider, '/plan');
  await expect(page.getByRole('button', { name: 'Main Library, Library Road, 2.1 km' }).first()).toBeVisible();
}

async function openPinMode(app: TestApp, page: Page, position = SAMPLE_POSITIONS.nearGreatHall) {
  await setBrowserPosition(page, position);
  await openRiderApp(page, await createTestRider(app), '/pin');
  await expect(page.getByRole('button', { name: 'Move the pin to me' })).toBeVisible();
}

test('stops', async ({ app, page }) => {
  await openStopChooser(app, page);
  await captureScreen(page, 'stops');
});

test('stops-search', async ({ app, page }) => {
  await openStopChooser(app, page);
  await page.getByRole('textbox', { name: 'Destination' }).fill('li');
  await expect(page.getByText('Livestock Farm')).toBeVisible();
  await captureScreen(page, 'stops-search');
});

test('stops-no-results', async ({ app, page }) => {
  await openStopChooser(app, page);
  await page.getByRole('textbox', { name: 'Destination' }).fill('airport');
  await expect(page.getByText('No stops match “airport”')).toBeVisible();
  await captureScreen(page, 'stops-no-results');
});

test('stops-location-denied', async ({ app, page, context }) => {
  // Granting an empty list denies every permission.
  await context.grantPermissions([]);
  await openRiderApp(page, await createTestRider(app), '/plan');
  await expect(page.getByText('Location is off')).toBeVisible();
  await captureScreen(page, 'stops-location-denied');
});

test('pin', async ({ app, page }) => {
  await openPinMode(app, page);
  await expect(page.getByRole('button', { name: 'Confirm pin' })).toBeEnabled();
  await captureScreen(page, 'pin');
});

test('pin-outside', async ({ app, page }) => {
  await openPinMode(app, page, SAMPLE_POSITIONS.outsideMainGate);
  await expect(page.getByText('Pins must be on campus')).toBeVisible();
  await captureScreen(page, 'pin-outside');
});

test('pin-label', async ({ app, page }) => {
  await openPinMode(app, page);
  await page.getByRole('button', { name: 'Add label' }).click();
  await page.getByRole('textbox', { name: 'Label' }).fill('Linda’s hostel');
  await captureScreen(page, 'pin-label');
});

test('pin-too-close', async ({ app, page }) => {
  await openStopChooser(app, page);
  await page.getByRole('button', { name: 'Drop pin' }).click();
  await page.getByText('The pin is too close to your pickup.').waitFor();
  await captureScreen(page, 'pin-too-close');
});

test('pin-no-map', async ({ app, page }) => {
  await page.route('**/api/campuses/*/map?*', (route) => route.abort());
  await openPinMode(app, page);
  await page.getByText('The pin can’t be moved without the map').waitFor();
  await captureScreen(page, 'pin-no-map');
});
