import { ApiError } from '@campus-ride/domain/api/api-error';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import { lockUser } from '../auth/queries.ts';
import { isInProgress } from '../bookings/booking-times.ts';
import { lockCampuses } from '../bookings/lock-booking.ts';
import { listOpenBookings } from '../bookings/queries.ts';
import { listReceivedInvites } from '../groups/queries.ts';
import { declineInvite } from './answer-invite.ts';
import { cancelLockedBooking } from './cancel-booking.ts';

/** For account deletion: cancels the user's bookings and leaves their groups, or throws ACCOUNT_HAS_ACTIVE_RIDE. */
export async function cancelFutureRides(transaction: TransactionContext, userId: string): Promise<void> {
  const { database } = transaction;
  await lockUser(transaction, userId);
  const invites = await listReceivedInvites(database, userId, ['pending', 'accepted']);
  const campusIds = [...invites, ...(await listOpenBookings(database, userId))].map((row) => row.campusId);
  await lockCampuses(database, campusIds);

  // Dispatch may have started before the campus locks were granted, so the first read may be stale.
  const bookings = await listOpenBookings(database, userId);
  if (bookings.some(isInProgress))
    throw new ApiError('ACCOUNT_HAS_ACTIVE_RIDE', `user ${userId} has a booking in progress`);

  for (const invite of invites) await declineInvite(transaction, { inviteId: invite.id, inviteeId: userId });
  for (const booking of bookings.filter(({ riderId }) => riderId === userId)) {
    await cancelLockedBooking(transaction, booking, { type: 'cancel', reason: 'accountDeleted' });
  }
}
