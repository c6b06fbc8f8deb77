import { setTimeOfDay } from '@campus-ride/domain/time/calendar-dates';
import { addMilliseconds, DAY_MS } from '@campus-ride/domain/time/durations';
import { parseTimeOfDay } from '@campus-ride/domain/time/parse-time-of-day';
import { InvalidArgumentError } from 'commander';
import { parseDateArgument } from './parse-arguments.ts';

export const START_ARGUMENT_DESCRIPTION = '"YYYY-MM-DD HH:mm" in Ghana time; a date alone means the start of that day';
export const END_ARGUMENT_DESCRIPTION = '"YYYY-MM-DD HH:mm" in Ghana time; a date alone means the end of that day';

const DATE_AND_TIME_PATTERN = /^([^T ]*)[T ]?(.*?)Z?$/;

/** A date alone is read as its start plus `defaultOffsetMs`, and is refused if that is null. */
function parseDateAndTime(text: string, defaultOffsetMs: number | null): Date {
  const [, dateText = '', timeText = ''] = DATE_AND_TIME_PATTERN.exec(text.trim()) ?? [];
  const day = parseDateArgument(dateText);
  if (!timeText && defaultOffsetMs !== null) return addMilliseconds(day, defaultOffsetMs);

  const timeOfDay = parseTimeOfDay(timeText);
  if (!timeOfDay) throw new InvalidArgumentError('Expected a time such as 18:30 or 6:30pm after the date.');
  return setTimeOfDay(day, timeOfDay);
}

export function parseStartArgument(text: string): Date {
  return parseDateAndTime(text, 0);
}

export function parsePickupTimeArgument(text: string): Date {
  return parseDateAndTime(text, null);
}

/** Returns an exclusive end. */
export function parseEndArgument(text: string): Date {
  return parseDateAndTime(text, DAY_MS);
}
