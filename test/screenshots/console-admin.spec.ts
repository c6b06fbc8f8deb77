import { getCampus } from '@campus-ride/server/features/campuses/get-campus';
import { runLedgerAudit } from '@campus-ride/server/features/money-management/ledger-audits';
import { runDueJobs } from '@campus-ride/test-support/advance-clock';
import { test } from '@campus-ride/test-support/browser/browser-test';
import { captureScreen } from '@campus-ride/test-support/browser/capture-screen';
import { clickMapPoints, confirmWithReason } from '@campus-ride/test-support/browser/console-steps';
import { openConsole, PHONE_VIEWPORT } from '@campus-ride/test-support/browser/console-test';
import { editTestCampus, saveTestStop } from '@campus-ride/test-support/campus-edits';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { DRIVERS_CSV } from '@campus-ride/test-support/driver-files';
import { completeTestPayment, FAKE_PAYER_PHONES } from '@campus-ride/test-support/payments';
import {
  createOwedDriver,
  FAKE_RECIPIENT_PHONES,
  payTestDriver,
  setTestCommission,
  storeTestPayoutNumber,
} from '@campus-ride/test-support/payouts';
import { storeReportHistory } from '@campus-ride/test-support/report-history';
import { closeTestRoad, FARM_STRETCH, UNITY_HALL_STRETCH } from '@campus-ride/test-support/road-closures';
import { addTestClosure, setTestServiceHours } from '@campus-ride/test-support/service-calendar';
import { createTestStaff } from '@campus-ride/test-support/staff';
import { createTestRider } from '@campus-ride/test-support/users';
import { creditTestWallet, deleteTestAccount } from '@campus-ride/test-support/wallet';
import { expect, type Page } from '@playwright/test';

async function openAdminPage(app: TestApp, page: Page, path: string, expectedText: string) {
  await openConsole(page, await createTestStaff(app), path);
  await page.getByText(expectedText).first().waitFor();
}

function clickButton(page: Page, name: string) {
  return page.getByRole('button', { name }).click();
}

function updateDriver(app: TestApp, { id }, columns) {
  return app.context.database.updateTable('drivers').set(columns).where('userId', '=', id).execute();
}

/** Returns a driver whose license expires soon. */
async function createFleet(app: TestApp) {
  await setTestCommission(app, 15);
  const names = ['Kwame Mensah', 'Adwoa Sarpong', 'Selasi Kpodo', 'Naa Lamptey', 'Yaw Ofori'];
  const [kwame, adwoa, selasi, naa] = await Array.fromAsync(names, (name) => createOwedDriver(app, name));
  await updateDriver(app, kwame, {
    licenseExpiresOn: '2027-01-23',
    insuranceExpiresOn: '2027-09-30',
    ratingSum: 682,
    ratingCount: 142,
  });
  await updateDriver(app, adwoa, {
    insuranceExpiresOn: '2027-01-04',
    vehicleModel: 'Kia Picanto',
    vehicleColor: 'Silver',
  });
  await storeTestPayoutNumber(app, selasi, FAKE_RECIPIENT_PHONES.unanswered);
  await payTestDriver(app, selasi);
  await payTestDriver(app, naa);
  await runDueJobs(app);
  return kwame;
}

test('console-drivers, console-driver', async ({ app, page }) => {
  await createFleet(app);
  await openAdminPage(app, page, '/drivers', 'Licence expires in 12 days');
  await captureScreen(page, 'console-drivers');

  await page.getByRole('link', { name: 'Kwame Mensah' }).click();
  await clickButton(page, 'Add photo');
  await page.locator('input[type=file]').setInputFiles('test/support/driver-portrait.png');
  await confirmWithReason(page, 'Upload');
  await clickButton(page, 'Edit');
  await page.getByLabel('Number plate').fill('gt 6052 23');
  await confirmWithReason(page, 'Save');
  await page.reload();
  await page.getByText('GT 6052-23').waitFor();
  await captureScreen(page, 'console-driver');
});

test('console-driver-import', async ({ app, page }) => {
  await openAdminPage(app, page, '/drivers/import', 'Choose a file');
  const buffer = Buffer.from(DRIVERS_CSV.replace('Licence expiry', 'Licence expiry,Home town'));
  await page.locator('input[type=file]').setInputFiles({ name: 'drivers.csv', mimeType: 'text/csv', buffer });
  await page.getByText('2 new').waitFor();
  await captureScreen(page, 'console-driver-import');

  await clickButton(page, 'Import 2 drivers');
  await confirmWithReason(page, 'Import');
  await expect(page.getByRole('link', { name: 'Yaw Darko' })).toBeVisible();
});

test('console-money', async ({ app, page }) => {
  await createFleet(app);
  await runLedgerAudit(app.context);
  await openAdminPage(app, page, '/money', 'Balanced');
  await clickButton(page, 'Select all owed');
  await captureScreen(page, 'console-money');
});

test('console-payments, console-refunds-due', async ({ app, page }) => {
  await completeTestPayment(app, await createTestRider(app), 2000, FAKE_PAYER_PHONES.mismatched);
  const deletedRider = await createTestRider(app);
  await creditTestWallet(app, deletedRider, 3500);
  await deleteTestAccount(deletedRider);
  await openAdminPage(app, page, '/money?tab=payments', 'not credited');
  await captureScreen(page, 'console-payments');

  await page.getByText('Refunds due').click();
  await page.getByRole('button', { name: 'Send' }).waitFor();
  await captureScreen(page, 'console-refunds-due');
});

test('console-reports', async ({ app, page }) => {
  await storeReportHistory(app, 2000);
  await openAdminPage(app, page, '/reports', 'Requests by hour');
  await captureScreen(page, 'console-reports');

  const download = page.waitForEvent('download');
  await clickButton(page, 'Download CSV');
  await page.getByRole('menuitem', { name: 'By stop' }).click();
  expect((await download).suggestedFilename()).toBe('rides-by-stop-2026-12-13-to-2027-01-11.csv');
});

test('console-fares, console-fares-review', async ({ app, page }) => {
  await openAdminPage(app, page, '/campus', 'Short trips');
  await page.getByRole('region', { name: 'Short trips' }).getByLabel('Shared, one seat').fill('90');
  await captureScreen(page, 'console-fares');

  await clickButton(page, 'Review and save');
  await page.getByText('costs more than an own car').waitFor();
  await captureScreen(page, 'console-fares-review');

  await confirmWithReason(page, 'Save');
  await expect(page.getByText('You have unsaved changes')).toBeHidden();
});

test('console-hours', async ({ app, page }) => {
  await setTestServiceHours(app, 'Mon-Fri 06:00-22:00', 'Sat 08:00-02:00');
  await addTestClosure(app, '2027-01-23T00:00:00Z', '2027-01-25T06:00:00Z');
  await openAdminPage(app, page, '/campus?tab=hours', 'Reopen');
  await captureScreen(page, 'console-hours');
});

test('console-stops, console-stop', async ({ app, page }) => {
  await saveTestStop(app, 'Business School', { aliases: ['UGBS', 'Admin'] });
  await openAdminPage(app, page, '/campus?tab=stops', 'Pick the centre');
  await captureScreen(page, 'console-stops');

  await clickButton(page, 'Edit Akwaaba Hall');
  await page.getByLabel('Other names').fill('Welcome Hall');
  await captureScreen(page, 'console-stop');

  await clickButton(page, 'Save stop');
  await confirmWithReason(page, 'Save');
  await expect(page.getByText('Residence · Welcome Hall')).toBeVisible();
});

test('console-road-closure', async ({ app, page }) => {
  await closeTestRoad(app, FARM_STRETCH);
  await openAdminPage(app, page, '/campus?tab=road-closures', 'Reopen');
  await clickMapPoints(page, (await getCampus(app.context.database, app.campusId)).stops, UNITY_HALL_STRETCH);
  await page.getByLabel('Message to riders').fill('The road is being resurfaced.');
  await page.getByText('Trips that change fare').waitFor();
  await captureScreen(page, 'console-road-closure');
});

test('console-on-call, console-announcement', async ({ app, page }) => {
  const onCall = [
    { name: 'Efua Asare', phone: '0244018265' },
    { name: 'Kwesi Appiah', phone: '0207654321' },
  ];
  await editTestCampus(app, { onCall, allowedEmailDomains: ['example.edu.gh'] });
  await openAdminPage(app, page, '/campus?tab=general', 'On-call list');
  await captureScreen(page, 'console-on-call');

  await page.getByText('Announcements').click();
  await clickButton(page, 'New announcement');
  await page.getByLabel('Message').fill('The main gate is shut until noon.');
  await captureScreen(page, 'console-announcement');

  await confirmWithReason(page, 'Post');
  await expect(page.getByRole('listitem').filter({ hasText: 'The main gate' })).toBeVisible();
});

test('the admin pages fit a phone', async ({ app, page }) => {
  const driver = await createOwedDriver(app, 'Kwame Mensah');
  await setTestServiceHours(app, 'Mon-Fri 06:00-22:00');
  await openConsole(page, await createTestStaff(app), '/drivers', PHONE_VIEWPORT);
  const textByPath = {
    '/drivers': 'Kwame Mensah',
    [`/drivers/${driver.id}`]: 'Documents',
    '/money': 'Balances',
    '/reports': 'Requests by hour',
    '/campus': 'Short trips',
    '/campus?tab=hours': 'Weekly hours',
    '/campus?tab=stops': 'Pick the centre',
    '/campus?tab=road-closures': 'Pick the centre',
  };

  for (const [path, text] of Object.entries(textByPath)) {
    await page.goto(`/console${path}`);
    await page.getByText(text).first().waitFor();
    expect(await page.getByRole('main').evaluate((main) => main.scrollWidth - main.clientWidth), path).toBe(0);
  }
});
