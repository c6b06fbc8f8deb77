import { convertToCampusTime, formatDayAndTime, type Instant } from '@campus-ride/domain/time/campus-time';
import { getServerTime } from '../api/server-clock';

/** For example `Today, 7:30 am`. */
export function formatTimestamp(instant: Instant): string {
  return formatDayAndTime(instant, getServerTime());
}

/** For example `4 Jan 2027`. */
export function formatFullDate(instant: Instant): string {
  return convertToCampusTime(instant).format('D MMM YYYY');
}
