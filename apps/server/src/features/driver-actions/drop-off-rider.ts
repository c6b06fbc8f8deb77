import type { TransactionContext } from '../../database/run-in-transaction.ts';
import { completeLockedBooking } from '../bookings/complete-booking.ts';
import { lockAssignedBooking } from './lock-assigned-booking.ts';

export async function dropOffRider(
  transaction: TransactionContext,
  driverId: string,
  bookingId: string,
  cashChargeIds?: string[],
): Promise<void> {
  const booking = await lockAssignedBooking(transaction, driverId, bookingId);
  if (booking.endedAt === null) await completeLockedBooking(transaction, booking, cashChargeIds);
}
