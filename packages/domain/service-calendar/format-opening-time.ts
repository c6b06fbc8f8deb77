import { formatDateAndTime, formatTime } from '../time/campus-time.ts';
import { DAY_MS } from '../time/durations.ts';

/** For example `Opens at 6:00 am`. It names the date if `opensAt` is a day or more after `closedAt`. */
export function formatOpeningTime(opensAt: Date, closedAt: Date): string {
  const isWithinDay = opensAt.getTime() - closedAt.getTime() < DAY_MS;
  return isWithinDay ? `Opens at ${formatTime(opensAt)}` : `Opens ${formatDateAndTime(opensAt)}`;
}
