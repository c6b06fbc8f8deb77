import { formatPhoneNumber } from '@campus-ride/domain/phone/phone-number';
import { completeTestRide, createTestBooking } from '@campus-ride/test-support/bookings';
import { test } from '@campus-ride/test-support/browser/browser-test';
import { openConsole } from '@campus-ride/test-support/browser/console-test';
import { openRiderApp } from '@campus-ride/test-support/browser/open-app';
import { holdSosButton } from '@campus-ride/test-support/browser/safety';
import { createRideOnTrip, reportTestSos } from '@campus-ride/test-support/safety';
import { createTestStaff } from '@campus-ride/test-support/staff';
import { createTestRider } from '@campus-ride/test-support/users';
import { getLastEmailCode, getLastSmsCode } from '@campus-ride/test-support/verification-codes';
import { creditTestWallet, fetchBalance } from '@campus-ride/test-support/wallet';
import { expect } from '@playwright/test';

test('a link opens its page after staff sign in by keyboard', async ({ app, page }) => {
  const { email, phone } = await createTestStaff(app);
  await page.goto('/console/staff');

  await expect(page.getByLabel('Email')).toBeFocused();
  await page.keyboard.type(`${email}\n`);
  await expect(page.getByLabel('Email code')).toBeFocused();
  await page.keyboard.type(`${getLastEmailCode(app, email)}\n`);
  await expect(page.getByLabel('Phone code')).toBeFocused();
  await page.keyboard.type(`${getLastSmsCode(app, phone)}\n`);

  await expect(page.getByRole('heading', { name: 'Staff' })).toBeVisible();
});

test('a rider sees that their SOS was acknowledged in the console', async ({ app, page, createPage }) => {
  const { rider, path } = await createRideOnTrip(app);
  const consolePage = await createPage();
  await openConsole(consolePage, await createTestStaff(app, { role: 'dispatcher' }), '/rides');
  await openRiderApp(page, rider, path);

  await holdSosButton(page);
  await consolePage.getByRole('button', { name: 'Acknowledge and open' }).click();

  await expect(page.getByRole('heading', { name: 'Efua has your alert' })).toBeVisible();
});

test('an alarm sounds until an SOS is acknowledged', async ({ app, page }) => {
  await page.addInitScript(() => {
    const { start } = AudioBufferSourceNode.prototype;
    AudioBufferSourceNode.prototype.start = function () {
      window.alarmContext = this.context;
      start.call(this);
    };
  });
  await reportTestSos(app, await createTestRider(app));
  await openConsole(page, await createTestStaff(app), '/staff');
  await page.getByText('SOS from Ama Owusu').click();
  const getAlarmState = () => page.evaluate(() => window.alarmContext?.state);
  await expect.poll(getAlarmState).toBe('running');

  await page.getByRole('button', { name: 'Acknowledge and open' }).click();

  await expect.poll(getAlarmState).toBe('closed');
});

test('a dispatcher partly refunds a ride that they found by phone number', async ({ app, page }) => {
  const rider = await createTestRider(app);
  await creditTestWallet(app, rider, 700);
  await completeTestRide(app, await createTestBooking(app, rider, { paymentMethod: 'wallet' }));
  await openConsole(page, await createTestStaff(app, { role: 'dispatcher' }), '/incidents');

  await page.getByRole('searchbox').fill(formatPhoneNumber(rider.phone));
  await page.keyboard.press('Enter');
  await page.getByRole('link', { name: 'Unity Hall to Main Library' }).click();
  await page.getByRole('button', { name: 'Refund' }).click();
  await page.getByText('Part of it').click();
  await page.getByLabel('Amount').fill('2.50');
  await page.getByLabel('Reason').fill('Long detour');
  await page.getByRole('button', { name: 'Refund GH₵2.50' }).click();

  await expect(page.getByRole('list', { name: 'Refunds and credits' })).toContainText('GH₵2.50');
  expect(await fetchBalance(rider)).toBe(250);
});
