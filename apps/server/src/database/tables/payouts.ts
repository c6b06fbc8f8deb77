import type { PayoutMethod, PayoutStatus } from '@campus-ride/domain/payouts/schemas';
import type { MobileMoneyNetwork } from '@campus-ride/domain/wallet/mobile-money-network';
import type { Selectable, GeneratedAlways } from 'kysely';

interface DriverBalancesTable {
  driverId: string;
  /** Negative when the driver owes the operator. */
  balancePesewas: number;
}

/** Has one row if the database held fares before drivers had balances. */
interface BalanceCutoverTable {
  cutoverAt: Date;
}

interface PayoutNumbersTable {
  driverId: string;
  phone: string;
  network: MobileMoneyNetwork;
  usableAt: Date;
}
export type PayoutNumberRow = Selectable<PayoutNumbersTable>;

interface PayoutsTable {
  /** Also the reference of the gateway's transfer. */
  id: string;
  sequenceNumber: GeneratedAlways<string>;
  userId: string;
  campusId: string | null;
  /** Null for a driver's payout. */
  refundDueId: string | null;
  method: PayoutMethod;
  status: PayoutStatus;
  amountPesewas: number;
  /** Null for a manual method, and once a deleted account's transfer has ended. */
  phone: string | null;
  network: MobileMoneyNetwork | null;
  /** For staff only: their note on a manual payout, or the reason why a transfer failed or is waiting. */
  note: string | null;
  createdAt: Date;
  reconcileAt: Date | null;
}
export type PayoutRow = Selectable<PayoutsTable>;

export interface PayoutTables {
  driverBalances: DriverBalancesTable;
  balanceCutover: BalanceCutoverTable;
  payoutNumbers: PayoutNumbersTable;
  payouts: PayoutsTable;
}
