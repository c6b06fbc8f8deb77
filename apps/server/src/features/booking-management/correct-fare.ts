import { sumAmounts } from '@campus-ride/domain/money/sum-amounts';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import { lockBookingInScope } from '../booking-records/lock-booking.ts';
import { confirmCashDue } from '../cash/record-cash-payment.ts';
import { reversePayerDebit } from '../cash/reverse-debit.ts';
import { refundBooking, type BookingRefundRequest, type BookingRefundResult } from '../refunds/refund-booking.ts';
import { recordBookingAction, type BookingActionRequest } from './record-booking-action.ts';

export async function refundFare(
  transaction: TransactionContext,
  request: BookingActionRequest & BookingRefundRequest,
): Promise<BookingRefundResult> {
  const booking = await lockBookingInScope(transaction.database, request.bookingId, request.actor);
  const result = await refundBooking(transaction, request);

  if (result.refunds.length > 0) {
    const details = { amountPesewas: sumAmounts(result.refunds), borneBy: request.borneBy };
    await recordBookingAction(transaction, request, booking, {
      action: 'booking.refund',
      requestId: request.id,
      details,
    });
  }
  return result;
}

/** Returns the confirmed amount in pesewas. */
export async function confirmFareCash(transaction: TransactionContext, request: BookingActionRequest): Promise<number> {
  const booking = await lockBookingInScope(transaction.database, request.bookingId, request.actor);
  const amountPesewas = await confirmCashDue(transaction, booking.id);
  await recordBookingAction(transaction, request, booking, {
    action: 'booking.confirmCash',
    details: { amountPesewas },
  });
  return amountPesewas;
}

/** Returns the reversed amount in pesewas. */
export async function reverseFareDebit(
  transaction: TransactionContext,
  request: BookingActionRequest & { payerId?: string },
): Promise<number> {
  const booking = await lockBookingInScope(transaction.database, request.bookingId, request.actor);
  const amountPesewas = await reversePayerDebit(transaction, request);
  await recordBookingAction(transaction, request, booking, {
    action: 'booking.reverseDebit',
    details: { amountPesewas },
  });
  return amountPesewas;
}
