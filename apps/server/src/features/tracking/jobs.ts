import { addMilliseconds } from '@campus-ride/domain/time/durations';
import type { CoreContext } from '../../context.ts';
import { defineScheduledWorker, HOURLY_CRON, type JobWorker } from '../../jobs/job-worker.ts';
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
  defineScheduledWorker('delete-expired-tracking-links', HOURLY_CRON, deleteExpiredLinks),
];
