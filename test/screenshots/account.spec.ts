import { markNotificationsReadEndpoint } from '@campus-ride/domain/notifications/endpoints';
import { HOUR_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { completeTestRide, createTestBooking } from '@campus-ride/test-support/bookings';
import { test } from '@campus-ride/test-support/browser/browser-test';
import { captureScreen } from '@campus-ride/test-support/browser/capture-screen';
import { openRiderApp, SMALL_VIEWPORT, WIDE_VIEWPORT } from '@campus-ride/test-support/browser/open-app';
import { fetchNotifications } from '@campus-ride/test-support/notifications';
import { saveTestRoutine } from '@campus-ride/test-support/routines';
import { createTestRider } from '@campus-ride/test-support/users';
import { creditTestWallet } from '@campus-ride/test-support/wallet';
import { expect } from '@playwright/test';

const RIDER_OPTIONS = {
  email: 'ama@example.edu.gh',
  phone: '+233241234567',
  trustedContact: { name: 'Mum', phone: '+233201234567' },
};

test('profile', async ({ app, page }) => {
  await openRiderApp(page, await createTestRider(app, RIDER_OPTIONS), '/account');
  await expect(page.getByText('Ama Owusu')).toBeVisible();
  await captureScreen(page, 'profile');
});

test('wide-account', async ({ app, page }) => {
  await page.setViewportSize(WIDE_VIEWPORT);
  await openRiderApp(page, await createTestRider(app, RIDER_OPTIONS), '/account');
  await expect(page.getByRole('button', { name: 'Delete account' })).toBeInViewport();
  await captureScreen(page, 'wide-account');
});

test('small-profile', async ({ app, page }) => {
  const name = 'Nana Akosua Ɔbenewaa Boateng-Frimpong';
  await page.setViewportSize(SMALL_VIEWPORT);
  await openRiderApp(
    page,
    await createTestRider(app, { name, email: 'nana.akosua.boateng@students.example.edu.gh' }),
    '/account',
  );
  await expect(page.getByText(name)).toBeVisible();
  await captureScreen(page, 'small-profile');
});

test('notifications', async ({ app, page }) => {
  const rider = await createTestRider(app);
  await completeTestRide(app, await createTestBooking(app, rider, { isShared: false, paymentMethod: 'wallet' }));
  for (const { id } of await fetchNotifications(rider, 'cashFallback')) {
    await rider.api.request(markNotificationsReadEndpoint, { body: { newestId: id } });
  }
  await advanceClock(app, HOUR_MS);
  await createTestBooking(app, rider);
  await advanceClock(app, HOUR_MS);
  await saveTestRoutine(app, rider, { dropOff: 'Engineering' });
  await openRiderApp(page, rider, '/account');
  await page.getByRole('button', { name: 'Notifications, new' }).click();
  await expect(page.getByText(/Today, 9:41 am/).first()).toBeVisible();
  await captureScreen(page, 'notifications');
});

test('notifications-empty', async ({ app, page }) => {
  await openRiderApp(page, await createTestRider(app), '/account/notifications');
  await expect(page.getByText('Nothing new')).toBeVisible();
  await captureScreen(page, 'notifications-empty');
});

test('delete-account', async ({ app, page }) => {
  const rider = await createTestRider(app, RIDER_OPTIONS);
  await creditTestWallet(app, rider, 1300);
  await openRiderApp(page, rider, '/account');
  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByText('You have GH₵13 in your wallet')).toBeVisible();
  await captureScreen(page, 'delete-account');
});

test('not-found', async ({ app, page }) => {
  await openRiderApp(page, await createTestRider(app), '/no-such-page');
  await expect(page.getByText('We can’t find that page')).toBeVisible();
  await captureScreen(page, 'not-found');
});
