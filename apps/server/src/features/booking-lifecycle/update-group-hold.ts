import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import { updateBooking } from '../bookings/update-booking.ts';
import { requestDispatch } from '../dispatch/request-dispatch.ts';
import { publishGroupChange } from '../groups/publish-group-change.ts';
import { getGroup, listPendingInvites } from '../groups/queries.ts';

/** Call after an acceptance or a confirmation. Requests dispatch once no invite or re-quote awaits an answer. */
export async function updateGroupHold(transaction: TransactionContext, lockedBooking: BookingRow): Promise<void> {
  const bookingId = lockedBooking.id;
  const group = await getGroup(transaction.database, bookingId);
  const pendingInvites = await listPendingInvites(transaction.database, bookingId);
  const isAwaitingGroup = pendingInvites.length > 0 || group.requoteDeadlineAt !== null;

  const booking = await updateBooking(transaction, bookingId, { isAwaitingGroup });
  await publishGroupChange(transaction, bookingId);
  if (!isAwaitingGroup) await requestDispatch(transaction, booking);
}
