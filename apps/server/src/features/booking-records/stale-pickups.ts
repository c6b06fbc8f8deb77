import { addMilliseconds, HOUR_MS } from '@campus-ride/domain/time/durations';
import type { BookingRow } from '../../database/tables/bookings.ts';
import { getPickupTime } from './booking-times.ts';

/** A booking that still awaits its pickup this long after the booked time is stale. */
export const STALE_PICKUP_AGE_MS = HOUR_MS;

const NOTIFICATION_LIFETIME_MS = HOUR_MS;

/** After this time, nobody is sent a push or an SMS about the ride at `pickupAt`. */
export function getNotificationDeadline(pickupAt: Date): Date {
  return addMilliseconds(pickupAt, STALE_PICKUP_AGE_MS + NOTIFICATION_LIFETIME_MS);
}

/** The `pushExpiresAt` of a notification about a booking that ended as stale. Undefined for any other booking. */
export function findExpiryPushDeadline(booking: BookingRow): Date | undefined {
  return booking.cancellationReason === 'expired' ? getNotificationDeadline(getPickupTime(booking)) : undefined;
}
