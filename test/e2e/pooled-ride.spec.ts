import { getTestStop } from '@campus-ride/test-support/bookings';
import { test } from '@campus-ride/test-support/browser/browser-test';
import { dragSlider } from '@campus-ride/test-support/browser/drag-slider';
import { openDriverApp, openRiderApp, setBrowserPosition } from '@campus-ride/test-support/browser/open-app';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { createTestDriver } from '@campus-ride/test-support/drivers';
import { buildOptionsPath } from '@campus-ride/test-support/trip-options';
import { createTestRider } from '@campus-ride/test-support/users';
import { expect, type Page } from '@playwright/test';

async function startDuty(app: TestApp, driverPage: Page) {
  await setBrowserPosition(driverPage, await getTestStop(app, 'Nkabom Hostel'));
  await openDriverApp(driverPage, await createTestDriver(app, { isOnDuty: false }));
  const positionReport = driverPage.waitForResponse('**/api/driver/positions');
  await driverPage.getByRole('button', { name: 'Go on duty' }).click();
  await positionReport;
}

async function openTripOptions(app: TestApp, riderPage: Page, name: string, trip: { pickup: string; dropOff: string }) {
  await openRiderApp(riderPage, await createTestRider(app, { name }), await buildOptionsPath(app, trip));
  return riderPage;
}

async function bookAndAccept(riderPage: Page, driverPage: Page) {
  await riderPage.getByRole('button', { name: 'Book · GH₵8' }).click();
  await driverPage.getByRole('button', { name: 'Accept' }).click();
}

async function driveToStop(app: TestApp, driverPage: Page, stopName: string) {
  await setBrowserPosition(driverPage, await getTestStop(app, stopName));
}

async function pickUpRider(app: TestApp, riderPage: Page, driverPage: Page, stopName: string) {
  await driveToStop(app, driverPage, stopName);
  await dragSlider(driverPage, `Slide when you arrive at ${stopName}`);
  await driverPage.getByRole('button', { name: 'Enter pickup code' }).click();
  const pickupCode = await riderPage.getByText(/^\d{4}$/).innerText();
  await driverPage.getByRole('textbox', { name: 'Pickup code' }).fill(pickupCode);
  await expect(driverPage.getByText('Slide to drop off')).toBeVisible();
}

async function dropOffRider(app: TestApp, driverPage: Page, firstName: string, stopName: string) {
  await driveToStop(app, driverPage, stopName);
  await dragSlider(driverPage, `Slide to drop off ${firstName}`);
  await driverPage.getByRole('button', { name: 'Received GH₵8' }).click();
}

test('a driver takes two riders through one pooled ride', async ({ app, page: driverPage, createPage }) => {
  test.slow();
  await startDuty(app, driverPage);
  const kofiPage = await openTripOptions(app, await createPage(), 'Kofi Boateng', {
    pickup: 'Nkabom Hostel',
    dropOff: 'Great Hall',
  });
  const amaPage = await openTripOptions(app, await createPage(), 'Ama Owusu', {
    pickup: 'Unity Hall',
    dropOff: 'Main Library',
  });

  await bookAndAccept(kofiPage, driverPage);
  await pickUpRider(app, kofiPage, driverPage, 'Nkabom Hostel');
  await bookAndAccept(amaPage, driverPage);
  await expect(amaPage.getByText('Sharing with another rider')).toBeVisible();
  await pickUpRider(app, amaPage, driverPage, 'Unity Hall');
  await expect(driverPage.getByText('2 of 4 seats')).toBeVisible();
  await dropOffRider(app, driverPage, 'Kofi', 'Great Hall');
  await dropOffRider(app, driverPage, 'Ama', 'Main Library');

  await expect(kofiPage.getByText('Paid in cash')).toBeVisible();
  await expect(amaPage.getByText('Paid in cash')).toBeVisible();
  await expect(driverPage.getByText('GH₵16 today')).toBeVisible();
});
