import { formatTime, convertToCampusTime, type Instant } from '../time/campus-time.ts';

/** Follows "by" in a sentence: `5:50 pm` today, and otherwise `5:50 pm on Tue 12 Jan`. */
export function formatDeadline(deadline: Instant, now: Instant): string {
  const day = convertToCampusTime(deadline);
  return day.isSame(convertToCampusTime(now), 'day')
    ? formatTime(deadline)
    : `${formatTime(deadline)} on ${day.format('ddd D MMM')}`;
}
