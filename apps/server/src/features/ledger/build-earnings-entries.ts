import type { LedgerEntry } from './post-ledger-transaction.ts';

/** The entries sum to `grossPesewas`. */
export function buildEarningsEntries(driverId: string, grossPesewas: number, commissionPesewas: number): LedgerEntry[] {
  return [
    { account: 'driverEarnings', ownerId: driverId, amountPesewas: grossPesewas },
    { account: 'driverCommission', ownerId: driverId, amountPesewas: -commissionPesewas },
    { account: 'commission', amountPesewas: commissionPesewas },
  ];
}
