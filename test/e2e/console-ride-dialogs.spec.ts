import { rematchBookingEndpoint } from '@campus-ride/domain/console/bookings';
import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { completeTestRide, createTestBooking, fetchBooking, getTestStop } from '@campus-ride/test-support/bookings';
import { test } from '@campus-ride/test-support/browser/browser-test';
import { clickButton, confirmWithReason } from '@campus-ride/test-support/browser/console-steps';
import { openAsAdmin } from '@campus-ride/test-support/browser/console-test';
import { createUnpaidRide } from '@campus-ride/test-support/debts';
import { acceptTestOffer, createTestDriver, fetchTestOffer } from '@campus-ride/test-support/drivers';
import { getLatestIncident } from '@campus-ride/test-support/incidents';
import { requestTestRide } from '@campus-ride/test-support/pooling';
import { createRideOnTrip, reportTestSos } from '@campus-ride/test-support/safety';
import { listTestAuditEntries, sendStaffAction } from '@campus-ride/test-support/staff';
import { createTestRider } from '@campus-ride/test-support/users';
import { creditTestWallet, fetchBalance } from '@campus-ride/test-support/wallet';
import { expect, type Page } from '@playwright/test';

test.describe('a ride', () => {
  test('is offered to a chosen driver', async ({ app, page }) => {
    await createTestDriver(app);
    const driver = await createTestDriver(app, { name: 'Yaw Ofori', position: await getTestStop(app, 'Main Library') });
    const { booking } = await requestTestRide(app);
    await openAsAdmin(app, page, `/rides/${booking.id}`);

    await clickButton(page, 'Offer to…');
    await page.getByRole('radio', { name: 'Yaw Ofori' }).check();
    await confirmWithReason(page, 'Send offer');

    expect(await fetchTestOffer(driver)).toBeTruthy();
  });

  test('is rematched', async ({ app, page }) => {
    const driver = await createTestDriver(app);
    const { rider, booking } = await requestTestRide(app);
    await acceptTestOffer(app, driver);
    await openAsAdmin(app, page, `/rides/${booking.id}`);

    await clickButton(page, 'Rematch');
    await confirmWithReason(page, 'Rematch');

    expect(await fetchBooking(rider, booking)).toMatchObject({ status: 'requested' });
  });

  for (const [status, buttonName] of Object.entries({ completed: 'Complete', cancelled: 'Cancel ride' })) {
    test(`is ${status} during its trip`, async ({ app, page }) => {
      const { rider, booking } = await createRideOnTrip(app);
      await openAsAdmin(app, page, `/rides/${booking.id}`);

      await clickButton(page, buttonName);
      await confirmWithReason(page, buttonName);

      expect(await fetchBooking(rider, booking)).toMatchObject({ status });
    });
  }

  test('has its unpaid cash recorded as paid', async ({ app, page }) => {
    const { booking } = await createUnpaidRide(app, await createTestRider(app));
    await openAsAdmin(app, page, `/rides/${booking.id}`);

    await clickButton(page, 'Cash was paid');
    await confirmWithReason(page, 'Record as paid');

    await expect(page.getByText('Paid', { exact: true })).toBeVisible();
  });

  test('has its wallet debit reversed', async ({ app, page }) => {
    const rider = await createTestRider(app);
    await creditTestWallet(app, rider, 700);
    const booking = await completeTestRide(app, await createTestBooking(app, rider, { paymentMethod: 'wallet' }));
    await openAsAdmin(app, page, `/rides/${booking.id}`);

    await clickButton(page, 'Also paid in cash');
    await confirmWithReason(page, 'Return GH₵7');

    expect(await fetchBalance(rider)).toBe(700);
  });

  test('is marked as not live when only its own poll fails', async ({ app, page }) => {
    const { booking } = await createRideOnTrip(app);
    await openAsAdmin(app, page, `/rides/${booking.id}`);
    await page.getByText('On trip').waitFor();

    await page.route('**/api/console/bookings/*', (route) => route.abort());

    await expect(page.getByText('Not live.')).toBeVisible();
  });

  test('is marked as not live after a minute without a response', async ({ app, page }) => {
    const { booking } = await createRideOnTrip(app);
    await page.clock.install();
    await openAsAdmin(app, page, `/rides/${booking.id}`);
    await page.getByText('On trip').waitFor();

    await page.evaluate(() => void (window.fetch = () => Promise.withResolvers().promise));
    await page.clock.fastForward('01:00');

    await expect(page.getByText('Not live.')).toBeVisible();
  });
});

test.describe('an incident', () => {
  async function openSosIncident(app, page: Page) {
    await reportTestSos(app, await createTestRider(app));
    await openAsAdmin(app, page, `/incidents/${(await getLatestIncident(app)).id}`);
  }

  test('gets a note', async ({ app, page }) => {
    await openSosIncident(app, page);

    await page.getByLabel('Your note').fill('Called security');
    await clickButton(page, 'Add note');

    await expect(page.getByRole('list', { name: 'Timeline' })).toContainText('Called security');
  });

  test('gets a reply', async ({ app, page }) => {
    await openSosIncident(app, page);

    await page.getByText('Reply to Ama').click();
    await page.getByLabel('Your reply').fill('Security is coming');
    await clickButton(page, 'Send reply');

    await expect.poll(async () => (await listTestAuditEntries(app)).at(-1).action).toBe('incident.reply');
  });

  test('is resolved', async ({ app, page }) => {
    await openSosIncident(app, page);

    await clickButton(page, 'Resolve');
    await page.getByLabel('What was done').fill('Security reached you');
    await page.getByRole('dialog').getByRole('button', { name: 'Resolve' }).click();

    await expect.poll(async () => (await getLatestIncident(app)).status).toBe('resolved');
  });

  test('keeps the driver of an open suspension dialog after a rematch', async ({ app, page }) => {
    const driver = await createTestDriver(app);
    const { rider, booking } = await requestTestRide(app);
    await acceptTestOffer(app, driver);
    await reportTestSos(app, rider, { bookingId: booking.id });
    const incident = await getLatestIncident(app);
    await openAsAdmin(app, page, `/incidents/${incident.id}`);
    await clickButton(page, 'Suspend driver');

    const nextDriver = await createTestDriver(app, { name: 'Yaw Ofori' });
    await sendStaffAction(app, rematchBookingEndpoint, booking, { driverId: driver.id });
    await acceptTestOffer(app, nextDriver);
    await advanceClock(app, MINUTE_MS);
    await page.locator(`a[href$="/drivers/${nextDriver.id}"]`).waitFor();
    await confirmWithReason(page, 'Suspend');

    expect((await listTestAuditEntries(app)).at(-1)).toMatchObject({ action: 'driver.suspend', subjectId: driver.id });
  });
});
