import { purchasePassEndpoint } from '@campus-ride/domain/passes/endpoints';
import { getWalletEndpoint } from '@campus-ride/domain/wallet/endpoints';
import { completeTestRide, createTestBooking } from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { createUnpaidRide, settleTestDebt } from '@campus-ride/test-support/debts';
import { createTestDriver, type TestDriver } from '@campus-ride/test-support/drivers';
import { runOperatorCommand } from '@campus-ride/test-support/operator';
import { test } from '@campus-ride/test-support/server-test';
import { createTestRider, type TestUser } from '@campus-ride/test-support/users';
import { buildTestPassPurchase, creditTestWallet, deleteTestAccount } from '@campus-ride/test-support/wallet';
import { describe, expect } from 'vitest';
import { auditLedger } from '../ledger/audit-ledger.ts';
import { listPassPurchases } from '../pass-records/pass-purchases.ts';
import { listRefundsDue } from './refunds-due.ts';

function runCorrection(app: TestApp, ...commandArguments: string[]) {
  return runOperatorCommand(app, [...commandArguments, '--reason=Agreed by phone']);
}

function fetchWallet(rider: TestUser) {
  return rider.api.request(getWalletEndpoint, {});
}

/** The rider has 400 pesewas of goodwill beside `ownPesewas`. */
async function createRiderWithGoodwill(app: TestApp, ownPesewas: number) {
  const rider = await createTestRider(app);
  await creditTestWallet(app, rider, ownPesewas);
  await runCorrection(app, 'user', 'credit', rider.phone, '--amount=4');
  return rider;
}

/** The fare is 1400 pesewas. */
async function takeWalletRide(app: TestApp, rider: TestUser, driver?: TestDriver) {
  const booking = await createTestBooking(app, rider, { paymentMethod: 'wallet', isShared: false });
  return completeTestRide(app, booking, driver);
}

describe('a fare of 1400, of which goodwill paid 400,', () => {
  async function createPaidRide(app: TestApp) {
    const rider = await createRiderWithGoodwill(app, 1000);
    return { rider, booking: await takeWalletRide(app, rider) };
  }

  test.for(['refund', 'reverse-debit'])('returns 400 as goodwill after booking %s', async (command, { app }) => {
    const { rider, booking } = await createPaidRide(app);

    await runCorrection(app, 'booking', command, booking.id);

    expect(await fetchWallet(rider)).toMatchObject({ balancePesewas: 1400, goodwillPesewas: 400 });
  });

  test('returns goodwill first in a partial refund', async ({ app }) => {
    const { rider, booking } = await createPaidRide(app);

    await runCorrection(app, 'booking', 'refund', booking.id, '--amount=3');

    expect(await fetchWallet(rider)).toMatchObject({ balancePesewas: 300, goodwillPesewas: 300 });
  });

  test('returns the goodwill once across partial refunds', async ({ app }) => {
    const { rider, booking } = await createPaidRide(app);
    await runCorrection(app, 'booking', 'refund', booking.id, '--amount=3');

    await runCorrection(app, 'booking', 'refund', booking.id, '--amount=3');

    expect(await fetchWallet(rider)).toMatchObject({ balancePesewas: 600, goodwillPesewas: 400 });
  });

  test('leaves a refund due of 1000 when it is refunded after account deletion', async ({ app }) => {
    const { rider, booking } = await createPaidRide(app);
    await deleteTestAccount(rider);

    await runCorrection(app, 'booking', 'refund', booking.id);

    expect(await listRefundsDue(app.context.database)).toMatchObject([{ payablePesewas: 1000 }]);
    expect(await auditLedger(app.context.database)).toEqual([]);
  });
});

test('a refund returns none of the goodwill that paid another fare', async ({ app }) => {
  const rider = await createRiderWithGoodwill(app, 2400);
  const driver = await createTestDriver(app);
  const firstBooking = await takeWalletRide(app, rider, driver);
  await takeWalletRide(app, rider, driver);

  await runCorrection(app, 'booking', 'refund', firstBooking.id);

  expect(await fetchWallet(rider)).toMatchObject({ balancePesewas: 1400, goodwillPesewas: 0 });
});

test("a refund returns the goodwill that settled the fare's debt", async ({ app }) => {
  const rider = await createRiderWithGoodwill(app, 400);
  const { booking, debt } = await createUnpaidRide(app, rider);
  await settleTestDebt(rider, debt);

  await runCorrection(app, 'booking', 'refund', booking.id);

  expect(await fetchWallet(rider)).toMatchObject({ balancePesewas: 800, goodwillPesewas: 400 });
});

test('a pass refund returns the goodwill that bought the pass', async ({ app }) => {
  const rider = await createRiderWithGoodwill(app, 6100);
  await rider.api.request(purchasePassEndpoint, { body: await buildTestPassPurchase(app, 'bundle-10') });
  const [purchase] = await listPassPurchases(app.context.database, { userId: rider.id });

  await runCorrection(app, 'pass', 'refund', purchase.id);

  expect(await fetchWallet(rider)).toMatchObject({ balancePesewas: 6500, goodwillPesewas: 400 });
});
