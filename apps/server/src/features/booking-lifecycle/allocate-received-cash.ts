import type { Database } from '../../database/schema.ts';
import type { BookingChargeRow, BookingRow } from '../../database/tables/bookings.ts';
import { getWalletBalance, sumWalletChangesAfter } from '../wallet/queries.ts';

/** Wallets that were too low at `pickedUpAt` come first, then those with the least left after the charge. */
async function sortByShortfall(
  database: Database,
  charges: BookingChargeRow[],
  pickedUpAt: Date,
): Promise<BookingChargeRow[]> {
  const candidates = [];
  for (const charge of charges) {
    const surplusPesewas = (await getWalletBalance(database, charge.userId)) - charge.amountDuePesewas;
    const changePesewas = await sumWalletChangesAfter(database, charge.userId, pickedUpAt);
    candidates.push({ charge, surplusPesewas, wasLowAtPickup: surplusPesewas - changePesewas < 0 });
  }
  candidates.sort(
    (left, right) =>
      Number(right.wasLowAtPickup) - Number(left.wasLowAtPickup) || left.surplusPesewas - right.surplusPesewas,
  );
  return candidates.map(({ charge }) => charge);
}

/**
 * Returns the wallet charges that `cashReceivedPesewas` paid. The driver confirms one total for a group, so it covers
 * the cash charges first, and then whole wallet charges in the order of `sortByShortfall`.
 */
export async function allocateReceivedCash(
  database: Database,
  { pickedUpAt }: BookingRow,
  charges: BookingChargeRow[],
  cashReceivedPesewas: number,
): Promise<BookingChargeRow[]> {
  const cashCharges = charges.filter((charge) => charge.remainderMethod === 'cash');
  let remainingPesewas = cashReceivedPesewas - cashCharges.reduce((sum, charge) => sum + charge.amountDuePesewas, 0);
  if (remainingPesewas <= 0 || pickedUpAt === null) return [];

  const walletCharges = charges.filter((charge) => charge.remainderMethod === 'wallet');
  const paidCharges = [];
  for (const charge of await sortByShortfall(database, walletCharges, pickedUpAt)) {
    if (charge.amountDuePesewas > remainingPesewas) continue;
    paidCharges.push(charge);
    remainingPesewas -= charge.amountDuePesewas;
  }
  return paidCharges;
}
