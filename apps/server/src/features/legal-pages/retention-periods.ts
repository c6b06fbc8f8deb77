import { INCIDENT_RETENTION_MS } from '@campus-ride/domain/incidents/incident-retention';
import { MESSAGE_RETENTION_DAYS } from '@campus-ride/domain/messages/schemas';
import { SOS_LINK_LIFETIME_MS } from '@campus-ride/domain/sos/schemas';
import { formatCount } from '@campus-ride/domain/text/format-count';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import { COMPLETED_JOB_RETENTION_SECONDS } from '../../jobs/create-queues.ts';
import { CHALLENGE_RETENTION_MS } from '../auth/jobs.ts';
import { CALL_RETENTION_MS } from '../calls/jobs.ts';
import { DRIVER_POSITION_RETENTION_MS } from '../drivers/delete-expired-positions.ts';
import { NOTIFICATION_RETENTION_MS } from '../notifications/jobs.ts';
import { OFFER_RETENTION_MS } from '../offers/jobs.ts';
import { RIDE_POSITION_RETENTION_MS } from '../rides/position-history.ts';
import { SMS_RETENTION_MS } from '../sms/jobs.ts';
import { ACCOUNTLESS_RETENTION_MS } from '../staff-bookings/erase-accountless-users.ts';
import { LINK_LIFETIME_AFTER_RIDE_MS } from '../tracking/tracking-links.ts';

function formatPeriod(durationMs: number): string {
  if (durationMs % DAY_MS === 0) return formatCount(durationMs / DAY_MS, 'day');
  if (durationMs % HOUR_MS === 0) return formatCount(durationMs / HOUR_MS, 'hour');
  return formatCount(durationMs / MINUTE_MS, 'minute');
}

/** The pages state no period of their own, so they change with the jobs that delete the data. */
export const RETENTION_PERIODS = {
  accountlessUsers: formatPeriod(ACCOUNTLESS_RETENTION_MS),
  calls: formatPeriod(CALL_RETENTION_MS),
  codes: formatPeriod(CHALLENGE_RETENTION_MS),
  driverPositions: formatPeriod(DRIVER_POSITION_RETENTION_MS),
  incidents: formatPeriod(INCIDENT_RETENTION_MS),
  jobs: formatPeriod(COMPLETED_JOB_RETENTION_SECONDS * SECOND_MS),
  messages: formatCount(MESSAGE_RETENTION_DAYS, 'day'),
  notifications: formatPeriod(NOTIFICATION_RETENTION_MS),
  offers: formatPeriod(OFFER_RETENTION_MS),
  ridePositions: formatPeriod(RIDE_POSITION_RETENTION_MS),
  sms: formatPeriod(SMS_RETENTION_MS),
  sosLinks: formatPeriod(SOS_LINK_LIFETIME_MS),
  trackingLinks: formatPeriod(LINK_LIFETIME_AFTER_RIDE_MS),
};
