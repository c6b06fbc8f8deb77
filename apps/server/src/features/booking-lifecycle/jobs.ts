import { runInTransaction } from '../../database/run-in-transaction.ts';
import { defineWorker, type JobWorker } from '../../jobs/job-worker.ts';
import { lockCampusAndBooking } from '../bookings/lock-booking.ts';
import { expireGroupInvitesJob, expireGroupRequoteJob } from '../groups/job-definitions.ts';
import { sendBookingReminder, sendBookingReminderJob } from './booking-reminder.ts';
import { closeGroupInvites } from './group-invites.ts';
import { expireGroupRequote } from './group-requote.ts';

export const bookingLifecycleWorkers: JobWorker[] = [
  defineWorker(sendBookingReminderJob, (context, { bookingId }) => sendBookingReminder(context, bookingId)),
  defineWorker(expireGroupInvitesJob, (context, { bookingId }) =>
    runInTransaction(context, async (transaction) => {
      await closeGroupInvites(transaction, await lockCampusAndBooking(transaction.database, bookingId));
    }),
  ),
  defineWorker(expireGroupRequoteJob, (context, { bookingId }) =>
    runInTransaction(context, async (transaction) => {
      await expireGroupRequote(transaction, await lockCampusAndBooking(transaction.database, bookingId));
    }),
  ),
];
