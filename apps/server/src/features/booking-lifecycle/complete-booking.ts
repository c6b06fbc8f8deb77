import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingChargeRow, BookingRow } from '../../database/tables/bookings.ts';
import { updateCharge } from '../bookings/charges.ts';
import { buildOwnerLocations } from '../bookings/location-views.ts';
import { listCharges } from '../bookings/queries.ts';
import { transitionBooking } from '../bookings/transition-booking.ts';
import { releaseBooking } from '../dispatch/release-booking.ts';
import { markInvitesPaid } from '../groups/queries.ts';
import { notifyUser } from '../notifications/notify-user.ts';
import { consumePasses } from '../passes/pass-reservations.ts';
import { settleCharge } from '../wallet/settle-charge.ts';
import { allocateReceivedCash } from './allocate-received-cash.ts';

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
  const { driverId } = booking;
  if (driverId === null) throw new Error(`completed booking ${booking.id} has no driverId`);

  const { dropOff } = charge.userId === booking.riderId ? buildOwnerLocations(booking) : booking;
  const { walletPaidPesewas, cashDuePesewas, balancePesewas } = await settleCharge(transaction, {
    ...charge,
    remainderMethod: isPaidInCash ? 'cash' : charge.remainderMethod,
    driverId,
    destinationName: dropOff.name,
  });

  const isCashFallback = charge.remainderMethod === 'wallet' && cashDuePesewas > 0;
  const remainderMethod = isCashFallback ? 'cash' : charge.remainderMethod;
  await updateCharge(transaction, charge, {
    status: cashDuePesewas > 0 ? 'cashDue' : 'paid',
    paymentMethod: charge.paymentMethod === 'pass' ? 'pass' : remainderMethod,
    remainderMethod,
    isCashFallback,
    walletBalanceAfterPesewas: walletPaidPesewas > 0 ? balancePesewas : null,
    closedAt: transaction.now,
  });
  if (isCashFallback && !isPaidInCash) await notifyCashFallback(transaction, charge);
}

/** Completes the trip and settles every payer's charge. */
export async function completeLockedBooking(
  transaction: TransactionContext,
  lockedBooking: BookingRow,
  cashReceivedPesewas = 0,
): Promise<void> {
  const booking = await transitionBooking(transaction, lockedBooking, { type: 'complete' });
  const charges = await listCharges(transaction.database, booking.id);
  const chargesPaidInCash = await allocateReceivedCash(transaction.database, booking, charges, cashReceivedPesewas);
  for (const charge of charges) {
    await closeCharge(transaction, booking, charge, chargesPaidInCash.includes(charge));
  }
  await consumePasses(transaction, booking.id);
  if (booking.isGroup) await markInvitesPaid(transaction.database, booking.id);
  await releaseBooking(transaction, booking);
}
