import { MAX_LEAD_TIME_MS } from '@campus-ride/domain/bookings/booking-window';
import { formatOccurrenceDate, listOccurrences } from '@campus-ride/domain/routines/list-occurrences';
import type { RoutineDate, RoutineDateStatus } from '@campus-ride/domain/routines/schemas';
import { findPickupTimeError } from '@campus-ride/domain/service-calendar/pickup-time';
import type { ServiceCalendar } from '@campus-ride/domain/service-calendar/schemas';
import type { TimeRange } from '@campus-ride/domain/time/calendar-dates';
import { addMilliseconds } from '@campus-ride/domain/time/durations';
import type { Database } from '../../database/schema.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import type { RoutineRow } from '../../database/tables/routines.ts';
import { getPickupTime } from '../booking-records/booking-times.ts';
import { listOpenBookings } from '../booking-records/queries.ts';
import { arePickupsTooClose, findPickupTimeConflict } from '../bookings/booking-limits.ts';
import { getServiceCalendar } from '../calendar-records/get-service-calendar.ts';
import { listRecordedOccurrences, listUnrecordedOccurrences, type RecordedOccurrence } from './occurrences.ts';

/** Everything that a rider has booked, or that their routines will book, within `range`. */
export interface RiderSchedule {
  range: TimeRange;
  openBookings: BookingRow[];
  plannedRides: { routineId: string; rideAt: Date }[];
}

export async function getRiderSchedule(
  { database, now }: { database: Database; now: Date },
  riderId: string,
  routines: RoutineRow[],
): Promise<RiderSchedule> {
  const range = { from: now, to: addMilliseconds(now, MAX_LEAD_TIME_MS) };
  const plannedRides: RiderSchedule['plannedRides'] = [];
  for (const routine of routines.filter(({ status }) => status === 'active')) {
    const rideTimes = await listUnrecordedOccurrences(database, routine, range);
    plannedRides.push(...rideTimes.map((rideAt) => ({ routineId: routine.id, rideAt })));
  }
  return { range, plannedRides, openBookings: await listOpenBookings(database, riderId) };
}

/** Of two routines that conflict, the earlier one books first and keeps its ride. */
function hasConflict({ openBookings, plannedRides }: RiderSchedule, routineId: string, rideAt: Date): boolean {
  return (
    findPickupTimeConflict(openBookings, rideAt) !== null ||
    plannedRides.some(
      (ride) => ride.routineId !== routineId && ride.rideAt <= rideAt && arePickupsTooClose(ride.rideAt, rideAt),
    )
  );
}

function getUnbookedStatus(
  { routineId, rideAt, occurrence }: { routineId: string; rideAt: Date; occurrence: RecordedOccurrence | undefined },
  calendar: ServiceCalendar,
  schedule: RiderSchedule,
): RoutineDateStatus {
  const timeError = findPickupTimeError({ ...calendar, fullSlots: [] }, rideAt, schedule.range.from);
  if (timeError === 'SERVICE_CLOSED') return 'closed';
  if (occurrence?.outcome === 'skipped' || occurrence?.cancellationReason === 'rider') return 'skipped';
  if (timeError === 'PICKUP_TOO_SOON') return 'tooSoon';
  if (hasConflict(schedule, routineId, rideAt)) return 'conflict';
  return occurrence ? 'notBooked' : 'planned';
}

function buildBookedDate(booking: BookingRow): RoutineDate {
  return { rideAt: getPickupTime(booking).toISOString(), status: booking.searchStartedAt ? 'dispatched' : 'booked' };
}

/** Earliest first. A paused routine has only the rides that are still booked. */
export async function listRoutineDates(
  database: Database,
  routine: RoutineRow,
  schedule: RiderSchedule,
): Promise<RoutineDate[]> {
  const { range, openBookings } = schedule;
  const calendar = await getServiceCalendar(database, routine.campusId, range.from);
  const occurrences = await listRecordedOccurrences(database, routine.id, range.from);
  const dates = openBookings
    .filter((booking) => booking.routineId === routine.id && booking.pickedUpAt === null)
    .map(buildBookedDate);

  for (const rideAt of routine.status === 'active' ? listOccurrences(routine, range) : []) {
    const occurrence = occurrences.find(({ date }) => date === formatOccurrenceDate(rideAt));
    if (occurrence?.outcome === 'booked' && occurrence.cancellationReason === null) continue;

    const status = getUnbookedStatus({ routineId: routine.id, rideAt, occurrence }, calendar, schedule);
    dates.push({ rideAt: rideAt.toISOString(), status });
  }
  return dates.sort((first, second) => first.rideAt.localeCompare(second.rideAt));
}
