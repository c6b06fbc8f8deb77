import { test } from '@campus-ride/test-support/browser/browser-test';
import { openRiderApp } from '@campus-ride/test-support/browser/open-app';
import { buildOptionsPath } from '@campus-ride/test-support/trip-options';
import { createTestRider } from '@campus-ride/test-support/users';
import { expect } from '@playwright/test';

test('a double tap that opens a sheet leaves it open', async ({ app, page }) => {
  await openRiderApp(page, await createTestRider(app), '/passes');

  await page.getByRole('button', { name: /^10-ride bundle/ }).dblclick();

  await expect(page.getByRole('button', { name: 'Pay GH₵65' })).toBeEnabled();
});

test('a double tap that closes a sheet does not press Book behind it', async ({ app, page }) => {
  await openRiderApp(page, await createTestRider(app), `${await buildOptionsPath(app)}&when=later`);
  const bookButton = page.getByRole('button', { name: /^Book · / });
  await expect(bookButton).toBeEnabled();

  await page.getByRole('button', { name: 'Set time' }).dblclick();
  await page.getByRole('button', { name: 'Add a seat' }).click();

  await expect(page.getByRole('button', { name: 'Book · GH₵12' })).toBeEnabled();
});
