import { getIsoWeekday, setTimeOfDay, type TimeRange } from '../time/calendar-dates.ts';
import { convertToCampusTime, type Instant } from '../time/campus-time.ts';
import { addMilliseconds, DAY_MS } from '../time/durations.ts';
import type { RoutineSchedule } from './schemas.ts';

/** Formats the campus date of `rideAt` as `YYYY-MM-DD`. */
export function formatOccurrenceDate(rideAt: Date): string {
  return convertToCampusTime(rideAt).format('YYYY-MM-DD');
}

/** Returns the pickup time of `schedule` on the campus date of `day`, or null if it has none then. */
export function findOccurrenceOnDate(schedule: RoutineSchedule, day: Instant): Date | null {
  const rideAt = setTimeOfDay(day, schedule.time);
  const hasEnded = schedule.endDate !== null && formatOccurrenceDate(rideAt) > schedule.endDate;
  return !hasEnded && schedule.weekdays.includes(getIsoWeekday(rideAt)) ? rideAt : null;
}

/** Lists the pickup times of `schedule` from `range.from` to `range.to`, both inclusive, in order. */
export function listOccurrences(schedule: RoutineSchedule, range: TimeRange): Date[] {
  const occurrences: Date[] = [];
  for (let time = setTimeOfDay(range.from, schedule.time); time <= range.to; time = addMilliseconds(time, DAY_MS)) {
    if (time >= range.from && findOccurrenceOnDate(schedule, time)) occurrences.push(time);
  }
  return occurrences;
}
