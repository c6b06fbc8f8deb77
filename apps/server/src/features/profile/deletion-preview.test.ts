import { getDeletionPreviewEndpoint } from '@campus-ride/domain/profile/endpoints';
import { completeTestRide, createTestBooking } from '@campus-ride/test-support/bookings';
import { createUnpaidRide } from '@campus-ride/test-support/debts';
import { createTestDriver } from '@campus-ride/test-support/drivers';
import { setTestCommission } from '@campus-ride/test-support/payouts';
import { test } from '@campus-ride/test-support/server-test';
import { createTestRider, type TestUser } from '@campus-ride/test-support/users';
import { creditTestWallet, grantTestPass } from '@campus-ride/test-support/wallet';
import { expect } from 'vitest';

function fetchPreview(user: TestUser) {
  return user.api.request(getDeletionPreviewEndpoint, {});
}

test('lists the unused passes', async ({ app }) => {
  const rider = await createTestRider(app);
  await grantTestPass(app, rider, { rideCount: 3 });
  await grantTestPass(app, rider, { dayCount: 7 });

  const { passes } = await fetchPreview(rider);

  expect(passes.map(({ kind }) => kind).toSorted()).toEqual(['bundle', 'pass']);
});

test('deducts a debt from the refund', async ({ app }) => {
  const rider = await createTestRider(app);
  await creditTestWallet(app, rider, 2000);
  await createUnpaidRide(app, rider);

  expect(await fetchPreview(rider)).toMatchObject({ walletBalancePesewas: 2000, refundPesewas: 1200 });
});

test('includes the commission that a driver owes on cash', async ({ app }) => {
  await setTestCommission(app, 10);
  const driver = await createTestDriver(app);
  await completeTestRide(app, await createTestBooking(app, await createTestRider(app)), driver);

  expect(await fetchPreview(driver)).toMatchObject({ driverBalancePesewas: -80 });
});
