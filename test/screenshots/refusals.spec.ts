import { test } from '@campus-ride/test-support/browser/browser-test';
import { captureScreen } from '@campus-ride/test-support/browser/capture-screen';
import { openDriverApp, openRiderApp } from '@campus-ride/test-support/browser/open-app';
import { createTestDriver } from '@campus-ride/test-support/drivers';
import { cancelAcceptedTestRides, missTestOffers } from '@campus-ride/test-support/offers';
import { closeTestRoad, FARM_STRETCH } from '@campus-ride/test-support/road-closures';
import { buildOptionsPath } from '@campus-ride/test-support/trip-options';
import { createTestRider } from '@campus-ride/test-support/users';
import { expect } from '@playwright/test';

test('driver-missed-offers', async ({ app, page }) => {
  const driver = await createTestDriver(app);
  await missTestOffers(app, 3);
  await openDriverApp(page, driver);
  await expect(page.getByText(/^You missed 3 ride offers in a row/)).toBeVisible();
  await captureScreen(page, 'driver-missed-offers');
});

test('options-cancellation-limit', async ({ app, page }) => {
  const rider = await createTestRider(app);
  await cancelAcceptedTestRides(app, rider, await createTestDriver(app), 5);
  await openRiderApp(page, rider, await buildOptionsPath(app));
  await page.getByRole('button', { name: 'Book · GH₵8' }).click();
  await expect(page.getByText(/^You cancelled 5 rides/)).toBeVisible();
  await captureScreen(page, 'options-cancellation-limit');
});

test('options-road-closed', async ({ app, page }) => {
  await closeTestRoad(app, FARM_STRETCH);
  await openRiderApp(page, await createTestRider(app), await buildOptionsPath(app, { dropOff: 'Livestock Farm' }));
  await expect(page.getByText(/^The road to your destination is closed/)).toBeVisible();
  await captureScreen(page, 'options-road-closed');
});
