import { authWorkers } from './features/auth/jobs.ts';
import { bookingLifecycleWorkers } from './features/booking-lifecycle/jobs.ts';
import { callWorkers } from './features/calls/jobs.ts';
import { dispatchWorkers } from './features/dispatch/jobs.ts';
import { driverWorkers } from './features/drivers/jobs.ts';
import { notificationWorkers } from './features/notifications/jobs.ts';
import { paymentWorkers } from './features/payments/jobs.ts';
import { routineWorkers } from './features/routines/jobs.ts';
import { smsWorkers } from './features/sms/jobs.ts';
import { sosWorkers } from './features/sos/jobs.ts';
import { trackingWorkers } from './features/tracking/jobs.ts';
import type { JobWorker } from './jobs/job-worker.ts';
import { rateLimitWorkers } from './rate-limits/jobs.ts';

export const WORKERS: JobWorker[] = [
  ...authWorkers,
  ...bookingLifecycleWorkers,
  ...callWorkers,
  ...dispatchWorkers,
  ...driverWorkers,
  ...notificationWorkers,
  ...paymentWorkers,
  ...routineWorkers,
  ...smsWorkers,
  ...sosWorkers,
  ...trackingWorkers,
  ...rateLimitWorkers,
];
