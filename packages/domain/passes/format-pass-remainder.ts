import { formatCount } from '../text/format-count.ts';
import { convertToCampusTime, type Instant } from '../time/campus-time.ts';
import type { Pass } from './schemas.ts';

/** For example `3 rides left`. Days are counted by the calendar, so the text changes only at midnight. */
export function formatPassRemainder(pass: Pass, now: Instant): string {
  if (pass.kind === 'bundle') return `${formatCount(pass.ridesLeft, 'ride')} left`;

  const dayCount = convertToCampusTime(pass.expiresAt).diff(convertToCampusTime(now).startOf('day'), 'day');
  if (dayCount === 0) return 'Ends today';
  return dayCount === 1 ? 'Ends tomorrow' : `${dayCount} days left`;
}
