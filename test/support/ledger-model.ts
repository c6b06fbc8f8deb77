import type { RefundBearer } from '@campus-ride/domain/corrections/schemas';
import type { PaymentMethod } from '@campus-ride/domain/fares/schemas';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { purchasePassEndpoint } from '@campus-ride/domain/passes/endpoints';
import { expect } from 'vitest';
import { runDueJobs } from './advance-clock.ts';
import { cancelTestBooking, completeTestRide, createTestBooking } from './bookings.ts';
import { fetchShownCash, confirmTestCash } from './cash.ts';
import type { TestApp } from './create-test-app.ts';
import { reportTestUnpaidCash, fetchDebtList, settleTestDebt } from './debts.ts';
import type { TestDriver } from './drivers.ts';
import { runOperatorCommand } from './operator.ts';
import { FAKE_PAYER_PHONES, completeTestPayment, returnTestCharge } from './payments.ts';
import { FAKE_RECIPIENT_PHONES, storeTestPayoutNumber, payTestDriver } from './payouts.ts';
import type { TestUser } from './users.ts';
import { buildTestPassPurchase } from './wallet.ts';

export const COMMISSION_PERCENT = 15;
export const PASS_SEAT_EARNINGS_PESEWAS = 550;

const BUNDLE_PRICE_PESEWAS = 6500;

/** An own car on the short route. The earnings are net of commission, and `passEarningsPesewas` is part of them. */
const FULL_FARE = { duePesewas: 1400, earningsPesewas: 1190, passEarningsPesewas: 0, bundleRideCount: 0 };
const PASS_FARE = { duePesewas: 600, earningsPesewas: 978, passEarningsPesewas: 468, bundleRideCount: 1 };

/** Performs each action on the server, and tracks its expected effect on one rider and one driver independently. */
export class LedgerModel {
  balancePesewas = 0;
  driverBalancePesewas = 0;
  transferredPesewas = 0;
  ridesLeft = 0;
  /** Oldest first. `earningsPesewas` is what the driver gains when the debt is paid. */
  readonly debts: { amountPesewas: number; earningsPesewas: number }[] = [];
  readonly #topUps: { reference: string; amountPesewas: number }[] = [];
  readonly #refundableRides: { id: string; refundablePesewas: number; bundleRideCount: number }[] = [];
  readonly #app: TestApp;
  readonly #rider: TestUser;
  readonly #driver: TestDriver;

  constructor(app: TestApp, rider: TestUser, driver: TestDriver) {
    this.#app = app;
    this.#rider = rider;
    this.#driver = driver;
  }

  async topUpWallet(amountPesewas: number) {
    this.#topUps.push(await completeTestPayment(this.#app, this.#rider, amountPesewas));
    this.balancePesewas += amountPesewas;
  }

  async declineTopUp(amountPesewas: number) {
    await completeTestPayment(this.#app, this.#rider, amountPesewas, FAKE_PAYER_PHONES.declined);
  }

  async chargeBackLastTopUp() {
    const topUp = this.#topUps.pop();
    if (!topUp) return;

    await returnTestCharge(this.#app, topUp, { lostDisputePesewas: topUp.amountPesewas });
    const debtPesewas = topUp.amountPesewas - this.balancePesewas;
    if (debtPesewas > 0) this.debts.push({ amountPesewas: debtPesewas, earningsPesewas: 0 });
    this.balancePesewas = Math.max(0, -debtPesewas);
  }

  async purchaseBundle() {
    const body = await buildTestPassPurchase(this.#app, 'bundle-10');
    const purchase = this.#rider.api.request(purchasePassEndpoint, { body });
    if (this.balancePesewas < BUNDLE_PRICE_PESEWAS) {
      return expect(purchase).rejects.toMatchObject({ code: 'INSUFFICIENT_BALANCE' });
    }

    await purchase;
    this.balancePesewas -= BUNDLE_PRICE_PESEWAS;
    this.ridesLeft += 10;
  }

  async cancelRide(paymentMethod: PaymentMethod) {
    const booking = await this.#bookRide(paymentMethod);
    if (booking) await cancelTestBooking(this.#rider, booking);
  }

  async takeRide(paymentMethod: PaymentMethod, isCashPaid: boolean) {
    const booking = await this.#bookRide(paymentMethod);
    if (!booking) return;

    const { duePesewas, earningsPesewas, passEarningsPesewas, bundleRideCount } =
      paymentMethod === 'pass' ? PASS_FARE : FULL_FARE;
    await completeTestRide(this.#app, booking, this.#driver);
    this.ridesLeft -= bundleRideCount;

    const isCash = paymentMethod === 'cash' || this.balancePesewas < duePesewas;
    if (isCash && !isCashPaid) {
      await reportTestUnpaidCash(this.#driver, await fetchShownCash(this.#driver));
      this.driverBalancePesewas += passEarningsPesewas;
      this.debts.push({ amountPesewas: duePesewas, earningsPesewas: earningsPesewas - passEarningsPesewas });
      return;
    }

    if (isCash) await confirmTestCash(this.#driver, await fetchShownCash(this.#driver));
    else this.balancePesewas -= duePesewas;
    this.driverBalancePesewas += isCash ? earningsPesewas - duePesewas : earningsPesewas;
    this.#refundableRides.push({ id: booking.id, refundablePesewas: duePesewas, bundleRideCount });
  }

  async refundLastRide() {
    const ride = this.#refundableRides.pop();
    if (!ride) return;

    await runOperatorCommand(this.#app, ['booking', 'refund', ride.id]);
    this.balancePesewas += ride.refundablePesewas;
    this.ridesLeft += ride.bundleRideCount;
  }

  async refundThirdOfLastRide(borneBy: RefundBearer) {
    const ride = this.#refundableRides.at(-1);
    if (!ride) return;

    const amountPesewas = Math.floor(ride.refundablePesewas / 3);
    const options = [`--amount=${formatCedis(amountPesewas)}`, `--borne-by=${borneBy}`, '--reason=Late'];
    await runOperatorCommand(this.#app, ['booking', 'refund', ride.id, ...options]);
    ride.refundablePesewas -= amountPesewas;
    this.balancePesewas += amountPesewas;
    if (borneBy === 'driver') this.driverBalancePesewas -= amountPesewas;
  }

  /** The rider settles the debt if the wallet covers it. Otherwise the operator waives it. */
  async closeOldestDebt() {
    const debt = this.debts.shift();
    if (!debt) return;

    const id = (await fetchDebtList(this.#rider)).debts[0]?.id ?? '';
    if (this.balancePesewas < debt.amountPesewas) {
      await runOperatorCommand(this.#app, ['debt', 'waive', id, '--reason=Hardship']);
      return;
    }

    await settleTestDebt(this.#rider, { id });
    this.balancePesewas -= debt.amountPesewas;
    this.driverBalancePesewas += debt.earningsPesewas;
  }

  /** Transfers a positive balance, or receives a negative one by hand. */
  async settleDriverBalance(isTransferAccepted: boolean) {
    if (this.driverBalancePesewas === 0) return;

    if (this.driverBalancePesewas < 0) {
      await runOperatorCommand(this.#app, ['payout', 'record-received', this.#driver.id]);
      this.driverBalancePesewas = 0;
      return;
    }

    await storeTestPayoutNumber(
      this.#app,
      this.#driver,
      isTransferAccepted ? this.#driver.phone : FAKE_RECIPIENT_PHONES.rejected,
    );
    await payTestDriver(this.#app, this.#driver);
    await runDueJobs(this.#app);
    if (!isTransferAccepted) return;

    this.transferredPesewas += this.driverBalancePesewas;
    this.driverBalancePesewas = 0;
  }

  /** Returns null if the rider has no bundle ride for it, or is blocked by debts. */
  async #bookRide(paymentMethod: PaymentMethod) {
    if (paymentMethod === 'pass' && this.ridesLeft === 0) return null;

    const booking = createTestBooking(this.#app, this.#rider, {
      paymentMethod,
      remainderMethod: 'wallet',
      isShared: false,
    });
    if (this.debts.length < 2) return booking;

    await expect(booking).rejects.toMatchObject({ code: 'DEBT_LIMIT_REACHED' });
    return null;
  }
}
