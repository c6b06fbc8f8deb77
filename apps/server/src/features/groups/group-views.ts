import { calculateGroupShares, calculateMaxMemberShare } from '@campus-ride/domain/fares/group-shares';
import { holdsSeat } from '@campus-ride/domain/groups/holds-seat';
import type { Group, GroupInvite } from '@campus-ride/domain/groups/schemas';
import type { Database } from '../../database/schema.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import type { BookingGroupRow, GroupInviteRow } from '../../database/tables/groups.ts';
import { getUser } from '../auth/queries.ts';
import { buildMemberLocations } from '../booking-records/location-views.ts';
import {
  createBookingNotFoundError,
  getBooking,
  getPayerBooking,
  type BookingAccess,
} from '../booking-records/queries.ts';
import { formatMemberName } from '../group-records/format-member-name.ts';
import { getGroup, getInvite, listInvites, listReceivedInvites, type InviteKey } from '../group-records/queries.ts';

const MAX_LISTED_INVITE_COUNT = 10;

async function buildGroupView(
  database: Database,
  booking: BookingRow,
  group: BookingGroupRow,
  viewerId: string,
): Promise<Group> {
  const organiser = await getUser(database, booking.riderId);
  const invites = await listInvites(database, booking.id);

  return {
    bookingId: booking.id,
    farePesewas: booking.farePesewas,
    organiser: {
      name: formatMemberName(organiser.name),
      isViewer: organiser.id === viewerId,
      isLate: booking.lateRiderIds.includes(organiser.id),
      sharePesewas: calculateGroupShares(booking.farePesewas, booking.seatCount).organiserSharePesewas,
    },
    members: invites.map((invite) => ({
      inviteId: invite.id,
      inviteeId: organiser.id === viewerId ? invite.inviteeId : null,
      name: formatMemberName(invite.inviteeName),
      isViewer: invite.inviteeId === viewerId,
      isLate: booking.lateRiderIds.includes(invite.inviteeId),
      status: invite.status,
      sharePesewas: holdsSeat(invite) ? invite.sharePesewas : null,
    })),
    inviteDeadlineAt: group.inviteDeadlineAt.toISOString(),
    requote:
      booking.endedAt === null && group.requoteDeadlineAt !== null
        ? { previousSharePesewas: group.confirmedSharePesewas, deadlineAt: group.requoteDeadlineAt.toISOString() }
        : null,
  };
}

async function buildInviteView(database: Database, invite: GroupInviteRow): Promise<GroupInvite> {
  const booking = await getBooking(database, invite.bookingId);
  const group = await getGroup(database, invite.bookingId);
  const { campusId, seatCount, isShared, routePolyline, tariff } = booking;

  return {
    id: invite.id,
    status: invite.status,
    campusId,
    ...buildMemberLocations(booking),
    seatCount,
    isShared,
    routePolyline,
    tariff,
    scheduledFor: booking.scheduledFor?.toISOString() ?? null,
    sharePesewas: invite.sharePesewas,
    maxSharePesewas: calculateMaxMemberShare(tariff, booking, { seatCount, isShared: group.isSharingRequested }),
    group: await buildGroupView(database, booking, group, invite.inviteeId),
  };
}

export async function getGroupView(database: Database, access: BookingAccess): Promise<Group> {
  const booking = await getPayerBooking(database, access);
  return buildGroupView(database, booking, await getGroup(database, booking.id), access.userId);
}

export async function getInviteView(database: Database, inviteKey: InviteKey): Promise<GroupInvite> {
  return buildInviteView(database, await getInvite(database, inviteKey));
}

export async function getBookingInviteView(database: Database, access: BookingAccess): Promise<GroupInvite> {
  const invites = await listInvites(database, access.bookingId);
  const invite = invites.find(({ inviteeId }) => inviteeId === access.userId);
  if (!invite) throw createBookingNotFoundError(access.bookingId);
  return buildInviteView(database, invite);
}

export async function listInviteViews(database: Database, inviteeId: string): Promise<GroupInvite[]> {
  const invites = await listReceivedInvites(database, inviteeId, ['pending']);
  return Promise.all(invites.slice(0, MAX_LISTED_INVITE_COUNT).map((invite) => buildInviteView(database, invite)));
}
