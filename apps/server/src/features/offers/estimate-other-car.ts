import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import { matchBookings } from './match-bookings.ts';

/** The time until the pickup by the car that a rematch would be offered to, or null if no other car can take it. */
export async function estimateOtherCarPickupSeconds(
  transaction: TransactionContext,
  lockedBooking: BookingRow,
): Promise<number | null> {
  const [match] = await matchBookings(transaction, [lockedBooking]);
  return match?.assignment.pickupSeconds ?? null;
}
