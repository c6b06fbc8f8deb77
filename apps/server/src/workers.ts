import { announcementWorkers } from './features/announcements/jobs.ts';
import { authWorkers } from './features/auth/jobs.ts';
import { endStaleBookingsBefore } from './features/bookings/end-stale-bookings.ts';
import { bookingWorkers, staleBookingWorker } from './features/bookings/jobs.ts';
import { callWorkers } from './features/calls/jobs.ts';
import { chargebackWorkers } from './features/chargebacks/jobs.ts';
import { driverWorkers } from './features/drivers/jobs.ts';
import { groupWorkers } from './features/groups/jobs.ts';
import { guestSmsWorkers } from './features/guest-sms/jobs.ts';
import { incidentWorkers } from './features/incidents/jobs.ts';
import { messageWorkers } from './features/messages/jobs.ts';
import { ledgerAuditWorkers } from './features/money-management/jobs.ts';
import { notificationWorkers } from './features/notifications/jobs.ts';
import { offerWorkers } from './features/offers/jobs.ts';
import { paymentWorkers } from './features/payments/jobs.ts';
import { payoutWorkers } from './features/payouts/jobs.ts';
import { rankingWorkers } from './features/ranking/jobs.ts';
import { rideCheckWorkers } from './features/ride-checks/jobs.ts';
import { rideMonitoringWorkers } from './features/ride-monitoring/jobs.ts';
import { rideWorkers } from './features/rides/jobs.ts';
import { roadClosureWorkers } from './features/road-closures/jobs.ts';
import { routineWorkers } from './features/routines/jobs.ts';
import { smsWorkers } from './features/sms/jobs.ts';
import { sosWorkers } from './features/sos/jobs.ts';
import { staffBookingWorkers } from './features/staff-bookings/jobs.ts';
import { trackingWorkers } from './features/tracking/jobs.ts';
import { idempotencyWorkers } from './idempotency/jobs.ts';
import type { JobWorker } from './jobs/job-worker.ts';
import { rateLimitWorkers } from './rate-limits/jobs.ts';
import { retiredWorkers } from './retired-workers.ts';

export const WORKERS: JobWorker[] = [
  ...announcementWorkers,
  ...authWorkers,
  ...bookingWorkers.map(endStaleBookingsBefore),
  staleBookingWorker,
  ...callWorkers,
  ...chargebackWorkers,
  ...driverWorkers,
  ...groupWorkers.map(endStaleBookingsBefore),
  ...guestSmsWorkers,
  ...incidentWorkers,
  ...idempotencyWorkers,
  ...messageWorkers,
  ...ledgerAuditWorkers,
  ...notificationWorkers,
  ...offerWorkers.map(endStaleBookingsBefore),
  ...paymentWorkers,
  ...payoutWorkers,
  ...rankingWorkers,
  ...rideCheckWorkers,
  ...rideMonitoringWorkers.map(endStaleBookingsBefore),
  ...rideWorkers,
  ...roadClosureWorkers,
  ...routineWorkers,
  ...smsWorkers,
  ...sosWorkers,
  ...staffBookingWorkers,
  ...trackingWorkers,
  ...rateLimitWorkers,
  ...retiredWorkers,
];
