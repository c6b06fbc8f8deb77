import { ApiError } from '@campus-ride/domain/api/api-error';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import { lockUser } from '../auth/queries.ts';
import { isInProgress } from '../booking-records/booking-times.ts';
import { lockCampusAndBooking, lockCampuses } from '../booking-records/lock-booking.ts';
import { listOpenBookings } from '../booking-records/queries.ts';
import { cancelBookings } from '../bookings/cancel-bookings.ts';
import { listReceivedInvites } from '../group-records/queries.ts';
import { declineInvite } from '../groups/group-invites.ts';

/**
 * Cancels the user's bookings before pickup and leaves their undispatched groups. For `accountDeleted`, a booking in
 * progress throws ACCOUNT_HAS_ACTIVE_RIDE instead. The campuses of their routines and their car are locked with the
 * others, so that the caller can pause routines and end their duty without taking a campus lock out of order.
 */
export async function cancelFutureBookings(
  transaction: TransactionContext,
  userId: string,
  reason: 'accountDeleted' | 'operator',
): Promise<void> {
  const { database } = transaction;
  await lockUser(transaction, userId);
  const invites = await listReceivedInvites(database, userId, ['pending', 'accepted']);
  const drivers = await database.selectFrom('drivers').select('campusId').where('userId', '=', userId).execute();
  const routines = await database.selectFrom('routines').select('campusId').where('riderId', '=', userId).execute();
  const campusIds = [...invites, ...drivers, ...routines, ...(await listOpenBookings(database, userId))].map(
    (row) => row.campusId,
  );
  await lockCampuses(database, campusIds);

  // Dispatch may have started before the campus locks were granted, so the first read may be stale.
  const bookings = await listOpenBookings(database, userId);
  if (reason === 'accountDeleted' && bookings.some(isInProgress)) {
    throw new ApiError('ACCOUNT_HAS_ACTIVE_RIDE', `user ${userId} has a booking in progress`);
  }

  for (const invite of invites) {
    const { searchStartedAt } = await lockCampusAndBooking(database, invite.bookingId);
    if (searchStartedAt === null) await declineInvite(transaction, { inviteId: invite.id, inviteeId: userId });
  }
  const bookingsAwaitingPickup = bookings.filter(
    ({ riderId, pickedUpAt }) => riderId === userId && pickedUpAt === null,
  );
  await cancelBookings(transaction, bookingsAwaitingPickup, { reason });
}
