import type { Page } from '@playwright/test';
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
