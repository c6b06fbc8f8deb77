import { runInTransaction } from '../../database/run-in-transaction.ts';
import { defineWorker, type JobWorker } from '../../jobs/job-worker.ts';
import { pushAnnouncement, pushAnnouncementJob } from './push-announcement.ts';

export const announcementWorkers: JobWorker[] = [
  defineWorker(pushAnnouncementJob, (context, { announcementId }) =>
    runInTransaction(context, (transaction) => pushAnnouncement(transaction, announcementId)),
  ),
];
