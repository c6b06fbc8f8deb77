import type { BookingRequest } from '@campus-ride/domain/bookings/schemas';
import { calculateGroupShares } from '@campus-ride/domain/fares/group-shares';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { formatDateAndTime } from '@campus-ride/domain/time/campus-time';
import { HOUR_MS } from '@campus-ride/domain/time/durations';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import type { GroupInviteRow } from '../../database/tables/groups.ts';
import { enforceRateLimit, type RateLimit } from '../../rate-limits/consume-rate-limit.ts';
import { publishResourceChange } from '../../realtime/user-messages.ts';
import { getUser } from '../auth/queries.ts';
import { notifyUser } from '../notifications/notify-user.ts';
import { assertInvitable } from './assert-invitable.ts';
import { formatMemberName } from './format-member-name.ts';
import { calculateInviteDeadline } from './group-deadlines.ts';
import { expireGroupInvitesJob } from './job-definitions.ts';

// Each group sends notifications to other users.
const GROUP_RATE_LIMIT: RateLimit = { name: 'group-bookings', maxCount: 10, windowMs: HOUR_MS };

async function notifyInvitees(
  transaction: TransactionContext,
  booking: BookingRow,
  invites: GroupInviteRow[],
): Promise<void> {
  const organiser = await getUser(transaction.database, booking.riderId);
  const pickupTime = booking.scheduledFor ? formatDateAndTime(booking.scheduledFor) : 'Leaving now';

  for (const invite of invites) {
    publishResourceChange(transaction, invite.inviteeId, 'groupInvites');
    await notifyUser(transaction, invite.inviteeId, {
      kind: 'groupInvite',
      title: `${formatMemberName(organiser.name)} invited you to a ride`,
      body: `${booking.pickup.name} to ${booking.dropOff.name}. ${pickupTime}. Your share is ${formatCedis(invite.sharePesewas)}.`,
      target: { type: 'groupInvite', id: invite.id },
    });
  }
}

export async function createGroup(
  transaction: TransactionContext,
  booking: BookingRow,
  { inviteeIds, isShared }: Pick<BookingRequest, 'inviteeIds' | 'isShared'>,
): Promise<void> {
  const { database, now } = transaction;
  const { id: bookingId, riderId, campusId, seatCount } = booking;
  await enforceRateLimit(database, GROUP_RATE_LIMIT, riderId, now);

  const users = await database.selectFrom('users').selectAll().where('id', 'in', inviteeIds).execute();
  for (const inviteeId of inviteeIds) {
    const invitee = users.find((user) => user.id === inviteeId);
    assertInvitable(invitee, { id: riderId, campusId });
  }

  const { organiserSharePesewas, memberSharePesewas } = calculateGroupShares(booking.farePesewas, seatCount);
  const inviteDeadlineAt = calculateInviteDeadline(booking);
  await database
    .insertInto('bookingGroups')
    .values({
      bookingId,
      isSharingRequested: isShared,
      confirmedSharePesewas: organiserSharePesewas,
      inviteDeadlineAt,
    })
    .execute();
  const invites = await database
    .insertInto('groupInvites')
    .values(inviteeIds.map((inviteeId) => ({ bookingId, inviteeId, sharePesewas: memberSharePesewas })))
    .returningAll()
    .execute();

  await transaction.enqueueJob(expireGroupInvitesJob, { bookingId }, { startAfter: inviteDeadlineAt });
  await notifyInvitees(transaction, booking, invites);
}
