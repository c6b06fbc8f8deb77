import { quoteTripEndpoint } from '@campus-ride/domain/bookings/endpoints';
import { getCampus } from '@campus-ride/server/features/campuses/get-campus';
import { runDueJobs } from '@campus-ride/test-support/advance-clock';
import { buildTestTrip } from '@campus-ride/test-support/bookings';
import { test } from '@campus-ride/test-support/browser/browser-test';
import { clickMapPoints, confirmWithReason } from '@campus-ride/test-support/browser/console-steps';
import { openConsole } from '@campus-ride/test-support/browser/console-test';
import { createOwedDriver } from '@campus-ride/test-support/payouts';
import { UNITY_HALL_STRETCH } from '@campus-ride/test-support/road-closures';
import { createTestStaff } from '@campus-ride/test-support/staff';
import { createTestRider } from '@campus-ride/test-support/users';
import { expect } from '@playwright/test';

test('an admin pays the drivers', async ({ app, page }) => {
  const drivers = [await createOwedDriver(app, 'Abena Boateng'), await createOwedDriver(app, 'Kwame Mensah')];
  await openConsole(page, await createTestStaff(app), '/money');

  await page.getByRole('button', { name: 'Select all owed' }).click();
  await page.getByRole('button', { name: 'Pay GH₵28' }).click();
  await confirmWithReason(page, 'Send GH₵28');
  await runDueJobs(app);

  await expect(page.getByText('Paid GH₵14')).toHaveCount(2);
  expect(app.paymentGateway.transfers.map(({ phone }) => phone).sort()).toEqual(drivers.map(({ phone }) => phone));
});

test('a road that is closed on the map changes a quote', async ({ app, page }) => {
  const rider = await createTestRider(app);
  const body = await buildTestTrip(app, { dropOff: 'Lakeside Hostel' });
  const quoteBefore = await rider.api.request(quoteTripEndpoint, { body });
  const { stops } = await getCampus(app.context.database, app.campusId);
  await openConsole(page, await createTestStaff(app), '/campus?tab=road-closures');

  await clickMapPoints(page, stops, UNITY_HALL_STRETCH);
  await page.getByLabel('Message to riders').fill('A tree has fallen on the road.');
  await page.getByRole('button', { name: 'Close road' }).click();
  await confirmWithReason(page, 'Close road');

  const quoteAfter = await rider.api.request(quoteTripEndpoint, { body });
  expect([quoteBefore.tariff.band, quoteAfter.tariff.band]).toEqual(['short', 'long']);
});
