import type { Audience } from '@campus-ride/domain/announcements/schemas';
import type { Generated, Selectable } from 'kysely';

interface ServiceClosuresTable {
  id: Generated<string>;
  campusId: string;
  startsAt: Date;
  /** Exclusive. */
  endsAt: Date;
  message: string;
}

interface AnnouncementsTable {
  id: Generated<string>;
  campusId: string;
  audience: Audience;
  message: string;
  createdAt: Date;
  endsAt: Date;
  /** Pushes are enqueued in the order of user ids, and this is the last one so far. */
  lastPushedUserId: string | null;
}
export type AnnouncementRow = Selectable<AnnouncementsTable>;

export interface ServiceCalendarTables {
  serviceClosures: ServiceClosuresTable;
  announcements: AnnouncementsTable;
}
