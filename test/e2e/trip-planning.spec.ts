import { test } from '@campus-ride/test-support/browser/browser-test';
import { openRiderApp, setBrowserPosition } from '@campus-ride/test-support/browser/open-app';
import { saveTestPin } from '@campus-ride/test-support/pins';
import { SAMPLE_POSITIONS } from '@campus-ride/test-support/sample-positions';
import { createTestRider } from '@campus-ride/test-support/users';
import { expect } from '@playwright/test';

test.beforeEach(({ page }) => setBrowserPosition(page, SAMPLE_POSITIONS.nearUnityHall));

test.describe('a trip to a saved pin', () => {
  test.beforeEach(async ({ app, page }) => {
    const rider = await createTestRider(app);
    await saveTestPin(app, rider, 'Choir');
    await openRiderApp(page, rider);
    await page.getByRole('button', { name: 'Where to?' }).click();
    await page.getByRole('button', { name: 'Choir, Your pin, 0.9 km' }).click();
    await expect(page.getByText('0.9 km · Short trip')).toBeVisible();
  });

  test('survives a reload', async ({ page }) => {
    await page.reload();

    await expect(page.getByText('0.9 km · Short trip')).toBeVisible();
  });

  test('keeps its seats when the pickup changes', async ({ page }) => {
    await page.getByRole('button', { name: 'Add a seat' }).click();

    await page.getByRole('button', { name: 'Change pickup' }).click();
    await page
      .getByRole('button', { name: /^Akwaaba Hall/ })
      .first()
      .click();

    await expect(page.getByRole('button', { name: 'Change pickup: Akwaaba Hall' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Book · GH₵12' })).toBeVisible();
  });

  test('has only opaque keys in its URL', async ({ page }) => {
    await expect(page).toHaveURL(/\/options\?pickup=[\da-f-]{36}&dropOff=[\da-f-]{36}&draftId=[\da-f-]{36}$/);
  });
});

test('dragging the web map moves the pin off campus', async ({ app, page }) => {
  await openRiderApp(page, await createTestRider(app), '/pin');
  await expect(page.getByText('Pin near Unity Hall')).toBeVisible();
  await expect(page.locator('[data-map-status="idle"]')).toBeVisible();

  await page.mouse.move(20, 560);
  await page.mouse.down();
  await page.mouse.move(370, 100, { steps: 5 });
  await page.mouse.up();

  await expect(page.getByText('Pins must be on campus')).toBeVisible();
});

test('a browser without WebGL gets the stop list', async ({ app, page }) => {
  await page.addInitScript(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });

  await openRiderApp(page, await createTestRider(app));

  await expect(page.getByRole('button', { name: 'Akwaaba Hall, Neem Street' })).toBeVisible();
});

for (const [resource, urlPattern] of [
  ['chunk', '**/web-map-*.js'],
  ['worker', '**/maplibre-gl-worker.mjs*'],
] as const) {
  test(`the map reloads after a failed download of its ${resource}`, async ({ app, page, context }) => {
    await context.route(urlPattern, (route) => route.abort());
    await openRiderApp(page, await createTestRider(app));
    await expect(page.getByText('The map didn’t load')).toBeVisible();
    await context.unroute(urlPattern);

    await page.getByRole('button', { name: 'Reload map' }).click();

    await expect(page.locator('[data-map-status="idle"]')).toBeVisible();
  });
}

test('a routine is created through the stop chooser', async ({ app, page }) => {
  await openRiderApp(page, await createTestRider(app), '/rides?tab=routines');

  await page.getByRole('button', { name: 'New routine' }).click();
  await page.getByRole('button', { name: 'Choose stops' }).click();
  await page.getByRole('button', { name: 'Botanic Garden, Independence Avenue, 2.0 km' }).click();
  await page.getByRole('button', { name: 'Save · GH₵7 a ride' }).click();

  await expect(page.getByText('Next ride tomorrow · Shared · 1 seat')).toBeVisible();
});
