import type { InviteStatus } from '@campus-ride/domain/groups/schemas';
import type { Generated, Selectable } from 'kysely';

export interface BookingGroupRow {
  bookingId: string;
  /** The organiser's choice. The booking's `isShared` is false for four seats whatever was chosen. */
  isSharingRequested: boolean;
  /** What the organiser last agreed to. A re-quote is open while it differs from the booking's `seatCount`. */
  confirmedSeatCount: number;
  confirmedSharePesewas: number;
  inviteDeadlineAt: Date;
}

interface GroupInvitesTable {
  id: Generated<string>;
  bookingId: string;
  inviteeId: string;
  status: Generated<InviteStatus>;
  sharePesewas: number;
}
export type GroupInviteRow = Selectable<GroupInvitesTable>;

export interface GroupTables {
  bookingGroups: BookingGroupRow;
  groupInvites: GroupInvitesTable;
}
