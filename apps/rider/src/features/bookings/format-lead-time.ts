import { MINUTES_PER_HOUR } from '@campus-ride/domain/time/durations';

/** Formats 120 as `2 hours` and 90 as `90 minutes`. */
export function formatLeadTime(minutes: number): string {
  if (minutes === MINUTES_PER_HOUR) return 'an hour';
  return minutes % MINUTES_PER_HOUR === 0 ? `${minutes / MINUTES_PER_HOUR} hours` : `${minutes} minutes`;
}
