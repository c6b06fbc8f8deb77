import { defineScheduledWorker, HOURLY_CRON, type JobWorker } from '../../jobs/job-worker.ts';
import { deleteExpiredRemovals } from './booking-removals.ts';
import { deleteExpiredRidePositions } from './position-history.ts';

export const rideWorkers: JobWorker[] = [
  defineScheduledWorker('delete-expired-ride-records', HOURLY_CRON, async (context) => {
    await deleteExpiredRidePositions(context);
    await deleteExpiredRemovals(context);
  }),
];
