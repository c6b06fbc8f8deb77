import type { InviteStatus } from '@campus-ride/domain/groups/schemas';
import type { Generated, Selectable } from 'kysely';

export interface BookingGroupRow {
  bookingId: string;
  /** The organiser's choice. The booking's `isShared` is false for four seats whatever was chosen. */
  isSharingRequested: boolean;
  /** The share that the organiser last agreed to. */
  confirmedSharePesewas: number;
  inviteDeadlineAt: Date;
  /** Set when a seat is dropped, and cleared when the organiser confirms the re-quote. */
  requoteDeadlineAt: Date | null;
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
