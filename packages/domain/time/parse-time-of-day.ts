import { HOURS_PER_DAY } from './durations.ts';

const TIME_PATTERN = /^(\d{1,2})(?:[:.]([0-5]\d))? ?(am|pm)?$/;
const HOURS_PER_HALF_DAY = 12;

function convertTo24Hour(hour: number, meridiem: string | undefined): number | null {
  if (!meridiem) return hour < HOURS_PER_DAY ? hour : null;
  if (hour < 1 || hour > HOURS_PER_HALF_DAY) return null;
  return (hour % HOURS_PER_HALF_DAY) + (meridiem === 'pm' ? HOURS_PER_HALF_DAY : 0);
}

/** Converts `18:30`, `6:30 pm` or `6pm` to `HH:mm`. A bare hour is ambiguous, so it returns null. */
export function parseTimeOfDay(text: string): string | null {
  const [, hourText, minuteText, meridiem] = TIME_PATTERN.exec(text.trim().toLowerCase()) ?? [];
  if (!minuteText && !meridiem) return null;

  const hour = convertTo24Hour(Number(hourText), meridiem);
  return hour === null ? null : `${String(hour).padStart(2, '0')}:${minuteText ?? '00'}`;
}
