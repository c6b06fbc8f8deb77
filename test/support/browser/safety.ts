import { expect, type Page } from '@playwright/test';
import type { TestApp } from '../create-test-app.ts';
import { createMatchedRide } from '../ride-fixtures.ts';
import { openDriverApp, openRiderApp, setBrowserPosition } from './open-app.ts';

/** Holds the button until the SOS screen opens. */
export async function holdSosButton(page: Page) {
  await page.getByRole('button', { name: 'SOS', exact: true }).hover();
  await page.mouse.down();
  await expect(page.getByRole('button', { name: 'Call 112' })).toBeVisible();
  await page.mouse.up();
}

/** Opens a matched ride in both apps, with the microphone allowed. */
export async function openRideInBothApps(app: TestApp, riderPage: Page, driverPage: Page) {
  const { rider, driver, path } = await createMatchedRide(app);
  for (const page of [riderPage, driverPage]) await page.context().grantPermissions(['microphone']);
  await setBrowserPosition(driverPage, driver.position);
  await Promise.all([openRiderApp(riderPage, rider, path), openDriverApp(driverPage, driver)]);
}

export async function expectActiveCall(page: Page) {
  await expect(page.getByRole('dialog').getByText(/^\d+:\d\d$/)).toBeVisible();
}
