import { suspendDriverEndpoint } from '@campus-ride/domain/console/drivers';
import { suspendRiderEndpoint } from '@campus-ride/domain/console/riders';
import { runDueJobs } from '@campus-ride/test-support/advance-clock';
import { test } from '@campus-ride/test-support/browser/browser-test';
import { clickButton, confirmWithReason } from '@campus-ride/test-support/browser/console-steps';
import { openAsAdmin } from '@campus-ride/test-support/browser/console-test';
import { createUnpaidRide } from '@campus-ride/test-support/debts';
import { createTestPhoto } from '@campus-ride/test-support/driver-files';
import { createTestDriver } from '@campus-ride/test-support/drivers';
import { completeTestPayment } from '@campus-ride/test-support/payments';
import { createOwedDriver, payTestDriver } from '@campus-ride/test-support/payouts';
import { requestTestRide } from '@campus-ride/test-support/pooling';
import { createTestStaff, sendStaffAction } from '@campus-ride/test-support/staff';
import { createTestRider } from '@campus-ride/test-support/users';
import { fetchBalance } from '@campus-ride/test-support/wallet';
import { expect, type Page } from '@playwright/test';

const NGINX_MAX_BODY_BYTES = 1024 * 1024;

/** The server applies the first submission, whose response does not arrive. */
async function confirmAfterLostResponse(page: Page, urlPattern: string, buttonName: string) {
  await page.route(urlPattern, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await page.getByLabel('Reason').fill('Asked by phone');
  await page.getByRole('dialog').getByRole('button', { name: buttonName }).click();
  await expect(page.getByText('We got no answer')).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: buttonName }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test.describe('a rider', () => {
  async function selectAccountAction(page: Page, name: string) {
    await clickButton(page, 'Account');
    await page.getByRole('menuitem', { name }).click();
  }

  test('is credited once after a lost response', async ({ app, page }) => {
    const rider = await createTestRider(app);
    await openAsAdmin(app, page, `/riders/${rider.id}`);

    await clickButton(page, 'Give credit');
    await page.getByLabel('Amount').fill('4.50');
    await confirmAfterLostResponse(page, '**/credits', 'Give credit');

    expect(await fetchBalance(rider)).toBe(450);
  });

  test('shows a credit once a failed refetch can succeed', async ({ app, page }) => {
    await openAsAdmin(app, page, `/riders/${(await createTestRider(app)).id}`);
    await clickButton(page, 'Give credit');
    // The refetch and its one retry.
    await page.route('**/api/console/riders/*', (route) => route.abort(), { times: 2 });

    await page.getByLabel('Amount').fill('4.50');
    await confirmWithReason(page, 'Give credit');

    await expect(page.getByText('Includes GH₵4.50 of goodwill credit')).toBeVisible();
  });

  test('has a pass refunded once after a lost response', async ({ app, page }) => {
    const rider = await createTestRider(app);
    await completeTestPayment(app, rider, 'bundle-10');
    await openAsAdmin(app, page, `/riders/${rider.id}`);

    await clickButton(page, 'Refund');
    await page.getByLabel('Amount').fill('20');
    await confirmAfterLostResponse(page, '**/refund', 'Refund pass');

    expect(await fetchBalance(rider)).toBe(2000);
  });

  test('has a debt waived', async ({ app, page }) => {
    const rider = await createTestRider(app);
    await createUnpaidRide(app, rider);
    await openAsAdmin(app, page, `/riders/${rider.id}`);

    await clickButton(page, 'Resolve');
    await page.getByRole('radio', { name: 'Waive it' }).check();
    await confirmWithReason(page, 'Resolve');

    expect(await app.context.database.selectFrom('debts').select('status').execute()).toEqual([{ status: 'waived' }]);
  });

  test('is suspended', async ({ app, page }) => {
    await openAsAdmin(app, page, `/riders/${(await createTestRider(app)).id}`);

    await selectAccountAction(page, 'Suspend');
    await confirmWithReason(page, 'Suspend');

    await expect(page.getByText('Suspended', { exact: true })).toBeVisible();
  });

  test('is reinstated', async ({ app, page }) => {
    const rider = await createTestRider(app);
    await sendStaffAction(app, suspendRiderEndpoint, rider);
    await openAsAdmin(app, page, `/riders/${rider.id}`);

    await selectAccountAction(page, 'Reinstate');
    await confirmWithReason(page, 'Reinstate');

    await expect(page.getByText('Suspended', { exact: true })).toBeHidden();
  });

  test('gets a new phone number', async ({ app, page }) => {
    await openAsAdmin(app, page, `/riders/${(await createTestRider(app)).id}`);

    await selectAccountAction(page, 'Reset phone number');
    await page.getByLabel('New mobile number').fill('0207654321');
    await confirmWithReason(page, 'Reset number');

    await expect(page.getByText('020 765 4321')).toBeVisible();
  });

  test('gets a new email', async ({ app, page }) => {
    await openAsAdmin(app, page, `/riders/${(await createTestRider(app)).id}`);

    await selectAccountAction(page, 'Reset email');
    await page.getByLabel('New email').fill('new@example.com');
    await confirmWithReason(page, 'Reset email');

    await expect(page.getByText('new@example.com')).toBeVisible();
  });
});

test.describe('a driver', () => {
  test('is added', async ({ app, page }) => {
    await openAsAdmin(app, page, '/drivers');

    await clickButton(page, 'Add driver');
    await page.getByLabel('Name').fill('Yaw Darko');
    await page.getByLabel('Email').fill('yaw@example.com');
    await page.getByLabel('Mobile number').fill('024 123 4567');
    await page.getByLabel('Make and model').fill('Kia Picanto');
    await page.getByLabel('Colour').fill('Silver');
    await page.getByLabel('Number plate').fill('gr1937 25');
    await confirmWithReason(page, 'Add');

    await expect(page.getByRole('row', { name: 'Yaw Darko' })).toContainText('GR 1937-25');
  });

  test('is reinstated', async ({ app, page }) => {
    const driver = await createTestDriver(app);
    await sendStaffAction(app, suspendDriverEndpoint, driver);
    await openAsAdmin(app, page, `/drivers/${driver.id}`);

    await clickButton(page, 'Reinstate');
    await confirmWithReason(page, 'Reinstate');

    await expect(page.getByText('Off duty', { exact: true })).toBeVisible();
  });

  test("gets a camera's photo through a proxy with nginx's default body limit", async ({ app, page }) => {
    await page.route('**/photo', (route) =>
      route.request().postDataBuffer().length > NGINX_MAX_BODY_BYTES
        ? route.fulfill({ status: 413 })
        : route.continue(),
    );
    const buffer = await createTestPhoto({ width: 2400, height: 1800 });
    await openAsAdmin(app, page, `/drivers/${(await createTestDriver(app)).id}`);

    await clickButton(page, 'Add photo');
    await page.locator('input[type=file]').setInputFiles({ name: 'kwame.jpg', mimeType: 'image/jpeg', buffer });
    await confirmWithReason(page, 'Upload');

    await expect(page.getByText('Their riders see this photo.')).toBeVisible();
  });
});

test('the payout history follows a pending payout to its outcome', async ({ app, page }) => {
  await payTestDriver(app, await createOwedDriver(app, 'Abena Boateng'));
  await openAsAdmin(app, page, '/money?tab=history');
  await page.getByText('Sending').waitFor();

  await runDueJobs(app);

  await expect(page.getByRole('row', { name: 'Abena Boateng' })).toContainText('Paid');
});

test("a closure's preview counts a ride that is booked while it is open", async ({ app, page }) => {
  await openAsAdmin(app, page, '/campus?tab=hours');
  await clickButton(page, 'Add closure');
  await page.getByText('This cancels 0').waitFor();

  await requestTestRide(app);

  await expect(page.getByText('This cancels 1 booked ride.')).toBeVisible();
});

test('the service is closed for a period', async ({ app, page }) => {
  await openAsAdmin(app, page, '/campus?tab=hours');

  await clickButton(page, 'Add closure');
  await page.getByLabel('Message to riders').fill('Matriculation');
  await page.getByText('This cancels 0').waitFor();
  await confirmWithReason(page, 'Close the service');

  await expect(page.getByRole('list', { name: 'Closures' })).toContainText('Matriculation');
});

test.describe('a staff member', () => {
  test.beforeEach(async ({ app, page }) => {
    await createTestStaff(app, { name: 'Kojo Antwi', role: 'dispatcher' });
    await openAsAdmin(app, page, '/staff');
  });

  test('gets another role', async ({ page }) => {
    await clickButton(page, 'Edit Kojo Antwi');
    await page.getByRole('radio', { name: 'Admin' }).check();
    await confirmWithReason(page, 'Save');

    await expect(page.getByRole('row', { name: 'Kojo Antwi' })).toContainText('Admin');
  });

  test('is removed', async ({ page }) => {
    await clickButton(page, 'Remove Kojo Antwi');
    await confirmWithReason(page, 'Remove');

    await expect(page.getByRole('row', { name: 'Kojo Antwi' })).toBeHidden();
  });
});
