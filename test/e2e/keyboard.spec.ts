import { test } from '@campus-ride/test-support/browser/browser-test';
import { openRiderApp, setBrowserPosition } from '@campus-ride/test-support/browser/open-app';
import { createRequestedRide } from '@campus-ride/test-support/ride-fixtures';
import { SAMPLE_POSITIONS } from '@campus-ride/test-support/sample-positions';
import { createTestRider } from '@campus-ride/test-support/users';
import { expect, type Locator } from '@playwright/test';

const MAX_TAB_COUNT = 20;

async function focusWithTabKey(control: Locator) {
  await expect(control).toBeEnabled();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
    if (await control.evaluate((element) => element === document.activeElement)) break;
    await control.page().keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
  await expect(control).toHaveCSS('outline-style', 'solid');
}

async function activateWithKey(control: Locator, key: 'Enter' | 'Space') {
  await focusWithTabKey(control);
  await control.page().keyboard.press(key);
}

test('a rider books with the keyboard alone', async ({ app, page }) => {
  await setBrowserPosition(page, SAMPLE_POSITIONS.nearUnityHall);
  await openRiderApp(page, await createTestRider(app));

  await activateWithKey(page.getByRole('button', { name: 'Where to?' }), 'Enter');
  await expect(page.getByRole('textbox', { name: 'Destination' })).toBeFocused();
  await page.getByRole('button', { name: /^Pickup: Unity Hall/ }).waitFor();
  await page.keyboard.type('main lib');
  await page.keyboard.press('Enter');
  await activateWithKey(page.getByRole('radio', { name: /^Own car/ }), 'Space');
  await activateWithKey(page.getByRole('button', { name: 'Book · GH₵14' }), 'Enter');

  await expect(page.getByRole('heading', { name: 'Finding your ride' })).toBeVisible();
});

test('Escape returns the focus from a dialog to the button that opened it', async ({ app, page }) => {
  const { rider } = await createRequestedRide(app, { scheduledFor: '2027-01-12T07:30:00.000Z' });
  await openRiderApp(page, rider, '/rides');
  const cancelButton = page.getByRole('button', { name: 'Cancel ride' });
  await activateWithKey(cancelButton, 'Enter');
  await focusWithTabKey(page.getByRole('dialog').getByRole('button', { name: 'Keep ride' }));

  await page.keyboard.press('Escape');

  await expect(cancelButton).toBeFocused();
});
