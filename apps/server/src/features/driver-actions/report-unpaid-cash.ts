import type { TransactionContext } from '../../database/run-in-transaction.ts';
import { recordUnpaidCash } from '../debts/record-unpaid-cash.ts';
import { lockAssignedBooking } from './lock-assigned-booking.ts';

export async function reportUnpaidCash(
  transaction: TransactionContext,
  driverId: string,
  bookingId: string,
  cashChargeIds: string[],
): Promise<void> {
  await recordUnpaidCash(transaction, await lockAssignedBooking(transaction, driverId, bookingId), cashChargeIds);
}
