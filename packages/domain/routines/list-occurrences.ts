import { convertToCampusTime } from '../time/campus-time.ts';
import { DAYS_PER_WEEK, type RoutineSchedule } from './schemas.ts';

/** Formats the campus date of `rideAt` as `YYYY-MM-DD`. */
export function formatOccurrenceDate(rideAt: Date): string {
  return convertToCampusTime(rideAt).format('YYYY-MM-DD');
}

/** Lists the pickup times of `schedule` from `range.from` to `range.to`, both inclusive, in order. */
export function listOccurrences(schedule: RoutineSchedule, range: { from: Date; to: Date }): Date[] {
  const occurrences: Date[] = [];
  const firstDate = formatOccurrenceDate(range.from);

  for (
    let day = convertToCampusTime(`${firstDate}T${schedule.time}Z`);
    !day.isAfter(range.to);
    day = day.add(1, 'day')
  ) {
    const rideAt = day.toDate();
    if (schedule.endDate !== null && formatOccurrenceDate(rideAt) > schedule.endDate) break;

    // dayjs numbers Sunday as 0.
    const isoWeekday = day.day() || DAYS_PER_WEEK;
    if (rideAt >= range.from && schedule.weekdays.includes(isoWeekday)) occurrences.push(rideAt);
  }
  return occurrences;
}
