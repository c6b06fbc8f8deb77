import { convertToCampusTime, type Instant } from '../time/campus-time.ts';
import { DAY_MS, MINUTE_MS } from '../time/durations.ts';

export const MIN_LEAD_TIME_MS = 30 * MINUTE_MS;
export const MAX_LEAD_TIME_MS = 14 * DAY_MS;

/** A scheduled booking is dispatched this long before its pickup. */
export const DISPATCH_LEAD_TIME_MS = 10 * MINUTE_MS;

export type BookingWindowError = 'PICKUP_TOO_SOON' | 'PICKUP_TOO_FAR_AHEAD';

/** Returns 0 when `scheduledFor` is null, which is a ride now. `now` must come from the server's clock. */
export function calculateLeadTimeMs(scheduledFor: Instant | null, now: Instant): number {
  return scheduledFor === null ? 0 : convertToCampusTime(scheduledFor).diff(convertToCampusTime(now));
}

export function findBookingWindowError(scheduledFor: Instant, now: Instant): BookingWindowError | null {
  const leadTimeMs = calculateLeadTimeMs(scheduledFor, now);
  if (leadTimeMs < MIN_LEAD_TIME_MS) return 'PICKUP_TOO_SOON';
  if (leadTimeMs > MAX_LEAD_TIME_MS) return 'PICKUP_TOO_FAR_AHEAD';
  return null;
}
