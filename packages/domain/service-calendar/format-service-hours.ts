import { WEEKDAY_NAMES } from '../time/calendar-dates.ts';
import type { ServicePeriod } from './schemas.ts';

function formatTimes({ opensAt, closesAt }: ServicePeriod): string {
  return `${opensAt}-${closesAt}`;
}

/** Returns rules such as `Mon,Tue 06:00-22:00`, which `serviceHoursRulesSchema` parses. Equal hours give equal rules. */
export function formatServiceHoursRules(serviceHours: ServicePeriod[]): string[] {
  return [...new Set(serviceHours.map(formatTimes))].sort().map((times) => {
    const weekdays = serviceHours.filter((period) => formatTimes(period) === times).map(({ weekday }) => weekday);
    const dayNames = WEEKDAY_NAMES.filter((_, index) => weekdays.includes(index + 1));
    return `${dayNames.map((name) => name.slice(0, 3)).join(',')} ${times}`;
  });
}
