import { getWalletEndpoint } from '@campus-ride/domain/wallet/endpoints';
import { createUnpaidRide, settleTestDebt } from '@campus-ride/test-support/debts';
import {
  completePaymentPage,
  createTestPassPayment,
  createTestTopUp,
  submitPaymentDetails,
} from '@campus-ride/test-support/payments';
import { test } from '@campus-ride/test-support/server-test';
import { createTestRider } from '@campus-ride/test-support/users';
import { creditTestWallet, fetchWalletTransactions } from '@campus-ride/test-support/wallet';
import { expect } from 'vitest';

test('lists a pass bought by mobile money with its network', async ({ app }) => {
  const rider = await createTestRider(app);

  await completePaymentPage(app, (await createTestPassPayment(app, rider, 'pass-7')).pageUrl);

  expect(await fetchWalletTransactions(rider)).toMatchObject([
    { type: 'passPurchase', amountPesewas: -9000, network: 'mtn' },
  ]);
});

test('reports a debt for an unpaid ride', async ({ app }) => {
  const rider = await createTestRider(app);

  await createUnpaidRide(app, rider);

  expect(await rider.api.request(getWalletEndpoint, {})).toMatchObject({ hasDebts: true });
});

test('reports no debt once it is settled', async ({ app }) => {
  const rider = await createTestRider(app);
  await creditTestWallet(app, rider, 2000);
  const { debt } = await createUnpaidRide(app, rider);

  await settleTestDebt(rider, debt);

  expect(await rider.api.request(getWalletEndpoint, {})).toMatchObject({ hasDebts: false });
});

test('reports an unfinished payment once its details are submitted', async ({ app }) => {
  const rider = await createTestRider(app);

  await submitPaymentDetails((await createTestTopUp(rider, 2000)).pageUrl);

  expect(await rider.api.request(getWalletEndpoint, {})).toMatchObject({ hasUnfinishedPayments: true });
});
