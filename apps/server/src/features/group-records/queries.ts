import { ApiError } from '@campus-ride/domain/api/api-error';
import type { InviteStatus } from '@campus-ride/domain/groups/schemas';
import type { Database } from '../../database/schema.ts';
import type { BookingGroupRow, GroupInviteRow } from '../../database/tables/groups.ts';

export interface InviteKey {
  inviteId: string;
  inviteeId: string;
}

export function getGroup(database: Database, bookingId: string): Promise<BookingGroupRow> {
  return database
    .selectFrom('bookingGroups')
    .selectAll()
    .where('bookingId', '=', bookingId)
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', `booking ${bookingId} has no group`));
}

export function getInvite(database: Database, { inviteId, inviteeId }: InviteKey): Promise<GroupInviteRow> {
  return database
    .selectFrom('groupInvites')
    .selectAll()
    .where('id', '=', inviteId)
    .where('inviteeId', '=', inviteeId)
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', `invite ${inviteId} does not exist`));
}

export function listInvites(
  database: Database,
  bookingId: string,
): Promise<(GroupInviteRow & { inviteeName: string | null })[]> {
  return database
    .selectFrom('groupInvites')
    .innerJoin('users', 'users.id', 'groupInvites.inviteeId')
    .selectAll('groupInvites')
    .select('users.name as inviteeName')
    .where('bookingId', '=', bookingId)
    .orderBy('users.name')
    .orderBy('groupInvites.id')
    .execute();
}

export async function listPendingInvites(database: Database, bookingId: string): Promise<GroupInviteRow[]> {
  const invites = await listInvites(database, bookingId);
  return invites.filter((invite) => invite.status === 'pending');
}

/** The user's invites to open bookings, ordered by deadline. */
export function listReceivedInvites(
  database: Database,
  inviteeId: string,
  statuses: InviteStatus[],
): Promise<(GroupInviteRow & { campusId: string })[]> {
  return database
    .selectFrom('groupInvites')
    .innerJoin('bookingGroups', 'bookingGroups.bookingId', 'groupInvites.bookingId')
    .innerJoin('bookings', 'bookings.id', 'groupInvites.bookingId')
    .selectAll('groupInvites')
    .select('bookings.campusId')
    .where('inviteeId', '=', inviteeId)
    .where('groupInvites.status', 'in', statuses)
    .where('bookings.endedAt', 'is', null)
    .orderBy('inviteDeadlineAt')
    .execute();
}

export async function updateInvites(
  database: Database,
  invites: GroupInviteRow[],
  changes: Partial<Pick<GroupInviteRow, 'status' | 'sharePesewas'>>,
): Promise<void> {
  if (invites.length === 0) return;

  const inviteIds = invites.map((invite) => invite.id);
  await database.updateTable('groupInvites').set(changes).where('id', 'in', inviteIds).execute();
}

/** Marks the invite of each member whose charge is paid. */
export async function markInvitesPaid(database: Database, bookingId: string): Promise<void> {
  await database
    .updateTable('groupInvites')
    .set({ status: 'paid' })
    .where('bookingId', '=', bookingId)
    .where('inviteeId', 'in', (builder) =>
      builder
        .selectFrom('bookingCharges')
        .select('userId')
        .where('bookingId', '=', bookingId)
        .where('status', '=', 'paid'),
    )
    .execute();
}
