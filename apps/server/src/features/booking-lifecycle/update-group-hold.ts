import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import { updateBooking } from '../bookings/update-booking.ts';
import { requestDispatch } from '../dispatch/request-dispatch.ts';
import { publishGroupChange } from '../groups/publish-group-change.ts';
import { getGroup, hasOpenRequote, listPendingInvites } from '../groups/queries.ts';

/** Call after each change to a group. Dispatch is held while an invite is unanswered or a re-quote is unconfirmed. */
export async function updateGroupHold(transaction: TransactionContext, lockedBooking: BookingRow): Promise<void> {
  const bookingId = lockedBooking.id;
  const group = await getGroup(transaction.database, bookingId);
  const pendingInvites = await listPendingInvites(transaction.database, bookingId);
  const isAwaitingGroup = pendingInvites.length > 0 || hasOpenRequote(lockedBooking, group);

  const booking = await updateBooking(transaction, bookingId, { isAwaitingGroup });
  await publishGroupChange(transaction, bookingId);
  if (lockedBooking.isAwaitingGroup && !isAwaitingGroup) await requestDispatch(transaction, booking);
}
