import { ApiError } from '@campus-ride/domain/api/api-error';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingRow, BookingChargeRow } from '../../database/tables/bookings.ts';
import { updateCharge } from '../booking-records/charges.ts';
import { getDriverId } from '../booking-records/get-driver-id.ts';
import { lockBookingInScope } from '../booking-records/lock-booking.ts';
import { listCharges } from '../booking-records/queries.ts';
import { markBookingChanged } from '../booking-records/update-booking.ts';
import { buildCashFallback } from '../bookings/complete-booking.ts';
import type { CampusScope } from '../campuses/campus-scope.ts';
import { resolveMoneyIncident } from '../incident-records/resolve-money-incident.ts';
import { creditRider } from '../refunds/credit-rider.ts';
import { getRefundedGoodwill } from '../refunds/get-refunded-goodwill.ts';

/** Returns the wallet debit of `charge` to its payer, and records that the driver collected the amount in cash. */
export async function reverseDebit(
  transaction: TransactionContext,
  booking: BookingRow,
  charge: BookingChargeRow,
): Promise<void> {
  const { bookingId, userId, amountDuePesewas: amountPesewas } = charge;
  await creditRider(transaction, {
    cause: { type: 'debitReversal', causeId: bookingId, userId },
    campusId: booking.campusId,
    source: { account: 'driverCash', ownerId: getDriverId(booking) },
    activity: { type: 'refund', amountPesewas, description: 'Fare returned: paid in cash', bookingId },
    goodwillPesewas: await getRefundedGoodwill(transaction.database, { userId, subjectId: bookingId, amountPesewas }),
    notification: {
      title: `${formatCedis(amountPesewas)} is back in your wallet`,
      body: 'The driver was paid in cash, so we returned the fare.',
    },
  });
  await updateCharge(transaction, charge, buildCashFallback(charge));
  await resolveMoneyIncident(transaction, {
    kind: 'lateCashConfirmation',
    sourceId: charge.chargeId,
    message: 'The debit was reversed.',
  });
}

export function isWalletDebited({ status, remainderMethod, amountDuePesewas }: BookingChargeRow): boolean {
  return status === 'paid' && remainderMethod === 'wallet' && amountDuePesewas > 0;
}

/** The operator's reversal, for a cash confirmation that came too late to cause one. Returns the amount in pesewas. */
export async function reversePayerDebit(
  transaction: TransactionContext,
  request: CampusScope & { bookingId: string; payerId?: string },
): Promise<number> {
  const { bookingId, payerId } = request;
  const booking = await lockBookingInScope(transaction.database, bookingId, request);
  const [charge, ...otherCharges] = (await listCharges(transaction.database, bookingId))
    .filter(isWalletDebited)
    .filter(({ userId }) => payerId === undefined || userId === payerId);
  if (!charge) throw new ApiError('NOTHING_TO_CORRECT', `booking ${bookingId} has no wallet debit to reverse`);
  if (otherCharges.length > 0)
    throw new ApiError('INVALID_REQUEST', `booking ${bookingId} has several debits, so a payer is required`);

  await reverseDebit(transaction, booking, charge);
  await markBookingChanged(transaction, bookingId);
  return charge.amountDuePesewas;
}
