import { test } from '@campus-ride/test-support/browser/browser-test';
import { captureScreen } from '@campus-ride/test-support/browser/capture-screen';
import { openConsole, PHONE_VIEWPORT } from '@campus-ride/test-support/browser/console-test';
import { enterOffCampusGroup } from '@campus-ride/test-support/browser/new-booking-form';
import { openDriverApp, setBrowserPosition } from '@campus-ride/test-support/browser/open-app';
import { acceptTestOffer, createTestDriver } from '@campus-ride/test-support/drivers';
import { createTestStaff } from '@campus-ride/test-support/staff';
import { createTestStaffBooking, TEST_PASSENGER } from '@campus-ride/test-support/staff-bookings';
import { createTestRider } from '@campus-ride/test-support/users';
import { expect } from '@playwright/test';

test('console-new-booking', async ({ app, page }) => {
  await openConsole(page, await createTestStaff(app), '/new-booking');
  await enterOffCampusGroup(page, 7);
  await expect(page.getByText('GH₵126')).toBeVisible();
  await captureScreen(page, 'console-new-booking');
});

test('console-new-booking-done', async ({ app, page }) => {
  await openConsole(page, await createTestStaff(app), '/new-booking');
  await page.getByText('Book ahead').click();
  await page.getByLabel('Pickup time in Ghana').fill('2027-01-12T07:30');
  await enterOffCampusGroup(page, 7);
  await page.getByRole('button', { name: 'Book 2 cars' }).click();
  await expect(page.getByRole('region', { name: 'Booked for Yaa Darko' })).toContainText('7:30 am');
  await captureScreen(page, 'console-new-booking-done');
});

test('console-new-booking-phone', async ({ app, page }) => {
  await createTestRider(app, TEST_PASSENGER);
  await openConsole(page, await createTestStaff(app), '/new-booking', PHONE_VIEWPORT);
  await page.getByLabel('Mobile number').fill('050 111 2233');
  await expect(page.getByText('This is Yaa Darko’s number.')).toBeVisible();
  await page.getByLabel('Mobile number').press('Enter');
  await expect(page.getByText('Choose a stop.')).toHaveCount(2);
  await captureScreen(page, 'console-new-booking-phone');
});

test('driver-off-campus', async ({ app, page }) => {
  const driver = await createTestDriver(app);
  await createTestStaffBooking(app);
  await acceptTestOffer(app, driver);
  await setBrowserPosition(page, driver.position);
  await openDriverApp(page, driver);
  await expect(page.getByRole('button', { name: 'Call the office' })).toBeVisible();
  await captureScreen(page, 'driver-off-campus');
});
