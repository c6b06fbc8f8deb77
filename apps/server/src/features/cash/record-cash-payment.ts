import { ApiError } from '@campus-ride/domain/api/api-error';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { DAY_MS, addMilliseconds } from '@campus-ride/domain/time/durations';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingChargeRow, BookingRow } from '../../database/tables/bookings.ts';
import { publishResourceChange } from '../../realtime/user-messages.ts';
import { sumCashDue } from '../booking-records/cash-due.ts';
import { updateCharge } from '../booking-records/charges.ts';
import { lockBookingInScope } from '../booking-records/lock-booking.ts';
import { listCharges } from '../booking-records/queries.ts';
import { markBookingChanged } from '../booking-records/update-booking.ts';
import type { CampusScope } from '../campuses/campus-scope.ts';
import { getDebt } from '../debt-records/queries.ts';
import { payLockedDebt } from '../debts/close-debt.ts';
import { markDriverChanged } from '../drivers/mark-driver-changed.ts';
import { markInvitesPaid } from '../group-records/queries.ts';
import { openIncident } from '../incident-records/open-incident.ts';
import { lockWallet } from '../wallet-records/queries.ts';
import { isWalletDebited, reverseDebit } from './reverse-debit.ts';

const MAX_AUTOMATIC_REVERSAL_DELAY_MS = DAY_MS;

async function openLateConfirmationIncident(
  transaction: TransactionContext,
  booking: BookingRow,
  charge: BookingChargeRow,
): Promise<void> {
  const amount = formatCedis(charge.amountDuePesewas);
  await openIncident(transaction, {
    kind: 'lateCashConfirmation',
    sourceId: charge.chargeId,
    campusId: booking.campusId,
    bookingId: booking.id,
    summary: `Over 24 hours after ride ${booking.supportReference}, its driver confirmed ${amount} in cash that a wallet had also paid. The debit was not reversed.`,
  });
}

async function recordChargeCash(
  transaction: TransactionContext,
  booking: BookingRow,
  charge: BookingChargeRow,
): Promise<void> {
  const { database, now } = transaction;
  const { bookingId, userId, status, closedAt } = charge;
  if (status === 'cashDue') return updateCharge(transaction, charge, { status: 'paid' });
  if (status === 'unpaid') {
    await lockWallet(database, userId);
    return payLockedDebt(transaction, await getDebt(database, { bookingId, userId }), 'driverCash');
  }
  if (!isWalletDebited(charge)) return;

  const isLate = closedAt !== null && now > addMilliseconds(closedAt, MAX_AUTOMATIC_REVERSAL_DELAY_MS);
  if (isLate) await openLateConfirmationIncident(transaction, booking, charge);
  else await reverseDebit(transaction, booking, charge);
}

/**
 * Records each of `cashChargeIds` as paid in cash. A driver without signal collects the cash that was last expected, so
 * a wallet that was topped up since may have paid the same charge. That debit is reversed, or after 24 hours
 * left to the operator. A replay changes no charge.
 */
export async function recordCashPayment(
  transaction: TransactionContext,
  lockedBooking: BookingRow,
  cashChargeIds: string[],
): Promise<void> {
  const { database } = transaction;
  const { id: bookingId, status, driverId } = lockedBooking;
  if (status !== 'completed' || driverId === null) {
    throw new ApiError('BOOKING_STATUS_CONFLICT', `booking ${bookingId} has no cash due in status ${status}`);
  }

  const charges = await listCharges(database, bookingId);
  for (const charge of charges.filter(({ chargeId }) => cashChargeIds.includes(chargeId))) {
    await recordChargeCash(transaction, lockedBooking, charge);
  }
  if (lockedBooking.isGroup) await markInvitesPaid(database, bookingId);
  await markBookingChanged(transaction, bookingId);
  await markDriverChanged(transaction, driverId);
  publishResourceChange(transaction, driverId, 'earnings');
}

/** The operator's confirmation of all the cash due, for a driver who cannot confirm it. Returns the amount in pesewas. */
export async function confirmCashDue(
  transaction: TransactionContext,
  bookingId: string,
  scope: CampusScope = {},
): Promise<number> {
  const booking = await lockBookingInScope(transaction.database, bookingId, scope);
  const dueCharges = (await listCharges(transaction.database, bookingId)).filter(
    ({ status }) => status === 'cashDue' || status === 'unpaid',
  );
  if (dueCharges.length === 0) throw new ApiError('BOOKING_STATUS_CONFLICT', `booking ${bookingId} has no cash due`);

  const { cashChargeIds, cashDuePesewas } = sumCashDue(dueCharges, bookingId);
  await recordCashPayment(transaction, booking, cashChargeIds);
  return cashDuePesewas;
}
