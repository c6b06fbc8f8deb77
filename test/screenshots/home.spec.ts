import { setDutyEndpoint } from '@campus-ride/domain/dispatch/endpoints';
import { HOUR_MS } from '@campus-ride/domain/time/durations';
import { completeTestRide, createTestBooking } from '@campus-ride/test-support/bookings';
import { test } from '@campus-ride/test-support/browser/browser-test';
import { captureScreen } from '@campus-ride/test-support/browser/capture-screen';
import {
  openRiderApp,
  setBrowserPosition,
  SMALL_VIEWPORT,
  WIDE_VIEWPORT,
} from '@campus-ride/test-support/browser/open-app';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { acceptTestOffer, createTestDriver, createTestFix } from '@campus-ride/test-support/drivers';
import { createTestGroup, declineTestInvite } from '@campus-ride/test-support/groups';
import { saveTestRoutine } from '@campus-ride/test-support/routines';
import { SAMPLE_POSITIONS } from '@campus-ride/test-support/sample-positions';
import { saveTestTrip } from '@campus-ride/test-support/saved-trips';
import { createTestRider } from '@campus-ride/test-support/users';
import { creditTestWallet } from '@campus-ride/test-support/wallet';
import { expect, type Page } from '@playwright/test';

const CAR_POSES = [
  { lat: 7.41846, lng: -0.36508, headingDegrees: 69 },
  { lat: 7.41806, lng: -0.35959, headingDegrees: 350 },
  { lat: 7.42078, lng: -0.36214, headingDegrees: 169 },
  { lat: 7.41539, lng: -0.36266, headingDegrees: 249 },
];

async function createNearbyCars(app: TestApp) {
  for (const [index, pose] of CAR_POSES.entries()) {
    const driver = await createTestDriver(app, { isOnDuty: false, plate: `GR 100${index}-25` });
    await driver.api.request(setDutyEndpoint, { body: { isOnDuty: true, fix: createTestFix(app, pose, pose) } });
  }
}

async function openRegularRiderHome(app: TestApp, page: Page) {
  const rider = await createTestRider(app);
  await createNearbyCars(app);
  await creditTestWallet(app, rider, 2000);
  await saveTestRoutine(app, rider, { dropOff: 'Engineering' });
  await saveTestTrip(app, rider, { pickup: 'Main Gate', dropOff: 'Central Market' });
  await saveTestTrip(app, rider);
  await setBrowserPosition(page, SAMPLE_POSITIONS.nearGreatHall);
  await openRiderApp(page, rider);
  await expect(page.getByText('Tomorrow, 7:30 am · Engineering')).toBeVisible();
  await expect(page.getByText('Book · GH₵8')).toHaveCount(2);
}

for (const [id, viewport] of [['home'], ['wide-home', WIDE_VIEWPORT], ['small-home', SMALL_VIEWPORT]] as const) {
  test(id, async ({ app, page }) => {
    if (viewport) await page.setViewportSize(viewport);
    await openRegularRiderHome(app, page);
    await expect(page.getByTestId('car-marker')).toHaveCount(4);
    await captureScreen(page, id);
  });
}

test('home-first-run', async ({ app, page }) => {
  await createNearbyCars(app);
  await openRiderApp(page, await createTestRider(app));
  await expect(page.getByText('Shared rides from GH₵7')).toBeVisible();
  await expect(page.getByTestId('car-marker')).toHaveCount(4);
  await captureScreen(page, 'home-first-run');
});

test('home-active-ride', async ({ app, page }) => {
  const rider = await createTestRider(app);
  const driver = await createTestDriver(app);
  await createTestBooking(app, rider);
  await acceptTestOffer(app, driver);
  await setBrowserPosition(page, SAMPLE_POSITIONS.nearUnityHall);
  await openRiderApp(page, rider, '/account');
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(page.getByText('Kwame is on the way')).toBeVisible();
  await captureScreen(page, 'home-active-ride');
});

for (const [id, path, viewport] of [
  ['home-needs-action', '/'],
  ['small-home-needs-action', '/', SMALL_VIEWPORT],
  ['bookings-needs-action', '/rides'],
] as const) {
  test(id, async ({ app, page }) => {
    if (viewport) await page.setViewportSize(viewport);
    const rider = await createTestRider(app);
    await completeTestRide(app, await createTestBooking(app, rider));
    const { yaw } = await createTestGroup(app, rider, { dropOff: 'Engineering', leadTimeMs: 3 * HOUR_MS });
    await declineTestInvite(yaw);
    const organiser = await createTestRider(app, { name: 'Abena Osei' });
    await createTestGroup(app, organiser, { scheduledFor: '2027-01-12T07:30:00.000Z', inviteeIds: [rider.id] });
    await createNearbyCars(app);
    await openRiderApp(page, rider, path);
    for (const text of ['Your share is now', 'Abena invited you', 'Pay GH₵8 in cash'])
      await page.getByText(text).waitFor();
    await captureScreen(page, id);
  });
}

test('home-no-drivers', async ({ app, page }) => {
  await setBrowserPosition(page, SAMPLE_POSITIONS.nearUnityHall);
  await openRiderApp(page, await createTestRider(app));
  await expect(page.getByText('No drivers nearby')).toBeVisible();
  await captureScreen(page, 'home-no-drivers');
});

test('home-offline', async ({ app, page, context }) => {
  await openRegularRiderHome(app, page);
  await expect(page.locator('[data-map-status="idle"]')).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText('You’re offline. Reconnect to book.')).toBeVisible();
  await captureScreen(page, 'home-offline');
});

test('home-map-failed', async ({ app, page }) => {
  await page.route('**/api/campuses/*/map?*', (route) => route.abort());
  await openRegularRiderHome(app, page);
  await expect(page.getByText('4 cars nearby')).toBeVisible();
  await captureScreen(page, 'home-map-failed');
});
