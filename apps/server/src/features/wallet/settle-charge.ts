import type { TransactionContext } from '../../database/run-in-transaction.ts';
import { listLedgerEntries, postLedgerTransaction, type LedgerCause } from './post-ledger-transaction.ts';
import { lockWallet } from './queries.ts';

/** One payer's part of a completed booking. */
interface Charge {
  bookingId: string;
  userId: string;
  driverId: string;
  method: 'wallet' | 'cash';
  /** What the payer owes after `passCoveredPesewas` is deducted. */
  chargePesewas: number;
  passCoveredPesewas: number;
  destinationName: string;
}

interface Settlement {
  walletPaidPesewas: number;
  cashDuePesewas: number;
  balancePesewas: number;
}

/**
 * Debits the wallet, or falls back to cash for the whole charge if the balance is too low, and credits the driver
 * with the charge plus the part that a pass covered. A replay returns the first amounts.
 */
export async function settleCharge(transaction: TransactionContext, charge: Charge): Promise<Settlement> {
  const { bookingId, userId, driverId, chargePesewas, passCoveredPesewas } = charge;
  const cause: LedgerCause = { type: 'fare', causeId: bookingId, userId };
  const { balancePesewas } = await lockWallet(transaction.database, userId);

  const postedEntries = await listLedgerEntries(transaction.database, cause);
  if (postedEntries.length > 0) {
    const debitByAccount = new Map(postedEntries.map((entry) => [entry.account, -entry.amountPesewas]));
    return {
      walletPaidPesewas: debitByAccount.get('wallet') ?? 0,
      cashDuePesewas: debitByAccount.get('driverCash') ?? 0,
      balancePesewas,
    };
  }

  const walletPaidPesewas = charge.method === 'wallet' && balancePesewas >= chargePesewas ? chargePesewas : 0;
  const cashDuePesewas = chargePesewas - walletPaidPesewas;
  await postLedgerTransaction(transaction, {
    cause,
    entries: [
      { account: 'wallet', ownerId: userId, amountPesewas: -walletPaidPesewas },
      { account: 'driverCash', ownerId: driverId, amountPesewas: -cashDuePesewas },
      { account: 'passSales', amountPesewas: -passCoveredPesewas },
      { account: 'driverEarnings', ownerId: driverId, amountPesewas: chargePesewas + passCoveredPesewas },
    ],
    activity: { type: 'fare', amountPesewas: -walletPaidPesewas, description: charge.destinationName, bookingId },
  });
  return { walletPaidPesewas, cashDuePesewas, balancePesewas: balancePesewas - walletPaidPesewas };
}
