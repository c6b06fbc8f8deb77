import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

/** A Date, an ISO 8601 timestamp or milliseconds since the epoch. */
export type Instant = Date | string | number;

const RELATIVE_DAY_NAMES = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

/** Africa/Accra is UTC all year, so the device's time zone is never consulted. */
export function convertToCampusTime(instant: Instant): Dayjs {
  return dayjs.utc(instant);
}

/** For example `7:30 am`. */
export function formatTime(instant: Instant): string {
  return convertToCampusTime(instant).format('h:mm a');
}

/** For example `Today` or `Mon 4 Jan`. */
export function formatDay(instant: Instant, now: Instant): string {
  const day = convertToCampusTime(instant).startOf('day');
  const today = convertToCampusTime(now).startOf('day');
  const dateFormat = day.isSame(today, 'year') ? 'ddd D MMM' : 'D MMM YYYY';
  return RELATIVE_DAY_NAMES.get(day.diff(today, 'day')) ?? day.format(dateFormat);
}

/** For example `Today, 7:30 am`. Only for text that is rendered each time it is read. */
export function formatDayAndTime(instant: Instant, now: Instant): string {
  return `${formatDay(instant, now)}, ${formatTime(instant)}`;
}

/** For example `Mon 4 Jan, 7:30 am`. For a notification or an SMS, which can be read on a later day. */
export function formatDateAndTime(instant: Instant): string {
  return `${convertToCampusTime(instant).format('ddd D MMM')}, ${formatTime(instant)}`;
}
