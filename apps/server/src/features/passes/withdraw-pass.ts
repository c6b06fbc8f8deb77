import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { addMilliseconds } from '@campus-ride/domain/time/durations';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingChargeRow } from '../../database/tables/bookings.ts';
import { publishResourceChange } from '../../realtime/user-messages.ts';
import { getPickupTime } from '../booking-records/booking-times.ts';
import { updateCharge } from '../booking-records/charges.ts';
import { lockCampusAndBooking } from '../booking-records/lock-booking.ts';
import { markBookingChanged } from '../booking-records/update-booking.ts';
import { markDriverChanged } from '../drivers/mark-driver-changed.ts';
import { notifyUser } from '../notifications/notify-user.ts';
import { type StoredPassPurchase, calculateUnusedPart } from '../pass-records/pass-purchases.ts';
import { releasePasses, reservePass } from '../pass-records/pass-reservations.ts';
import { findUsablePass } from '../pass-records/queries.ts';

async function removeUnusedPart({ database, now }: TransactionContext, purchase: StoredPassPurchase): Promise<void> {
  const { terms, expiresAt } = purchase;
  const passUpdate = database.updateTable('passes').where('id', '=', purchase.passId);
  if (terms.kind === 'bundle') {
    await passUpdate.set({ ridesLeft: 0 }).execute();
    return;
  }

  const { durationMs } = calculateUnusedPart(purchase, now);
  await passUpdate
    .set((builder) => ({
      dayCount: builder('dayCount', '-', terms.dayCount),
      expiresAt: addMilliseconds(expiresAt ?? now, -durationMs),
    }))
    .execute();
}

/** Reserves a pass that is still usable, or else makes the whole share due by the charge's remainder method. */
async function replaceReservation(transaction: TransactionContext, charge: BookingChargeRow): Promise<void> {
  const { bookingId, userId, remainderMethod } = charge;
  const booking = await lockCampusAndBooking(transaction.database, bookingId);
  const trip = { userId, campusId: booking.campusId, pickupAt: getPickupTime(booking) };
  await releasePasses(transaction, { bookingId, userId });
  if (await findUsablePass(transaction.database, trip)) return reservePass(transaction, bookingId, trip);

  await updateCharge(transaction, charge, { paymentMethod: remainderMethod, passCoverPesewas: 0 });
  await markBookingChanged(transaction, bookingId);
  if (booking.driverId) await markDriverChanged(transaction, booking.driverId);

  const methodText = remainderMethod === 'cash' ? 'in cash' : 'from your wallet';
  await notifyUser(transaction, userId, {
    kind: 'walletUpdate',
    title: 'Your pass no longer covers a ride',
    body: `Your ride to ${booking.dropOff.name} now costs ${formatCedis(charge.sharePesewas)} ${methodText}.`,
    target: { type: 'booking', id: bookingId },
  });
}

/**
 * Removes the unused rides or days of `purchase`, once, and returns their value in pesewas. The caller holds the lock
 * of the pass's campus, and `lockWallet`.
 */
export async function withdrawPass(transaction: TransactionContext, purchase: StoredPassPurchase): Promise<number> {
  const { database, now } = transaction;
  if (purchase.unusedPesewas !== null) return purchase.unusedPesewas;

  const unusedPesewas = calculateUnusedPart(purchase, now).valuePesewas;
  await removeUnusedPart(transaction, purchase);
  await database
    .updateTable('passPurchases')
    .set({ unusedPesewas, withdrawnAt: now })
    .where('id', '=', purchase.id)
    .execute();

  const reservingBookingIds = database
    .selectFrom('passReservations')
    .select('bookingId')
    .where('passId', '=', purchase.passId)
    .where('consumedAt', 'is', null);
  const charges = await database
    .selectFrom('bookingCharges')
    .selectAll()
    .where('userId', '=', purchase.userId)
    .where('bookingId', 'in', reservingBookingIds)
    .execute();
  for (const charge of charges) await replaceReservation(transaction, charge);

  publishResourceChange(transaction, purchase.userId, 'passes');
  return unusedPesewas;
}
