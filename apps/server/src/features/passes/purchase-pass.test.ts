import { listPassProductsEndpoint, purchasePassEndpoint } from '@campus-ride/domain/passes/endpoints';
import { cancelPaymentEndpoint } from '@campus-ride/domain/payments/endpoints';
import { DAY_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { completeTestRide, createTestBooking } from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import {
  completeTestPayment,
  createTestPassPayment,
  FAKE_PAYER_PHONES,
  submitPaymentDetails,
} from '@campus-ride/test-support/payments';
import { test as serverTest } from '@campus-ride/test-support/server-test';
import { createTestRider, type TestUser } from '@campus-ride/test-support/users';
import {
  buildTestPassPurchase,
  creditTestWallet,
  fetchBalance,
  fetchPasses,
  grantTestPass,
} from '@campus-ride/test-support/wallet';
import { describe, expect } from 'vitest';

/** `rider` has a balance of 20,000 pesewas. */
const test = serverTest.extend<{ rider: TestUser }>({
  rider: async ({ app }, provideFixture) => {
    const rider = await createTestRider(app);
    await creditTestWallet(app, rider, 20_000);
    await provideFixture(rider);
  },
});

async function purchaseProduct(app: TestApp, rider: TestUser, slug: string) {
  return rider.api.request(purchasePassEndpoint, { body: await buildTestPassPurchase(app, slug) });
}

test('lists only the products on sale', async ({ app, rider }) => {
  await app.context.database
    .updateTable('passProducts')
    .set({ isActive: false })
    .where('slug', '=', 'pass-30')
    .execute();

  const { products } = await rider.api.request(listPassProductsEndpoint, {});

  expect(products).toMatchObject([{ rideCount: 10 }, { rideCount: 30 }, { dayCount: 7 }]);
});

test('exchanges wallet balance for a bundle', async ({ app, rider }) => {
  await purchaseProduct(app, rider, 'bundle-10');

  expect(await fetchBalance(rider)).toBe(13_500);
  expect(await fetchPasses(rider)).toMatchObject([{ kind: 'bundle', ridesLeft: 10 }]);
});

test('debits once for concurrent replays', async ({ app, rider }) => {
  const body = await buildTestPassPurchase(app, 'bundle-10');

  await Promise.all([
    rider.api.request(purchasePassEndpoint, { body }),
    rider.api.request(purchasePassEndpoint, { body }),
  ]);

  expect(await fetchBalance(rider)).toBe(13_500);
});

test('refuses a price above the balance', async ({ app, rider }) => {
  await expect(purchaseProduct(app, rider, 'pass-30')).rejects.toMatchObject({ code: 'INSUFFICIENT_BALANCE' });
});

test('refuses a price that changed after it was shown', async ({ app, rider }) => {
  const body = { ...(await buildTestPassPurchase(app, 'bundle-10')), expectedPricePesewas: 6000 };

  await expect(rider.api.request(purchasePassEndpoint, { body })).rejects.toMatchObject({
    code: 'PASS_PRICE_CHANGED',
    details: { pricePesewas: 6500 },
  });
});

test('extends an active pass from its expiry', async ({ app, rider }) => {
  await purchaseProduct(app, rider, 'pass-7');
  await advanceClock(app, 2 * DAY_MS);

  await purchaseProduct(app, rider, 'pass-7');

  expect(await fetchPasses(rider)).toMatchObject([{ dayCount: 14, expiresAt: '2027-01-25T09:41:00.000Z' }]);
});

test('starts a new pass after the previous one expired', async ({ app, rider }) => {
  await purchaseProduct(app, rider, 'pass-7');
  await advanceClock(app, 10 * DAY_MS);

  await purchaseProduct(app, rider, 'pass-7');

  expect(await fetchPasses(rider)).toMatchObject([{ dayCount: 7, expiresAt: '2027-01-28T09:41:00.000Z' }]);
});

describe('a ride that was reserved on a bundle', () => {
  test('uses an unlimited pass that was bought since', async ({ app }) => {
    const rider = await createTestRider(app);
    await grantTestPass(app, rider, { rideCount: 3 });
    const booking = await createTestBooking(app, rider, { paymentMethod: 'pass' });
    await grantTestPass(app, rider, { dayCount: 7 });

    await completeTestRide(app, booking);

    expect((await fetchPasses(rider))[0]).toMatchObject({ ridesLeft: 3, reservedRideCount: 0 });
  });

  test('stays on the bundle if the new pass ends before its pickup', async ({ app }) => {
    const rider = await createTestRider(app);
    await grantTestPass(app, rider, { rideCount: 3 });
    await createTestBooking(app, rider, { paymentMethod: 'pass', leadTimeMs: 8 * DAY_MS });

    await grantTestPass(app, rider, { dayCount: 7 });

    expect((await fetchPasses(rider))[0]).toMatchObject({ reservedRideCount: 1 });
  });
});

describe('while a mobile money payment for a bundle is pending', () => {
  async function startPendingPayment(app: TestApp, rider: TestUser) {
    const payment = await createTestPassPayment(app, rider, 'bundle-10');
    await submitPaymentDetails(payment.pageUrl, { phone: FAKE_PAYER_PHONES.unanswered });
    return payment;
  }

  test.for([
    { method: 'wallet', startPurchase: purchaseProduct },
    { method: 'mobile money', startPurchase: createTestPassPayment },
  ])('a second purchase by $method is refused', async ({ startPurchase }, { app, rider }) => {
    await startPendingPayment(app, rider);

    await expect(startPurchase(app, rider, 'bundle-10')).rejects.toMatchObject({ code: 'PASS_PURCHASE_PENDING' });
  });

  test('another product can be bought', async ({ app, rider }) => {
    await startPendingPayment(app, rider);

    await purchaseProduct(app, rider, 'pass-7');

    expect(await fetchPasses(rider)).toMatchObject([{ dayCount: 7 }]);
  });

  test('cancelling it allows a new purchase', async ({ app, rider }) => {
    const { id } = await startPendingPayment(app, rider);
    await rider.api.request(cancelPaymentEndpoint, { params: { id } });

    await purchaseProduct(app, rider, 'bundle-10');

    expect(await fetchPasses(rider)).toMatchObject([{ ridesLeft: 10 }]);
  });
});

describe('after a new purchase of its product', () => {
  test('the page of an unused payment starts no charge', async ({ app, rider }) => {
    const { pageUrl } = await createTestPassPayment(app, rider, 'bundle-10');
    await createTestPassPayment(app, rider, 'bundle-10');

    await submitPaymentDetails(pageUrl);

    expect(app.paymentGateway.charges).toEqual([]);
  });

  test('a declined payment cannot be retried', async ({ app, rider }) => {
    const { pageUrl } = await completeTestPayment(app, rider, 'bundle-10', FAKE_PAYER_PHONES.declined);
    await purchaseProduct(app, rider, 'bundle-10');

    await submitPaymentDetails(pageUrl);

    expect(app.paymentGateway.charges).toHaveLength(1);
  });
});
