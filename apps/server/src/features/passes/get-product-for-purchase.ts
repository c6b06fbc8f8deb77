import { ApiError } from '@campus-ride/domain/api/api-error';
import type { PassProduct, PassPurchase } from '@campus-ride/domain/passes/schemas';
import type { Database } from '../../database/schema.ts';
import { listPassProducts } from '../pass-records/queries.ts';

/** Throws unless the product is on sale at the user's campus for the price that the user was shown. */
export async function getProductForPurchase(
  database: Database,
  userId: string,
  { productId, expectedPricePesewas }: PassPurchase,
): Promise<PassProduct> {
  const product = (await listPassProducts(database, userId)).find(({ id }) => id === productId);
  if (!product) throw new ApiError('NOT_FOUND', `product ${productId} is not on sale at the user's campus`);

  const { pricePesewas } = product;
  if (pricePesewas !== expectedPricePesewas) {
    const message = `expectedPricePesewas is ${expectedPricePesewas}, but the price is ${pricePesewas}`;
    throw new ApiError('PASS_PRICE_CHANGED', message, { pricePesewas });
  }
  return product;
}
