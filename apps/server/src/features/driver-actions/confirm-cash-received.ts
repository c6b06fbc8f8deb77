import type { TransactionContext } from '../../database/run-in-transaction.ts';
import { recordCashPayment } from '../cash/record-cash-payment.ts';
import { lockAssignedBooking } from './lock-assigned-booking.ts';

export async function confirmCashReceived(
  transaction: TransactionContext,
  driverId: string,
  bookingId: string,
  cashChargeIds: string[],
): Promise<void> {
  await recordCashPayment(transaction, await lockAssignedBooking(transaction, driverId, bookingId), cashChargeIds);
}
