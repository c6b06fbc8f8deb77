import { ApiError } from '@campus-ride/domain/api/api-error';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingChargeRow, BookingRow } from '../../database/tables/bookings.ts';
import { publishResourceChange } from '../../realtime/user-messages.ts';
import { sumCashDue } from '../booking-records/cash-due.ts';
import { updateCharge } from '../booking-records/charges.ts';
import { lockCampusAndBooking } from '../booking-records/lock-booking.ts';
import { listCharges } from '../booking-records/queries.ts';
import { markBookingChanged } from '../booking-records/update-booking.ts';
import { buildCashFallback } from '../bookings/complete-booking.ts';
import { markDriverChanged } from '../drivers/mark-driver-changed.ts';
import { markInvitesPaid } from '../group-records/queries.ts';
import { notifyUser } from '../notifications/notify-user.ts';
import { refundPayer } from '../refunds/refund-payer.ts';

/** Returns the wallet debit of `charge` to its payer, and records that the driver collected the amount in cash. */
async function reverseDebit(
  transaction: TransactionContext,
  charge: BookingChargeRow,
  driverId: string,
): Promise<void> {
  const { isWalletClosed } = await refundPayer(transaction, charge, {
    type: 'debitReversal',
    source: { account: 'driverCash', ownerId: driverId },
    description: 'Fare returned: paid in cash',
  });
  await updateCharge(transaction, charge, buildCashFallback(charge));
  publishResourceChange(transaction, driverId, 'earnings');
  if (isWalletClosed) return;

  await notifyUser(transaction, charge.userId, {
    kind: 'walletUpdate',
    title: `${formatCedis(charge.amountDuePesewas)} is back in your wallet`,
    body: 'The driver was paid in cash, so we returned the fare.',
    target: { type: 'booking', id: charge.bookingId },
  });
}

/**
 * Records each of `cashChargeIds` as paid in cash. A driver without signal collects the cash that was last expected, so
 * a wallet that was topped up since may have paid the same charge. That debit is reversed. A replay changes no charge.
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
    if (charge.remainderMethod === 'wallet') await reverseDebit(transaction, charge, driverId);
    await updateCharge(transaction, charge, { status: 'paid' });
  }
  if (lockedBooking.isGroup) await markInvitesPaid(database, bookingId);
  await markBookingChanged(transaction, bookingId);
  await markDriverChanged(transaction, driverId);
}

/** The operator's confirmation of all the cash due, for a driver who cannot confirm it. Returns the amount in pesewas. */
export async function confirmCashDue(transaction: TransactionContext, bookingId: string): Promise<number> {
  const booking = await lockCampusAndBooking(transaction.database, bookingId);
  const dueCharges = (await listCharges(transaction.database, bookingId)).filter(({ status }) => status === 'cashDue');
  if (dueCharges.length === 0) throw new ApiError('BOOKING_STATUS_CONFLICT', `booking ${bookingId} has no cash due`);

  const { cashChargeIds, cashDuePesewas } = sumCashDue(dueCharges, bookingId);
  await recordCashPayment(transaction, booking, cashChargeIds);
  return cashDuePesewas;
}
