import type { ErrorDetails } from '@campus-ride/domain/api/api-error';
import { MINUTES_PER_HOUR, SECONDS_PER_MINUTE } from '@campus-ride/domain/time/durations';

/** Completes "Try again in …", rounding up. */
export function formatRetryDelay({ retryAfterSeconds = 0 }: ErrorDetails): string {
  if (retryAfterSeconds <= 1) return 'a moment';
  if (retryAfterSeconds <= SECONDS_PER_MINUTE) return `${retryAfterSeconds} seconds`;

  const minuteCount = Math.ceil(retryAfterSeconds / SECONDS_PER_MINUTE);
  if (minuteCount <= MINUTES_PER_HOUR) return `${minuteCount} minutes`;
  return `${Math.ceil(minuteCount / MINUTES_PER_HOUR)} hours`;
}
