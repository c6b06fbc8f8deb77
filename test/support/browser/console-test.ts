import type { Page } from '@playwright/test';
import type { TestApp } from '../create-test-app.ts';
import { createTestStaff } from '../staff.ts';
import { storeSessionToken } from './open-app.ts';

export const DESKTOP_VIEWPORT = { width: 1440, height: 900 };
export const PHONE_VIEWPORT = { width: 390, height: 844 };

/** `staff` comes from `createTestStaff`. */
export async function openConsole(
  page: Page,
  staff: { sessionToken: string },
  path = '/',
  viewport = DESKTOP_VIEWPORT,
) {
  await page.setViewportSize(viewport);
  await storeSessionToken(page, 'console', staff);
  await page.goto(`/console${path}`);
}

/** Blocks the map, which is slow to draw. */
export async function openAsAdmin(app: TestApp, page: Page, path: string) {
  await page.route('**/api/console/campuses/*/map', (route) => route.abort());
  await openConsole(page, await createTestStaff(app), path);
}
