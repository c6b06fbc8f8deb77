import { DAYS_PER_WEEK, getIsoWeekday, setTimeOfDay, type TimeRange } from '../time/calendar-dates.ts';
import { addMilliseconds, DAY_MS, WEEK_MS } from '../time/durations.ts';
import type { Closure, ServiceCalendar, ServicePeriod } from './schemas.ts';

/** The periods that start on the date of `day`. */
function listOpenRanges(serviceHours: ServicePeriod[], day: Date): TimeRange[] {
  const weekday = getIsoWeekday(day);
  return serviceHours
    .filter((period) => period.weekday === weekday)
    .map(({ opensAt, closesAt }) => ({
      from: setTimeOfDay(day, opensAt),
      to: setTimeOfDay(closesAt > opensAt ? day : addMilliseconds(day, DAY_MS), closesAt),
    }));
}

function getNextTimeInServiceHours(serviceHours: ServicePeriod[], time: Date): Date {
  if (serviceHours.length === 0) return time;

  // The previous day's period can pass midnight.
  for (let dayOffset = -1; dayOffset <= DAYS_PER_WEEK; dayOffset += 1) {
    const openTimesMs = listOpenRanges(serviceHours, addMilliseconds(time, dayOffset * DAY_MS))
      .filter((range) => range.to > time)
      .map((range) => Math.max(range.from.getTime(), time.getTime()));
    if (openTimesMs.length > 0) return new Date(Math.min(...openTimesMs));
  }
  throw new RangeError(`serviceHours has no period with a weekday from 1 to ${DAYS_PER_WEEK}`);
}

export function findClosure(closures: Closure[], time: Date): Closure | undefined {
  return closures.find(({ startsAt, endsAt }) => new Date(startsAt) <= time && time < new Date(endsAt));
}

/** Returns `time` itself if the service is open then. */
export function getNextOpenTime(calendar: ServiceCalendar, time: Date): Date {
  const candidate = getNextTimeInServiceHours(calendar.serviceHours, time);
  const closure = findClosure(calendar.closures, candidate);
  return closure ? getNextOpenTime(calendar, new Date(closure.endsAt)) : candidate;
}

export function isServiceOpen(calendar: ServiceCalendar, time: Date): boolean {
  return getNextOpenTime(calendar, time) <= time;
}

/** The first time after `time` at which the service closes. Returns null if it stays open for the next week. */
export function findClosingTime(calendar: ServiceCalendar, time: Date): Date | null {
  // The previous day's period can pass midnight.
  const days = Array.from({ length: DAYS_PER_WEEK + 2 }, (_, index) => addMilliseconds(time, (index - 1) * DAY_MS));
  const closingTimesMs = [
    ...days.flatMap((day) => listOpenRanges(calendar.serviceHours, day)).map((range) => range.to),
    ...calendar.closures.map(({ startsAt }) => new Date(startsAt)),
  ]
    .filter(
      (candidate) =>
        candidate > time && candidate < addMilliseconds(time, WEEK_MS) && !isServiceOpen(calendar, candidate),
    )
    .map((candidate) => candidate.getTime());
  return closingTimesMs.length > 0 ? new Date(Math.min(...closingTimesMs)) : null;
}
