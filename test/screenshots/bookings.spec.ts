import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { cancelTestBooking, completeTestRide, createTestBooking } from '@campus-ride/test-support/bookings';
import { test } from '@campus-ride/test-support/browser/browser-test';
import { captureScreen } from '@campus-ride/test-support/browser/capture-screen';
import { openRiderApp, WIDE_VIEWPORT } from '@campus-ride/test-support/browser/open-app';
import { createRequestedRide } from '@campus-ride/test-support/ride-fixtures';
import { createTestRider } from '@campus-ride/test-support/users';
import { expect } from '@playwright/test';

const UPCOMING_URL_PATTERN = /\/api\/bookings\/upcoming/;

test('bookings-loading', async ({ app, page }) => {
  await page.route(UPCOMING_URL_PATTERN, () => undefined);
  await openRiderApp(page, await createTestRider(app), '/rides');
  await expect(page.getByLabel('Loading rides')).toBeVisible();
  await captureScreen(page, 'bookings-loading');
});

test('bookings-empty', async ({ app, page }) => {
  await openRiderApp(page, await createTestRider(app), '/rides');
  await expect(page.getByText('Nothing booked yet')).toBeVisible();
  await captureScreen(page, 'bookings-empty');
});

test('bookings-upcoming', async ({ app, page }) => {
  const { rider } = await createRequestedRide(app, { scheduledFor: '2027-01-11T17:15:00.000Z' });
  await createTestBooking(app, rider, {
    pickup: 'Main Gate',
    dropOff: 'Great Hall',
    isShared: false,
    scheduledFor: '2027-01-12T07:30:00.000Z',
    guest: { name: 'Esi Boateng', phone: '+233245550199' },
  });
  await openRiderApp(page, rider, '/rides');
  await expect(page.getByText('Tomorrow, 7:30 am')).toBeVisible();
  await captureScreen(page, 'bookings-upcoming');
});

test('bookings-past', async ({ app, page }) => {
  const rider = await createTestRider(app);
  for (const dropOff of [
    'Botanic Garden',
    'Engineering',
    'Livestock Farm',
    'Sports Field',
    'Central Market',
    'Main Library',
  ]) {
    const booking = await createTestBooking(app, rider, { dropOff });
    await (dropOff === 'Sports Field' ? cancelTestBooking(rider, booking) : completeTestRide(app, booking));
    await advanceClock(app, 1532 * MINUTE_MS);
  }
  await openRiderApp(page, rider, '/rides?tab=past');
  await expect(page.getByRole('button', { name: /^Botanic Garden/ })).toBeVisible();
  await captureScreen(page, 'bookings-past');
});

test('wide-rides', async ({ app, page }) => {
  const rider = await createTestRider(app);
  for (const dropOff of ['Botanic Garden', 'Engineering', 'Central Market']) {
    await completeTestRide(app, await createTestBooking(app, rider, { dropOff }));
    await advanceClock(app, 1532 * MINUTE_MS);
  }
  await createTestBooking(app, rider, { scheduledFor: '2027-01-15T07:30:00.000Z' });
  await page.setViewportSize(WIDE_VIEWPORT);
  await openRiderApp(page, rider, '/rides');
  await expect(page.getByText('Tomorrow, 7:30 am')).toBeInViewport();
  await expect(page.getByRole('button', { name: /^Botanic Garden/ })).toBeInViewport();
  await captureScreen(page, 'wide-rides');
});

test('wide-routines-empty', async ({ app, page }) => {
  await page.setViewportSize(WIDE_VIEWPORT);
  await openRiderApp(page, await createTestRider(app), '/rides?tab=routines');
  await expect(page.getByText('No routines yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'New routine' })).toBeVisible();
  await captureScreen(page, 'wide-routines-empty');
});

test('bookings-error', async ({ app, page }) => {
  await page.route(UPCOMING_URL_PATTERN, (route) => route.abort());
  await openRiderApp(page, await createTestRider(app), '/rides');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'bookings-error');
});

test('booking-scheduled', async ({ app, page }) => {
  const { rider, path } = await createRequestedRide(app, { scheduledFor: '2027-01-12T07:30:00.000Z' });
  await openRiderApp(page, rider, path);
  await expect(page.getByRole('heading', { name: 'Tomorrow, 7:30 am' })).toBeVisible();
  await captureScreen(page, 'booking-scheduled');
});
