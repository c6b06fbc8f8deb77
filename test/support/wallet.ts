import { randomUUID } from 'node:crypto';
import { listPassesEndpoint } from '@campus-ride/domain/passes/endpoints';
import { deleteAccountEndpoint } from '@campus-ride/domain/profile/endpoints';
import { getWalletEndpoint, listWalletTransactionsEndpoint } from '@campus-ride/domain/wallet/endpoints';
import { runInTransaction } from '@campus-ride/server/database/run-in-transaction';
import { grantPass } from '@campus-ride/server/features/passes/grant-pass';
import { lockWallet } from '@campus-ride/server/features/wallet-records/queries';
import { seedTopUp } from '../../dev/server/seed-top-up.ts';
import type { TestApp } from './create-test-app.ts';
import type { TestUser } from './users.ts';

export function creditTestWallet(app: TestApp, rider: { id: string }, amountPesewas: number) {
  return seedTopUp(app.context, rider.id, amountPesewas);
}

/** `slug` is `bundle-10`, `bundle-30`, `pass-7` or `pass-30`. */
export async function buildTestPassPurchase(app: TestApp, slug: string) {
  const product = await app.context.database
    .selectFrom('passProducts')
    .selectAll()
    .where((builder) => builder.and({ campusId: app.campusId, slug }))
    .executeTakeFirstOrThrow();
  return { id: randomUUID(), productId: product.id, expectedPricePesewas: product.pricePesewas };
}

/** Grants a bundle or a pass of any size at the sample campus, without a payment. */
export async function grantTestPass(
  app: TestApp,
  rider: { id: string },
  size: { rideCount: number } | { dayCount: number },
) {
  const terms = 'rideCount' in size ? { ...size, kind: 'bundle' as const } : { ...size, kind: 'pass' as const };
  const { productId } = await buildTestPassPurchase(app, terms.kind === 'bundle' ? 'bundle-10' : 'pass-7');

  await runInTransaction(app.context, async (transaction) => {
    await lockWallet(transaction.database, rider.id);
    await grantPass(transaction, rider.id, { ...terms, id: productId, campusId: app.campusId, pricePesewas: 0 });
  });
}

export async function fetchBalance(rider: TestUser) {
  return (await rider.api.request(getWalletEndpoint, {})).balancePesewas;
}

export async function fetchWalletTransactions(rider: TestUser) {
  return (await rider.api.request(listWalletTransactionsEndpoint, { querystring: {} })).items;
}

export async function fetchPasses(rider: TestUser) {
  return (await rider.api.request(listPassesEndpoint, {})).passes;
}

/** The balance becomes a refund due to `payoutPhone`, which defaults to the account's own number. */
export async function deleteTestAccount(user: TestUser, payoutPhone?: string) {
  await user.api.request(deleteAccountEndpoint, {
    body: { expectedBalancePesewas: await fetchBalance(user), payoutPhone },
  });
}
