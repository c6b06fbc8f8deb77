import type { JobWorker } from '../../jobs/job-worker.ts';
import { defineBookingWorker } from '../booking-records/define-booking-worker.ts';
import { expireGroupInvitesJob, expireGroupRequoteJob } from '../group-records/job-definitions.ts';
import { expireGroupInvites } from './group-invites.ts';
import { expireGroupRequote } from './group-requote.ts';

export const groupWorkers: JobWorker[] = [
  defineBookingWorker(expireGroupInvitesJob, expireGroupInvites),
  defineBookingWorker(expireGroupRequoteJob, expireGroupRequote),
];
