import type { PassPurchase } from '@campus-ride/domain/passes/schemas';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import { claimRequestId } from '../../idempotency/request-outcomes.ts';
import { hasLedgerTransaction, type LedgerCause } from '../ledger/post-ledger-transaction.ts';
import { supersedePassPayments } from '../payment-records/supersede-pass-payments.ts';
import { lockWallet } from '../wallet-records/queries.ts';
import { assertAvailableBalance } from '../wallet/available-balance.ts';
import { getProductForPurchase } from './get-product-for-purchase.ts';
import { sellPass } from './sell-pass.ts';

/** Pays from the wallet balance. A replay of `purchase.id` does nothing. */
export async function purchasePass(
  transaction: TransactionContext,
  userId: string,
  purchase: PassPurchase,
): Promise<void> {
  const { database } = transaction;
  const cause: LedgerCause = { type: 'passPurchase', causeId: purchase.id, userId };

  await claimRequestId(transaction, purchase.id);
  await lockWallet(database, userId);
  if (await hasLedgerTransaction(database, cause)) return;

  const product = await getProductForPurchase(database, userId, purchase);
  await supersedePassPayments(transaction, userId, product.id);
  await assertAvailableBalance(database, userId, product.pricePesewas);

  await sellPass(transaction, { cause, source: { account: 'wallet', ownerId: userId }, product });
}
