import { expect, type Page } from '@playwright/test';
import type { TestApp } from '../create-test-app.ts';
import { buildOptionsPath } from '../trip-options.ts';
import type { TestUser } from '../users.ts';
import { openRiderApp } from './open-app.ts';

/** Opens Trip options, and leaves the invite sheet open with `invitees` added. */
export async function addInvitees(app: TestApp, page: Page, organiser: TestUser, invitees: TestUser[]) {
  await openRiderApp(page, organiser, await buildOptionsPath(app));
  await page.getByRole('button', { name: 'For me' }).click();
  await page.getByRole('radio', { name: 'With friends' }).click();

  const phoneField = page.getByLabel('Friend’s mobile number');
  await expect(phoneField).toBeVisible();
  for (const invitee of invitees) {
    await phoneField.fill(invitee.phone);
    await page.getByRole('button', { name: 'Add friend' }).click();
    await expect(phoneField).toHaveValue('');
  }
}
