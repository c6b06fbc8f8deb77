import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingChargeRow, BookingRow } from '../../database/tables/bookings.ts';
import { isDueInCash } from '../booking-records/cash-due.ts';
import { updateCharge } from '../booking-records/charges.ts';
import { getDriverId } from '../booking-records/get-driver-id.ts';
import { buildOwnerLocations } from '../booking-records/location-views.ts';
import { listCharges } from '../booking-records/queries.ts';
import { transitionBooking, type DropOffDetails } from '../booking-records/transition-booking.ts';
import { markInvitesPaid } from '../group-records/queries.ts';
import { settleCharge } from '../ledger/settle-charge.ts';
import { notifyUser } from '../notifications/notify-user.ts';
import { releaseBooking } from '../offers/release-booking.ts';
import { consumePasses } from '../pass-records/pass-reservations.ts';
import { lockWallet } from '../wallet-records/queries.ts';

/** The changes that turn a wallet charge into a cash charge. */
export function buildCashFallback({ paymentMethod }: BookingChargeRow): Partial<BookingChargeRow> {
  return {
    paymentMethod: paymentMethod === 'pass' ? 'pass' : 'cash',
    remainderMethod: 'cash',
    isCashFallback: true,
    walletBalanceAfterPesewas: null,
  };
}

async function notifyCashFallback(transaction: TransactionContext, charge: BookingChargeRow): Promise<void> {
  await notifyUser(transaction, charge.userId, {
    kind: 'cashFallback',
    title: `Pay the driver ${formatCedis(charge.amountDuePesewas)} in cash`,
    body: 'Your wallet balance was too low for this ride, so nothing was taken from it.',
    target: { type: 'booking', id: charge.bookingId },
  });
}

async function closeCharge(
  transaction: TransactionContext,
  booking: BookingRow,
  charge: BookingChargeRow,
  isPaidInCash: boolean,
): Promise<void> {
  await lockWallet(transaction.database, charge.userId);
  const isCash = isPaidInCash || (await isDueInCash(transaction.database, charge));

  const { dropOff } = charge.userId === booking.riderId ? buildOwnerLocations(booking) : booking;
  const { walletPaidPesewas, cashDuePesewas, balancePesewas } = await settleCharge(transaction, {
    ...charge,
    remainderMethod: isCash ? 'cash' : 'wallet',
    driverId: getDriverId(booking),
    campusId: booking.campusId,
    terms: booking,
    destinationName: dropOff.name,
  });

  const isCashFallback = charge.remainderMethod === 'wallet' && cashDuePesewas > 0;
  const isCashDue = cashDuePesewas > 0 && !isPaidInCash;
  await updateCharge(transaction, charge, {
    status: isCashDue ? 'cashDue' : 'paid',
    walletBalanceAfterPesewas: walletPaidPesewas > 0 ? balancePesewas : null,
    closedAt: booking.endedAt,
    ...(isCashFallback && buildCashFallback(charge)),
  });
  if (isCashFallback && isCashDue) await notifyCashFallback(transaction, charge);
}

/** Completes the trip and settles every payer's charge. The driver already has the cash for `cashChargeIds`. */
export async function completeLockedBooking(
  transaction: TransactionContext,
  lockedBooking: BookingRow,
  cashChargeIds: string[] = [],
  dropOff?: DropOffDetails,
): Promise<void> {
  const booking = await transitionBooking(transaction, lockedBooking, { type: 'complete', dropOff });
  for (const charge of await listCharges(transaction.database, booking.id)) {
    await closeCharge(transaction, booking, charge, cashChargeIds.includes(charge.chargeId));
  }
  await consumePasses(transaction, booking.id);
  if (booking.isGroup) await markInvitesPaid(transaction.database, booking.id);
  await releaseBooking(transaction, booking);
}
