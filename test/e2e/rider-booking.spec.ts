import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import { runDueJobs } from '@campus-ride/test-support/advance-clock';
import { dropOffTestRider, fetchUpcomingBookings } from '@campus-ride/test-support/bookings';
import { test } from '@campus-ride/test-support/browser/browser-test';
import { openRiderApp, setBrowserPosition } from '@campus-ride/test-support/browser/open-app';
import { SIGN_IN_IDENTITY, verifyEmailAndPhone } from '@campus-ride/test-support/browser/sign-in-steps';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import {
  acceptTestOffer,
  arriveAtTestPickup,
  createTestDriver,
  fetchTestOffer,
  pickUpTestRider,
  type TestDriver,
} from '@campus-ride/test-support/drivers';
import { SAMPLE_POSITIONS } from '@campus-ride/test-support/sample-positions';
import { buildOptionsPath } from '@campus-ride/test-support/trip-options';
import { createTestRider } from '@campus-ride/test-support/users';
import { expect, type Page } from '@playwright/test';

async function bookTripFromHome(page: Page) {
  await page.getByRole('button', { name: 'Where to?' }).click();
  await page.getByRole('textbox', { name: 'Destination' }).fill('main lib');
  await page.getByRole('button', { name: /^Main Library.*2\.1 km/ }).click();
  await page.getByRole('button', { name: 'Book · GH₵8' }).click();
}

async function acceptBooking(app: TestApp, page: Page, driver: TestDriver) {
  await page.getByRole('button', { name: 'Cancel request' }).waitFor();
  const { bookingId } = await fetchTestOffer(driver);
  await acceptTestOffer(app, driver);
  return bookingId;
}

async function driveTrip(driver: TestDriver, booking: { id: string; pickupCode: string }) {
  await arriveAtTestPickup(driver, booking);
  await pickUpTestRider(driver, booking);
  await dropOffTestRider(driver, booking);
}

test('a rider goes from sign-in to the receipt', async ({ app, page }) => {
  const driver = await createTestDriver(app);
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await setBrowserPosition(page, SAMPLE_POSITIONS.nearUnityHall);

  await createTestRider(app, SIGN_IN_IDENTITY);
  await verifyEmailAndPhone(app, page);
  await bookTripFromHome(page);
  const id = await acceptBooking(app, page, driver);
  await driveTrip(driver, { id, pickupCode: await page.getByText(/^\d{4}$/).innerText() });

  await expect(page.getByText('Pay Kwame in cash')).toBeVisible();
  await expect(page.getByLabel('Total, GH₵8')).toBeVisible();
});

test('a guest rides with the pickup code from their text', async ({ app, page }) => {
  const driver = await createTestDriver(app);
  await openRiderApp(page, await createTestRider(app), await buildOptionsPath(app));

  await page.getByRole('button', { name: 'For me' }).click();
  await page.getByRole('radio', { name: 'For someone else' }).click();
  await page.getByLabel('Their name').fill('Esi Boateng');
  await page.getByLabel('Their mobile number').fill('024 555 0199');
  await page.getByRole('button', { name: 'Confirm passenger' }).click();
  await page.getByRole('button', { name: 'Book · GH₵8' }).click();
  const id = await acceptBooking(app, page, driver);
  await runDueJobs(app);
  const guestMessage = app.smsSender.messages.find((message) => message.to === '+233245550199');
  await driveTrip(driver, { id, pickupCode: String(guestMessage?.text.match(/code\D*(\d{4})/)?.[1]) });

  await expect(page.getByRole('heading', { name: 'Esi has arrived' })).toBeVisible();
});

test('the browser’s back button goes from a new booking to Home', async ({ app, page }) => {
  await setBrowserPosition(page, SAMPLE_POSITIONS.nearUnityHall);
  await openRiderApp(page, await createTestRider(app));
  await bookTripFromHome(page);
  await page.waitForURL('**/bookings/*');

  await page.goBack();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test.describe('in Los Angeles time', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a browser that is 40 minutes slow books Monday 00:30 in Accra', async ({ app, page }) => {
    const serverTimeMs = Date.parse('2027-01-17T22:50Z');
    await app.jobClock.setTime(serverTimeMs);
    await page.clock.setSystemTime(serverTimeMs - 40 * MINUTE_MS);
    const rider = await createTestRider(app);
    await openRiderApp(page, rider, `${await buildOptionsPath(app)}&when=later`);

    await page.getByRole('radio', { name: 'Tomorrow' }).click();
    await page.getByLabel('Exact time', { exact: true }).fill('00:30');
    await page.getByRole('button', { name: 'Set time' }).click();
    await page.getByRole('button', { name: 'Book · GH₵8' }).click();
    await page.getByRole('heading', { name: 'Tomorrow, 12:30 am' }).waitFor();

    expect(await fetchUpcomingBookings(rider)).toMatchObject([{ scheduledFor: '2027-01-18T00:30:00.000Z' }]);
  });
});
