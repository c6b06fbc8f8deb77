import { defineScheduledWorker, defineWorker, EVERY_MINUTE_CRON, type JobWorker } from '../../jobs/job-worker.ts';
import { defineBookingWorker } from '../booking-records/define-booking-worker.ts';
import { announceExpectedCashJob } from '../booking-records/job-definitions.ts';
import { startScheduledSearchJob } from '../offers/job-definitions.ts';
import { announceExpectedCash } from './announce-expected-cash.ts';
import { sendBookingReminder } from './booking-reminder.ts';
import { endStaleBookings } from './end-stale-bookings.ts';
import { sendBookingReminderJob } from './job-definitions.ts';
import { startScheduledBooking } from './start-scheduled-booking.ts';

export const bookingWorkers: JobWorker[] = [
  defineWorker(sendBookingReminderJob, (context, { bookingId }) => sendBookingReminder(context, bookingId)),
  defineWorker(announceExpectedCashJob, announceExpectedCash),
  defineBookingWorker(startScheduledSearchJob, startScheduledBooking),
];

export const staleBookingWorker = defineScheduledWorker('end-stale-bookings', EVERY_MINUTE_CRON, endStaleBookings);
