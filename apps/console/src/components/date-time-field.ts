import { convertToCampusTime } from '@campus-ride/domain/time/campus-time';
import { enteredTimestampSchema } from '@campus-ride/domain/time/date-schemas';
import { getServerTime } from '../api/server-clock';

/** The value of a `datetime-local` field, in campus time, `hourCount` hours from now. */
export function buildDateTimeValue(hourCount: number): string {
  return convertToCampusTime(getServerTime()).add(hourCount, 'hour').format('YYYY-MM-DDTHH:mm');
}

/** Campus time is UTC, whatever the device's time zone. */
export function convertToTimestamp(value: string): string {
  return `${value}:00.000Z`;
}

export function validateDateTime(value: string): string | null {
  return enteredTimestampSchema.safeParse(convertToTimestamp(value)).success ? null : 'Enter a date and time.';
}

export function validateEndTime(value: string): string | null {
  return validateDateTime(value) ?? (value > buildDateTimeValue(0) ? null : 'This must be in the future.');
}
