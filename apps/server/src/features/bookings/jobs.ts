import { defineWorker, type JobWorker } from '../../jobs/job-worker.ts';
import { defineBookingWorker } from '../booking-records/define-booking-worker.ts';
import { startScheduledSearchJob } from '../offers/job-definitions.ts';
import { sendBookingReminder } from './booking-reminder.ts';
import { sendBookingReminderJob } from './job-definitions.ts';
import { startScheduledBooking } from './start-scheduled-booking.ts';

export const bookingWorkers: JobWorker[] = [
  defineWorker(sendBookingReminderJob, (context, { bookingId }) => sendBookingReminder(context, bookingId)),
  defineBookingWorker(startScheduledSearchJob, startScheduledBooking),
];
