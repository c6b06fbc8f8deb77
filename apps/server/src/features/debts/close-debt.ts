import { ApiError } from '@campus-ride/domain/api/api-error';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { DebtRow } from '../../database/tables/corrections.ts';
import { publishResourceChange } from '../../realtime/user-messages.ts';
import { updateCharge } from '../booking-records/charges.ts';
import { getDriverId } from '../booking-records/get-driver-id.ts';
import { lockCampusAndBooking } from '../booking-records/lock-booking.ts';
import { markBookingChanged } from '../booking-records/update-booking.ts';
import { markInvitesPaid } from '../group-records/queries.ts';
import { resolveMoneyIncident } from '../incident-records/resolve-money-incident.ts';
import { notifyDriverOfBalance } from '../ledger/notify-of-balance.ts';
import { type WalletActivity, postLedgerTransaction } from '../ledger/post-ledger-transaction.ts';
import { buildCashFareEntries } from './build-cash-fare-entries.ts';

/** The account that pays a debt: the rider's wallet or refund due, or cash given to the driver or the operator. */
type DebtSource = 'wallet' | 'refundsDue' | 'driverCash' | 'manualReceipts';

function buildWalletActivity({ amountPesewas, bookingId }: DebtRow): WalletActivity {
  const description = bookingId ? 'Unpaid ride settled' : 'Reversed payment settled';
  return { type: 'debtPayment', amountPesewas: -amountPesewas, description, bookingId: bookingId ?? undefined };
}

async function closeChargebackDebt(
  transaction: TransactionContext,
  debt: DebtRow,
  account: DebtSource | 'writeOffs',
): Promise<void> {
  const { id, userId, campusId, amountPesewas } = debt;
  if (account === 'driverCash')
    throw new ApiError('INVALID_REQUEST', `debt ${id} is a chargeback, so it has no driver`);

  const isWallet = account === 'wallet';
  await postLedgerTransaction(transaction, {
    cause: { type: 'debtClosure', causeId: id, userId },
    campusId,
    entries: [
      { account, ownerId: isWallet ? userId : undefined, amountPesewas: -amountPesewas },
      { account: 'debts', ownerId: userId, amountPesewas },
    ],
    activity: isWallet ? buildWalletActivity(debt) : undefined,
  });
}

async function recoverFare(
  transaction: TransactionContext,
  debt: DebtRow,
  bookingId: string,
  account: DebtSource,
): Promise<void> {
  const { database } = transaction;
  const { userId, campusId } = debt;
  const booking = await lockCampusAndBooking(database, bookingId);
  const driverId = getDriverId(booking);
  const charge = await database
    .selectFrom('bookingCharges')
    .selectAll()
    .where((builder) => builder.and({ bookingId, userId }))
    .executeTakeFirstOrThrow();

  const ownerIdByAccount: Partial<Record<DebtSource, string>> = { wallet: userId, driverCash: driverId };
  await postLedgerTransaction(transaction, {
    cause: { type: 'fareRecovery', causeId: bookingId, userId },
    campusId,
    entries: buildCashFareEntries(booking, charge, { account, ownerId: ownerIdByAccount[account] }),
    activity: account === 'wallet' ? buildWalletActivity(debt) : undefined,
  });

  const isPaidByWallet = account === 'wallet' || account === 'refundsDue';
  const paymentMethod = charge.paymentMethod === 'pass' ? 'pass' : 'wallet';
  await updateCharge(transaction, charge, {
    status: 'paid',
    ...(isPaidByWallet && { paymentMethod, remainderMethod: 'wallet', isCashFallback: false }),
  });
  if (booking.isGroup) await markInvitesPaid(database, bookingId);
  await markBookingChanged(transaction, bookingId);

  const balanceText = account === 'driverCash' ? 'counts as cash that you kept' : 'is now in your balance';
  await notifyDriverOfBalance(transaction, driverId, {
    title: `An unpaid fare of ${formatCedis(debt.amountPesewas)} was settled`,
    body: `Trip ${booking.supportReference} ${balanceText}.`,
  });
}

async function waiveFare(transaction: TransactionContext, debt: DebtRow, bookingId: string): Promise<void> {
  const booking = await lockCampusAndBooking(transaction.database, bookingId);
  await updateCharge(transaction, { bookingId, userId: debt.userId }, { status: 'waived' });
  await markBookingChanged(transaction, bookingId);
  await notifyDriverOfBalance(transaction, getDriverId(booking), {
    title: `An unpaid fare of ${formatCedis(debt.amountPesewas)} was waived`,
    body: `The operator won’t collect it for trip ${booking.supportReference}. You owe no commission on it.`,
  });
}

async function markDebtClosed(
  transaction: TransactionContext,
  debt: DebtRow,
  status: 'paid' | 'waived',
): Promise<void> {
  await transaction.database
    .updateTable('debts')
    .set({ status, closedAt: transaction.now })
    .where('id', '=', debt.id)
    .execute();
  const message = status === 'paid' ? 'This amount has been paid.' : 'We cancelled this amount.';
  await resolveMoneyIncident(transaction, { kind: 'debtDispute', sourceId: debt.id, message });
  publishResourceChange(transaction, debt.userId, 'wallet');
}

/** The driver of an unpaid fare is credited. The caller holds the locks of `lockDebt`. */
export async function payLockedDebt(transaction: TransactionContext, debt: DebtRow, source: DebtSource): Promise<void> {
  if (debt.bookingId) await recoverFare(transaction, debt, debt.bookingId, source);
  else await closeChargebackDebt(transaction, debt, source);
  await markDebtClosed(transaction, debt, 'paid');
}

/** The driver of an unpaid fare is not credited. The caller holds the locks of `lockDebt`. */
export async function waiveLockedDebt(transaction: TransactionContext, debt: DebtRow): Promise<void> {
  if (debt.bookingId) await waiveFare(transaction, debt, debt.bookingId);
  else await closeChargebackDebt(transaction, debt, 'writeOffs');
  await markDebtClosed(transaction, debt, 'waived');
}
