import { ApiError } from '@campus-ride/domain/api/api-error';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingChargeRow, BookingRow } from '../../database/tables/bookings.ts';
import { updateCharge } from '../booking-records/charges.ts';
import { lockCampusAndBooking } from '../booking-records/lock-booking.ts';
import { listCharges } from '../booking-records/queries.ts';
import { markBookingChanged } from '../booking-records/update-booking.ts';
import { notifyUser } from '../notifications/notify-user.ts';
import { restoreBundleRide } from '../pass-records/pass-reservations.ts';
import { lockWallet } from '../wallet-records/queries.ts';
import { refundPayer } from './refund-payer.ts';

interface Refund {
  userId: string;
  amountPesewas: number;
  isBundleRideRestored: boolean;
  /** The account is deleted, so the amount is a refund due. */
  isWalletClosed: boolean;
}

function formatRefund({ amountPesewas, isBundleRideRestored }: Refund): string {
  const sentences = [];
  if (amountPesewas > 0) sentences.push(`${formatCedis(amountPesewas)} was added to your wallet.`);
  if (isBundleRideRestored) sentences.push('The ride is back in your bundle.');
  return sentences.join(' ');
}

/** Returns null if a pass covered the whole charge and no bundle ride can be restored. */
async function refundCharge(
  transaction: TransactionContext,
  booking: BookingRow,
  charge: BookingChargeRow,
): Promise<Refund | null> {
  const { database, now } = transaction;
  const { bookingId, userId, amountDuePesewas: amountPesewas } = charge;
  const isWalletClosed = (await lockWallet(database, userId)).closedAt !== null;
  const isBundleRideRestored = !isWalletClosed && (await restoreBundleRide(transaction, { bookingId, userId }));
  if (amountPesewas === 0 && !isBundleRideRestored) return null;

  if (amountPesewas > 0) {
    await refundPayer(transaction, charge, {
      type: 'refund',
      source: { account: 'refundExpense' },
      description: `Refund for ${booking.dropOff.name}`,
    });
  }
  await updateCharge(transaction, charge, { refundedAt: now });

  const refund = { userId, amountPesewas, isBundleRideRestored, isWalletClosed };
  if (isWalletClosed) return refund;

  await notifyUser(transaction, userId, {
    kind: 'walletUpdate',
    title: 'Your ride was refunded',
    body: formatRefund(refund),
    target: { type: 'wallet' },
  });
  return refund;
}

/**
 * Credits each payer's wallet with what they paid by wallet or cash, once. The driver keeps the earnings. Cash that the
 * driver has not confirmed may be unpaid, so its payers are only listed, and a later call can refund them.
 */
export async function refundBooking(
  transaction: TransactionContext,
  bookingId: string,
): Promise<{ refunds: Refund[]; unconfirmedPayerIds: string[] }> {
  const booking = await lockCampusAndBooking(transaction.database, bookingId);
  if (booking.status !== 'completed') {
    throw new ApiError('BOOKING_STATUS_CONFLICT', `booking ${bookingId} is ${booking.status}, so nothing was charged`);
  }

  const charges = (await listCharges(transaction.database, bookingId)).filter(({ refundedAt }) => refundedAt === null);
  if (charges.length === 0) throw new ApiError('BOOKING_STATUS_CONFLICT', `booking ${bookingId} is already refunded`);

  const paidCharges = charges.filter(({ status }) => status === 'paid');
  const refunds = await Array.fromAsync(paidCharges, (charge) => refundCharge(transaction, booking, charge));
  await markBookingChanged(transaction, bookingId);
  return {
    refunds: refunds.filter((refund) => refund !== null),
    unconfirmedPayerIds: charges.filter(({ status }) => status === 'cashDue').map(({ userId }) => userId),
  };
}
