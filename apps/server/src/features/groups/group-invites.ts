import { ApiError } from '@campus-ride/domain/api/api-error';
import type { PaymentChoice } from '@campus-ride/domain/fares/schemas';
import { holdsSeat } from '@campus-ride/domain/groups/holds-seat';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import type { GroupInviteRow } from '../../database/tables/groups.ts';
import { lockUser } from '../auth/queries.ts';
import { addCharge } from '../booking-records/charges.ts';
import { lockCampusAndBooking } from '../booking-records/lock-booking.ts';
import { assertNoOverlap } from '../bookings/booking-limits.ts';
import { assertBelowDebtLimit } from '../debt-records/queries.ts';
import { dropLateMembers } from '../group-records/drop-late-members.ts';
import { dropSeats } from '../group-records/drop-seats.ts';
import { getGroup, getInvite, listPendingInvites, updateInvites, type InviteKey } from '../group-records/queries.ts';
import { updateGroupHold } from './update-group-hold.ts';

async function lockInvite(
  transaction: TransactionContext,
  inviteKey: InviteKey,
): Promise<{ booking: BookingRow; invite: GroupInviteRow }> {
  await lockUser(transaction, inviteKey.inviteeId);
  const { bookingId } = await getInvite(transaction.database, inviteKey);
  const booking = await lockCampusAndBooking(transaction.database, bookingId);
  // The booking's lock guards its invites, so the first read may be stale.
  return { booking, invite: await getInvite(transaction.database, inviteKey) };
}

export async function acceptInvite(
  transaction: TransactionContext,
  inviteKey: InviteKey,
  payment: PaymentChoice,
): Promise<void> {
  const { booking, invite } = await lockInvite(transaction, inviteKey);
  if (invite.status === 'accepted' || invite.status === 'paid') return;

  const group = await getGroup(transaction.database, booking.id);
  if (invite.status !== 'pending' || transaction.now >= group.inviteDeadlineAt) {
    throw new ApiError('INVITE_CLOSED', `invite ${invite.id} can no longer be accepted`);
  }
  await assertBelowDebtLimit(transaction.database, invite.inviteeId);
  await assertNoOverlap(transaction, invite.inviteeId, booking.scheduledFor);

  await addCharge(transaction, booking, { ...payment, userId: invite.inviteeId, sharePesewas: invite.sharePesewas });
  await updateInvites(transaction.database, [invite], { status: 'accepted' });
  await updateGroupHold(transaction, booking);
}

/** Declines a pending invite, or withdraws from an accepted one. */
export async function declineInvite(transaction: TransactionContext, inviteKey: InviteKey): Promise<void> {
  const { booking, invite } = await lockInvite(transaction, inviteKey);
  if (!holdsSeat(invite) || booking.endedAt !== null) return;
  if (booking.searchStartedAt !== null) {
    throw new ApiError('GROUP_ALREADY_DISPATCHED', `dispatch of booking ${booking.id} has started`);
  }

  await dropSeats(transaction, booking, [invite], invite.status === 'pending' ? 'declined' : 'withdrawn');
}

export async function expireGroupInvites(transaction: TransactionContext, lockedBooking: BookingRow): Promise<void> {
  const pendingInvites = await listPendingInvites(transaction.database, lockedBooking.id);
  await dropSeats(transaction, lockedBooking, pendingInvites, 'expired');
}

/** Drops the members that the organiser is waiting for. Members are late only once every invite is answered. */
export function dropAwaitedMembers(transaction: TransactionContext, lockedBooking: BookingRow): Promise<void> {
  return lockedBooking.isAwaitingGroup
    ? expireGroupInvites(transaction, lockedBooking)
    : dropLateMembers(transaction, lockedBooking);
}
