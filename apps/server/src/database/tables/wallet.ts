import type { MobileMoneyNetwork } from '@campus-ride/domain/wallet/mobile-money-network';
import type { WalletTransactionType } from '@campus-ride/domain/wallet/schemas';
import type { Generated, GeneratedAlways } from 'kysely';

export type LedgerTransactionType =
  | 'payment'
  | 'fare'
  | 'debitReversal'
  | 'passPurchase'
  | 'refund'
  | 'walletClosure'
  | 'payout';

/** The operator owes a driver the sum of `driverEarnings` (whole fares) and `driverCash` (cash collected, negative). */
export type LedgerAccount =
  | 'wallet'
  | 'gateway'
  | 'passSales'
  | 'driverEarnings'
  | 'driverCash'
  | 'refundExpense'
  | 'refundsDue'
  | 'payouts';

interface WalletsTable {
  userId: string;
  balancePesewas: Generated<number>;
  closedAt: Date | null;
}

interface LedgerTransactionsTable {
  id: Generated<string>;
  type: LedgerTransactionType;
  userId: string;
  /** The booking, gateway reference, purchase, user or refund due that `type` refers to. */
  causeId: string;
  createdAt: Date;
}

interface LedgerEntriesTable {
  transactionId: string;
  account: LedgerAccount;
  /** The rider or driver. Null for the operator's accounts. */
  ownerId: string | null;
  /** Negative where the money comes from, positive where it goes. */
  amountPesewas: number;
}

/** The activity that a rider sees. It names destinations, so account deletion erases it and keeps the ledger. */
interface WalletTransactionsTable {
  id: string;
  sequenceNumber: GeneratedAlways<string>;
  userId: string;
  type: WalletTransactionType;
  amountPesewas: number;
  description: string;
  network: MobileMoneyNetwork | null;
  bookingId: string | null;
  createdAt: Date;
}

interface RefundsDueTable {
  id: string;
  userId: string;
  amountPesewas: number;
  payoutPhone: string | null;
  /** The gateway charge to refund, for money that became due after account deletion. */
  gatewayReference: string | null;
  createdAt: Date;
  paidAt: Date | null;
}

export interface WalletTables {
  wallets: WalletsTable;
  ledgerTransactions: LedgerTransactionsTable;
  ledgerEntries: LedgerEntriesTable;
  walletTransactions: WalletTransactionsTable;
  refundsDue: RefundsDueTable;
}
