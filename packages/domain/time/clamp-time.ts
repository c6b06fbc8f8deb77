import type { TimeRange } from './calendar-dates.ts';

/** Returns the time between `from` and `to` that is nearest to `timestamp`. */
export function clampTime(timestamp: string, { from, to }: TimeRange): Date {
  return new Date(Math.min(Math.max(Date.parse(timestamp), from.getTime()), to.getTime()));
}
