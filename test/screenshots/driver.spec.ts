import { MINUTE_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import { suggestWaitingStops } from '@campus-ride/server/features/ranking/suggest-waiting-stops';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import {
  cancelTestBooking,
  completeTestRide,
  createTestBooking,
  dropOffTestRider,
  getTestStop,
} from '@campus-ride/test-support/bookings';
import { test } from '@campus-ride/test-support/browser/browser-test';
import { captureScreen } from '@campus-ride/test-support/browser/capture-screen';
import { dragSlider } from '@campus-ride/test-support/browser/drag-slider';
import {
  openDriverApp,
  setBrowserPosition,
  SMALL_VIEWPORT,
  WIDE_VIEWPORT,
} from '@campus-ride/test-support/browser/open-app';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import {
  acceptTestOffer,
  arriveAtTestPickup,
  createTestDriver,
  reportTestPosition,
  startTestDuty,
  startTestTrip,
  type TestDriver,
} from '@campus-ride/test-support/drivers';
import { parkTestCar } from '@campus-ride/test-support/driving';
import { setTestCommission } from '@campus-ride/test-support/payouts';
import { createTestRider, signInTestUser } from '@campus-ride/test-support/users';
import { creditTestWallet } from '@campus-ride/test-support/wallet';
import { expect, type Page } from '@playwright/test';

async function getRoadPosition(app: TestApp, stopName: string) {
  const router = await app.context.routerProvider.getRouter({ id: app.campusId, version: 1 }, null);
  const { lat, lng } = router.snapToRoad(await getTestStop(app, stopName));
  return { lat, lng };
}

async function createDriverAt(app: TestApp, stopName: string) {
  return createTestDriver(app, { position: await getRoadPosition(app, stopName) });
}

async function openDriveScreen(page: Page, driver: TestDriver, expectedText: string | RegExp) {
  await setBrowserPosition(page, driver.position);
  await openDriverApp(page, driver);
  await expect(page.getByText(expectedText)).toBeVisible();
}

async function openDriveScreenOffline(page: Page, driver: TestDriver) {
  await openDriveScreen(page, driver, 'Slide to drop off');
  await expect(page.locator('[data-map-status="idle"]')).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText('No signal')).toBeVisible();
}

async function arrangeOffer(app: TestApp, driverStopName: string) {
  const driver = await createDriverAt(app, driverStopName);
  const rider = await createTestRider(app);
  return { driver, rider, booking: await createTestBooking(app, rider, { seatCount: 2 }) };
}

async function arrangeWait(app: TestApp, waitMs: number) {
  const { driver, booking } = await arrangeOffer(app, 'Unity Hall');
  await acceptTestOffer(app, driver);
  await arriveAtTestPickup(driver, booking);
  await advanceClock(app, waitMs);
  return driver;
}

async function arrangePooledRide(app: TestApp) {
  const driver = await createDriverAt(app, 'Sankofa Hall');
  const kofi = await createTestRider(app, { name: 'Kofi Boateng' });
  await creditTestWallet(app, kofi, 2000);
  const booking = await createTestBooking(app, kofi, {
    pickup: 'Sankofa Hall',
    dropOff: 'Senate House',
    paymentMethod: 'wallet',
  });
  await startTestTrip(app, driver, booking);
  await createTestBooking(app, await createTestRider(app), { pickup: 'Great Hall', seatCount: 2 });
  await acceptTestOffer(app, driver);
  return driver;
}

test('driver-welcome', async ({ page }) => {
  await page.goto('/driver/');
  await expect(page.getByText('Fill your seats on campus')).toBeVisible();
  await captureScreen(page, 'driver-welcome');
});

test('driver-not-registered', async ({ app, page }) => {
  await openDriverApp(page, await createTestRider(app, { email: 'kwame@example.com', phone: '+233244018265' }));
  await expect(page.getByText('kwame@example.com')).toBeVisible();
  await captureScreen(page, 'driver-not-registered');
});

test('driver-off-duty', async ({ app, page }) => {
  await openDriveScreen(page, await createTestDriver(app, { isOnDuty: false }), 'GH₵0 today');
  await captureScreen(page, 'driver-off-duty');
});

test('driver-location-denied', async ({ app, page }) => {
  // Granting an empty list denies every permission.
  await page.context().grantPermissions([]);
  await openDriverApp(page, await createTestDriver(app, { isOnDuty: false }));
  await expect(page.getByText('Turn on location to drive')).toBeVisible();
  await captureScreen(page, 'driver-location-denied');
});

test('driver-idle', async ({ app, page }) => {
  await openDriveScreen(page, await createDriverAt(app, 'Great Hall'), 'GH₵0 today');
  await captureScreen(page, 'driver-idle');
});

test('driver-relocate', async ({ app, page }) => {
  const driver = await createDriverAt(app, 'Great Hall');
  const rider = await createTestRider(app);
  await creditTestWallet(app, rider, 5000);
  for (let rideCount = 0; rideCount < 3; rideCount++) {
    await completeTestRide(app, await createTestBooking(app, rider, { paymentMethod: 'wallet' }), driver);
  }
  await suggestWaitingStops(app.context);

  await openDriveScreen(page, driver, /^Wait at /);
  await captureScreen(page, 'driver-relocate');
});

test('driver-offer', async ({ app, page }) => {
  await setTestCommission(app, 15);
  const { driver } = await arrangeOffer(app, 'Ɔdɔ Hostel');
  await advanceClock(app, 4 * SECOND_MS);
  await page.clock.setFixedTime(app.context.clock.now());

  await openDriveScreen(page, driver, 'Accept');
  await captureScreen(page, 'driver-offer');
});

for (const { id, viewport } of [
  { id: 'driver-waypoints' },
  { id: 'wide-driver-waypoints', viewport: WIDE_VIEWPORT },
  { id: 'small-driver-waypoints', viewport: SMALL_VIEWPORT },
]) {
  test(id, async ({ app, page }) => {
    if (viewport) await page.setViewportSize(viewport);
    await openDriveScreen(page, await arrangePooledRide(app), 'Slide when you arrive');
    await captureScreen(page, id);
  });
}

test('driver-problem', async ({ app, page }) => {
  await openDriveScreen(page, await arrangePooledRide(app), 'Slide when you arrive');
  await page.getByRole('button', { name: 'Problem with this trip' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'driver-problem');
});

test('driver-waiting', async ({ app, page }) => {
  await openDriveScreen(page, await arrangeWait(app, 84 * SECOND_MS), 'Enter pickup code');
  await captureScreen(page, 'driver-waiting');
});

test('driver-no-show', async ({ app, page }) => {
  await openDriveScreen(page, await arrangeWait(app, 3 * MINUTE_MS), /^Report a no-show$/);
  await captureScreen(page, 'driver-no-show');
});

test('driver-pickup-code', async ({ app, page }) => {
  await openDriveScreen(page, await arrangeWait(app, 20 * SECOND_MS), 'Enter pickup code');
  await page.getByRole('button', { name: 'Enter pickup code' }).click();
  await page.getByRole('dialog').getByRole('textbox', { name: 'Pickup code' }).fill('48');
  await captureScreen(page, 'driver-pickup-code');
});

test('driver-collect-cash', async ({ app, page }) => {
  const { driver, booking } = await arrangeOffer(app, 'Unity Hall');
  await startTestTrip(app, driver, booking);
  await reportTestPosition(app, driver, await getRoadPosition(app, 'Main Library'));
  await dropOffTestRider(driver, booking);

  await openDriveScreen(page, driver, 'Received GH₵12');
  await captureScreen(page, 'driver-collect-cash');
});

test('driver-rider-cancelled', async ({ app, page }) => {
  const { driver, rider, booking } = await arrangeOffer(app, 'Great Hall');
  await acceptTestOffer(app, driver);
  await openDriveScreen(page, driver, 'Slide when you arrive');

  await cancelTestBooking(rider, booking);

  await expect(page.getByText('Ama’s ride was cancelled')).toBeVisible();
  await captureScreen(page, 'driver-rider-cancelled');
});

test('driver-offline', async ({ app, page }) => {
  const { driver, booking } = await arrangeOffer(app, 'Unity Hall');
  await startTestTrip(app, driver, booking);
  await reportTestPosition(app, driver, await getRoadPosition(app, 'Great Hall'));
  await openDriveScreenOffline(page, driver);
  await captureScreen(page, 'driver-offline');
});

test('driver-cash-question', async ({ app, page }) => {
  const driver = await createDriverAt(app, 'Unity Hall');
  const rider = await createTestRider(app);
  const booking = await createTestBooking(app, rider, { paymentMethod: 'wallet', isShared: false });
  await startTestTrip(app, driver, booking);
  await reportTestPosition(app, driver, await getRoadPosition(app, 'Main Library'));
  await openDriveScreenOffline(page, driver);
  await dragSlider(page, 'Slide to drop off Ama');
  await expect(page.getByText('Received GH₵14')).toBeVisible();
  await creditTestWallet(app, rider, 2000);
  await dropOffTestRider(driver, booking);

  await page.context().setOffline(false);

  await expect(page.getByText('Did you take GH₵14 from Ama?')).toBeVisible();
  await captureScreen(page, 'driver-cash-question');
});

test('driver-no-data', async ({ app, page }) => {
  // The browser stays online, as a phone with a spent bundle does.
  await page.routeWebSocket('**/user', (socket) => socket.close());
  await page.clock.install();
  await openDriveScreen(page, await createDriverAt(app, 'Great Hall'), 'GH₵0 today');
  await expect(page.locator('[data-map-status="idle"]')).toBeVisible();

  await page.route('**/api/**', (route) => route.abort());
  await page.clock.fastForward(15 * SECOND_MS);

  await expect(page.getByText('No data. Check your bundle.')).toBeVisible();
  await captureScreen(page, 'driver-no-data');
});

test('driver-pickup-timed-out', async ({ app, page }) => {
  const { driver } = await arrangeOffer(app, 'Great Hall');
  await acceptTestOffer(app, driver);
  await page.clock.install();
  await openDriveScreen(page, driver, 'Slide when you arrive');
  await expect(page.locator('[data-map-status="idle"]')).toBeVisible();

  await page.context().setOffline(true);
  await page.clock.fastForward(3 * MINUTE_MS);

  await expect(page.getByRole('heading', { name: /has probably gone to another driver/ })).toBeVisible();
  await captureScreen(page, 'driver-pickup-timed-out');
});

test('driver-early-drop-off', async ({ app, page }) => {
  const { driver, booking } = await arrangeOffer(app, 'Great Hall');
  await startTestTrip(app, driver, booking);
  const positionReport = page.waitForResponse('**/api/driver/positions');
  await openDriveScreen(page, driver, 'Slide to drop off');
  await positionReport;

  await dragSlider(page, 'Slide to drop off Ama');

  await expect(page.getByText('Did Ama ask to get out here?')).toBeVisible();
  await captureScreen(page, 'driver-early-drop-off');
});

test('driver-stalled', async ({ app, page }) => {
  const { driver } = await arrangeOffer(app, 'Great Hall');
  await acceptTestOffer(app, driver);
  await parkTestCar(app, driver, driver.position, 3 * MINUTE_MS);

  await openDriveScreen(page, driver, /^Are you on your way\?$/);
  await captureScreen(page, 'driver-stalled');
});

test('driver-waypoint-menu', async ({ app, page }) => {
  await openDriveScreen(page, await arrangePooledRide(app), 'Slide when you arrive');
  await page.getByRole('button', { name: 'Drop off Kofi' }).click();
  await expect(page.getByText('Call Kofi')).toBeVisible();
  await captureScreen(page, 'driver-waypoint-menu');
});

test('driver-offer-over-dialog', async ({ app, page }) => {
  const driver = await arrangeWait(app, 20 * SECOND_MS);
  await page.clock.setFixedTime(app.context.clock.now());
  await openDriveScreen(page, driver, 'Enter pickup code');
  await page.getByRole('button', { name: 'Enter pickup code' }).click();

  await createTestBooking(app, await createTestRider(app, { name: 'Kofi Boateng' }));

  await expect(page.getByRole('button', { name: 'Accept ride' })).toBeVisible();
  await captureScreen(page, 'driver-offer-over-dialog');
});

test('driver-other-phone', async ({ app, page }) => {
  const driver = await createDriverAt(app, 'Great Hall');
  await startTestDuty(app, { ...driver, ...(await signInTestUser(app, driver)) });

  await openDriveScreen(page, driver, 'Use this phone');
  await captureScreen(page, 'driver-other-phone');
});
