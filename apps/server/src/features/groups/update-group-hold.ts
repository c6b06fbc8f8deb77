import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import { updateBooking } from '../booking-records/update-booking.ts';
import { publishGroupChange } from '../group-records/publish-group-change.ts';
import { getGroup, listPendingInvites } from '../group-records/queries.ts';
import { requestDispatch } from '../offers/request-dispatch.ts';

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
