import { MIN_LEAD_TIME_MS } from '@campus-ride/domain/bookings/booking-window';
import { findFirstBookableTime } from '@campus-ride/domain/service-calendar/alternative-times';
import type { PickupAvailability } from '@campus-ride/domain/service-calendar/schemas';
import { addMilliseconds, MINUTE_MS } from '@campus-ride/domain/time/durations';

// The suggested time must stay valid while the rider finishes the booking.
const SUGGESTION_MARGIN_MS = 5 * MINUTE_MS;

/** Returns null if no time from `notBefore` on can be booked. */
export function suggestPickupTime(availability: PickupAvailability, now: Date, notBefore = now): Date | null {
  const earliestTime = addMilliseconds(now, MIN_LEAD_TIME_MS + SUGGESTION_MARGIN_MS);
  return findFirstBookableTime(availability, notBefore > earliestTime ? notBefore : earliestTime, now);
}
