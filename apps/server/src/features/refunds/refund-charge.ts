import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingRow, BookingChargeRow } from '../../database/tables/bookings.ts';
import { updateCharge } from '../booking-records/charges.ts';
import { assertAmountInRange } from '../ledger/assert-amount-in-range.ts';
import { notifyDriverOfBalance } from '../ledger/notify-of-balance.ts';
import { notifyUser } from '../notifications/notify-user.ts';
import { isCoveredByPassRefund } from '../pass-records/pass-purchases.ts';
import { restoreBundleRide } from '../pass-records/pass-reservations.ts';
import { lockWallet } from '../wallet-records/queries.ts';
import { type CorrectionRequest, recordCorrection } from './corrections.ts';
import { creditRider } from './credit-rider.ts';
import { getRefundedGoodwill } from './get-refunded-goodwill.ts';

interface ChargeRefund extends CorrectionRequest {
  booking: BookingRow;
  charge: BookingChargeRow;
  /** The driver who bears the refund. Null if the operator does. */
  driverId: string | null;
}

const BUNDLE_RIDE_TEXT = 'The ride is back in your bundle.';

async function postRefund(
  transaction: TransactionContext,
  { id, booking, charge, driverId }: ChargeRefund,
  amountPesewas: number,
  isBundleRideRestored: boolean,
): Promise<void> {
  const { userId } = charge;
  const amount = formatCedis(amountPesewas);
  const walletText = `${amount} was added to your wallet.`;
  await creditRider(transaction, {
    cause: { type: 'refund', causeId: id, userId },
    campusId: booking.campusId,
    source: driverId ? { account: 'driverRefunds', ownerId: driverId } : { account: 'refundExpense' },
    activity: {
      type: 'refund',
      amountPesewas,
      description: `Refund for ${booking.dropOff.name}`,
      bookingId: booking.id,
    },
    goodwillPesewas: await getRefundedGoodwill(transaction.database, { userId, subjectId: booking.id, amountPesewas }),
    notification: {
      title: amountPesewas < charge.amountDuePesewas ? 'Part of your fare was refunded' : 'Your ride was refunded',
      body: isBundleRideRestored ? `${walletText} ${BUNDLE_RIDE_TEXT}` : walletText,
    },
  });
  if (driverId === null) return;

  await notifyDriverOfBalance(transaction, driverId, {
    title: `${amount} was refunded from your balance`,
    body: `The operator refunded a rider for trip ${booking.supportReference}.`,
  });
}

/** Returns false if the charge used no bundle ride that can be restored. */
async function restoreUnrefundedRide(
  transaction: TransactionContext,
  { bookingId, userId }: BookingChargeRow,
): Promise<boolean> {
  const { closedAt } = await lockWallet(transaction.database, userId);
  if (closedAt || (await isCoveredByPassRefund(transaction.database, { bookingId, userId }))) return false;
  return restoreBundleRide(transaction, { bookingId, userId });
}

/** Refunds `amountPesewas`. Without it, refunds all that is left of the charge and restores its bundle ride. */
export async function refundCharge(transaction: TransactionContext, refund: ChargeRefund): Promise<void> {
  const { id, reason, charge, driverId } = refund;
  const { bookingId, userId } = charge;
  const refundablePesewas = charge.amountDuePesewas - charge.refundedPesewas;
  const amountPesewas = refund.amountPesewas ?? refundablePesewas;
  const isFullRefund = refund.amountPesewas === undefined;
  if (!isFullRefund) assertAmountInRange(amountPesewas, refundablePesewas, 'what was paid and not yet refunded');

  const isBundleRideRestored = isFullRefund && (await restoreUnrefundedRide(transaction, charge));
  if (amountPesewas === 0 && !isBundleRideRestored) return;

  if (amountPesewas > 0) {
    await postRefund(transaction, refund, amountPesewas, isBundleRideRestored);
  } else {
    await notifyUser(transaction, userId, {
      kind: 'walletUpdate',
      title: 'Your ride was refunded',
      body: BUNDLE_RIDE_TEXT,
      target: { type: 'booking', id: bookingId },
    });
  }

  const isNothingLeft = isFullRefund || (amountPesewas === refundablePesewas && charge.paymentMethod !== 'pass');
  await updateCharge(transaction, charge, {
    refundedPesewas: charge.refundedPesewas + amountPesewas,
    isBundleRideRestored,
    refundedAt: isNothingLeft ? transaction.now : null,
  });
  await recordCorrection(transaction, {
    id,
    userId,
    kind: 'fareRefund',
    subjectId: bookingId,
    amountPesewas,
    driverId,
    reason,
  });
}
