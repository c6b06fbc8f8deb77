import { idSchema } from '@campus-ride/domain/api/endpoint';
import { addMilliseconds, SECOND_MS } from '@campus-ride/domain/time/durations';
import { z } from 'zod';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { Database } from '../../database/schema.ts';
import type { AnnouncementRow } from '../../database/tables/service-calendar.ts';
import { defineJob } from '../../jobs/job-definition.ts';
import { enqueuePush } from '../notifications/send-push.ts';

// Small, spaced batches keep a campus-wide push from delaying the pushes of rides in progress.
const BATCH_SIZE = 50;
const BATCH_INTERVAL_MS = 2 * SECOND_MS;

export const pushAnnouncementJob = defineJob({
  name: 'push-announcement',
  payloadSchema: z.object({ announcementId: idSchema }),
});

interface Recipient {
  id: string;
  riderCampusId: string | null;
  driverCampusId: string | null;
}

function listNextRecipients(database: Database, { campusId, lastPushedUserId }: AnnouncementRow): Promise<Recipient[]> {
  const query = database
    .selectFrom('users')
    .leftJoin('drivers', (join) => join.onRef('drivers.userId', '=', 'users.id').on('drivers.suspendedAt', 'is', null))
    .select(['users.id', 'users.campusId as riderCampusId', 'drivers.campusId as driverCampusId'])
    .where((builder) => builder.or({ 'users.campusId': campusId, 'drivers.campusId': campusId }))
    .orderBy('users.id')
    .limit(BATCH_SIZE);
  return (lastPushedUserId ? query.where('users.id', '>', lastPushedUserId) : query).execute();
}

/** Enqueues one batch of pushes and the job for the next. A job that runs twice continues, and repeats no push. */
export async function pushAnnouncement(transaction: TransactionContext, announcementId: string): Promise<void> {
  const { database, now } = transaction;
  const announcement = await database
    .selectFrom('announcements')
    .selectAll()
    .where('id', '=', announcementId)
    .where('endsAt', '>', now)
    .forUpdate()
    .executeTakeFirst();
  if (!announcement) return;

  const recipients = await listNextRecipients(database, announcement);
  const lastPushedUserId = recipients.at(-1)?.id;
  if (!lastPushedUserId) return;

  const { campusId, audience, message, endsAt } = announcement;
  const push = { title: 'Campus Ride', body: message, channel: 'updates', expiresAt: endsAt } as const;
  for (const { id, riderCampusId, driverCampusId } of recipients) {
    if (audience !== 'drivers' && riderCampusId === campusId) {
      await enqueuePush(transaction, id, { ...push, target: { type: 'home' } });
    }
    if (audience !== 'riders' && driverCampusId === campusId) {
      await enqueuePush(transaction, id, { ...push, target: { type: 'drive' } });
    }
  }

  await database.updateTable('announcements').set({ lastPushedUserId }).where('id', '=', announcementId).execute();
  const startAfter = addMilliseconds(now, BATCH_INTERVAL_MS);
  await transaction.enqueueJob(pushAnnouncementJob, { announcementId }, { startAfter });
}
