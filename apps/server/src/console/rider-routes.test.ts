import { randomUUID } from 'node:crypto';
import {
  creditRiderEndpoint,
  getRiderDetailsEndpoint,
  listRiderBookingsEndpoint,
  listRidersEndpoint,
  reinstateRiderEndpoint,
  releaseRiderPhoneEndpoint,
  resetRiderEmailEndpoint,
  resetRiderPhoneEndpoint,
  suspendRiderEndpoint,
} from '@campus-ride/domain/console/riders';
import { purchasePassEndpoint } from '@campus-ride/domain/passes/endpoints';
import { updateProfileEndpoint } from '@campus-ride/domain/profile/endpoints';
import { HOUR_MS } from '@campus-ride/domain/time/durations';
import { createTestBooking } from '@campus-ride/test-support/bookings';
import { importTestCampus } from '@campus-ride/test-support/campus-variants';
import { createTestDriver } from '@campus-ride/test-support/drivers';
import { completeTestPayment, returnTestCharge } from '@campus-ride/test-support/payments';
import { setTestPayoutNumber } from '@campus-ride/test-support/payouts';
import { test } from '@campus-ride/test-support/server-test';
import { signInThroughApi } from '@campus-ride/test-support/sign-in';
import { createTestStaff, sendStaffAction } from '@campus-ride/test-support/staff';
import { createTestRider } from '@campus-ride/test-support/users';
import { buildTestPassPurchase, creditTestWallet, deleteTestAccount } from '@campus-ride/test-support/wallet';
import { describe, expect } from 'vitest';

const NEW_PHONE = '+233207654321';

async function fetchDetails(app, { id }) {
  const { api } = await createTestStaff(app);
  return api.request(getRiderDetailsEndpoint, { params: { id } });
}

test("a rider's record shows a pass bought from the wallet", async ({ app }) => {
  const rider = await createTestRider(app);
  const body = await buildTestPassPurchase(app, 'bundle-10');
  await creditTestWallet(app, rider, body.expectedPricePesewas + 500);

  await rider.api.request(purchasePassEndpoint, { body });

  expect(await fetchDetails(app, rider)).toMatchObject({
    balancePesewas: 500,
    walletActivity: [{ label: 'Pass purchase' }, { label: 'Top-up' }],
    passPurchases: [{ unusedPesewas: body.expectedPricePesewas }],
  });
});

test("a rider's record shows that the gateway refunded a payment", async ({ app }) => {
  const rider = await createTestRider(app);
  const payment = await completeTestPayment(app, rider, 2000);

  await returnTestCharge(app, payment, { refundedPesewas: 2000 });

  expect(await fetchDetails(app, rider)).toMatchObject({ payments: [{ returnedPesewas: 2000 }] });
});

test("a rider's wallet activity omits a pass bought by mobile money", async ({ app }) => {
  const rider = await createTestRider(app);
  await completeTestPayment(app, rider, 2000);

  await completeTestPayment(app, rider, 'bundle-10');

  expect(await fetchDetails(app, rider)).toMatchObject({
    walletActivity: [{ amountPesewas: 2000 }],
    passPurchases: [{ amountPesewas: 6500 }],
  });
});

test("a rider's bookings are listed latest first", async ({ app }) => {
  const rider = await createTestRider(app);
  const firstBooking = await createTestBooking(app, rider);
  const laterBooking = await createTestBooking(app, rider, { leadTimeMs: HOUR_MS });
  const { api } = await createTestStaff(app);

  const { items } = await api.request(listRiderBookingsEndpoint, { params: { id: rider.id }, querystring: {} });

  expect(items).toMatchObject([{ id: laterBooking.id }, { id: firstBooking.id }]);
});

test('the list can be limited to suspended riders', async ({ app }) => {
  await createTestRider(app);
  await sendStaffAction(app, suspendRiderEndpoint, await createTestRider(app, { name: 'Kofi Boateng' }));
  const { api } = await createTestStaff(app);

  const { items } = await api.request(listRidersEndpoint, {
    params: { campusId: app.campusId },
    querystring: { state: 'suspended' },
  });

  expect(items).toMatchObject([{ name: 'Kofi Boateng' }]);
});

test('a repeated email reset succeeds', async ({ app }) => {
  const rider = await createTestRider(app);

  await sendStaffAction(app, resetRiderEmailEndpoint, rider, { email: 'new@example.com' });
  await sendStaffAction(app, resetRiderEmailEndpoint, rider, { email: 'new@example.com' });

  expect((await fetchDetails(app, rider)).account.email).toBe('new@example.com');
});

test('a deleted account cannot be given a phone', async ({ app }) => {
  const driver = await createTestDriver(app, { isOnDuty: false });
  await deleteTestAccount(driver);

  const result = sendStaffAction(app, resetRiderPhoneEndpoint, driver, { phone: NEW_PHONE });

  await expect(result).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

describe('after a user chooses another campus, its admin', () => {
  async function moveToNewCampus(app, user) {
    const campusId = await importTestCampus(app, { slug: 'north' });
    await user.api.request(updateProfileEndpoint, { body: { campusId } });
    return createTestStaff(app, { campusIds: [campusId] });
  }

  test("cannot reset the phone of the first campus's driver", async ({ app }) => {
    const driver = await createTestDriver(app, { isOnDuty: false });
    const { api } = await moveToNewCampus(app, driver);

    const result = api.request(resetRiderPhoneEndpoint, {
      params: { id: driver.id },
      body: { id: randomUUID(), phone: NEW_PHONE, reason: 'Lost SIM' },
    });

    await expect(result).rejects.toMatchObject({ code: 'STAFF_CHANGE_REFUSED' });
  });

  test("sees only their own campus's corrections", async ({ app }) => {
    const rider = await createTestRider(app);
    const params = { id: rider.id };
    await sendStaffAction(app, creditRiderEndpoint, rider, { id: randomUUID(), amountPesewas: 500 });
    const { api } = await moveToNewCampus(app, rider);
    await api.request(creditRiderEndpoint, {
      params,
      body: { id: randomUUID(), amountPesewas: 200, reason: 'Late car' },
    });

    const { corrections } = await api.request(getRiderDetailsEndpoint, { params });

    expect(corrections).toMatchObject([{ reason: 'Late car' }]);
  });
});

describe('releasing a recycled number', () => {
  async function createReleasedRider(app) {
    const rider = await createTestRider(app);
    await creditTestWallet(app, rider, 2000);
    await sendStaffAction(app, releaseRiderPhoneEndpoint, rider);
    return rider;
  }

  test('lets its new holder sign up', async ({ app }) => {
    const { phone } = await createReleasedRider(app);

    const { profile } = await signInThroughApi(app, { email: 'new-holder@example.edu.gh', phone });

    expect(profile).toMatchObject({ phone, name: null });
  });

  test("refuses the old account's sign-in with it", async ({ app }) => {
    const rider = await createReleasedRider(app);

    await expect(signInThroughApi(app, rider)).rejects.toMatchObject({ code: 'ACCOUNT_SUSPENDED' });
  });

  test("keeps the old account's wallet", async ({ app }) => {
    const rider = await createReleasedRider(app);

    expect((await fetchDetails(app, rider)).balancePesewas).toBe(2000);
  });

  test('prevents reinstatement without a new number', async ({ app }) => {
    const rider = await createReleasedRider(app);

    await expect(sendStaffAction(app, reinstateRiderEndpoint, rider)).rejects.toMatchObject({ code: 'PHONE_RELEASED' });
  });

  test('lets the old account return with a new number', async ({ app }) => {
    const rider = await createReleasedRider(app);

    await sendStaffAction(app, resetRiderPhoneEndpoint, rider, { phone: NEW_PHONE });
    await sendStaffAction(app, reinstateRiderEndpoint, rider);

    expect((await signInThroughApi(app, { ...rider, phone: NEW_PHONE })).profile.id).toBe(rider.id);
  });

  test("deletes it as a driver's payout number", async ({ app }) => {
    const driver = await createTestDriver(app);
    await setTestPayoutNumber(app, driver, driver.phone);

    await sendStaffAction(app, releaseRiderPhoneEndpoint, driver);

    expect(await app.context.database.selectFrom('payoutNumbers').selectAll().execute()).toEqual([]);
  });
});
