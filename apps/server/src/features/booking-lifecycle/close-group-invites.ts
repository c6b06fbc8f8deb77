import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import { dropSeats } from '../groups/drop-seats.ts';
import { listPendingInvites } from '../groups/queries.ts';
import { updateGroupHold } from './update-group-hold.ts';

/** Drops the seat of each unanswered invite. */
export async function closeGroupInvites(transaction: TransactionContext, lockedBooking: BookingRow): Promise<void> {
  const pendingInvites = await listPendingInvites(transaction.database, lockedBooking.id);
  if (pendingInvites.length === 0) return;
  await updateGroupHold(transaction, await dropSeats(transaction, lockedBooking, pendingInvites, 'expired'));
}
