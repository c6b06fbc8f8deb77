import { formatPassName } from '@campus-ride/domain/passes/format-pass-name';
import { type PassProduct, passTermsSchema } from '@campus-ride/domain/passes/schemas';
import type { MobileMoneyNetwork } from '@campus-ride/domain/wallet/mobile-money-network';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import { type LedgerCause, type LedgerEntry, postLedgerTransaction } from '../ledger/post-ledger-transaction.ts';
import { grantPass } from './grant-pass.ts';

interface PassSale {
  cause: LedgerCause;
  /** The account that pays the price. */
  source: Omit<LedgerEntry, 'amountPesewas'>;
  product: PassProduct;
  network?: MobileMoneyNetwork;
}

/** Posts the price, grants the pass and records the purchase. The caller holds `lockWallet`. */
export async function sellPass(
  transaction: TransactionContext,
  { cause, source, product, network }: PassSale,
): Promise<void> {
  const { campusId, pricePesewas } = product;
  const id = await postLedgerTransaction(transaction, {
    cause,
    campusId,
    entries: [
      { ...source, amountPesewas: -pricePesewas },
      { account: 'passSales', amountPesewas: pricePesewas },
    ],
    activity: { type: 'passPurchase', amountPesewas: -pricePesewas, description: formatPassName(product), network },
  });

  const passId = await grantPass(transaction, cause.userId, product);
  const terms = JSON.stringify(passTermsSchema.parse(product));
  await transaction.database.insertInto('passPurchases').values({ id, passId, terms, pricePesewas }).execute();
}
