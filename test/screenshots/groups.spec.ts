import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { createTestBooking, dropOffTestRider } from '@campus-ride/test-support/bookings';
import { addInvitees } from '@campus-ride/test-support/browser/add-invitees';
import { test } from '@campus-ride/test-support/browser/browser-test';
import { captureScreen } from '@campus-ride/test-support/browser/capture-screen';
import { openRiderApp } from '@campus-ride/test-support/browser/open-app';
import { createTestDriver, startTestTrip } from '@campus-ride/test-support/drivers';
import { acceptTestInvite, createTestGroup, declineTestInvite } from '@campus-ride/test-support/groups';
import { createTestRider } from '@campus-ride/test-support/users';
import { creditTestWallet } from '@campus-ride/test-support/wallet';
import { expect } from '@playwright/test';

const EVENING_TRIP = { dropOff: 'Central Market', scheduledFor: '2027-01-11T18:00:00Z' };

test('group-invite-friends', async ({ app, page }) => {
  const invitees = await Promise.all(['Esi Boateng', 'Yaw Asante'].map((name) => createTestRider(app, { name })));
  await addInvitees(app, page, await createTestRider(app), invitees);
  await captureScreen(page, 'group-invite-friends');
});

// A browser has no access to contacts. A phone that denies access shows a banner above the same field.
test('group-contacts-denied', async ({ app, page }) => {
  await createTestDriver(app);
  await addInvitees(app, page, await createTestRider(app), []);
  await captureScreen(page, 'group-contacts-denied');
});

test('group-waiting', async ({ app, page }) => {
  const organiser = await createTestRider(app);
  const { booking, esi } = await createTestGroup(app, organiser);
  await acceptTestInvite(esi);
  await openRiderApp(page, organiser, `/bookings/${booking.id}`);
  await expect(page.getByText('Waiting for Yaw')).toBeVisible();
  await captureScreen(page, 'group-waiting');
});

test('group-invite-received', async ({ app, page }) => {
  const { esi } = await createTestGroup(app, await createTestRider(app), EVENING_TRIP);
  await openRiderApp(page, esi, `/invites/${esi.inviteId}`);
  await expect(page.getByText('Your share is GH₵4')).toBeVisible();
  await captureScreen(page, 'group-invite-received');
});

test('group-invite-expired', async ({ app, page }) => {
  const { yaw } = await createTestGroup(app, await createTestRider(app));
  await advanceClock(app, 3 * MINUTE_MS);
  await openRiderApp(page, yaw, `/invites/${yaw.inviteId}`);
  await expect(page.getByText('This invite has expired')).toBeVisible();
  await captureScreen(page, 'group-invite-expired');
});

test('group-member', async ({ app, page }) => {
  const { booking, esi, yaw } = await createTestGroup(app, await createTestRider(app), EVENING_TRIP);
  await Promise.all([acceptTestInvite(esi), acceptTestInvite(yaw)]);
  await openRiderApp(page, esi, `/bookings/${booking.id}`);
  await expect(page.getByText('Everyone’s in')).toBeVisible();
  await captureScreen(page, 'group-member');
});

test('group-late-member', async ({ app, page }) => {
  const organiser = await createTestRider(app);
  const { booking, esi, yaw } = await createTestGroup(app, organiser, { leadTimeMs: 34 * MINUTE_MS });
  await Promise.all([acceptTestInvite(esi), acceptTestInvite(yaw)]);
  await startTestTrip(app, await createTestDriver(app), await createTestBooking(app, esi));
  await advanceClock(app, 24 * MINUTE_MS);
  await openRiderApp(page, organiser, `/bookings/${booking.id}`);
  await expect(page.getByText('Waiting for Esi')).toBeVisible();
  await captureScreen(page, 'group-late-member');
});

test('group-requote', async ({ app, page }) => {
  const organiser = await createTestRider(app);
  await creditTestWallet(app, organiser, 2000);
  const { booking, esi, yaw } = await createTestGroup(app, organiser, { ...EVENING_TRIP, paymentMethod: 'wallet' });
  await Promise.all([acceptTestInvite(esi), declineTestInvite(yaw)]);
  await openRiderApp(page, organiser, `/bookings/${booking.id}`);
  await expect(page.getByText('Your share is now GH₵6')).toBeVisible();
  await captureScreen(page, 'group-requote');
});

test('receipt-group', async ({ app, page }) => {
  const { booking, esi, yaw } = await createTestGroup(app, await createTestRider(app), { isShared: false });
  const driver = await createTestDriver(app);
  await creditTestWallet(app, esi, 2000);
  await Promise.all([acceptTestInvite(esi, 'wallet'), acceptTestInvite(yaw)]);
  await startTestTrip(app, driver, booking);
  await advanceClock(app, 5 * MINUTE_MS);
  await dropOffTestRider(driver, booking);
  await openRiderApp(page, esi, `/bookings/${booking.id}`);
  await expect(page.getByText('Your friends’ shares')).toBeVisible();
  await captureScreen(page, 'receipt-group');
});
