import { completePaymentPage, createTestPassPayment } from '@campus-ride/test-support/payments';
import { test } from '@campus-ride/test-support/server-test';
import { createTestRider } from '@campus-ride/test-support/users';
import { fetchWalletTransactions } from '@campus-ride/test-support/wallet';
import { expect } from 'vitest';

test('lists a pass bought by mobile money with its network', async ({ app }) => {
  const rider = await createTestRider(app);

  await completePaymentPage(app, (await createTestPassPayment(app, rider, 'pass-7')).pageUrl);

  expect(await fetchWalletTransactions(rider)).toMatchObject([
    { type: 'passPurchase', amountPesewas: -9000, network: 'mtn' },
  ]);
});
