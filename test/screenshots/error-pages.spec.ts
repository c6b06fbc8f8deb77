import { test } from '@campus-ride/test-support/browser/browser-test';
import { captureScreen } from '@campus-ride/test-support/browser/capture-screen';
import { startDatabaseOutage } from '@campus-ride/test-support/database-outage';
import { expect } from '@playwright/test';

const ERROR_PAGES = [
  { id: 'tracking-page-error', path: '/t/abcd', heading: 'We can’t show this ride right now' },
  { id: 'tracking-page-sos-error', path: '/t/sos/abcd', heading: 'We can’t show this SOS right now' },
  { id: 'payment-page-error', path: '/pay/abcd', heading: 'We can’t show your payment right now' },
  { id: 'invalid-link', path: '/t/abcd%', heading: 'This link doesn’t work' },
];

for (const { id, path, heading } of ERROR_PAGES) {
  test(id, async ({ app, page }) => {
    startDatabaseOutage(app);
    await page.goto(path);

    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    await captureScreen(page, id);
  });
}
