import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import type { Page } from '@playwright/test';

export const WIDE_VIEWPORT = { width: 1280, height: 800 };
export const SMALL_VIEWPORT = { width: 320, height: 568 };

interface SignedInUser {
  sessionToken: string;
}

export async function storeSessionToken(page: Page, appName: string, { sessionToken }: SignedInUser) {
  // localStorage belongs to an origin, so a small page of that origin is loaded first.
  await page.goto('/health');
  await page.evaluate(([key, value]) => localStorage.setItem(key, value), [
    `${appName}.sessionToken`,
    sessionToken,
  ] as const);
}

export async function openRiderApp(page: Page, rider: SignedInUser, path = '/') {
  await storeSessionToken(page, 'rider', rider);
  await page.goto(path);
}

export async function openDriverApp(page: Page, driver: SignedInUser, path = '/') {
  await storeSessionToken(page, 'driver', driver);
  await page.goto(`/driver${path}`);
}

/** Also grants the location permission. */
export async function setBrowserPosition(page: Page, { lat, lng }: Coordinates) {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy: 5 });
}
