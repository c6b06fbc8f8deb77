import { formatDayAndTime, type Instant } from '@campus-ride/domain/time/campus-time';
import { getServerTime } from '../api/server-clock';

/** For example `Today, 7:30 am`. */
export function formatTimestamp(instant: Instant): string {
  return formatDayAndTime(instant, getServerTime());
}
