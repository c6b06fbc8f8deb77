import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { completeTestRide, createTestBooking } from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { createTestDriver } from '@campus-ride/test-support/drivers';
import { createTestGroup, acceptTestInvite } from '@campus-ride/test-support/groups';
import { fetchNotifications } from '@campus-ride/test-support/notifications';
import { runOperatorCommand } from '@campus-ride/test-support/operator';
import {
  FAKE_PAYER_PHONES,
  completeTestPayment,
  fetchPayment,
  returnTestCharge,
} from '@campus-ride/test-support/payments';
import { completeWalletRide, fetchDriverBalance } from '@campus-ride/test-support/payouts';
import { test } from '@campus-ride/test-support/server-test';
import { createTestRider } from '@campus-ride/test-support/users';
import { fetchBalance, fetchPasses } from '@campus-ride/test-support/wallet';
import { describe, expect } from 'vitest';
import { runInTransaction } from '../../database/run-in-transaction.ts';
import { auditLedger } from '../ledger/audit-ledger.ts';
import { listPassPurchases } from '../pass-records/pass-purchases.ts';
import { refundBooking } from './refund-booking.ts';

function runCorrection(app: TestApp, ...commandArguments: string[]) {
  return runOperatorCommand(app, [...commandArguments, '--reason', 'Agreed by phone']);
}

describe('a partial refund', () => {
  /** The rider paid 1400 pesewas, and has 600 left. */
  async function createPaidRide(app: TestApp) {
    const driver = await createTestDriver(app);
    const { rider, booking } = await completeWalletRide(app, driver);
    const refundRide = (...options: string[]) =>
      runCorrection(app, 'booking', 'refund', booking.supportReference, ...options);
    return { driver, rider, booking, refundRide };
  }

  test.for([
    ['operator', 1400],
    ['driver', 950],
  ] as const)('borne by the %s leaves the driver %i', async ([party, expectedPesewas], { app }) => {
    const { driver, rider, refundRide } = await createPaidRide(app);

    await refundRide('--amount=4.50', `--borne-by=${party}`);

    expect(await fetchBalance(rider)).toBe(1050);
    expect(await fetchDriverBalance(driver)).toBe(expectedPesewas);
  });

  test('notifies the rider', async ({ app }) => {
    const { rider, refundRide } = await createPaidRide(app);

    await refundRide('--amount=4.50');

    expect(await fetchNotifications(rider, 'walletUpdate')).toMatchObject([
      { body: 'GH₵4.50 was added to your wallet.' },
    ]);
  });

  test('cannot exceed what was paid together with a concurrent one', async ({ app }) => {
    const { rider, booking } = await createPaidRide(app);
    const request = { bookingId: booking.id, amountPesewas: 1000, borneBy: 'operator', reason: 'Late' } as const;

    await Promise.allSettled(
      [randomUUID(), randomUUID()].map((id) =>
        runInTransaction(app.context, (transaction) => refundBooking(transaction, { ...request, id })),
      ),
    );

    expect(await fetchBalance(rider)).toBe(1600);
  });

  test('is not repeated by a replay of its id', async ({ app }) => {
    const { rider, refundRide } = await createPaidRide(app);
    const options = ['--amount=4', `--id=${randomUUID()}`];

    await refundRide(...options);
    await refundRide(...options);

    expect(await fetchBalance(rider)).toBe(1000);
  });

  test.for([
    ['another amount', ['--amount=5']],
    ['another bearer', ['--amount=4', '--borne-by=driver']],
    ['the whole fare', []],
  ])('refuses a used id with %s', async ([, options], { app }) => {
    const { refundRide } = await createPaidRide(app);
    const idOption = `--id=${randomUUID()}`;
    await refundRide('--amount=4', idOption);

    await expect(refundRide(...options, idOption)).rejects.toMatchObject({ code: 'ID_CONFLICT' });
  });

  test('is deducted from a later full refund', async ({ app }) => {
    const { rider, refundRide } = await createPaidRide(app);
    await refundRide('--amount=4');

    await refundRide();

    expect(await fetchBalance(rider)).toBe(2000);
  });

  test('needs a reason', async ({ app }) => {
    await expect(runOperatorCommand(app, ['booking', 'refund', randomUUID(), '--amount=4'])).rejects.toThrow(
      '--reason is required',
    );
  });

  async function createPaidGroupRide(app: TestApp) {
    const organiser = await createTestRider(app);
    const { booking, esi, yaw } = await createTestGroup(app, organiser);
    await acceptTestInvite(esi);
    await acceptTestInvite(yaw);
    await completeTestRide(app, booking);
    await runOperatorCommand(app, ['booking', 'confirm-cash', booking.id]);
    const refundRide = (...options: string[]) => runCorrection(app, 'booking', 'refund', booking.id, ...options);
    return { organiser, esi, yaw, refundRide };
  }

  test('of a group goes to the named payer alone', async ({ app }) => {
    const { organiser, esi, yaw, refundRide } = await createPaidGroupRide(app);

    await refundRide('--amount=2', `--payer=${esi.phone}`);

    expect(await Promise.all([organiser, esi, yaw].map(fetchBalance))).toEqual([0, 200, 0]);
  });

  test('of a group refuses a used id with another payer', async ({ app }) => {
    const { esi, yaw, refundRide } = await createPaidGroupRide(app);
    const options = ['--amount=2', `--id=${randomUUID()}`];
    await refundRide(...options, `--payer=${esi.phone}`);

    await expect(refundRide(...options, `--payer=${yaw.phone}`)).rejects.toMatchObject({ code: 'ID_CONFLICT' });
  });
});

describe('a goodwill credit', () => {
  test('can be GH₵100', async ({ app }) => {
    const rider = await createTestRider(app);

    await runCorrection(app, 'user', 'credit', rider.phone, '--amount=100');

    expect(await fetchBalance(rider)).toBe(10_000);
    expect(await fetchNotifications(rider, 'walletUpdate')).toMatchObject([
      { title: 'You have GH₵100 of ride credit' },
    ]);
  });

  test('cannot exceed GH₵100', async ({ app }) => {
    const { phone } = await createTestRider(app);

    await expect(runCorrection(app, 'user', 'credit', phone, '--amount=100.01')).rejects.toMatchObject({
      code: 'AMOUNT_OUT_OF_RANGE',
    });
  });
});

describe('a pass refund', () => {
  async function buyPass(app: TestApp, slug: string) {
    const rider = await createTestRider(app);
    await completeTestPayment(app, rider, slug);
    const [purchase] = await listPassPurchases(app.context.database, { userId: rider.id });
    return {
      rider,
      refundPass: (...options: string[]) => runCorrection(app, 'pass', 'refund', purchase?.id ?? '', ...options),
    };
  }

  test('exchanges the unused rides for their share of the price', async ({ app }) => {
    const { rider, refundPass } = await buyPass(app, 'bundle-10');
    await completeTestRide(app, await createTestBooking(app, rider, { paymentMethod: 'pass' }));

    await refundPass();

    expect(await fetchBalance(rider)).toBe(5850);
    expect(await fetchPasses(rider)).toEqual([]);
  });

  test('exchanges the unused days for their share of the price', async ({ app }) => {
    const { rider, refundPass } = await buyPass(app, 'pass-30');
    await advanceClock(app, 15 * DAY_MS);

    await refundPass();

    expect(await fetchBalance(rider)).toBe(16_000);
    expect(await fetchPasses(rider)).toEqual([]);
  });

  test('cannot exceed the price', async ({ app }) => {
    const { refundPass } = await buyPass(app, 'bundle-10');

    await expect(refundPass('--amount=65.01')).rejects.toMatchObject({ code: 'AMOUNT_OUT_OF_RANGE' });
  });

  test('cannot be made twice', async ({ app }) => {
    const { refundPass } = await buyPass(app, 'bundle-10');
    await refundPass('--amount=10');

    await expect(refundPass('--amount=10')).rejects.toMatchObject({ code: 'NOTHING_TO_CORRECT' });
  });

  test('of the whole price stops a ride refund from restoring a ride', async ({ app }) => {
    const { rider, refundPass } = await buyPass(app, 'bundle-10');
    const booking = await completeTestRide(app, await createTestBooking(app, rider, { paymentMethod: 'pass' }));
    await refundPass('--amount=65');

    await runCorrection(app, 'booking', 'refund', booking.id);

    expect(await fetchPasses(rider)).toEqual([]);
  });
});

describe('a credit for a payment of 2000 that paid 1000', () => {
  async function createMismatchedPayment(app: TestApp) {
    app.context.logger.level = 'silent';
    const rider = await createTestRider(app);
    const payment = await completeTestPayment(app, rider, 2000, FAKE_PAYER_PHONES.mismatched);
    const creditPayment = (...options: string[]) =>
      runCorrection(app, 'payment', 'credit', payment.supportReference, ...options);
    return { rider, payment, creditPayment };
  }

  test('adds what was paid', async ({ app }) => {
    const { rider, payment, creditPayment } = await createMismatchedPayment(app);

    await creditPayment();

    expect(await fetchBalance(rider)).toBe(1000);
    expect(await fetchPayment(rider, payment)).toMatchObject({ status: 'succeeded', amountPesewas: 1000 });
    expect(await auditLedger(app.context.database)).toEqual([]);
  });

  test('cannot exceed what the gateway still holds', async ({ app }) => {
    const { payment, creditPayment } = await createMismatchedPayment(app);
    await returnTestCharge(app, payment, { refundedPesewas: 400 });

    await expect(creditPayment('--amount=6.01')).rejects.toMatchObject({ code: 'AMOUNT_OUT_OF_RANGE' });
  });

  test('cannot be made twice', async ({ app }) => {
    const { creditPayment } = await createMismatchedPayment(app);
    await creditPayment('--amount=5');

    await expect(creditPayment('--amount=5')).rejects.toMatchObject({ code: 'NOTHING_TO_CORRECT' });
  });
});
