import { test } from '@campus-ride/test-support/browser/browser-test';
import { openRiderApp } from '@campus-ride/test-support/browser/open-app';
import { createTestRider } from '@campus-ride/test-support/users';
import { expect } from '@playwright/test';

test('a screen that was never visited opens offline', async ({ app, page, context }) => {
  await openRiderApp(page, await createTestRider(app), '/account');
  await expect(page.getByText('Ama Owusu')).toBeVisible();
  await context.setOffline(true);

  await page.getByRole('button', { name: 'Off-campus pickups' }).click();

  await expect(page.getByRole('button', { name: 'Text the operator' })).toBeVisible();
});
