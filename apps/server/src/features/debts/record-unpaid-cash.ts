import { ApiError } from '@campus-ride/domain/api/api-error';
import { canReportUnpaidCash } from '@campus-ride/domain/debts/can-report-unpaid-cash';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingRow, BookingChargeRow } from '../../database/tables/bookings.ts';
import { publishResourceChange } from '../../realtime/user-messages.ts';
import { updateCharge } from '../booking-records/charges.ts';
import { getDriverId } from '../booking-records/get-driver-id.ts';
import { listCharges } from '../booking-records/queries.ts';
import { markBookingChanged } from '../booking-records/update-booking.ts';
import { markDriverChanged } from '../drivers/mark-driver-changed.ts';
import { notifyOfBalance } from '../ledger/notify-of-balance.ts';
import { postLedgerTransaction } from '../ledger/post-ledger-transaction.ts';
import { lockWallet } from '../wallet-records/queries.ts';
import { buildCashFareEntries } from './build-cash-fare-entries.ts';

async function openCashDebt(
  transaction: TransactionContext,
  booking: BookingRow,
  charge: BookingChargeRow,
): Promise<void> {
  const { database, now } = transaction;
  const { bookingId, userId, amountDuePesewas: amountPesewas } = charge;
  const { campusId } = booking;
  await lockWallet(database, userId);

  // The drop-off posted this fare as cash that the driver kept.
  const fareEntries = buildCashFareEntries(booking, charge, { account: 'driverCash', ownerId: getDriverId(booking) });
  await postLedgerTransaction(transaction, {
    cause: { type: 'unpaidCash', causeId: bookingId, userId },
    campusId,
    entries: fareEntries.map((entry) => ({ ...entry, amountPesewas: -entry.amountPesewas })),
  });
  await updateCharge(transaction, charge, { status: 'unpaid' });
  await database.insertInto('debts').values({ userId, campusId, bookingId, amountPesewas, createdAt: now }).execute();

  publishResourceChange(transaction, userId, 'wallet');
  await notifyOfBalance(transaction, userId, {
    title: `You owe ${formatCedis(amountPesewas)} for a ride`,
    body: `Your driver says the ride to ${booking.dropOff.name} wasn’t paid. Pay it, or tell us if that’s wrong.`,
    target: { type: 'debts' },
  });
}

/** Makes each of `cashChargeIds` that is still due a debt, and takes its fare and commission off the driver. */
export async function recordUnpaidCash(
  transaction: TransactionContext,
  lockedBooking: BookingRow,
  cashChargeIds: string[],
): Promise<void> {
  const { id: bookingId, status, endedAt } = lockedBooking;
  if (status !== 'completed' || endedAt === null) {
    throw new ApiError('BOOKING_STATUS_CONFLICT', `booking ${bookingId} has no cash due in status ${status}`);
  }
  const charges = await listCharges(transaction.database, bookingId);
  const dueCharges = charges.filter((charge) => charge.status === 'cashDue' && cashChargeIds.includes(charge.chargeId));
  if (dueCharges.length === 0) return;
  if (!canReportUnpaidCash(endedAt, transaction.now)) {
    throw new ApiError(
      'UNPAID_CASH_TOO_LATE',
      `booking ${bookingId} ended on an earlier day, at ${endedAt.toISOString()}`,
    );
  }

  for (const charge of dueCharges) await openCashDebt(transaction, lockedBooking, charge);
  await markBookingChanged(transaction, bookingId);
  await markDriverChanged(transaction, getDriverId(lockedBooking));
}
