import { test } from '@campus-ride/test-support/browser/browser-test';
import { captureScreen } from '@campus-ride/test-support/browser/capture-screen';
import { openDriverApp, openRiderApp, SMALL_VIEWPORT } from '@campus-ride/test-support/browser/open-app';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { createTestDriver } from '@campus-ride/test-support/drivers';
import {
  addTestAnnouncement,
  addTestClosure,
  fillTestSlots,
  setTestServiceHours,
} from '@campus-ride/test-support/service-calendar';
import { buildOptionsPath } from '@campus-ride/test-support/trip-options';
import { createTestRider } from '@campus-ride/test-support/users';
import { expect, type Page } from '@playwright/test';

async function openBookAhead(app: TestApp, page: Page) {
  await openRiderApp(page, await createTestRider(app), await buildOptionsPath(app));
  await page.getByRole('button', { name: /^Pickup time:/ }).click();
}

test('home-closed', async ({ app, page }) => {
  await setTestServiceHours(app, 'Tue-Sun 06:00-22:00');
  await openRiderApp(page, await createTestRider(app));
  await expect(page.getByText('Opens at 6:00 am')).toBeVisible();
  await captureScreen(page, 'home-closed');
});

test('home-announcement', async ({ app, page }) => {
  await createTestDriver(app);
  await addTestAnnouncement(app);
  await openRiderApp(page, await createTestRider(app));
  await expect(page.getByText(/^The main gate is shut/)).toBeVisible();
  await captureScreen(page, 'home-announcement');
});

test('driver-announcement', async ({ app, page }) => {
  await addTestAnnouncement(app);
  await openDriverApp(page, await createTestDriver(app, { isOnDuty: false }));
  await expect(page.getByText(/^The main gate is shut/)).toBeVisible();
  await captureScreen(page, 'driver-announcement');
});

test('options-closed', async ({ app, page }) => {
  await addTestClosure(app, '2027-01-11', '2027-01-13T06:00Z');
  await openRiderApp(page, await createTestRider(app), await buildOptionsPath(app));
  await expect(page.getByRole('button', { name: 'Change to Wed 13 Jan, 6:00 am' })).toBeVisible();
  await captureScreen(page, 'options-closed');
});

test('options-schedule', async ({ app, page }) => {
  await openBookAhead(app, page);
  await expect(page.getByRole('radio', { name: '10:30 am, GH₵8' })).toBeChecked();
  await captureScreen(page, 'options-schedule');
});

test('small-options-schedule', async ({ app, page }) => {
  await page.setViewportSize(SMALL_VIEWPORT);
  await openBookAhead(app, page);
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await expect(page.getByRole('button', { name: 'Set time' })).toBeInViewport();
  await captureScreen(page, 'small-options-schedule');
});

test('options-schedule-full', async ({ app, page }) => {
  await setTestServiceHours(app, 'Daily 06:30-22:00');
  await addTestClosure(app, '2027-01-14', '2027-01-15');
  await fillTestSlots(app, '2027-01-12T07:30:00Z', '2027-01-12T07:45:00Z');
  await openBookAhead(app, page);
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await page.getByRole('radio', { name: '7:30 am, Full' }).click();
  await expect(page.getByRole('dialog').getByRole('button', { name: 'Change to 8:00 am' })).toBeVisible();
  await captureScreen(page, 'options-schedule-full');
});

test('options-schedule-too-soon', async ({ app, page }) => {
  await openBookAhead(app, page);
  await page.getByRole('radio', { name: '10:00 am, Too soon' }).click();
  await expect(page.getByRole('button', { name: 'Set time' })).toBeDisabled();
  await captureScreen(page, 'options-schedule-too-soon');
});
