import { addMilliseconds } from '@campus-ride/domain/time/durations';
import type { CoreContext } from '../../context.ts';
import { defineScheduledWorker, defineWorker, HOURLY_CRON, type JobWorker } from '../../jobs/job-worker.ts';
import { sendGuestSmsJob } from '../booking-records/job-definitions.ts';
import { sendRideCheckSmsJob } from '../ride-checks/job-definitions.ts';
import { applyGuestSmsReportJob } from '../sms/job-definitions.ts';
import { sendRideCheckSms } from './guest-ride-check.ts';
import { applyGuestSmsReport, sendGuestSms } from './send-guest-sms.ts';
import { LINK_LIFETIME_AFTER_RIDE_MS } from './tracking-links.ts';

async function deleteExpiredLinks({ database, clock }: CoreContext): Promise<void> {
  const cutoff = addMilliseconds(clock.now(), -LINK_LIFETIME_AFTER_RIDE_MS);
  await database
    .deleteFrom('trackingLinks')
    .using('bookings')
    .whereRef('bookings.id', '=', 'trackingLinks.bookingId')
    .where('bookings.endedAt', '<=', cutoff)
    .where(
      'bookings.id',
      'not in',
      database.selectFrom('rideChecks').select('bookingId').where('createdAt', '>', cutoff),
    )
    .execute();
}

export const trackingWorkers: JobWorker[] = [
  defineWorker(sendGuestSmsJob, sendGuestSms),
  defineWorker(applyGuestSmsReportJob, applyGuestSmsReport),
  defineWorker(sendRideCheckSmsJob, sendRideCheckSms),
  defineScheduledWorker('delete-expired-tracking-links', HOURLY_CRON, deleteExpiredLinks),
];
