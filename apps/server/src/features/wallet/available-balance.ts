import { ApiError } from '@campus-ride/domain/api/api-error';
import type { Database, DatabaseTransaction } from '../../database/schema.ts';
import { listOpenWalletCharges } from '../booking-records/open-wallet-charges.ts';
import { getWalletBalance, lockWallet } from '../wallet-records/queries.ts';

/**
 * The balance less the fares of the open bookings whose discount the wallet earned. If those fares could fund another
 * discount or a pass, the bookings would fall back to cash and keep the discount.
 */
export async function getAvailableBalance(database: Database, userId: string): Promise<number> {
  const reservedPesewas = (await listOpenWalletCharges(database, userId))
    .filter((charge) => charge.isReserved)
    .reduce((sum, charge) => sum + charge.amountDuePesewas, 0);
  return Math.max(0, (await getWalletBalance(database, userId)) - reservedPesewas);
}

/** Locks the wallet, so the amount stays available until the transaction ends. */
export async function assertAvailableBalance(
  database: DatabaseTransaction,
  userId: string,
  amountPesewas: number,
): Promise<void> {
  const { balancePesewas } = await lockWallet(database, userId);
  const availablePesewas = await getAvailableBalance(database, userId);
  if (availablePesewas >= amountPesewas) return;

  const message = `availablePesewas ${availablePesewas} is below amountPesewas ${amountPesewas}`;
  throw new ApiError('INSUFFICIENT_BALANCE', message, { balancePesewas });
}
