import { completeTestRide } from '@campus-ride/test-support/bookings';
import { addInvitees } from '@campus-ride/test-support/browser/add-invitees';
import { test } from '@campus-ride/test-support/browser/browser-test';
import { openRiderApp } from '@campus-ride/test-support/browser/open-app';
import { createTestDriver, fetchTestOffer } from '@campus-ride/test-support/drivers';
import { createTestRider, type TestUser } from '@campus-ride/test-support/users';
import { creditTestWallet } from '@campus-ride/test-support/wallet';
import { expect, type Page } from '@playwright/test';

async function openInviteFromHome(page: Page, invitee: TestUser) {
  await openRiderApp(page, invitee);
  await page.getByRole('button', { name: /invited you/ }).click();
  return page;
}

test('takes a three-person group with one decline to its receipts', async ({ app, page, createPage }) => {
  const esi = await createTestRider(app, { name: 'Esi Boateng' });
  const yaw = await createTestRider(app, { name: 'Yaw Asante' });
  const driver = await createTestDriver(app);
  await creditTestWallet(app, esi, 2000);

  await addInvitees(app, page, await createTestRider(app), [esi, yaw]);
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Book · GH₵4' }).click();
  await expect(page.getByText('Waiting for Esi and Yaw')).toBeVisible();

  const esiPage = await openInviteFromHome(await createPage(), esi);
  await esiPage.getByRole('button', { name: /^Payment:/ }).click();
  await esiPage.getByRole('radio', { name: /^Wallet/ }).click();
  await esiPage.getByRole('button', { name: 'Accept · GH₵4' }).click();

  const yawPage = await openInviteFromHome(await createPage(), yaw);
  await yawPage.getByRole('button', { name: 'Decline' }).click();
  await yawPage.getByRole('button', { name: 'Yes, decline' }).click();

  await page.getByRole('button', { name: 'Confirm GH₵6' }).click();
  await expect(page.getByRole('heading', { name: 'Finding your ride' })).toBeVisible();
  await completeTestRide(app, { id: (await fetchTestOffer(driver)).bookingId }, driver);

  await expect(page.getByText('Pay Kwame in cash')).toBeVisible();
  await expect(esiPage.getByText('Paid from wallet · GH₵14 left')).toBeVisible();
});
