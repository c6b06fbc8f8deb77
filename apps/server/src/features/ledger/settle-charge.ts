import { type EarningsTerms, calculateChargeEarnings } from '@campus-ride/domain/earnings/calculate-earnings';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingChargeRow } from '../../database/tables/bookings.ts';
import { lockWallet } from '../wallet-records/queries.ts';
import { buildEarningsEntries } from './build-earnings-entries.ts';
import { postLedgerTransaction } from './post-ledger-transaction.ts';

/** One payer's part of a completed booking. */
interface Charge extends Pick<
  BookingChargeRow,
  'bookingId' | 'userId' | 'remainderMethod' | 'amountDuePesewas' | 'passCoverPesewas'
> {
  driverId: string;
  campusId: string;
  terms: EarningsTerms;
  destinationName: string;
}

interface Settlement {
  walletPaidPesewas: number;
  cashDuePesewas: number;
  balancePesewas: number;
}

/**
 * Debits the wallet, or falls back to cash for the whole charge if the balance is too low, and credits the driver
 * with the charge and any pass seat, less commission. The ledger rejects a second settlement of the same charge.
 */
export async function settleCharge(transaction: TransactionContext, charge: Charge): Promise<Settlement> {
  const { bookingId, userId, driverId, campusId, amountDuePesewas } = charge;
  const { passPesewas, grossPesewas, commissionPesewas } = calculateChargeEarnings(charge.terms, charge);
  const { balancePesewas } = await lockWallet(transaction.database, userId);

  const walletPaidPesewas =
    charge.remainderMethod === 'wallet' && balancePesewas >= amountDuePesewas ? amountDuePesewas : 0;
  const cashDuePesewas = amountDuePesewas - walletPaidPesewas;
  await postLedgerTransaction(transaction, {
    cause: { type: 'fare', causeId: bookingId, userId },
    campusId,
    entries: [
      { account: 'wallet', ownerId: userId, amountPesewas: -walletPaidPesewas },
      { account: 'driverCash', ownerId: driverId, amountPesewas: -cashDuePesewas },
      { account: 'passSales', amountPesewas: -passPesewas },
      ...buildEarningsEntries(driverId, grossPesewas, commissionPesewas),
    ],
    activity: { type: 'fare', amountPesewas: -walletPaidPesewas, description: charge.destinationName, bookingId },
  });
  return { walletPaidPesewas, cashDuePesewas, balancePesewas: balancePesewas - walletPaidPesewas };
}
