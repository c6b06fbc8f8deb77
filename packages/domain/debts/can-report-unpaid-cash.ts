import { type Instant, convertToCampusTime } from '../time/campus-time.ts';

export function canReportUnpaidCash(completedAt: Instant, now: Instant): boolean {
  return convertToCampusTime(completedAt).isSame(convertToCampusTime(now), 'day');
}
