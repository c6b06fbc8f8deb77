import type { Audience } from '@campus-ride/domain/announcements/schemas';
import { ApiError } from '@campus-ride/domain/api/api-error';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { Database } from '../../database/schema.ts';
import type { AnnouncementRow } from '../../database/tables/service-calendar.ts';
import { broadcastResourceChange } from '../../realtime/user-messages.ts';
import { pushAnnouncementJob } from './push-announcement.ts';

export interface NewAnnouncement {
  id?: string;
  campusId: string;
  audience: Audience;
  message: string;
  endsAt: Date;
  isPushed: boolean;
}

/** The announcements that have not ended, for every audience, newest first. */
export function listAnnouncements(database: Database, campusId: string, now: Date): Promise<AnnouncementRow[]> {
  return database
    .selectFrom('announcements')
    .selectAll()
    .where('campusId', '=', campusId)
    .where('endsAt', '>', now)
    .orderBy('createdAt', 'desc')
    .execute();
}

/** Returns the announcement's id. */
export async function addAnnouncement(transaction: TransactionContext, announcement: NewAnnouncement): Promise<string> {
  const { database, now } = transaction;
  const { campusId, audience, message, endsAt, isPushed } = announcement;
  if (endsAt <= now) throw new ApiError('INVALID_REQUEST', `endsAt ${endsAt.toISOString()} must be in the future`);

  const { id } = await database
    .insertInto('announcements')
    .values({ id: announcement.id, campusId, audience, message, endsAt, createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  if (isPushed) await transaction.enqueueJob(pushAnnouncementJob, { announcementId: id });
  broadcastResourceChange(transaction, 'announcements');
  return id;
}

export async function removeAnnouncement(transaction: TransactionContext, announcementId: string): Promise<void> {
  await transaction.database
    .deleteFrom('announcements')
    .where('id', '=', announcementId)
    .returning('id')
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', `announcement ${announcementId} does not exist`));
  broadcastResourceChange(transaction, 'announcements');
}
