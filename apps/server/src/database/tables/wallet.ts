import type { MobileMoneyNetwork } from '@campus-ride/domain/wallet/mobile-money-network';
import type { WalletTransactionType } from '@campus-ride/domain/wallet/schemas';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';

export type LedgerTransactionType =
  | 'payment'
  | 'gatewayFee'
  | 'chargeback'
  | 'debtClosure'
  | 'fare'
  | 'debitReversal'
  | 'unpaidCash'
  | 'fareRecovery'
  | 'refund'
  | 'passPurchase'
  | 'passRefund'
  | 'goodwill'
  | 'goodwillReversal'
  | 'walletClosure'
  /** A refund due that was paid by hand. */
  | 'payout'
  /** Money paid to or received from a driver by hand. */
  | 'driverPayout'
  | 'payoutHold'
  | 'payoutSuccess'
  | 'payoutFailure'
  | 'payoutReversal';

/** A driver's balance is the sum of these. All but `driverEarnings` are normally negative. */
export const DRIVER_ACCOUNTS = [
  'driverEarnings',
  'driverCommission',
  'driverCash',
  'driverRefunds',
  'driverPayouts',
] as const;

export type LedgerAccount =
  | (typeof DRIVER_ACCOUNTS)[number]
  | 'wallet'
  /** The part of a rider's chargebacks that their wallet did not cover. */
  | 'debts'
  | 'gateway'
  | 'gatewayFees'
  | 'commission'
  | 'passSales'
  | 'refundExpense'
  | 'goodwill'
  | 'writeOffs'
  | 'refundsDue'
  /** Transfers whose outcome is not known yet. */
  | 'payoutsHeld'
  /** Money that the operator paid outside the gateway. */
  | 'payouts'
  /** Money that the operator received outside the gateway. */
  | 'manualReceipts';

interface WalletsTable {
  userId: string;
  balancePesewas: Generated<number>;
  /** The part of the balance that is never paid out. A rider's own money is spent first. */
  goodwillPesewas: Generated<number>;
  closedAt: Date | null;
}

interface LedgerTransactionsTable {
  id: Generated<string>;
  type: LedgerTransactionType;
  userId: string;
  /** The booking, gateway reference, purchase, correction, debt, payout, user or refund due that `type` refers to. */
  causeId: string;
  campusId: string | null;
  /** True if it was posted before drivers had balances. A driver is then owed it by statement alone. */
  isBeforeCutover: boolean;
  /** The part of the wallet's debit that goodwill paid. */
  spentGoodwillPesewas: Generated<number>;
  /** The part of the user's credit that is goodwill. */
  creditedGoodwillPesewas: Generated<number>;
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
  /** True if `payoutPhone` was the account's sign-in number. */
  isPhoneVerified: Generated<boolean>;
  /** The part of `amountPesewas` that chargebacks, debts and goodwill have used. */
  deductedPesewas: Generated<number>;
  /** The transfer that is pending or that paid the refund. */
  payoutId: string | null;
  createdAt: Date;
  paidAt: Date | null;
}
export type RefundDueRow = Selectable<RefundsDueTable>;

interface LedgerAuditsTable {
  sequenceNumber: GeneratedAlways<string>;
  checkedAt: Date;
  violationCount: number;
  /** The messages of the first violations. */
  violations: string[];
}

export interface WalletTables {
  wallets: WalletsTable;
  ledgerTransactions: LedgerTransactionsTable;
  ledgerEntries: LedgerEntriesTable;
  ledgerAudits: LedgerAuditsTable;
  walletTransactions: WalletTransactionsTable;
  refundsDue: RefundsDueTable;
}
