import { calculatePassCover } from '@campus-ride/domain/fares/calculate-pass-cover';
import { getRemainderMethod } from '@campus-ride/domain/fares/get-remainder-method';
import type { PaymentChoice, PaymentMethod } from '@campus-ride/domain/fares/schemas';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingChargeRow, BookingRow } from '../../database/tables/bookings.ts';
import { publishResourceChange } from '../../realtime/user-messages.ts';
import { releasePasses, reservePass } from '../pass-records/pass-reservations.ts';
import { lockWallet } from '../wallet-records/queries.ts';
import { getPickupTime } from './booking-times.ts';
import type { BookingAccess } from './queries.ts';
import { refreshExpectedCash } from './refresh-expected-cash.ts';

interface NewCharge extends PaymentChoice {
  userId: string;
  sharePesewas: number;
}

export function calculateChargeAmounts(
  booking: BookingRow,
  paymentMethod: PaymentMethod,
  sharePesewas: number,
): Pick<BookingChargeRow, 'sharePesewas' | 'passCoverPesewas'> {
  return {
    sharePesewas,
    passCoverPesewas: paymentMethod === 'pass' ? calculatePassCover(booking.tariff, sharePesewas) : 0,
  };
}

async function refreshWalletPayers(transaction: TransactionContext, changedCharges: BookingChargeRow[]): Promise<void> {
  for (const { userId, remainderMethod, isCashFallback } of changedCharges) {
    if (remainderMethod === 'wallet' || isCashFallback) await refreshExpectedCash(transaction, userId);
  }
}

/** Makes `charge.userId` a payer of `booking`, and reserves their pass if they pay with one. */
export async function addCharge(
  transaction: TransactionContext,
  booking: BookingRow,
  charge: NewCharge,
): Promise<void> {
  const { userId, paymentMethod } = charge;
  const { id: bookingId, campusId } = booking;
  const remainderMethod = getRemainderMethod(charge);

  if (paymentMethod === 'pass') {
    await reservePass(transaction, bookingId, { userId, campusId, pickupAt: getPickupTime(booking) });
  }

  // Without the lock, a concurrent debit and this transaction could each miss the other's change.
  if (remainderMethod === 'wallet') await lockWallet(transaction.database, userId);

  const charges = await transaction.database
    .insertInto('bookingCharges')
    .values({
      bookingId,
      userId,
      paymentMethod,
      remainderMethod,
      ...calculateChargeAmounts(booking, paymentMethod, charge.sharePesewas),
    })
    .returningAll()
    .execute();
  await refreshWalletPayers(transaction, charges);
  publishResourceChange(transaction, userId, 'bookings');
}

export async function updateCharge(
  transaction: TransactionContext,
  { bookingId, userId }: BookingAccess,
  changes: Partial<Omit<BookingChargeRow, keyof BookingAccess | 'amountDuePesewas'>>,
): Promise<void> {
  const charges = await transaction.database
    .updateTable('bookingCharges')
    .set(changes)
    .where('bookingId', '=', bookingId)
    .where('userId', '=', userId)
    .returningAll()
    .execute();
  await refreshWalletPayers(transaction, charges);
}

/** Ends the user's access to the booking, and releases their pass. */
export async function removeCharge(
  transaction: TransactionContext,
  { bookingId, userId }: BookingAccess,
): Promise<void> {
  const charges = await transaction.database
    .deleteFrom('bookingCharges')
    .where('bookingId', '=', bookingId)
    .where('userId', '=', userId)
    .returningAll()
    .execute();
  await refreshWalletPayers(transaction, charges);
  await releasePasses(transaction, { bookingId, userId });
  publishResourceChange(transaction, userId, 'bookings');
}

export async function voidCharges(transaction: TransactionContext, bookingId: string): Promise<void> {
  const charges = await transaction.database
    .updateTable('bookingCharges')
    .set({ status: 'void', closedAt: transaction.now })
    .where('bookingId', '=', bookingId)
    .returningAll()
    .execute();
  await refreshWalletPayers(transaction, charges);
  await releasePasses(transaction, { bookingId });
}
