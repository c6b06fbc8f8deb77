import { getTestStop } from '@campus-ride/test-support/bookings';
import { test } from '@campus-ride/test-support/browser/browser-test';
import { openConsole } from '@campus-ride/test-support/browser/console-test';
import { dragSlider } from '@campus-ride/test-support/browser/drag-slider';
import { enterOffCampusGroup } from '@campus-ride/test-support/browser/new-booking-form';
import { openDriverApp, setBrowserPosition } from '@campus-ride/test-support/browser/open-app';
import { createTestDriver } from '@campus-ride/test-support/drivers';
import { listSmsTexts } from '@campus-ride/test-support/sms';
import { createTestStaff } from '@campus-ride/test-support/staff';
import { OFF_CAMPUS_PICKUP, TEST_PASSENGER } from '@campus-ride/test-support/staff-bookings';
import { expect } from '@playwright/test';

test('an off-campus group rides', async ({ app, page: driverPage, createPage }) => {
  test.slow();
  const driver = await createTestDriver(app);
  await setBrowserPosition(driverPage, driver.position);
  await openDriverApp(driverPage, driver);
  const consolePage = await createPage();
  await openConsole(consolePage, await createTestStaff(app, { role: 'dispatcher' }), '/new-booking');

  await enterOffCampusGroup(consolePage, 3);
  await consolePage.getByText('GH₵54').waitFor();
  await consolePage.getByRole('button', { name: 'Book the ride' }).click();

  await driverPage.getByRole('button', { name: 'Accept' }).click();
  await driverPage.getByText('Part of this route is off our map').waitFor();
  await setBrowserPosition(driverPage, OFF_CAMPUS_PICKUP);
  await dragSlider(driverPage, 'Slide when you arrive at Hilltop Hostel');
  await driverPage.getByRole('button', { name: 'Enter pickup code' }).click();
  const [smsText] = await listSmsTexts(app, TEST_PASSENGER.phone);
  await driverPage.getByRole('textbox', { name: 'Pickup code' }).fill(/Pickup code: (\d+)/.exec(smsText)[1]);
  await driverPage.getByText('Slide to drop off').waitFor();
  await setBrowserPosition(driverPage, await getTestStop(app, 'Great Hall'));
  await dragSlider(driverPage, 'Slide to drop off Yaa');
  await driverPage.getByRole('button', { name: 'Received GH₵54' }).click();
  await driverPage.getByText('GH₵54 today').waitFor();

  await consolePage.getByRole('link', { name: 'Car 1' }).click();
  await expect(consolePage.getByText('Completed', { exact: true })).toBeVisible();
});
