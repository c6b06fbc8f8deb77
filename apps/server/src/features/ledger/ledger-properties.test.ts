import type { PaymentMethod } from '@campus-ride/domain/fares/schemas';
import { purchasePassEndpoint } from '@campus-ride/domain/passes/endpoints';
import { cancelTestBooking, completeTestRide, createTestBooking } from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { runOperatorCommand } from '@campus-ride/test-support/operator';
import { completePaymentPage, createTestTopUp, FAKE_PAYER_PHONES } from '@campus-ride/test-support/payments';
import { test } from '@campus-ride/test-support/server-test';
import { createTestRider, type TestUser } from '@campus-ride/test-support/users';
import { buildTestPassPurchase, fetchBalance, fetchPasses } from '@campus-ride/test-support/wallet';
import * as fc from 'fast-check';
import { expect } from 'vitest';
import { auditLedger } from './audit-ledger.ts';

const BUNDLE_PRICE_PESEWAS = 6500;
const OWN_CAR_FARE_PESEWAS = 1400;
const OWN_CAR_FARE_WITH_PASS_PESEWAS = 600;

/** Tracks the expected balance and bundle rides independently of the server. */
class RiderModel {
  balancePesewas = 0;
  ridesLeft = 0;
  readonly #refundableRides: { id: string; paidPesewas: number; bundleRideCount: number }[] = [];
  readonly #app: TestApp;
  readonly #rider: TestUser;

  constructor(app: TestApp, rider: TestUser) {
    this.#app = app;
    this.#rider = rider;
  }

  async topUpWallet(amountPesewas: number, isApproved: boolean) {
    const { pageUrl } = await createTestTopUp(this.#rider, amountPesewas);
    await completePaymentPage(this.#app, pageUrl, isApproved ? {} : { phone: FAKE_PAYER_PHONES.declined });
    if (isApproved) this.balancePesewas += amountPesewas;
  }

  async purchaseBundle() {
    const body = await buildTestPassPurchase(this.#app, 'bundle-10');
    const purchase = this.#rider.api.request(purchasePassEndpoint, { body });
    if (this.balancePesewas < BUNDLE_PRICE_PESEWAS)
      return expect(purchase).rejects.toMatchObject({ code: 'INSUFFICIENT_BALANCE' });

    await purchase;
    this.balancePesewas -= BUNDLE_PRICE_PESEWAS;
    this.ridesLeft += 10;
  }

  async bookRide(paymentMethod: PaymentMethod, isCancelled: boolean) {
    const bundleRideCount = paymentMethod === 'pass' ? 1 : 0;
    if (this.ridesLeft < bundleRideCount) return;
    const booking = await createTestBooking(this.#app, this.#rider, {
      paymentMethod,
      remainderMethod: 'wallet',
      isShared: false,
    });
    await (isCancelled ? cancelTestBooking(this.#rider, booking) : completeTestRide(this.#app, booking));
    if (isCancelled) return;

    const paidPesewas = paymentMethod === 'pass' ? OWN_CAR_FARE_WITH_PASS_PESEWAS : OWN_CAR_FARE_PESEWAS;
    if (paymentMethod !== 'cash' && this.balancePesewas >= paidPesewas) this.balancePesewas -= paidPesewas;
    else await runOperatorCommand(this.#app, ['booking', 'confirm-cash', booking.id]);
    this.ridesLeft -= bundleRideCount;
    this.#refundableRides.push({ id: booking.id, paidPesewas, bundleRideCount });
  }

  async refundLastRide() {
    const ride = this.#refundableRides.pop();
    if (!ride) return;
    await runOperatorCommand(this.#app, ['booking', 'refund', ride.id]);
    this.balancePesewas += ride.paidPesewas;
    this.ridesLeft += ride.bundleRideCount;
  }
}

const actionArbitrary = fc.record({
  type: fc.constantFrom('topUp', 'declinedTopUp', 'purchase', 'ride', 'cancellation', 'refund'),
  amountPesewas: fc.integer({ min: 1000, max: 9000 }),
  paymentMethod: fc.constantFrom('wallet', 'cash', 'pass'),
});

test('the ledger agrees with the model after a random sequence of actions', async ({ app }) => {
  const property = fc.asyncProperty(fc.array(actionArbitrary, { minLength: 25, maxLength: 35 }), async (actions) => {
    const rider = await createTestRider(app);
    const model = new RiderModel(app, rider);

    for (const { type, amountPesewas, paymentMethod } of actions) {
      if (type === 'topUp' || type === 'declinedTopUp') await model.topUpWallet(amountPesewas, type === 'topUp');
      if (type === 'ride' || type === 'cancellation') await model.bookRide(paymentMethod, type === 'cancellation');
      if (type === 'purchase') await model.purchaseBundle();
      if (type === 'refund') await model.refundLastRide();
    }

    const bundles = (await fetchPasses(rider)).filter((pass) => pass.kind === 'bundle');
    expect(await auditLedger(app.context.database)).toEqual([]);
    expect(await fetchBalance(rider)).toBe(model.balancePesewas);
    expect(bundles.reduce((sum, bundle) => sum + bundle.ridesLeft, 0)).toBe(model.ridesLeft);
  });

  await fc.assert(property, { seed: 4, numRuns: 6, endOnFailure: true });
});
