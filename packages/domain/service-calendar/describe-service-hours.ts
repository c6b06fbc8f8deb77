import { DAYS_PER_WEEK, setTimeOfDay, WEEKDAY_NAMES } from '../time/calendar-dates.ts';
import { formatTime } from '../time/campus-time.ts';
import type { ServicePeriod } from './schemas.ts';

const EVERY_DAY_LABEL = 'Every day';
const ALL_DAY_LABEL = 'Open 24 hours';

interface ServiceHoursDescription {
  days: string;
  times: string;
}

function formatPeriod({ opensAt, closesAt }: ServicePeriod): string {
  if (opensAt === '00:00' && closesAt === '00:00') return ALL_DAY_LABEL;
  return [opensAt, closesAt].map((timeOfDay) => formatTime(setTimeOfDay(new Date(0), timeOfDay))).join(' – ');
}

/** Returns an empty string if the service is closed on `weekday`. */
function formatWeekdayTimes(serviceHours: ServicePeriod[], weekday: number): string {
  return serviceHours
    .filter((period) => period.weekday === weekday)
    .sort((first, second) => first.opensAt.localeCompare(second.opensAt))
    .map(formatPeriod)
    .join(', ');
}

/** `dayNames` must be in the order of `WEEKDAY_NAMES`. */
function formatDayNames(dayNames: string[]): string {
  if (dayNames.length === DAYS_PER_WEEK) return EVERY_DAY_LABEL;
  if (dayNames.length <= 2) return dayNames.join(' and ');

  const isConsecutive = WEEKDAY_NAMES.join().includes(dayNames.join());
  return isConsecutive ? [dayNames[0], dayNames.at(-1)].join(' to ') : dayNames.join(', ');
}

/** Formats `serviceHours` for riders, with one entry for each set of weekdays that have equal times. */
export function describeServiceHours(serviceHours: ServicePeriod[]): ServiceHoursDescription[] {
  if (serviceHours.length === 0) return [{ days: EVERY_DAY_LABEL, times: ALL_DAY_LABEL }];

  const timesByDayIndex = WEEKDAY_NAMES.map((_, index) => formatWeekdayTimes(serviceHours, index + 1));
  return [...new Set(timesByDayIndex)]
    .filter((times) => times !== '')
    .map((times) => ({
      days: formatDayNames(WEEKDAY_NAMES.filter((_, index) => timesByDayIndex[index] === times)),
      times,
    }));
}
