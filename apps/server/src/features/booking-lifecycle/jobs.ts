import { defineWorker, type JobWorker } from '../../jobs/job-worker.ts';
import { defineBookingWorker } from '../bookings/define-booking-worker.ts';
import { expireGroupInvitesJob, expireGroupRequoteJob } from '../groups/job-definitions.ts';
import { sendBookingReminder } from './booking-reminder.ts';
import { expireGroupInvites } from './group-invites.ts';
import { expireGroupRequote } from './group-requote.ts';
import { sendBookingReminderJob } from './job-definitions.ts';

export const bookingLifecycleWorkers: JobWorker[] = [
  defineWorker(sendBookingReminderJob, (context, { bookingId }) => sendBookingReminder(context, bookingId)),
  defineBookingWorker(expireGroupInvitesJob, expireGroupInvites),
  defineBookingWorker(expireGroupRequoteJob, expireGroupRequote),
];
