import { z } from 'zod';
import { convertToCampusTime, type Instant } from './campus-time.ts';

export const DAYS_PER_WEEK = 7;

/** The name of ISO 8601 weekday `index + 1`. */
export const WEEKDAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

/** An ISO 8601 weekday: 1 is Monday and 7 is Sunday. */
export const weekdaySchema = z.int().min(1).max(DAYS_PER_WEEK);

/** `HH:mm` in campus time. */
export const timeOfDaySchema = z.iso.time({ precision: -1 });

export interface TimeRange {
  from: Date;
  to: Date;
}

export function getIsoWeekday(instant: Instant): number {
  // dayjs numbers Sunday as 0.
  return convertToCampusTime(instant).day() || DAYS_PER_WEEK;
}

/** Returns `timeOfDay`, given as `HH:mm`, on the campus date of `day`. */
export function setTimeOfDay(day: Instant, timeOfDay: string): Date {
  return new Date(`${convertToCampusTime(day).format('YYYY-MM-DD')}T${timeOfDay}:00Z`);
}

export function getStartOfDay(instant: Instant): Date {
  return convertToCampusTime(instant).startOf('day').toDate();
}

export function isSameDate(first: Instant, second: Instant): boolean {
  return getStartOfDay(first).getTime() === getStartOfDay(second).getTime();
}
